import type { AppStore } from '@/store/appStore';
import { reportFailure, type FailureKind } from '@/store/errors';
import { getLocalState } from '@/store/localState';
import { addDefaultRecords, saveTombstones } from '@/store/records';
import { getUserId } from '@/store/session';
import { defineSessionState } from '@/store/sessionScope';
import { prepareThumbnail } from './photoCache';
import { isOwnerless } from './photoCleanup';
import { getPhotoHandle, getPhotoPath, PHOTO_VARIANTS } from './photoPaths';
import {
  dequeueRemoval,
  dequeueUploads,
  getCommittedUploads,
  MAX_UPLOAD_ATTEMPT_COUNT,
  photoQueueState,
  setUploadAttempts,
  type PhotoUpload,
} from './photoQueue';

const getTransferState = defineSessionState(() => ({
  /** The handles of uploads that are not recorded yet, so that full storage does not repeat them. */
  unrecordedHandles: new Map<string, string>(),
  /** Photos whose latest attempt in this session failed for a reason specific to them. */
  refusedIds: new Set<string>(),
}));

/** Any other failure would also fail every later transfer, so it ends the run. */
function isSpecificToPhoto(failure: FailureKind): boolean {
  return failure === 'rejected' || failure === 'unexpected';
}

/** The thumbnail goes first: being small, it is a cheap test of the connection and the quota. */
async function uploadFiles(store: AppStore, upload: PhotoUpload, signal: AbortSignal) {
  const { documentFiles, mediaStore } = store.services;
  const { photoId, ownerType, ownerId } = upload;
  const originalUri = documentFiles.getUri(getPhotoPath(getUserId(store), photoId));
  const thumbnailUri = await prepareThumbnail(store, photoId, signal);
  if (thumbnailUri && !signal.aborted) await mediaStore.put(thumbnailUri, ownerType, ownerId);
  return signal.aborted ? undefined : mediaStore.put(originalUri, ownerType, ownerId);
}

async function uploadPhoto(store: AppStore, upload: PhotoUpload, signal: AbortSignal) {
  const { documentFiles } = store.services;
  const { unrecordedHandles } = getTransferState(store);
  const { photoId, ownerType, ownerId } = upload;

  const hasFile = await documentFiles.hasFile(getPhotoPath(getUserId(store), photoId));
  if (signal.aborted) return;
  if (!hasFile) {
    // The save failed. If it is being repeated, `upload` is no longer committed.
    if (getCommittedUploads(store).includes(upload)) await dequeueUploads(store, [photoId]);
    return;
  }

  const remoteHandle = unrecordedHandles.get(photoId) ?? (await uploadFiles(store, upload, signal));
  if (!remoteHandle || signal.aborted) return;
  unrecordedHandles.set(photoId, remoteHandle);
  // A default record loses to every tombstone, so it cannot restore a photo deleted elsewhere.
  const fields = { ownerType, ownerId, remoteHandle };
  await addDefaultRecords(store, 'photos', [{ id: photoId, fields }]);
  await dequeueUploads(store, [photoId]);
  unrecordedHandles.delete(photoId);
}

async function recordFailedAttempt(store: AppStore, upload: PhotoUpload, failure: FailureKind) {
  const { refusedIds } = getTransferState(store);
  if (isSpecificToPhoto(failure)) refusedIds.add(upload.photoId);
  else refusedIds.delete(upload.photoId);

  if (failure === 'signInExpired' || !store.services.network.isOnline()) return;
  await setUploadAttempts(store, [upload.photoId], {
    attemptCount: upload.attemptCount + 1,
    isOverQuota: failure === 'quotaExceeded',
  });
}

/**
 * Returns the upload with the fewest attempts, so that none blocks the others. A photo that was
 * refused at its last attempt waits for a manual retry or the next launch.
 */
function findNextUpload(store: AppStore, attemptedIds: Set<string>): PhotoUpload | undefined {
  const { refusedIds } = getTransferState(store);
  const isSuspended = ({ photoId, attemptCount }: PhotoUpload) =>
    refusedIds.has(photoId) && attemptCount >= MAX_UPLOAD_ATTEMPT_COUNT;
  return getCommittedUploads(store)
    .filter((upload) => !attemptedIds.has(upload.photoId) && !isSuspended(upload))
    .sort((a, b) => a.attemptCount - b.attemptCount)
    .find((upload) => !isOwnerless(store, upload));
}

/** Resolves to false if an upload failed. */
async function uploadPhotos(store: AppStore, signal: AbortSignal): Promise<boolean> {
  const attemptedIds = new Set<string>();
  let isComplete = true;
  while (!signal.aborted) {
    const upload = findNextUpload(store, attemptedIds);
    if (!upload) break;
    attemptedIds.add(upload.photoId);
    try {
      await uploadPhoto(store, upload, signal);
    } catch (error) {
      if (signal.aborted) break;
      isComplete = false;
      const failure = reportFailure(store.services.logger, `Upload photo ${upload.photoId}`, error);
      // A full phone can still back up its other photos.
      if (failure === 'storageFull') continue;
      await recordFailedAttempt(store, upload, failure);
      if (!isSpecificToPhoto(failure)) break;
    }
  }
  return isComplete;
}

async function removeRemoteCopy(store: AppStore, photoId: string, signal: AbortSignal) {
  for (const variant of PHOTO_VARIANTS) {
    await store.services.mediaStore.remove(getPhotoHandle(getUserId(store), photoId, variant));
    if (signal.aborted) return;
  }
  // The cleanup may not have seen this entry yet.
  await saveTombstones(store, 'photos', [photoId]);
  await dequeueRemoval(store, photoId);
}

/** Makes the queued transfers one at a time, so a photo's removal never overtakes its upload. */
export async function transferPhotos(
  store: AppStore,
  signal: AbortSignal,
): Promise<'incomplete' | void> {
  const getRemovalIds = () => getLocalState(store, photoQueueState).removalIds;
  // Removals go first, because they free quota.
  for (const photoId of getRemovalIds()) {
    if (signal.aborted) return;
    try {
      await removeRemoteCopy(store, photoId, signal);
    } catch (error) {
      if (signal.aborted) return;
      const failure = reportFailure(store.services.logger, `Remove photo ${photoId}`, error);
      if (!isSpecificToPhoto(failure) && failure !== 'storageFull') return 'incomplete';
    }
  }
  const isComplete = await uploadPhotos(store, signal);
  if (!isComplete || getRemovalIds().length > 0) return 'incomplete';
}
