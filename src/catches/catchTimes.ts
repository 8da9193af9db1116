import type { Catch } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { getDayRange, getLocalDate, type LocalDate } from '@domain/time/localDates';
import { formatTime } from '@domain/time/timeText';
import { getLocationTimeZone, getZoneLabel } from '@domain/time/timeZones';
import type { Clock } from '@/services/system';

/** Returns the date at the position of the catch. */
export function getCatchDate(catchRecord: Catch): LocalDate {
  return getLocalDate(catchRecord.caughtAt, getLocationTimeZone(catchRecord));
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

export function countCatchesToday(catches: readonly Catch[], clock: Clock): number {
  const timeZone = clock.getTimeZone();
  const { startMs, endMs } = getDayRange(getLocalDate(clock.getTimeMs(), timeZone), timeZone);
  return catches.filter(({ caughtAt }) => caughtAt >= startMs && caughtAt < endMs).length;
}
