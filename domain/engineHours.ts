import type { Boat, Trip } from './records/collections';
import { calculateTripHours, getEndedTrips } from './tripLog';

// Removes floating-point error, which would leave 130 h just short of a service due at 130 h.
const FRACTION_DIGIT_COUNT = 6;

type MeterReading = Pick<Boat, 'id' | 'engineHours' | 'engineHoursReadAt'>;

type MeteredTrip = Pick<
  Trip,
  'boatId' | 'state' | 'startAt' | 'endAt' | 'startHours' | 'endHours' | 'createdAt'
>;

function applyTrip(hours: number, trip: MeteredTrip, reading: MeterReading): number {
  const { endHours, endAt = trip.startAt } = trip;
  if (endHours === undefined) return hours;
  const hasEndedBeforeReading = endAt <= reading.engineHoursReadAt;

  if (trip.createdAt < reading.engineHoursReadAt) {
    // A reading typed during a trip already includes an unknown part of that trip's hours.
    return hasEndedBeforeReading ? hours : Math.max(hours, endHours);
  }
  if (hasEndedBeforeReading && endHours <= reading.engineHours) return hours;
  return Math.max(hours + (calculateTripHours(trip) ?? 0), endHours);
}

/** Advances the boat's last typed reading by its later trips. Ignores other boats' `trips`. */
export function calculateEngineHours(boat: MeterReading, trips: readonly MeteredTrip[]): number {
  const totalHours = getEndedTrips(boat.id, trips).reduce(
    (hours, trip) => applyTrip(hours, trip, boat),
    boat.engineHours,
  );
  return Number(totalHours.toFixed(FRACTION_DIGIT_COUNT));
}
