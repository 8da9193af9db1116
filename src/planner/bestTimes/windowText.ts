import { joinText } from '@domain/text/joinText';
import { formatCount } from '@domain/text/numberText';
import { getLocalDate } from '@domain/time/localDates';
import type { TimeRange } from '@domain/time/timeRange';
import { formatHour, formatWeekday } from '@domain/time/timeText';
import { formatQuantity, type UnitSystem } from '@domain/units';
import { describeGusts } from '@/conditions/calculations/conditionsText';
import type { AssessedHour, HourStatus } from './assessHours';
import {
  calculateMaxReadings,
  LIMITED_VARIABLES,
  listExceededVariables,
  listMissingVariables,
  type LimitedVariable,
  type Limits,
} from './limits';
import { WINDOW_HOUR_COUNT, type FishingWindow } from './rankWindows';

export const UNCHECKED_ADVISORIES_TEXT = 'Advisories not checked';

/** Returns text such as "Sat 6–9 am" or "Sat 10 am–1 pm". */
export function formatWindowTime({ startMs, endMs }: TimeRange, timeZone: string): string {
  const startText = formatHour(startMs, timeZone);
  const endText = formatHour(endMs, timeZone);
  const [startHour, startPeriod] = startText.split(' ');
  const [, endPeriod] = endText.split(' ');
  const weekday = formatWeekday(getLocalDate(startMs, timeZone));
  return `${weekday} ${startPeriod === endPeriod ? startHour : startText}–${endText}`;
}

/** Returns text such as "incoming tide, major period, dawn". It can be empty. */
export function describeActivity({ hours }: FishingWindow): string {
  const reasons = [
    ...hours.map(({ movingTide }) => movingTide && `${movingTide} tide`),
    ...hours.map(({ solunarPeriod }) => solunarPeriod && `${solunarPeriod} period`),
    ...hours.map(({ light }) => (light === 'dawn' || light === 'dusk') && light),
  ];
  return joinText(reasons, ', ');
}

/** Returns the window's maximum readings, such as "8 kt, gusts 11, 1.0 ft". */
export function describeWeather({ hours }: FishingWindow, units: UnitSystem): string {
  const { windKt, gustKt, waveHeightFt } = calculateMaxReadings(hours);
  const wind = formatQuantity('windSpeed', windKt, units);
  const seas = formatQuantity('height', waveHeightFt, units);
  return joinText([wind, describeGusts(gustKt, units), seas], ', ');
}

export function describeWindow(window: FishingWindow, timeZone: string, units: UnitSystem): string {
  const reasons = joinText([describeActivity(window), describeWeather(window, units)], ', ');
  return `${formatWindowTime(window, timeZone)}: ${reasons}`;
}

function formatVariables(variables: LimitedVariable[]): string {
  return LIMITED_VARIABLES.filter((variable) => variables.includes(variable))
    .map(({ label }) => label.toLowerCase())
    .join(', ');
}

/** Accounts for every remaining hour of a week that has no window, with one line for each cause. */
export function listNoWindowReasons(hours: readonly AssessedHour[], limits: Limits): string[] {
  const filterHours = (status: HourStatus) => hours.filter((hour) => hour.status === status);
  const exceeded = filterHours('overLimit').flatMap((hour) => listExceededVariables(hour, limits));
  const missing = filterHours('noForecast').flatMap(listMissingVariables);
  const causes: [HourStatus, string][] = [
    ['advisory', 'under an advisory'],
    ['overLimit', `over your limits (${formatVariables(exceeded)})`],
    ['noForecast', `with no forecast (${formatVariables(missing)})`],
    ['withinLimits', `within your limits, but never ${WINDOW_HOUR_COUNT} in a row`],
  ];
  return causes.flatMap(([status, cause]) => {
    const hourCount = filterHours(status).length;
    return hourCount > 0 ? `${formatCount(hourCount, 'hour')} ${cause}` : [];
  });
}
