import { joinText } from '@domain/text/joinText';
import { formatCount } from '@domain/text/numberText';
import { getLocalDate, type LocalDate } from '@domain/time/localDates';
import { formatWeekday } from '@domain/time/timeText';
import { formatQuantity, type UnitSystem } from '@domain/units';
import { calculateRange } from '@/ui/charts/chartGeometry';
import type { AssessedHour } from './assessHours';
import { groupRuns } from './groupRuns';
import { LIMITED_VARIABLES, type LimitedVariable } from './limits';

export type ChartDay = { date: LocalDate; hours: AssessedHour[] };

export function groupByDay(hours: readonly AssessedHour[], timeZone: string): ChartDay[] {
  const runs = groupRuns(hours, ({ startMs }) => getLocalDate(startMs, timeZone));
  return runs.map(({ value, items }) => ({ date: value, hours: items }));
}

/** Returns the highest available reading of the day's remaining hours. */
export function findDayMaximum(day: ChartDay, name: LimitedVariable['name']): number | undefined {
  const remainingHours = day.hours.filter(({ status }) => status !== 'past');
  return calculateRange(remainingHours.map((hour) => hour[name] ?? NaN))?.max;
}

/** Returns what a screen reader says for one column of the chart. */
export function describeDay(day: ChartDay, units: UnitSystem): string {
  const readings = LIMITED_VARIABLES.map(({ name, label, quantity }) => {
    const maximum = findDayMaximum(day, name);
    if (maximum === undefined) return `${label} not available`;
    return `${label} up to ${formatQuantity(quantity, maximum, units)}`;
  });
  const hasAdvisory = day.hours.some(({ status }) => status === 'advisory');
  const hourCount = day.hours.filter(({ status }) => status === 'withinLimits').length;
  const parts = [
    ...readings,
    hasAdvisory && 'advisory',
    `${formatCount(hourCount, 'hour')} within your limits`,
  ];
  return `${formatWeekday(day.date)}: ${joinText(parts, ', ')}`;
}
