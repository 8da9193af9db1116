import { calculateSolunarPeriods, calculateSolunarRating } from '@domain/astronomy/solunar';
import { DAY_MS } from '@domain/durations';

const TAMPA_BAY = { lat: 27.6, lon: -82.8 };

function getLocalDay(date) {
  const startMs = Date.parse(`${date}T00:00-05:00`);
  return { ...TAMPA_BAY, startMs, endMs: startMs + DAY_MS };
}

function formatPeriod({ kind, startMs, endMs }) {
  const formatUtcTime = (timeMs) => new Date(timeMs).toISOString().slice(11, 16);
  return `${kind} ${formatUtcTime(startMs)}-${formatUtcTime(endMs)}`;
}

test('major periods span two hours around transits, and minor ones an hour around rise and set', () => {
  expect(calculateSolunarPeriods(getLocalDay('2027-01-10')).map(formatPeriod)).toEqual([
    'major 06:28-08:28',
    'minor 13:43-14:43',
    'major 18:50-20:50',
    'minor 01:02-02:02',
  ]);
});

test('a period that begins in the range is listed although its transit is after the range', () => {
  const periods = calculateSolunarPeriods(getLocalDay('2027-01-06'));

  expect(formatPeriod(periods.at(-1))).toBe('major 04:08-06:08');
});

test.each([
  ['new moon', 4, '2027-01-07'],
  ['full moon', 4, '2027-01-22'],
  ['two days after new moon', 3, '2027-01-09'],
  ['four days after new moon', 2, '2027-01-11'],
  ['five days after new moon', 1, '2027-01-12'],
  ['first quarter with a major period at sunset', 2, '2027-01-15'],
])('%s has the rating %d', (_, expectedRating, date) => {
  expect(calculateSolunarRating(getLocalDay(date))).toBe(expectedRating);
});
