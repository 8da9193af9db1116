import { useEffect, useState } from 'react';
import { proxy, useSnapshot } from 'valtio';
import type { PhotoOwner } from '@domain/records/photos';
import type { PhotoSource } from '@/services/photoPicker';
import type { AppStore } from '@/store/appStore';
import { assertSessionOpen, getSessionScope } from '@/store/sessionScope';
import { useAppStore } from '@/store/StoreContext';
import { createDraftPicker, type DraftPhoto } from '../draftPhotos';
import { listPhotoIds, saveWithPhotos } from '../photoActions';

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
  pickPhotos(source: PhotoSource): Promise<DraftPhoto[] | 'denied'>;
  removePhoto(photoId: string): void;
  /**
   * Waits for the photos that are being prepared, then stores the changes together with the
   * owner's record, which `saveOwner` writes. `ownerId` is for a new owner whose id is decided at
   * its save.
   */
  savePhotos(saveOwner: SaveOwner, ownerId?: string): Promise<void>;
};

const excludeIds = (ids: readonly string[], excludedIds: readonly string[]) =>
  ids.filter((id) => !excludedIds.includes(id));

function createPhotoDraft(store: AppStore, { savedIds, maxCount, ...owner }: Options) {
  const { pickDrafts, openPicker } = createDraftPicker(store);
  const scope = getSessionScope(store);
  const ownedIds = listPhotoIds(store, owner, savedIds);
  const initialIds = maxCount === 1 ? ownedIds.slice(0, 1) : ownedIds;
  const state = proxy({ storedIds: initialIds, photoIds: [...initialIds], isPicking: false });
  const drafts: DraftPhoto[] = [];
  let activePick: Promise<unknown> | undefined;

  async function addPickedPhotos(source: PhotoSource): Promise<DraftPhoto[] | 'denied'> {
    const result = await pickDrafts(source, maxCount === 1 ? 1 : maxCount - state.photoIds.length);
    for (const draft of result === 'denied' ? [] : result) {
      drafts.push(draft);
      state.photoIds = maxCount === 1 ? [draft.id] : [...state.photoIds, draft.id];
    }
    return result;
  }

  function pickPhotos(source: PhotoSource): Promise<DraftPhoto[] | 'denied'> {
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

  async function savePhotos(saveOwner: SaveOwner, ownerId = owner.ownerId): Promise<void> {
    await activePick;
    assertSessionOpen(scope);
    const photoIds = [...state.photoIds];
    const removedIds = excludeIds(state.storedIds, photoIds);
    const newPhotos = drafts.filter(
      ({ id }) => photoIds.includes(id) && !state.storedIds.includes(id),
    );
    await saveWithPhotos(store, { ...owner, ownerId }, { newPhotos, removedIds }, async () => {
      await saveOwner(photoIds);
      // If a later step fails, the next attempt must not treat the stored photos as new.
      state.storedIds = [...photoIds, ...removedIds];
    });
  }

  return { state, openPicker, actions: { pickPhotos, removePhoto, savePhotos } };
}

/**
 * Holds an editor's photo changes, none of which is permanent before `savePhotos`. `options` is
 * read on the first render.
 */
export function usePhotoEditor(options: Options): PhotoEditor {
  const store = useAppStore();
  const [draft] = useState(() => createPhotoDraft(store, options));
  const { photoIds, storedIds, isPicking } = useSnapshot(draft.state, { sync: true });
  useEffect(() => draft.openPicker(), [draft]);

  const hasChanges = isPicking || photoIds.join() !== storedIds.join();
  return { ...draft.actions, photoIds, maxCount: options.maxCount, hasChanges };
}
