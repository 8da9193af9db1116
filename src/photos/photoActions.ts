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
  type OwnedPhoto,
} from './photoQueue';

// The queue is one storage value, which each upload rewrites and which Android limits to 2 MB.
export const MAX_RECOVERED_QUEUE_LENGTH = 2000;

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
  const { uploads } = getLocalState(store, photoQueueState);
  const hasOwner = ({ ownerType, ownerId }: PhotoOwner) =>
    ownerId === owner.ownerId && ownerType === owner.ownerType;
  const photoIds = new Set([
    ...listedIds,
    ...getRecords(store, 'photos')
      .filter(hasOwner)
      .map(({ id }) => id),
    ...uploads.filter(hasOwner).map(({ photoId }) => photoId),
  ]);
  return [...photoIds].filter((id) => !isPhotoDeleted(store, id));
}

function getListedPhotoIds(
  ownerType: PhotoOwnerType,
  record: Record<string, unknown> | undefined,
): string[] {
  const value = record?.[PHOTO_OWNERS[ownerType].photoField] as string | string[] | undefined;
  return typeof value === 'string' ? [value] : (value ?? []);
}

/** Returns the ids in the photo field of the owner's record. */
export function getOwnerPhotoIds(store: AppStore, { ownerType, ownerId }: PhotoOwner): string[] {
  return getListedPhotoIds(
    ownerType,
    getRecord(store, PHOTO_OWNERS[ownerType].collection, ownerId),
  );
}

/** Returns the photos that a live record lists and that have no record of their own. */
function listUnrecordedPhotos(store: AppStore): OwnedPhoto[] {
  const recordedIds = new Set(getRecords(store, 'photos').map(({ id }) => id));
  return PHOTO_OWNER_TYPES.flatMap((ownerType) =>
    getRecords(store, PHOTO_OWNERS[ownerType].collection).flatMap((record) =>
      getListedPhotoIds(ownerType, record)
        .filter((photoId) => !recordedIds.has(photoId))
        .map((photoId) => ({ photoId, ownerType, ownerId: record.id })),
    ),
  );
}

/** The id of a deleted photo cannot be used again, because every device removes its files. */
export function isPhotoDeleted(store: AppStore, photoId: string): boolean {
  const { removalIds } = getLocalState(store, photoQueueState);
  return removalIds.includes(photoId) || isRecordDeleted(store, 'photos', photoId);
}

/** Like `listPhotoIds`, for every live owner. */
export function listAccountPhotos(store: AppStore): OwnedPhoto[] {
  const photos = [
    ...getRecords(store, 'photos').map((photo) => ({ ...photo, photoId: photo.id })),
    ...getLocalState(store, photoQueueState).uploads,
    ...listUnrecordedPhotos(store),
  ];
  const photosById = new Map(
    photos.map(({ photoId, ownerType, ownerId }) => [photoId, { photoId, ownerType, ownerId }]),
  );
  return [...photosById.values()].filter(
    ({ photoId, ownerType, ownerId }) =>
      getRecord(store, PHOTO_OWNERS[ownerType].collection, ownerId) &&
      !isPhotoDeleted(store, photoId),
  );
}

/** Keeps those of `photoIds` that the owner lists, since a save can fail after writing it. */
async function discardUnsavedPhotos(store: AppStore, owner: PhotoOwner, photoIds: string[]) {
  const { uid } = getSessionScope(store);
  const listedIds = getOwnerPhotoIds(store, owner);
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
  const uploads = newIds.map((photoId) => ({ ...owner, photoId }));

  activity.activeSaveCount += 1;
  try {
    await enqueueUploads(
      store,
      uploads.map((upload) => ({ ...upload, isOwnerUnsaved: true })),
    );
    for (const { id, jpeg } of newPhotos) {
      assertSessionOpen(scope);
      await documentFiles.writeBytes(getPhotoPath(scope.uid, id), jpeg);
    }
    assertSessionOpen(scope);
    await saveOwner();
    // The flag matters only if the owner is absent, so the save is complete without this write.
    await enqueueUploads(store, uploads).catch((error) =>
      logger.logError('Clear isOwnerUnsaved', error),
    );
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
  return isUploaded || isPhotoDeleted(store, photoId);
}

/**
 * Queues the originals that are neither uploaded nor queued, as after a restore or a loss of the
 * queue. Those beyond `MAX_RECOVERED_QUEUE_LENGTH` wait for a later call.
 */
export async function recoverUnqueuedPhotos(store: AppStore, signal: AbortSignal): Promise<void> {
  const { uid } = getSessionScope(store);
  const getUploads = () => getLocalState(store, photoQueueState).uploads;

  function selectUntracked(photos: OwnedPhoto[]): OwnedPhoto[] {
    const queuedIds = new Set(getUploads().map(({ photoId }) => photoId));
    return photos.filter(
      ({ photoId }) => !queuedIds.has(photoId) && !isUploadedOrDeleted(store, photoId),
    );
  }

  const storedPhotos: OwnedPhoto[] = [];
  for (const photo of selectUntracked(listUnrecordedPhotos(store))) {
    if (getUploads().length + storedPhotos.length >= MAX_RECOVERED_QUEUE_LENGTH) break;
    const hasFile = await store.services.documentFiles.hasFile(getPhotoPath(uid, photo.photoId));
    if (signal.aborted) return;
    if (hasFile) storedPhotos.push(photo);
  }
  // A save or a delete can have changed the queue during the file checks.
  const untrackedPhotos = selectUntracked(storedPhotos);
  if (untrackedPhotos.length > 0) await enqueueUploads(store, untrackedPhotos);
}

/** True while a transfer is queued, or this phone has an original that the server lacks. */
export async function hasUnsentPhotos(store: AppStore): Promise<boolean> {
  const { uploads, removalIds } = getLocalState(store, photoQueueState);
  if (uploads.length > 0 || removalIds.length > 0) return true;
  const directory = getPhotoDirectory(getSessionScope(store).uid, 'original');
  const files = await store.services.documentFiles.listFiles(directory);
  return files.some(({ name }) => !isUploadedOrDeleted(store, parseOriginalFileName(name)));
}
