import type { Catch } from '@domain/records/collections';

/** The id breaks ties, so that editing a catch does not move its row. */
export function sortNewestFirst(catches: readonly Catch[]): Catch[] {
  return [...catches].sort(
    (first, second) => second.caughtAt - first.caughtAt || (first.id < second.id ? -1 : 1),
  );
}
