import { formatCompletion, formatIntervals, formatRemaining } from '@/maintenance/serviceText';

test.each([
  ['hours', 26, '26 h left'],
  ['hours', 0.02, '0.1 h left'],
  ['hours', 0, 'Due now'],
  ['hours', -4.5, '4.5 h over'],
  ['days', 1, '1 day left'],
  ['days', 0, 'Due today'],
  ['days', -3, '3 days over'],
])('a remainder in %s of %d reads "%s"', (unit, remaining, expectedText) => {
  expect(formatRemaining({ unit, remaining })).toBe(expectedText);
});

test.each([
  [{ intervalHours: 300, intervalDays: 1095 }, 'Every 300 h or 3 years'],
  [{ intervalDays: 180 }, 'Every 180 days'],
  [{}, 'No interval'],
])('the intervals %j read "%s"', (intervals, expectedText) => {
  expect(formatIntervals(intervals)).toBe(expectedText);
});

test('a service at 0 h shows its hours', () => {
  expect(formatCompletion('2026-01-09', 0)).toBe('Jan 9, 2026 · 0 h');
});
