import { createSearchKey } from '@domain/searchText';
import { SPECIES_ALIASES } from './speciesAliases';

export type SpeciesGroup<Item> = { key: string; name: string; items: Item[] };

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

/** Groups, and the items in each, have the order of `items`. */
export function groupBySpecies<Item extends { species: string }>(
  items: readonly Item[],
): SpeciesGroup<Item>[] {
  const groups = new Map<string, SpeciesGroup<Item>>();
  for (const item of items) {
    const key = getSpeciesKey(item.species);
    const group = groups.get(key);
    if (group) group.items.push(item);
    else groups.set(key, { key, name: getSpeciesName(item.species), items: [item] });
  }
  return [...groups.values()];
}
