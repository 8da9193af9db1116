import type { LiveRecord, Trip } from './records/collections';

type TripTimes = Pick<Trip, 'boatId' | 'state' | 'startAt' | 'createdAt'>;

/** Returns the ended trips of the boat `boatId`, oldest first. */
export function getEndedTrips<Item extends TripTimes>(
  boatId: string,
  trips: readonly Item[],
): Item[] {
  return trips
    .filter((trip) => trip.boatId === boatId && trip.state === 'ended')
    .sort((first, second) => first.startAt - second.startAt || first.createdAt - second.createdAt);
}

export function calculateTripHours({
  startHours,
  endHours,
}: Pick<Trip, 'startHours' | 'endHours'>): number | undefined {
  return startHours === undefined || endHours === undefined ? undefined : endHours - startHours;
}

/**
 * Gives each trip that has no `distanceNm` that of its track. A trip that another device ended has
 * none, because only the recording device had the points.
 */
export function applyTrackDistances(
  trips: readonly Trip[],
  tracks: readonly LiveRecord<'tracks'>[],
): Trip[] {
  const distancesByTripId = new Map(tracks.map((track) => [track.tripId, track.distanceNm]));
  return trips.map((trip) =>
    trip.distanceNm === undefined ? { ...trip, distanceNm: distancesByTripId.get(trip.id) } : trip,
  );
}
