import type { AppStore } from '@/store/appStore';
import { getLocalState } from '@/store/localState';
import { getOrphanRecords } from '@/store/records';
import { getUserId } from '@/store/session';
import { defineSessionState } from '@/store/sessionScope';
import { getTombstoneIds, isDeletedOrAbsent, saveTombstones } from '@/store/tombstones';
import { getPhotoPath } from './photoPaths';
import {
  dequeueUpload,
  enqueueRemovals,
  getCommittedUploads,
  photoQueueState,
  type PhotoUpload,
} from './photoQueue';

const OWNER_COLLECTIONS = { catch: 'catches', boat: 'boats' } as const;

/** The deleted photos whose files have been removed since launch. */
const getCleanedIds = defineSessionState(() => new Set<string>());

export function hasOwner(store: AppStore, { ownerType, ownerId }: PhotoUpload): boolean {
  return !isDeletedOrAbsent(store, OWNER_COLLECTIONS[ownerType], ownerId);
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
    getCommittedUploads(store).find((upload) => !hasOwner(store, upload))?.photoId;

  for (let photoId = findOwnerlessId(); photoId; photoId = findOwnerlessId()) {
    const hasFile = await store.services.documentFiles.hasFile(getPhotoPath(uid, photoId));
    if (photoId !== findOwnerlessId()) continue;
    // A photo with no file belongs to a failed save, which the user can repeat with the same id.
    await (hasFile ? enqueueRemovals(store, [photoId]) : dequeueUpload(store, photoId));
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
    await cacheFiles.removePath(getPhotoPath(uid, id));
    cleanedIds.add(id);
  }
}
