import type { LiveRecord, Trip } from '../records/collections';
import { getEngineValue, type Engine, type HoursValues } from './engines';

type TripTimes = Pick<Trip, 'boatId' | 'state' | 'startAt' | 'createdAt'>;

type MeterReadings = Pick<Trip, 'startHours' | 'endHours'>;

type LinkedRecords = {
  tracks: readonly LiveRecord<'tracks'>[];
  fuelPurchases: readonly LiveRecord<'fuelPurchases'>[];
};

export const CLEARED_FUEL_FIELDS = {
  fuelGal: undefined,
  fuelPrice: undefined,
  isPartialFill: undefined,
  fuelCoverage: undefined,
  fuelTripCount: undefined,
  fuelChecksum: undefined,
};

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
 * Returns the id of the purchase to which the fuel of a trip moves. The id is the link between
 * them, so the one write that adds the purchase also supersedes the trip's fuel.
 */
export function getTripPurchaseId(tripId: string): string {
  return `${tripId}-fuel`;
}

/**
 * Returns `trips` as they are shown and counted. One whose fuel has moved to a purchase has none.
 * One without `distanceNm`, as when a device without its points ended it, has that of its track.
 */
export function resolveTrips(
  trips: readonly Trip[],
  { tracks, fuelPurchases }: LinkedRecords,
): Trip[] {
  const distancesByTripId = new Map(tracks.map((track) => [track.tripId, track.distanceNm]));
  const purchaseIds = new Set(fuelPurchases.map(({ id }) => id));
  const applyTrackDistance = (trip: Trip) =>
    trip.distanceNm === undefined ? { ...trip, distanceNm: distancesByTripId.get(trip.id) } : trip;
  const omitMovedFuel = (trip: Trip) =>
    trip.fuelGal !== undefined && purchaseIds.has(getTripPurchaseId(trip.id))
      ? { ...trip, ...CLEARED_FUEL_FIELDS }
      : trip;
  return trips.map(applyTrackDistance).map(omitMovedFuel);
}
