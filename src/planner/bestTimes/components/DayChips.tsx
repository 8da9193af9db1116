import { addDays, getLocalDate, type LocalDate } from '@domain/time/localDates';
import { formatWeekday } from '@domain/time/timeText';
import { Chip, Chips } from '@/ui/Chips';
import type { AssessedHour } from '../assessHours';
import { WEEK_DAY_COUNT } from '../sampleHours';

/** The days on which the user can go, as `formatWeekday` names them. All, without `weekdays`. */
type DayFilter = { label: string; daysText: string; weekdays?: string[] };

export const ANY_DAY: DayFilter = { label: 'Any day', daysText: 'this week' };

const WEEKEND: DayFilter = {
  label: 'Weekend',
  daysText: 'on Sat or Sun',
  weekdays: ['Sat', 'Sun'],
};

export function createDayFilter(date: LocalDate): DayFilter {
  const weekday = formatWeekday(date);
  return { label: weekday, daysText: `on ${weekday}`, weekdays: [weekday] };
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

type Props = { today: LocalDate; selectedFilter: DayFilter; onSelect(filter: DayFilter): void };

export function DayChips({ today, selectedFilter, onSelect }: Props) {
  const dates = Array.from({ length: WEEK_DAY_COUNT }, (_, index) => addDays(today, index));
  return (
    <Chips>
      {[ANY_DAY, WEEKEND, ...dates.map(createDayFilter)].map((filter) => (
        <Chip
          key={filter.label}
          label={filter.label}
          isSelected={filter.label === selectedFilter.label}
          onPress={() => onSelect(filter)}
        />
      ))}
    </Chips>
  );
}
