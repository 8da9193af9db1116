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
    ({ checklist: a }, { checklist: b }) =>
      KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) || a.title.localeCompare(b.title),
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
