import { InputError } from '@domain/InputError';
import {
  getDescriptor,
  type CollectionName,
  type LiveRecord,
  type RecordFields,
} from '@domain/records/collections';
import { areValuesEqual, type RecordContent } from '@domain/records/documents';
import { getFieldGroup, mergeElements } from '@domain/records/mergeDocuments';
import { getParentReference } from '@domain/records/relations';
import type { AppStore } from './appStore';
import { buildAddition, buildEdit, commitEdits } from './recordEdits';
import { getRecord, isDeletedOrAbsent, isRecordDeleted } from './records';
import { enqueueUserTask } from './sessionScope';

/** What a form holds when it is saved, and what it showed when it opened. */
export type FormEdit<Values> = { values: Values; initialValues: Partial<Values> };

/** Throws `InputError` if the record `id` is deleted, because a child saved under it is hidden. */
export function assertParentNotDeleted(
  store: AppStore,
  collection: CollectionName,
  id: string,
): void {
  if (!isRecordDeleted(store, collection, id)) return;
  const typeName = getDescriptor(collection).typeName.toLowerCase();
  throw new InputError(
    `The ${typeName} this belongs to was deleted on another phone. Copy anything you want to keep.`,
  );
}

/**
 * Returns the patch of `latest` with only what the user changed, and the form's other values that
 * those changes depend on.
 */
export function createPatch<Values extends RecordContent>(
  collection: CollectionName,
  latest: Readonly<RecordContent>,
  { values, initialValues }: FormEdit<Values>,
): Partial<Values> {
  const { setFields, constraints = [] } = getDescriptor(collection);
  const patch: RecordContent = {};
  function copyValues(names: readonly string[]): void {
    for (const name of names) if (name in values) patch[name] = values[name];
  }

  for (const [name, value] of Object.entries(values)) {
    if (areValuesEqual(value, initialValues[name])) continue;
    if (setFields?.includes(name)) {
      patch[name] = mergeElements(latest[name], value, initialValues[name]);
    } else {
      copyValues(getFieldGroup(collection, name));
    }
  }
  for (const { fieldNames, isSatisfied } of constraints) {
    if (!isSatisfied({ ...latest, ...patch })) copyValues(fieldNames);
  }
  return patch as Partial<Values>;
}

/**
 * Saves the editor of an existing `record`. It writes only the fields that the user changed, which
 * preserves those that sync delivered meanwhile. If the record was deleted, it is added again,
 * without its children. Rejects with `InputError` if its parent is deleted.
 */
export function saveChangedFields<Name extends CollectionName>(
  store: AppStore,
  collection: Name,
  record: LiveRecord<Name>,
  edit: FormEdit<Partial<RecordFields<Name>>>,
): Promise<void> {
  return enqueueUserTask(store, async () => {
    const reference = { collection, id: record.id };
    const parent = getParentReference(collection, record);
    if (parent) assertParentNotDeleted(store, parent.collection, parent.id);
    if (isDeletedOrAbsent(store, collection, record.id)) {
      await commitEdits(store, [buildAddition(store, reference, record, record)]);
    }

    const latest = getRecord(store, collection, record.id);
    if (!latest) {
      throw new InputError('A newer version of Saltmark changed this. Update the app to edit it.');
    }
    const patch = createPatch(collection, latest, edit);
    const names = Object.keys(patch);
    if (names.length === 0) return;
    await commitEdits(store, [buildEdit(store, reference, { ...latest, ...patch }, names)]);
  });
}
