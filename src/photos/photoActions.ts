import type { PhotoOwner } from '@domain/records/photos';
import type { AppStore } from '@/store/appStore';
import { getLocalState } from '@/store/localState';
import { getRecords, isRecordDeleted } from '@/store/records';
import { getUserId } from '@/store/session';
import { getPhotoPath } from './photoPaths';
import { enqueueRemovals, enqueueUploads, getActiveSaves, photoQueueState } from './photoQueue';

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
  const { documentFiles } = store.services;
  const uid = getUserId(store);
  const activeSaves = getActiveSaves(store);

  activeSaves.count += 1;
  try {
    await enqueueUploads(
      store,
      owner,
      newPhotos.map(({ id }) => id),
    );
    for (const { id, jpeg } of newPhotos)
      await documentFiles.writeBytes(getPhotoPath(uid, id), jpeg);
    await saveOwner();
  } catch (error) {
    for (const { id } of newPhotos) await documentFiles.removePath(getPhotoPath(uid, id));
    throw error;
  } finally {
    activeSaves.count -= 1;
  }
  await enqueueRemovals(store, removedIds);
}
