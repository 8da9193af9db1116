import { InputError } from '@domain/InputError';
import type { CollectionName, LiveRecord, RecordFields } from '@domain/records/collections';
import { getParentReference } from '@domain/records/relations';
import type { AppStore } from './appStore';
import { buildEdit, commitEdits } from './recordEdits';
import { getRecord, isRecordDeleted } from './records';
import { enqueueUserTask } from './storageQueue';

const PARENT_TYPE_NAMES: Partial<Record<CollectionName, string>> = {
  boats: 'boat',
  serviceItems: 'service task',
  checklists: 'checklist',
};

/** Throws `InputError` if the record `id` is deleted, because a child saved under it is hidden. */
export function assertParentNotDeleted(
  store: AppStore,
  collection: CollectionName,
  id: string,
): void {
  if (!isRecordDeleted(store, collection, id)) return;
  throw new InputError(
    `The ${PARENT_TYPE_NAMES[collection] ?? 'record'} this belongs to was deleted on another phone. Copy anything you want to keep.`,
  );
}

/**
 * Patches the latest value of `record`. If another device deleted it while its editor was open,
 * restores it, without its children. Rejects with `InputError` if its parent is deleted.
 */
export function updateOrRestoreRecord<Name extends Exclude<CollectionName, 'tracks'>>(
  store: AppStore,
  collection: Name,
  record: LiveRecord<Name>,
  patch: Partial<RecordFields<Name>>,
): Promise<void> {
  return enqueueUserTask(store, async () => {
    const { id } = record;
    const latest = getRecord(store, collection, id) ?? record;
    const edit = buildEdit(store, { collection, id }, { ...latest, ...patch });
    const parent = getParentReference(collection, edit.document);
    if (parent) assertParentNotDeleted(store, parent.collection, parent.id);
    await commitEdits(store, [edit]);
  });
}
