import { runSteps } from '@domain/steps';
import { COLLECTION_NAMES, getDescriptor } from '@domain/records/collections';
import { getContent } from '@domain/records/documents';
import { openBackupArchive, validateBackup } from '@/import-export/backup/readBackup';
import { restoreBackup } from '@/import-export/backup/restoreBackup';
import { shareExport } from '@/import-export/exporting/shareExport';
import { readPhotoJpeg } from '@/photos/loadPhoto';
import { listAccountPhotos } from '@/photos/photoActions';
import { cleanUpPhotos } from '@/photos/photoCleanup';
import { transferPhotos } from '@/photos/photoTransfers';
import { loadLargeField } from '@/store/loadLargeField';
import { getRecords } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { createFile } from '../importFile';

/** Resolves to the bytes of the shared archive. */
export async function exportBackup({ store, services }) {
  await shareExport(store, 'backup');
  return services.sharing.sharedFiles.at(-1).bytes;
}

export async function restoreFile({ store }, file, options = {}) {
  const backup = await runSteps(validateBackup(openBackupArchive(file)), options);
  return restoreBackup(store, backup, options);
}

export function restoreBytes(device, bytes, options?) {
  return restoreFile(device, createFile('backup.zip', bytes), options);
}

/** Runs the background tasks of photos and records once. */
export async function syncDevice({ store }) {
  await syncNow(store);
  await cleanUpPhotos(store, store.scope.signal);
  await transferPhotos(store, store.scope.signal);
  await syncNow(store);
}

/** Resolves to everything that a backup must preserve, by collection and id. */
export async function readAccountData({ store }) {
  const data = {};
  for (const collection of COLLECTION_NAMES) {
    if (collection === 'pushTokens' || collection === 'photos') continue;
    const { largeField } = getDescriptor(collection);
    for (const record of getRecords(store, collection)) {
      const content = getContent(record);
      if (largeField)
        content[largeField] = await loadLargeField(store, collection, record.id, String);
      const accountFields = collection === 'profiles' && {
        authId: undefined,
        createdAt: undefined,
      };
      data[`${collection}/${record.id}`] = { ...content, ...accountFields };
    }
  }
  for (const { photoId, ...owner } of listAccountPhotos(store)) {
    data[`photos/${photoId}`] = { ...owner, jpeg: await readPhotoJpeg(store, photoId) };
  }
  return data;
}

export async function corruptTrack({ services: { documentFiles } }, tripId) {
  const path = [...documentFiles.contents.keys()].find((key) => key.includes(`/tracks/${tripId}.`));
  await documentFiles.writeBytes(path, Uint8Array.of(0));
}
