import { z } from 'zod';
import { memoizeByIdentity } from '@domain/memoizeByIdentity';
import type { Spot } from '@domain/records/collections';
import { createSearchKey, createSearchMatcher, normalizeSearchText } from '@domain/text/searchText';
import { defineLocalState } from '@/store/localState';

const PADDED_DIGIT_COUNT = 10;

export const spotOrderState = defineLocalState({
  name: 'spotOrder',
  scope: 'user',
  schema: z.enum(['name', 'distance']),
  defaultValue: 'name',
});

export type SpotOrder = typeof spotOrderState.defaultValue;

// Padding puts "Reef 2" before "Reef 10". Hermes calls platform code for each collator comparison.
const getNameSortKey = memoizeByIdentity(({ name }: Spot) =>
  normalizeSearchText(name).replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0')),
);

const getSearchKey = memoizeByIdentity(
  ({ name, note = '' }: Spot) => `${createSearchKey(name)} ${createSearchKey(note)}`,
);

export function sortSpotsByName(spots: readonly Spot[]): Spot[] {
  return spots
    .map((spot) => ({ spot, key: getNameSortKey(spot) }))
    .sort((a, b) => {
      if (a.key === b.key) return a.spot.createdAt - b.spot.createdAt;
      return a.key < b.key ? -1 : 1;
    })
    .map(({ spot }) => spot);
}

/** Keeps the spots whose name or note contains every word of `query`. */
export function searchSpots(spots: readonly Spot[], query: string): readonly Spot[] {
  if (query.trim() === '') return spots;
  const isMatch = createSearchMatcher(query);
  return spots.filter((spot) => isMatch(getSearchKey(spot)));
}
