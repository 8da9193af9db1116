import { addMemoryDevice, signUpInMemory } from '@dev/devices/memoryDevice';
import { resolveTrips } from '@domain/boats/tripLog';
import { TRACK_START_MS } from '@tests/support/syntheticTracks';
import { deleteRecord, getRecord, getRecords, updateRecord } from '@/store/records';
import { syncNow } from '@/store/sync/syncNow';
import {
  discardDeletedTrip,
  endTrip,
  restoreDeletedTrip,
} from '@/trips/recording/recordingActions';
import { getRecordingState } from '@/trips/recording/recordingState';
import { listTripsWithChunks } from '@/trips/recording/trackChunks';
import { loadTrack } from '@/trips/trackRecords';
import {
  buildFixes,
  deliverTrack,
  launchRecording,
  saveBoat,
  startBoatTrip,
  waitForRecording,
} from './tripSupport';

const POINT_COUNT = 121;

let recorder;
let otherDevice;
let tripId;

async function syncDevices() {
  for (const device of [otherDevice, recorder, recorder, otherDevice]) {
    await syncNow(device.store);
    await waitForRecording(device);
  }
}

beforeEach(async () => {
  recorder = await signUpInMemory({ timeMs: TRACK_START_MS });
  otherDevice = await addMemoryDevice(recorder);
  await saveBoat(recorder);
  await Promise.all([recorder, otherDevice].map(launchRecording));
  await syncDevices();
  tripId = await startBoatTrip(recorder);
  await deliverTrack(recorder, buildFixes(recorder));
});

test('only the recording phone adds points', async () => {
  await syncDevices();
  await otherDevice.services.backgroundLocation.startUpdates();
  await deliverTrack(otherDevice, buildFixes(otherDevice));

  expect(await listTripsWithChunks(otherDevice.store)).toEqual([]);
});

describe('when two offline phones each start a trip on one boat', () => {
  let otherTripId;

  beforeEach(async () => {
    otherTripId = await startBoatTrip(otherDevice);
    await syncDevices();
  });

  test('both trips stay active', () => {
    expect(getRecords(recorder.store, 'trips')).toMatchObject([
      { state: 'active' },
      { state: 'active' },
    ]);
  });

  test('no trip can start until both have ended', async () => {
    await endTrip(recorder.store, tripId);
    await expect(startBoatTrip(recorder)).rejects.toThrow('Another phone is recording');

    await endTrip(otherDevice.store, otherTripId);
    await syncDevices();
    await expect(startBoatTrip(recorder)).resolves.toEqual(expect.any(String));
  });
});

describe('when another phone ends the trip and enters its fuel', () => {
  beforeEach(async () => {
    await syncDevices();
    await endTrip(otherDevice.store, tripId);
    await updateRecord(otherDevice.store, 'trips', tripId, { fuelGal: 10 });
    await syncDevices();
  });

  test('the recording stops', () => {
    expect(recorder.services.backgroundLocation.isRunning()).toBe(false);
  });

  test('the whole track reaches that phone', async () => {
    expect(await loadTrack(otherDevice.store, tripId)).toHaveLength(POINT_COUNT);
  });

  test('the trip has that fuel and the track’s distance', () => {
    const { store } = otherDevice;
    const trips = resolveTrips(getRecords(store, 'trips'), {
      tracks: getRecords(store, 'tracks'),
      fuelPurchases: [],
    });
    expect(trips).toMatchObject([{ fuelGal: 10, distanceNm: expect.closeTo(20, 1) }]);
  });
});

describe('when another phone deletes the trip', () => {
  let deletedTrip;

  beforeEach(async () => {
    await syncDevices();
    await deleteRecord(otherDevice.store, 'trips', tripId);
    await syncDevices();
    [deletedTrip] = getRecordingState(recorder.store).deletedTrips;
  });

  test('the recording stops', () => {
    expect(recorder.services.backgroundLocation.isRunning()).toBe(false);
  });

  test('the recording phone can restore it with its track', async () => {
    await restoreDeletedTrip(recorder.store, deletedTrip);
    await syncDevices();

    expect(getRecord(otherDevice.store, 'trips', tripId)).toMatchObject({
      state: 'ended',
      startAt: TRACK_START_MS,
    });
    expect(await loadTrack(otherDevice.store, tripId)).toHaveLength(POINT_COUNT);
  });

  test('the recording phone can discard its points', async () => {
    await discardDeletedTrip(recorder.store, deletedTrip);
    expect(await listTripsWithChunks(recorder.store)).toEqual([]);
  });
});

test('deleting the boat on another phone stops the recording and removes its points', async () => {
  await deleteRecord(otherDevice.store, 'boats', 'boat-1');
  await syncDevices();

  expect(recorder.services.backgroundLocation.isRunning()).toBe(false);
  expect(await listTripsWithChunks(recorder.store)).toEqual([]);
});
