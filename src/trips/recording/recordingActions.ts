import { buildPresentReadings } from '@domain/boats/engines';
import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import type { TimedPosition } from '@domain/geo';
import { InputError } from '@domain/InputError';
import type { Boat, Trip } from '@domain/records/collections';
import { calculateTripDurationMs } from '@domain/tracks/liveTrack';
import { removeOutliers } from '@domain/tracks/trackOutliers';
import { getEngines } from '@/boats/boatRecords';
import { isAccurateFix } from '@/services/location';
import type { AppStore } from '@/store/appStore';
import {
  getRecord,
  getRecords,
  saveDerivedValues,
  saveRecord,
  updateRecord,
} from '@/store/records';
import { getDeviceId } from '@/store/session';
import { measureTrack } from '../trackRecords';
import { correctForwardJump, saveRecordingStart } from './clockJump';
import { reconcileRecording, startLocationUpdates } from './reconcileRecording';
import {
  appendPoints,
  enqueueRecordingTask,
  findRecordedTrip,
  isRecordedByDevice,
  loadLiveTrack,
} from './recordingState';
import { readChunks, removeChunks, writeChunk, type TripReference } from './trackChunks';

const END_FIX_TIMEOUT_MS = 3 * SECOND_MS;
// An older point shows where the recording stopped, not where the boat is.
const MAX_END_POINT_AGE_MS = 15 * MINUTE_MS;

/** Queues `change`, then reconciles the recording with whatever part of it succeeded. */
function changeRecording<Result>(store: AppStore, change: () => Promise<Result>): Promise<Result> {
  return enqueueRecordingTask(store, () => change().finally(() => reconcileRecording(store)));
}

function assertCanStartTrip(store: AppStore, boat: Boat): void {
  if (findRecordedTrip(store))
    throw new InputError('This phone is already recording a trip. End that trip first.');
  if (
    getRecords(store, 'trips').some((trip) => trip.boatId === boat.id && trip.state === 'active')
  ) {
    throw new InputError(
      `Another phone is recording a trip on ${boat.name}. End it on that phone, or under Menu > Boats > Trips.`,
    );
  }
}

/** Resolves to the id of the new trip. Requires the location permission. */
export function startTrip(store: AppStore, boat: Boat): Promise<string> {
  const { clock, ids } = store.services;
  return changeRecording(store, async () => {
    assertCanStartTrip(store, boat);
    const startAt = clock.getTimeMs();
    const failure = await startLocationUpdates(store);
    if (failure)
      throw new InputError('Check that location is turned on for this phone, then try again.');

    const id = ids.createId();
    await saveRecordingStart(store, id, startAt);
    await saveRecord(store, 'trips', id, {
      boatId: boat.id,
      state: 'active',
      startAt,
      ...buildPresentReadings('startHours', getEngines(store, boat)),
      recordingDeviceId: getDeviceId(store),
      createdAt: startAt,
    });
    return id;
  });
}

function findEndPoint(points: readonly TimedPosition[], endAt: number): TimedPosition | undefined {
  return removeOutliers(points).findLast(({ timeMs }) => endAt - timeMs <= MAX_END_POINT_AGE_MS);
}

function summarizeTrack(points: readonly TimedPosition[], endPosition: TimedPosition | undefined) {
  return { distanceNm: measureTrack(points), endLat: endPosition?.lat, endLon: endPosition?.lon };
}

async function requestEndFix({ services }: AppStore): Promise<TimedPosition | undefined> {
  try {
    if (await services.location.getRestriction()) return undefined;
    const fix = await services.location.getCurrentFix(END_FIX_TIMEOUT_MS);
    return fix && isAccurateFix(fix) ? fix : undefined;
  } catch (error) {
    services.logger.logError('Request the final fix of a trip', error);
    return undefined;
  }
}

async function finishTrack(store: AppStore, trip: Trip) {
  const endFix = await requestEndFix(store);
  if (endFix) await appendPoints(store, trip, [endFix]);
  const { points: livePoints, openChunk } = await loadLiveTrack(store, trip);
  // Rejects if the storage is full, so that the trip cannot end with points only in memory.
  if (openChunk.points.length > 0) await writeChunk(store, trip, openChunk);
  const endAt = store.services.clock.getTimeMs();
  const { jumpMs, points } = correctForwardJump(store, { id: trip.id, endAt }, livePoints);
  const startAt = endAt - calculateTripDurationMs(trip.startAt + jumpMs, points, endAt);
  return {
    ...summarizeTrack(points, endFix ?? findEndPoint(points, endAt)),
    // The clock was set during the trip.
    ...(startAt !== trip.startAt && { startAt }),
    endAt,
  };
}

/**
 * One record write ends the trip. A process killed before it resumes recording at the next launch;
 * one killed after it saves the track then.
 */
export function endTrip(store: AppStore, tripId: string): Promise<void> {
  return changeRecording(store, async () => {
    const trip = getRecord(store, 'trips', tripId);
    if (trip?.state !== 'active') return;
    const { distanceNm, ...patch }: Partial<Trip> = isRecordedByDevice(store, trip)
      ? await finishTrack(store, trip)
      : { endAt: Math.max(store.services.clock.getTimeMs(), trip.startAt) };
    await updateRecord(store, 'trips', tripId, { ...patch, state: 'ended' });
    // The track has the distance too, so the trip is complete without this write.
    await saveDerivedValues(store, 'trips', tripId, { distanceNm }).catch((error) =>
      store.services.logger.logError('Save the distance of a trip', error),
    );
  });
}

export function resumeRecording(store: AppStore): Promise<void> {
  return enqueueRecordingTask(store, () => reconcileRecording(store));
}

/** Recreates, from this device's points, a trip that another device deleted. */
export function restoreDeletedTrip(store: AppStore, trip: TripReference): Promise<void> {
  return changeRecording(store, async () => {
    const points = await readChunks(store, trip);
    const createdAt = store.services.clock.getTimeMs();
    const endAt = points.at(-1)?.timeMs ?? createdAt;
    await saveRecord(store, 'trips', trip.id, {
      ...summarizeTrack(points, findEndPoint(points, endAt)),
      boatId: trip.boatId,
      state: 'ended',
      startAt: points[0]?.timeMs ?? createdAt,
      endAt,
      recordingDeviceId: getDeviceId(store),
      createdAt,
    });
  });
}

export function discardDeletedTrip(store: AppStore, trip: TripReference): Promise<void> {
  return changeRecording(store, () => removeChunks(store, trip));
}
