import { removeDuplicates } from '@domain/arrays';
import type { Position } from '@domain/geo';
import type { Catch } from '@domain/records/collections';
import { normalizeSearchText } from '@domain/text/searchText';
import type { Option } from '@/ui/options';
import { listRegionalSpecies } from './species/regionalSpecies';
import { SPECIES_ALIASES } from './species/speciesAliases';
import { getSpeciesKey, getSpeciesName } from './species/speciesNames';

export type SuggestionField = 'bait' | 'technique';

const SUGGESTED_SPECIES_COUNT = 8;

/** The species of a trip to another coast are not suggested at home. */
const REGION_RADIUS_DEG = 4;

// Follow the user's own entries, so that a first catch needs no typing either.
const COMMON_ENTRIES = {
  bait: [
    'Live shrimp',
    'Cut bait',
    'Soft plastic',
    'Jig',
    'Spoon',
    'Topwater plug',
    'Squid',
    'Fly',
  ],
  technique: ['Casting', 'Drifting', 'Bottom fishing', 'Trolling', 'Jigging', 'Fly fishing'],
};

/** Returns a key that is equal for all spellings of a bait or technique. */
export function getEntryKey(entry: string): string {
  // An entry that consists of symbols is normalized to empty text.
  return normalizeSearchText(entry) || entry;
}

/** Lists the distinct values of `field`, most recent first, without sorting the catches. */
function listRecentEntries(
  catches: readonly Catch[],
  field: SuggestionField | 'species',
): string[] {
  const latestTimesMs = new Map<string, number>();
  for (const { [field]: entry, caughtAt } of catches) {
    if (entry && caughtAt >= (latestTimesMs.get(entry) ?? 0)) latestTimesMs.set(entry, caughtAt);
  }
  return [...latestTimesMs]
    .sort(([, firstTimeMs], [, secondTimeMs]) => secondTimeMs - firstTimeMs)
    .map(([entry]) => entry);
}

/** Lists earlier entries, most recent first and each in its latest spelling, then common ones. */
export function listSuggestions(catches: readonly Catch[], field: SuggestionField): string[] {
  return removeDuplicates(
    [...listRecentEntries(catches, field), ...COMMON_ENTRIES[field]],
    getEntryKey,
  );
}

function listRecentSpecies(catches: readonly Catch[]): string[] {
  return removeDuplicates(listRecentEntries(catches, 'species'), getSpeciesKey).map(getSpeciesName);
}

/** Lists the few species that get a button of their own: targets, then those of the region. */
export function listSuggestedSpecies(
  catches: readonly Catch[],
  { lat, lon }: Position,
  targetNames: string[] = [],
): string[] {
  const regionalCatches = catches.filter(
    (other) => Math.max(Math.abs(other.lat - lat), Math.abs(other.lon - lon)) <= REGION_RADIUS_DEG,
  );
  const names = [
    ...targetNames.map(getSpeciesName),
    ...listRecentSpecies(regionalCatches),
    ...listRegionalSpecies({ lat, lon }),
  ];
  return removeDuplicates(names, getSpeciesKey).slice(0, SUGGESTED_SPECIES_COUNT);
}

/** Lists the user's species, most recently caught first, then all others. */
export function listSpeciesOptions(catches: readonly Catch[]): Option<string>[] {
  const aliasesByName = new Map(Object.entries(SPECIES_ALIASES));
  const names = new Set([...listRecentSpecies(catches), ...aliasesByName.keys()]);
  return [...names].map((name) => ({
    value: name,
    label: name,
    subtitle: aliasesByName.get(name)?.join(', '),
  }));
}
