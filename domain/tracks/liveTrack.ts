import type { TimedPosition } from '../geo';
import { measureLegs, sumDistancesNm } from './trackDistance';
import { removeOutliers } from './trackOutliers';

const SEGMENT_POINT_COUNT = 120;
// The filters need the points around a segment to recognize an outlier or a stop at its ends.
const CONTEXT_POINT_COUNT = 30;

/** `points` has no GPS outliers. */
export type TrackSummary = { points: TimedPosition[]; distanceNm: number };

// The key is a segment's first point. `windowEnd` is the last point that its summary depends on.
const segmentCache = new WeakMap<TimedPosition, TrackSummary & { windowEnd?: TimedPosition }>();

function summarizeSegment(segment: TimedPosition[], windowPoints: TimedPosition[]): TrackSummary {
  const segmentTimes = new Set(segment.map(({ timeMs }) => timeMs));
  const validPoints = removeOutliers(windowPoints);
  const legs = measureLegs(validPoints).filter(({ endTimeMs }) => segmentTimes.has(endTimeMs));
  return {
    points: validPoints.filter(({ timeMs }) => segmentTimes.has(timeMs)),
    distanceNm: sumDistancesNm(legs),
  };
}

/**
 * Filters and measures a track that grows by appended points. It caches each segment, so a new
 * point recalculates at most two segments, however long the track is.
 */
export function summarizeLiveTrack(points: readonly TimedPosition[]): TrackSummary {
  const summaries: TrackSummary[] = [];
  for (let startIndex = 0; ; startIndex += SEGMENT_POINT_COUNT) {
    const firstPoint = points[startIndex];
    if (!firstPoint) break;
    const endIndex = startIndex + SEGMENT_POINT_COUNT;
    const windowStartIndex = Math.max(0, startIndex - CONTEXT_POINT_COUNT);
    const windowPoints = points.slice(windowStartIndex, endIndex + CONTEXT_POINT_COUNT);
    const windowEnd = windowPoints.at(-1);

    let summary = segmentCache.get(firstPoint);
    if (!summary || summary.windowEnd !== windowEnd) {
      summary = {
        ...summarizeSegment(points.slice(startIndex, endIndex), windowPoints),
        windowEnd,
      };
      segmentCache.set(firstPoint, summary);
    }
    summaries.push(summary);
  }
  return {
    points: summaries.flatMap((summary) => summary.points),
    distanceNm: sumDistancesNm(summaries),
  };
}

/** A trip lasts at least as long as its track, also if the clock was set back since `startAt`. */
export function calculateTripDurationMs(
  startAt: number,
  points: readonly TimedPosition[],
  nowMs: number,
): number {
  const trackDurationMs = (points.at(-1)?.timeMs ?? 0) - (points[0]?.timeMs ?? 0);
  return Math.max(0, nowMs - startAt, trackDurationMs);
}
