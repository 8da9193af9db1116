import { HOUR_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { floorToMultiple } from '@domain/numbers';
import { addDays, getDayRange, type LocalDate } from '@domain/time/localDates';
import { isInRange } from '@domain/time/timeRange';
import { LOOKAHEAD_MS, type AdvisoryReport } from './advisories';
import { listAdvisoryRanges } from './advisoryRanges';
import { floorToStep, listStepTimesMs } from './forecast';
import { getLimitStatus, type Limits, type LimitStatus } from './limits';
import type { LocationTime } from './locationTime';
import type { MarinePoint } from './marinePoint';
import { combineWorstWeather, createWeatherLookup, type Weather } from './weather';

/** The forecast and the advisories at one instant, against the user's limits. */
export type Outlook = { timeMs: number; status: LimitStatus; weather: Weather };

export type OutlookLookup = (timeMs: number) => Outlook;

export type DayOutlook = {
  date: LocalDate;
  /** One for each 3-hour step of the day. That of a step that has ended is undefined. */
  steps: (Outlook | undefined)[];
  /** The highest values of what remains of the day. */
  worstWeather: Weather;
};

/** The map's slider ends seven days from now, which is on the eighth local day. */
const OUTLOOK_DAY_COUNT = 8;

export function createOutlookLookup(
  position: Position,
  point: MarinePoint,
  reports: readonly AdvisoryReport[],
  limits: Limits,
): OutlookLookup {
  const findWorstWeather = createWeatherLookup(position, point);
  const advisoryRanges = reports.flatMap(listAdvisoryRanges);
  return (timeMs) => {
    const weather = findWorstWeather({ startMs: timeMs, endMs: timeMs });
    const hasAdvisory = advisoryRanges.some((range) => isInRange(timeMs, range));
    return { timeMs, weather, status: getLimitStatus(weather, hasAdvisory, limits) };
  };
}

/** Finds the first whole hour within `LOOKAHEAD_MS` after `timeMs` that has `status`. */
export function findNextHourMs(
  getOutlook: OutlookLookup,
  timeMs: number,
  status: LimitStatus,
): number | undefined {
  const firstHourMs = floorToMultiple(timeMs, HOUR_MS) + HOUR_MS;
  for (let hourMs = firstHourMs; hourMs <= timeMs + LOOKAHEAD_MS; hourMs += HOUR_MS) {
    if (getOutlook(hourMs).status === status) return hourMs;
  }
  return undefined;
}

export function listDayOutlooks(
  getOutlook: OutlookLookup,
  { nowMs, today, timeZone }: LocationTime,
): DayOutlook[] {
  return Array.from({ length: OUTLOOK_DAY_COUNT }, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    const steps = listStepTimesMs(getDayRange(date, timeZone)).map((stepMs) =>
      stepMs < floorToStep(nowMs) ? undefined : getOutlook(Math.max(stepMs, nowMs)),
    );
    const worstWeather = steps.flatMap((step) => step?.weather ?? []).reduce(combineWorstWeather);
    return { date, steps, worstWeather };
  });
}
