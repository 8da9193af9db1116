import { restartDevice, signUpDevice } from '@dev/devices/fakeDevice';
import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { seedAccount } from '@dev/launcher/seedAccount';
import { HOUR_MS } from '@domain/durations';
import { JPEG, removeCatchPhoto, saveCatchWithPhotos } from '@tests/photos/photoDevice';
import { buildExampleContent } from '@tests/rules/fieldValues';
import { FORMAT_1_TIME_MS, openFormat1Device } from '@tests/support/format1/format1Device';
import { addDefaultChecklists } from '@/checklists/checklistActions';
import { BACKUP_COLLECTIONS } from '@/import-export/backup/backupFormat';
import { isRestoreUnfinishedState } from '@/import-export/backup/restoreBackup';
import { readPhotoJpeg } from '@/photos/loadPhoto';
import { listAccountPhotos } from '@/photos/photoActions';
import { getLocalState } from '@/store/localState';
import { getProfile, updateProfile } from '@/store/profile';
import { deleteRecord, getRecord, getRecords, saveRecord, updateRecord } from '@/store/records';
import { closeSession, getUserId } from '@/store/session';
import { findRecordedTrip } from '@/trips/recording/recordingState';
import { loadTrack } from '@/trips/trackRecords';
import {
  corruptTrack,
  exportBackup,
  readAccountData,
  restoreBytes,
  syncDevice,
} from './backupDevice';

// Drawing and encoding the photos of the sample account takes seconds.
jest.mock('@dev/fakes/sampleFishPhoto', () => ({
  drawFishPhoto: (_appearance, index) => Uint8Array.of(0xff, 0xd8, index, 0xff, 0xd9),
}));

const signUpDeviceLater = () => signUpInMemory({ timeMs: FORMAT_1_TIME_MS + HOUR_MS });

async function switchToNewAccount(device) {
  await closeSession(device.store);
  device.login = { ...device.login, email: 'second@example.com' };
  await signUpDevice(device);
}

/** Resolves to what the server has for the account of `device`, after that device has uploaded. */
async function readServerData(device) {
  await syncDevice(device);
  const otherDevice = await addMemoryDevice(device);
  await syncDevice(otherDevice);
  return readAccountData(otherDevice);
}

async function openSampleDevice() {
  const device = await signUpInMemory({ timeMs: FORMAT_1_TIME_MS });
  await seedAccount(device.store);
  return device;
}

async function openDeviceWithEveryField() {
  const device = await signUpInMemory({ timeMs: FORMAT_1_TIME_MS });
  for (const collection of BACKUP_COLLECTIONS) {
    await saveRecord(device.store, collection, 'profile', buildExampleContent(collection, 1));
  }
  return device;
}

describe.each([
  ['a release 1.0 account', openFormat1Device],
  ['the sample account', openSampleDevice],
  ['every field of every collection', openDeviceWithEveryField],
])('a backup of %s', (_name, openSourceDevice) => {
  let sourceDevice;
  let bytes;
  let expectedData;

  beforeAll(async () => {
    sourceDevice = await openSourceDevice();
    bytes = await exportBackup(sourceDevice);
    expectedData = await readAccountData(sourceDevice);
  });

  test('gives another account the same data, on its server too', async () => {
    const device = await signUpDeviceLater();
    await syncDevice(device);
    await restoreBytes(device, bytes);

    expect(await readAccountData(device)).toEqual(expectedData);
    expect(await readServerData(device)).toEqual(expectedData);
  });

  test('adds nothing the second time', async () => {
    const device = await signUpDeviceLater();
    await restoreBytes(device, bytes);
    await syncDevice(device);

    expect(await restoreBytes(device, bytes)).toEqual({});
    expect(device.store.syncStatus.pendingCount).toBe(0);
  });

  test('adds nothing to its own account', async () => {
    expect(await restoreBytes(sourceDevice, bytes)).toEqual({});
  });
});

test('a restore that is killed at any write gives the same data when repeated', async () => {
  const sourceDevice = await openFormat1Device();
  const bytes = await exportBackup(sourceDevice);
  const expectedData = await readAccountData(sourceDevice);

  for (let writeCount = 0, isKilled = true; isKilled; writeCount++) {
    const device = await signUpDeviceLater();
    device.services.storage.interruptAfter(writeCount);
    isKilled = await restoreBytes(device, bytes).then(
      () => false,
      () => true,
    );
    device.services.storage.resumeWrites();
    await restartDevice(device);
    await restoreBytes(device, bytes);

    expect(await readServerData(device)).toEqual(expectedData);
  }
});

describe('a backup of a catch with a photo', () => {
  let device;
  let bytes;

  const getCatch = () => getRecord(device.store, 'catches', 'catch-1');

  async function deleteCatch() {
    await deleteRecord(device.store, 'catches', 'catch-1');
    await syncDevice(device);
    device.services.clock.advanceTime(HOUR_MS);
  }

  beforeEach(async () => {
    device = await signUpInMemory({ timeMs: FORMAT_1_TIME_MS });
    await updateProfile(device.store, { units: 'metric' });
    await saveCatchWithPhotos(device);
    await syncDevice(device);
    bytes = await exportBackup(device);
    device.services.clock.advanceTime(HOUR_MS);
  });

  test('overwrites no newer edit', async () => {
    await updateRecord(device.store, 'catches', 'catch-1', { species: 'Snook' });
    await restoreBytes(device, bytes);

    expect(getCatch().species).toBe('Snook');
  });

  test('overwrites no newer edit that the restoring phone has not pulled', async () => {
    await updateRecord(device.store, 'catches', 'catch-1', { species: 'Snook' });
    await syncDevice(device);
    const newDevice = await addMemoryDevice(device);
    await restoreBytes(newDevice, bytes);

    expect((await readServerData(newDevice))['catches/catch-1'].species).toBe('Snook');
  });

  test('is superseded by a later backup', async () => {
    const otherDevice = await signUpDeviceLater();
    await restoreBytes(otherDevice, bytes);
    await updateRecord(device.store, 'catches', 'catch-1', { species: 'Snook' });
    await restoreBytes(otherDevice, await exportBackup(device));

    expect(getRecords(otherDevice.store, 'catches')).toMatchObject([{ species: 'Snook' }]);
  });

  test('does not bring back a photo that was removed from the catch', async () => {
    await removeCatchPhoto(device);
    await syncDevice(device);
    await restoreBytes(device, bytes);

    expect(listAccountPhotos(device.store)).toEqual([]);
  });

  test('brings back the deleted catch and uploads its photo again', async () => {
    await deleteCatch();
    await restoreBytes(device, bytes);
    const serverData = await readServerData(device);

    expect(serverData[`photos/${getCatch().photoIds[0]}`].jpeg).toEqual(JPEG);
  });

  test('brings back a deleted photo only once', async () => {
    await deleteCatch();
    await restoreBytes(device, bytes);

    expect(await restoreBytes(device, bytes)).toEqual({});
    expect(listAccountPhotos(device.store)).toHaveLength(1);
  });

  test('brings back the photo of a catch that was deleted a second time', async () => {
    await deleteCatch();
    await restoreBytes(device, bytes);
    await deleteCatch();
    await restoreBytes(device, bytes);
    await syncDevice(device);

    expect(await readPhotoJpeg(device.store, getCatch().photoIds[0])).toEqual(JPEG);
  });

  test('keeps a photo that a concurrent edit dropped from the catch’s list', async () => {
    await updateRecord(device.store, 'catches', 'catch-1', { photoIds: [] });
    const otherDevice = await signUpDeviceLater();
    await restoreBytes(otherDevice, await exportBackup(device));

    expect((await readServerData(otherDevice))['photos/photo-1'].jpeg).toEqual(JPEG);
  });

  test('gives another account the settings but not the uid', async () => {
    await switchToNewAccount(device);
    await restoreBytes(device, bytes);

    expect(getProfile(device.store)).toMatchObject({
      units: 'metric',
      authId: getUserId(device.store),
    });
  });

  test('is marked as unfinished if the storage fills', async () => {
    const otherDevice = await signUpDeviceLater();
    otherDevice.services.documentFiles.isFull = true;

    await expect(restoreBytes(otherDevice, bytes)).rejects.toThrow('No space');
    expect(getLocalState(otherDevice.store, isRestoreUnfinishedState)).toBe(true);
  });
});

describe('a deleted built-in checklist', () => {
  let bytes;
  let device;

  const listChecklistIds = () => getRecords(device.store, 'checklists').map(({ id }) => id);

  beforeEach(async () => {
    const sourceDevice = await signUpInMemory();
    await addDefaultChecklists(sourceDevice.store);
    await deleteRecord(sourceDevice.store, 'checklists', 'sandbar');
    bytes = await exportBackup(sourceDevice);
    device = await signUpInMemory();
  });

  test('does not appear in the restored account', async () => {
    await restoreBytes(device, bytes);
    await addDefaultChecklists(device.store);

    expect(listChecklistIds()).not.toContain('sandbar');
  });

  test('stays in an account that has it', async () => {
    await addDefaultChecklists(device.store);
    await restoreBytes(device, bytes);

    expect(listChecklistIds()).toContain('sandbar');
  });
});

test('a restore repairs a corrupt track', async () => {
  const device = await openFormat1Device();
  const expectedPoints = await loadTrack(device.store, 'trip-pending');
  const bytes = await exportBackup(device);
  await corruptTrack(device, 'trip-pending');
  await restoreBytes(device, bytes);

  expect(await loadTrack(device.store, 'trip-pending')).toEqual(expectedPoints);
});

test('a restored active trip does not start recording', async () => {
  const device = await openFormat1Device();
  const bytes = await exportBackup(device);
  await switchToNewAccount(device);
  await restoreBytes(device, bytes);

  expect(findRecordedTrip(device.store)).toBeUndefined();
});
