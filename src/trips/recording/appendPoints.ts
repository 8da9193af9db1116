import { ref } from 'valtio';
import { SECOND_MS } from '@domain/durations';
import type { TimedPosition } from '@domain/geo';
import type { Trip } from '@domain/records/collections';
import type { LocationFix } from '@/services/location';
import type { AppStore } from '@/store/appStore';
import { getRecordingState, loadLiveTrack, POINT_INTERVAL_MS } from './recordingState';
import { writeChunk } from './trackChunks';

const CHUNK_POINT_COUNT = 10;
// Android can deliver a fix slightly early, and skipping it would double the interval.
const INTERVAL_TOLERANCE_MS = SECOND_MS;
const MAX_FIX_ERROR_M = 100;

/** Rejects a fix from a cell tower, and one that the system cached before the trip started. */
export function isUsableFix(fix: LocationFix, trip: Trip): boolean {
  return fix.timeMs >= trip.startAt && (fix.accuracyM ?? 0) <= MAX_FIX_ERROR_M;
}

/**
 * Rewrites only the open chunk. If that fails, the points stay in it for the next write. Must run
 * inside the recording queue.
 */
export async function appendPoints(
  store: AppStore,
  trip: Trip,
  newPoints: TimedPosition[],
): Promise<void> {
  const { ids, logger } = store.services;
  const state = getRecordingState(store);
  const { points, openChunk } = await loadLiveTrack(store, trip);
  const chunk = {
    id: openChunk?.id ?? ids.createId(),
    points: [...(openChunk?.points ?? []), ...newPoints],
  };

  let isChunkClosed = false;
  try {
    await writeChunk(store, trip, chunk);
    isChunkClosed = chunk.points.length >= CHUNK_POINT_COUNT;
    state.failure = null;
  } catch (error) {
    logger.logError('Store track points', error);
    state.failure = 'storageFull';
  }
  state.liveTrack = ref({
    tripId: trip.id,
    points: points.concat(newPoints),
    openChunk: isChunkClosed ? undefined : chunk,
  });
}

/** Appends one of `fixes` per `POINT_INTERVAL_MS`. Must run inside the recording queue. */
export async function appendFixes(
  store: AppStore,
  trip: Trip,
  fixes: LocationFix[],
): Promise<void> {
  const { points } = await loadLiveTrack(store, trip);
  const newPoints: TimedPosition[] = [];
  for (const fix of fixes) {
    const previous = newPoints.at(-1) ?? points.at(-1);
    // Absolute, so that one fix with a future time does not block all that follow it.
    const intervalMs = previous ? Math.abs(fix.timeMs - previous.timeMs) : Infinity;
    const isDue = intervalMs > POINT_INTERVAL_MS - INTERVAL_TOLERANCE_MS;
    if (isDue && isUsableFix(fix, trip)) newPoints.push(fix);
  }
  if (newPoints.length > 0) await appendPoints(store, trip, newPoints);
}
