import type { Catch } from '@domain/records/collections';

const sortedCatchesCache = new WeakMap<readonly Catch[], readonly Catch[]>();

/** The result is cached until the store replaces `catches`, so all screens share one sort. */
export function sortNewestFirst(catches: readonly Catch[]): readonly Catch[] {
  let sortedCatches = sortedCatchesCache.get(catches);
  if (!sortedCatches) {
    sortedCatches = [...catches].sort(
      (first, second) => second.caughtAt - first.caughtAt || (first.id < second.id ? -1 : 1),
    );
    sortedCatchesCache.set(catches, sortedCatches);
  }
  return sortedCatches;
}
