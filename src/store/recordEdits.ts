import { FIELD_SCHEMAS } from '@domain/records/collections';
import {
  calculateUpdatedAt,
  DEFAULT_UPDATED_AT,
  getUnknownFields,
  type RecordDocument,
} from '@domain/records/documents';
import { idField } from '@domain/records/fields';
import type { RecordReference } from '@domain/records/relations';
import type { AppStore } from './appStore';
import { commitChanges, type RecordChange } from './commitChanges';
import { emitEvent } from './events';
import { getSessionScope } from './sessionScope';

function getStoredDocument(
  store: AppStore,
  { collection, id }: RecordReference,
): RecordDocument | undefined {
  return getSessionScope(store).tables[collection].entries.get(id)?.document;
}

function buildNextVersion(
  store: AppStore,
  reference: RecordReference,
  content: { deleted: boolean },
): RecordChange {
  const { clock, ids } = store.services;
  const document = {
    ...content,
    id: idField.parse(reference.id),
    userId: getSessionScope(store).uid,
    updatedAt: calculateUpdatedAt(clock.getTimeMs(), getStoredDocument(store, reference)),
    writeId: ids.createId(),
  };
  return { collection: reference.collection, state: 'pending', document };
}

/** Validates `fields`, and preserves the stored fields that a newer release added. */
export function buildEdit(
  store: AppStore,
  reference: RecordReference,
  fields: unknown,
): RecordChange {
  const previous = getStoredDocument(store, reference);
  return buildNextVersion(store, reference, {
    ...(previous && getUnknownFields(reference.collection, previous)),
    ...FIELD_SCHEMAS[reference.collection].parse(fields),
    deleted: false,
  });
}

export function buildDefault(
  store: AppStore,
  reference: RecordReference,
  fields: unknown,
): RecordChange {
  const edit = buildEdit(store, reference, fields);
  return { ...edit, document: { ...edit.document, updatedAt: DEFAULT_UPDATED_AT } };
}

/** Takes the lowest version above the stored one, so that any edit not yet pulled supersedes it. */
export function buildAddition(
  store: AppStore,
  reference: RecordReference,
  fields: unknown,
): RecordChange {
  const edit = buildEdit(store, reference, fields);
  const updatedAt = (getStoredDocument(store, reference)?.updatedAt ?? DEFAULT_UPDATED_AT) + 1;
  return { ...edit, document: { ...edit.document, updatedAt } };
}

export function buildTombstone(store: AppStore, reference: RecordReference): RecordChange {
  return buildNextVersion(store, reference, { deleted: true });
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
