import { formatRangeAndBearing } from '@/map/rangeAndBearing';

const ORIGIN = { lat: 0, lon: 0 };

test.each([
  ['pads the bearing to three digits', { lat: 0, lon: 0.05 }, '3 nm · 090°T'],
  ['rounds a bearing just west of north to 000', { lat: 0.05, lon: -0.0001 }, '3 nm · 000°T'],
  ['gives no bearing within GPS noise', { lat: 0.0001, lon: 0 }, 'At your position'],
])('%s', (_name, position, expectedText) => {
  expect(formatRangeAndBearing(ORIGIN, position, 'imperial')).toBe(expectedText);
});
