import { strToU8 } from 'fflate';
import { RemoteError } from '@/services/RemoteError';
import type { AppStore } from '@/store/appStore';
import { getRecord } from '@/store/records';
import { getUserId } from '@/store/session';
import { defineSessionState } from '@/store/sessionScope';
import { getDraftPath, getPhotoPath } from './photoPaths';

/** `absent`: the photo was deleted, or the phone that took it has not uploaded it yet. */
export type PhotoFile =
  { status: 'ready'; uri: string } | { status: 'loading' | 'absent' | 'offline' | 'failed' };

const getDownloadQueue = defineSessionState(() => ({ tail: Promise.resolve<unknown>(undefined) }));

async function findLocalFile({ services }: AppStore, uid: string, photoId: string) {
  const candidates = [
    { files: services.documentFiles, path: getPhotoPath(uid, photoId) },
    { files: services.cacheFiles, path: getPhotoPath(uid, photoId) },
    { files: services.cacheFiles, path: getDraftPath(uid, photoId) },
  ];
  for (const { files, path } of candidates) {
    if (await files.hasFile(path)) return { status: 'ready', uri: files.getUri(path) } as const;
  }
  return undefined;
}

function decodeDataUrl(url: string): Uint8Array {
  const isLatin1 = true;
  return strToU8(atob(url.slice(url.indexOf(',') + 1)), isLatin1);
}

async function downloadPhoto(store: AppStore, uid: string, photoId: string): Promise<PhotoFile> {
  const { mediaStore, cacheFiles, network } = store.services;
  const remoteHandle = getRecord(store, 'photos', photoId)?.remoteHandle;
  if (!remoteHandle) return { status: 'absent' };
  if (!network.isOnline()) return { status: 'offline' };

  const url = await mediaStore.url(remoteHandle);
  // The photo can be deleted, or its user signed out, during the download.
  if (!getRecord(store, 'photos', photoId)) return { status: 'absent' };
  const path = getPhotoPath(uid, photoId);
  await cacheFiles.writeBytes(path, decodeDataUrl(url));
  return { status: 'ready', uri: cacheFiles.getUri(path) };
}

/** One download runs at a time, so those of rows that have scrolled away never start. */
function enqueueDownload(store: AppStore, uid: string, photoId: string, signal?: AbortSignal) {
  const queue = getDownloadQueue(store);
  const download = queue.tail.then(async (): Promise<PhotoFile> => {
    if (signal?.aborted) return { status: 'loading' };
    return (await findLocalFile(store, uid, photoId)) ?? downloadPhoto(store, uid, photoId);
  });
  queue.tail = Promise.allSettled([download]);
  return download;
}

/** Resolves to this device's file of the photo, after downloading it if necessary. Never rejects. */
export async function loadPhoto(
  store: AppStore,
  photoId: string,
  signal?: AbortSignal,
): Promise<PhotoFile> {
  try {
    const uid = getUserId(store);
    const localFile = await findLocalFile(store, uid, photoId);
    return localFile ?? (await enqueueDownload(store, uid, photoId, signal));
  } catch (error) {
    if (error instanceof RemoteError && error.kind === 'unavailable') return { status: 'offline' };
    store.services.logger.logError(`Load photo ${photoId}`, error);
    return { status: 'failed' };
  }
}
