import { z } from 'zod';
import { calculateDistanceNm, type Position } from '@domain/geo';
import type { Spot } from '@domain/records/collections';
import { createSearchKey, createSearchMatcher, normalizeSearchText } from '@domain/searchText';
import { defineLocalState } from '@/store/localState';

const PADDED_DIGIT_COUNT = 10;

export const spotOrderState = defineLocalState({
  name: 'spotOrder',
  scope: 'user',
  schema: z.enum(['name', 'distance']),
  defaultValue: 'name',
});

export type SpotOrder = typeof spotOrderState.defaultValue;

/** Records are immutable, so a result stays valid for as long as its record exists. */
function cacheBySpot(createKey: (spot: Spot) => string): (spot: Spot) => string {
  const keys = new WeakMap<Spot, string>();
  return (spot) => {
    let key = keys.get(spot);
    if (key === undefined) {
      key = createKey(spot);
      keys.set(spot, key);
    }
    return key;
  };
}

// Padding puts "Reef 2" before "Reef 10". Hermes calls platform code for each collator comparison.
const getNameSortKey = cacheBySpot(({ name }) =>
  normalizeSearchText(name).replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0')),
);

const getSearchKey = cacheBySpot(
  ({ name, note = '' }) => `${createSearchKey(name)} ${createSearchKey(note)}`,
);

function sortByKey(spots: readonly Spot[], getKey: (spot: Spot) => string | number): Spot[] {
  return spots
    .map((spot) => ({ spot, key: getKey(spot) }))
    .sort((a, b) => {
      if (a.key === b.key) return a.spot.createdAt - b.spot.createdAt;
      return a.key < b.key ? -1 : 1;
    })
    .map(({ spot }) => spot);
}

export function sortSpotsByName(spots: readonly Spot[]): Spot[] {
  return sortByKey(spots, getNameSortKey);
}

export function sortSpotsByDistance(spots: readonly Spot[], origin: Position): Spot[] {
  return sortByKey(spots, (spot) => calculateDistanceNm(origin, spot));
}

/** Keeps the spots whose name or note contains every word of `query`. */
export function searchSpots(spots: readonly Spot[], query: string): readonly Spot[] {
  if (query.trim() === '') return spots;
  const isMatch = createSearchMatcher(query);
  return spots.filter((spot) => isMatch(getSearchKey(spot)));
}
