import { PHOTO_OWNERS } from '@domain/records/photos';
import type { AppStore } from '@/store/appStore';
import { getLocalState } from '@/store/localState';
import {
  getOrphanRecords,
  getTombstoneIds,
  isDeletedOrAbsent,
  isRecordDeleted,
  saveTombstones,
} from '@/store/records';
import { getUserId } from '@/store/session';
import { defineSessionState } from '@/store/sessionScope';
import { getPhotoPath, PHOTO_VARIANTS } from './photoPaths';
import {
  dequeueUploads,
  enqueueRemovals,
  getCommittedUploads,
  photoQueueState,
  type PhotoUpload,
} from './photoQueue';

/** The deleted photos whose files have been removed since launch. */
const getCleanedIds = defineSessionState(() => new Set<string>());

/**
 * True if the owner was deleted, or the app was killed before saving it. Any other absent owner can
 * be corrupt, and return with a sync.
 */
export function isOwnerless(store: AppStore, upload: PhotoUpload): boolean {
  const { collection } = PHOTO_OWNERS[upload.ownerType];
  if (isRecordDeleted(store, collection, upload.ownerId)) return true;
  return !!upload.isOwnerUnsaved && isDeletedOrAbsent(store, collection, upload.ownerId);
}

async function findOriginalIds(store: AppStore, uid: string, photoIds: string[]) {
  const { documentFiles } = store.services;
  const hasFiles = await Promise.all(
    photoIds.map((id) => documentFiles.hasFile(getPhotoPath(uid, id))),
  );
  return photoIds.filter((_, index) => hasFiles[index]);
}

async function cancelOwnerlessUploads(store: AppStore, uid: string): Promise<void> {
  const findOwnerlessId = () =>
    getCommittedUploads(store).find((upload) => isOwnerless(store, upload))?.photoId;

  for (let photoId = findOwnerlessId(); photoId; photoId = findOwnerlessId()) {
    const hasFile = await store.services.documentFiles.hasFile(getPhotoPath(uid, photoId));
    if (photoId !== findOwnerlessId()) continue;
    // A photo with no file belongs to a failed save, which the user can repeat with the same id.
    await (hasFile ? enqueueRemovals(store, [photoId]) : dequeueUploads(store, [photoId]));
  }
}

/**
 * Deletes the photos that were removed or lost their owner, removes this device's files of deleted
 * photos, and queues the removal of their remote copies. Needs no network.
 */
export async function cleanUpPhotos(store: AppStore, signal: AbortSignal): Promise<void> {
  const { documentFiles, cacheFiles } = store.services;
  const uid = getUserId(store);
  const cleanedIds = getCleanedIds(store);
  const deletedIds = getTombstoneIds(store, 'photos').filter((id) => !cleanedIds.has(id));
  await cancelOwnerlessUploads(store, uid);

  // The device with the original repeats another device's removal, which can precede the upload.
  const originalIds = await findOriginalIds(store, uid, deletedIds);
  if (signal.aborted) return;
  const orphanIds = getOrphanRecords(store, 'photos').map(({ id }) => id);
  await enqueueRemovals(store, [...originalIds, ...orphanIds]);
  const { removalIds } = getLocalState(store, photoQueueState);
  await saveTombstones(store, 'photos', removalIds);

  for (const id of [...deletedIds, ...removalIds]) {
    if (cleanedIds.has(id)) continue;
    await documentFiles.removePath(getPhotoPath(uid, id));
    for (const variant of PHOTO_VARIANTS) {
      await cacheFiles.removePath(getPhotoPath(uid, id, variant));
    }
    cleanedIds.add(id);
  }
}
