import { useMemo, useState } from 'react';
import type { Position } from '@domain/geo';
import type { Catch } from '@domain/records/collections';
import { useProfile } from '@/store/profile';
import { getRecords } from '@/store/records';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { useToday } from '@/ui/hooks/useNow';
import type { Option } from '@/ui/options';
import {
  listSpeciesOptions,
  listSuggestedSpecies,
  listSuggestions,
  type SuggestionField,
} from '../suggestions';

/** Suggestions use the log of the first render, so that a sync or a save does not reorder them. */
function useInitialCatches(): readonly Catch[] {
  const store = useAppStore();
  const [catches] = useState(() => getRecords(store, 'catches'));
  return catches;
}

export function useSuggestions(field: SuggestionField): string[] {
  return listSuggestions(useInitialCatches(), field);
}

export function useSpeciesOptions(): Option<string>[] {
  return listSpeciesOptions(useInitialCatches());
}

/** The result begins with the target species of today's plans. `position` defaults to home. */
export function useSuggestedSpecies(position?: Position): string[] {
  const { homeLat, homeLon } = useProfile();
  const { lat, lon } = position ?? { lat: homeLat, lon: homeLon };
  const catches = useInitialCatches();
  const plans = useRecords('plans');
  const today = useToday();
  return useMemo(() => {
    const targetNames = plans
      .filter(({ date }) => date === today)
      .flatMap(({ species }) => species ?? []);
    return listSuggestedSpecies(catches, { lat, lon }, targetNames);
  }, [catches, plans, today, lat, lon]);
}
