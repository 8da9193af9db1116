import { useEffect, useRef, useState } from 'react';
import type { PhotoOwner } from '@domain/records/photos';
import { getUserId } from '@/store/session';
import { useAppStore } from '@/store/StoreContext';
import { listPhotoIds, saveWithPhotos } from '../photoActions';
import { getDraftPath } from '../photoPaths';

type Options = PhotoOwner & {
  /** The ids in the owner's record. Read on the first render. */
  savedIds: readonly string[];
  maxCount: number;
};

export type PhotoEditor = {
  photoIds: readonly string[];
  maxCount: number;
  hasChanges: boolean;
  /** With a `maxCount` of 1, the new photo replaces the previous one. */
  addPhoto(jpeg: Uint8Array): Promise<void>;
  removePhoto(photoId: string): void;
  /** Stores the changes together with the owner's record, which `saveOwner` writes. */
  savePhotos(saveOwner: (photoIds: string[]) => Promise<unknown>): Promise<void>;
};

/** Returns a function that writes a draft file. The files are removed when the editor closes. */
function useDraftFiles(): (photoId: string, jpeg: Uint8Array) => Promise<void> {
  const store = useAppStore();
  const { cacheFiles, logger } = store.services;
  const pathsRef = useRef<string[] | null>(null);

  useEffect(() => {
    const paths: string[] = [];
    pathsRef.current = paths;
    return () => {
      pathsRef.current = null;
      Promise.all(paths.map((path) => cacheFiles.removePath(path))).catch((error) =>
        logger.logError('Remove photo drafts', error),
      );
    };
  }, [cacheFiles, logger]);

  return async (photoId, jpeg) => {
    // The picker can finish resizing a photo after the editor has closed.
    if (!pathsRef.current) return;
    const path = getDraftPath(getUserId(store), photoId);
    pathsRef.current.push(path);
    await cacheFiles.writeBytes(path, jpeg);
  };
}

/** Holds an editor's photo changes, none of which is permanent before `savePhotos`. */
export function usePhotoEditor({ savedIds, maxCount, ...owner }: Options): PhotoEditor {
  const store = useAppStore();
  const writeDraftFile = useDraftFiles();
  const [storedIds, setStoredIds] = useState(() =>
    listPhotoIds(store, owner, savedIds).slice(0, maxCount),
  );
  const [photoIds, setPhotoIds] = useState(storedIds);
  // Kept in memory, because the system can remove a draft file at any time.
  const [jpegsById] = useState(() => new Map<string, Uint8Array>());

  const removedIds = storedIds.filter((id) => !photoIds.includes(id));
  const addedIds = photoIds.filter((id) => !storedIds.includes(id));

  async function addPhoto(jpeg: Uint8Array) {
    const id = store.services.ids.createId();
    await writeDraftFile(id, jpeg);
    jpegsById.set(id, jpeg);
    setPhotoIds((ids) => (maxCount === 1 ? [id] : [...ids, id].slice(0, maxCount)));
  }

  async function savePhotos(saveOwner: (photoIds: string[]) => Promise<unknown>) {
    const newPhotos = Array.from(jpegsById, ([id, jpeg]) => ({ id, jpeg })).filter(({ id }) =>
      addedIds.includes(id),
    );
    await saveWithPhotos(store, owner, { newPhotos, removedIds }, async () => {
      await saveOwner(photoIds);
      // If a later step fails, the next attempt must not treat the stored photos as new.
      setStoredIds([...photoIds, ...removedIds]);
    });
  }

  return {
    photoIds,
    maxCount,
    hasChanges: addedIds.length > 0 || removedIds.length > 0,
    addPhoto,
    removePhoto: (photoId) => setPhotoIds((ids) => ids.filter((id) => id !== photoId)),
    savePhotos,
  };
}
