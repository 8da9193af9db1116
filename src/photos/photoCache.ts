import pLimit from 'p-limit';
import type { FileStore } from '@/services/files';
import { getMediaHandle } from '@/services/media';
import type { AppStore } from '@/store/appStore';
import { assertSessionOpen, defineSessionState, getSessionScope } from '@/store/sessionScope';
import { getPhotoDirectory, getPhotoPath, type PhotoVariant } from './photoPaths';

export const MAX_CACHE_SIZES_BYTES: Record<PhotoVariant, number> = {
  original: 100_000_000,
  thumbnail: 50_000_000,
};

// Evicting below the limit lets many files be added before the directory is listed again.
const EVICTION_TARGET_FRACTION = 0.8;

const getPhotoCache = defineSessionState(() => ({
  /** Never below the true size. Unset until the directory has been listed. */
  sizesBytes: {} as Partial<Record<PhotoVariant, number>>,
  writeQueue: pLimit(1),
  // A decoded photo takes 12 MB.
  resizeQueue: pLimit(1),
}));

/** Removes the oldest files but `keptName` if they exceed the limit. Resolves to the size left. */
async function evictOldestFiles(
  files: FileStore,
  directory: string,
  maxSizeBytes: number,
  keptName: string,
): Promise<number> {
  const entries = await files.listFiles(directory);
  let totalBytes = entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  if (totalBytes <= maxSizeBytes) return totalBytes;

  for (const { name, sizeBytes } of entries.sort((a, b) => a.modifiedAt - b.modifiedAt)) {
    if (totalBytes <= maxSizeBytes * EVICTION_TARGET_FRACTION) break;
    if (name === keptName) continue;
    await files.removePath(`${directory}/${name}`);
    totalBytes -= sizeBytes;
  }
  return totalBytes;
}

/** Stores `jpeg` in the size-limited cache, and resolves to its URI. */
export function cachePhoto(
  store: AppStore,
  photoId: string,
  variant: PhotoVariant,
  jpeg: Uint8Array,
): Promise<string> {
  const { cacheFiles } = store.services;
  const scope = getSessionScope(store);
  const { sizesBytes, writeQueue } = getPhotoCache(store);
  const directory = getPhotoDirectory(scope.uid, variant);
  const path = getPhotoPath(scope.uid, photoId, variant);
  const maxSizeBytes = MAX_CACHE_SIZES_BYTES[variant];

  return writeQueue(async () => {
    assertSessionOpen(scope);
    await cacheFiles.writeBytes(path, jpeg);
    const sizeBytes = (sizesBytes[variant] ?? Infinity) + jpeg.length;
    sizesBytes[variant] =
      sizeBytes > maxSizeBytes
        ? await evictOldestFiles(cacheFiles, directory, maxSizeBytes, getMediaHandle(path))
        : sizeBytes;
    return cacheFiles.getUri(path);
  });
}

/** Resolves to the URI of this device's file of the photo, if it has one. */
export async function findPhotoUri(
  store: AppStore,
  photoId: string,
  variant: PhotoVariant,
): Promise<string | undefined> {
  const { documentFiles, cacheFiles } = store.services;
  const path = getPhotoPath(getSessionScope(store).uid, photoId, variant);
  for (const files of [cacheFiles, documentFiles]) {
    if (await files.hasFile(path)) return files.getUri(path);
  }
  return undefined;
}

/**
 * Resolves to the URI of the photo's thumbnail, after creating it from the original if necessary.
 * Resolves to undefined if this device has no original, it cannot be resized, or `signal` aborts.
 */
export async function prepareThumbnail(
  store: AppStore,
  photoId: string,
  signal?: AbortSignal,
): Promise<string | undefined> {
  const { photoPicker, logger } = store.services;
  const scope = getSessionScope(store);
  const { resizeQueue } = getPhotoCache(store);

  async function createThumbnail(): Promise<string | undefined> {
    assertSessionOpen(scope);
    const originalUri = await findPhotoUri(store, photoId, 'original');
    if (!originalUri || signal?.aborted) return undefined;
    const jpeg = await photoPicker.createThumbnail(originalUri);
    assertSessionOpen(scope);
    return cachePhoto(store, photoId, 'thumbnail', jpeg);
  }

  try {
    return (
      (await findPhotoUri(store, photoId, 'thumbnail')) ?? (await resizeQueue(createThumbnail))
    );
  } catch (error) {
    if (!scope.signal.aborted) logger.logError(`Create the thumbnail of photo ${photoId}`, error);
    return undefined;
  }
}
