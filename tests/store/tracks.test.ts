import { createMemoryRecordServer } from '@dev/fakes/memoryRecordServer';
import { buildTrackFields } from '@tests/support/recordFields';
import type { AppStore } from '@/store/appStore';
import { StorageError } from '@/store/errors';
import { deleteRecord, getRecord, loadEncodedPoints, saveRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { launchStore, openDevice } from './storeDevice';

function saveTrack(store: AppStore, encodedPoints: string) {
  return saveRecord(store, 'tracks', 'trip-1', buildTrackFields({ encodedPoints }));
}

function filterPointsKeys(keys: readonly string[]) {
  return keys.filter((key) => key.includes('/trackPoints/'));
}

test('startup reads no track points', async () => {
  const { store, services } = await openDevice();
  await saveTrack(store, 'points');
  const multiGet = jest.spyOn(services.storage, 'multiGet');

  const restarted = await launchStore(services);

  expect(filterPointsKeys(multiGet.mock.calls.flat(2))).toEqual([]);
  expect(getRecord(restarted, 'tracks', 'trip-1')).not.toHaveProperty('encodedPoints');
});

test('the largest track reaches a second device', async () => {
  const server = createMemoryRecordServer();
  const first = await openDevice(server, 'a');
  const second = await openDevice(server, 'b');
  await saveTrack(first.store, 'x'.repeat(900_000));

  await syncNow(first.store);
  await syncNow(second.store);

  expect(await loadEncodedPoints(second.store, 'trip-1')).toHaveLength(900_000);
});

test('a save interrupted between its two keys leaves only the previous points', async () => {
  const { store, services } = await openDevice();
  await saveTrack(store, 'before');
  services.storage.interruptAfter(1);
  await expect(saveTrack(store, 'after')).rejects.toThrow(StorageError);
  services.storage.resumeWrites();

  const restarted = await launchStore(services);

  expect(await loadEncodedPoints(restarted, 'trip-1')).toBe('before');
  expect(filterPointsKeys(await services.storage.getAllKeys())).toHaveLength(1);
});

test('a failed save of a new track leaves no points behind', async () => {
  const { store, services } = await openDevice();
  jest.spyOn(services.storage, 'multiSet').mockRejectedValueOnce(new Error('disk is full'));

  await expect(saveTrack(store, 'points')).rejects.toThrow(StorageError);

  expect(filterPointsKeys(await services.storage.getAllKeys())).toEqual([]);
});

test('deleting a track removes its points', async () => {
  const { store, services } = await openDevice();
  await saveTrack(store, 'points');

  await deleteRecord(store, 'tracks', 'trip-1');

  expect(filterPointsKeys(await services.storage.getAllKeys())).toEqual([]);
});
