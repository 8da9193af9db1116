import { SECOND_MS } from '../durations';
import type { Position, TimedPosition } from '../geo';
import { blendPositions, calculateMedian, estimateDistanceM } from './trackMath';

// A larger residual comes from maneuvers between sparse points, not from the receiver.
const MAX_JITTER_M = 15;
// The median length of a two-dimensional standard normal vector.
const RAYLEIGH_MEDIAN = Math.sqrt(2 * Math.LN2);
// Jitter lengthens a leg of 10 standard deviations by 1%, so longer legs need no smoothing.
const WINDOW_TO_JITTER_RATIO = 10;
// A longer window would flatten a trolling loop.
const MAX_WINDOW_RADIUS_MS = 100 * SECOND_MS;
const STEP_TO_JITTER_RATIO = 3;
const MIN_STEP_M = 5;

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
 * Estimates the standard deviation of the jitter per axis, from each point's distance to the cubic
 * through its four neighbors. A cubic follows turns, so they do not count as jitter.
 */
function estimateJitterM(points: readonly TimedPosition[]): number {
  const residualsM = points.slice(2, -2).map((point, windowStart) => {
    const neighbors = points.slice(windowStart, windowStart + 5).filter((other) => other !== point);
    const weights = neighbors.map((node) => calculateLagrangeWeight(neighbors, node, point.timeMs));
    const expected = blendPositions(point, neighbors, (index) => weights[index] ?? 0);
    return estimateDistanceM(point, expected) / Math.hypot(1, ...weights);
  });
  return Math.min(calculateMedian(residualsM) / RAYLEIGH_MEDIAN, MAX_JITTER_M);
}

/** Counts the points on each side of `centerIndex` that it takes to get `windowM` away from it. */
function findWindowRadius(
  points: readonly TimedPosition[],
  center: TimedPosition,
  centerIndex: number,
  windowM: number,
): number {
  for (let radius = 1; radius < points.length; radius++) {
    const before = points[centerIndex - radius];
    const after = points[centerIndex + radius];
    if (!before || !after) return radius - 1;
    if (after.timeMs - before.timeMs > 2 * MAX_WINDOW_RADIUS_MS) return radius - 1;
    const reachM = Math.max(estimateDistanceM(center, before), estimateDistanceM(center, after));
    // A point beyond a gap or a sudden acceleration would distort the fit.
    if (reachM > 2 * windowM) return radius - 1;
    if (reachM > windowM) return radius;
  }
  return 0;
}

/** Returns a weight of the quadratic Savitzky-Golay filter, which does not shrink curves. */
function calculateFilterWeight(offset: number, radius: number): number {
  const numerator = 3 * (3 * radius ** 2 + 3 * radius - 1 - 5 * offset ** 2);
  return numerator / ((2 * radius + 3) * (2 * radius + 1) * (2 * radius - 1));
}

/** Keeps the last position, and each one that is at least `stepM` from the one kept before it. */
function removeShortSteps(positions: Position[], stepM: number): Position[] {
  const keptPositions: Position[] = [];
  positions.forEach((position, index) => {
    const previous = keptPositions.at(-1);
    const isLast = index === positions.length - 1;
    if (!previous || isLast || estimateDistanceM(previous, position) >= stepM)
      keptPositions.push(position);
  });
  return keptPositions;
}

/** Removes the zigzag that jitter adds at low speed. A track with no jitter keeps its corners. */
export function smoothTrack(points: readonly TimedPosition[]): Position[] {
  const jitterM = estimateJitterM(points);
  const positions = points.map((point, index) => {
    const radius = findWindowRadius(points, point, index, WINDOW_TO_JITTER_RATIO * jitterM);
    const windowPoints = points.slice(index - radius, index + radius + 1);
    return blendPositions(point, windowPoints, (windowIndex) =>
      calculateFilterWeight(windowIndex - radius, radius),
    );
  });
  return removeShortSteps(positions, Math.max(STEP_TO_JITTER_RATIO * jitterM, MIN_STEP_M));
}
