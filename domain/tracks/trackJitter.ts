import type { TimedPosition } from '../geo';
import {
  blendPositions,
  calculateAngleRad,
  calculateLength,
  calculateMedian,
  estimateOffset,
  estimatePathLengthM,
} from './trackMath';

const WINDOW_RADIUS = 3;
// In a longer window, or above `MAX_JITTER_M`, a residual comes from maneuvers between the points.
const MAX_WINDOW_LENGTH_M = 750;
const MAX_JITTER_M = 15;
const MIN_RESIDUAL_COUNT = 16;
// The median absolute value of a standard normal variable.
const HALF_NORMAL_MEDIAN = 0.6745;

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
