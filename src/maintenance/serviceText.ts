import { formatHours } from '@domain/boats/engineHours';
import { getEngineValue, type Engine, type HoursValues } from '@domain/boats/engines';
import type { IntervalProgress } from '@domain/maintenance/serviceDue';
import { formatNextDue } from '@domain/maintenance/serviceReminders';
import { selectTaskEngines, type ScheduleEntry } from '@domain/maintenance/serviceSchedule';
import type { ServiceItem } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { formatCount, MISSING_VALUE } from '@domain/text/numberText';
import type { LocalDate } from '@domain/time/localDates';
import { formatDate } from '@domain/time/timeText';
import { prefixEngineName } from '@/boats/boatText';
import type { ItemValues } from './serviceActions';
import type { TaskStatus } from './serviceList';

const DAYS_PER_YEAR = 365;
// The resolution of `formatHours`. A smaller remainder would read as "0 h left".
const MIN_DISPLAYED_HOURS = 0.1;

export function formatDayInterval(dayCount: number): string {
  return dayCount % DAYS_PER_YEAR === 0
    ? formatCount(dayCount / DAYS_PER_YEAR, 'year')
    : formatCount(dayCount, 'day');
}

/** Returns text such as "Every 100 h or 1 year". */
export function formatIntervals({ intervalHours, intervalDays }: ItemValues): string {
  const intervals = [
    intervalHours && formatHours(intervalHours),
    intervalDays && formatDayInterval(intervalDays),
  ].filter(Boolean);
  return intervals.length > 0 ? `Every ${intervals.join(' or ')}` : 'No interval';
}

/** Says when the task is next due, or gives its intervals if that is unknown or differs by engine. */
export function formatSchedule({ item, entries }: TaskStatus): string {
  const dueTexts = [...new Set(entries.map(({ due }) => formatNextDue(due)))];
  const dueText = dueTexts.length === 1 ? dueTexts[0] : undefined;
  return dueText ?? formatIntervals(item);
}

/** Returns text such as "230 h" or "Port 104 h, Starboard 85 h", for a service of the task `item`. */
export function formatServiceReadings(
  values: HoursValues,
  name: 'hours' | 'lastDoneHours',
  item: ServiceItem,
  boatEngines: readonly Engine[],
): string {
  const engines = boatEngines.length > 1 ? selectTaskEngines(item, boatEngines) : boatEngines;
  const readings = engines.map((engine) => {
    const hours = getEngineValue(values, name, engine);
    return hours !== undefined && prefixEngineName(engine, formatHours(hours));
  });
  return joinText(readings, ', ');
}

/** Returns text such as "26 h left" or "3 days over". */
export function formatRemaining({ unit, remaining }: IntervalProgress): string {
  if (remaining === 0) return unit === 'hours' ? 'Due now' : 'Due today';
  const magnitude = Math.abs(remaining);
  const amount =
    unit === 'hours'
      ? formatHours(Math.max(magnitude, MIN_DISPLAYED_HOURS))
      : formatCount(magnitude, 'day');
  return `${amount} ${remaining > 0 ? 'left' : 'over'}`;
}

/** Returns text such as "Jan 9, 2027 · 230 h". */
export function formatCompletion(doneAt: LocalDate | undefined, hours: number | undefined): string {
  const parts = [doneAt && formatDate(doneAt), hours !== undefined && formatHours(hours)];
  return joinText(parts) || MISSING_VALUE;
}

/** Names the last-done values that the item's intervals lack, if any. */
export function formatMissingValues({ item, due }: ScheduleEntry): string | undefined {
  const names = [
    item.intervalDays !== undefined && !due.days && 'date',
    item.intervalHours !== undefined && !due.hours && 'engine hours',
  ].filter(Boolean);
  return names.length > 0 ? `Add the ${names.join(' and ')} of the last service` : undefined;
}
