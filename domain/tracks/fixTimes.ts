import { DAY_MS, HOUR_MS, SECOND_MS } from '../durations';
import { calculateDistanceNm, type TimedPosition } from '../geo';

export const POINT_INTERVAL_MS = 30 * SECOND_MS;

// An older fix is either from the system's cache, or dated by a clock other than the phone's.
const MAX_FIX_DELAY_MS = 15 * SECOND_MS;
// iOS starts two location services, each of which can begin with a cached fix.
const MAX_CACHED_FIX_COUNT = 2;

// GPS transmits the week number in 10 bits.
const WEEK_ROLLOVER_MS = 1024 * 7 * DAY_MS;

// Gives a duration to a leg whose own is unknown, because the clock was set during it.
const ASSUMED_SPEED_KT = 30;

/** Corrects the time of a receiver that dates its fixes a multiple of 1,024 weeks early. */
export function correctWeekRollover(timeMs: number, nowMs: number): number {
  return timeMs + Math.max(0, Math.round((nowMs - timeMs) / WEEK_ROLLOVER_MS)) * WEEK_ROLLOVER_MS;
}

/**
 * Returns a predicate that is false for a cached fix. It must receive every fix, in order. If the
 * phone's clock is ahead of the satellites', no fix is recent, but their times keep ascending.
 */
export function createLiveFixFilter(): (timeMs: number, nowMs: number) => boolean {
  let previousTimeMs = -Infinity;
  let ascendingCount = 0;
  return (timeMs, nowMs) => {
    ascendingCount = timeMs > previousTimeMs ? ascendingCount + 1 : 1;
    previousTimeMs = timeMs;
    return nowMs - timeMs <= MAX_FIX_DELAY_MS || ascendingCount > MAX_CACHED_FIX_COUNT;
  };
}

function estimateLegDurationMs(from: TimedPosition, to: TimedPosition): number {
  const durationMs = (calculateDistanceNm(from, to) / ASSUMED_SPEED_KT) * HOUR_MS;
  return Math.max(POINT_INTERVAL_MS, Math.round(durationMs));
}

/**
 * Makes the times of `points`, which are in order of arrival, ascend. Wherever the clock was set
 * back, the earlier points are moved back with it. Points that do not move keep their identity.
 */
export function alignTrackTimes(points: readonly TimedPosition[]): TimedPosition[] {
  let shiftMs = 0;
  const newestFirst = [...points].reverse();
  const alignedPoints = newestFirst.map((point, index) => {
    const nextPoint = newestFirst[index - 1] ?? point;
    const intervalMs = nextPoint.timeMs - point.timeMs;
    // Stored times are rounded to a second.
    const wasSetBack = intervalMs < -SECOND_MS;
    // The error that a later step corrects began here, so the points before it are right.
    const wasSetForward = shiftMs > 0 && intervalMs > shiftMs - 2 * POINT_INTERVAL_MS;
    if (wasSetBack || wasSetForward) {
      shiftMs = Math.max(0, shiftMs - intervalMs + estimateLegDurationMs(point, nextPoint));
    }
    return shiftMs === 0 ? point : { ...point, timeMs: point.timeMs - shiftMs };
  });
  return alignedPoints.reverse();
}

/** Equals `alignTrackTimes` of both lists, but visits `alignedPoints` only if one has to move. */
export function appendAlignedPoints(
  alignedPoints: readonly TimedPosition[],
  newPoints: readonly TimedPosition[],
): TimedPosition[] {
  const points = alignedPoints.concat(newPoints);
  const tail = points.slice(-newPoints.length - 1);
  const isAligned = alignTrackTimes(tail).every((point, index) => point === tail[index]);
  return isAligned ? points : alignTrackTimes(points);
}
