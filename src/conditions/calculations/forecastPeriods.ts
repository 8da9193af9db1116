import type { MarineForecast } from '@domain/conditions/payloads';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/durations';
import { addDays, getInstantMs, getLocalDate, type LocalDate } from '@domain/time/localDates';
import { formatWeekday } from '@domain/time/timeText';
import type { ConditionsEntry } from '../cache/conditionsState';
import type { LocationTime } from './locationTime';

// A day period of the National Weather Service ends at 6 pm, and its night at 6 am the next day.
const DAY_END_MS = 18 * HOUR_MS;
const NIGHT_END_MS = 6 * HOUR_MS;

/** Applies to a forecast that names no day, such as that of a river bar. */
const UNDATED_DURATION_MS = DAY_MS;

// Matches "TODAY", "THIS EVENING", "SAT" and "SATURDAY NIGHT", and captures the weekday's start.
const PERIOD_PATTERN =
  /\b(?:TODAY|TONIGHT|OVERNIGHT|THIS (?:MORNING|AFTERNOON|EVENING)|(SUN|MON|TUE|WED|THU|FRI|SAT)(?:[A-Z]{0,3}DAY)?(?: NIGHT| EVENING)?)\b/g;
const NIGHT_PATTERN = /NIGHT|EVENING/;
const PRESENT_NIGHT_PATTERN = /^(REST OF |LATE )?(TONIGHT|OVERNIGHT)$/i;

const HEADLINE_END_PATTERN = /^.*\b(?:UNTIL|THROUGH|TO|EXPIRES? AT) (.+)$/;
const CLOCK_TIME_PATTERN = /^(\d\d??)(?::?(\d\d))? ([AP])M ([A-Z]+)/;

const UTC_OFFSETS_HOURS: Record<string, number> = {
  AST: -4,
  EDT: -4,
  EST: -5,
  CDT: -5,
  CST: -6,
  PDT: -7,
  PST: -8,
  AKDT: -8,
  AKST: -9,
  HST: -10,
  SST: -11,
  CHST: 10,
};

type Period = { date: LocalDate; isNight: boolean };

/** Finds the last period that uppercase `text` names. A weekday is the first from `startDate` on. */
function findLastPeriod(text: string, startDate: LocalDate): Period | undefined {
  const match = [...text.matchAll(PERIOD_PATTERN)].at(-1);
  if (!match) return undefined;
  const [name, weekday] = match;
  let date = startDate;
  while (weekday && formatWeekday(date).toUpperCase() !== weekday) date = addDays(date, 1);
  return { date, isNight: NIGHT_PATTERN.test(name) };
}

function getPeriodEndMs({ date, isNight }: Period, timeZone: string): number {
  return isNight
    ? getInstantMs(addDays(date, 1), NIGHT_END_MS, timeZone)
    : getInstantMs(date, DAY_END_MS, timeZone);
}

/** Returns undefined for each name that has no day, such as "REMARKS" or "CHRISTMAS DAY". */
function listPeriodEndsMs(names: string[], issuedAt: number, timeZone: string) {
  let date = getLocalDate(issuedAt, timeZone);
  const morningMs = getInstantMs(date, NIGHT_END_MS, timeZone);
  return names.map((name, index) => {
    const period = findLastPeriod(name.toUpperCase(), date);
    if (!period) return undefined;
    // In a forecast issued after midnight, a leading "TONIGHT" is the night in progress.
    if (index === 0 && issuedAt < morningMs && PRESENT_NIGHT_PATTERN.test(name)) return morningMs;
    date = period.date;
    return getPeriodEndMs(period, timeZone);
  });
}

/** Omits the periods that have passed, whose "Today" and "Tonight" would be misread. */
export function listRemainingPeriods(
  { issuedAt, payload: { periods } }: ConditionsEntry<MarineForecast>,
  { nowMs, timeZone }: Pick<LocationTime, 'nowMs' | 'timeZone'>,
): MarineForecast['periods'] {
  const names = periods.map(({ name }) => name);
  const endsMs = listPeriodEndsMs(names, issuedAt, timeZone);
  const lastEndMs = endsMs.findLast((endMs) => endMs !== undefined);
  return periods.filter((_, index) => {
    const nextEndMs = endsMs.slice(index).find((endMs) => endMs !== undefined);
    return nowMs < (nextEndMs ?? lastEndMs ?? issuedAt + UNDATED_DURATION_MS);
  });
}

/**
 * Parses an end such as "UNTIL 10 PM PST THIS EVENING" or "THROUGH SUNDAY MORNING". With no clock
 * time, it is the end of that day or night. Returns undefined if `headline` states no end.
 */
export function parseHeadlineEndMs(
  headline: string,
  issuedAt: number,
  timeZone: string,
): number | undefined {
  const endText = HEADLINE_END_PATTERN.exec(headline.toUpperCase())?.[1] ?? '';
  const period = findLastPeriod(endText, getLocalDate(issuedAt, timeZone));
  if (!period) return undefined;

  const [, hour, minute = 0, meridiem, zoneName = ''] = CLOCK_TIME_PATTERN.exec(endText) ?? [];
  const offsetHours = UTC_OFFSETS_HOURS[zoneName];
  if (offsetHours === undefined) return getPeriodEndMs(period, timeZone);
  const date = period.isNight && meridiem === 'A' ? addDays(period.date, 1) : period.date;
  const utcHour = (Number(hour) % 12) + (meridiem === 'P' ? 12 : 0) - offsetHours;
  return Date.parse(date) + utcHour * HOUR_MS + Number(minute) * MINUTE_MS;
}
