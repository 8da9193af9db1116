import { z } from 'zod';
import { memoizeByIdentity } from '@domain/memoizeByIdentity';
import type { Spot } from '@domain/records/collections';
import { formatCount, formatNumber } from '@domain/text/numberText';
import {
  createSearchRanker,
  createSearchTerms,
  normalizeSearchText,
} from '@domain/text/searchText';
import { defineLocalState } from '@/store/localState';

const PADDED_DIGIT_COUNT = 10;

export const spotOrderState = defineLocalState({
  name: 'spotOrder',
  scope: 'user',
  schema: z.enum(['name', 'distance']),
  defaultValue: 'name',
});

// Padding puts "Reef 2" before "Reef 10". Hermes calls platform code for each collator comparison.
function createSortKey(name: string): string {
  return normalizeSearchText(name).replace(/\d+/g, (digits) =>
    digits.padStart(PADDED_DIGIT_COUNT, '0'),
  );
}

const getNameSortKey = memoizeByIdentity(({ name }: Spot) => createSortKey(name));

export const getSpotSearchTerms = memoizeByIdentity(({ name, note, group, symbol }: Spot) =>
  createSearchTerms(name, [note, group, symbol].join(' ')),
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

/** Keeps, in their order, the spots whose name, note, group or symbol matches `query`. */
export function searchSpots(spots: readonly Spot[], query: string): readonly Spot[] {
  if (query.trim() === '') return spots;
  const calculateCost = createSearchRanker(query);
  return spots.filter((spot) => calculateCost(getSpotSearchTerms(spot)) < Infinity);
}

/** Returns the groups that have a spot, sorted by name. */
export const listSpotGroups = memoizeByIdentity((spots: readonly Spot[]): readonly string[] =>
  [...new Set(spots.map(({ group }) => group))]
    .filter((group) => group !== undefined)
    .map((group) => ({ group, key: createSortKey(group) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ group }) => group),
);

/** Returns text such as "12 spots" or "3 of 12 spots". */
export function formatSpotCount(shownCount: number, totalCount: number): string {
  const totalText = formatCount(totalCount, 'spot');
  return shownCount === totalCount ? totalText : `${formatNumber(shownCount)} of ${totalText}`;
}
