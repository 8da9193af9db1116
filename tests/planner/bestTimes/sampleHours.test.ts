import { calculateSolunarPeriods } from '@domain/astronomy/solunar';
import { HOUR_MS, MINUTE_MS } from '@domain/durations';
import { getDayRange } from '@domain/time/localDates';
import { groupByDay } from '@/planner/bestTimes/assessHours';
import { estimateSunMoonPeriods, sampleHours } from '@/planner/bestTimes/sampleHours';

const TIME_ZONE = 'America/New_York';
const OFF_TAMPA_BAY = { lat: 27.6, lon: -82.9 };
const POINT_WITHOUT_TILES = { surface: 'water' };

function createQuery(startHour, endHour) {
  return { lat: 0, lon: 0, startMs: startHour * HOUR_MS, endMs: endHour * HOUR_MS };
}

function sampleDays(date, dayCount) {
  return sampleHours(
    { ...OFF_TAMPA_BAY, ...getDayRange(date, TIME_ZONE, dayCount) },
    POINT_WITHOUT_TILES,
  );
}

test('marks the tide as moving except around high and low water', () => {
  // Low water is at hours 0 and 12, and high water at hour 6.
  const prediction = { getHeightFt: (timeMs) => -Math.cos((Math.PI * timeMs) / (6 * HOUR_MS)) };
  const hours = sampleHours(createQuery(0, 12), POINT_WITHOUT_TILES, prediction);
  expect(hours.map((hour) => hour.movingTide)).toEqual([
    undefined,
    ...Array(4).fill('rising'),
    undefined,
    undefined,
    ...Array(4).fill('falling'),
    undefined,
  ]);
});

test('places dawn and dusk around a 7:23 am sunrise and a 5:52 pm sunset', () => {
  const hours = sampleDays('2027-01-07', 1);
  expect([2, 7, 12, 17, 22].map((index) => hours[index].light)).toEqual([
    'night',
    'dawn',
    'day',
    'dusk',
    'night',
  ]);
});

test('places a major period at midday on the day of a new moon', () => {
  expect(sampleDays('2027-01-07', 1)[12].solunarPeriod).toBe('major');
});

test('covers seven local days across a clock change', () => {
  const days = groupByDay(sampleDays('2027-03-12', 7), TIME_ZONE);
  expect(days.map((day) => day.hours.length)).toEqual([24, 24, 23, 24, 24, 24, 24]);
});

test('shared solunar periods are within ten minutes of the exact ones at a region’s corner', () => {
  const query = { lat: 48.01, lon: -122.5, ...getDayRange('2027-01-07', TIME_ZONE, 28) };
  const sharedPeriods = estimateSunMoonPeriods(query).solunarPeriods;

  const errorsMs = calculateSolunarPeriods(query).map((exact) =>
    Math.min(...sharedPeriods.map(({ startMs }) => Math.abs(startMs - exact.startMs))),
  );

  expect(Math.max(...errorsMs)).toBeLessThan(10 * MINUTE_MS);
});
