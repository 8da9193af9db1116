import type { RecordFields } from '@domain/records/collections';
import type { AppStore } from '@/store/appStore';
import { addDefaultRecords, saveRecord, saveRecords, type RecordInput } from '@/store/records';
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
