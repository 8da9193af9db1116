import { createFakeDevice, restartDevice } from '@dev/devices/fakeDevice';
import { addMemoryDevice } from '@dev/devices/memoryDevice';
import { HOUR_MS } from '@domain/durations';
import account from '@tests/support/format1/account.json';
import {
  createFormat1Device,
  FORMAT_1_UID,
  openFormat1Device,
} from '@tests/support/format1/format1Device';
import { quickCatchDraftsState } from '@/catches/quickCatch/quickCatchDrafts';
import { getReminderLog } from '@/reminders/updateReminders';
import { getAreas } from '@/offline-areas/offlineAreas';
import { loadPhoto } from '@/photos/loadPhoto';
import { photoQueueState } from '@/photos/photoQueue';
import { getLocalState } from '@/store/localState';
import { deleteRecord, getRecord, updateRecord } from '@/store/records';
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
  expect(getReminderLog(device.store, 'service')).toContainEqual(
    expect.objectContaining({ id: 'service-overdue-service-impeller' }),
  );
});

test('the offline area is kept', () => {
  expect(getAreas(device.store)).toMatchObject([{ id: 'area-egmont', name: 'Near Tampa Bay' }]);
});

test('the first sync downloads only what changed', async () => {
  await syncNow(device.store);
  const { readCount } = device.backend.remoteRecords.usage;
  expect(readCount).toBeLessThan(Object.keys(account.serverRecords).length / 2);
});

describe('after a phone with this release changed the account', () => {
  let newDevice;

  beforeEach(async () => {
    newDevice = await addMemoryDevice(device);
    await syncNow(newDevice.store);
  });

  test('a pending edit merges with its edit', async () => {
    await updateRecord(newDevice.store, 'catches', 'catch-snook', { bait: 'Shrimp' });
    await syncNow(newDevice.store);
    await syncNow(device.store);
    expect(getRecord(device.store, 'catches', 'catch-snook')).toMatchObject({
      bait: 'Shrimp',
      weightLb: 6.5,
    });
  });

  test('a pending edit does not undo its delete', async () => {
    await deleteRecord(newDevice.store, 'catches', 'catch-snook');
    await syncNow(newDevice.store);
    await syncNow(device.store);
    expect(getRecord(device.store, 'catches', 'catch-snook')).toBeUndefined();
  });
});

describe('with more phones that still run release 1.0', () => {
  const SPOT_KEY = `users/${FORMAT_1_UID}/records/spots/spot-ledge`;
  const getSpot = ({ store }) => getRecord(store, 'spots', 'spot-ledge');

  /** Returns a phone on which release 1.0 saved `patch`, an hour after the previous edit. */
  async function editOnOldPhone(patch) {
    const { clock, ids } = device.services;
    clock.advanceTime(HOUR_MS);
    const entry = JSON.parse(account.storage[SPOT_KEY]);
    const version = { updatedAt: clock.getTimeMs(), writeId: ids.createId() };
    const document = { ...entry.document, ...patch, ...version };
    const text = JSON.stringify({ ...entry, state: 'pending', document });
    const phone = createFakeDevice(device.backend, clock, device.login);
    await phone.services.storage.multiSet(Object.entries({ ...account.storage, [SPOT_KEY]: text }));
    return phone;
  }

  async function upgradeAndSync(phone) {
    await restartDevice(phone);
    await syncNow(phone.store);
  }

  test.each([
    ['earlier', [0, 1]],
    ['later', [1, 0]],
  ])('two pending edits are both kept if the %s one is uploaded first', async (_name, order) => {
    const phones = [await editOnOldPhone({ name: 'Ledge' }), await editOnOldPhone({ note: 'Ebb' })];

    for (const index of order) await upgradeAndSync(phones[index]);
    await syncNow(device.store);

    expect(getSpot(device)).toMatchObject({ name: 'Ledge', note: 'Ebb' });
  });

  test('a pending edit keeps an earlier edit of an upgraded phone', async () => {
    await updateRecord(device.store, 'spots', 'spot-ledge', { name: 'Ledge' });
    await syncNow(device.store);
    const phone = await editOnOldPhone({ note: 'Ebb' });

    await upgradeAndSync(phone);

    expect(getSpot(phone)).toMatchObject({ name: 'Ledge', note: 'Ebb' });
  });

  test('an edit between the upgrade and its first sync supersedes only its own field', async () => {
    await updateRecord(device.store, 'spots', 'spot-ledge', { name: 'Earlier', lat: 27.5 });
    await syncNow(device.store);
    const phone = await editOnOldPhone({ note: 'Ebb' });
    await restartDevice(phone);

    await updateRecord(phone.store, 'spots', 'spot-ledge', { name: 'Later' });
    await syncNow(phone.store);

    expect(getSpot(phone)).toMatchObject({ name: 'Later', lat: 27.5, note: 'Ebb' });
  });
});

test('a field that a pending edit cleared stays cleared', async () => {
  const oldDevice = await createFormat1Device();
  const key = `users/${FORMAT_1_UID}/records/catches/catch-redfish`;
  await oldDevice.services.storage.setItem(
    key,
    account.storage[key].replace('"bait":"Pinfish",', ''),
  );
  await restartDevice(oldDevice);

  await syncNow(oldDevice.store);

  expect(getRecord(oldDevice.store, 'catches', 'catch-redfish').bait).toBeUndefined();
});

test("a corrupt record is replaced by the server's copy", async () => {
  const oldDevice = await createFormat1Device();
  await oldDevice.services.storage.setItem(`users/${FORMAT_1_UID}/records/spots/spot-ledge`, '{');
  await restartDevice(oldDevice);

  await syncNow(oldDevice.store);

  expectRecords(oldDevice, SYNCED_RECORDS);
});

test('the phone opens every record when its storage is too full to migrate them', async () => {
  const fullDevice = await createFormat1Device();
  fullDevice.services.storage.setFull(true);
  await restartDevice(fullDevice);
  expectRecords(fullDevice, PHONE_RECORDS);
});

async function hasFormat1Keys({ services }) {
  return (await services.storage.getAllKeys()).some((key) => /\/(records|trackPoints)\//.test(key));
}

test('a migration that is killed at any write loses nothing', async () => {
  let isInterrupted = true;
  for (let keyCount = 0; isInterrupted; keyCount++) {
    const killedDevice = await createFormat1Device();
    killedDevice.services.storage.interruptAfter(keyCount);
    await restartDevice(killedDevice);
    isInterrupted = await hasFormat1Keys(killedDevice);
    killedDevice.services.storage.resumeWrites();

    await restartDevice(killedDevice);

    expect(killedDevice.store.scope.tables).toEqual(device.store.scope.tables);
    expect(await loadTrack(killedDevice.store, 'trip-pending')).toHaveLength(6);
    expect(await hasFormat1Keys(killedDevice)).toBe(false);
  }
});

test('a migration that is killed at a file write loses no track', async () => {
  const killedDevice = await createFormat1Device();
  killedDevice.services.documentFiles.isFull = true;
  await restartDevice(killedDevice);
  killedDevice.services.documentFiles.isFull = false;

  await restartDevice(killedDevice);

  expect(await loadTrack(killedDevice.store, 'trip-pending')).toHaveLength(6);
});
