import { useMemo } from 'react';
import type { Position } from '@domain/geo';
import { useProfile } from '@/store/profile';
import { useRecords } from '@/store/useRecords';
import { useToday } from '@/ui/hooks/useNow';
import {
  listSpeciesOptions,
  listSuggestedSpecies,
  listSuggestions,
  type SuggestionField,
} from '../suggestions';

export function useSuggestions(field: SuggestionField): string[] {
  const catches = useRecords('catches');
  return listSuggestions(catches, field);
}

/** `suggestedNames` begins with the target species of today's plans. `position` defaults to home. */
export function useSpeciesSuggestions(position?: Position) {
  const { homeLat, homeLon } = useProfile();
  const { lat, lon } = position ?? { lat: homeLat, lon: homeLon };
  const catches = useRecords('catches');
  const plans = useRecords('plans');
  const today = useToday();
  return useMemo(() => {
    const targetNames = plans
      .filter(({ date }) => date === today)
      .flatMap(({ species }) => species ?? []);
    return {
      suggestedNames: listSuggestedSpecies(catches, { lat, lon }, targetNames),
      options: listSpeciesOptions(catches),
    };
  }, [catches, plans, today, lat, lon]);
}
