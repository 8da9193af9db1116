import { SECOND_MS } from '../durations';
import type { TimedPosition } from '../geo';
import {
  addVectors,
  blendPositions,
  calculateAngleRad,
  calculateLength,
  calculateMedian,
  estimateOffset,
  estimatePathLengthM,
  type Vector,
} from './trackMath';

const WINDOW_RADIUS = 3;
// In a longer window, or above `MAX_JITTER_M`, a residual comes from maneuvers between the points.
const MAX_WINDOW_LENGTH_M = 750;
const MAX_JITTER_M = 15;
const MIN_RESIDUAL_COUNT = 16;
// The median absolute value of a standard normal variable.
const HALF_NORMAL_MEDIAN = 0.6745;

// Jitter lengthens a leg of 15 standard deviations by less than 0.5%.
const MIN_LENGTH_TO_JITTER_RATIO = 15;
// A smaller target needs longer chords, which flatten S-turns.
const TARGET_ERROR_RAD = 0.14;
const MAX_CHORD_DURATION_MS = 220 * SECOND_MS;

export type Leg = { from: TimedPosition; to: TimedPosition; offset: Vector };

/** `errorRad` is the standard deviation of `direction`, or 0 if that is the leg's own. */
export type Course = { leg: Leg; direction: Vector; errorRad: number };

/** Returns the weight of `node` in the Lagrange polynomial through `nodes`, at `timeMs`. */
function calculateLagrangeWeight(
  nodes: TimedPosition[],
  node: TimedPosition,
  timeMs: number,
): number {
  return nodes.reduce(
    (weight, other) =>
      other === node ? weight : (weight * (timeMs - other.timeMs)) / (node.timeMs - other.timeMs),
    1,
  );
}

/**
 * Returns how far `point` lies to the side of the polynomial through its `neighbors`, scaled to the
 * error of one point. Neither a steady turn nor a change of speed contributes to it.
 */
function calculateResidualM(point: TimedPosition, neighbors: TimedPosition[]): number {
  const weights = neighbors.map((node) => calculateLagrangeWeight(neighbors, node, point.timeMs));
  const expected = blendPositions(point, neighbors, (index) => weights[index] ?? 0);
  const residual = estimateOffset(expected, point);
  const course = estimateOffset(neighbors[0] ?? point, neighbors.at(-1) ?? point);
  const crossTrackM = calculateLength(residual) * Math.sin(calculateAngleRad(course, residual));
  return Math.abs(crossTrackM) / Math.hypot(1, ...weights);
}

/** Estimates the jitter's standard deviation per axis. Returns 0 if too few `points` are close. */
export function estimateJitterM(points: readonly TimedPosition[]): number {
  const residualsM = points.slice(WINDOW_RADIUS, -WINDOW_RADIUS).flatMap((point, windowStart) => {
    const windowPoints = points.slice(windowStart, windowStart + 2 * WINDOW_RADIUS + 1);
    if (estimatePathLengthM(windowPoints) > MAX_WINDOW_LENGTH_M) return [];
    const neighbors = windowPoints.filter((other) => other !== point);
    return calculateResidualM(point, neighbors);
  });
  if (residualsM.length < MIN_RESIDUAL_COUNT) return 0;
  return Math.min(calculateMedian(residualsM) / HALF_NORMAL_MEDIAN, MAX_JITTER_M);
}

/**
 * Estimates the boat's course during each leg. Jitter distorts the direction of a short leg, so
 * ever longer chords around that leg are summed until their direction is precise enough.
 */
export function estimateCourses(legs: readonly Leg[], jitterM: number): Course[] {
  // A chord ends at a long leg: a gap or a fast run says nothing about the course next to it.
  const shortLegs = legs.map((leg) =>
    calculateLength(leg.offset) < MIN_LENGTH_TO_JITTER_RATIO * jitterM ? leg : undefined,
  );

  return legs.map((leg, index) => {
    let course: Course = { leg, direction: leg.offset, errorRad: 0 };
    if (!shortLegs[index]) return course;

    let chord = leg.offset;
    let direction = { x: 0, y: 0 };
    for (let chordCount = 1; ; chordCount++) {
      const before = shortLegs[index - chordCount];
      const after = shortLegs[index + chordCount];
      if (!before || !after) return course;
      if (after.to.timeMs - before.from.timeMs > MAX_CHORD_DURATION_MS) return course;
      chord = addVectors(chord, addVectors(before.offset, after.offset));
      direction = addVectors(direction, chord);
      const errorRad = Math.atan2(jitterM * Math.sqrt(2 * chordCount), calculateLength(direction));
      course = { leg, direction, errorRad };
      if (errorRad <= TARGET_ERROR_RAD) return course;
    }
  });
}
