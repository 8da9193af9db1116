import { sortByDistance, type Position } from '@domain/geo';
import { InputError } from '@domain/InputError';
import { memoizeByIdentity } from '@domain/memoizeByIdentity';
import type { Spot } from '@domain/records/collections';
import { parseCoordinatePair } from '@domain/text/coordinateText';
import { createSearchKey, createSearchMatcher } from '@domain/text/searchText';
import type { Wreck } from '@domain/wrecks';

const MAX_NAME_MATCH_COUNT = 50;

export type SearchResult =
  | { kind: 'coordinates'; target: Position }
  | { kind: 'spot'; target: Spot }
  | { kind: 'wreck'; target: Wreck };

type IndexEntry = Position & { result: SearchResult; searchKey: string };

type SearchOutcome = {
  results: SearchResult[];
  /** True if farther matches were left out. */
  isTruncated: boolean;
  /** Why text that has the form of coordinates is not a position. */
  coordinateError?: string;
};

function createEntry(name: string, result: SearchResult): IndexEntry {
  const { lat, lon } = result.target;
  return { lat, lon, result, searchKey: createSearchKey(name) };
}

const getSpotEntries = memoizeByIdentity((spots: readonly Spot[]) =>
  spots.map((spot) => createEntry(spot.name, { kind: 'spot', target: spot })),
);

const getWreckEntries = memoizeByIdentity((wrecks: readonly Wreck[]) =>
  wrecks.flatMap((wreck) =>
    wreck.name ? createEntry(wreck.name, { kind: 'wreck', target: wreck }) : [],
  ),
);

/** Orders the spots and named wrecks by distance from `origin`, so that a query needs no sort. */
export function createSearchIndex(
  spots: readonly Spot[],
  wrecks: readonly Wreck[],
  origin: Position,
): IndexEntry[] {
  return sortByDistance([...getSpotEntries(spots), ...getWreckEntries(wrecks)], origin);
}

function searchNames(index: IndexEntry[], query: string): SearchOutcome {
  const results: SearchResult[] = [];
  // A query of only punctuation would match every name.
  if (createSearchKey(query) === '') return { results, isTruncated: false };

  const isMatch = createSearchMatcher(query);
  for (const { result, searchKey } of index) {
    if (!isMatch(searchKey)) continue;
    if (results.length === MAX_NAME_MATCH_COUNT) return { results, isTruncated: true };
    results.push(result);
  }
  return { results, isTruncated: false };
}

/** Anglers often omit the minus sign, so an unsigned longitude is offered as west and as east. */
function searchCoordinates(query: string): SearchResult[] {
  const position = parseCoordinatePair(query);
  if (!position) return [];
  const lons = position.isLonUnsigned ? [-position.lon, position.lon] : [position.lon];
  return lons.map((lon) => ({ kind: 'coordinates', target: { lat: position.lat, lon } }));
}

/** Returns the position that `query` spells, if any, followed by the nearest name matches. */
export function runSearch(index: IndexEntry[], query: string): SearchOutcome {
  const outcome = searchNames(index, query);
  try {
    return { ...outcome, results: [...searchCoordinates(query), ...outcome.results] };
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return { ...outcome, coordinateError: error.message };
  }
}
