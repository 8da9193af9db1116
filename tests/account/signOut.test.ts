import { signInDevice } from '@dev/devices/fakeDevice';
import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { buildSpotFields } from '@tests/support/recordFields';
import { signOut } from '@/account/signOut';
import { getRecords, saveRecord } from '@/store/records';
import { addSignOutHandler, getDeviceId } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';

let device;

beforeEach(async () => {
  device = await signUpInMemory();
  await saveRecord(device.store, 'pushTokens', getDeviceId(device.store), { token: 'token' });
  await syncNow(device.store);
});
afterEach(() => jest.useRealTimers());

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

test('runs the sign-out handlers', async () => {
  const handler = jest.fn();
  addSignOutHandler(device.store, handler);
  await signOut(device.store);
  expect(handler).toHaveBeenCalledTimes(1);
});

test('keeps offline changes for the next sign-in', async () => {
  device.services.network.setState('offline');
  await saveRecord(device.store, 'spots', 'spot-1', buildSpotFields());
  await signOut(device.store);

  device.services.network.setState('online');
  await signInDevice(device);
  await syncNow(device.store);
  expect(await readServerRecords('spots')).toMatchObject([{ id: 'spot-1' }]);
});

test('waits three seconds at most for a hanging network', async () => {
  jest.useFakeTimers();
  device.services.network.setState('hanging');
  await Promise.all([signOut(device.store), jest.advanceTimersByTimeAsync(3000)]);
  expect(device.store.session.status).toBe('signedOut');
});

test('succeeds when storage is full', async () => {
  device.services.storage.setFull(true);
  await signOut(device.store);
  expect(device.store.session.status).toBe('signedOut');
});
