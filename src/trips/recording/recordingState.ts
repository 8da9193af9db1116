import pLimit from 'p-limit';
import { proxy, ref } from 'valtio';
import type { TimedPosition } from '@domain/geo';
import type { Trip } from '@domain/records/collections';
import { appendAlignedPoints } from '@domain/tracks/fixTimes';
import type { LocationRestriction } from '@/services/location';
import type { AppStore } from '@/store/appStore';
import { getRecords } from '@/store/records';
import { getDeviceId } from '@/store/session';
import { defineDeviceState, defineSessionState } from '@/store/sessionScope';
import {
  extendChunk,
  getOpenChunk,
  readStoredTrack,
  writeChunk,
  type TrackChunk,
  type TripReference,
} from './trackChunks';

export type RecordingFailure = LocationRestriction | 'locationUnavailable' | 'storageFull';

type LiveTrack = {
  tripId: string;
  points: readonly TimedPosition[];
  /** The chunk that receives the next points. It has every point that is not yet stored. */
  openChunk: TrackChunk;
  /** The phone's time at the arrival of the last point, which can differ from that point's. */
  updatedAt?: number;
};

type RecordingState = {
  liveTrack: LiveTrack | null;
  failure: RecordingFailure | null;
  /** Trips that another device deleted while this one held their only track. */
  deletedTrips: TripReference[];
};

/** A valtio proxy. */
export const getRecordingState = defineSessionState(() =>
  proxy<RecordingState>({ liveTrack: null, failure: null, deletedTrips: [] }),
);

const getQueue = defineDeviceState(() => pLimit(1));

/** Runs `task` after all earlier ones, so that no point is appended while a trip starts or ends. */
export function enqueueRecordingTask<Result>(
  store: AppStore,
  task: () => Promise<Result>,
): Promise<Result> {
  return getQueue(store)(task);
}

export function isRecordedByDevice(store: AppStore, trip: Trip): boolean {
  return trip.state === 'active' && trip.recordingDeviceId === getDeviceId(store);
}

/** Returns the active trip that this device records. */
export function findRecordedTrip(store: AppStore): Trip | undefined {
  return getRecords(store, 'trips').find((trip) => isRecordedByDevice(store, trip));
}

/** Reads the chunks of `trip` on first use. Must run inside the recording queue. */
export async function loadLiveTrack(store: AppStore, trip: TripReference): Promise<LiveTrack> {
  const state = getRecordingState(store);
  if (state.liveTrack?.tripId !== trip.id) {
    state.liveTrack = ref({ tripId: trip.id, ...(await readStoredTrack(store, trip)) });
  }
  return state.liveTrack;
}

/**
 * Rewrites only the open chunk. If that fails, the points stay in it for the next write. Must run
 * inside the recording queue.
 */
export async function appendPoints(
  store: AppStore,
  trip: TripReference,
  newPoints: TimedPosition[],
): Promise<void> {
  const { clock, logger } = store.services;
  const state = getRecordingState(store);
  const liveTrack = await loadLiveTrack(store, trip);
  let openChunk = extendChunk(liveTrack.openChunk, newPoints);

  try {
    await writeChunk(store, trip, openChunk);
    openChunk = getOpenChunk(openChunk);
    state.failure = null;
  } catch (error) {
    logger.logError('Store track points', error);
    state.failure = 'storageFull';
  }
  state.liveTrack = ref({
    tripId: trip.id,
    points: appendAlignedPoints(liveTrack.points, newPoints),
    openChunk,
    updatedAt: clock.getTimeMs(),
  });
}
