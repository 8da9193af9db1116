import { readPhotoJpeg } from '@/photos/loadPhoto';
import { getPhotoPath } from '@/photos/photoPaths';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { startTask } from '@/store/backgroundTask';
import { reportFailure } from '@/store/errors';
import { getRecord, getRecords } from '@/store/records';
import { getUserId } from '@/store/session';

async function downloadPhoto(store: AppStore, id: string, signal: AbortSignal): Promise<void> {
  const { documentFiles } = store.services;
  const path = getPhotoPath(getUserId(store), id);
  if ((await documentFiles.hasFile(path)) || signal.aborted) return;
  const jpeg = await readPhotoJpeg(store, id);
  // The photo can have been deleted during the download.
  if (jpeg && !signal.aborted && getRecord(store, 'photos', id)) {
    await documentFiles.writeBytes(path, jpeg);
  }
}

async function downloadPhotos(store: AppStore, signal: AbortSignal): Promise<'incomplete' | void> {
  let isComplete = true;
  for (const { id, ownerType } of getRecords(store, 'photos')) {
    if (ownerType !== 'paper' || signal.aborted) continue;
    await downloadPhoto(store, id, signal).catch((error) => {
      isComplete = false;
      if (!signal.aborted) reportFailure(store.services.logger, `Download photo ${id}`, error);
    });
  }
  if (!isComplete) return 'incomplete';
}

/** Keeps the photos of all papers on this device, outside the cache, so that they open offline. */
export function startPaperDownloads(store: AppStore): Unsubscribe {
  return startTask(store, {
    operation: 'Download the photos of papers',
    triggers: ['photos', 'foreground', 'reconnect'],
    requiresNetwork: true,
    runTask: (signal) => downloadPhotos(store, signal),
  }).stopTask;
}
