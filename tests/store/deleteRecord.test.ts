import { createMemoryRecordServer } from '@dev/fakes/memoryRecordServer';
import { getDescendantCollections } from '@domain/records/relations';
import {
  buildBoatFields,
  buildCatchFields,
  buildPhotoFields,
  buildServiceItemFields,
  buildServiceRecordFields,
  buildTrackFields,
  buildTripFields,
} from '@tests/support/recordFields';
import type { AppStore } from '@/store/appStore';
import {
  deleteRecord,
  getOrphanRecords,
  isRecordDeleted,
  saveRecord,
  updateRecord,
} from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { getRecordIds, launchStore, openDevice, saveSpot, UID } from './storeDevice';

const BOAT_DESCENDANTS = getDescendantCollections('boats');

async function saveBoatWithDescendants(store: AppStore) {
  await saveRecord(store, 'boats', 'boat-1', buildBoatFields());
  await saveRecord(store, 'trips', 'trip-1', buildTripFields());
  await saveRecord(store, 'tracks', 'trip-1', buildTrackFields());
  await saveRecord(store, 'serviceItems', 'service-item-1', buildServiceItemFields());
  await saveRecord(store, 'serviceRecords', 'service-1', buildServiceRecordFields());
  await saveRecord(store, 'photos', 'photo-1', { ownerType: 'boat', ownerId: 'boat-1' });
}

function getDescendantIds(store: AppStore) {
  return BOAT_DESCENDANTS.flatMap((collection) => getRecordIds(store, collection));
}

test('deleting a boat uploads a tombstone without content for each descendant but its photo', async () => {
  const server = createMemoryRecordServer();
  const { store } = await openDevice(server);
  await saveBoatWithDescendants(store);

  await deleteRecord(store, 'boats', 'boat-1');
  await syncNow(store);

  const collections = BOAT_DESCENDANTS.filter((name) => name !== 'photos');
  const tombstone = {
    id: expect.any(String),
    userId: UID,
    updatedAt: expect.any(Number),
    writeId: expect.any(String),
    deleted: true,
  };
  expect(collections.flatMap((name) => server.getDocuments(UID, name))).toEqual(
    Array(4).fill(tombstone),
  );
});

test.each([1, 2, 3, 4, 5])(
  'a delete interrupted after %i writes hides every descendant',
  async (keyCount) => {
    const { store, services } = await openDevice();
    await saveBoatWithDescendants(store);
    services.storage.interruptAfter(keyCount);

    await deleteRecord(store, 'boats', 'boat-1');
    services.storage.resumeWrites();

    expect(getDescendantIds(await launchStore(services))).toEqual([]);
  },
);

test('deleting a spot keeps its catches', async () => {
  const { store } = await openDevice();
  await saveSpot(store, 'reef');
  await saveRecord(store, 'catches', 'catch-1', buildCatchFields({ spotId: 'reef' }));

  await deleteRecord(store, 'spots', 'reef');

  expect(getRecordIds(store, 'catches')).toEqual(['catch-1']);
});

test('the uploaded photo of a deleted catch is a hidden orphan with its remoteHandle', async () => {
  const { store } = await openDevice();
  await saveRecord(store, 'catches', 'catch-1', buildCatchFields());
  await saveRecord(store, 'photos', 'photo-1', buildPhotoFields({ remoteHandle: 'handle-1' }));

  await deleteRecord(store, 'catches', 'catch-1');

  expect(getRecordIds(store, 'photos')).toEqual([]);
  expect(getOrphanRecords(store, 'photos')).toMatchObject([{ remoteHandle: 'handle-1' }]);
});

test('a record whose parent has not arrived is not deleted', async () => {
  const { store } = await openDevice();
  await saveRecord(store, 'trips', 'trip-1', buildTripFields());
  expect(isRecordDeleted(store, 'trips', 'trip-1')).toBe(false);
});

describe('after another device deleted the boat', () => {
  async function openOutdatedDevice() {
    const server = createMemoryRecordServer();
    const { store } = await openDevice(server, 'a');
    const outdatedDevice = await openDevice(server, 'b');
    await saveBoatWithDescendants(store);
    await syncNow(store);
    await syncNow(outdatedDevice.store);
    await deleteRecord(store, 'boats', 'boat-1');
    await syncNow(store);
    outdatedDevice.services.clock.advanceTime(1000);
    return outdatedDevice;
  }

  test('a trip added concurrently counts as deleted', async () => {
    const { store } = await openOutdatedDevice();
    await saveRecord(store, 'trips', 'trip-2', buildTripFields());

    await syncNow(store);

    expect(getRecordIds(store, 'trips')).toEqual([]);
    expect(isRecordDeleted(store, 'trips', 'trip-2')).toBe(true);
  });

  test('a later edit does not bring it back', async () => {
    const { store } = await openOutdatedDevice();
    await updateRecord(store, 'boats', 'boat-1', { name: 'Renamed' });

    await syncNow(store);

    expect(getRecordIds(store, 'boats')).toEqual([]);
    expect(getDescendantIds(store)).toEqual([]);
  });
});
