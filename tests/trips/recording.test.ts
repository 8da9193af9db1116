import { setImmediate as flushPromises } from 'node:timers/promises';
import { restartDevice, signInDevice } from '@dev/devices/fakeDevice';
import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { createFormat1Device } from '@tests/support/format1/format1Device';
import { TRACK_START_MS } from '@tests/support/syntheticTracks';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@domain/durations';
import { signOut } from '@/account/signOut';
import { RemoteError } from '@/services/RemoteError';
import { createAppStore } from '@/store/appStore';
import { readCorruptionNotices } from '@/store/corruptValues';
import { getRecord, getRecords, updateRecord } from '@/store/records';
import { closeSession, getUserId, listSignOutWarnings, restoreSession } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';
import { defineTrackTask } from '@/trips/recording/defineTrackTask';
import { endTrip } from '@/trips/recording/recordingActions';
import { getRecordingState } from '@/trips/recording/recordingState';
import { listTripsWithChunks, readChunks } from '@/trips/recording/trackChunks';
import { loadTrack } from '@/trips/trackRecords';
import {
  buildFixes,
  deliverTrack,
  launchRecording,
  saveBoat,
  startBoatTrip,
  waitForRecording,
} from './tripSupport';

let device;
let tripId;
let fixes;

const readStoredPoints = () => readChunks(device.store, { id: tripId, boatId: 'boat-1' });

function enterForeground() {
  device.services.lifecycle.enterForeground();
  return waitForRecording(device);
}

beforeEach(async () => {
  device = await signUpInMemory({ timeMs: TRACK_START_MS });
  await saveBoat(device);
  await launchRecording(device);
  tripId = await startBoatTrip(device);
  fixes = buildFixes(device);
});

describe('starting', () => {
  test('fills in the boat’s engine hours', () => {
    expect(getRecord(device.store, 'trips', tripId)).toMatchObject({
      state: 'active',
      startHours: 100,
    });
  });

  test('is refused while this phone records another boat', async () => {
    await saveBoat(device, {}, 'boat-2');
    await expect(startBoatTrip(device, 'boat-2')).rejects.toThrow('already recording');
  });

  test('creates no trip if location updates cannot start', async () => {
    await endTrip(device.store, tripId);
    jest
      .spyOn(device.services.backgroundLocation, 'startUpdates')
      .mockRejectedValue(new Error('Disabled'));

    await expect(startBoatTrip(device)).rejects.toThrow('location is turned on');
    expect(getRecords(device.store, 'trips')).toHaveLength(1);
  });

  test.each(['servicesDisabled', 'approximate'])('creates no trip with %s', async (restriction) => {
    await endTrip(device.store, tripId);
    device.services.location.setRestriction(restriction);

    await expect(startBoatTrip(device)).rejects.toThrow('location is turned on');
    expect(getRecords(device.store, 'trips')).toHaveLength(1);
  });

  test('leaves location updates off if the trip cannot be saved', async () => {
    await endTrip(device.store, tripId);
    device.services.storage.setFull(true);

    await expect(startBoatTrip(device)).rejects.toThrow('Storage write failed');
    expect(device.services.backgroundLocation.isRunning()).toBe(false);
  });
});

describe('appending', () => {
  test('600 fixes 1 s apart store 20 points', async () => {
    await deliverTrack(device, buildFixes(device, { intervalMs: SECOND_MS }).slice(0, 600));
    expect(await readStoredPoints()).toHaveLength(20);
  });

  test('fixes that arrive slightly early are all stored', async () => {
    await deliverTrack(device, buildFixes(device, { intervalMs: 29_500 }).slice(0, 10));
    expect(await readStoredPoints()).toHaveLength(10);
  });

  test('overlapping task runs lose no points', async () => {
    await Promise.all(fixes.map((fix) => device.services.backgroundLocation.deliverFixes([fix])));
    expect(await readStoredPoints()).toHaveLength(fixes.length);
  });

  test.each([
    ['from before the trip', { timeMs: TRACK_START_MS - HOUR_MS }],
    ['from a cell tower', { accuracyM: 1500 }],
  ])('a fix %s is not stored', async (_name, overrides) => {
    await deliverTrack(device, [{ ...fixes[0], ...overrides }]);
    expect(await readStoredPoints()).toEqual([]);
  });

  test('a fix with a future time blocks no later fix', async () => {
    await deliverTrack(device, [{ ...fixes[0], timeMs: TRACK_START_MS + DAY_MS }, ...fixes]);
    expect(await readStoredPoints()).toHaveLength(fixes.length + 1);
  });

  test('no point of a 30-hour trip writes more than 10 kB', async () => {
    const { storage, backgroundLocation } = device.services;
    const byteCounts = [];
    for (const fix of buildFixes(device, { durationMs: 30 * HOUR_MS })) {
      const previousByteCount = storage.getWrittenByteCount();
      await backgroundLocation.deliverFixes([fix]);
      byteCounts.push(storage.getWrittenByteCount() - previousByteCount);
    }
    expect(Math.max(...byteCounts)).toBeLessThan(10_000);
  });
});

describe('when the storage fills up', () => {
  beforeEach(() => {
    device.services.storage.setFull(true);
    return deliverTrack(device, fixes.slice(0, 30));
  });

  test('the warning stays when the app returns to the foreground', async () => {
    await enterForeground();
    expect(getRecordingState(device.store).failure).toBe('storageFull');
  });

  test('the trip cannot end with points only in memory', async () => {
    await expect(endTrip(device.store, tripId)).rejects.toThrow('Storage write failed');
    expect(device.services.backgroundLocation.isRunning()).toBe(true);
  });

  describe('and has space again', () => {
    beforeEach(() => device.services.storage.setFull(false));

    test('the next fix stores the earlier points', async () => {
      await deliverTrack(device, [fixes[30]]);
      expect(await readStoredPoints()).toHaveLength(31);
    });

    test('returning to the app stores the points', async () => {
      await enterForeground();
      expect(await readStoredPoints()).toHaveLength(30);
    });

    test('an end that arrives by sync loses no points', async () => {
      await updateRecord(device.store, 'trips', tripId, { state: 'ended' });
      await waitForRecording(device);
      expect(await loadTrack(device.store, tripId)).toHaveLength(30);
    });
  });
});

describe('after the app is killed', () => {
  beforeEach(() => deliverTrack(device, fixes.slice(0, 25)));

  test('the task continues the track with no screen and no loaded session', async () => {
    device.store = createAppStore(device.services);
    defineTrackTask(device.store);
    await deliverTrack(device, fixes.slice(25));
    await restoreSession(device.store);

    expect(await readStoredPoints()).toHaveLength(fixes.length);
  });

  test('the task reads only the active trip and its chunks', async () => {
    const getItem = jest.spyOn(device.services.storage, 'getItem');
    const multiGet = jest.spyOn(device.services.storage, 'multiGet');
    defineTrackTask(createAppStore(device.services));
    await deliverTrack(device, [fixes[25]]);

    expect([...getItem.mock.calls, ...multiGet.mock.calls].flat(2)).toEqual([
      'device/activeTrip',
      expect.stringContaining('/trackChunks/'),
    ]);
  });

  test('the next launch resumes location updates', async () => {
    await device.services.backgroundLocation.stopUpdates();
    await restartDevice(device);
    await launchRecording(device);

    expect(device.services.backgroundLocation.isRunning()).toBe(true);
  });
});

describe('a chunk whose 21st point is corrupt', () => {
  beforeEach(async () => {
    const { storage } = device.services;
    await deliverTrack(device, fixes.slice(0, 25));
    const key = (await storage.getAllKeys()).find((name) => name.includes('/trackChunks/'));
    const pointTexts = (await storage.getItem(key)).split(' ');
    await storage.setItem(key, pointTexts.with(20, '?').join(' '));
    await restartDevice(device);
    await launchRecording(device);
  });

  test('continues from the 20 points before it', async () => {
    await deliverTrack(device, [fixes[25]]);
    const expectedFixes = [...fixes.slice(0, 20), fixes[25]];
    expect(await readStoredPoints()).toMatchObject(expectedFixes.map(({ timeMs }) => ({ timeMs })));
  });

  test('is reported to the user', async () => {
    expect(await readCorruptionNotices(device.services, getUserId(device.store))).toEqual([
      'tracks',
    ]);
  });
});

test('a recording of release 1.0 continues in the background after the update', async () => {
  device = await createFormat1Device();
  await device.services.backgroundLocation.startUpdates();
  device.services.clock.advanceTime(60 * SECOND_MS);
  for (const fix of buildFixes(device).slice(0, 3)) {
    defineTrackTask(createAppStore(device.services));
    await deliverTrack(device, [fix]);
  }
  await restartDevice(device);
  await endTrip(device.store, 'trip-active');

  expect(await loadTrack(device.store, 'trip-active')).toHaveLength(13 + 3);
});

test('signing out warns that it ends the trip', () => {
  expect(listSignOutWarnings(device.store)).toEqual([expect.stringContaining('ends it')]);
});

test('a revoked permission is reported when the app returns to the foreground', async () => {
  device.services.location.setPermission('denied');
  await enterForeground();

  expect(getRecordingState(device.store).failure).toBe('permissionDenied');
});

describe('ending', () => {
  beforeEach(() => deliverTrack(device, fixes));

  test('saves the end time and the distance', async () => {
    await endTrip(device.store, tripId);
    expect(getRecord(device.store, 'trips', tripId)).toMatchObject({
      state: 'ended',
      endAt: TRACK_START_MS + HOUR_MS,
      distanceNm: expect.closeTo(20, 1),
    });
  });

  test('stops location updates', async () => {
    await endTrip(device.store, tripId);
    expect(device.services.backgroundLocation.isRunning()).toBe(false);
  });

  test('with no GPS fix takes the end position from the track', async () => {
    device.services.location.setPosition(null);
    await endTrip(device.store, tripId);

    expect(getRecord(device.store, 'trips', tripId).endLat).toBeCloseTo(fixes.at(-1).lat, 5);
  });

  test('hours after the permission was revoked does not put the boat at the last point', async () => {
    device.services.location.setPermission('denied');
    device.services.clock.advanceTime(3 * HOUR_MS);
    await endTrip(device.store, tripId);

    expect(getRecord(device.store, 'trips', tripId).endLat).toBeUndefined();
  });

  test('does not wait for a hanging network', async () => {
    device.services.network.setState('hanging');
    await endTrip(device.store, tripId);

    expect(await loadTrack(device.store, tripId)).toHaveLength(fixes.length);
  });

  test('with an expired sign-in keeps the track', async () => {
    jest
      .spyOn(device.services.remoteRecords, 'readMarker')
      .mockRejectedValue(new RemoteError('unauthenticated', 'The token has expired'));
    await syncNow(device.store);
    await endTrip(device.store, tripId);

    expect(device.store.syncStatus.failure).toBe('signInExpired');
    expect(await loadTrack(device.store, tripId)).toHaveLength(fixes.length);
  });

  test('reports a track that does not fit in the storage', async () => {
    const { storage, backgroundLocation } = device.services;
    jest
      .spyOn(backgroundLocation, 'stopUpdates')
      .mockImplementation(async () => storage.setFull(true));
    await endTrip(device.store, tripId);
    await waitForRecording(device);

    expect(getRecordingState(device.store).failure).toBe('storageFull');
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 12])(
    'interrupted after %d storage writes loses no points',
    async (keyCount) => {
      device.services.storage.interruptAfter(keyCount);
      await Promise.allSettled([endTrip(device.store, tripId)]);
      // No task of the killed process may run once writes resume.
      await flushPromises();
      device.services.storage.resumeWrites();

      await restartDevice(device);
      await launchRecording(device);
      if (getRecord(device.store, 'trips', tripId).state === 'active')
        await endTrip(device.store, tripId);

      expect(await loadTrack(device.store, tripId)).toHaveLength(fixes.length);
      expect(await listTripsWithChunks(device.store)).toEqual([]);
    },
  );

  test('by signing out uploads the ended trip and its track', async () => {
    await signOut(device.store);
    const { store } = await addMemoryDevice(device);
    await syncNow(store);

    expect(getRecord(store, 'trips', tripId).state).toBe('ended');
    expect(await loadTrack(store, tripId)).toHaveLength(fixes.length);
  });

  test('by signing out stops location updates and keeps the track', async () => {
    await closeSession(device.store);
    expect(device.services.backgroundLocation.isRunning()).toBe(false);

    await signInDevice(device);
    expect(await loadTrack(device.store, tripId)).toHaveLength(fixes.length);
  });
});
