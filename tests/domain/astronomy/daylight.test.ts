import { calculateDawnDuskIntervals, calculateNightIntervals } from '@domain/astronomy/daylight';
import { DAY_MS, MINUTE_MS } from '@domain/durations';

const FLORIDA = { lat: 29, lon: -81 };
const UTQIAGVIK = { lat: 71.3, lon: -156.8 };

function getUtcDay(date) {
  return { startMs: Date.parse(date), endMs: Date.parse(date) + DAY_MS };
}

function formatInterval({ startMs, endMs }) {
  return [startMs, endMs]
    .map((timeMs) => new Date(timeMs + MINUTE_MS / 2).toISOString().slice(11, 16))
    .join('-');
}

test('nights run from sunset to sunrise and are clipped to the range', () => {
  const nights = calculateNightIntervals({ ...FLORIDA, ...getUtcDay('2019-01-21') });

  expect(nights.map(formatInterval)).toEqual(['00:00-12:17', '22:53-00:00']);
});

test('a polar night covers the whole range', () => {
  const day = getUtcDay('2026-12-21');

  expect(calculateNightIntervals({ ...UTQIAGVIK, ...day })).toEqual([day]);
});

test('the midnight sun has no night', () => {
  expect(calculateNightIntervals({ ...UTQIAGVIK, ...getUtcDay('2027-06-21') })).toEqual([]);
});

test('dawn and dusk extend an hour on each side of sunrise and sunset', () => {
  const intervals = calculateDawnDuskIntervals({ ...FLORIDA, ...getUtcDay('2019-01-21') });

  expect(intervals.map((interval) => `${interval.kind} ${formatInterval(interval)}`)).toEqual([
    'dawn 11:17-13:17',
    'dusk 21:53-23:53',
  ]);
});
