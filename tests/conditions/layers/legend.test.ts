import { getLayerUnit, listLegendTicks } from '@/conditions/layers/legend';
import { OCEAN_LAYERS } from '@/conditions/layers/oceanLayers';

const { waves, chlorophyll, sst } = OCEAN_LAYERS;

test('the unit follows the user’s units', () => {
  expect([getLayerUnit(waves, 'imperial'), getLayerUnit(waves, 'metric')]).toEqual(['ft', 'm']);
});

test('a metric label is at the position of its value in feet', () => {
  const ticks = listLegendTicks(waves, waves.scale, 'metric');

  expect(ticks.map(({ label }) => label)).toEqual(['0', '1', '2', '3']);
  expect(ticks[1].fraction).toBeCloseTo(3.281 / 12, 3);
});

test('each tenfold increase of chlorophyll takes the same length', () => {
  const ticks = listLegendTicks(chlorophyll, chlorophyll.scale, 'imperial');
  const getFraction = (label) => ticks.find((tick) => tick.label === label).fraction;

  expect(getFraction('10') - getFraction('1')).toBeCloseTo(getFraction('1') - getFraction('0.1'));
});

test('a range of one degree is labeled in fractions of a degree', () => {
  const ticks = listLegendTicks(sst, { min: 68, max: 69.8 }, 'metric');
  expect(ticks.map(({ label }) => label)).toEqual(['20', '20.2', '20.4', '20.6', '20.8', '21']);
});

test.each([
  [{ min: 68, max: 72 }, '68 69 70 71 72'],
  [{ min: 61, max: 72 }, '≤68 69 70 71 72'],
  [{ min: 61, max: 75 }, '≤68 69 70 71 ≥72'],
])('water of %j on a scale of 68 to 72 °F is labeled "%s"', (visibleRange, expectedLabels) => {
  const ticks = listLegendTicks(sst, { min: 68, max: 72 }, 'imperial', visibleRange);
  expect(ticks.map(({ label }) => label).join(' ')).toBe(expectedLabels);
});

test('a narrowed chlorophyll range gets closer labels', () => {
  const ticks = listLegendTicks(
    chlorophyll,
    { ...chlorophyll.scale, min: 0.1, max: 0.3 },
    'metric',
  );
  expect(ticks.map(({ label }) => label)).toEqual(['0.1', '0.15', '0.2', '0.3']);
});
