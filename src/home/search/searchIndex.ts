import { calculateDistanceNm, type Position } from '@domain/geo';
import { InputError } from '@domain/InputError';
import type { Place, PlaceKind } from '@domain/places/places';
import { STATE_NAMES } from '@domain/places/states';
import type { Spot } from '@domain/records/collections';
import { forEachInSteps, type Steps } from '@domain/steps';
import { parseTypedPositions } from '@domain/text/coordinateText';
import {
  createSearchKey,
  createSearchRanker,
  createSearchTerms,
  type SearchTerms,
} from '@domain/text/searchText';
import type { Wreck } from '@domain/wrecks';
import { getSpotSearchTerms } from '@/spots/spotList';

const MAX_NAME_MATCH_COUNT = 50;
// Far greater than any distance on Earth, so that distance only orders matches of equal cost.
const NM_PER_MATCH_COST = 100_000;

export const PLACE_KIND_LABELS: Record<PlaceKind, string> = {
  inlet: 'Inlet',
  bay: 'Bay',
  town: 'Town',
  fishingGround: 'Fishing ground',
};

const ALTERNATE_SPELLINGS = Object.entries({ 'St. ': 'Saint', 'Fort ': 'Ft', Point: 'Pt' });

export type SearchResult =
  | { kind: 'coordinates'; target: Position }
  | { kind: 'spot'; target: Spot }
  | { kind: 'place'; target: Place }
  | { kind: 'wreck'; target: Wreck };

type IndexEntry = { result: SearchResult; terms: SearchTerms };

export type SearchIndex = readonly IndexEntry[];

type SearchSources = { spots: readonly Spot[]; places: readonly Place[]; wrecks: readonly Wreck[] };

type SearchOutcome = {
  results: SearchResult[];
  /** True if weaker or farther matches were left out. */
  isTruncated: boolean;
  /** Why text that has the form of coordinates is not a position. */
  coordinateError?: string;
};

function createSpotEntry(spot: Spot): IndexEntry {
  return { result: { kind: 'spot', target: spot }, terms: getSpotSearchTerms(spot) };
}

function createPlaceEntry(place: Place): IndexEntry {
  const { name, kind, state, aliases } = place;
  const spellings = ALTERNATE_SPELLINGS.map(([word, other]) => (name.includes(word) ? other : ''));
  const details = [PLACE_KIND_LABELS[kind], state, state && STATE_NAMES[state], aliases, spellings];
  return {
    result: { kind: 'place', target: place },
    terms: createSearchTerms(name, details.join()),
  };
}

function createWreckEntry(wreck: Wreck): IndexEntry | undefined {
  if (!wreck.name) return undefined;
  const terms = createSearchTerms(wreck.name, `wreck shipwreck ${wreck.type ?? ''}`);
  return { result: { kind: 'wreck', target: wreck }, terms };
}

const entriesByItems = new WeakMap<readonly object[], IndexEntry[]>();

function* indexItems<Item extends object>(
  items: readonly Item[],
  createEntry: (item: Item) => IndexEntry | undefined,
): Steps<IndexEntry[]> {
  const cachedEntries = entriesByItems.get(items);
  if (cachedEntries) return cachedEntries;

  const entries: IndexEntry[] = [];
  function addEntry(item: Item) {
    const entry = createEntry(item);
    if (entry) entries.push(entry);
  }
  yield* forEachInSteps(items, addEntry);
  entriesByItems.set(items, entries);
  return entries;
}

export function* buildSearchIndex({ spots, places, wrecks }: SearchSources): Steps<SearchIndex> {
  const spotEntries = yield* indexItems(spots, createSpotEntry);
  const placeEntries = yield* indexItems(places, createPlaceEntry);
  const wreckEntries = yield* indexItems(wrecks, createWreckEntry);
  return spotEntries.concat(placeEntries, wreckEntries);
}

/** Keeps only the best matches in order, because one letter can match too many names to sort. */
function searchNames(index: SearchIndex, query: string, origin: Position): SearchOutcome {
  // A query of only punctuation would match every name.
  if (createSearchKey(query) === '') return { results: [], isTruncated: false };

  const calculateCost = createSearchRanker(query);
  const matches: { result: SearchResult; rank: number }[] = [];
  let matchCount = 0;
  for (const { result, terms } of index) {
    const cost = calculateCost(terms);
    if (cost === Infinity) continue;
    matchCount++;
    const rank = cost * NM_PER_MATCH_COST + calculateDistanceNm(origin, result.target);
    if (rank >= (matches[MAX_NAME_MATCH_COUNT - 1]?.rank ?? Infinity)) continue;
    const nextIndex = matches.findIndex((match) => match.rank > rank);
    matches.splice(nextIndex === -1 ? matches.length : nextIndex, 0, { result, rank });
    matches.splice(MAX_NAME_MATCH_COUNT);
  }
  return { results: matches.map(({ result }) => result), isTruncated: matchCount > matches.length };
}

/**
 * Returns the position that `query` spells, if any, followed by the best name matches. Equally good
 * matches are ordered by distance from `origin`.
 */
export function querySearchIndex(
  index: SearchIndex,
  query: string,
  origin: Position,
): SearchOutcome {
  const outcome = searchNames(index, query, origin);
  try {
    const positionResults = parseTypedPositions(query).map((target): SearchResult => ({
      kind: 'coordinates',
      target,
    }));
    return { ...outcome, results: [...positionResults, ...outcome.results] };
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return { ...outcome, coordinateError: error.message };
  }
}
