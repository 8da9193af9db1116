import { calculateSunEvents } from '@domain/astronomy/sunMoonEvents';
import { MINUTE_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import type { PlanEntry } from '@domain/records/collections';
import {
  addDays,
  getDayRange,
  getInstantMs,
  getLocalDate,
  getTimeOfDayMs,
} from '@domain/time/localDates';
import type { TimeRange } from '@domain/time/timeRange';
import { getLocationTimeZone } from '@domain/time/timeZones';
import { formatTimeRange } from './bestTimes/windowText';
import type { Visit } from './forecast/assessment';

export type PlanTime = Pick<PlanEntry, 'date' | 'windowStartMinute' | 'windowEndMinute'>;

export function getMinuteOfDay(timeMs: number, timeZone: string): number {
  return Math.floor(getTimeOfDayMs(timeMs, timeZone) / MINUTE_MS);
}

export function convertRangeToPlanTime({ startMs, endMs }: TimeRange, timeZone: string): PlanTime {
  return {
    date: getLocalDate(startMs, timeZone),
    windowStartMinute: getMinuteOfDay(startMs, timeZone),
    windowEndMinute: getMinuteOfDay(endMs, timeZone),
  };
}

/** Returns undefined for a plan that has no window. */
function getWindowRange(plan: PlanTime, timeZone: string): TimeRange | undefined {
  const { date, windowStartMinute: startMinute, windowEndMinute: endMinute } = plan;
  if (startMinute === undefined || endMinute === undefined) return undefined;
  const endDate = endMinute > startMinute ? date : addDays(date, 1);
  return {
    startMs: getInstantMs(date, startMinute * MINUTE_MS, timeZone),
    endMs: getInstantMs(endDate, endMinute * MINUTE_MS, timeZone),
  };
}

/** Returns text such as "6–9 am". A window is stored as clock times, so any zone gives the same. */
export function formatPlanWindow(plan: PlanTime): string | undefined {
  const range = getWindowRange(plan, 'UTC');
  return range && formatTimeRange(range, 'UTC');
}

function getDaylightRange({ lat, lon }: Position, day: TimeRange): TimeRange {
  const events = calculateSunEvents({ lat, lon, ...day });
  const startMs = events.find(({ kind }) => kind === 'sunrise')?.timeMs ?? day.startMs;
  const sunset = events.find(({ kind, timeMs }) => kind === 'sunset' && timeMs > startMs);
  return { startMs, endMs: sunset?.timeMs ?? day.endMs };
}

/** A plan with no window lasts from sunrise to sunset. */
export function getPlanVisit(plan: PlanTime, spot: Position): Visit {
  const timeZone = getLocationTimeZone(spot);
  const range =
    getWindowRange(plan, timeZone) ?? getDaylightRange(spot, getDayRange(plan.date, timeZone));
  return { site: spot, ...range };
}
