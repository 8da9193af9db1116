import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/durations';
import {
  formatAge,
  formatDateTime,
  formatDay,
  formatDuration,
  formatHour,
  formatTime,
} from '@domain/time/timeText';

const NEW_YORK = 'America/New_York';
const NOW_MS = Date.parse('2027-01-07T22:00-05:00');

test.each([
  ['00:00', '12:00 am'],
  ['06:05', '6:05 am'],
  ['12:30', '12:30 pm'],
  ['23:59:59', '11:59 pm'],
])('%s is %s', (time, expected) => {
  expect(formatTime(Date.parse(`2027-01-07T${time}-05:00`), NEW_YORK)).toBe(expected);
});

test('an hour label has no minutes', () => {
  expect(formatHour(NOW_MS, NEW_YORK)).toBe('10 pm');
});

test.each([
  ['2027-01-06', 'Yesterday'],
  ['2027-01-07', 'Today'],
  ['2027-01-08', 'Tomorrow'],
  ['2027-01-09', 'Sat, Jan 9'],
  ['2026-07-04', 'Sat, Jul 4, 2026'],
])('%s is %s', (date, expected) => {
  expect(formatDay(date, '2027-01-07')).toBe(expected);
});

test('this morning is still today after midnight UTC', () => {
  expect(formatDateTime(NOW_MS - 16 * HOUR_MS, NEW_YORK, NOW_MS)).toBe('Today, 6:00 am');
});

test.each([
  [0, '0 min'],
  [HOUR_MS - 1, '59 min'],
  [2 * HOUR_MS, '2 h'],
  [30 * HOUR_MS + 5 * MINUTE_MS, '30 h 5 min'],
  [-1, '—'],
  [undefined, '—'],
])('a duration of %s ms is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  [-HOUR_MS, 'just now'],
  [MINUTE_MS - 1, 'just now'],
  [5 * MINUTE_MS, '5 min ago'],
  [30 * HOUR_MS, '30 h ago'],
  [3 * DAY_MS, '3 days ago'],
])('an age of %d ms is %s', (ageMs, expected) => {
  expect(formatAge(NOW_MS - ageMs, NOW_MS)).toBe(expected);
});
