import { SECOND_MS } from '@domain/durations';
import type { TimedPosition } from '@domain/geo';
import {
  correctWeekRollover,
  createLiveFixFilter,
  POINT_INTERVAL_MS,
} from '@domain/tracks/fixTimes';
import { isAccurateFix, type LocationFix } from '@/services/location';
import type { AppStore } from '@/store/appStore';
import { restoreSession } from '@/store/session';
import { defineDeviceState } from '@/store/sessionScope';
import { reconcileRecording } from './reconcileRecording';
import {
  appendPoints,
  enqueueRecordingTask,
  findRecordedTrip,
  loadLiveTrack,
} from './recordingState';
import { readActiveTrip, type ActiveTrip } from './trackChunks';

// Android can deliver a fix slightly early, and skipping it would double the interval.
const MIN_POINT_INTERVAL_MS = POINT_INTERVAL_MS - SECOND_MS;

const getLiveFixFilter = defineDeviceState(createLiveFixFilter);

/** Appends one of `fixes` per `POINT_INTERVAL_MS`. */
async function appendFixes(store: AppStore, trip: ActiveTrip, fixes: LocationFix[]): Promise<void> {
  const nowMs = store.services.clock.getTimeMs();
  const isLiveFix = getLiveFixFilter(store);
  const { points } = await loadLiveTrack(store, trip);
  const newPoints: TimedPosition[] = [];
  for (const fix of fixes.filter(isAccurateFix)) {
    const timeMs = correctWeekRollover(fix.timeMs, nowMs);
    const previous = newPoints.at(-1) ?? points.at(-1);
    // A live fix with an earlier time means that a clock was corrected.
    const isNew = isLiveFix(timeMs, nowMs) || timeMs >= (previous?.timeMs ?? trip.startAt);
    const isDue = !previous || Math.abs(timeMs - previous.timeMs) > MIN_POINT_INTERVAL_MS;
    if (isNew && isDue) newPoints.push({ lat: fix.lat, lon: fix.lon, timeMs });
  }
  if (newPoints.length > 0) await appendPoints(store, trip, newPoints);
}

async function findActiveTrip(store: AppStore): Promise<ActiveTrip | undefined> {
  // Once the app is killed, Android starts a new runtime for each fix, which must load no records.
  const trip = store.scope ? findRecordedTrip(store) : await readActiveTrip(store);
  if (trip) return trip;

  // Either the trip has ended, or an earlier release started it and wrote no key.
  await restoreSession(store);
  if (store.session.status === 'failed') return undefined;
  await reconcileRecording(store);
  return findRecordedTrip(store);
}

async function recordFixes(store: AppStore, fixes: LocationFix[]): Promise<void> {
  const trip = await findActiveTrip(store);
  if (trip) await appendFixes(store, trip, fixes);
}

/** Must be called synchronously at startup: the system unregisters a task with no handler. */
export function defineTrackTask(store: AppStore): void {
  const { backgroundLocation, logger } = store.services;
  backgroundLocation.defineTask((fixes) =>
    enqueueRecordingTask(store, () => recordFixes(store, fixes)).catch((error) =>
      logger.logError('Record location fixes', error),
    ),
  );
}
