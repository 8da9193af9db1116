import { HOUR_MS, SECOND_MS } from '@domain/durations';
import type { TimedPosition } from '@domain/geo';
import { forEachInSteps, type Steps } from '@domain/steps';
import { encodeTrack } from '@domain/tracks/trackCodec';
import { sortTrackPoints } from '@domain/tracks/trackOutliers';
import type { AppStore } from '@/store/appStore';
import { getRecord, getRecords } from '@/store/records';
import { measureTrack } from '@/trips/trackRecords';
import { joinNoteParts, type ImportedTrack } from '../parsing/entries';
import { truncateNote, type PlannedItems } from './importItems';

// A plotter appends to one track all season, and pauses it while switched off.
const MAX_GAP_MS = 6 * HOUR_MS;
const MIN_POINT_INTERVAL_MS = 5 * SECOND_MS;
// Keeps `encodedPoints` well below its maximum length.
const MAX_POINT_COUNT = 20_000;
const TRIPS_PER_STEP = 1;

type TrackSegment = ImportedTrack & { first: TimedPosition; last: TimedPosition };

/** Returns the parts of `track` between long gaps, without any that has a single point. */
function splitTrack(track: ImportedTrack): TrackSegment[] {
  const segments: TrackSegment[] = [];
  for (const point of sortTrackPoints(track.points)) {
    const segment = segments.at(-1);
    if (segment && point.timeMs - segment.last.timeMs <= MAX_GAP_MS) {
      segment.points.push(point);
      segment.last = point;
    } else {
      segments.push({ ...track, points: [point], first: point, last: point });
    }
  }
  return segments.filter(({ points }) => points.length > 1);
}

function downsampleSegment({ points, first, last }: TrackSegment): TimedPosition[] {
  const intervalMs = Math.max(
    MIN_POINT_INTERVAL_MS,
    (last.timeMs - first.timeMs) / MAX_POINT_COUNT,
  );
  const getIntervalIndex = (point?: TimedPosition) =>
    point && Math.floor(point.timeMs / intervalMs);
  return points.filter(
    (point, index) =>
      point === last || getIntervalIndex(point) !== getIntervalIndex(points[index - 1]),
  );
}

/** Plans one ended trip of the boat `boatId` for each segment of `tracks`. */
export function* planTrips(
  store: AppStore,
  plan: PlannedItems,
  tracks: readonly ImportedTrack[],
  boatId: string,
): Steps<void> {
  const createdAt = store.services.clock.getTimeMs();
  const knownTrips: { startAt: number; endAt?: number }[] = [...getRecords(store, 'trips')];

  function classifySegment(segment: TrackSegment): void {
    const { label, name, note, first, last } = segment;
    const id = `import_${first.timeMs}`;
    const hasOverlap = knownTrips.some(
      ({ startAt, endAt = startAt }) => startAt < last.timeMs && endAt > first.timeMs,
    );
    if (hasOverlap || getRecord(store, 'trips', id)) {
      plan.duplicates.push({ label, name, reason: 'Another trip covers the same time.' });
      return;
    }
    const fields = {
      boatId,
      state: 'ended' as const,
      startAt: first.timeMs,
      endAt: last.timeMs,
      endLat: last.lat,
      endLon: last.lon,
      notes: truncateNote(plan, joinNoteParts([name, note])),
      createdAt,
    };
    const points = downsampleSegment(segment);
    const track = {
      tripId: id,
      pointCount: points.length,
      distanceNm: measureTrack(points),
      encodedPoints: encodeTrack(points),
    };
    plan.items.push({ collection: 'trips', id, fields, track });
    knownTrips.push(fields);
  }

  yield* forEachInSteps(tracks.flatMap(splitTrack), classifySegment, TRIPS_PER_STEP);
}
