import { strToU8 } from 'fflate';
import pLimit from 'p-limit';
import { MAX_PHOTO_SIZE_BYTES, MAX_THUMBNAIL_SIZE_BYTES } from '@/services/photoPicker';
import { RemoteError } from '@/services/RemoteError';
import type { AppStore } from '@/store/appStore';
import { reportFailure, type FailureKind } from '@/store/errors';
import { subscribeToEvent } from '@/store/events';
import { getRecord } from '@/store/records';
import { assertSessionOpen, defineSessionState, getSessionScope } from '@/store/sessionScope';
import { cachePhoto, findPhotoUri, prepareThumbnail } from './photoCache';
import { getDraftPath, getPhotoHandle, getPhotoPath, type PhotoVariant } from './photoPaths';

const MAX_SIZES_BYTES = { original: MAX_PHOTO_SIZE_BYTES, thumbnail: MAX_THUMBNAIL_SIZE_BYTES };

export type PhotoFile =
  | { status: 'ready'; uri: string }
  /** `absent`: the photo was deleted, or the phone that took it has not uploaded it yet. */
  | { status: 'loading' | 'absent' }
  | { status: 'failed'; failure: FailureKind };

type LoadOptions = {
  variant?: PhotoVariant;
  /** Skips a download that has not started, such as that of a row that has scrolled away. */
  signal?: AbortSignal;
  /** Downloads at once, even if another download hangs or the phone reports no connection. */
  isManual?: boolean;
};

const createDownloadQueues = () => ({ original: pLimit(1), thumbnail: pLimit(3) });

const getDownloadQueues = defineSessionState((store) => {
  const queues = createDownloadQueues();
  // A download whose connection stalls stays pending until its timeout.
  const unsubscribe = subscribeToEvent(store, 'disconnect', () =>
    Object.assign(queues, createDownloadQueues()),
  );
  getSessionScope(store).signal.addEventListener('abort', unsubscribe);
  return queues;
});

function isUploaded(store: AppStore, photoId: string): boolean {
  return getRecord(store, 'photos', photoId)?.remoteHandle !== undefined;
}

async function downloadJpeg(store: AppStore, photoId: string, variant: PhotoVariant) {
  const scope = getSessionScope(store);
  const handle = getPhotoHandle(scope.uid, photoId, variant);
  const url = await store.services.mediaStore.url(handle, MAX_SIZES_BYTES[variant]);
  assertSessionOpen(scope);
  const isLatin1 = true;
  return strToU8(atob(url.slice(url.indexOf(',') + 1)), isLatin1);
}

function downloadPhoto(
  store: AppStore,
  photoId: string,
  variant: PhotoVariant,
  { signal, isManual }: LoadOptions,
): PhotoFile | Promise<PhotoFile> {
  if (!isUploaded(store, photoId)) return { status: 'absent' };
  const scope = getSessionScope(store);

  async function downloadToCache(): Promise<PhotoFile> {
    if (signal?.aborted) return { status: 'loading' };
    // Another view of the photo can have downloaded it meanwhile.
    const uri = await findPhotoUri(store, photoId, variant);
    assertSessionOpen(scope);
    if (uri) return { status: 'ready', uri };
    const jpeg = await downloadJpeg(store, photoId, variant);
    if (!isUploaded(store, photoId)) return { status: 'absent' };
    return { status: 'ready', uri: await cachePhoto(store, photoId, variant, jpeg) };
  }

  if (isManual) return downloadToCache();
  if (!store.services.network.isOnline()) return { status: 'failed', failure: 'offline' };
  return getDownloadQueues(store)[variant](downloadToCache);
}

async function findOriginalOrDraft(store: AppStore, photoId: string) {
  const { cacheFiles } = store.services;
  const draftPath = getDraftPath(getSessionScope(store).uid, photoId);
  const originalUri = await findPhotoUri(store, photoId, 'original');
  if (originalUri) return originalUri;
  return (await cacheFiles.hasFile(draftPath)) ? cacheFiles.getUri(draftPath) : undefined;
}

async function downloadThumbnail(
  store: AppStore,
  photoId: string,
  options: LoadOptions,
): Promise<PhotoFile> {
  try {
    return await downloadPhoto(store, photoId, 'thumbnail', options);
  } catch (error) {
    if (!(error instanceof RemoteError && error.kind === 'rejected')) throw error;
  }
  // The server has no thumbnail of a photo that release 1.0 uploaded.
  const original = await downloadPhoto(store, photoId, 'original', options);
  const uri = await prepareThumbnail(store, photoId);
  return uri ? { status: 'ready', uri } : original;
}

/** Resolves to this device's file of the photo, after downloading it if necessary. Never rejects. */
export async function loadPhoto(
  store: AppStore,
  photoId: string,
  options: LoadOptions = {},
): Promise<PhotoFile> {
  const { scope } = store;
  const isThumbnail = options.variant === 'thumbnail';
  try {
    const uri =
      (isThumbnail && (await prepareThumbnail(store, photoId, options.signal))) ||
      (await findOriginalOrDraft(store, photoId));
    if (uri) return { status: 'ready', uri };
    if (isThumbnail) return await downloadThumbnail(store, photoId, options);
    return await downloadPhoto(store, photoId, 'original', options);
  } catch (error) {
    if (!scope || scope.signal.aborted) return { status: 'absent' };
    const failure = reportFailure(store.services.logger, `Load photo ${photoId}`, error);
    return { status: 'failed', failure };
  }
}

/**
 * Resolves to the photo at full size, or to null if neither this device nor the server has it. A
 * download is not cached, so reading every photo evicts none. Rejects if the download fails.
 */
export async function readPhotoJpeg(store: AppStore, photoId: string): Promise<Uint8Array | null> {
  const { documentFiles, cacheFiles } = store.services;
  const path = getPhotoPath(getSessionScope(store).uid, photoId);
  const jpeg = (await documentFiles.readBytes(path)) ?? (await cacheFiles.readBytes(path));
  return jpeg ?? (isUploaded(store, photoId) ? downloadJpeg(store, photoId, 'original') : null);
}
