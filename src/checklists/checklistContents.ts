import type { Checklist, ChecklistItem } from '@domain/records/collections';

const KIND_ORDER: Checklist['kind'][] = ['safety', 'sandbar', 'custom'];

export type ChecklistSummary = { checklist: Checklist; items: ChecklistItem[] };

/** Pairs each checklist with its items. The templates come first, then the others by title. */
export function listChecklistSummaries(
  checklists: readonly Checklist[],
  items: readonly ChecklistItem[],
): ChecklistSummary[] {
  const summaries = new Map<string, ChecklistSummary>(
    checklists.map((checklist) => [checklist.id, { checklist, items: [] }]),
  );
  for (const item of items) summaries.get(item.checklistId)?.items.push(item);
  return [...summaries.values()].sort(
    ({ checklist: first }, { checklist: second }) =>
      KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind) ||
      first.title.localeCompare(second.title),
  );
}

export function calculateProgress(items: readonly ChecklistItem[]) {
  const checkedCount = items.filter(({ checked }) => checked).length;
  return {
    checkedCount,
    fraction: items.length === 0 ? 0 : checkedCount / items.length,
    label: items.length === 0 ? 'No items' : `${checkedCount} of ${items.length} checked`,
  };
}

type OrderedItem = Pick<ChecklistItem, 'id' | 'order'>;

/** Two offline phones can assign the same `order`; `id` breaks the tie alike on both. */
export function listSortedItems(
  allItems: readonly ChecklistItem[],
  checklistId: string,
): ChecklistItem[] {
  return allItems
    .filter((item) => item.checklistId === checklistId)
    .sort((first, second) => first.order - second.order || (first.id < second.id ? -1 : 1));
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
