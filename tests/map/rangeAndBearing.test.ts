import { formatRangeAndBearing, getMagneticVariationDeg } from '@/map/rangeAndBearing';

// Off Block Island in June 2026, the variation is 13.7° west.
const ORIGIN = { lat: 41, lon: -71, timeMs: Date.UTC(2026, 5, 15) };

test.each([
  ['gives true north as a three-digit compass bearing', { lat: 41.05, lon: -71 }, '3 nm · 014°M'],
  ['rounds a bearing just west of north to 000', { lat: 41.0485, lon: -71.016 }, '3 nm · 000°M'],
  ['gives no bearing within GPS noise', { lat: 41.0001, lon: -71 }, 'At your position'],
])('%s', (_name, position, expectedText) => {
  const variationDeg = getMagneticVariationDeg(ORIGIN);
  expect(formatRangeAndBearing(ORIGIN, position, variationDeg, 'imperial')).toBe(expectedText);
});
