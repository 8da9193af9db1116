import type { Catch } from '@domain/records/collections';
import { normalizeSearchText } from '@domain/searchText';
import type { Option } from '@/ui/options';
import { sortNewestFirst } from './catchOrder';
import { SPECIES_ALIASES } from './species/speciesAliases';
import { groupBySpecies } from './species/speciesNames';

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

/** Lists earlier entries, most recent first and each in its latest spelling, then common ones. */
export function listSuggestions(catches: readonly Catch[], field: SuggestionField): string[] {
  const entries = new Set(sortNewestFirst(catches).map((catchRecord) => catchRecord[field]));
  const entriesByKey = new Map<string, string>();
  for (const entry of [...entries, ...COMMON_ENTRIES[field]]) {
    if (entry === undefined) continue;
    const key = normalizeSearchText(entry);
    if (!entriesByKey.has(key)) entriesByKey.set(key, entry);
  }
  return [...entriesByKey.values()];
}

function listRecentSpecies(catches: readonly Catch[]): string[] {
  return groupBySpecies(sortNewestFirst(catches)).map(({ name }) => name);
}

/** Lists the few species that get a button of their own: recent ones, then common ones. */
export function listSuggestedSpecies(catches: readonly Catch[]): string[] {
  const names = new Set([...listRecentSpecies(catches), ...COMMON_ENTRIES.species]);
  return [...names].slice(0, COMMON_ENTRIES.species.length);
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
