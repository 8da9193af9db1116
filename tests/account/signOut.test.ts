import { restartDevice, signInDevice } from '@dev/devices/fakeDevice';
import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { SECOND_MS } from '@domain/durations';
import { saveCatchWithPhotos } from '@tests/photos/photoDevice';
import { buildSpotFields } from '@tests/support/recordFields';
import { formatSignOutConfirmation, getSignOutReport, signOut } from '@/account/signOut';
import { saveImport, startImportRecovery } from '@/import-export/importing/importActions';
import { transferPhotos } from '@/photos/photoTransfers';
import { getRecords, saveRecord } from '@/store/records';
import {
  addLocalDataCheck,
  addSignOutHandler,
  addSignOutWarning,
  getDeviceId,
} from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';

let device;

beforeEach(async () => {
  device = await signUpInMemory();
  await saveRecord(device.store, 'pushTokens', getDeviceId(device.store), { token: 'token' });
  await syncNow(device.store);
});
afterEach(() => jest.useRealTimers());

const saveSpot = () => saveRecord(device.store, 'spots', 'spot-1', buildSpotFields());

async function listUserData() {
  const { storage, documentFiles, cacheFiles } = device.services;
  const paths = [...documentFiles.contents.keys(), ...cacheFiles.contents.keys()];
  return [...(await storage.getAllKeys()), ...paths].filter((name) => name.includes('user-1'));
}

async function readServerRecords(collection) {
  const { store } = await addMemoryDevice(device);
  await syncNow(store);
  return getRecords(store, collection);
}

test('removes the push token of this device from the server', async () => {
  await saveRecord(device.store, 'pushTokens', 'other-device', { token: 'other-token' });
  await signOut(device.store);
  expect(await readServerRecords('pushTokens')).toMatchObject([{ id: 'other-device' }]);
});

test('cancels local notifications', async () => {
  const { notifications } = device.services;
  await notifications.scheduleNotification({ id: 'oil-change', timeMs: 1 });
  await signOut(device.store);
  expect(notifications.scheduled.size).toBe(0);
});

test('uploads what a sign-out handler saves', async () => {
  addSignOutHandler(device.store, () => saveSpot());
  await signOut(device.store);
  expect(await readServerRecords('spots')).toMatchObject([{ id: 'spot-1' }]);
});

test('the confirmation starts with the warnings of features', async () => {
  addSignOutWarning(device.store, () => 'Your trip will end.');
  expect(await formatSignOutConfirmation(device.store)).toMatch(/^Your trip will end\.\n\nYour/);
});

test('offline, the confirmation warns that signing in needs a connection', async () => {
  device.services.network.setState('offline');
  expect(await formatSignOutConfirmation(device.store)).toMatch(/can’t sign in again until/);
});

test('erases a copy that is backed up', async () => {
  await saveCatchWithPhotos(device);
  await transferPhotos(device.store, device.store.scope.signal);
  await signOut(device.store);
  expect(await listUserData()).toEqual([]);
});

test('erases a copy that is backed up, also while offline', async () => {
  device.services.network.setState('offline');
  await signOut(device.store);
  expect(await listUserData()).toEqual([]);
});

test('erases a copy whose lost page was downloaded again', async () => {
  await device.services.storage.setItem('users/user-1/pages/profiles/0', '');
  await restartDevice(device);
  await signOut(device.store);
  expect(await listUserData()).toEqual([]);
});

test.each([
  ['a photo is queued', () => saveCatchWithPhotos(device)],
  [
    'an original has no record',
    () => device.services.documentFiles.writeBytes('users/user-1/photos/a.jpg', Uint8Array.of(1)),
  ],
  [
    'the record of an uploaded photo is unsent',
    async () => {
      await saveCatchWithPhotos(device);
      await syncNow(device.store);
      await transferPhotos(device.store, device.store.scope.signal);
      device.services.network.setState('offline');
    },
  ],
  [
    'the server rejects a record',
    () => {
      device.backend.remoteRecords.rejectedIds.add('spot-1');
      return saveSpot();
    },
  ],
  [
    'a record is quarantined',
    () => device.services.storage.setItem('users/user-1/quarantine/spots/a/1', '{'),
  ],
  [
    'an import is unfinished',
    async () => {
      startImportRecovery(device.store);
      jest.spyOn(device.services.storage, 'multiSet').mockRejectedValueOnce(new Error('Full'));
      const items = [{ collection: 'spots', id: 'spot-1', fields: buildSpotFields() }];
      const plan = { items, duplicates: [], invalidEntries: [] };
      await expect(saveImport(device.store, 'spots.gpx', plan)).rejects.toThrow('Full');
    },
  ],
  ['a feature has an only copy', () => addLocalDataCheck(device.store, () => true)],
  [
    'a sign-out handler fails',
    () => addSignOutHandler(device.store, () => Promise.reject(new Error('Storage is full'))),
  ],
])('keeps the copy and reports it if %s', async (_name, setUp) => {
  await setUp();
  await signOut(device.store);
  expect(getSignOutReport(device.store).outcome).toBe('kept');
  expect(await listUserData()).not.toEqual([]);
});

test('the next launch completes an erasure that failed', async () => {
  const { documentFiles } = device.services;
  await documentFiles.writeBytes('users/user-1/conditions/tile', Uint8Array.of(1));
  jest.spyOn(documentFiles, 'removePath').mockRejectedValueOnce(new Error('EBUSY'));
  await signOut(device.store);
  expect(getSignOutReport(device.store).outcome).toBe('erasureFailed');
  await restartDevice(device);
  expect(await listUserData()).toEqual([]);
});

test('the records return at the next sign-in after an erasure', async () => {
  await saveSpot();
  await signOut(device.store);
  await signInDevice(device);
  await syncNow(device.store);
  expect(getRecords(device.store, 'spots')).toHaveLength(1);
});

test('the server refuses no write after the next sign-in on this phone', async () => {
  await signOut(device.store);
  // The deletion of the token would win against an addition in the same millisecond.
  device.services.clock.advanceTime(SECOND_MS);
  await signInDevice(device);
  await saveRecord(device.store, 'pushTokens', getDeviceId(device.store), { token: 'token' });
  const writeRecords = jest.spyOn(device.services.remoteRecords, 'writeRecords');

  await syncNow(device.store);

  const outcomes = await Promise.allSettled(writeRecords.mock.results.map(({ value }) => value));
  expect(outcomes).toMatchObject([{ status: 'fulfilled' }]);
});

test('keeps offline changes for the next sign-in', async () => {
  device.services.network.setState('offline');
  await saveSpot();
  await signOut(device.store);

  device.services.network.setState('online');
  await signInDevice(device);
  await syncNow(device.store);
  expect(await readServerRecords('spots')).toMatchObject([{ id: 'spot-1' }]);
});

test('waits ten seconds at most for a hanging network', async () => {
  jest.useFakeTimers();
  device.services.network.setState('hanging');
  await Promise.all([signOut(device.store), jest.advanceTimersByTimeAsync(10_000)]);
  expect(device.store.session.status).toBe('signedOut');
});

test('succeeds when storage is full', async () => {
  device.services.storage.setFull(true);
  await signOut(device.store);
  expect(device.store.session.status).toBe('signedOut');
});
