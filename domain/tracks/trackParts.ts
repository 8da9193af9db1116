import { MINUTE_MS } from '../durations';
import type { TimedPosition } from '../geo';
import { calculateMedian } from './trackMath';

const MIN_GAP_MS = 10 * MINUTE_MS;
// An imported track can have a point only every few minutes.
const MIN_GAP_TO_INTERVAL_RATIO = 5;

type TripTimes = { startAt: number; endAt: number };

/** Returns the periods in which `points` have no fix, each with the index of the point after it. */
export function listTrackGaps(points: readonly TimedPosition[]) {
  const intervals = points.slice(1).map(({ timeMs }, index) => ({
    endIndex: index + 1,
    durationMs: timeMs - points[index]!.timeMs,
  }));
  const medianIntervalMs = calculateMedian(intervals.map(({ durationMs }) => durationMs));
  const minGapMs = Math.max(MIN_GAP_MS, MIN_GAP_TO_INTERVAL_RATIO * medianIntervalMs);
  return intervals.filter(({ durationMs }) => durationMs > minGapMs);
}

export function splitTrackAtGaps(points: readonly TimedPosition[]): TimedPosition[][] {
  const startIndexes = [0, ...listTrackGaps(points).map(({ endIndex }) => endIndex)];
  return startIndexes.map((startIndex, index) => points.slice(startIndex, startIndexes[index + 1]));
}

export function trimTrack(
  points: readonly TimedPosition[],
  trackEndAt = Infinity,
): TimedPosition[] {
  return points.filter(({ timeMs }) => timeMs <= trackEndAt);
}

/** Returns how far a trip was moved in time from `points`, which keep their own times. */
export function calculateTrackOffsetMs(points: readonly TimedPosition[], trip: TripTimes): number {
  const firstMs = points[0]?.timeMs ?? trip.startAt;
  const lastMs = points.at(-1)?.timeMs ?? trip.endAt;
  return trip.startAt <= lastMs && trip.endAt >= firstMs ? 0 : trip.startAt - firstMs;
}

/** Returns the time of the last of `points` within the trip, or undefined if none is after it. */
export function findTrackEndAt(
  points: readonly TimedPosition[],
  trip: TripTimes,
): number | undefined {
  const endMs = trip.endAt - calculateTrackOffsetMs(points, trip);
  const lastPoint = points.findLast(({ timeMs }) => timeMs <= endMs) ?? points[0];
  return lastPoint === points.at(-1) ? undefined : lastPoint?.timeMs;
}
