import { addDays, getStartOfDayMs, type LocalDate } from '@domain/time/localDates';
import type { TimeRange } from '@domain/time/timeRange';

/** Returns `dayCount` local days, beginning with `date`. */
export function getDayRange(date: LocalDate, timeZone: string, dayCount = 1): TimeRange {
  return {
    startMs: getStartOfDayMs(date, timeZone),
    endMs: getStartOfDayMs(addDays(date, dayCount), timeZone),
  };
}
