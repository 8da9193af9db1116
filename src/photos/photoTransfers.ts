import { SECOND_MS } from '@domain/durations';
import { getMediaHandle } from '@/services/media';
import { RemoteError } from '@/services/RemoteError';
import type { AppStore } from '@/store/appStore';
import { getLocalState } from '@/store/localState';
import { addDefaultRecords } from '@/store/records';
import { getUserId } from '@/store/session';
import { defineSessionState } from '@/store/sessionScope';
import { saveTombstones } from '@/store/tombstones';
import { hasOwner } from './photoCleanup';
import { getPhotoPath } from './photoPaths';
import {
  countUploads,
  dequeueRemoval,
  dequeueUpload,
  getCommittedUploads,
  getUploadState,
  photoQueueState,
  setUploadAttempts,
  type PhotoUpload,
} from './photoQueue';

export const MIN_RETRY_DELAY_MS = 15 * SECOND_MS;
const RETRY_DELAY_FACTOR = 4;

/** The handles of uploads that are not recorded yet, so that full storage does not repeat them. */
const getUnrecordedHandles = defineSessionState(() => new Map<string, string>());

async function uploadPhoto(store: AppStore, upload: PhotoUpload, signal: AbortSignal) {
  const { documentFiles, mediaStore } = store.services;
  const { photoId, ownerType, ownerId } = upload;
  const path = getPhotoPath(getUserId(store), photoId);

  const hasFile = await documentFiles.hasFile(path);
  if (signal.aborted) return;
  if (!hasFile) {
    // The save failed. If it is being repeated, `upload` is no longer committed.
    if (getCommittedUploads(store).includes(upload)) await dequeueUpload(store, photoId);
    return;
  }

  const handlesByPath = getUnrecordedHandles(store);
  const remoteHandle =
    handlesByPath.get(path) ??
    (await mediaStore.put(documentFiles.getUri(path), ownerType, ownerId));
  if (signal.aborted) return;
  handlesByPath.set(path, remoteHandle);
  // A default record loses to every tombstone, so it cannot restore a photo deleted elsewhere.
  const fields = { ownerType, ownerId, remoteHandle };
  await addDefaultRecords(store, 'photos', [{ id: photoId, fields }]);
  await dequeueUpload(store, photoId);
  handlesByPath.delete(path);
}

/** True if no transfer can succeed until the phone reconnects or the user signs in again. */
function isDisconnected(store: AppStore, error: unknown): boolean {
  const isSignInExpired = error instanceof RemoteError && error.kind === 'unauthenticated';
  return isSignInExpired || !store.services.network.isOnline();
}

function recordFailedAttempt(store: AppStore, { photoId, attemptCount }: PhotoUpload) {
  const delayMs = MIN_RETRY_DELAY_MS * RETRY_DELAY_FACTOR ** attemptCount;
  const retryAt = store.services.clock.getTimeMs() + delayMs;
  return setUploadAttempts(store, [photoId], { attemptCount: attemptCount + 1, retryAt });
}

function findDueUpload(store: AppStore): PhotoUpload | undefined {
  const nowMs = store.services.clock.getTimeMs();
  return getCommittedUploads(store).find(
    (upload) =>
      getUploadState(upload) === 'pending' && upload.retryAt <= nowMs && hasOwner(store, upload),
  );
}

async function uploadDuePhotos(store: AppStore, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const upload = findDueUpload(store);
    if (!upload) return;
    try {
      await uploadPhoto(store, upload, signal);
    } catch (error) {
      if (signal.aborted || isDisconnected(store, error)) return;
      store.services.logger.logError(`Upload photo ${upload.photoId}`, error);
      await recordFailedAttempt(store, upload);
    }
  }
}

async function removeRemoteCopy(store: AppStore, photoId: string, signal: AbortSignal) {
  await store.services.mediaStore.remove(getMediaHandle(getPhotoPath(getUserId(store), photoId)));
  if (signal.aborted) return;
  // The cleanup may not have seen this entry yet.
  await saveTombstones(store, 'photos', [photoId]);
  await dequeueRemoval(store, photoId);
}

async function removeRemoteCopies(store: AppStore, signal: AbortSignal): Promise<void> {
  for (const photoId of getLocalState(store, photoQueueState).removalIds) {
    if (signal.aborted) return;
    try {
      await removeRemoteCopy(store, photoId, signal);
    } catch (error) {
      if (signal.aborted || isDisconnected(store, error)) return;
      store.services.logger.logError(`Remove the remote copy of photo ${photoId}`, error);
    }
  }
}

/** Makes the queued transfers one at a time, so a photo's removal never overtakes its upload. */
export async function transferPhotos(
  store: AppStore,
  signal: AbortSignal,
): Promise<'incomplete' | void> {
  if (!store.services.network.isOnline()) return;
  await uploadDuePhotos(store, signal);
  await removeRemoteCopies(store, signal);
  const { uploads, removalIds } = getLocalState(store, photoQueueState);
  if (countUploads(uploads).pending > 0 || removalIds.length > 0) return 'incomplete';
}
