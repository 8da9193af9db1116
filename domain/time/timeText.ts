import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import {
  formatCount,
  isFiniteNumber,
  MISSING_VALUE,
  type OptionalNumber,
} from '../text/numberText';
import { countDaysBetween, getLocalDate, getTimeOfDayMs, type LocalDate } from './localDates';

export const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const WEEKDAY_NAMES = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function getClockFields(timeMs: number, timeZone: string) {
  const wallClock = new Date(getTimeOfDayMs(timeMs, timeZone));
  return {
    hour: wallClock.getUTCHours() % 12 || 12,
    minute: String(wallClock.getUTCMinutes()).padStart(2, '0'),
    period: wallClock.getUTCHours() < 12 ? 'am' : 'pm',
  };
}

/** Returns text such as "6:05 am". */
export function formatTime(timeMs: OptionalNumber, timeZone: string): string {
  if (!isFiniteNumber(timeMs)) return MISSING_VALUE;
  const { hour, minute, period } = getClockFields(timeMs, timeZone);
  return `${hour}:${minute} ${period}`;
}

/** Returns text such as "6 am". Minutes are truncated. */
export function formatHour(timeMs: number, timeZone: string): string {
  const { hour, period } = getClockFields(timeMs, timeZone);
  return `${hour} ${period}`;
}

/** Returns text such as "Sat". */
export function formatWeekday(date: LocalDate): string {
  return WEEKDAY_NAMES[new Date(date).getUTCDay()] ?? MISSING_VALUE;
}

/** Returns text such as "Jan 9". */
export function formatMonthDay(date: LocalDate): string {
  const utcMidnight = new Date(date);
  return `${MONTH_NAMES[utcMidnight.getUTCMonth()]} ${utcMidnight.getUTCDate()}`;
}

/** Returns text such as "Jan 9, 2027". */
export function formatDate(date: LocalDate | undefined): string {
  return date ? `${formatMonthDay(date)}, ${date.slice(0, 4)}` : MISSING_VALUE;
}

/** Returns the date of `timeMs` in `timeZone`, such as "Jan 9, 2027". */
export function formatInstantDate(timeMs: number, timeZone: string): string {
  return formatDate(getLocalDate(timeMs, timeZone));
}

/** Returns "Yesterday", "Today", "Tomorrow" or "Sat, Jan 9", with the year if it is not `today`'s. */
export function formatDay(date: LocalDate, today: LocalDate): string {
  const relativeName = RELATIVE_DAY_NAMES[countDaysBetween(today, date)];
  if (relativeName) return relativeName;
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return `${formatWeekday(date)}, ${isCurrentYear ? formatMonthDay(date) : formatDate(date)}`;
}

/** Returns text such as "Today, 6:05 am" or "Sat, Jan 9, 6:05 am". */
export function formatDateTime(timeMs: number, timeZone: string, nowMs: number): string {
  const day = formatDay(getLocalDate(timeMs, timeZone), getLocalDate(nowMs, timeZone));
  return `${day}, ${formatTime(timeMs, timeZone)}`;
}

/** Returns text such as "45 min", "2 h" or "30 h 5 min". Seconds are truncated. */
export function formatDuration(durationMs: OptionalNumber): string {
  if (!isFiniteNumber(durationMs) || durationMs < 0) return MISSING_VALUE;
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns "just now", "5 min ago", "30 h ago" or "3 days ago". A future time is "just now". */
export function formatAge(timeMs: number, nowMs: number): string {
  const ageMs = nowMs - timeMs;
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
