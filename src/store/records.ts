import type {
  CollectionName,
  LiveRecord,
  RecordFields,
  RecordMetadata,
} from '@domain/records/collections';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from './appStore';
import { subscribeToEvent } from './events';
import { buildAddition, buildDefault, buildEdit, buildTombstone, commitEdits } from './recordEdits';
import {
  findDescendants,
  findOrphans,
  getLiveDocument,
  getLiveDocuments,
  isDeleted,
} from './recordTables';
import { getTrackPointsKey } from './storageKeys';
import { enqueueUserTask } from './storageQueue';

export type RecordInput<Name extends CollectionName> = { id: string; fields: RecordFields<Name> };

const NO_RECORDS: readonly never[] = [];

/** A document with content was validated against its schema before it was stored. */
function castToRecords<Name extends CollectionName>(documents: readonly RecordMetadata[]) {
  return documents as readonly LiveRecord<Name>[];
}

/** Returns the live records in no defined order. The array is replaced only by a change. */
export function getRecords<Name extends CollectionName>(
  { scope }: AppStore,
  collection: Name,
): readonly LiveRecord<Name>[] {
  if (!scope) return NO_RECORDS;
  return castToRecords(getLiveDocuments(scope.tables, collection));
}

export function getRecord<Name extends CollectionName>(
  { scope }: AppStore,
  collection: Name,
  id: string,
): LiveRecord<Name> | undefined {
  if (!scope) return undefined;
  return getLiveDocument(scope.tables, { collection, id }) as LiveRecord<Name> | undefined;
}

/** True if the record or an ancestor has a tombstone; false for one that has not arrived yet. */
export function isRecordDeleted(
  { scope }: AppStore,
  collection: CollectionName,
  id: string,
): boolean {
  return scope !== null && isDeleted(scope.tables, { collection, id });
}

/** Returns the records that have no tombstone but are hidden by an ancestor's. */
export function getOrphanRecords<Name extends CollectionName>(
  { scope }: AppStore,
  collection: Name,
): readonly LiveRecord<Name>[] {
  if (!scope) return NO_RECORDS;
  return castToRecords(findOrphans(scope.tables, collection));
}

/** Reports local edits, pulled changes, sign-in and sign-out. */
export function subscribeToRecords(
  store: AppStore,
  collection: CollectionName,
  listener: () => void,
): Unsubscribe {
  return subscribeToEvent(store, collection, listener);
}

/** Resolves to the `encodedPoints` of the track `id`, or null if it is not a live record. */
export function loadEncodedPoints(store: AppStore, id: string): Promise<string | null> {
  return enqueueUserTask(store, async ({ uid }) => {
    const track = getRecord(store, 'tracks', id);
    return track ? store.services.storage.getItem(getTrackPointsKey(uid, track)) : null;
  });
}

/** Creates or replaces all of `records`, or none. Rejects with `ZodError` or `StorageError`. */
export function saveRecords<Name extends CollectionName>(
  store: AppStore,
  collection: Name,
  records: readonly RecordInput<Name>[],
): Promise<void> {
  return enqueueUserTask(store, () => {
    const edits = records.map(({ id, fields }) => buildEdit(store, { collection, id }, fields));
    return commitEdits(store, edits);
  });
}

export function saveRecord<Name extends CollectionName>(
  store: AppStore,
  collection: Name,
  id: string,
  fields: RecordFields<Name>,
): Promise<void> {
  return saveRecords(store, collection, [{ id, fields }]);
}

/** Patches the latest value. `undefined` clears a field. Ignores a record that is not live. */
export function updateRecord<Name extends Exclude<CollectionName, 'tracks'>>(
  store: AppStore,
  collection: Name,
  id: string,
  patch: Partial<RecordFields<Name>>,
): Promise<void> {
  return enqueueUserTask(store, async () => {
    const record = getRecord(store, collection, id);
    if (!record) return;
    await commitEdits(store, [buildEdit(store, { collection, id }, { ...record, ...patch })]);
  });
}

/** Adds those of `records` that never existed. Any edit or delete on any device supersedes them. */
export function addDefaultRecords<Name extends CollectionName>(
  store: AppStore,
  collection: Name,
  records: readonly RecordInput<Name>[],
): Promise<void> {
  return enqueueUserTask(store, ({ tables }) => {
    const defaults = records
      .filter(({ id }) => !tables[collection].entries.has(id))
      .map(({ id, fields }) => buildDefault(store, { collection, id }, fields));
    return commitEdits(store, defaults);
  });
}

/**
 * Adds those of `records` that are not live, for ids that another device can also derive. Unlike
 * `saveRecords`, it never overwrites that device's edit; unlike defaults, it restores a deleted id.
 */
export function addMissingRecords<Name extends CollectionName>(
  store: AppStore,
  collection: Name,
  records: readonly RecordInput<Name>[],
): Promise<void> {
  return enqueueUserTask(store, () => {
    const additions = records
      .filter(({ id }) => !getRecord(store, collection, id))
      .map(({ id, fields }) => buildAddition(store, { collection, id }, fields));
    return commitEdits(store, additions);
  });
}

/**
 * Replaces the records and their descendants with tombstones. An uploaded photo among the
 * descendants becomes an orphan instead, because removing its file requires its `remoteHandle`.
 */
export function deleteRecords(
  store: AppStore,
  collection: CollectionName,
  ids: readonly string[],
): Promise<void> {
  return enqueueUserTask(store, async ({ tables }) => {
    const tombstones = ids
      .filter((id) => tables[collection].entries.get(id)?.document.deleted === false)
      .map((id) => buildTombstone(store, { collection, id }));
    await commitEdits(store, tombstones);

    // The descendants are already hidden, so the delete holds even if this write fails.
    const descendantTombstones = findDescendants(tables, collection, ids)
      .filter(({ document }) => document.remoteHandle === undefined)
      .map((child) =>
        buildTombstone(store, { collection: child.collection, id: child.document.id }),
      );
    await commitEdits(store, descendantTombstones).catch((error) =>
      store.services.logger.logError(`Delete the descendants of ${collection}`, error),
    );
  });
}

export function deleteRecord(
  store: AppStore,
  collection: CollectionName,
  id: string,
): Promise<void> {
  return deleteRecords(store, collection, [id]);
}
