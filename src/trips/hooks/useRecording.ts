import { useSnapshot } from 'valtio';
import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import type { Trip } from '@domain/records/collections';
import { formatDuration } from '@domain/time/timeText';
import {
  calculateTripDurationMs,
  summarizeLiveTrack,
  type TrackSummary,
} from '@domain/tracks/liveTrack';
import { useAppStore } from '@/store/StoreContext';
import { useStoreValue } from '@/store/useStoreValue';
import { useNow } from '@/ui/hooks/useNow';
import { useUnits } from '@/ui/hooks/useUnits';
import { findRecordedTrip, getRecordingState } from '../recording/recordingState';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;
const MAX_POINT_AGE_MS = 2 * MINUTE_MS;
const EMPTY_TRACK: TrackSummary = { points: [], distanceNm: 0 };

/** Returns the active trip that this device records. */
export function useRecordedTrip(): Trip | undefined {
  return useStoreValue('trips', findRecordedTrip);
}

export function useRecordingState() {
  return useSnapshot(getRecordingState(useAppStore()));
}

export function useRecordedTrack(): TrackSummary {
  const trip = useRecordedTrip();
  const { liveTrack } = useRecordingState();
  return trip && liveTrack && liveTrack.tripId === trip.id
    ? summarizeLiveTrack(liveTrack.points)
    : EMPTY_TRACK;
}

/** Returns the display texts of the trip that this device records. */
export function useRecordingSummary(trip: Trip) {
  const { points, distanceNm } = useRecordedTrack();
  const { failure, liveTrack } = useRecordingState();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const { formatQuantity } = useUnits();

  const lastPointAt = Math.max(points.at(-1)?.timeMs ?? 0, liveTrack?.updatedAt ?? 0);
  const gpsStatus = nowMs - lastPointAt <= MAX_POINT_AGE_MS ? 'Recording' : 'Waiting for GPS';
  // With full storage, the points are kept in memory.
  const isPaused = failure !== null && failure !== 'storageFull';
  return {
    status: isPaused ? 'Paused' : gpsStatus,
    duration: formatDuration(calculateTripDurationMs(trip.startAt, points, nowMs)),
    distance: formatQuantity('distance', points.length > 0 ? distanceNm : undefined),
  } as const;
}
