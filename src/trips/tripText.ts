import { formatHours } from '@domain/boats/engineHours';
import { hasFuel, type TripFuel } from '@domain/boats/fuelEfficiency';
import type { Trip } from '@domain/records/collections';
import { formatCount } from '@domain/text/numberText';
import { getLocalDate } from '@domain/time/localDates';
import {
  formatDate,
  formatDateTime,
  formatDay,
  formatDuration,
  formatTime,
} from '@domain/time/timeText';
import { getLocationTimeZone, getZoneLabel } from '@domain/time/timeZones';
import type { Clock } from '@/services/system';

/** Returns the zone in which the trip ended, or the phone's if the trip has no position. */
export function getTripTimeZone({ endLat, endLon }: Trip, clock: Clock): string {
  if (endLat === undefined || endLon === undefined) return clock.getTimeZone();
  return getLocationTimeZone({ lat: endLat, lon: endLon });
}

export function formatTripDay(trip: Trip, clock: Clock): string {
  const timeZone = getTripTimeZone(trip, clock);
  return formatDay(getLocalDate(trip.startAt, timeZone), getLocalDate(clock.getTimeMs(), timeZone));
}

/** Returns text such as "Jan 9, 2027". Unlike "Today", it fits inside a sentence. */
export function formatTripDate(trip: Trip, clock: Clock): string {
  return formatDate(getLocalDate(trip.startAt, getTripTimeZone(trip, clock)));
}

/** Returns text such as "6:05 am – 2:30 pm". An end on a later day includes its date. */
export function formatTripTimes(trip: Trip, clock: Clock): string {
  const { startAt, endAt = startAt } = trip;
  const timeZone = getTripTimeZone(trip, clock);
  const isSameDay = getLocalDate(startAt, timeZone) === getLocalDate(endAt, timeZone);
  const endText = isSameDay
    ? formatTime(endAt, timeZone)
    : formatDateTime(endAt, timeZone, clock.getTimeMs());
  const zoneLabel = getZoneLabel(endAt, timeZone, clock.getTimeZone());
  return [formatTime(startAt, timeZone), '–', endText, zoneLabel].filter(Boolean).join(' ');
}

export function formatTripDuration({ startAt, endAt }: Trip): string {
  return formatDuration(endAt === undefined ? undefined : endAt - startAt);
}

/** Returns text such as "100 h to 104 h", or undefined if the trip has neither reading. */
export function formatMeterReadings({ startHours, endHours }: Trip): string | undefined {
  if (endHours === undefined)
    return startHours === undefined ? undefined : `Started at ${formatHours(startHours)}`;
  if (startHours === undefined) return `Ended at ${formatHours(endHours)}`;
  return `${formatHours(startHours)} to ${formatHours(endHours)}`;
}

/** Says what the efficiency of a trip is based on, or what it lacks. */
export function describeTripFuel(
  trip: Pick<Trip, 'fuelGal'>,
  fuel: TripFuel | undefined,
): string | undefined {
  if (!fuel) {
    return hasFuel(trip)
      ? 'A partial fill counts toward the next full one.'
      : 'Enter the fuel when you fill up. One fill-up can cover several trips.';
  }
  const { trips, distanceNm, hours } = fuel.fillUp;
  const isComplete = distanceNm !== undefined && hours !== undefined;
  if (trips.length === 1)
    return isComplete ? undefined : 'Economy needs the distance, and burn rate the engine hours.';
  const tripCountText = formatCount(trips.length, 'trip');
  if (!isComplete) {
    return `The fill-up covers ${tripCountText}. Each needs its distance and engine hours.`;
  }
  return `Averaged over ${tripCountText} on one fill-up. The cost is split by distance.`;
}
