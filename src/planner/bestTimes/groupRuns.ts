type Run<Item, Value> = { value: Value; items: [Item, ...Item[]] };

/** Groups consecutive items with an equal value. Items whose value is undefined are omitted. */
export function groupRuns<Item, Value>(
  items: readonly Item[],
  getValue: (item: Item) => Value | undefined,
): Run<Item, Value>[] {
  const runs: Run<Item, Value | undefined>[] = [];
  for (const item of items) {
    const value = getValue(item);
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.value === value) lastRun.items.push(item);
    else runs.push({ value, items: [item] });
  }
  return runs.filter((run): run is Run<Item, Value> => run.value !== undefined);
}
