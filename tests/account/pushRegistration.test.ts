import { setImmediate as flushPromises } from 'node:timers/promises';
import { restartDevice, signInDevice } from '@dev/devices/fakeDevice';
import { signUpInMemory } from '@dev/devices/memoryDevice';
import { waitUntil } from '@tests/support/waitUntil';
import {
  removePushToken,
  requestNotificationPermission,
  startPushRegistration,
  startPushUnregistration,
} from '@/account/pushRegistration';
import { signOut } from '@/account/signOut';
import { getRecord } from '@/store/records';
import { getDeviceId } from '@/store/session';

let device, stopRegistration;

const getTokenRecord = () => getRecord(device.store, 'pushTokens', getDeviceId(device.store));

/** The fakes use no timers, so an update is complete after one turn of the event loop. */
async function enterForeground() {
  device.services.lifecycle.enterForeground();
  await flushPromises();
}

beforeEach(async () => {
  device = await signUpInMemory();
  jest.spyOn(device.services.pushGateway, 'register').mockResolvedValue('first-token');
  stopRegistration = startPushRegistration(device.store);
  await waitUntil(getTokenRecord);
});
afterEach(() => stopRegistration());

test('stores the token under the device id', () => {
  expect(getTokenRecord().token).toBe('first-token');
});

test('does not rewrite an unchanged token', async () => {
  const record = getTokenRecord();
  await enterForeground();
  expect(getTokenRecord()).toBe(record);
});

test('stores a changed token', async () => {
  device.services.pushGateway.register.mockResolvedValue('second-token');
  await enterForeground();
  expect(getTokenRecord().token).toBe('second-token');
});

test('keeps the token when registration fails', async () => {
  device.services.pushGateway.register.mockRejectedValue(new Error('Timeout'));
  await enterForeground();
  expect(getTokenRecord().token).toBe('first-token');
});

test('deletes the token when notifications are blocked', async () => {
  device.services.notifications.setPermission('denied');
  await enterForeground();
  expect(getTokenRecord()).toBeUndefined();
});

test('registers once the user allows notifications', async () => {
  device.services.notifications.setPermission('undetermined');
  await enterForeground();
  await requestNotificationPermission(device.store);
  await flushPromises();
  expect(getTokenRecord().token).toBe('first-token');
});

test('does not register again during a sign-out', async () => {
  await removePushToken(device.store);
  await enterForeground();
  expect(getTokenRecord()).toBeUndefined();
});

test('registers again at the next sign-in', async () => {
  await signOut(device.store);
  await signInDevice(device);
  await flushPromises();
  expect(getTokenRecord().token).toBe('first-token');
});

describe('unregistration from the push service', () => {
  let unregister, stopUnregistration;

  async function signOutOffline() {
    device.services.network.setState('offline');
    await signOut(device.store);
    await flushPromises();
  }

  beforeEach(() => {
    unregister = jest.spyOn(device.services.pushGateway, 'unregister');
    stopUnregistration = startPushUnregistration(device.store);
  });
  afterEach(() => stopUnregistration());

  test('does not run while a user is signed in', async () => {
    await enterForeground();
    expect(unregister).not.toHaveBeenCalled();
  });

  test('runs once after an offline sign-out', async () => {
    await signOutOffline();
    await enterForeground();
    expect(unregister).toHaveBeenCalledTimes(1);
  });

  test('is retried when the connection returns', async () => {
    unregister.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    await signOutOffline();
    device.services.network.setState('online');
    expect(unregister).toHaveBeenCalledTimes(2);
  });

  test('is retried at the next launch', async () => {
    unregister.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    await signOutOffline();
    stopUnregistration();
    await restartDevice(device);
    stopUnregistration = startPushUnregistration(device.store);
    expect(unregister).toHaveBeenCalledTimes(2);
  });
});
