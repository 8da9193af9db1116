import { formatCollectionName } from '@domain/records/collections';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { startTask } from '@/store/backgroundTask';
import { readCorruptionNotices, removeCorruptionNotices } from '@/store/corruptValues';
import { getUserId } from '@/store/session';

async function showCorruptionNotice(store: AppStore, signal: AbortSignal): Promise<void> {
  const { services } = store;
  const uid = getUserId(store);
  const collections = await readCorruptionNotices(services, uid);
  if (collections.length === 0 || signal.aborted) return;
  const namesText = collections.map(formatCollectionName).join(', ').toLowerCase();
  await services.dialogs.showDialog({
    title: 'Some data on this phone was damaged',
    message: `Saltmark kept what it could read and will download the rest from your account. Changes that hadn’t synced may be missing.\n\nWhat to check: your ${namesText}.`,
    buttons: [{ label: 'OK', value: null }],
  });
  await removeCorruptionNotices(services, uid, collections);
}

/** Tells the user once about each corrupt storage value that can have held an unsent change. */
export function startCorruptionNotice(store: AppStore): Unsubscribe {
  return startTask(store, {
    operation: 'Report corrupt storage',
    triggers: ['foreground'],
    runTask: (signal) => showCorruptionNotice(store, signal),
  }).stopTask;
}
