import fc from 'fast-check';
import { HOUR_MS } from '@domain/durations';
import {
  addDays,
  countDaysBetween,
  getInstantMs,
  getLocalDate,
  getStartOfDayMs,
  getTimeOfDayMs,
} from '@domain/time/localDates';

const NEW_YORK = 'America/New_York';

test('an evening in Denver is on the local date, not the UTC date', () => {
  expect(getLocalDate(Date.parse('2026-07-04T18:55-06:00'), 'America/Denver')).toBe('2026-07-04');
});

test.each([NEW_YORK, 'America/Adak', 'Pacific/Guam', 'Australia/Lord_Howe'])(
  'local dates in %s agree with Intl',
  (timeZone) => {
    const reference = new Intl.DateTimeFormat('sv-SE', { timeZone });
    const times = fc.integer({ min: 0, max: Date.UTC(2040, 0, 1) });
    const property = fc.property(
      times,
      (timeMs) => getLocalDate(timeMs, timeZone) === reference.format(timeMs),
    );
    fc.assert(property, { seed: 1, numRuns: 2000 });
  },
);

test.each([
  ['2026-03-08', 23],
  ['2026-07-04', 24],
  ['2026-11-01', 25],
])('%s lasts %d hours in New York', (date, expectedHours) => {
  const durationMs = getStartOfDayMs(addDays(date, 1), NEW_YORK) - getStartOfDayMs(date, NEW_YORK);
  expect(durationMs).toBe(expectedHours * HOUR_MS);
});

test.each([
  [NEW_YORK, '2026-03-08T03:00-04:00'],
  ['America/St_Johns', '2026-03-08T03:00-02:30'],
])('clocks in %s go from 2 am to 3 am at exactly %s', (timeZone, changeText) => {
  const changeMs = Date.parse(changeText);
  const timesOfDayMs = [changeMs - 1, changeMs].map((timeMs) => getTimeOfDayMs(timeMs, timeZone));
  expect(timesOfDayMs).toEqual([2 * HOUR_MS - 1, 3 * HOUR_MS]);
});

test('a day whose midnight is skipped starts at 01:00', () => {
  expect(getStartOfDayMs('2024-03-10', 'America/Havana')).toBe(
    Date.parse('2024-03-10T01:00-04:00'),
  );
});

test('a repeated time resolves to its first occurrence', () => {
  expect(getInstantMs('2026-11-01', 1.5 * HOUR_MS, NEW_YORK)).toBe(
    Date.parse('2026-11-01T01:30-04:00'),
  );
});

test('a time after an offset change uses the new offset', () => {
  expect(getInstantMs('2026-11-01', 9 * HOUR_MS, NEW_YORK)).toBe(
    Date.parse('2026-11-01T09:00-05:00'),
  );
});

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('the day count to an earlier date is negative', () => {
  expect(countDaysBetween('2027-01-02', '2026-12-30')).toBe(-3);
});
