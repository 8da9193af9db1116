import { addMemoryDevice } from '@dev/devices/memoryDevice';
import account from '@tests/support/format1/account.json';
import { openFormat1Device } from '@tests/support/format1/format1Device';
import { quickCatchDraftsState } from '@/catches/quickCatch/quickCatchDrafts';
import { reminderLogState } from '@/maintenance/reminders/reminderLog';
import { getAreas } from '@/offline-areas/offlineAreas';
import { loadPhoto } from '@/photos/loadPhoto';
import { photoQueueState } from '@/photos/photoQueue';
import { getLocalState } from '@/store/localState';
import { getRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import { endTrip } from '@/trips/recording/recordingActions';
import { loadTrack } from '@/trips/trackRecords';

const PHONE_RECORDS = Object.entries(account.storage)
  .filter(([key]) => key.includes('/records/'))
  .map(([key, text]) => ({ collection: key.split('/')[3], ...JSON.parse(text).document }));

const SYNCED_RECORDS = PHONE_RECORDS.map((record) =>
  record.id === 'plan-tarpon' ? { ...record, bait: 'Threadfin' } : record,
);

function expectRecords({ store }, expectedRecords) {
  for (const { collection, deleted, updatedAt, writeId, ...fields } of expectedRecords) {
    const expected = deleted ? undefined : expect.objectContaining(fields);
    expect(getRecord(store, collection, fields.id)).toEqual(expected);
  }
}

let device;

beforeEach(async () => {
  device = await openFormat1Device();
});

test('the phone opens every record without an error', () => {
  expectRecords(device, PHONE_RECORDS);
  expect(device.services.logger.entries).toEqual([]);
});

test('a sync uploads the pending edits and pulls those of the second phone', async () => {
  await syncNow(device.store);
  expectRecords(device, SYNCED_RECORDS);
  expect(device.store.syncStatus).toMatchObject({ pendingCount: 0, failure: null });
});

test('a new phone gets every record and track', async () => {
  await syncNow(device.store);
  const newDevice = await addMemoryDevice(device);
  await syncNow(newDevice.store);
  expectRecords(newDevice, SYNCED_RECORDS);
  expect(await loadTrack(newDevice.store, 'trip-recorded')).toHaveLength(21);
  expect(await loadTrack(newDevice.store, 'trip-pending')).toHaveLength(6);
});

test('the running recording ends with all of its points', async () => {
  device.services.location.setPosition(null);
  await endTrip(device.store, 'trip-active');
  expect(await loadTrack(device.store, 'trip-active')).toHaveLength(13);
});

test.each(['photo-boat', 'photo-uploaded', 'photo-queued'])('%s opens offline', async (id) => {
  device.services.network.setState('offline');
  expect(await loadPhoto(device.store, id)).toMatchObject({ status: 'ready' });
});

test('the photo queue keeps its upload and its removal', () => {
  expect(getLocalState(device.store, photoQueueState)).toMatchObject({
    uploads: [{ photoId: 'photo-queued' }],
    removalIds: ['photo-removed'],
  });
});

test('the quick catch draft is kept', () => {
  expect(getLocalState(device.store, quickCatchDraftsState)).toMatchObject([
    { id: 'draft-no-position', species: 'Gag grouper' },
  ]);
});

test('the reminder log is kept', () => {
  expect(getLocalState(device.store, reminderLogState)).toContainEqual(
    expect.objectContaining({ id: 'service-overdue-service-impeller' }),
  );
});

test('the offline area is kept', () => {
  expect(getAreas(device.store)).toMatchObject([{ id: 'area-egmont', name: 'Near Tampa Bay' }]);
});
