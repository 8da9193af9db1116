import type { Trip } from '@domain/records/collections';
import { POINT_INTERVAL_MS } from '@domain/tracks/fixTimes';
import type { AppStore } from '@/store/appStore';
import { StorageError } from '@/store/errors';
import { getRecord, isRecordDeleted } from '@/store/records';
import { saveTrack } from '../trackRecords';
import { correctForwardJump } from './clockJump';
import {
  appendPoints,
  findRecordedTrip,
  getRecordingState,
  loadLiveTrack,
  type RecordingFailure,
} from './recordingState';
import {
  listTripsWithChunks,
  readChunks,
  removeChunks,
  writeActiveTrip,
  type TripReference,
} from './trackChunks';

/** Resolves to null once location updates are running. */
export async function startLocationUpdates({
  services,
}: AppStore): Promise<RecordingFailure | null> {
  try {
    // Under a restriction the updates would start, and deliver no usable fix.
    const restriction = await services.location.getRestriction();
    if (restriction) return restriction;
    await services.backgroundLocation.startUpdates(POINT_INTERVAL_MS);
    return null;
  } catch (error) {
    services.logger.logError('Start location updates', error);
    return 'locationUnavailable';
  }
}

export async function stopRecording(store: AppStore): Promise<void> {
  await store.services.backgroundLocation.stopUpdates();
  await writeActiveTrip(store, null);
}

async function moveChunksToTrack(store: AppStore, trip: Trip): Promise<void> {
  // If the track exists, an interrupted removal has left only some of the chunks.
  if (!getRecord(store, 'tracks', trip.id)) {
    const { points } = correctForwardJump(store, trip, await readChunks(store, trip));
    await saveTrack(store, trip.id, points);
  }
  await removeChunks(store, trip);
}

async function processInactiveChunks(store: AppStore): Promise<void> {
  const deletedTrips: TripReference[] = [];
  for (const trip of await listTripsWithChunks(store)) {
    const record = getRecord(store, 'trips', trip.id);
    if (isRecordDeleted(store, 'boats', trip.boatId)) await removeChunks(store, trip);
    else if (isRecordDeleted(store, 'trips', trip.id)) deletedTrips.push(trip);
    else if (record?.state === 'ended') await moveChunksToTrack(store, record);
  }
  getRecordingState(store).deletedTrips = deletedTrips;
}

/** Retries the write of the points that did not fit in the storage. Resolves to what still fails. */
async function storePendingPoints(store: AppStore): Promise<RecordingFailure | null> {
  const state = getRecordingState(store);
  if (!state.failure || !state.liveTrack?.openChunk.points.length) return null;
  const trip = getRecord(store, 'trips', state.liveTrack.tripId);
  if (!trip) return null;
  await appendPoints(store, trip, []);
  return state.failure;
}

/**
 * Makes the location updates and the stored chunks agree with the trip records. It is idempotent,
 * so it also completes whatever a killed process left. Must run inside the recording queue.
 */
export async function reconcileRecording(store: AppStore): Promise<void> {
  const { logger } = store.services;
  const state = getRecordingState(store);
  try {
    const storageFailure = await storePendingPoints(store);
    const trip = findRecordedTrip(store);
    if (trip) {
      state.failure = (await startLocationUpdates(store)) ?? storageFailure;
      await loadLiveTrack(store, trip);
      await writeActiveTrip(store, trip);
    } else {
      state.failure = null;
      state.liveTrack = null;
      await stopRecording(store);
    }
    if (store.session.status === 'signedIn') await processInactiveChunks(store);
  } catch (error) {
    // The chunks remain, and the next launch or foreground tries again.
    logger.logError('Reconcile the trip recording', error);
    if (error instanceof StorageError) state.failure = 'storageFull';
  }
}
