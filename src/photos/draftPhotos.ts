import type { PhotoMetadata } from '@domain/photoMetadata';
import type { PhotoSource } from '@/services/photoPicker';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { getSessionScope } from '@/store/sessionScope';
import { confirmAction } from '@/ui/dialogs';
import { getDraftPath } from './photoPaths';

export const DENIAL_TEXTS = {
  camera: {
    title: 'Camera access is off',
    message: 'To take a photo, open Settings and allow Saltmark to use the camera.',
  },
  library: {
    title: 'Photo access is off',
    message: 'To choose a photo, open Settings and allow Saltmark to use your photos.',
  },
};

export async function explainDenial({ services }: AppStore, source: PhotoSource): Promise<void> {
  const labels = { confirmLabel: 'Open Settings', cancelLabel: 'Not Now' };
  const isConfirmed = await confirmAction(services.dialogs, { ...DENIAL_TEXTS[source], ...labels });
  if (isConfirmed) await services.links.openAppSettings();
}

/** `jpeg` is kept in memory, because the system can remove a draft file at any time. */
export type DraftPhoto = { id: string; jpeg: Uint8Array; metadata: PhotoMetadata };

/** Makes picked photos displayable by id for as long as one screen is open. */
export function createDraftPicker(store: AppStore) {
  const { photoPicker, cacheFiles, ids, logger } = store.services;
  const { uid } = getSessionScope(store);
  const paths: string[] = [];
  let isOpen = false;

  /** Resolves to an empty list if the user cancels. */
  async function pickDrafts(
    source: PhotoSource,
    maxCount: number,
  ): Promise<DraftPhoto[] | 'denied'> {
    const result = await photoPicker.pickPhotos(source, maxCount);
    if (result.status !== 'picked') return result.status === 'denied' ? 'denied' : [];
    const drafts: DraftPhoto[] = [];
    for (const [index, jpeg] of result.jpegs.slice(0, maxCount).entries()) {
      // The picker can finish resizing a photo after the screen was closed.
      if (!isOpen) break;
      const id = ids.createId();
      const path = getDraftPath(uid, id);
      paths.push(path);
      await cacheFiles.writeBytes(path, jpeg);
      drafts.push({ id, jpeg, metadata: result.metadata?.[index] ?? {} });
    }
    return drafts;
  }

  /** Returns the function that closes the picker and removes its files. */
  function openPicker(): Unsubscribe {
    isOpen = true;
    return () => {
      isOpen = false;
      Promise.all(paths.map((path) => cacheFiles.removePath(path))).catch((error) =>
        logger.logError('Remove photo drafts', error),
      );
    };
  }

  return { pickDrafts, openPicker };
}
