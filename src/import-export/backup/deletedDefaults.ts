// Without these tombstones, the app would add the built-in checklist items that the user had
// deleted to the restored account.
import { TEMPLATES } from '@/checklists/templates';
import type { AppStore } from '@/store/appStore';
import { isCollectionPulled } from '@/store/sync/syncProgress';
import { getTombstoneIds, isDeletedOrAbsent, saveTombstones } from '@/store/records';
import type { Manifest } from './backupFormat';

const TEMPLATE_COLLECTIONS = ['checklists', 'checklistItems'] as const;

function isTemplateId(id: string): boolean {
  return Object.keys(TEMPLATES).some((kind) => id === kind || id.startsWith(`${kind}-`));
}

export function listDeletedDefaultIds(store: AppStore): Manifest['deletedDefaultIds'] {
  return Object.fromEntries(
    TEMPLATE_COLLECTIONS.map((collection) => [
      collection,
      getTombstoneIds(store, collection).filter(isTemplateId),
    ]),
  );
}

/** Deletes no record that the account has, or that it may have before this device's first sync. */
export async function restoreDeletedDefaults(
  store: AppStore,
  { deletedDefaultIds }: Manifest,
): Promise<void> {
  const collections = TEMPLATE_COLLECTIONS.filter((name) => isCollectionPulled(store, name));
  await Promise.all(
    collections.map((collection) => {
      const absentIds = (deletedDefaultIds[collection] ?? []).filter(
        (id) => isTemplateId(id) && isDeletedOrAbsent(store, collection, id),
      );
      return saveTombstones(store, collection, absentIds);
    }),
  );
}
