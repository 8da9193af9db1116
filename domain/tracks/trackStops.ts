import { MINUTE_MS } from '../durations';
import type { Position, TimedPosition } from '../geo';
import { blendPositions, estimateDistanceM } from './trackMath';

// Contains GPS jitter and the swing of a small boat at anchor.
const STOP_RADIUS_M = 40;
// At 2 knots, even a boat that turns around leaves the radius within 3 minutes.
const MIN_STOP_DURATION_MS = 5 * MINUTE_MS;
const MAX_CONSECUTIVE_MISS_COUNT = 2;

/** Extends a cluster from `first`, at `startIndex`, until the track leaves its centroid. */
function findCluster(points: readonly TimedPosition[], first: TimedPosition, startIndex: number) {
  let centroid: Position = first;
  let memberCount = 1;
  let endIndex = startIndex;
  let durationMs = 0;

  for (let index = startIndex + 1; index <= endIndex + 1 + MAX_CONSECUTIVE_MISS_COUNT; index++) {
    const point = points[index];
    if (!point || estimateDistanceM(centroid, point) > STOP_RADIUS_M) continue;
    memberCount += 1;
    centroid = blendPositions(centroid, [point], () => 1 / memberCount);
    endIndex = index;
    durationMs = point.timeMs - first.timeMs;
  }
  return { centroid, endIndex, durationMs };
}

/** Replaces each period in which the boat stayed in one position with a point at its centroid. */
export function collapseStops(points: readonly TimedPosition[]): TimedPosition[] {
  const collapsedPoints: TimedPosition[] = [];
  let resumeIndex = 0;
  points.forEach((point, index) => {
    if (index < resumeIndex) return;
    const { centroid, endIndex, durationMs } = findCluster(points, point, index);
    const isStop = durationMs >= MIN_STOP_DURATION_MS;
    collapsedPoints.push(isStop ? { ...centroid, timeMs: point.timeMs } : point);
    if (isStop) resumeIndex = endIndex + 1;
  });
  return collapsedPoints;
}
