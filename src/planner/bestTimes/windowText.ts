import { capitalizeText } from '@domain/text/capitalizeText';
import { joinText } from '@domain/text/joinText';
import { formatCount, formatNumber } from '@domain/text/numberText';
import { getLocalDate } from '@domain/time/localDates';
import type { TimeRange } from '@domain/time/timeRange';
import { formatTime, formatWeekday } from '@domain/time/timeText';
import {
  formatVariables,
  listExceededVariables,
  listMissingVariables,
  type Limits,
} from '@/conditions/calculations/limits';
import type { AssessedHour, HourStatus } from './assessHours';
import type { LogPattern } from './logPatterns';
import { WINDOW_HOUR_COUNT, type FishingWindow } from './rankWindows';

/** Returns text such as "6–9 am" or "10:30 am–1 pm". */
export function formatTimeRange({ startMs, endMs }: TimeRange, timeZone: string): string {
  const startText = formatTime(startMs, timeZone).replace(':00', '');
  const endText = formatTime(endMs, timeZone).replace(':00', '');
  const [startClock, startPeriod] = startText.split(' ');
  const [, endPeriod] = endText.split(' ');
  const isSameDay = getLocalDate(startMs, timeZone) === getLocalDate(endMs, timeZone);
  return `${isSameDay && startPeriod === endPeriod ? startClock : startText}–${endText}`;
}

/** Returns text such as "Sat 6–9 am". */
export function formatWindowTime(range: TimeRange, timeZone: string): string {
  const weekday = formatWeekday(getLocalDate(range.startMs, timeZone));
  return `${weekday} ${formatTimeRange(range, timeZone)}`;
}

/** Returns text such as "Rising tide, like 48 of your 73 fish". */
function formatPattern({ label, matchCount, catchCount }: LogPattern): string {
  return `${label}, like ${formatNumber(matchCount)} of your ${formatNumber(catchCount)} fish`;
}

/** Returns a line for each pattern, then one such as "Major solunar period, dawn". */
export function formatWindowReasons({ hours, patterns }: FishingWindow): string {
  const generalReasons = [
    ...hours.map(({ movingTide }) => movingTide && `${movingTide} tide`),
    ...hours.map(({ solunarPeriod }) => solunarPeriod && `${solunarPeriod} solunar period`),
    ...hours.map(({ light }) => (light === 'dawn' || light === 'dusk') && light),
  ];
  const generalText = capitalizeText(joinText(generalReasons, ', '));
  return joinText([...patterns.map(formatPattern), generalText], '\n') || 'Within your limits';
}

/** Returns the word for an hour that cannot be recommended, such as "Gusts". */
export function formatExclusion(
  { status, weather }: Pick<AssessedHour, 'status' | 'weather'>,
  limits: Limits,
) {
  if (status === 'advisory') return 'Advisory';
  if (status === 'noForecast') return 'No forecast';
  return status === 'overLimit' ? listExceededVariables(weather, limits)[0]?.label : undefined;
}

/** Accounts for every remaining hour of a week that has no window, with one line for each cause. */
export function listNoWindowReasons(hours: readonly AssessedHour[], limits: Limits): string[] {
  const listWeather = (status: HourStatus) =>
    hours.filter((hour) => hour.status === status).map(({ weather }) => weather);
  const exceeded = listWeather('overLimit').flatMap((item) => listExceededVariables(item, limits));
  const missingText = formatVariables(listWeather('noForecast').flatMap(listMissingVariables));
  const causes: [HourStatus, string][] = [
    ['advisory', 'under an advisory'],
    ['overLimit', `over your limits (${formatVariables(exceeded)})`],
    ['noForecast', missingText ? `with no forecast (${missingText})` : 'with no forecast'],
    ['withinLimits', `within your limits, but never ${WINDOW_HOUR_COUNT} in a row`],
  ];
  return causes.flatMap(([status, cause]) => {
    const hourCount = listWeather(status).length;
    return hourCount > 0 ? `${formatCount(hourCount, 'hour')} ${cause}` : [];
  });
}
