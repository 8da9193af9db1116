import { HOUR_MS, MINUTE_MS } from '../durations';
import { METERS_PER_NM, type Position, type TimedPosition } from '../geo';
import {
  blendPositions,
  calculateMedian,
  estimateDistanceM,
  estimatePathLengthM,
} from './trackMath';

// Contains GPS jitter and the swing of a small boat at anchor.
const STOP_RADIUS_M = 40;
// At 2 knots, even a boat that turns around leaves the radius within 3 minutes.
const MIN_STOP_DURATION_MS = 5 * MINUTE_MS;
const MAX_CONSECUTIVE_MISS_COUNT = 2;
// The ratio of the distance made good to the length of the path.
const MIN_DRIFT_STRAIGHTNESS = 2 / 3;
const MIN_CIRCLING_RADIUS_M = 22;
const MIN_CIRCLING_SPEED_M_PER_MS = (1.5 * METERS_PER_NM) / HOUR_MS;

type Cluster = {
  members: TimedPosition[];
  centroid: Position;
  durationMs: number;
  displacementM: number;
};

/** Extends a cluster from `first`, at `startIndex`, until the track leaves its centroid. */
function findCluster(
  points: readonly TimedPosition[],
  first: TimedPosition,
  startIndex: number,
): Cluster {
  let centroid: Position = first;
  let hitCount = 1;
  let endIndex = startIndex;
  let last = first;

  for (let index = startIndex + 1; index <= endIndex + 1 + MAX_CONSECUTIVE_MISS_COUNT; index++) {
    const point = points[index];
    if (!point || estimateDistanceM(centroid, point) > STOP_RADIUS_M) continue;
    hitCount += 1;
    centroid = blendPositions(centroid, [point], () => 1 / hitCount);
    endIndex = index;
    last = point;
  }
  return {
    members: points.slice(startIndex, endIndex + 1),
    centroid,
    durationMs: last.timeMs - first.timeMs,
    displacementM: estimateDistanceM(first, last),
  };
}

/** True if the boat drifted through the cluster, or circled its centroid under power. */
function isUnderWay({ members, centroid, durationMs, displacementM }: Cluster): boolean {
  const pathLengthM = estimatePathLengthM(members);
  if (displacementM > MIN_DRIFT_STRAIGHTNESS * pathLengthM) return true;
  const radiusM = calculateMedian(members.map((point) => estimateDistanceM(centroid, point)));
  return radiusM > MIN_CIRCLING_RADIUS_M && pathLengthM / durationMs > MIN_CIRCLING_SPEED_M_PER_MS;
}

/** Replaces each period in which the boat stayed in one position with a point at its centroid. */
export function collapseStops(points: readonly TimedPosition[]): TimedPosition[] {
  let resumeIndex = 0;
  return points.flatMap((point, index) => {
    if (index < resumeIndex) return [];
    const cluster = findCluster(points, point, index);
    // A boat that has not left the dock yet is stopped, however short the track is.
    const isWholeTrack = cluster.members.length === points.length;
    if (cluster.durationMs < MIN_STOP_DURATION_MS && !isWholeTrack) return point;
    resumeIndex = index + cluster.members.length;
    return isUnderWay(cluster) ? cluster.members : { ...cluster.centroid, timeMs: point.timeMs };
  });
}
