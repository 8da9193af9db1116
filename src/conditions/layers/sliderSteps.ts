import { clampNumber } from '@domain/numbers';
import { joinText } from '@domain/text/joinText';
import { getLocalDate } from '@domain/time/localDates';
import { formatHour, formatMonthDay, formatWeekday } from '@domain/time/timeText';
import { getZoneLabel } from '@domain/time/timeZones';
import { floorToStep, FORECAST_DURATION_MS, FORECAST_STEP_MS } from '../calculations/forecast';
import type { LocationTime } from '../calculations/locationTime';

export const LAST_STEP_INDEX = FORECAST_DURATION_MS / FORECAST_STEP_MS;

/** Step 0 is the present, as in Spot Detail. The others are the model's 3-hour steps. */
export function getStepTimeMs(stepIndex: number, nowMs: number): number {
  return stepIndex === 0 ? nowMs : floorToStep(nowMs) + stepIndex * FORECAST_STEP_MS;
}

/** A time that has passed gives step 0. */
export function getStepIndex(timeMs: number, nowMs: number): number {
  const stepIndex = Math.floor((timeMs - floorToStep(nowMs)) / FORECAST_STEP_MS);
  return clampNumber(stepIndex, 0, LAST_STEP_INDEX);
}

/** Returns text such as "Now", "Today, 4 pm" or "Sat Jan 9, 4 pm EST". */
export function formatStep(stepIndex: number, time: LocationTime): string {
  if (stepIndex === 0) return 'Now';
  const { nowMs, today, timeZone, phoneTimeZone } = time;
  const timeMs = getStepTimeMs(stepIndex, nowMs);
  const date = getLocalDate(timeMs, timeZone);
  const day = date === today ? 'Today' : `${formatWeekday(date)} ${formatMonthDay(date)}`;
  const zoneLabel = getZoneLabel(timeMs, timeZone, phoneTimeZone);
  return joinText([`${day},`, formatHour(timeMs, timeZone), zoneLabel], ' ');
}

/** Lists the local days along the slider, each with the number of steps that start in it. */
export function listSliderDays({ nowMs, timeZone }: LocationTime) {
  const dates = Array.from({ length: LAST_STEP_INDEX }, (_, stepIndex) =>
    getLocalDate(getStepTimeMs(stepIndex, nowMs), timeZone),
  );
  return [...new Set(dates)].map((date) => ({
    date,
    initial: formatWeekday(date).charAt(0),
    stepCount: dates.filter((stepDate) => stepDate === date).length,
  }));
}
