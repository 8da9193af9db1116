import type { ChecklistItem } from '@domain/records/collections';
import type { AppStore } from '@/store/appStore';
import { assertParentNotDeleted } from '@/store/editorSaves';
import { getRecords, saveRecord, updateRecord, updateRecords } from '@/store/records';
import { calculateMove, listSortedItems } from './itemOrder';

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
