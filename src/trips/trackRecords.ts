import type { TimedPosition } from '@domain/geo';
import type { Trip } from '@domain/records/collections';
import { MAX_TRIP_DISTANCE_NM } from '@domain/records/trips';
import { decodeTrack, encodeTrack } from '@domain/tracks/trackCodec';
import { calculateTrackDistanceNm } from '@domain/tracks/trackDistance';
import { trimTrack } from '@domain/tracks/trackParts';
import type { AppStore } from '@/store/appStore';
import { loadLargeField } from '@/store/loadLargeField';
import { saveRecord } from '@/store/records';

/** Returns the distance to 0.01 nm, or undefined if `points` do not determine a valid one. */
export function measureTrack(points: readonly TimedPosition[]): number | undefined {
  if (points.length < 2) return undefined;
  const distanceNm = Number(calculateTrackDistanceNm(points).toFixed(2));
  return distanceNm <= MAX_TRIP_DISTANCE_NM ? distanceNm : undefined;
}

export function saveTrack(
  store: AppStore,
  tripId: string,
  points: readonly TimedPosition[],
): Promise<void> {
  return saveRecord(store, 'tracks', tripId, {
    tripId,
    pointCount: points.length,
    distanceNm: measureTrack(points),
    encodedPoints: encodeTrack(points),
  });
}

/** Resolves to no points if the trip has no track. A corrupt track is fetched again. */
export async function loadTrack(store: AppStore, tripId: string): Promise<TimedPosition[]> {
  return (await loadLargeField(store, 'tracks', tripId, decodeTrack)) ?? [];
}

/** Like `loadTrack`, without the points that the user trimmed off. */
export async function loadTrimmedTrack(store: AppStore, trip: Trip): Promise<TimedPosition[]> {
  return trimTrack(await loadTrack(store, trip.id), trip.trackEndAt);
}
