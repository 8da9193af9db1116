import type { ChecklistItem } from '@domain/records/collections';

type OrderedItem = Pick<ChecklistItem, 'id' | 'order'>;

/** Two offline phones can assign the same `order`; `id` breaks the tie alike on both. */
export function listSortedItems(
  allItems: readonly ChecklistItem[],
  checklistId: string,
): ChecklistItem[] {
  return allItems
    .filter((item) => item.checklistId === checklistId)
    .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}

/** Returns the new `order` of each item that a move changes: normally only the moved one. */
export function calculateMove(
  sortedItems: readonly OrderedItem[],
  id: string,
  toIndex: number,
): OrderedItem[] {
  const fromIndex = sortedItems.findIndex((item) => item.id === id);
  const target = sortedItems[toIndex];
  if (fromIndex < 0 || !target || fromIndex === toIndex) return [];

  const direction = Math.sign(toIndex - fromIndex);
  const neighbor = sortedItems[toIndex + direction];
  const order = neighbor ? (target.order + neighbor.order) / 2 : target.order + direction;
  if (order !== target.order && order !== neighbor?.order) return [{ id, order }];

  // No number lies between the two orders, so the whole list is renumbered.
  const ids = sortedItems.map((item) => item.id).filter((otherId) => otherId !== id);
  ids.splice(toIndex, 0, id);
  return ids.map((itemId, index) => ({ id: itemId, order: index }));
}
