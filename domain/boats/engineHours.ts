import { roundToDigits } from '../numbers';
import type { Boat, Trip } from '../records/collections';
import { formatQuantity } from '../units';
import { calculateTripHours, getEndedTrips } from './tripLog';

const FRACTION_DIGIT_COUNT = 6;

type MeterReading = Pick<Boat, 'id' | 'engineHours' | 'engineHoursReadAt'>;

type MeteredTrip = Pick<
  Trip,
  'boatId' | 'state' | 'startAt' | 'endAt' | 'startHours' | 'endHours' | 'createdAt'
>;

/** Removes floating-point error: 128.2 - 28.2 is 99.99999999999999, short of a 100 h service. */
export function roundHours(hours: number): number {
  return roundToDigits(hours, FRACTION_DIGIT_COUNT);
}

/** Hours read the same in both unit systems. */
export function formatHours(hours: number | undefined): string {
  return formatQuantity('engineHours', hours, 'imperial');
}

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
  return roundHours(totalHours);
}
