import { setImmediate as flushPromises } from 'node:timers/promises';
import { restartDevice } from '@dev/devices/fakeDevice';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { MINUTE_MS } from '@domain/durations';
import { listActiveNotices } from '@domain/notices/notice';
import { readCachedConditions } from '@/conditions/cache/readCachedConditions';
import { startNoticePrefetch } from '@/notices/startNoticePrefetch';
import { updateProfile } from '@/store/profile';
import { FORMAT_1_TIME_MS, openFormat1Device } from '@tests/support/format1/format1Device';

let device;

describe('the home district', () => {
  let readDocument;
  let stopPrefetch;

  async function listReadDistrictIds() {
    await flushPromises();
    return readDocument.mock.calls.map(([key]) => key.districtId);
  }

  beforeEach(async () => {
    device = await signUpInMemory({ timeMs: Date.parse('2027-01-07T12:00:00Z') });
    readDocument = jest.spyOn(device.services.remoteConditions, 'readDocument');
    stopPrefetch = startNoticePrefetch(device.store);
    await flushPromises();
  });

  afterEach(() => stopPrefetch());

  test.each([
    [59, [7]],
    [60, [7, 7]],
  ])('is read at launch and on a return %d minutes later as %j', async (minutes, expectedIds) => {
    device.services.clock.advanceTime(minutes * MINUTE_MS);

    device.services.lifecycle.enterForeground();

    expect(await listReadDistrictIds()).toEqual(expectedIds);
  });

  test('is downloaded when the home region changes', async () => {
    await updateProfile(device.store, { homeLat: 29.25, homeLon: -94.66 });

    expect(await listReadDistrictIds()).toEqual([7, 8]);
  });
});

describe('a list saved by release 1.0', () => {
  async function launchAndRestart() {
    const stopPrefetch = startNoticePrefetch(device.store);
    await flushPromises();
    stopPrefetch();
    await restartDevice(device);
  }

  async function readNotices() {
    const key = { type: 'notices', districtId: 7 };
    const entry = (await readCachedConditions(device.store, [key]))(key);
    return listActiveNotices(entry.payload.feeds, FORMAT_1_TIME_MS);
  }

  beforeEach(async () => {
    device = await openFormat1Device();
    device.services.network.setState('offline');
  });

  test('moves into the conditions cache with no connection', async () => {
    await launchAndRestart();

    expect(await readNotices()).toHaveLength(8);
    expect(await device.services.documentFiles.listFiles('notices')).toEqual([]);
  });

  test('survives a launch with full storage', async () => {
    device.services.documentFiles.isFull = true;
    await launchAndRestart();
    device.services.documentFiles.isFull = false;

    await launchAndRestart();

    expect(await readNotices()).toHaveLength(8);
  });

  test('is moved although the file of another district is corrupt', async () => {
    await device.services.documentFiles.writeBytes('notices/district-1.bin', new Uint8Array([1]));

    await launchAndRestart();

    expect(await readNotices()).toHaveLength(8);
  });
});
