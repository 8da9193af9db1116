import { MINUTE_MS } from '@domain/durations';
import {
  estimateTimeToGoMs,
  formatMagneticParts,
  formatRangeParts,
  formatReading,
  getCourseDeg,
} from '@/navigation/readings';

describe('formatMagneticParts', () => {
  // The World Magnetic Model's declination here is 11° east.
  const origin = { lat: 33, lon: -118, timeMs: Date.parse('2025-07-02T12:00Z') };

  test.each([
    [90, '079° M'],
    [5, '354° M'],
    [11, '000° M'],
  ])('%i° true is %s off Southern California', (trueDeg, expected) => {
    expect(formatReading(formatMagneticParts(trueDeg, origin))).toBe(expected);
  });
});

test.each([
  [0.05, 'imperial', '304 ft'],
  [0.05, 'metric', '93 m'],
  [0.5, 'imperial', '0.50 nm'],
  [32.46, 'imperial', '32.5 nm'],
  [100, 'metric', '185 km'],
])('a range of %d nm in %s units is %s', (rangeNm, units, expected) => {
  expect(formatReading(formatRangeParts(rangeNm, units))).toBe(expected);
});

test('a boat at rest has no course', () => {
  expect(getCourseDeg({ speedKt: 0.2, courseDeg: 140 })).toBeUndefined();
});

describe('the time to a destination 10 nm north', () => {
  const estimateTimeMs = (motion) =>
    estimateTimeToGoMs({ lat: 27, lon: -83, ...motion }, { lat: 27 + 10 / 60, lon: -83 });

  test.each([
    [0, 30],
    [60, 60],
  ])('at 20 knots on %i° is %i minutes', (courseDeg, expectedMinutes) => {
    expect(estimateTimeMs({ speedKt: 20, courseDeg }) / MINUTE_MS).toBeCloseTo(expectedMinutes, 0);
  });

  test.each([
    ['heading away', { speedKt: 20, courseDeg: 180 }],
    ['at rest', { speedKt: 0, courseDeg: 0 }],
    ['with no course', { speedKt: 20 }],
  ])('is unknown for a boat %s', (_name, motion) => {
    expect(estimateTimeMs(motion)).toBeUndefined();
  });
});
