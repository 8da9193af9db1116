import { formatCount } from '@domain/numberText';
import { hasFuel, type TripFuel } from '@domain/fuelEfficiency';
import type { Trip } from '@domain/records/collections';
import { getLocalDate } from '@domain/time/localDates';
import { formatDateTime, formatDay, formatDuration, formatTime } from '@domain/time/timeText';
import { getTimeZoneAt, getZoneLabel } from '@domain/time/timeZones';
import type { Clock } from '@/services/system';

/** Returns the zone in which the trip ended, or the phone's if the trip has no position. */
export function getTripTimeZone({ endLat, endLon }: Trip, clock: Clock): string {
  if (endLat === undefined || endLon === undefined) return clock.getTimeZone();
  return getTimeZoneAt({ lat: endLat, lon: endLon });
}

export function formatTripDay(trip: Trip, clock: Clock): string {
  const timeZone = getTripTimeZone(trip, clock);
  return formatDay(getLocalDate(trip.startAt, timeZone), getLocalDate(clock.getTimeMs(), timeZone));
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
  if (trips.length === 1) return undefined;
  const tripCountText = formatCount(trips.length, 'trip');
  if (distanceNm === undefined || hours === undefined) {
    return `The fill-up covers ${tripCountText}. Each needs its distance and engine hours.`;
  }
  return `Averaged over ${tripCountText} on one fill-up. The cost is split by distance.`;
}
