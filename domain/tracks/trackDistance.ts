import { calculateDistanceNm, type TimedPosition } from '../geo';
import { estimateCourses, estimateJitterM, type Course, type Leg } from './trackJitter';
import { calculateAngleRad, calculateLength, estimateOffset } from './trackMath';
import { removeOutliers } from './trackOutliers';
import { collapseStops } from './trackStops';

// A sharper turn is a corner, and a longer leg is a straight line between two turns.
const MAX_ARC_TURN_RAD = 1.25;
const MAX_ARC_CHORD_M = 100;
// At 2 knots, a leg is then at least 1.5 times as long as the jitter.
const MIN_INTERVAL_MS_PER_JITTER_M = 1500;

/** `distanceNm` is negative where jitter moves a point backward, which the next leg makes up. */
type MeasuredLeg = { endTimeMs: number; distanceNm: number };

/** Thins fixes that follow each other so closely that the legs between them are mostly jitter. */
function downsamplePoints(points: readonly TimedPosition[], jitterM: number): TimedPosition[] {
  let nextTimeMs = -Infinity;
  return points.filter(({ timeMs }, index) => {
    if (timeMs < nextTimeMs && index < points.length - 1) return false;
    nextTimeMs = timeMs + jitterM * MIN_INTERVAL_MS_PER_JITTER_M;
    return true;
  });
}

function createLegs(points: readonly TimedPosition[]): Leg[] {
  return points.flatMap((from, index) => {
    const to = points[index + 1];
    return to ? { from, to, offset: estimateOffset(from, to) } : [];
  });
}

/** Counts only the part of a leg that lies along the course, so that sideways jitter adds nothing. */
function calculateProgressNm({ leg, direction, errorRad }: Course): number {
  const alongCourseFraction = Math.cos(calculateAngleRad(leg.offset, direction));
  // On average, the error of `direction` shortens the projection by this factor.
  const errorFactor = 1 + errorRad ** 2 / 2;
  return calculateDistanceNm(leg.from, leg.to) * alongCourseFraction * errorFactor;
}

/** Returns the ratio of arc to chord for the turn that both ends of a leg have in common. */
function calculateArcFactor(course: Course, previous = course, next = course): number {
  const entryRad = calculateAngleRad(previous.direction, course.direction);
  const exitRad = calculateAngleRad(course.direction, next.direction);
  const turnRad = entryRad * exitRad > 0 ? Math.min(Math.abs(entryRad), Math.abs(exitRad)) : 0;
  const isArc =
    turnRad <= MAX_ARC_TURN_RAD && calculateLength(course.leg.offset) <= MAX_ARC_CHORD_M;
  // The Taylor series of (turn / 2) / sin(turn / 2).
  return isArc ? 1 + turnRad ** 2 / 24 : 1;
}

/** Measures each leg without stops and jitter. `points` must be a result of `removeOutliers`. */
export function measureLegs(points: readonly TimedPosition[]): MeasuredLeg[] {
  const path = collapseStops(points);
  const jitterM = estimateJitterM(path);
  const courses = estimateCourses(createLegs(downsamplePoints(path, jitterM)), jitterM);
  return courses.map((course, index) => ({
    endTimeMs: course.leg.to.timeMs,
    distanceNm:
      calculateProgressNm(course) *
      calculateArcFactor(course, courses[index - 1], courses[index + 1]),
  }));
}

export function sumDistancesNm(parts: readonly { distanceNm: number }[]): number {
  const totalNm = parts.reduce((sum, { distanceNm }) => sum + distanceNm, 0);
  return Math.max(totalNm, 0);
}

/**
 * Measures the distance traveled, without GPS outliers and jitter. `points` can have any order and
 * sampling rate. A gap in the fixes counts as a straight line.
 */
export function calculateTrackDistanceNm(points: readonly TimedPosition[]): number {
  return sumDistancesNm(measureLegs(removeOutliers(points)));
}
