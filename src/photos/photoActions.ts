import {
  PHOTO_OWNER_TYPES,
  PHOTO_OWNERS,
  type PhotoOwner,
  type PhotoOwnerType,
} from '@domain/records/photos';
import type { AppStore } from '@/store/appStore';
import { getLocalState } from '@/store/localState';
import { getRecord, getRecords, isRecordDeleted } from '@/store/records';
import { assertSessionOpen, getSessionScope } from '@/store/sessionScope';
import { getPhotoDirectory, getPhotoPath, parseOriginalFileName } from './photoPaths';
import {
  dequeueUploads,
  enqueueRemovals,
  enqueueUploads,
  getQueueActivity,
  photoQueueState,
} from './photoQueue';

type NewPhoto = { id: string; jpeg: Uint8Array };

type PhotoChanges = { newPhotos: readonly NewPhoto[]; removedIds: readonly string[] };

/**
 * Returns the photos of `owner`, starting with the `listedIds` of its record. A concurrent edit on
 * another device can restore a removed photo to that list, or drop a new photo from it.
 */
export function listPhotoIds(
  store: AppStore,
  owner: PhotoOwner,
  listedIds: readonly string[],
): string[] {
  const { uploads, removalIds } = getLocalState(store, photoQueueState);
  const hasOwner = ({ ownerType, ownerId }: PhotoOwner) =>
    ownerId === owner.ownerId && ownerType === owner.ownerType;
  const photoIds = new Set([
    ...listedIds,
    ...getRecords(store, 'photos')
      .filter(hasOwner)
      .map(({ id }) => id),
    ...uploads.filter(hasOwner).map(({ photoId }) => photoId),
  ]);
  return [...photoIds].filter(
    (id) => !removalIds.includes(id) && !isRecordDeleted(store, 'photos', id),
  );
}

function getListedPhotoIds(
  ownerType: PhotoOwnerType,
  record: Record<string, unknown> | undefined,
): string[] {
  const value = record?.[PHOTO_OWNERS[ownerType].photoField] as string | string[] | undefined;
  return typeof value === 'string' ? [value] : (value ?? []);
}

/** Keeps those of `photoIds` that the owner lists, since a save can fail after writing it. */
async function discardUnsavedPhotos(store: AppStore, owner: PhotoOwner, photoIds: string[]) {
  const { uid } = getSessionScope(store);
  const record = getRecord(store, PHOTO_OWNERS[owner.ownerType].collection, owner.ownerId);
  const listedIds = getListedPhotoIds(owner.ownerType, record);
  const unsavedIds = photoIds.filter((id) => !listedIds.includes(id));
  for (const id of unsavedIds) await store.services.documentFiles.removePath(getPhotoPath(uid, id));
  await dequeueUploads(store, unsavedIds);
}

/**
 * Applies `changes` around `saveOwner`, which writes the owner's record. Uploads are queued first
 * and removals last, so an interruption leaves no untracked file and no record without its file.
 */
export async function saveWithPhotos(
  store: AppStore,
  owner: PhotoOwner,
  { newPhotos, removedIds }: PhotoChanges,
  saveOwner: () => Promise<unknown>,
): Promise<void> {
  const { documentFiles, logger } = store.services;
  const scope = getSessionScope(store);
  const activity = getQueueActivity(store);
  const newIds = newPhotos.map(({ id }) => id);

  activity.activeSaveCount += 1;
  try {
    await enqueueUploads(store, owner, newIds);
    for (const { id, jpeg } of newPhotos) {
      assertSessionOpen(scope);
      await documentFiles.writeBytes(getPhotoPath(scope.uid, id), jpeg);
    }
    assertSessionOpen(scope);
    await saveOwner();
  } catch (error) {
    assertSessionOpen(scope);
    await discardUnsavedPhotos(store, owner, newIds).catch((discardError) =>
      logger.logError('Discard unsaved photos', discardError),
    );
    throw error;
  } finally {
    activity.activeSaveCount -= 1;
  }
  await enqueueRemovals(store, removedIds);
}

/** True if the server has the photo, or the user has deleted it. */
function isUploadedOrDeleted(store: AppStore, photoId: string): boolean {
  const isUploaded = getRecord(store, 'photos', photoId)?.remoteHandle !== undefined;
  return isUploaded || isRecordDeleted(store, 'photos', photoId);
}

/** Queues the originals that are neither uploaded nor queued, as after a loss of the queue. */
export async function recoverUnqueuedPhotos(store: AppStore, signal: AbortSignal): Promise<void> {
  const { uid } = getSessionScope(store);

  function isUntracked(photoId: string): boolean {
    if (isUploadedOrDeleted(store, photoId)) return false;
    const { uploads, removalIds } = getLocalState(store, photoQueueState);
    return !removalIds.includes(photoId) && !uploads.some((upload) => upload.photoId === photoId);
  }

  // Excludes nearly every photo without the slower lookups of `isUntracked`.
  const recordedIds = new Set(getRecords(store, 'photos').map(({ id }) => id));
  const untrackedPhotos = PHOTO_OWNER_TYPES.flatMap((ownerType) =>
    getRecords(store, PHOTO_OWNERS[ownerType].collection).flatMap((record) =>
      getListedPhotoIds(ownerType, record)
        .filter((photoId) => !recordedIds.has(photoId) && isUntracked(photoId))
        .map((photoId) => ({ photoId, ownerType, ownerId: record.id })),
    ),
  );
  for (const { photoId, ...owner } of untrackedPhotos) {
    const hasFile = await store.services.documentFiles.hasFile(getPhotoPath(uid, photoId));
    if (signal.aborted) return;
    if (hasFile && isUntracked(photoId)) await enqueueUploads(store, owner, [photoId]);
  }
}

/** True while a transfer is queued, or this phone has an original that the server lacks. */
export async function hasUnsentPhotos(store: AppStore): Promise<boolean> {
  const { uploads, removalIds } = getLocalState(store, photoQueueState);
  if (uploads.length > 0 || removalIds.length > 0) return true;
  const directory = getPhotoDirectory(getSessionScope(store).uid, 'original');
  const files = await store.services.documentFiles.listFiles(directory);
  return files.some(({ name }) => !isUploadedOrDeleted(store, parseOriginalFileName(name)));
}
