import {
  getDescriptor,
  type CollectionName,
  type RecordMetadata,
} from '@domain/records/collections';
import {
  DEFAULT_UPDATED_AT,
  type RecordContent,
  type RecordDocument,
} from '@domain/records/documents';
import { applyEdit, calculateEditTimeMs } from '@domain/records/editTimes';
import { idField } from '@domain/records/fields';
import type { RecordReference } from '@domain/records/relations';
import type { AppStore } from './appStore';
import { commitChanges, type RecordChange } from './commitChanges';
import { emitEvent } from './events';
import { findDescendants, type RecordEntry } from './recordTables';
import { getCorrectedTimeMs } from './serverClock';
import { getSessionScope } from './sessionScope';

type EditTimes = Pick<RecordMetadata, 'updatedAt' | 'editedAt'>;

function getEntry(store: AppStore, { collection, id }: RecordReference): RecordEntry | undefined {
  return getSessionScope(store).tables[collection].entries.get(id);
}

function getEditTimeMs(store: AppStore, reference: RecordReference): number {
  return calculateEditTimeMs(getCorrectedTimeMs(store), getEntry(store, reference)?.document);
}

/** Throws `ZodError` if `fields` fail the collection's schema. */
function parseContent({ collection }: RecordReference, fields: unknown): RecordContent {
  return getDescriptor(collection).schema.parse(fields);
}

/** Returns the change that makes `version` the pending version of the record. */
export function buildChange(
  store: AppStore,
  reference: RecordReference,
  version: RecordContent & Pick<RecordDocument, 'updatedAt' | 'deleted'>,
): RecordChange {
  const previous = getEntry(store, reference);
  return {
    collection: reference.collection,
    state: 'pending',
    document: {
      ...version,
      id: idField.parse(reference.id),
      userId: getSessionScope(store).uid,
      writeId: store.services.ids.createId(),
    },
    base: previous?.state === 'pending' ? previous.base : previous?.document,
    format1UpdatedAt: previous?.format1UpdatedAt,
  };
}

/** Creates or restores the record with the given edit times. It supersedes an earlier delete. */
export function buildAddition(
  store: AppStore,
  reference: RecordReference,
  fields: unknown,
  { updatedAt, editedAt }: EditTimes,
  actionId?: string,
): RecordChange {
  const metadata = { updatedAt, editedAt, actionId, addedAt: getEditTimeMs(store, reference) };
  const content = parseContent(reference, fields);
  return buildChange(store, reference, { ...content, ...metadata, deleted: false });
}

/** Creates the record, or edits those of its fields that differ or are in `assignedNames`. */
export function buildEdit(
  store: AppStore,
  reference: RecordReference,
  fields: unknown,
  assignedNames?: readonly string[],
  timeMs = getEditTimeMs(store, reference),
): RecordChange {
  const previous = getEntry(store, reference)?.document;
  if (!previous || previous.deleted) {
    return buildAddition(store, reference, fields, { updatedAt: timeMs });
  }
  const edit = { content: parseContent(reference, fields), timeMs, assignedNames };
  return buildChange(store, reference, applyEdit(reference.collection, previous, edit));
}

export function buildDefault(
  store: AppStore,
  reference: RecordReference,
  fields: unknown,
): RecordChange {
  const metadata = { updatedAt: DEFAULT_UPDATED_AT, deleted: false };
  return buildChange(store, reference, { ...parseContent(reference, fields), ...metadata });
}

/** With `actionId`, the tombstone deletes the record only if no other action added it. */
export function buildTombstone(
  store: AppStore,
  reference: RecordReference,
  actionId?: string,
): RecordChange {
  const updatedAt = getEditTimeMs(store, reference);
  return buildChange(store, reference, { updatedAt, actionId, deleted: true });
}

/** Of several edits of one record, the last applies. Must run inside the storage queue. */
export async function commitEdits(store: AppStore, edits: RecordChange[]): Promise<void> {
  if (edits.length === 0) return;
  const editsByPath = new Map(
    edits.map((edit) => [`${edit.collection}/${edit.document.id}`, edit]),
  );
  await commitChanges(store, getSessionScope(store), [...editsByPath.values()]);
  emitEvent(store, 'localEdit');
}

/** Replaces the records and their descendants with tombstones. Must run inside the storage queue. */
export async function commitDeletions(
  store: AppStore,
  collection: CollectionName,
  ids: readonly string[],
  actionId?: string,
): Promise<void> {
  const tombstones = ids
    .filter((id) => getEntry(store, { collection, id })?.document.deleted === false)
    .map((id) => buildTombstone(store, { collection, id }, actionId));
  await commitEdits(store, tombstones);

  // The descendants are already hidden, so the delete holds even if this write fails.
  const descendantTombstones = findDescendants(getSessionScope(store).tables, collection, ids)
    .filter((descendant) => !getDescriptor(descendant.collection).keepsOrphans)
    .map((descendant) => buildTombstone(store, descendant, actionId));
  await commitEdits(store, descendantTombstones).catch((error) =>
    store.services.logger.logError(`Delete the descendants of ${collection}`, error),
  );
}
