import type { ChecklistItem, RecordFields } from '@domain/records/collections';
import type { AppStore } from '@/store/appStore';
import { assertParentNotDeleted } from '@/store/editorSaves';
import {
  addDefaultRecords,
  getRecords,
  saveRecord,
  saveRecords,
  updateRecord,
  updateRecords,
  type RecordInput,
} from '@/store/records';
import { calculateMove, listSortedItems } from './checklistContents';
import { TEMPLATES, type TemplateKind } from './templates';

const TEMPLATE_KINDS = Object.keys(TEMPLATES) as TemplateKind[];

function buildTemplateItems(
  checklistId: string,
  kind: TemplateKind,
): RecordInput<'checklistItems'>[] {
  return Object.entries(TEMPLATES[kind].items).map(([key, text], order) => ({
    id: `${checklistId}-${key}`,
    fields: { checklistId, text, order, checked: false },
  }));
}

/** Idempotent. The ids are fixed, so any edit or delete on any device supersedes these records. */
export async function addDefaultChecklists(store: AppStore): Promise<void> {
  const items = TEMPLATE_KINDS.flatMap((kind) => buildTemplateItems(kind, kind));
  const checklists = TEMPLATE_KINDS.map((kind) => ({
    id: kind,
    fields: { kind, title: TEMPLATES[kind].title },
  }));
  await addDefaultRecords(store, 'checklistItems', items);
  await addDefaultRecords(store, 'checklists', checklists);
}

/** Copies the items of the template `fields.kind`, if there is one. Resolves to the new id. */
export async function createChecklist(
  store: AppStore,
  fields: RecordFields<'checklists'>,
): Promise<string> {
  const id = store.services.ids.createId();
  // The items are saved first, so that a failure leaves no incomplete checklist.
  if (fields.kind !== 'custom') {
    await saveRecords(store, 'checklistItems', buildTemplateItems(id, fields.kind));
  }
  await saveRecord(store, 'checklists', id, fields);
  return id;
}

function getItems(store: AppStore, checklistId: string): ChecklistItem[] {
  return listSortedItems(getRecords(store, 'checklistItems'), checklistId);
}

/** Appends an unchecked item. */
export async function addItem(store: AppStore, checklistId: string, text: string): Promise<void> {
  assertParentNotDeleted(store, 'checklists', checklistId);
  const order = (getItems(store, checklistId).at(-1)?.order ?? -1) + 1;
  const fields = { checklistId, text: text.trim(), checked: false, order };
  return saveRecord(store, 'checklistItems', store.services.ids.createId(), fields);
}

export async function setItemsChecked(
  store: AppStore,
  ids: readonly string[],
  checked: boolean,
): Promise<void> {
  await updateRecords(store, 'checklistItems', ids, { checked });
}

/** Unchecks every item, and resolves to the ids of those that were checked. */
export async function resetChecklist(store: AppStore, checklistId: string): Promise<string[]> {
  const checkedIds = getItems(store, checklistId)
    .filter(({ checked }) => checked)
    .map(({ id }) => id);
  await setItemsChecked(store, checkedIds, false);
  return checkedIds;
}

/** Ignores a `toIndex` outside the list. */
export async function moveItem(
  store: AppStore,
  item: ChecklistItem,
  toIndex: number,
): Promise<void> {
  const changes = calculateMove(getItems(store, item.checklistId), item.id, toIndex);
  await Promise.all(
    changes.map(({ id, order }) => updateRecord(store, 'checklistItems', id, { order })),
  );
}
