import { useMemo } from 'react';
import { useRecords } from '@/store/useRecords';
import { useToday } from '@/ui/hooks/useToday';
import {
  listSpeciesOptions,
  listSuggestedSpecies,
  listSuggestions,
  type SuggestionField,
} from '../suggestions';

export function useSuggestions(field: SuggestionField): string[] {
  const catches = useRecords('catches');
  return useMemo(() => listSuggestions(catches, field), [catches, field]);
}

/** `suggestedNames` begins with the target species of today's plans. */
export function useSpeciesSuggestions() {
  const catches = useRecords('catches');
  const plans = useRecords('plans');
  const today = useToday();
  return useMemo(() => {
    const targetNames = plans
      .filter(({ date }) => date === today)
      .flatMap(({ species }) => species ?? []);
    return {
      suggestedNames: listSuggestedSpecies(catches, targetNames),
      options: listSpeciesOptions(catches),
    };
  }, [catches, plans, today]);
}
