import { addDays, getLocalDate, type LocalDate } from '@domain/time/localDates';
import { formatWeekday } from '@domain/time/timeText';
import { FORECAST_DAY_COUNT } from '@/conditions/calculations/forecastDays';
import type { AssessedHour } from './assessHours';

/** The days on which the user can go, as `formatWeekday` names them. All, without `weekdays`. */
type DayFilter = { label: string; weekdays?: string[] };

export const ANY_DAY: DayFilter = { label: 'Any day' };

const WEEKEND_FILTER: DayFilter = { label: 'Weekend', weekdays: ['Sat', 'Sun'] };

export function listDayFilters(today: LocalDate): DayFilter[] {
  const singleDays = Array.from({ length: FORECAST_DAY_COUNT }, (_, index) => {
    const weekday = formatWeekday(addDays(today, index));
    return { label: weekday, weekdays: [weekday] };
  });
  return [ANY_DAY, WEEKEND_FILTER, ...singleDays];
}

export function filterHoursByDay(
  hours: AssessedHour[],
  { weekdays }: DayFilter,
  timeZone: string,
): AssessedHour[] {
  if (!weekdays) return hours;
  return hours.filter(({ startMs }) =>
    weekdays.includes(formatWeekday(getLocalDate(startMs, timeZone))),
  );
}
