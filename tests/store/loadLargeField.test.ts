import { createMemoryRecordServer } from '@dev/fakes/memoryRecordServer';
import { buildTrackFields } from '@tests/support/recordFields';
import { StorageError } from '@/store/errors';
import { loadLargeField } from '@/store/loadLargeField';
import { deleteRecord, getRecord, saveRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { launchStore, openDevice, saveSpot, UID } from './storeDevice';

function saveTrack(store, encodedPoints) {
  return saveRecord(store, 'tracks', 'trip-1', buildTrackFields({ encodedPoints }));
}

const loadPoints = (store) => loadLargeField(store, 'tracks', 'trip-1', String);

function truncateFiles({ documentFiles }) {
  for (const file of documentFiles.contents.values()) file.bytes = file.bytes.slice(0, -1);
}

test('startup reads no track points', async () => {
  const { store, services } = await openDevice();
  await saveTrack(store, 'points');
  const readBytes = jest.spyOn(services.documentFiles, 'readBytes');

  const restarted = await launchStore(services);

  expect(readBytes).not.toHaveBeenCalled();
  expect(getRecord(restarted, 'tracks', 'trip-1')).not.toHaveProperty('encodedPoints');
});

test('the largest track reaches a second device', async () => {
  const server = createMemoryRecordServer();
  const first = await openDevice(server, 'a');
  const second = await openDevice(server, 'b');
  await saveTrack(first.store, 'x'.repeat(900_000));

  await syncNow(first.store);
  await syncNow(second.store);

  expect(await loadPoints(second.store)).toHaveLength(900_000);
});

test('a save that fails after writing its file leaves only the previous points', async () => {
  const { store, services } = await openDevice();
  await saveTrack(store, 'before');
  services.storage.interruptAfter(0);
  await expect(saveTrack(store, 'after')).rejects.toThrow(StorageError);
  services.storage.resumeWrites();

  expect(await loadPoints(await launchStore(services))).toBe('before');
  expect(services.documentFiles.contents.size).toBe(1);
});

test('deleting a track removes its points', async () => {
  const { store, services } = await openDevice();
  await saveTrack(store, 'points');

  await deleteRecord(store, 'tracks', 'trip-1');

  expect(services.documentFiles.contents.size).toBe(0);
});

test.each([
  ['truncated', truncateFiles],
  ['missing', ({ documentFiles }) => documentFiles.contents.clear()],
])('a %s file is fetched again', async (_, corruptFiles) => {
  const { store, services } = await openDevice();
  await saveTrack(store, 'points');
  await syncNow(store);

  corruptFiles(services);

  expect(await loadPoints(store)).toBe('points');
});

test('a corrupt track that was never uploaded is reported and blocks no other record', async () => {
  const server = createMemoryRecordServer();
  const { store, services } = await openDevice(server);
  await saveTrack(store, 'points');
  await saveSpot(store, 'reef');
  truncateFiles(services);

  await syncNow(store);

  expect(server.getDocuments(UID, 'spots')).toHaveLength(1);
  expect(store.syncStatus).toMatchObject({
    failure: null,
    rejectedRecords: [{ collection: 'tracks', id: 'trip-1' }],
  });
});
