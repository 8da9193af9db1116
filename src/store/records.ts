import {
  getDescriptor,
  type CollectionName,
  type LiveRecord,
  type RecordFields,
  type RecordMetadata,
} from '@domain/records/collections';
import { DEFAULT_UPDATED_AT, type RecordContent } from '@domain/records/documents';
import { getFieldVersions } from '@domain/records/editTimes';
import { mergeElements } from '@domain/records/mergeDocuments';
import type { AppStore } from './appStore';
import {
  buildDefault,
  buildEdit,
  buildTombstone,
  commitDeletions,
  commitEdits,
} from './recordEdits';
import { findOrphans, getLiveDocument, getLiveDocuments, isDeleted } from './recordTables';
import { enqueueUserTask } from './sessionScope';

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

/** Edits the fields in `patch`, where `undefined` clears one. Ignores a record that is not live. */
export function updateRecord<Name extends CollectionName>(
  store: AppStore,
  collection: Name,
  id: string,
  patch: Partial<RecordFields<Name>>,
): Promise<void> {
  return updateRecords(store, collection, [id], patch);
}

/** Like `updateRecord`, for all of `ids` or none. */
export function updateRecords<Name extends CollectionName>(
  store: AppStore,
  collection: Name,
  ids: readonly string[],
  patch: Partial<RecordFields<Name>>,
): Promise<void> {
  const setNames = getDescriptor(collection).setFields?.filter((name) => name in patch) ?? [];
  const getFields = (id: string): RecordContent | undefined => getRecord(store, collection, id);
  // A queued write, such as that of a pull, can change a set field after the caller read it.
  const initialRecords = ids.map(getFields);
  return enqueueUserTask(store, () => {
    const edits = ids.flatMap((id, index) => {
      const latest = getFields(id);
      if (!latest) return [];
      const initial = initialRecords[index] ?? latest;
      const fields: RecordContent = { ...latest, ...patch };
      for (const name of setNames)
        fields[name] = mergeElements(latest[name], fields[name], initial[name]);
      return buildEdit(store, { collection, id }, fields, Object.keys(patch));
    });
    return commitEdits(store, edits);
  });
}

/**
 * Fills those fields of a live record that never had a value. Any value that is entered or cleared
 * on any device supersedes them.
 */
export function saveDerivedValues<Name extends CollectionName>(
  store: AppStore,
  collection: Name,
  id: string,
  values: Partial<RecordFields<Name>>,
): Promise<void> {
  return enqueueUserTask(store, async ({ tables }) => {
    const document = getLiveDocument(tables, { collection, id });
    if (!document) return;
    const versions = getFieldVersions(collection, document);
    const newEntries = Object.entries(values).filter(
      ([name, value]) => value !== undefined && !versions.has(name),
    );
    if (newEntries.length === 0) return;
    const fields = { ...document, ...Object.fromEntries(newEntries) };
    const edit = buildEdit(store, { collection, id }, fields, [], DEFAULT_UPDATED_AT);
    await commitEdits(store, [edit]);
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

/** Also deletes their descendants. The delete holds against any edit that did not know of it. */
export function deleteRecords(
  store: AppStore,
  collection: CollectionName,
  ids: readonly string[],
): Promise<void> {
  return enqueueUserTask(store, () => commitDeletions(store, collection, ids));
}

export function deleteRecord(
  store: AppStore,
  collection: CollectionName,
  id: string,
): Promise<void> {
  return deleteRecords(store, collection, [id]);
}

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
