import * as Notifications from 'expo-notifications';
import { createFakeClock } from '@dev/fakes/fakeSystem';
import { createLocalNotifications } from '@/adapters/device/notifications';
import { createPushGateway } from '@/adapters/device/pushGateway';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOW_MS = 1_800_000_000_000;
const notifications = createLocalNotifications(createFakeClock(NOW_MS));

async function getScheduledTrigger(timeMs) {
  await notifications.scheduleNotification({
    id: 'oil',
    title: 'Oil change',
    body: 'Due soon',
    href: '/service',
    timeMs,
  });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger;
}

describe('local notifications', () => {
  test('schedules a future time with a date trigger', async () => {
    expect(await getScheduledTrigger(NOW_MS + 60_000)).toMatchObject({
      type: 'date',
      date: NOW_MS + 60_000,
    });
  });

  test.each([undefined, NOW_MS - 1, NOW_MS + 500])(
    'delivers immediately for timeMs %s',
    async (timeMs) => {
      expect(await getScheduledTrigger(timeMs)).toEqual({ channelId: 'service-reminders' });
    },
  );

  test.each([
    [true, 'undetermined'],
    [false, 'denied'],
  ])('reads canAskAgain %s as %s', async (canAskAgain, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain,
    });

    expect(await notifications.getPermission()).toBe(expectedStatus);
  });

  test('reports the tap that launched the app once', () => {
    let response = { notification: { request: { content: { data: { href: '/service' } } } } };
    Notifications.getLastNotificationResponse.mockImplementation(() => response);
    Notifications.clearLastNotificationResponse.mockImplementation(() => (response = null));
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['/service']]);
  });

  test.each([
    ['a local notification', { trigger: null, content: { data: { href: '/boats' } } }, '/boats'],
    ['a server push', { trigger: { type: 'push' }, content: { data: null } }, '/service'],
    [
      'a server push that names a route',
      { trigger: { type: 'push' }, content: { data: { href: '/boats' } } },
      '/service',
    ],
  ])('reports the route for a tap on %s', (_description, request, expectedHref) => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse({ notification: { request } });

    expect(listener.mock.calls).toEqual([[expectedHref]]);
  });
});

describe('push gateway', () => {
  afterEach(() => jest.useRealTimers());

  test('returns the native token', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'token' });

    expect(await createPushGateway().register()).toBe('token');
  });

  test('rejects if the token request hangs, as it does offline on iOS', async () => {
    jest.useFakeTimers();
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const registration = Promise.all([createPushGateway().register(), jest.runAllTimersAsync()]);

    await expect(registration).rejects.toThrow('getDevicePushTokenAsync');
  });

  test('returns null without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createPushGateway().register()).toBeNull();
  });
});
