import { strFromU8, unzipSync } from 'fflate';
import { restartDevice } from '@dev/devices/fakeDevice';
import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { JPEG, removeCatchPhoto, saveCatchWithPhotos } from '@tests/photos/photoDevice';
import { openFormat1Device } from '@tests/support/format1/format1Device';
import { buildPushTokenFields, buildSpotFields } from '@tests/support/recordFields';
import { waitUntil } from '@tests/support/waitUntil';
import { EXPORT_FILES } from '@/import-export/exporting/exportFiles';
import { shareExport } from '@/import-export/exporting/shareExport';
import { getPageKey } from '@/store/recordPages';
import { saveRecord } from '@/store/records';
import { closeSession, getUserId } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';
import { corruptTrack, exportBackup, syncDevice } from './backupDevice';

const listExportPaths = ({ services }) =>
  [...services.cacheFiles.contents.keys()].filter((path) => path.includes('/exports/'));

test('the archive has each GPX and CSV export unchanged', async () => {
  const device = await openFormat1Device();
  const files = unzipSync(await exportBackup(device));

  for (const [kind, { extension }] of Object.entries(EXPORT_FILES)) {
    await shareExport(device.store, kind);
    expect(files[`${kind}.${extension}`]).toEqual(device.services.sharing.sharedFiles.at(-1).bytes);
  }
});

test('the archive has no push token', async () => {
  const device = await signUpInMemory();
  await saveRecord(device.store, 'pushTokens', 'phone', buildPushTokenFields({ token: 'secret' }));

  expect(strFromU8(await exportBackup(device), true)).not.toContain('secret');
});

test('progress rises to 1', async () => {
  const { store } = await openFormat1Device();
  const fractions = [];
  await shareExport(store, 'backup', { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('a cancelled export shares nothing and leaves no file', async () => {
  const device = await openFormat1Device();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  await shareExport(device.store, 'backup', options);

  expect(device.services.sharing.sharedFiles).toEqual([]);
  expect(listExportPaths(device)).toEqual([]);
});

test('a sign-out during an export leaves no file', async () => {
  const device = await openFormat1Device();
  const onProgress = jest.fn().mockImplementationOnce(() => closeSession(device.store));

  await expect(shareExport(device.store, 'backup', { onProgress })).rejects.toThrow('open session');
  expect(listExportPaths(device)).toEqual([]);
});

describe('photos', () => {
  const PHOTO_IDS = ['a', 'b', 'c', 'd', 'e'];
  let firstDevice;

  beforeEach(async () => {
    firstDevice = await signUpInMemory();
  });

  async function addSyncedDevice() {
    const device = await addMemoryDevice(firstDevice);
    await syncNow(device.store);
    return device;
  }

  async function addDeviceWithRemotePhotos() {
    await saveCatchWithPhotos(firstDevice, PHOTO_IDS);
    await syncDevice(firstDevice);
    return addSyncedDevice();
  }

  test('that only the server has are downloaded', async () => {
    const device = await addDeviceWithRemotePhotos();

    expect(unzipSync(await exportBackup(device))['photos/e.jpg']).toEqual(JPEG);
  });

  test('that cannot be downloaded are all reported, after three attempts', async () => {
    const { store, services } = await addDeviceWithRemotePhotos();
    services.network.setState('offline');
    const downloadSpy = jest.spyOn(services.mediaStore, 'url');

    expect(await shareExport(store, 'backup')).toMatchObject(
      PHOTO_IDS.map(() => ({ text: expect.stringContaining('couldn’t be downloaded') })),
    );
    expect(downloadSpy).toHaveBeenCalledTimes(3);
  });

  test('that another phone has not uploaded are named in the archive', async () => {
    await saveCatchWithPhotos(firstDevice);
    await syncNow(firstDevice.store);
    const files = unzipSync(await exportBackup(await addSyncedDevice()));

    expect(strFromU8(files['not-included.txt'])).toMatch(
      /^Catch · Redfish · Jun 15, 2026: .*hasn’t uploaded it/,
    );
  });

  test('whose download hangs do not delay Cancel', async () => {
    const { store, services } = await addDeviceWithRemotePhotos();
    services.network.setState('hanging');
    const downloadSpy = jest.spyOn(services.mediaStore, 'url');
    const controller = new AbortController();
    const result = shareExport(store, 'backup', { signal: controller.signal });
    await waitUntil(() => downloadSpy.mock.calls.length > 0);
    controller.abort();

    expect(await result).toBeNull();
  });

  test('whose download hangs are left out after one timeout', async () => {
    const { store, services } = await addDeviceWithRemotePhotos();
    services.network.setState('hanging');
    jest.useFakeTimers();
    const result = shareExport(store, 'backup');
    await jest.advanceTimersByTimeAsync(100_000);
    jest.useRealTimers();

    expect(await result).toHaveLength(PHOTO_IDS.length);
  });

  test('that were removed are neither exported nor reported', async () => {
    await saveCatchWithPhotos(firstDevice);
    await syncDevice(firstDevice);
    await removeCatchPhoto(firstDevice);
    const paths = Object.keys(unzipSync(await exportBackup(firstDevice)));

    expect(paths.filter((path) => /photos|not-included/.test(path))).toEqual([]);
  });
});

test.each(['tracks', 'backup'])('the %s export reports a corrupt track once', async (kind) => {
  const device = await openFormat1Device();
  await corruptTrack(device, 'trip-pending');
  const omissions = await shareExport(device.store, kind);

  expect(omissions.filter(({ text }) => text.includes('damaged'))).toMatchObject([
    { itemType: 'track', title: expect.stringMatching(/^Trip · .+ · \w+ \d+, 20\d\d$/) },
  ]);
});

test('a record that storage corrupted is reported, not exported', async () => {
  const device = await signUpInMemory();
  const { storage } = device.services;
  await saveRecord(device.store, 'spots', 'a', buildSpotFields({ name: 'Reef', lat: 27 }));
  const key = getPageKey(getUserId(device.store), 'spots', 0);
  await storage.setItem(key, (await storage.getItem(key)).replace('"lat":27', '"lat":97'));
  await restartDevice(device);
  const files = unzipSync(await exportBackup(device));

  expect(files['records/spots/1.jsonl']).toBeUndefined();
  expect(strFromU8(files['not-included.txt'])).toContain('Spot · Reef');
});

test('a track that is being recorded is reported', async () => {
  const { store } = await openFormat1Device();

  expect(await shareExport(store, 'backup')).toMatchObject([
    { text: 'The track is still being recorded.' },
  ]);
});
