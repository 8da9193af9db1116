import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordFields,
  type RecordMetadata,
} from '@domain/records/collections';
import { IMPORTED_UPDATED_AT, metadataFields } from '@domain/records/documents';
import { mergeDocuments } from '@domain/records/mergeDocuments';
import { getChildCollections, getParentReference } from '@domain/records/relations';
import type { AppStore } from './appStore';
import type { RecordChange } from './commitChanges';
import { buildAddition, buildChange, commitDeletions, commitEdits } from './recordEdits';
import { storeEntries } from './recordPages';
import { getRecord, getRecords, isDeletedOrAbsent, type RecordInput } from './records';
import { findOrphans } from './recordTables';
import { enqueueUserTask, getSessionScope } from './sessionScope';

const editTimesSchema = metadataFields.pick({ updatedAt: true, editedAt: true });

/** A record as `getRecord` returned it earlier, in any account, plus its large field. */
export type RecordCopy<Name extends CollectionName> = RecordFields<Name> &
  Pick<RecordMetadata, 'id' | 'updatedAt' | 'editedAt'>;

/**
 * Adds those of `records` that are absent or deleted, for ids that another device can also derive.
 * It overwrites nothing that was entered there. `actionId` is any new id, for `undoAdditions`.
 */
export function addMissingRecords<Name extends CollectionName>(
  store: AppStore,
  collection: Name,
  records: readonly RecordInput<Name>[],
  actionId?: string,
): Promise<void> {
  return enqueueUserTask(store, () => {
    const times = { updatedAt: IMPORTED_UPDATED_AT };
    const additions = records
      .filter(({ id }) => isDeletedOrAbsent(store, collection, id))
      .map(({ id, fields }) => buildAddition(store, { collection, id }, fields, times, actionId));
    return commitEdits(store, additions);
  });
}

/** Returns the ids of the live records that the action `actionId` alone added. */
export function listAddedIds(
  store: AppStore,
  collection: CollectionName,
  actionId: string,
): string[] {
  return getRecords(store, collection)
    .filter((record) => record.actionId === actionId)
    .map(({ id }) => id);
}

/**
 * Deletes those of `ids` that the action `actionId` alone added. If a sync then shows that another
 * device also added one, it comes back.
 */
export function undoAdditions(
  store: AppStore,
  collection: CollectionName,
  ids: readonly string[],
  actionId: string,
): Promise<void> {
  return enqueueUserTask(store, () => {
    const addedIds = ids.filter((id) => getRecord(store, collection, id)?.actionId === actionId);
    return commitDeletions(store, collection, addedIds, actionId);
  });
}

/** Drops the uploaded tombstones of undone actions, which would slow every launch. */
export function removeUndoneRecords(store: AppStore): Promise<void> {
  return enqueueUserTask(store, async (scope) => {
    const { tables } = scope;
    for (const collection of COLLECTION_NAMES) {
      const { undoneIds, entries } = tables[collection];
      if (undoneIds.size === 0) continue;
      // A tombstone is still needed while it hides a child.
      const parentIds = new Set(
        getChildCollections(collection).flatMap((child) =>
          findOrphans(tables, child).map((orphan) => getParentReference(child, orphan)?.id),
        ),
      );
      const ids = [...undoneIds].filter((id) => !parentIds.has(id));
      const removals = ids.map((id) => ({ collection, id }));
      await storeEntries(store.services, scope, removals);
      for (const id of ids) entries.delete(id);
      undoneIds.clear();
    }
  });
}

/** Returns the change that applies the later edits of `copy` to the stored record, if it has any. */
function mergeCopy(store: AppStore, { collection, document: copy }: RecordChange): RecordChange[] {
  const stored = getSessionScope(store).tables[collection].documents.get(copy.id);
  if (!stored) return [];
  const local = { ...copy, addedAt: stored.addedAt, actionId: stored.actionId };
  const merged = mergeDocuments(collection, { local, remote: stored });
  return merged === stored ? [] : [buildChange(store, { collection, id: copy.id }, merged)];
}

/**
 * Brings back `copies` after a delete or from a backup, with their own edit times. A record that
 * exists takes only the fields that its copy edited later, so repeating the call changes nothing.
 */
export function restoreRecords<Name extends CollectionName>(
  store: AppStore,
  collection: Name,
  copies: readonly RecordCopy<Name>[],
  actionId?: string,
): Promise<{ addedCount: number; updatedCount: number }> {
  return enqueueUserTask(store, async () => {
    const additions: RecordChange[] = [];
    const updates: RecordChange[] = [];
    for (const copy of copies) {
      const { id } = copy;
      const times = editTimesSchema.parse(copy);
      const addition = buildAddition(store, { collection, id }, copy, times, actionId);
      if (isDeletedOrAbsent(store, collection, id)) additions.push(addition);
      else updates.push(...mergeCopy(store, addition));
    }
    await commitEdits(store, [...additions, ...updates]);
    return { addedCount: additions.length, updatedCount: updates.length };
  });
}
