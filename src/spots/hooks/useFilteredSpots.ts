import { useMemo } from 'react';
import type { Spot } from '@domain/records/collections';
import { useLocalState } from '@/store/localState';
import { filterSpots, spotFilterState } from '../spotFilter';

/** Keeps, in their order, those of `spots` that the user's filter shows. */
export function useFilteredSpots(spots: readonly Spot[]): readonly Spot[] {
  const filter = useLocalState(spotFilterState);
  return useMemo(() => filterSpots(spots, filter), [spots, filter]);
}
