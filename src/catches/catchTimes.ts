import { memoizeByIdentity } from '@domain/memoizeByIdentity';
import type { Catch } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { getDayRange, getLocalDate, getTimeOfDayMs, type LocalDate } from '@domain/time/localDates';
import { isInRange } from '@domain/time/timeRange';
import { formatTime } from '@domain/time/timeText';
import { getLocationTimeZone, getZoneLabel } from '@domain/time/timeZones';

export type LocalTime = { date: LocalDate; timeOfDayMs: number };

/** Returns the date and the clock time at the position of the catch. */
export const getCatchLocalTime = memoizeByIdentity((catchRecord: Catch): LocalTime => {
  const { caughtAt } = catchRecord;
  const timeZone = getLocationTimeZone(catchRecord);
  return {
    date: getLocalDate(caughtAt, timeZone),
    timeOfDayMs: getTimeOfDayMs(caughtAt, timeZone),
  };
});

export function getCatchDate(catchRecord: Catch): LocalDate {
  return getCatchLocalTime(catchRecord).date;
}

/** Returns the time at the position of the catch, with the zone if the phone's time differs. */
export function formatCatchTime(catchRecord: Catch, phoneTimeZone: string): string {
  const { caughtAt } = catchRecord;
  const timeZone = getLocationTimeZone(catchRecord);
  return joinText(
    [formatTime(caughtAt, timeZone), getZoneLabel(caughtAt, timeZone, phoneTimeZone)],
    ' ',
  );
}

/** The id breaks ties, so that editing a catch does not move its row. */
export function sortNewestFirst(catches: readonly Catch[]): Catch[] {
  return [...catches].sort(
    (first, second) => second.caughtAt - first.caughtAt || (first.id < second.id ? -1 : 1),
  );
}

/** Returns the catches of `date` in `timeZone`, oldest first. */
export function listCatchesOfDay(
  catches: readonly Catch[],
  date: LocalDate,
  timeZone: string,
): Catch[] {
  const dayRange = getDayRange(date, timeZone);
  return sortNewestFirst(catches.filter(({ caughtAt }) => isInRange(caughtAt, dayRange))).reverse();
}
