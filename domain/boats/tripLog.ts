import type { LiveRecord, Trip } from '../records/collections';
import { getEngineValue, type Engine, type HoursValues } from './engines';

type TripTimes = Pick<Trip, 'boatId' | 'state' | 'startAt' | 'createdAt'>;

type MeterReadings = Pick<Trip, 'startHours' | 'endHours'>;

/** Returns the ended trips of the boat `boatId`, oldest first. */
export function getEndedTrips<Item extends TripTimes>(
  boatId: string | undefined,
  trips: readonly Item[],
): Item[] {
  return trips
    .filter((trip) => trip.boatId === boatId && trip.state === 'ended')
    .sort((first, second) => first.startAt - second.startAt || first.createdAt - second.createdAt);
}

export function getTripReadings(trip: HoursValues, engine: Engine): MeterReadings {
  return {
    startHours: getEngineValue(trip, 'startHours', engine),
    endHours: getEngineValue(trip, 'endHours', engine),
  };
}

/** Returns the longest time that any of `engines` ran during `trip`. */
export function calculateTripHours(
  trip: HoursValues,
  engines: readonly Engine[],
): number | undefined {
  let maxHours: number | undefined;
  for (const engine of engines) {
    const { startHours, endHours } = getTripReadings(trip, engine);
    if (startHours === undefined || endHours === undefined) continue;
    maxHours = Math.max(maxHours ?? 0, endHours - startHours);
  }
  return maxHours;
}

/** True if two trips share engine time. A trip with a missing reading shares none. */
export function hasHoursOverlap(first: MeterReadings, second: MeterReadings): boolean {
  const startHours = Math.max(first.startHours ?? Infinity, second.startHours ?? Infinity);
  return startHours < Math.min(first.endHours ?? 0, second.endHours ?? 0);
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
