import { HOUR_MS, MINUTE_MS } from '../durations';
import { METERS_PER_NM, type TimedPosition } from '../geo';
import { compareByTime } from '../time/timeRange';
import { calculateMedian, estimateDistanceM } from './trackMath';

const MAX_SPEED_M_PER_MS = (120 * METERS_PER_NM) / HOUR_MS;
const JITTER_MARGIN_M = 40;
const JUMP_RATIO = 1.5;
const SPEED_WINDOW_RADIUS = 7;
const STEADY_WINDOW_POINT_COUNT = 2 * SPEED_WINDOW_RADIUS + 1;
const MIN_STEADY_LEG_COUNT = 3;
// A right-angle turn between two equal legs has a ratio of 0.59; a return to the start has 2.
const MIN_DETOUR_RATIO = 0.75;
// A longer deviation at a speed that a boat can reach is treated as a real maneuver.
const MAX_PLAUSIBLE_ERROR_MS = 2.5 * MINUTE_MS;

/** `localSpeed` is the median speed around `point`, in meters per millisecond. */
type Sample = { point: TimedPosition; localSpeed: number };

function measureLeg(from: Sample, to: Sample) {
  const lengthM = estimateDistanceM(from.point, to.point);
  const durationMs = Math.abs(to.point.timeMs - from.point.timeMs);
  const speed = (lengthM - JITTER_MARGIN_M) / durationMs;
  const exceedsMaxSpeed = speed > MAX_SPEED_M_PER_MS;
  const exceedsLocalSpeed =
    durationMs <= MAX_PLAUSIBLE_ERROR_MS &&
    speed > JUMP_RATIO * Math.max(from.localSpeed, to.localSpeed);
  return {
    lengthM,
    durationMs,
    speed,
    exceedsMaxSpeed,
    isJump: exceedsMaxSpeed || exceedsLocalSpeed,
  };
}

type Leg = ReturnType<typeof measureLeg>;

function createSamples(points: readonly TimedPosition[]): Sample[] {
  const speeds = points.flatMap((point, index) => {
    const next = points[index + 1];
    return next ? estimateDistanceM(point, next) / (next.timeMs - point.timeMs) : [];
  });
  return points.map((point, index) => {
    const windowStart = Math.max(0, index - SPEED_WINDOW_RADIUS);
    return {
      point,
      localSpeed: calculateMedian(speeds.slice(windowStart, index + SPEED_WINDOW_RADIUS)),
    };
  });
}

/** Yields each leg from `startIndex` on, with the time and the distance without jumps before it. */
function* iterateLegs(samples: readonly Sample[], startIndex: number) {
  let elapsedMs = 0;
  let traveledM = 0;
  for (let index = startIndex; index < samples.length; index++) {
    const from = samples[index];
    const to = samples[index + 1];
    if (!from || !to) return;
    const leg = measureLeg(from, to);
    yield { leg, to, pointCount: index + 1 - startIndex, elapsedMs, traveledM };
    elapsedMs += leg.durationMs;
    if (!leg.isJump) traveledM += leg.lengthM;
  }
}

/** Counts the points from `startIndex` that jump away from `origin` before the track returns. */
function countExcursionPoints(
  samples: readonly Sample[],
  startIndex: number,
  origin: Sample,
): number {
  const entry = measureLeg(origin, samples[startIndex] ?? origin);
  for (const { leg: exit, to, pointCount, elapsedMs, traveledM } of iterateLegs(
    samples,
    startIndex,
  )) {
    const hasJumps = pointCount === 1 ? entry.isJump || exit.isJump : exit.isJump;
    const isWithinErrorDuration = elapsedMs <= MAX_PLAUSIBLE_ERROR_MS;
    const isDisplaced = entry.exceedsMaxSpeed && exit.exceedsMaxSpeed && exit.lengthM > traveledM;
    if ((hasJumps && isWithinErrorDuration) || isDisplaced) {
      const detourM = entry.lengthM + exit.lengthM - estimateDistanceM(origin.point, to.point);
      const jumpM = Math.max(...[entry, exit].map((leg) => (leg.isJump ? leg.lengthM : 0)));
      if (detourM > MIN_DETOUR_RATIO * jumpM) return pointCount;
    }
    // If fewer points precede the jump than follow it, `origin` is more likely the outlier.
    if (!entry.isJump || pointCount >= startIndex) break;
  }
  return 0;
}

function removeExcursions(samples: readonly Sample[]): Sample[] {
  const keptSamples: Sample[] = [];
  let resumeIndex = 0;
  samples.forEach((sample, index) => {
    if (index < resumeIndex) return;
    const origin = keptSamples.at(-1);
    resumeIndex = index + (origin ? countExcursionPoints(samples, index, origin) : 0);
    if (resumeIndex === index) keptSamples.push(sample);
  });
  return keptSamples;
}

/** True if `jump` is much faster than the leg at `nextIndex`, and the track is steady from there. */
function isIsolatedJump(samples: readonly Sample[], jump: Leg, nextIndex: number): boolean {
  const nextSamples = samples.slice(nextIndex, nextIndex + STEADY_WINDOW_POINT_COUNT);
  const legs = [...iterateLegs(nextSamples, 0)].map(({ leg }) => leg);
  const isSteady = legs.length >= MIN_STEADY_LEG_COUNT && !legs.some(({ isJump }) => isJump);
  return isSteady && jump.speed > JUMP_RATIO * (legs[0]?.speed ?? 0);
}

/** Removes the points before a jump near the start, where no return can reveal them as wrong. */
function removeLeadingOutliers(samples: readonly Sample[]): Sample[] {
  let outlierCount = 0;
  for (const { leg, to, pointCount, elapsedMs, traveledM } of iterateLegs(samples, 0)) {
    if (pointCount > samples.length / 2) break;
    if (!leg.isJump || leg.lengthM <= JUMP_RATIO * traveledM) continue;
    // Consecutive fast legs in one direction are a real run.
    const isEndOfRun = measureLeg(samples[0] ?? to, to).lengthM > JUMP_RATIO * leg.lengthM;
    const isWithinErrorDuration = elapsedMs <= MAX_PLAUSIBLE_ERROR_MS;
    if (
      leg.exceedsMaxSpeed ||
      (isWithinErrorDuration && !isEndOfRun && isIsolatedJump(samples, leg, pointCount))
    ) {
      outlierCount = pointCount;
    }
  }
  return samples.slice(outlierCount);
}

/** Returns the valid `points` in time order, with one point per time. */
export function sortTrackPoints(points: readonly TimedPosition[]): TimedPosition[] {
  return points
    .filter(({ lat, lon, timeMs }) => Math.abs(lat) <= 90 && Number.isFinite(lon + timeMs))
    .sort(compareByTime)
    .filter((point, index, sortedPoints) => point.timeMs !== sortedPoints[index - 1]?.timeMs);
}

/**
 * Returns `points` in time order, without GPS errors. A speed limit alone cannot find them: at
 * anchor, a fix 500 m off implies only 32 knots. So each leg is compared with the legs around it.
 */
export function removeOutliers(points: readonly TimedPosition[]): TimedPosition[] {
  const samples = removeLeadingOutliers(removeExcursions(createSamples(sortTrackPoints(points))));
  const reversedSamples = removeLeadingOutliers(samples.reverse());
  return reversedSamples.reverse().map(({ point }) => point);
}
