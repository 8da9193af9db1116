import type { TimedPosition } from '../geo';
import type { Boat, Trip } from '../records/collections';
import { getEndedTrips } from './tripLog';

export type BoatLocation = TimedPosition & { source: 'pin' | 'gps' | 'tripEnd' };

function isComplete(location: Partial<BoatLocation>): location is BoatLocation {
  return location.lat !== undefined && location.lon !== undefined && location.timeMs !== undefined;
}

/** Returns the latest of the position that the user set and the end positions of the boat's trips. */
export function findBoatLocation(boat: Boat, trips: readonly Trip[]): BoatLocation | undefined {
  const tripLocations = getEndedTrips(boat.id, trips).map((trip): Partial<BoatLocation> => ({
    lat: trip.endLat,
    lon: trip.endLon,
    timeMs: trip.endAt,
    source: 'tripEnd',
  }));
  const userLocation: Partial<BoatLocation> = {
    lat: boat.lastLat,
    lon: boat.lastLon,
    timeMs: boat.lastLocatedAt,
    source: boat.lastLocationSource ?? 'pin',
  };
  return [userLocation, ...tripLocations]
    .filter(isComplete)
    .sort((first, second) => second.timeMs - first.timeMs)[0];
}
