import { groupItems } from '@domain/arrays';
import type { Catch } from '@domain/records/collections';
import { normalizeSearchText } from '@domain/text/searchText';
import type { Option } from '@/ui/options';
import { SPECIES_ALIASES } from './species/speciesAliases';
import { getSpeciesKey, getSpeciesName } from './species/speciesNames';

export type SuggestionField = 'bait' | 'technique';

// Follow the user's own entries, so that a first catch needs no typing either.
const COMMON_ENTRIES = {
  species: [
    'Redfish',
    'Spotted Seatrout',
    'Striped Bass',
    'Snook',
    'Red Snapper',
    'Summer Flounder',
    'Bluefish',
    'Mahi-Mahi',
  ],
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

/** Keeps the first entry of each key. */
function removeDuplicates(entries: string[], getKey: (entry: string) => string): string[] {
  return [...groupItems(entries, getKey).values()].map(([firstEntry]) => firstEntry);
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

/** Lists the few species that get a button of their own: targets, recent ones, then common ones. */
export function listSuggestedSpecies(
  catches: readonly Catch[],
  targetNames: string[] = [],
): string[] {
  const names = [...targetNames, ...listRecentSpecies(catches), ...COMMON_ENTRIES.species];
  return removeDuplicates(names, getSpeciesKey).slice(0, COMMON_ENTRIES.species.length);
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
