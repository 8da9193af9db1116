import { setImmediate as flushPromises } from 'node:timers/promises';
import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { waitUntil } from '@tests/support/waitUntil';
import { startPaperDownloads } from '@/papers/startPaperDownloads';
import { loadPhoto } from '@/photos/loadPhoto';
import { saveWithPhotos } from '@/photos/photoActions';
import { startPhotoSync } from '@/photos/startPhotoSync';
import { getRecord, saveRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';

let secondDevice, stopDownloads;

async function loadPhotoOffline() {
  await flushPromises();
  secondDevice.services.network.setState('offline');
  secondDevice.services.cacheFiles.contents.clear();
  return loadPhoto(secondDevice.store, 'photo-1');
}

beforeEach(async () => {
  const device = await signUpInMemory();
  const { store } = device;
  const stopPhotoSync = startPhotoSync(store);
  const changes = { newPhotos: [{ id: 'photo-1', jpeg: new Uint8Array([1]) }], removedIds: [] };
  await saveWithPhotos(store, { ownerType: 'paper', ownerId: 'paper-1' }, changes, () =>
    saveRecord(store, 'papers', 'paper-1', { kind: 'license', photoIds: ['photo-1'] }),
  );
  await waitUntil(() => getRecord(store, 'photos', 'photo-1'));
  stopPhotoSync();
  await syncNow(store);
  secondDevice = await addMemoryDevice(device);
  await syncNow(secondDevice.store);
});
afterEach(() => stopDownloads());

test('a paper’s photo opens offline on a phone that never viewed it', async () => {
  stopDownloads = startPaperDownloads(secondDevice.store);
  expect(await loadPhotoOffline()).toMatchObject({ status: 'ready' });
});

test('a failed download is repeated', async () => {
  jest
    .spyOn(secondDevice.services.documentFiles, 'writeBytes')
    .mockRejectedValueOnce(new Error('Full'));
  stopDownloads = startPaperDownloads(secondDevice.store);
  await flushPromises();
  secondDevice.services.lifecycle.enterForeground();
  expect(await loadPhotoOffline()).toMatchObject({ status: 'ready' });
});
