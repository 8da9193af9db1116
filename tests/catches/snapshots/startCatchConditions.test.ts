import { restartDevice } from '@dev/devices/fakeDevice';
import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/durations';
import { FORMAT_1_TIME_MS, openFormat1Device } from '@tests/support/format1/format1Device';
import { buildCatchFields } from '@tests/support/recordFields';
import { saveCatch } from '@/catches/catchActions';
import { indexCatchConditions } from '@/catches/snapshots/snapshotLookup';
import { startCatchConditions } from '@/catches/snapshots/startCatchConditions';
import { refreshConditions } from '@/conditions/cache/refreshConditions';
import { listForecastKeys } from '@/conditions/calculations/requiredKeys';
import { RemoteError } from '@/services/RemoteError';
import { addMissingRecords, restoreRecords } from '@/store/additions';
import { subscribeToEvent } from '@/store/events';
import { deleteRecord, getRecord, getRecords, updateRecord } from '@/store/records';
import { openSession } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';

const FIELDS = buildCatchFields({ lat: 27.6, lon: -82.9, caughtAt: Date.UTC(2026, 5, 15, 14) });
const TIDE_VALUES = { tideStage: expect.any(String), tideHeightFt: expect.any(Number) };
const ALL_VALUES = {
  ...TIDE_VALUES,
  sstF: expect.any(Number),
  waveHeightFt: expect.any(Number),
  windKt: expect.any(Number),
  windFromDeg: expect.any(Number),
  pressureHpa: expect.any(Number),
};

let device;
let stopTasks;

const runTasks = (durationMs = MINUTE_MS) => jest.advanceTimersByTimeAsync(durationMs);

function getSnapshot({ store } = device, id = 'catch-1') {
  return indexCatchConditions(
    getRecords(store, 'catches'),
    getRecords(store, 'catchConditions'),
  ).get(id);
}

async function saveAndWait(changes = {}, id = 'catch-1') {
  await saveCatch(device.store, id, { ...FIELDS, ...changes });
  await runTasks();
}

async function setNetworkState(state) {
  device.services.network.setState(state);
  await runTasks();
}

async function relaunchDevice() {
  stopTasks();
  await restartDevice(device);
  stopTasks = startCatchConditions(device.store);
  await runTasks();
}

function relaunchWithEmptyCache() {
  device.services.cacheFiles.contents.clear();
  device.services.documentFiles.contents.clear();
  return relaunchDevice();
}

async function syncDevices(...devices) {
  for (const { store } of devices) await syncNow(store);
  await runTasks();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: FIELDS.caughtAt });
  device = await signUpInMemory();
  stopTasks = startCatchConditions(device.store);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('a catch saved online gets every value', async () => {
  await saveAndWait();
  expect(getSnapshot()).toMatchObject({
    ...ALL_VALUES,
    moonPhase: 'New moon',
    depthFt: expect.any(Number),
  });
});

test('a catch saved offline gets the cached values', async () => {
  await saveAndWait();
  await setNetworkState('offline');
  await saveAndWait({ caughtAt: FIELDS.caughtAt + 3 * HOUR_MS }, 'catch-2');
  expect(getSnapshot(device, 'catch-2')).toMatchObject(ALL_VALUES);
});

test('a catch saved offline with no cache gets only the moon and a computed tide', async () => {
  await setNetworkState('offline');
  await saveAndWait();
  expect(getSnapshot()).toMatchObject({
    moonPhase: 'New moon',
    solunarRating: 4,
    ...TIDE_VALUES,
    isTideComputed: true,
    sstF: undefined,
  });
});

test('a stalled download does not delay the snapshot of the next catch', async () => {
  await setNetworkState('hanging');
  await saveAndWait();
  await saveAndWait({}, 'catch-2');
  expect(getSnapshot(device, 'catch-2')).toMatchObject({ moonPhase: 'New moon' });
});

test('blanks are filled after a restart and a reconnection', async () => {
  await setNetworkState('offline');
  await saveAndWait();
  await relaunchDevice();
  await setNetworkState('online');
  expect(getSnapshot()).toMatchObject(ALL_VALUES);
});

test('a failed backfill is repeated', async () => {
  const { remoteConditions } = device.services;
  for (const method of Object.keys(remoteConditions)) {
    jest
      .spyOn(remoteConditions, method)
      .mockRejectedValue(new RemoteError('unavailable', 'Timeout'));
  }
  await saveAndWait();
  jest.restoreAllMocks();
  await runTasks(10 * MINUTE_MS);
  expect(getSnapshot()).toMatchObject(ALL_VALUES);
});

test('a month-old catch gets its tide, and none of today’s weather', async () => {
  await saveAndWait({}, 'catch-2');
  await saveAndWait({ caughtAt: FIELDS.caughtAt - 30 * DAY_MS });
  expect(getSnapshot()).toMatchObject({
    ...TIDE_VALUES,
    sstF: undefined,
    waveHeightFt: undefined,
    windKt: undefined,
  });
});

test('a backfill keeps known values that newer tiles do not cover', async () => {
  const [wavesKey] = listForecastKeys(FIELDS);
  await Promise.all([refreshConditions(device.store, [wavesKey]), runTasks()]);
  await setNetworkState('offline');
  await saveAndWait();
  const { waveHeightFt } = getSnapshot();
  jest.setSystemTime(FIELDS.caughtAt + 4 * DAY_MS);
  await setNetworkState('online');
  expect(waveHeightFt).toBeGreaterThan(0);
  expect(getSnapshot()).toMatchObject({ ...TIDE_VALUES, waveHeightFt });
});

test.each([
  ['time', { caughtAt: FIELDS.caughtAt - 4 * HOUR_MS }],
  ['position', { lat: 27.85, lon: -82.55 }],
])('changing the %s recomputes the snapshot', async (_name, changes) => {
  await saveAndWait();
  const { tideHeightFt } = getSnapshot();
  await saveAndWait(changes);
  expect(getSnapshot()).toMatchObject({ ...changes, ...TIDE_VALUES });
  expect(getSnapshot().tideHeightFt).not.toBe(tideHeightFt);
});

test.each([
  ['by 40 m', { lat: FIELDS.lat + 0.00036 }],
  ['by an hour', { caughtAt: FIELDS.caughtAt - HOUR_MS }],
])('moving a month-old catch %s keeps its weather', async (_name, changes) => {
  await saveAndWait();
  const { sstF, waveHeightFt, windKt, windFromDeg, pressureHpa } = getSnapshot();
  jest.setSystemTime(FIELDS.caughtAt + 30 * DAY_MS);
  await relaunchWithEmptyCache();
  await saveAndWait(changes);
  expect(getSnapshot()).toMatchObject({
    ...changes,
    sstF,
    waveHeightFt,
    windKt,
    windFromDeg,
    pressureHpa,
  });
});

test('moving a month-old catch by 20 nm leaves its weather blank', async () => {
  await saveAndWait();
  jest.setSystemTime(FIELDS.caughtAt + 30 * DAY_MS);
  await relaunchWithEmptyCache();
  await saveAndWait({ lat: 27.93 });
  expect(getSnapshot()).toMatchObject({ lat: 27.93, sstF: undefined, windKt: undefined });
});

test('imported old catches get their snapshots in one write and with no download', async () => {
  const records = Array.from({ length: 12 }, (_, index) => ({
    id: `imported-${index}`,
    fields: { ...FIELDS, caughtAt: FIELDS.caughtAt - (30 + index) * DAY_MS },
  }));
  const { remoteConditions } = device.services;
  const downloadSpies = Object.keys(remoteConditions).map((name) =>
    jest.spyOn(remoteConditions, name),
  );
  const onWrite = jest.fn();
  subscribeToEvent(device.store, 'catchConditions', onWrite);
  await addMissingRecords(device.store, 'catches', records);
  await syncDevices(device);

  expect(getRecords(device.store, 'catchConditions')).toMatchObject(Array(12).fill(TIDE_VALUES));
  expect(onWrite).toHaveBeenCalledTimes(1);
  for (const downloadSpy of downloadSpies) expect(downloadSpy).not.toHaveBeenCalled();
});

describe('a snapshot that release 1.0 stored', () => {
  const WEATHER = {
    sstF: 74.9000015258789,
    waveHeightFt: 1.3267653700454145,
    windKt: 7.39376268199158,
  };

  beforeEach(async () => {
    stopTasks();
    jest.setSystemTime(FORMAT_1_TIME_MS);
    device = await openFormat1Device();
    stopTasks = startCatchConditions(device.store);
    await syncDevices(device);
  });

  test('stays whole and is not rewritten', () => {
    expect(getSnapshot(device, 'catch-redfish')).toMatchObject({
      ...WEATHER,
      tideStage: 'high',
      tideHeightFt: 1.31,
      moonPhase: 'Waning gibbous',
      solunarRating: 2,
      writeId: 'id-0084',
    });
  });

  test('gives its weather to a position 40 m away', async () => {
    const fields = { ...getRecord(device.store, 'catches', 'catch-redfish'), lat: 27.58036 };
    await saveAndWait(fields, 'catch-redfish');
    expect(getSnapshot(device, 'catch-redfish')).toMatchObject({ ...WEATHER, lat: 27.58036 });
  });

  test('keeps its values while its queued backfill adds the new ones', () => {
    expect(getSnapshot(device, 'catch-pending')).toMatchObject({
      sstF: 75.6500015258789,
      windKt: 4.944259766944015,
      pressureHpa: expect.any(Number),
    });
  });
});

test('editing a note leaves the snapshot unchanged', async () => {
  await saveAndWait();
  const snapshot = getSnapshot();
  await saveAndWait({ notes: 'Under the birds' });
  expect(getSnapshot()).toBe(snapshot);
});

test('restoring the earlier time restores its snapshot', async () => {
  await saveAndWait();
  const snapshot = getSnapshot();
  await saveAndWait({ caughtAt: FIELDS.caughtAt - HOUR_MS });
  await saveAndWait();
  expect(getSnapshot()).toBe(snapshot);
});

test('a launch reads no conditions for a snapshot whose blanks have no data', async () => {
  await saveAndWait({ caughtAt: FIELDS.caughtAt - 30 * DAY_MS });
  const { cacheFiles, documentFiles } = device.services;
  const readSpies = [cacheFiles, documentFiles].map((files) => jest.spyOn(files, 'readBytes'));
  await relaunchDevice();
  for (const readSpy of readSpies) expect(readSpy).not.toHaveBeenCalled();
});

test('a backfill that ends after an account switch writes nothing to the next account', async () => {
  await setNetworkState('hanging');
  await saveAndWait();
  await openSession(device.store, { uid: 'next-user', email: null, provider: 'password' });
  await setNetworkState('online');
  await runTasks(HOUR_MS);
  expect(device.store.syncStatus.pendingCount).toBe(0);
});

test.each([
  ['is complete', {}],
  ['has blanks with no data', { caughtAt: FIELDS.caughtAt - 3 * DAY_MS }],
])('a second device does no work for a snapshot that %s', async (_name, changes) => {
  await saveAndWait(changes);
  const secondDevice = await addMemoryDevice(device);
  startCatchConditions(secondDevice.store);
  await syncDevices(device, secondDevice);
  const { cacheFiles, documentFiles } = secondDevice.services;
  expect(cacheFiles.contents.size + documentFiles.contents.size).toBe(0);
  expect(secondDevice.store.syncStatus.pendingCount).toBe(0);
});

describe('with a second device that has the catch before its backfill', () => {
  let secondDevice;

  beforeEach(async () => {
    await setNetworkState('offline');
    await saveAndWait();
    stopTasks();
    await setNetworkState('online');
    secondDevice = await addMemoryDevice(device);
    await syncDevices(device, secondDevice);
  });

  async function backfillAndSync() {
    await runTasks();
    await relaunchDevice();
    await syncDevices(device, secondDevice, device);
  }

  test('the backfill does not erase a note edited there offline', async () => {
    await updateRecord(secondDevice.store, 'catches', 'catch-1', { notes: 'Edited offline' });
    await backfillAndSync();
    expect(getRecord(device.store, 'catches', 'catch-1').notes).toBe('Edited offline');
    expect(getSnapshot(secondDevice)).toMatchObject(ALL_VALUES);
  });

  test('the backfill does not replace a temperature that was entered there earlier', async () => {
    await updateRecord(secondDevice.store, 'catches', 'catch-1', { sstF: 61 });
    await backfillAndSync();
    expect(getSnapshot(device)).toMatchObject({ ...ALL_VALUES, sstF: 61 });
    expect(getSnapshot(secondDevice).sstF).toBe(61);
  });

  test('the backfill does not restore a catch deleted there', async () => {
    await deleteRecord(secondDevice.store, 'catches', 'catch-1');
    await backfillAndSync();
    for (const { store } of [device, secondDevice]) {
      expect([...getRecords(store, 'catches'), ...getRecords(store, 'catchConditions')]).toEqual(
        [],
      );
    }
  });

  test('the second device fills the blanks if the first never does', async () => {
    startCatchConditions(secondDevice.store);
    await syncDevices(secondDevice);
    expect(getSnapshot(secondDevice)).toMatchObject(ALL_VALUES);
  });

  test('a deleted catch that is restored there gets a new snapshot', async () => {
    const copy = getRecord(secondDevice.store, 'catches', 'catch-1');
    await deleteRecord(device.store, 'catches', 'catch-1');
    await syncDevices(device, secondDevice);
    await restoreRecords(secondDevice.store, 'catches', [copy]);
    await relaunchDevice();
    await syncDevices(secondDevice, device);
    expect(getSnapshot()).toMatchObject(ALL_VALUES);
  });
});

test('recorded conditions replace those that another phone derived before they arrived', async () => {
  await saveAndWait();
  const { windKt, waveHeightFt, sstF, id } = getSnapshot();
  const { rejectedIds } = device.backend.remoteRecords;
  rejectedIds.add(id);
  await syncDevices(device);
  await runTasks(8 * HOUR_MS);
  const secondDevice = await addMemoryDevice(device);
  startCatchConditions(secondDevice.store);
  await syncDevices(secondDevice);
  expect(getSnapshot(secondDevice).windKt).not.toBe(windKt);

  rejectedIds.clear();
  await syncDevices(secondDevice, device, secondDevice);

  expect(getSnapshot(secondDevice)).toMatchObject({ windKt, waveHeightFt, sstF });
});
