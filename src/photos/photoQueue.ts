import { proxy } from 'valtio';
import { z } from 'zod';
import { idField } from '@domain/records/fields';
import { photoFields, type PhotoOwner } from '@domain/records/photos';
import type { AppStore } from '@/store/appStore';
import { emitEvent } from '@/store/events';
import { defineLocalState, getLocalState, setLocalState, useLocalState } from '@/store/localState';
import { defineDeviceState } from '@/store/sessionScope';

export const MAX_UPLOAD_ATTEMPT_COUNT = 5;
const NO_ATTEMPTS = { attemptCount: 0, isOverQuota: false };

const uploadSchema = photoFields.pick({ ownerType: true, ownerId: true }).extend({
  photoId: idField,
  attemptCount: z.int(),
  isOverQuota: z.boolean().default(false),
  /** True until the save that queued the photo has written the owner's record. */
  isOwnerUnsaved: z.boolean().optional(),
});

export type OwnedPhoto = PhotoOwner & { photoId: string };
export type PhotoUpload = z.infer<typeof uploadSchema>;
export type UploadState = 'pending' | 'failed';
export type UploadCounts = Record<UploadState, number>;

/** The transfers that this device still has to make. An entry is removed after its last step. */
export const photoQueueState = defineLocalState({
  name: 'photoQueue',
  scope: 'user',
  schema: z.object({ uploads: z.array(uploadSchema), removalIds: z.array(idField) }),
  defaultValue: { uploads: [], removalIds: [] },
});

/** A valtio proxy. */
export const getQueueActivity = defineDeviceState(() =>
  proxy({
    /** The saves that have queued uploads but may not have written their files or owner yet. */
    activeSaveCount: 0,
  }),
);

/** Returns the queued uploads, or none while a save is in progress. */
export function getCommittedUploads(store: AppStore): PhotoUpload[] {
  return getQueueActivity(store).activeSaveCount > 0
    ? []
    : getLocalState(store, photoQueueState).uploads;
}

export function getUploadState({ attemptCount, isOverQuota }: PhotoUpload): UploadState {
  return attemptCount < MAX_UPLOAD_ATTEMPT_COUNT && !isOverQuota ? 'pending' : 'failed';
}

function omitUploads(uploads: PhotoUpload[], photoIds: readonly string[]): PhotoUpload[] {
  return uploads.filter(({ photoId }) => !photoIds.includes(photoId));
}

function setUploads(store: AppStore, updateUploads: (uploads: PhotoUpload[]) => PhotoUpload[]) {
  return setLocalState(store, photoQueueState, (queue) => ({
    ...queue,
    uploads: updateUploads(queue.uploads),
  }));
}

export function enqueueUploads(
  store: AppStore,
  photos: readonly (OwnedPhoto & Pick<PhotoUpload, 'isOwnerUnsaved'>)[],
): Promise<void> {
  const photoIds = photos.map(({ photoId }) => photoId);
  return setUploads(store, (uploads) => [
    ...omitUploads(uploads, photoIds),
    ...photos.map((photo) => ({ ...photo, ...NO_ATTEMPTS })),
  ]);
}

export function dequeueUploads(store: AppStore, photoIds: readonly string[]): Promise<void> {
  return setUploads(store, (uploads) => omitUploads(uploads, photoIds));
}

export function setUploadAttempts(
  store: AppStore,
  photoIds: readonly string[],
  attempts: typeof NO_ATTEMPTS,
): Promise<void> {
  return setUploads(store, (uploads) =>
    uploads.map((upload) =>
      photoIds.includes(upload.photoId) ? { ...upload, ...attempts } : upload,
    ),
  );
}

/** Attempts the uploads at once, even if the phone reports no connection or is full. */
export function retryUploads(store: AppStore, photoIds: readonly string[]): Promise<void> {
  return setUploadAttempts(store, photoIds, NO_ATTEMPTS).finally(() =>
    emitEvent(store, 'photoRetry'),
  );
}

export function retryAllUploads(store: AppStore): Promise<void> {
  const photoIds = getLocalState(store, photoQueueState).uploads.map(({ photoId }) => photoId);
  return retryUploads(store, photoIds);
}

/** Also cancels the uploads of `photoIds`. */
export async function enqueueRemovals(store: AppStore, photoIds: readonly string[]): Promise<void> {
  if (photoIds.length === 0) return;
  await setLocalState(store, photoQueueState, ({ uploads, removalIds }) => ({
    uploads: omitUploads(uploads, photoIds),
    removalIds: [...new Set([...removalIds, ...photoIds])],
  }));
}

export function dequeueRemoval(store: AppStore, photoId: string): Promise<void> {
  return setLocalState(store, photoQueueState, (queue) => ({
    ...queue,
    removalIds: queue.removalIds.filter((id) => id !== photoId),
  }));
}

/** Returns the state of this device's unfinished uploads among `photoIds`; `failed` has priority. */
export function useUploadState(photoIds: readonly string[]): UploadState | undefined {
  const states = useLocalState(photoQueueState)
    .uploads.filter(({ photoId }) => photoIds.includes(photoId))
    .map(getUploadState);
  return states.includes('failed') ? 'failed' : states[0];
}

export function useUploadCounts(): UploadCounts {
  const { uploads } = useLocalState(photoQueueState);
  const failed = uploads.filter((upload) => getUploadState(upload) === 'failed').length;
  return { pending: uploads.length - failed, failed };
}
