import { groupItems } from '@domain/arrays';
import { createSearchKey } from '@domain/text/searchText';
import { SPECIES_ALIASES } from './speciesAliases';

type SpeciesGroup<Item> = { key: string; name: string; items: [Item, ...Item[]] };

let listedNamesByKey: Map<string, string> | undefined;

function findListedName(text: string): string | undefined {
  listedNamesByKey ??= new Map(
    Object.entries(SPECIES_ALIASES).flatMap(([name, aliases]) =>
      [name, ...aliases].map((alias) => [createSearchKey(alias), name] as const),
    ),
  );
  return listedNamesByKey.get(createSearchKey(text));
}

/** Returns the listed name for a name or an alias, and otherwise the trimmed `text`. */
export function getSpeciesName(text: string): string {
  return findListedName(text) ?? text.trim();
}

// A log repeats a few spellings thousands of times.
const keysByText = new Map<string, string>();

/** Returns a key that is equal for all aliases and spellings of a species. */
export function getSpeciesKey(text: string): string {
  let key = keysByText.get(text);
  if (key === undefined) {
    const name = getSpeciesName(text);
    // A name that consists of symbols has an empty search key.
    key = createSearchKey(name) || name;
    keysByText.set(text, key);
  }
  return key;
}

/** Returns the largest group first. The items of a group have the order of `items`. */
export function groupBySpecies<Item extends { species: string }>(
  items: readonly Item[],
): SpeciesGroup<Item>[] {
  return [...groupItems(items, ({ species }) => getSpeciesKey(species))]
    .map(([key, group]) => ({ key, name: getSpeciesName(group[0].species), items: group }))
    .sort((first, second) => second.items.length - first.items.length);
}
