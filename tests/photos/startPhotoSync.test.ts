import { restartDevice } from '@dev/devices/fakeDevice';
import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { buildBoatFields, buildCatchFields } from '@tests/support/recordFields';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { loadPhoto, readPhotoJpeg } from '@/photos/loadPhoto';
import { listPhotoIds, saveWithPhotos } from '@/photos/photoActions';
import { MAX_CACHE_SIZES_BYTES } from '@/photos/photoCache';
import { getDraftPath } from '@/photos/photoPaths';
import { retryUploads } from '@/photos/photoQueue';
import { startPhotoSync } from '@/photos/startPhotoSync';
import { RemoteError } from '@/services/RemoteError';
import { deleteRecord, getRecord, getRecords, saveRecord, updateRecord } from '@/store/records';
import { getUserId, openSession } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';
import {
  countPhotoFiles,
  getUploadStates,
  JPEG,
  OWNER,
  removeCatchPhoto,
  saveCatchWithPhotos,
} from './photoDevice';

const NO_FILES = { local: 0, remote: 0 };
const NEXT_USER = { uid: 'next-user', email: null, provider: 'password' };

let device;

const runTasks = (durationMs = 1) => jest.advanceTimersByTimeAsync(durationMs);

async function syncDevices(...devices) {
  for (const { store } of devices) {
    await runTasks();
    await syncNow(store);
  }
  await runTasks();
}

async function addSyncedDevice() {
  const secondDevice = await addMemoryDevice(device);
  startPhotoSync(secondDevice.store);
  await syncDevices(device, secondDevice);
  return secondDevice;
}

function failUploads(kind = 'unavailable') {
  return jest
    .spyOn(device.services.mediaStore, 'put')
    .mockRejectedValue(new RemoteError(kind, 'Simulated failure'));
}

/** Returns a function that completes the next upload, whose file has already been read. */
function delayUpload() {
  let completeUpload;
  jest
    .spyOn(device.backend.mediaFiles, 'writeBytes')
    .mockImplementationOnce(async (path, bytes) => {
      await new Promise((resolve) => (completeUpload = resolve));
      await device.backend.mediaFiles.writeBytes(path, bytes);
    });
  return () => completeUpload();
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = await signUpInMemory();
  device.stopPhotoSync = startPhotoSync(device.store);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

describe('upload', () => {
  test('a saved photo is uploaded and gets a record with its handle', async () => {
    await saveCatchWithPhotos(device);
    await runTasks();
    expect(countPhotoFiles(device)).toEqual({ local: 1, remote: 1 });
    expect(getRecord(device.store, 'photos', 'photo-1')).toMatchObject({
      ...OWNER,
      remoteHandle: 'photo-1.jpg',
    });
    expect(getUploadStates(device)).toEqual([]);
  });

  test('two photos saved offline display and upload after the document root changes and the cache is cleared', async () => {
    const { network, documentFiles, cacheFiles } = device.services;
    network.setState('offline');
    await saveCatchWithPhotos(device, ['photo-1', 'photo-2']);
    device.stopPhotoSync();
    documentFiles.rootUri = 'file:///updated/documents';
    cacheFiles.contents.clear();
    await restartDevice(device);
    startPhotoSync(device.store);

    for (const id of ['photo-1', 'photo-2']) {
      expect(await documentFiles.readUri((await loadPhoto(device.store, id)).uri)).toEqual(JPEG);
    }
    network.setState('online');
    await runTasks();
    expect(countPhotoFiles(device)).toEqual({ local: 2, remote: 2 });
  });

  test('an upload is reported as failed at its fifth attempt', async () => {
    const put = failUploads();
    await saveCatchWithPhotos(device);
    while (getUploadStates(device)[0] === 'pending') await runTasks(5 * SECOND_MS);
    expect(put).toHaveBeenCalledTimes(5);
  });

  test('a photo that the server refuses is attempted only five times', async () => {
    const put = failUploads('rejected');
    await saveCatchWithPhotos(device);
    await runTasks(2 * HOUR_MS);
    expect(put).toHaveBeenCalledTimes(5);
  });

  test('30 photos upload unprompted within ten minutes of the end of a dead signal', async () => {
    const put = failUploads();
    for (let index = 0; index < 30; index++) await saveCatchWithPhotos(device, [`photo-${index}`]);
    await runTasks(30 * HOUR_MS);
    expect(new Set(getUploadStates(device))).toEqual(new Set(['failed']));
    put.mockRestore();
    await runTasks(10 * MINUTE_MS);
    expect(getRecords(device.store, 'photos')).toHaveLength(30);
  });

  test('being offline uses none of the five attempts', async () => {
    device.services.network.setState('offline');
    await saveCatchWithPhotos(device);
    await runTasks(2 * HOUR_MS);
    expect(getUploadStates(device)).toEqual(['pending']);
  });

  test('a manual retry uploads while the phone wrongly reports no connection', async () => {
    jest.spyOn(device.services.network, 'isOnline').mockReturnValue(false);
    await saveCatchWithPhotos(device);
    await retryUploads(device.store, ['photo-1']);
    await runTasks();
    expect(getRecords(device.store, 'photos')).toHaveLength(1);
  });

  test('a photo over the quota stays on the phone and uploads once there is room', async () => {
    const put = failUploads('quotaExceeded');
    await saveCatchWithPhotos(device);
    await runTasks();
    expect(getUploadStates(device)).toEqual(['failed']);
    put.mockRestore();
    await runTasks(MINUTE_MS);
    expect(getRecords(device.store, 'photos')).toHaveLength(1);
  });

  test('a photo that cannot be resized is uploaded without a thumbnail', async () => {
    const { photoPicker } = device.services;
    jest.spyOn(photoPicker, 'createThumbnail').mockRejectedValue(new Error('Out of memory'));
    await saveCatchWithPhotos(device);
    await runTasks();
    expect([...device.backend.mediaFiles.contents.keys()]).toEqual(['fake-media/photo-1.jpg']);
  });

  test('the photo of a record that is absent but not deleted is kept and uploaded', async () => {
    const changes = { newPhotos: [{ id: 'photo-1', jpeg: JPEG }], removedIds: [] };
    await saveWithPhotos(device.store, OWNER, changes, async () => {});
    await runTasks();
    expect(countPhotoFiles(device)).toEqual({ local: 1, remote: 1 });
  });

  test('a photo is uploaded although its queue has become unreadable', async () => {
    const { network, storage } = device.services;
    network.setState('offline');
    await saveCatchWithPhotos(device);
    device.stopPhotoSync();
    await storage.setItem('users/user-1/state/photoQueue', '{"value":{"uplo');
    network.setState('online');
    await restartDevice(device);
    expect(getUploadStates(device)).toEqual([]);
    startPhotoSync(device.store);
    await runTasks();
    expect(getRecords(device.store, 'photos')).toMatchObject([{ id: 'photo-1', ...OWNER }]);
  });

  test('losing the connection during an upload uses no attempt', async () => {
    const { network } = device.services;
    failUploads().mockImplementation(async () => {
      network.setState('offline');
      throw new RemoteError('unavailable', 'Connection lost');
    });
    await saveCatchWithPhotos(device);
    for (let index = 0; index < 6; index++) {
      network.setState('online');
      await runTasks(HOUR_MS);
    }
    expect(getUploadStates(device)).toEqual(['pending']);
  });

  test('an expired sign-in uses no attempt', async () => {
    failUploads('unauthenticated');
    await saveCatchWithPhotos(device);
    await runTasks(HOUR_MS);
    expect(getUploadStates(device)).toEqual(['pending']);
  });

  test('a manual retry uploads a failed photo', async () => {
    const put = failUploads();
    await saveCatchWithPhotos(device);
    await runTasks(HOUR_MS);
    put.mockRestore();
    await retryUploads(device.store, ['photo-1']);
    await runTasks();
    expect(countPhotoFiles(device).remote).toBe(1);
  });

  test('a failing upload does not block the next one', async () => {
    jest
      .spyOn(device.services.mediaStore, 'put')
      .mockRejectedValueOnce(new Error('Unreadable file'));
    await saveCatchWithPhotos(device, ['photo-1', 'photo-2']);
    await runTasks();
    expect(getRecords(device.store, 'photos').map(({ id }) => id)).toEqual(['photo-2']);
  });

  test('full storage does not repeat a completed upload', async () => {
    const { network, storage, mediaStore } = device.services;
    const put = jest.spyOn(mediaStore, 'put');
    network.setState('offline');
    await saveCatchWithPhotos(device);
    storage.setFull(true);
    network.setState('online');
    await runTasks(HOUR_MS);
    storage.setFull(false);
    await runTasks(10 * MINUTE_MS);
    // The thumbnail and the original.
    expect(put).toHaveBeenCalledTimes(2);
    expect(getUploadStates(device)).toEqual([]);
  });

  test('a hanging upload does not delay the next save', async () => {
    device.services.network.setState('hanging');
    await saveCatchWithPhotos(device);
    await runTasks();
    await saveCatchWithPhotos(device, ['photo-2']);
    expect(getUploadStates(device)).toEqual(['pending', 'pending']);
  });

  test('an upload does not start after an account switch', async () => {
    jest.spyOn(device.services.documentFiles, 'hasFile').mockImplementationOnce(async () => {
      await openSession(device.store, NEXT_USER);
      return true;
    });
    await saveCatchWithPhotos(device);
    await runTasks();
    expect(countPhotoFiles(device).remote).toBe(0);
  });

  test('an upload interrupted by an account switch completes when its user returns', async () => {
    const firstUser = { ...device.store.session.user };
    const completeUpload = delayUpload();
    await saveCatchWithPhotos(device);
    await runTasks();
    await openSession(device.store, NEXT_USER);
    completeUpload();
    await runTasks();
    await openSession(device.store, firstUser);
    await runTasks();
    expect(getRecords(device.store, 'photos')).toMatchObject([{ id: 'photo-1' }]);
  });

  test('an upload that ends after an account switch writes nothing to the next account', async () => {
    const completeUpload = delayUpload();
    await saveCatchWithPhotos(device);
    await runTasks();
    await openSession(device.store, NEXT_USER);
    completeUpload();
    await runTasks();
    expect(getRecords(device.store, 'photos')).toEqual([]);
  });
});

describe('a failed save', () => {
  async function failSave() {
    const changes = { newPhotos: [{ id: 'photo-1', jpeg: JPEG }], removedIds: [] };
    const saveOwner = () => Promise.reject(new Error('Storage is full'));
    await expect(saveWithPhotos(device.store, OWNER, changes, saveOwner)).rejects.toThrow(
      'Storage is full',
    );
    await runTasks();
  }

  test('leaves no file and no queued upload', async () => {
    await failSave();
    expect(countPhotoFiles(device)).toEqual(NO_FILES);
    expect(getUploadStates(device)).toEqual([]);
  });

  test('keeps the photo if the record was written before the failure', async () => {
    const changes = { newPhotos: [{ id: 'photo-1', jpeg: JPEG }], removedIds: [] };
    const fields = buildCatchFields({ photoIds: ['photo-1'] });
    const save = saveWithPhotos(device.store, OWNER, changes, async () => {
      await saveRecord(device.store, 'catches', 'catch-1', fields);
      throw new Error('A later step failed');
    });
    await expect(save).rejects.toThrow('A later step failed');
    await runTasks();
    expect(countPhotoFiles(device)).toEqual({ local: 1, remote: 1 });
  });

  test('can be repeated with the same photo', async () => {
    await failSave();
    await saveCatchWithPhotos(device);
    await runTasks();
    expect(countPhotoFiles(device)).toEqual({ local: 1, remote: 1 });
  });
});

describe('a second device', () => {
  let secondDevice;

  beforeEach(async () => {
    await saveCatchWithPhotos(device);
    secondDevice = await addSyncedDevice();
  });

  test('downloads nothing until a photo is displayed', () => {
    expect(countPhotoFiles(secondDevice).local).toBe(0);
  });

  test('downloads a photo into its own cache directory', async () => {
    const { uri } = await loadPhoto(secondDevice.store, 'photo-1');
    expect(await secondDevice.services.cacheFiles.readUri(uri)).toEqual(JPEG);
  });

  test('downloads only the thumbnail for a list', async () => {
    await loadPhoto(secondDevice.store, 'photo-1', { variant: 'thumbnail' });
    expect([...secondDevice.services.cacheFiles.contents.keys()]).toEqual([
      'users/user-1/thumbnails/photo-1.thumbnail.jpg',
    ]);
  });

  test('creates the thumbnail of a photo that was uploaded without one', async () => {
    await device.services.mediaStore.remove('photo-1.thumbnail.jpg');
    const { uri } = await loadPhoto(secondDevice.store, 'photo-1', { variant: 'thumbnail' });
    expect(uri).toMatch(/photo-1\.thumbnail\.jpg$/);
  });

  test('evicts its oldest downloads beyond the size limit', async () => {
    const limit = jest.replaceProperty(MAX_CACHE_SIZES_BYTES, 'original', 3 * JPEG.length);
    const photoIds = ['photo-2', 'photo-3', 'photo-4', 'photo-5'];
    await saveCatchWithPhotos(device, photoIds);
    await syncDevices(device, secondDevice);
    for (const photoId of photoIds) await loadPhoto(secondDevice.store, photoId);
    limit.restore();
    const files = await secondDevice.services.cacheFiles.listFiles('users/user-1/photos');
    expect(files.map(({ name }) => name)).toEqual(['photo-4.jpg', 'photo-5.jpg']);
  });

  test('reads a photo at full size without caching it', async () => {
    expect(await readPhotoJpeg(secondDevice.store, 'photo-1')).toEqual(JPEG);
    expect(countPhotoFiles(secondDevice).local).toBe(0);
  });

  test('reports a server error as such', async () => {
    const { mediaStore } = secondDevice.services;
    jest.spyOn(mediaStore, 'url').mockRejectedValue(new RemoteError('serverError', 'HTTP 500'));
    expect(await loadPhoto(secondDevice.store, 'photo-1')).toMatchObject({
      failure: 'serverError',
    });
  });

  test('downloads a photo once for two views', async () => {
    const url = jest.spyOn(secondDevice.services.mediaStore, 'url');
    await Promise.all([
      loadPhoto(secondDevice.store, 'photo-1'),
      loadPhoto(secondDevice.store, 'photo-1'),
    ]);
    expect(url).toHaveBeenCalledTimes(1);
  });

  test('skips the download of a view that has closed', async () => {
    await loadPhoto(secondDevice.store, 'photo-1', { signal: AbortSignal.abort() });
    expect(countPhotoFiles(secondDevice).local).toBe(0);
  });

  test('a manual retry downloads while the phone wrongly reports no connection', async () => {
    jest.spyOn(secondDevice.services.network, 'isOnline').mockReturnValue(false);
    const file = await loadPhoto(secondDevice.store, 'photo-1', { isManual: true });
    expect(file.status).toBe('ready');
  });

  test('reports a photo as offline until it has been downloaded', async () => {
    secondDevice.services.network.setState('offline');
    expect(await loadPhoto(secondDevice.store, 'photo-1')).toEqual({
      status: 'failed',
      failure: 'offline',
    });
  });

  test.each([
    ['deleting the catch', ({ store }) => deleteRecord(store, 'catches', 'catch-1')],
    ['removing the photo', removeCatchPhoto],
  ])('%s removes the files of both devices and the remote copy', async (_name, applyDeletion) => {
    await loadPhoto(secondDevice.store, 'photo-1');
    await applyDeletion(secondDevice);
    await syncDevices(secondDevice, device);
    expect([countPhotoFiles(device), countPhotoFiles(secondDevice)]).toEqual([NO_FILES, NO_FILES]);
  });

  test('removes its download when the first device removes the photo', async () => {
    await loadPhoto(secondDevice.store, 'photo-1');
    await removeCatchPhoto(device);
    await syncDevices(device, secondDevice);
    expect(countPhotoFiles(secondDevice)).toEqual(NO_FILES);
  });

  test('cannot drop a new photo by editing a note concurrently', async () => {
    await saveCatchWithPhotos(device, ['photo-1', 'photo-2']);
    await runTasks(MINUTE_MS);
    await updateRecord(secondDevice.store, 'catches', 'catch-1', { notes: 'Later edit' });
    await syncDevices(secondDevice, device);
    const { photoIds } = getRecord(device.store, 'catches', 'catch-1');
    expect(listPhotoIds(device.store, OWNER, photoIds)).toEqual(['photo-1', 'photo-2']);
  });
});

describe('removal', () => {
  test('deleting a boat removes its photo', async () => {
    const { store } = device;
    const changes = { newPhotos: [{ id: 'photo-1', jpeg: JPEG }], removedIds: [] };
    await saveWithPhotos(store, { ownerType: 'boat', ownerId: 'boat-1' }, changes, () =>
      saveRecord(store, 'boats', 'boat-1', buildBoatFields({ photoId: 'photo-1' })),
    );
    await runTasks();
    await deleteRecord(store, 'boats', 'boat-1');
    await runTasks();
    expect(countPhotoFiles(device)).toEqual(NO_FILES);
  });

  test('an offline deletion removes the local file at once and the remote copy after reconnecting', async () => {
    await saveCatchWithPhotos(device);
    await runTasks();
    device.services.network.setState('offline');
    await deleteRecord(device.store, 'catches', 'catch-1');
    await runTasks();
    expect(countPhotoFiles(device)).toEqual({ local: 0, remote: 1 });
    device.services.network.setState('online');
    await runTasks();
    expect(countPhotoFiles(device)).toEqual(NO_FILES);
  });

  test('a refused removal does not block the next one', async () => {
    await saveCatchWithPhotos(device, ['photo-1', 'photo-2']);
    await runTasks();
    const { mediaStore } = device.services;
    const { remove } = mediaStore;
    jest.spyOn(mediaStore, 'remove').mockImplementation(async (handle) => {
      if (handle === 'photo-1.jpg') throw new RemoteError('rejected', 'Simulated failure');
      await remove(handle);
    });
    await deleteRecord(device.store, 'catches', 'catch-1');
    await runTasks();
    expect(countPhotoFiles(device).remote).toBe(1);
  });

  test('deleting a catch during its upload leaves no copy', async () => {
    const completeUpload = delayUpload();
    await saveCatchWithPhotos(device);
    await runTasks();
    await deleteRecord(device.store, 'catches', 'catch-1');
    await runTasks();
    completeUpload();
    await runTasks();
    expect(countPhotoFiles(device)).toEqual(NO_FILES);
  });

  test('a later upload does not restore a photo that another device removed', async () => {
    const completeUpload = delayUpload();
    await saveCatchWithPhotos(device);
    const secondDevice = await addSyncedDevice();
    await removeCatchPhoto(secondDevice);
    await runTasks(MINUTE_MS);
    completeUpload();
    await syncDevices(device, secondDevice, device);

    for (const { store } of [device, secondDevice])
      expect(listPhotoIds(store, OWNER, ['photo-1'])).toEqual([]);
    expect(countPhotoFiles(device)).toEqual(NO_FILES);
  });

  test('a launch removes the drafts of an editor that was open at termination', async () => {
    await device.services.cacheFiles.writeBytes(
      getDraftPath(getUserId(device.store), 'photo-1'),
      JPEG,
    );
    await restartDevice(device);
    startPhotoSync(device.store);
    await runTasks();
    expect(countPhotoFiles(device)).toEqual(NO_FILES);
  });
});
