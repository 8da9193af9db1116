import { buildCatchFields } from '@tests/support/recordFields';
import { saveWithPhotos } from '@/photos/photoActions';
import { getUploadState, photoQueueState } from '@/photos/photoQueue';
import { getLocalState } from '@/store/localState';
import { saveRecord, updateRecord } from '@/store/records';

export const JPEG = Uint8Array.of(0xff, 0xd8, 0x00, 0x80, 0xff, 0xd9);
export const OWNER = { ownerType: 'catch', ownerId: 'catch-1' } as const;

export function saveCatchWithPhotos({ store }, photoIds = ['photo-1']) {
  const changes = { newPhotos: photoIds.map((id) => ({ id, jpeg: JPEG })), removedIds: [] };
  return saveWithPhotos(store, OWNER, changes, () =>
    saveRecord(store, 'catches', 'catch-1', buildCatchFields({ photoIds })),
  );
}

export function removeCatchPhoto({ store }) {
  return saveWithPhotos(store, OWNER, { newPhotos: [], removedIds: ['photo-1'] }, () =>
    updateRecord(store, 'catches', 'catch-1', { photoIds: [] }),
  );
}

function countJpegs(files) {
  return [...files.contents.keys()].filter((path) => path.endsWith('.jpg')).length;
}

export function countPhotoFiles({ services, backend }) {
  return {
    local: countJpegs(services.documentFiles) + countJpegs(services.cacheFiles),
    remote: countJpegs(backend.mediaFiles),
  };
}

export function getUploadStates({ store }) {
  return getLocalState(store, photoQueueState).uploads.map(getUploadState);
}
