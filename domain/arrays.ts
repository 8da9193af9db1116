/** Returns consecutive slices of `items`, each with `maxLength` items or fewer. */
export function splitIntoChunks<Item>(items: readonly Item[], maxLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / maxLength) }, (_, index) =>
    items.slice(index * maxLength, (index + 1) * maxLength),
  );
}

/** Groups `items` by key, keeping their order. Items whose key is undefined are omitted. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key | undefined,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    if (key === undefined) continue;
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps the first item of each key. */
export function removeDuplicates<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  return [...groupItems(items, getKey).values()].map(([firstItem]) => firstItem);
}
