import { buildCatchFields } from '@tests/support/recordFields';
import { saveWithPhotos } from '@/photos/photoActions';
import { getUploadState, photoQueueState } from '@/photos/photoQueue';
import { getLocalState } from '@/store/localState';
import { saveRecord, updateRecord } from '@/store/records';

export const JPEG = Uint8Array.of(0xff, 0xd8, 0x00, 0x80, 0xff, 0xd9);
export const OWNER = { ownerType: 'catch', ownerId: 'catch-1' } as const;

export function saveCatchWithPhotos({ store }, photoIds = ['photo-1'], jpeg = JPEG) {
  const changes = { newPhotos: photoIds.map((id) => ({ id, jpeg })), removedIds: [] };
  return saveWithPhotos(store, OWNER, changes, () =>
    saveRecord(store, 'catches', 'catch-1', buildCatchFields({ photoIds })),
  );
}

export function removeCatchPhoto({ store }) {
  return saveWithPhotos(store, OWNER, { newPhotos: [], removedIds: ['photo-1'] }, () =>
    updateRecord(store, 'catches', 'catch-1', { photoIds: [] }),
  );
}

/** Counts a photo once, whether `fileStores` have its original, its thumbnail or both. */
function countPhotos(...fileStores) {
  const paths = fileStores.flatMap((files) => [...files.contents.keys()]);
  const jpegPaths = paths.filter((path) => path.endsWith('.jpg'));
  return new Set(jpegPaths.map((path) => path.split('/').at(-1).split('.')[0])).size;
}

export function countPhotoFiles({ services, backend }) {
  return {
    local: countPhotos(services.documentFiles, services.cacheFiles),
    remote: countPhotos(backend.mediaFiles),
  };
}

export function getUploadStates({ store }) {
  return getLocalState(store, photoQueueState).uploads.map(getUploadState);
}
