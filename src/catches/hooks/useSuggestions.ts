import { useMemo } from 'react';
import { useRecords } from '@/store/useRecords';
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

export function useSpeciesSuggestions() {
  const catches = useRecords('catches');
  return useMemo(
    () => ({ suggestedNames: listSuggestedSpecies(catches), options: listSpeciesOptions(catches) }),
    [catches],
  );
}
