import { getLocalDate, type LocalDate } from '@domain/time/localDates';
import { formatTime, formatWeekday } from '@domain/time/timeText';
import { getZoneLabel } from '@domain/time/timeZones';

/** The present at a location, whose time zone can differ from the phone's. */
export type LocationTime = {
  nowMs: number;
  today: LocalDate;
  timeZone: string;
  phoneTimeZone: string;
};

/** Returns "3:45 pm" for a time today, and "Sat 3:45 pm" for one on another day of this week. */
export function formatWeekdayTime(timeMs: number, { today, timeZone }: LocationTime): string {
  const date = getLocalDate(timeMs, timeZone);
  const timeText = formatTime(timeMs, timeZone);
  return date === today ? timeText : `${formatWeekday(date)} ${timeText}`;
}

/** Returns "Times in EDT", or undefined if the phone shows the same time at `timeMs`. */
export function formatTimeZoneNote(time: LocationTime, timeMs = time.nowMs): string | undefined {
  const label = getZoneLabel(timeMs, time.timeZone, time.phoneTimeZone);
  return label && `Times in ${label}`;
}
