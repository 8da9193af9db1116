import { calculateBearingDeg, calculateDistanceNm } from '@domain/geo';
import { runStepsSync } from '@domain/steps';
import { formatCompassPoint } from '@domain/units';
import { createViewTiles } from '@tests/support/layerTiles';
import { listFlowSymbols } from '@/conditions/layers/flowSymbols';
import { OCEAN_LAYERS } from '@/conditions/layers/oceanLayers';
import { createRegion } from '@/map/regions';

const REGION = createRegion({ lat: 59, lon: -147 }, 1);
const WEST_WIND = { windEastKt: 10, windNorthKt: 0 };

function listUniformSymbols(layerId, values, { region = REGION } = {}) {
  const layer = OCEAN_LAYERS[layerId];
  const tiles = createViewTiles(layer.tileLayer, region, () => values);
  return runStepsSync(listFlowSymbols({ layer, tiles, scale: layer.scale, timeMs: 0 }, region));
}

const listUniformArrows = (...args) => listUniformSymbols(...args).arrows;

function listDirections(arrows) {
  const bearingsDeg = arrows.map(({ points: [tail, tip] }) => calculateBearingDeg(tail, tip));
  return [...new Set(bearingsDeg.map(formatCompassPoint))];
}

test('waves from the north-east point south-west', () => {
  const arrows = listUniformArrows('waves', { waveHeightFt: 4, waveFromDeg: 45 });
  expect(listDirections(arrows)).toEqual(['SW']);
});

test('wind from the west points east', () => {
  expect(listDirections(listUniformArrows('wind', WEST_WIND))).toEqual(['E']);
});

test('a current toward the north-west points north-west', () => {
  const arrows = listUniformArrows('currents', { currentEastKt: -1, currentNorthKt: 1 });
  expect(listDirections(arrows)).toEqual(['NW']);
});

test('a stronger wind has a longer arrow', () => {
  const [light] = listUniformArrows('wind', WEST_WIND);
  const [strong] = listUniformArrows('wind', { ...WEST_WIND, windEastKt: 30 });

  const getLengthNm = ({ points: [tail, tip] }) => calculateDistanceNm(tail, tip);
  expect(getLengthNm(strong)).toBeGreaterThan(getLengthNm(light));
});

test('a calm has no arrows', () => {
  expect(listUniformArrows('wind', { windEastKt: 0, windNorthKt: 0 })).toEqual([]);
});

test('a layer without directions has no arrows', () => {
  expect(listUniformArrows('chlorophyll', { chlorophyllMgM3: 1 })).toEqual([]);
});

test('land has no arrows or values', () => {
  const region = createRegion({ lat: 33, lon: -83 }, 1);
  expect(listUniformSymbols('wind', WEST_WIND, { region })).toEqual({ arrows: [], values: [] });
});

test('the speed of the wind is printed at about a dozen positions', () => {
  const { values } = listUniformSymbols('wind', { windEastKt: 12, windNorthKt: -5 });

  expect(values.length).toBeGreaterThanOrEqual(8);
  expect(values.length).toBeLessThanOrEqual(18);
  expect(values[0].magnitude).toBeCloseTo(13);
});

test('a pan leaves the arrows at their positions', () => {
  const arrows = listUniformArrows('wind', WEST_WIND);
  const region = { ...REGION, lon: REGION.lon + 0.013 };

  const centerArrow = arrows.find(({ points }) => Math.abs(points[0].lon - REGION.lon) < 0.2);
  expect(listUniformArrows('wind', WEST_WIND, { region })).toContainEqual(centerArrow);
});

test('arrows cover both sides of the antimeridian', () => {
  const region = createRegion({ lat: 52, lon: -180 }, 1);

  const arrows = listUniformArrows('wind', WEST_WIND, { region });

  expect(new Set(arrows.map(({ points }) => Math.sign(points[0].lon)))).toEqual(new Set([-1, 1]));
});

test.each([0.002, 0.9, 14])('a view %s° wide has 60 to 130 arrows', (lonSpan) => {
  const { length } = listUniformArrows('wind', WEST_WIND, {
    region: createRegion({ lat: 45, lon: -147 }, lonSpan),
  });

  expect(length).toBeGreaterThanOrEqual(60);
  expect(length).toBeLessThanOrEqual(130);
});
