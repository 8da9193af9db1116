import { DAY_MS } from '../durations';
import { floorToMultiple } from '../numbers';
import type { TimeRange } from './timeRange';
import { getUtcOffsetMs } from './timeZones';

/** A calendar date with no time zone, as YYYY-MM-DD. String order is chronological order. */
export type LocalDate = string;

// `toISOString` dominates the cost of grouping a long log by day.
const datesByDayIndex = new Map<number, LocalDate>();

function getUtcDate(timeMs: number): LocalDate {
  const dayIndex = Math.floor(timeMs / DAY_MS);
  let date = datesByDayIndex.get(dayIndex);
  if (!date) {
    date = new Date(timeMs).toISOString().slice(0, 10);
    datesByDayIndex.set(dayIndex, date);
  }
  return date;
}

export function getLocalDate(timeMs: number, timeZone: string): LocalDate {
  return getUtcDate(timeMs + getUtcOffsetMs(timeMs, timeZone));
}

/** Returns the wall-clock time as milliseconds after 00:00. */
export function getTimeOfDayMs(timeMs: number, timeZone: string): number {
  const wallClockMs = timeMs + getUtcOffsetMs(timeMs, timeZone);
  return wallClockMs - floorToMultiple(wallClockMs, DAY_MS);
}

/**
 * Returns the instant at which clocks in `timeZone` show `timeOfDayMs` on `date`. At an offset
 * change, a repeated time resolves to its first occurrence and a skipped time moves forward.
 */
export function getInstantMs(date: LocalDate, timeOfDayMs: number, timeZone: string): number {
  const wallClockMs = Date.parse(date) + timeOfDayMs;
  const earlierOffsetMs = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffsetMs = getUtcOffsetMs(wallClockMs + DAY_MS, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getUtcOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? earlierOffsetMs);
}

export function getStartOfDayMs(date: LocalDate, timeZone: string): number {
  return getInstantMs(date, 0, timeZone);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** The result is negative if `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns `dayCount` local days, beginning with `date`. */
export function getDayRange(date: LocalDate, timeZone: string, dayCount = 1): TimeRange {
  return {
    startMs: getStartOfDayMs(date, timeZone),
    endMs: getStartOfDayMs(addDays(date, dayCount), timeZone),
  };
}
