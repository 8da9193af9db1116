import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { buildTrackFields } from '@tests/support/recordFields';
import { RemoteError } from '@/services/RemoteError';
import { getRecords, saveRecord, saveRecords } from '@/store/records';
import { getUserId, openSession } from '@/store/session';
import { startSync } from '@/store/sync/startSync';
import { syncNow } from '@/store/sync/syncNow';
import {
  buildSpotInputs,
  buildUser,
  getRecordIds,
  openDevice,
  openDevicePair,
  saveSpot,
  UID,
} from '../storeDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each sync calls `readMarker` once, and the first of an account once more for its tracks. */
async function startIdleSync() {
  const { store, services } = await openDevice();
  const stopSync = startSync(store);
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
  const readMarker = jest.spyOn(services.remoteRecords, 'readMarker');
  return { store, services, stopSync, readMarker };
}

async function addPhoneTo500Spots(bitsPerSecond) {
  const oldPhone = await signUpInMemory();
  await saveRecords(oldPhone.store, 'spots', buildSpotInputs(500));
  await syncNow(oldPhone.store);
  const newPhone = await addMemoryDevice(oldPhone);
  newPhone.services.network.setBandwidth(bitsPerSecond);
  return newPhone;
}

test('checks for changes every minute', async () => {
  const { readMarker } = await startIdleSync();

  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(readMarker).toHaveBeenCalledTimes(5);
});

test('syncs on foreground', async () => {
  const { services, readMarker } = await startIdleSync();

  services.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(readMarker).toHaveBeenCalledTimes(1);
});

test.each([
  ['user-1', 1],
  ['user-2', 2],
])('syncs when %s signs in', async (uid, readCount) => {
  const { store, readMarker } = await startIdleSync();

  await openSession(store, buildUser(uid));
  await jest.advanceTimersByTimeAsync(0);

  expect(readMarker.mock.calls).toEqual(Array(readCount).fill([uid]));
});

test('uploads a burst of edits in one sync', async () => {
  const { store, readMarker } = await startIdleSync();

  await saveSpot(store, 'reef');
  await saveSpot(store, 'ledge');
  await jest.advanceTimersByTimeAsync(2000);

  expect(readMarker).toHaveBeenCalledTimes(1);
  expect(store.syncStatus.pendingCount).toBe(0);
});

test('uploads an offline edit on reconnect', async () => {
  const { store, services } = await startIdleSync();
  services.network.setState('offline');
  await saveSpot(store, 'reef');
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(store.syncStatus).toMatchObject({ pendingCount: 1, failure: 'offline' });

  services.network.setState('online');
  await jest.advanceTimersByTimeAsync(0);

  expect(store.syncStatus).toMatchObject({ pendingCount: 0, failure: null });
});

test('doubles the delay between failed attempts', async () => {
  const { store, readMarker } = await startIdleSync();
  const startMs = Date.now();
  const attemptTimesMs: number[] = [];
  readMarker.mockImplementation(async () => {
    attemptTimesMs.push(Date.now() - startMs);
    throw new RemoteError('unavailable', 'request timed out');
  });

  await saveSpot(store, 'reef');
  await jest.advanceTimersByTimeAsync(40_000);

  expect(attemptTimesMs).toEqual([2000, 7000, 17_000, 37_000]);
});

test('does not sync after it was stopped', async () => {
  const { store, services, stopSync, readMarker } = await startIdleSync();
  await saveSpot(store, 'reef');

  stopSync();
  services.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(readMarker).not.toHaveBeenCalled();
});

test('does not send a rejected record with every check', async () => {
  const { store, services } = await startIdleSync();
  services.remoteRecords.rejectedIds.add('reef');
  await saveSpot(store, 'reef');
  await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
  const writeRecords = jest.spyOn(services.remoteRecords, 'writeRecords');

  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(writeRecords).not.toHaveBeenCalled();
  expect(store.syncStatus.rejectedRecords).toHaveLength(1);
});

test('a signal that flaps every 5 seconds causes under 200 requests an hour', async () => {
  const { store, services } = await signUpInMemory();
  const { network } = services;
  startSync(store);

  for (let elapsedMs = 0; elapsedMs < HOUR_MS; elapsedMs += 5 * SECOND_MS) {
    network.setState(network.isOnline() ? 'offline' : 'online');
    if (elapsedMs === HOUR_MS / 2) await saveSpot(store, 'reef');
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
  }

  expect(network.traffic.requestCount).toBeLessThan(200);
  expect(store.syncStatus.pendingCount).toBe(0);
});

test('at 20 kbit/s a first sync delivers records within 10 seconds, and moves them once', async () => {
  const { store, services, backend } = await addPhoneTo500Spots(20_000);

  startSync(store);
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
  expect(getRecords(store, 'spots')).not.toHaveLength(0);
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

  const documents = backend.remoteRecords.getDocuments(getUserId(store), 'spots');
  expect(getRecords(store, 'spots')).toHaveLength(500);
  expect(services.network.traffic.byteCount).toBeLessThan(2 * JSON.stringify(documents).length);
});

describe('while the transfer of a track stalls', () => {
  let first, second;

  /** `isTrackRequest` receives the second argument of `methodName`. */
  async function startStalledSync(store, methodName, isTrackRequest) {
    const { remoteRecords } = store.services;
    const sendRequest = remoteRecords[methodName];
    remoteRecords[methodName] = (uid, argument) =>
      isTrackRequest(argument) ? new Promise(() => {}) : sendRequest(uid, argument);
    startSync(store);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  }

  async function stallDownload() {
    await saveRecord(second, 'tracks', 'trip-1', buildTrackFields());
    await syncNow(second);
    await startStalledSync(first, 'readPage', ({ collection }) => collection === 'tracks');
  }

  async function stallUpload() {
    await saveRecord(first, 'tracks', 'trip-1', buildTrackFields());
    await startStalledSync(first, 'writeRecords', ([{ collection }]) => collection === 'tracks');
  }

  beforeEach(async () => {
    ({ first, second } = await openDevicePair());
  });

  describe.each([
    ['a download', stallDownload],
    ['an upload', stallUpload],
  ])('in %s', (_name, stallTransfer) => {
    beforeEach(stallTransfer);

    test('a new record is uploaded', async () => {
      await saveSpot(first, 'reef');
      await jest.advanceTimersByTimeAsync(2 * SECOND_MS);

      expect(first.services.remoteRecords.getDocuments(UID, 'spots')).toHaveLength(1);
    });

    test("another phone's record arrives within a minute", async () => {
      await saveSpot(second, 'reef');
      await syncNow(second);
      await jest.advanceTimersByTimeAsync(MINUTE_MS);

      expect(getRecordIds(first, 'spots')).toEqual(['reef']);
    });

    test('the sync does not count as complete', async () => {
      await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

      expect(first.syncStatus.lastSyncedAt).toBeNull();
    });
  });
});

describe.each([
  ['an upload', 'writeRecords', ([{ collection }]) => collection === 'tracks'],
  ['a download', 'readPage', ({ collection }) => collection === 'tracks'],
])('after %s of a track has failed for 6 minutes', (_name, methodName, isTrackRequest) => {
  let store, request, attemptTimesMs;

  beforeEach(async () => {
    const { first, second } = await openDevicePair();
    store = first;
    const recordingStore = methodName === 'writeRecords' ? first : second;
    await saveRecord(recordingStore, 'tracks', 'trip-1', buildTrackFields());
    await syncNow(second);

    const startMs = Date.now();
    attemptTimesMs = [];
    const sendRequest = store.services.remoteRecords[methodName];
    request = jest.spyOn(store.services.remoteRecords, methodName);
    request.mockImplementation(async (uid, argument) => {
      if (!isTrackRequest(argument)) return sendRequest(uid, argument);
      attemptTimesMs.push(Date.now() - startMs);
      throw new RemoteError('unavailable', `${methodName} timed out`);
    });
    startSync(store);
    await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);
  });

  test('the delay between its attempts has doubled', () => {
    expect(attemptTimesMs).toEqual([0, 5000, 15_000, 35_000, 75_000, 155_000, 315_000]);
  });

  test('the status has its failure apart from the success of the other records', () => {
    expect(store.syncStatus).toMatchObject({ failure: null, largeRecordFailure: 'offline' });
  });

  test('the status keeps its failure while the next attempt runs', async () => {
    request.mockReturnValue(new Promise(() => {}));

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(store.syncStatus.largeRecordFailure).toBe('offline');
  });

  test('a successful retry clears the failure and completes the sync', async () => {
    request.mockRestore();

    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    expect(store.syncStatus).toMatchObject({
      largeRecordFailure: null,
      lastSyncedAt: expect.any(Number),
    });
  });

  test('a reconnect retries it at once', async () => {
    store.services.network.setState('offline');
    store.services.network.setState('online');
    await jest.advanceTimersByTimeAsync(0);

    expect(attemptTimesMs.at(-1)).toBe(6 * MINUTE_MS);
  });

  test('a successful syncNow ends the backoff for the next track', async () => {
    request.mockRestore();
    await syncNow(store);

    await saveRecord(store, 'tracks', 'trip-2', buildTrackFields());
    await jest.advanceTimersByTimeAsync(2 * SECOND_MS);

    expect(store.syncStatus.pendingCount).toBe(0);
  });
});

test('at launch, a track is uploaded after the other records', async () => {
  const { store, services } = await openDevice();
  await saveRecord(store, 'tracks', 'trip-1', buildTrackFields());
  await saveSpot(store, 'reef');
  const writeRecords = jest.spyOn(services.remoteRecords, 'writeRecords');

  startSync(store);
  await jest.advanceTimersByTimeAsync(SECOND_MS);

  expect(writeRecords.mock.lastCall[1]).toMatchObject([{ collection: 'tracks' }]);
});

test('an edit during a slow first sync is uploaded after the present page', async () => {
  const { store, backend } = await addPhoneTo500Spots(8000);
  startSync(store);
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);

  await saveSpot(store, 'reef');
  await jest.advanceTimersByTimeAsync(20 * SECOND_MS);

  expect(backend.remoteRecords.getDocuments(getUserId(store), 'spots')).toHaveLength(501);
  expect(getRecords(store, 'spots').length).toBeLessThan(500);
});
