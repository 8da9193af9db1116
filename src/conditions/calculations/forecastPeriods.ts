import type { MarineForecast } from '@domain/conditions/payloads';
import { HOUR_MS } from '@domain/durations';
import { getLocalDate } from '@domain/time/localDates';
import { formatWeekday } from '@domain/time/timeText';
import type { ConditionsEntry } from '../cache/conditionsState';
import type { LocationTime } from './locationTime';

/** A night period of the National Weather Service lasts until this time of the next day. */
const NIGHT_END_MS = 6 * HOUR_MS;

/**
 * Omits the periods of earlier days, whose "Today" and "Tonight" would be misread. Keeps every
 * period if none has the name of the present one.
 */
export function listRemainingPeriods(
  { issuedAt, payload: { periods } }: ConditionsEntry<MarineForecast>,
  { nowMs, today, timeZone }: LocationTime,
): MarineForecast['periods'] {
  const issueDate = getLocalDate(issuedAt, timeZone);
  if (today <= issueDate) return periods;

  const periodDate = getLocalDate(nowMs - NIGHT_END_MS, timeZone);
  const prefix = periodDate === issueDate ? '' : formatWeekday(periodDate);
  const namePattern = new RegExp(periodDate === today ? `^${prefix}` : `^${prefix}.*night`, 'i');
  const presentIndex = periods.findIndex(({ name }) => namePattern.test(name));
  return periods.slice(Math.max(presentIndex, 0));
}
