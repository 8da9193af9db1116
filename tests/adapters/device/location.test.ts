import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { createFakeClock, createFakeLogger } from '@dev/fakes/fakeSystem';
import { createBackgroundLocation } from '@/adapters/device/backgroundLocation';
import { createLocationService } from '@/adapters/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  ActivityType: { OtherNavigation: 4 },
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const NOW_MS = 1_800_000_000_000;
const TIMEOUT_MS = 10_000;
const subscription = { remove: jest.fn() };
const location = createLocationService(createFakeClock(NOW_MS), createFakeLogger());

function buildLocation({ timestamp = NOW_MS, accuracy = 5 } = {}) {
  return { coords: { latitude: 27.6, longitude: -82.8, accuracy }, timestamp };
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

  test('ignores a cached fix', async () => {
    expect(await requestFix(buildLocation({ timestamp: NOW_MS - 60_000 }))).toBeNull();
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
