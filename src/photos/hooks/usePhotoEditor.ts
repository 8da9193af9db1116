import { useEffect, useState } from 'react';
import { proxy, useSnapshot } from 'valtio';
import type { PhotoOwner } from '@domain/records/photos';
import type { PhotoPickResult, PhotoSource } from '@/services/photoPicker';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { assertSessionOpen, getSessionScope } from '@/store/sessionScope';
import { useAppStore } from '@/store/StoreContext';
import { listPhotoIds, saveWithPhotos } from '../photoActions';
import { getDraftPath } from '../photoPaths';

type Options = PhotoOwner & {
  /** The ids in the owner's record. */
  savedIds: readonly string[];
  maxCount: number;
};

type SaveOwner = (photoIds: string[]) => Promise<unknown>;

export type PhotoEditor = {
  /** Can exceed `maxCount` after photos were added on two phones. */
  photoIds: readonly string[];
  maxCount: number;
  hasChanges: boolean;
  /** Adds the picked photos. With a `maxCount` of 1, the new photo replaces the previous one. */
  pickPhotos(source: PhotoSource): Promise<PhotoPickResult>;
  removePhoto(photoId: string): void;
  /**
   * Waits for the photos that are being prepared, then stores the changes together with the
   * owner's record, which `saveOwner` writes.
   */
  savePhotos(saveOwner: SaveOwner): Promise<void>;
};

const excludeIds = (ids: readonly string[], excludedIds: readonly string[]) =>
  ids.filter((id) => !excludedIds.includes(id));

function createPhotoDraft(store: AppStore, { savedIds, maxCount, ...owner }: Options) {
  const { photoPicker, cacheFiles, ids, logger } = store.services;
  const scope = getSessionScope(store);
  const ownedIds = listPhotoIds(store, owner, savedIds);
  const initialIds = maxCount === 1 ? ownedIds.slice(0, 1) : ownedIds;
  const state = proxy({ storedIds: initialIds, photoIds: [...initialIds], isPicking: false });
  // Kept in memory, because the system can remove a draft file at any time.
  const jpegsById = new Map<string, Uint8Array>();
  let activePick: Promise<unknown> | undefined;
  let isOpen = false;

  async function addPickedPhotos(source: PhotoSource): Promise<PhotoPickResult> {
    const availableCount = maxCount === 1 ? 1 : maxCount - state.photoIds.length;
    const result = await photoPicker.pickPhotos(source, availableCount);
    for (const jpeg of result.status === 'picked' ? result.jpegs.slice(0, availableCount) : []) {
      // The picker can finish resizing a photo after the editor was discarded.
      if (!isOpen) break;
      const id = ids.createId();
      jpegsById.set(id, jpeg);
      await cacheFiles.writeBytes(getDraftPath(scope.uid, id), jpeg);
      state.photoIds = maxCount === 1 ? [id] : [...state.photoIds, id];
    }
    return result;
  }

  function pickPhotos(source: PhotoSource): Promise<PhotoPickResult> {
    state.isPicking = true;
    const pick = addPickedPhotos(source).finally(() => {
      state.isPicking = false;
      activePick = undefined;
    });
    activePick = pick;
    return pick;
  }

  function removePhoto(photoId: string): void {
    state.photoIds = excludeIds(state.photoIds, [photoId]);
  }

  async function savePhotos(saveOwner: SaveOwner): Promise<void> {
    await activePick;
    assertSessionOpen(scope);
    const photoIds = [...state.photoIds];
    const removedIds = excludeIds(state.storedIds, photoIds);
    const newPhotos = excludeIds(photoIds, state.storedIds).map((id) => ({
      id,
      jpeg: jpegsById.get(id)!,
    }));
    await saveWithPhotos(store, owner, { newPhotos, removedIds }, async () => {
      await saveOwner(photoIds);
      // If a later step fails, the next attempt must not treat the stored photos as new.
      state.storedIds = [...photoIds, ...removedIds];
    });
  }

  /** Returns the function that closes the draft and removes its files. */
  function openDraft(): Unsubscribe {
    isOpen = true;
    return () => {
      isOpen = false;
      const paths = [...jpegsById.keys()].map((id) => getDraftPath(scope.uid, id));
      Promise.all(paths.map((path) => cacheFiles.removePath(path))).catch((error) =>
        logger.logError('Remove photo drafts', error),
      );
    };
  }

  return { state, openDraft, actions: { pickPhotos, removePhoto, savePhotos } };
}

/**
 * Holds an editor's photo changes, none of which is permanent before `savePhotos`. `options` is
 * read on the first render.
 */
export function usePhotoEditor(options: Options): PhotoEditor {
  const store = useAppStore();
  const [draft] = useState(() => createPhotoDraft(store, options));
  const { photoIds, storedIds, isPicking } = useSnapshot(draft.state, { sync: true });
  useEffect(() => draft.openDraft(), [draft]);

  const hasChanges = isPicking || photoIds.join() !== storedIds.join();
  return { ...draft.actions, photoIds, maxCount: options.maxCount, hasChanges };
}
