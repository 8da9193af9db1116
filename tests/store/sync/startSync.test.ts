import { HOUR_MS } from '@domain/durations';
import { RemoteError } from '@/services/RemoteError';
import { openSession } from '@/store/session';
import { startSync } from '@/store/sync/startSync';
import { buildUser, openDevice, saveSpot } from '../storeDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each sync calls `readServerTimeMs` once. */
async function startIdleSync() {
  const { store, services } = await openDevice();
  const stopSync = startSync(store);
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  const readServerTimeMs = jest.spyOn(services.remoteRecords, 'readServerTimeMs');
  return { store, services, stopSync, readServerTimeMs };
}

test('syncs at launch, then schedules nothing', async () => {
  const { store } = await startIdleSync();

  expect(store.syncStatus.lastSyncedAt).not.toBeNull();
  expect(jest.getTimerCount()).toBe(0);
});

test('syncs on foreground', async () => {
  const { services, readServerTimeMs } = await startIdleSync();

  services.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(0);

  expect(readServerTimeMs).toHaveBeenCalledTimes(1);
});

test.each(['user-1', 'user-2'])('syncs when %s signs in', async (uid) => {
  const { store, readServerTimeMs } = await startIdleSync();

  await openSession(store, buildUser(uid));
  await jest.advanceTimersByTimeAsync(0);

  expect(readServerTimeMs.mock.calls).toEqual([[uid]]);
});

test('uploads a burst of edits in one sync', async () => {
  const { store, readServerTimeMs } = await startIdleSync();

  await saveSpot(store, 'reef');
  await saveSpot(store, 'ledge');
  await jest.advanceTimersByTimeAsync(2000);

  expect(readServerTimeMs).toHaveBeenCalledTimes(1);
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
  const { store, readServerTimeMs } = await startIdleSync();
  const startMs = Date.now();
  const attemptTimesMs: number[] = [];
  readServerTimeMs.mockImplementation(async () => {
    attemptTimesMs.push(Date.now() - startMs);
    throw new RemoteError('unavailable', 'request timed out');
  });

  await saveSpot(store, 'reef');
  await jest.advanceTimersByTimeAsync(40_000);

  expect(attemptTimesMs).toEqual([2000, 7000, 17_000, 37_000]);
});

test('does not sync after it was stopped', async () => {
  const { store, services, stopSync, readServerTimeMs } = await startIdleSync();
  await saveSpot(store, 'reef');

  stopSync();
  services.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(readServerTimeMs).not.toHaveBeenCalled();
});
