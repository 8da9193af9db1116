import { HOUR_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { floorToMultiple } from '@domain/numbers';
import { joinText } from '@domain/text/joinText';
import { addDays, getDayRange, type LocalDate } from '@domain/time/localDates';
import { doRangesOverlap } from '@domain/time/timeRange';
import { formatHour } from '@domain/time/timeText';
import { listAdvisoryRanges, LOOKAHEAD_MS, type AdvisoryReport } from './advisories';
import { floorToStep, FORECAST_STEP_MS, listStepTimesMs } from './forecast';
import {
  getLimitStatus,
  listExceededVariables,
  type LimitResult,
  type Limits,
  type LimitStatus,
} from './limits';
import type { LocationTime } from './locationTime';
import type { MarinePoint } from './marinePoint';
import {
  combineWorstWeather,
  createWeatherLookup,
  FOG_TEXT,
  THUNDER_TEXT,
  type Weather,
} from './weather';

/**
 * Compares the forecast at `timeMs` with the user's limits. An advisory counts if it is in force
 * then, or begins before `endMs`.
 */
export type OutlookLookup = (timeMs: number, endMs?: number) => LimitResult;

export type DayOutlook = {
  date: LocalDate;
  /** One for each 3-hour step of the day. That of a step that has ended is undefined. */
  steps: (LimitResult | undefined)[];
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
  return (timeMs, endMs = timeMs + 1) => {
    const weather = findWorstWeather({ startMs: timeMs, endMs: timeMs });
    const hasAdvisory = advisoryRanges.some((range) =>
      doRangesOverlap(range, { startMs: timeMs, endMs }),
    );
    const status = getLimitStatus(weather, hasAdvisory, limits);
    return { status, weather, exceededVariables: listExceededVariables(weather, limits) };
  };
}

/** Returns an empty string for weather with neither thunder nor fog. */
export function formatThunderAndFog({ isThunderPossible, isFogPossible }: Weather): string {
  return joinText([isThunderPossible && THUNDER_TEXT, isFogPossible && FOG_TEXT]);
}

/** Returns what changes within `LOOKAHEAD_MS` after `timeMs`, such as "Over them by 2 pm". */
export function formatUpcomingChanges(
  getOutlook: OutlookLookup,
  timeMs: number,
  timeZone: string,
): string {
  const { status, weather } = getOutlook(timeMs);
  const hoursMs = Array.from(
    { length: LOOKAHEAD_MS / HOUR_MS },
    (_, index) => floorToMultiple(timeMs, HOUR_MS) + (index + 1) * HOUR_MS,
  );

  function formatFirstHour(text: string, isMatch: (outlook: LimitResult) => boolean) {
    const firstHourMs = hoursMs.find((hourMs) => isMatch(getOutlook(hourMs)));
    return firstHourMs !== undefined && `${text} by ${formatHour(firstHourMs, timeZone)}`;
  }

  return joinText([
    status === 'withinLimits' &&
      formatFirstHour('Over them', (hour) => hour.exceededVariables.length > 0),
    status === 'overLimit' &&
      formatFirstHour('Within them', (hour) => hour.status === 'withinLimits'),
    !weather.isThunderPossible &&
      formatFirstHour(THUNDER_TEXT, (hour) => hour.weather.isThunderPossible),
    !weather.isFogPossible && formatFirstHour(FOG_TEXT, (hour) => hour.weather.isFogPossible),
  ]);
}

export function listDayOutlooks(
  getOutlook: OutlookLookup,
  { nowMs, today, timeZone }: LocationTime,
): DayOutlook[] {
  return Array.from({ length: OUTLOOK_DAY_COUNT }, (_, dayIndex) => {
    const date = addDays(today, dayIndex);
    const steps = listStepTimesMs(getDayRange(date, timeZone)).map((stepMs) =>
      stepMs < floorToStep(nowMs)
        ? undefined
        : getOutlook(Math.max(stepMs, nowMs), stepMs + FORECAST_STEP_MS),
    );
    const worstWeather = steps.flatMap((step) => step?.weather ?? []).reduce(combineWorstWeather);
    return { date, steps, worstWeather };
  });
}

export function formatDayStatus({ steps }: DayOutlook): string {
  const hasStatus = (status: LimitStatus) => steps.some((step) => step?.status === status);
  if (hasStatus('advisory')) return 'with an advisory';
  if (!hasStatus('withinLimits')) {
    return hasStatus('overLimit') ? 'over your limits' : 'no forecast';
  }
  const isPartial = hasStatus('overLimit') || hasStatus('noForecast');
  return isPartial ? 'partly within your limits' : 'within your limits';
}
