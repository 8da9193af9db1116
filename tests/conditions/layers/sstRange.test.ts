import { createViewTiles } from '@tests/support/layerTiles';
import { fitSstRange, moveRangeLimit } from '@/conditions/layers/sstRange';

const REGION = { lat: 27, lon: -83, latSpan: 1, lonSpan: 0.5 };

function fitRange(getValues) {
  return fitSstRange(createViewTiles('sst', REGION, getValues), REGION, 'imperial');
}

test('the range fits the visible water, not the whole tile', () => {
  expect(fitRange(({ lat }) => ({ sstF: 70 + 8 * (lat - 27) }))).toEqual({ min: 65.5, max: 74.5 });
});

test('a few extreme cells do not widen the range', () => {
  const isOutlier = ({ lat, lon }) => Math.hypot(lat - 27, lon + 83) < 0.04;
  expect(fitRange((position) => ({ sstF: isOutlier(position) ? 40 : 70 }))).toEqual({
    min: 69.5,
    max: 70.5,
  });
});

test('a view of land has no range', () => {
  expect(fitRange(() => ({}))).toBeUndefined();
});

test.each([
  ['min', 74, { min: 74, max: 75 }],
  ['max', 69, { min: 68, max: 69 }],
])('moving %s past the other limit keeps one degree between them', (limit, value, expected) => {
  expect(moveRangeLimit({ min: 70, max: 72 }, limit, value)).toEqual(expected);
});
