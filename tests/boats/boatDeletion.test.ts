import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import {
  buildServiceItemFields,
  buildServiceRecordFields,
  buildTripFields,
} from '@tests/support/recordFields';
import { waitUntil } from '@tests/support/waitUntil';
import {
  buildFixes,
  deliverTrack,
  launchRecording,
  saveBoat,
  startBoatTrip,
  waitForRecording,
} from '@tests/trips/tripSupport';
import { saveWithPhotos } from '@/photos/photoActions';
import { startPhotoSync } from '@/photos/startPhotoSync';
import { deleteRecord, getRecord, getRecords, saveRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { saveTrack } from '@/trips/trackRecords';

let devices;
let stopPhotoSync;

async function syncDevices() {
  for (const { store } of devices) await syncNow(store);
}

beforeAll(async () => {
  const device = await signUpInMemory();
  const { store } = device;
  devices = [device, await addMemoryDevice(device)];
  stopPhotoSync = startPhotoSync(store);
  await launchRecording(device);

  const photoChanges = {
    newPhotos: [{ id: 'photo-1', jpeg: new Uint8Array([1]) }],
    removedIds: [],
  };
  await saveWithPhotos(store, { ownerType: 'boat', ownerId: 'boat-1' }, photoChanges, () =>
    saveBoat(device, { photoId: 'photo-1' }),
  );
  await saveRecord(store, 'trips', 'trip-1', buildTripFields());
  await saveTrack(store, 'trip-1', buildFixes(device));
  await saveRecord(store, 'serviceItems', 'service-item-1', buildServiceItemFields());
  await saveRecord(store, 'serviceRecords', 'service-record-1', buildServiceRecordFields());
  const boatId = 'boat-1';
  await saveRecord(store, 'meterReadings', 'reading-1', {
    boatId,
    engineNumber: 1,
    readAt: 1,
    hours: 100,
  });
  await saveRecord(store, 'fuelPurchases', 'fuel-1', { boatId, purchasedAt: 1, fuelGal: 20 });
  await saveRecord(store, 'expenses', 'repair-1', {
    boatId,
    category: 'repair',
    date: '2026-03-01',
  });
  await saveRecord(store, 'papers', 'registration', { boatId, kind: 'registration' });
  await saveRecord(store, 'papers', 'license', { kind: 'license' });
  await startBoatTrip(device);
  await deliverTrack(device, buildFixes(device));
  await waitUntil(() => getRecord(store, 'photos', 'photo-1'));
  await syncDevices();

  await deleteRecord(store, 'boats', 'boat-1');
  await waitForRecording(device);
  await syncDevices();
});

afterAll(() => stopPhotoSync());

test.each([
  'boats',
  'trips',
  'tracks',
  'serviceItems',
  'serviceRecords',
  'meterReadings',
  'fuelPurchases',
  'expenses',
  'photos',
])('deleting a boat leaves no %s on any device', (collection) => {
  expect(devices.flatMap(({ store }) => getRecords(store, collection))).toEqual([]);
});

test('deleting a boat leaves only the papers that belong to no boat', () => {
  expect(getRecords(devices[1].store, 'papers')).toMatchObject([{ id: 'license' }]);
});

test('deleting a boat leaves no track points in any device’s storage', async () => {
  const keys = await Promise.all(devices.map(({ services }) => services.storage.getAllKeys()));
  const paths = devices.flatMap(({ services }) => [...services.documentFiles.contents.keys()]);
  expect(keys.flat().filter((key) => key.includes('trackChunks'))).toEqual([]);
  expect(paths.filter((path) => path.includes('tracks'))).toEqual([]);
});

test('deleting a boat removes its uploaded photo', async () => {
  const { contents } = devices[0].backend.mediaFiles;
  await expect(waitUntil(() => contents.size === 0)).resolves.toBeUndefined();
});

test('deleting a boat stops its recording', () => {
  expect(devices[0].services.backgroundLocation.isRunning()).toBe(false);
});
