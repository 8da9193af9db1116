import { createViewTiles } from '@tests/support/layerTiles';
import {
  fitSstRange,
  listTemperatureStops,
  measureVisibleRanges,
  moveRangeLimit,
} from '@/conditions/layers/scaleRanges';

const REGION = { lat: 27, lon: -83, latSpan: 1, lonSpan: 0.5 };

function measureSstRanges(getValues) {
  const tiles = createViewTiles('sst', REGION, getValues);
  return measureVisibleRanges({ variable: 'sstF' }, tiles, REGION);
}

test('the range fits the visible water, not the whole tile', () => {
  const { typical } = measureSstRanges(({ lat }) => ({ sstF: 70 + 8 * (lat - 27) }));
  expect(fitSstRange(typical, 'imperial')).toEqual({ min: 65.5, max: 74.5 });
});

test('a few extreme cells are only in the full range', () => {
  const isOutlier = ({ lat, lon }) => Math.hypot(lat - 27, lon + 83) < 0.04;
  expect(measureSstRanges((position) => ({ sstF: isOutlier(position) ? 40 : 70 }))).toEqual({
    full: { min: 40, max: 70 },
    typical: { min: 70, max: 70 },
  });
});

test('a view of land has no range', () => {
  expect(measureSstRanges(() => ({}))).toBeUndefined();
});

test.each(['imperial', 'metric'])(
  'nearly uniform water gets at least 4 °F in %s units',
  (units) => {
    const { min, max } = fitSstRange({ min: 70, max: 70.2 }, units);
    expect(max - min).toBeGreaterThanOrEqual(4);
  },
);

test.each([
  ['min', 74, { min: 74, max: 75 }],
  ['max', 69, { min: 68, max: 69 }],
  ['min', 76, { min: 75, max: 76 }],
])('moving %s to %d keeps one degree between the limits', (limit, valueF, expected) => {
  const stops = listTemperatureStops({ min: 66, max: 76 }, 'imperial');
  const range = moveRangeLimit({ min: 70, max: 72 }, limit, stops, stops.indexOf(valueF));
  expect(range).toEqual(expected);
});
