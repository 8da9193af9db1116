import { formatHours } from '@domain/boats/engineHours';
import type { Engine } from '@domain/boats/engines';
import { hasFuel, type FuelTotals } from '@domain/boats/fuelEfficiency';
import { getTripReadings } from '@domain/boats/tripLog';
import type { Trip } from '@domain/records/collections';
import { formatCount } from '@domain/text/numberText';
import { getLocalDate } from '@domain/time/localDates';
import {
  formatDateTime,
  formatDay,
  formatDuration,
  formatInstantDate,
  formatTime,
} from '@domain/time/timeText';
import { getLocationTimeZone, getZoneLabel } from '@domain/time/timeZones';
import { prefixEngineName } from '@/boats/boatText';
import type { PhoneTime } from '@/ui/hooks/useNow';

/** Returns the zone in which the trip ended, or the phone's if the trip has no position. */
export function getTripTimeZone({ endLat, endLon }: Trip, phoneTimeZone: string): string {
  if (endLat === undefined || endLon === undefined) return phoneTimeZone;
  return getLocationTimeZone({ lat: endLat, lon: endLon });
}

export function formatTripDay(trip: Trip, phoneTime: PhoneTime): string {
  const timeZone = getTripTimeZone(trip, phoneTime.timeZone);
  return formatDay(getLocalDate(trip.startAt, timeZone), getLocalDate(phoneTime.nowMs, timeZone));
}

/** Returns text such as "Jan 9, 2027". Unlike "Today", it fits inside a sentence. */
export function formatTripDate(trip: Trip, phoneTimeZone: string): string {
  return formatInstantDate(trip.startAt, getTripTimeZone(trip, phoneTimeZone));
}

/** Returns text such as "6:05 am – 2:30 pm". An end on a later day includes its date. */
export function formatTripTimes(trip: Trip, phoneTime: PhoneTime): string {
  const { startAt, endAt = startAt } = trip;
  const timeZone = getTripTimeZone(trip, phoneTime.timeZone);
  const isSameDay = getLocalDate(startAt, timeZone) === getLocalDate(endAt, timeZone);
  const endText = isSameDay
    ? formatTime(endAt, timeZone)
    : formatDateTime(endAt, timeZone, phoneTime.nowMs);
  const zoneLabel = getZoneLabel(endAt, timeZone, phoneTime.timeZone);
  return [formatTime(startAt, timeZone), '–', endText, zoneLabel].filter(Boolean).join(' ');
}

export function formatTripDuration({ startAt, endAt }: Trip): string {
  return formatDuration(endAt === undefined ? undefined : endAt - startAt);
}

function formatEngineReadings(trip: Trip, engine: Engine): string | undefined {
  const { startHours, endHours } = getTripReadings(trip, engine);
  const startText = formatHours(startHours);
  if (endHours === undefined) return startHours === undefined ? undefined : `${startText} at start`;
  const endText = formatHours(endHours);
  return startHours === undefined ? `${endText} at end` : `${startText} to ${endText}`;
}

/** Returns text such as "100 h to 104 h" for each of `engines` that has a reading. */
export function formatMeterReadings(trip: Trip, engines: readonly Engine[]): string[] {
  return engines.flatMap((engine) => {
    const text = formatEngineReadings(trip, engine);
    return text ? prefixEngineName(engine, text) : [];
  });
}

/** Says what the efficiency of a trip is based on, or what it lacks. */
export function formatFuelNote(
  trip: Pick<Trip, 'fuelGal' | 'fuelTripCount'>,
  fillUp: FuelTotals | undefined,
): string | undefined {
  if (hasFuel(trip) && trip.fuelTripCount === 0) {
    return 'This fuel is left out of economy and range.';
  }
  if (!fillUp) {
    return hasFuel(trip)
      ? 'A partial fill counts toward the next full one.'
      : 'Enter the fuel when you fill up. One fill-up can cover several trips.';
  }
  const { trips, distanceNm, hours } = fillUp;
  const isComplete = distanceNm !== undefined && hours !== undefined;
  if (trips.length === 1)
    return isComplete ? undefined : 'Economy needs the distance, and burn rate the engine hours.';
  const tripCountText = formatCount(trips.length, 'trip');
  if (!isComplete) {
    return `The fill-up covers ${tripCountText}. Each needs its distance and engine hours.`;
  }
  return `Averaged over ${tripCountText} on one fill-up. The cost is split by distance.`;
}
