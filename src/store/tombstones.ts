import type { CollectionName } from '@domain/records/collections';
import type { AppStore } from './appStore';
import { buildTombstone, commitEdits } from './recordEdits';
import { enqueueUserTask } from './sessionScope';

export function getTombstoneIds({ scope }: AppStore, collection: CollectionName): string[] {
  const entries = Array.from(scope?.tables[collection].entries.values() ?? []);
  return entries.filter(({ document }) => document.deleted).map(({ document }) => document.id);
}

/** Returns when the user last deleted a record of `collection`, or 0. An undo does not count. */
export function getLastDeletionMs({ scope }: AppStore, collection: CollectionName): number {
  let timeMs = 0;
  scope?.tables[collection].entries.forEach(({ document }) => {
    if (document.deleted && !document.actionId) timeMs = Math.max(timeMs, document.updatedAt);
  });
  return timeMs;
}

/** False for a live record, and for one that only a newer release can read. */
export function isDeletedOrAbsent(
  { scope }: AppStore,
  collection: CollectionName,
  id: string,
): boolean {
  return scope?.tables[collection].entries.get(id)?.document.deleted ?? true;
}

/** Unlike `deleteRecords`, also deletes records that have not arrived, and no descendants. */
export function saveTombstones(
  store: AppStore,
  collection: CollectionName,
  ids: readonly string[],
): Promise<void> {
  return enqueueUserTask(store, ({ tables }) => {
    const tombstones = ids
      .filter((id) => !tables[collection].entries.get(id)?.document.deleted)
      .map((id) => buildTombstone(store, { collection, id }));
    return commitEdits(store, tombstones);
  });
}
