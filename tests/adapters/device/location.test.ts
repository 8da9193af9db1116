import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { createFakeClock, createFakeLogger } from '@dev/fakes/fakeSystem';
import { DAY_MS } from '@domain/durations';
import { createBackgroundLocation, createLocationService } from '@/adapters/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  ActivityType: { OtherNavigation: 4 },
  watchPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const NOW_MS = 1_800_000_000_000;
const TIMEOUT_MS = 10_000;
const subscription = { remove: jest.fn() };
const location = createLocationService(createFakeClock(NOW_MS), createFakeLogger());

function buildLocation({ timestamp = NOW_MS, accuracy = 5, speed = -1, heading = -1 } = {}) {
  return { coords: { latitude: 27.6, longitude: -82.8, accuracy, speed, heading }, timestamp };
}

async function requestFix(...reportedLocations) {
  const request = location.getCurrentFix(TIMEOUT_MS);
  reportedLocations.forEach(Location.watchPositionAsync.mock.lastCall[1]);
  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  return request;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Location.watchPositionAsync.mockResolvedValue(subscription);
});
afterEach(() => jest.useRealTimers());

describe('getCurrentFix', () => {
  test('waits for an accurate fix', async () => {
    const fix = await requestFix(buildLocation({ accuracy: 2000 }), buildLocation());

    expect(fix).toEqual({ lat: 27.6, lon: -82.8, timeMs: NOW_MS, accuracyM: 5 });
  });

  test('returns a coarse fix at the timeout', async () => {
    expect(await requestFix(buildLocation({ accuracy: 2000 }))).toMatchObject({ accuracyM: 2000 });
  });

  test('ignores cached fixes', async () => {
    const locations = [60_000, 59_000].map((ageMs) => buildLocation({ timestamp: NOW_MS - ageMs }));

    expect(await requestFix(...locations)).toBeNull();
  });

  test('corrects a fix that is dated 1,024 weeks early', async () => {
    const fix = await requestFix(buildLocation({ timestamp: NOW_MS - 7168 * DAY_MS }));

    expect(fix.timeMs).toBe(NOW_MS);
  });

  test('accepts the third fix on a phone whose clock is a day ahead', async () => {
    const timesMs = [0, 1000, 2000].map((delayMs) => NOW_MS - DAY_MS + delayMs);
    const fix = await requestFix(...timesMs.map((timestamp) => buildLocation({ timestamp })));

    expect(fix.timeMs).toBe(timesMs[2]);
  });

  test('gives the speed in knots and the course', async () => {
    const fix = await requestFix(buildLocation({ speed: 10, heading: 218 }));

    expect(fix).toMatchObject({ speedKt: expect.closeTo(19.44), courseDeg: 218 });
  });

  test('succeeds for an Android user who declines Google Location Accuracy', async () => {
    Location.watchPositionAsync.mockImplementation(async (options, reportLocation) => {
      if (options.mayShowUserSettingsDialog ?? true) throw new Error('Settings unsatisfied');
      setTimeout(() => reportLocation(buildLocation()), 1000);
      return subscription;
    });

    expect(await requestFix()).toMatchObject({ lat: 27.6 });
  });

  test('stops the receiver at the timeout', async () => {
    await requestFix();

    expect(subscription.remove).toHaveBeenCalled();
  });

  test('resolves to null when location services are off', async () => {
    Location.watchPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    expect(await location.getCurrentFix(TIMEOUT_MS)).toBeNull();
  });
});

test.each([
  ['servicesDisabled', false, { granted: false }],
  ['permissionDenied', true, { granted: false }],
  ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }],
  [null, true, { granted: true, android: { accuracy: 'fine' } }],
])('the restriction is %s with services %s and %j', async (expected, isEnabled, permission) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await location.getRestriction()).toBe(expected);
});

test('watchFixes removes a subscription that starts after unsubscribing', async () => {
  const unsubscribe = location.watchFixes(jest.fn());
  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);

  expect(subscription.remove).toHaveBeenCalled();
});

describe('background location', () => {
  const backgroundLocation = createBackgroundLocation(createFakeLogger());

  async function runTask(body) {
    const handleFixes = jest.fn();
    backgroundLocation.defineTask(handleFixes);
    await TaskManager.defineTask.mock.lastCall[1](body);
    return handleFixes;
  }

  test('passes fixes with integer times', async () => {
    const handleFixes = await runTask({
      data: { locations: [buildLocation({ timestamp: NOW_MS + 0.25 })] },
    });

    expect(handleFixes).toHaveBeenCalledWith([expect.objectContaining({ timeMs: NOW_MS })]);
  });

  test('skips the handler for an error event', async () => {
    expect(await runTask({ data: null, error: { code: 1 } })).not.toHaveBeenCalled();
  });

  test('starts with the options that prevent the suspension of a recording', async () => {
    await backgroundLocation.startUpdates(30_000);

    expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
      timeInterval: 30_000,
      pausesUpdatesAutomatically: false,
      foregroundService: { killServiceOnDestroy: false },
    });
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('when running is %s, stops %i times', async (isRunning, expectedCallCount) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRunning);
    await backgroundLocation.stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
  });
});
