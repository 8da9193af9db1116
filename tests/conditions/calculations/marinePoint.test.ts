import { createSyntheticTile } from '@dev/functions/providers/grids/createSyntheticTileProvider';
import { DAY_MS } from '@domain/durations';
import { LIMITS } from '@tests/support/forecastHours';
import { buildEntryLookup } from '@tests/support/conditionsEntries';
import { sampleForecast } from '@/conditions/calculations/forecast';
import { locateMarinePoint, sampleSstF } from '@/conditions/calculations/marinePoint';
import { listForecastKeys } from '@/conditions/calculations/requiredKeys';
import { createWeatherLookup } from '@/conditions/calculations/weather';
import { assessHours } from '@/planner/bestTimes/assessHours';
import { sampleHours } from '@/planner/bestTimes/sampleHours';

const NOW_MS = Date.parse('2027-01-07T15:00Z');
const OPEN_GULF = { lat: 27.5, lon: -83.2 };
const OLD_TAMPA_BAY = { lat: 27.95, lon: -82.63 };
const LAKE_PONTCHARTRAIN = { lat: 30.19, lon: -90.11 };
const DENVER = { lat: 39.74, lon: -104.99 };
const ORLANDO = { lat: 28.54, lon: -81.38 };
const EAST_OF_SARASOTA = { lat: 27.3, lon: -82.35 };

function locatePoint(position, missingLayer?) {
  const keys = listForecastKeys(position).filter((key) => key.layer !== missingLayer);
  const pairs = keys.map((key) => [key, createSyntheticTile(key, NOW_MS)]);
  return locateMarinePoint(position, buildEntryLookup(pairs));
}

test('open water has the waves of its own position', () => {
  expect(locatePoint(OPEN_GULF)).toMatchObject({ surface: 'water', waves: { distanceNm: 0 } });
});

test('a bay has the waves of the nearest sea cell, with its distance', () => {
  const point = locatePoint(OLD_TAMPA_BAY);

  expect(point.waves.distanceNm).toBeGreaterThan(1);
  expect(sampleForecast(point, NOW_MS).waveHeightFt).toBeGreaterThan(0);
});

test.each([DENVER, ORLANDO, EAST_OF_SARASOTA])('%j is land with no marine values', (position) => {
  const point = locatePoint(position);

  expect(point.surface).toBe('land');
  expect(sampleForecast(point, NOW_MS).waveHeightFt).toBeUndefined();
  expect(sampleSstF(point)).toBeUndefined();
});

test.each([
  ['land', DENVER],
  ['unknown', { lat: 35, lon: -50 }],
])('a point outside the covered waters has the surface %s', (surface, position) => {
  expect(locateMarinePoint(position, buildEntryLookup([])).surface).toBe(surface);
});

test.each([
  ['an estuary', LAKE_PONTCHARTRAIN],
  ['a boat ramp on its shore', { lat: 30.023, lon: -90.143 }],
])('%s is water even if the SST grid lacks it', (_, position) => {
  const [, , sstKey] = listForecastKeys(position);
  const sstTile = createSyntheticTile(sstKey, NOW_MS);
  sstTile.values.sstF.fill(NaN);

  expect(locateMarinePoint(position, buildEntryLookup([[sstKey, sstTile]])).surface).toBe('water');
});

describe('a wide estuary beyond the reach of the wave model', () => {
  const getWeather = (point) =>
    createWeatherLookup(LAKE_PONTCHARTRAIN, point)({ startMs: NOW_MS, endMs: NOW_MS + DAY_MS });

  test('is judged on its wind', () => {
    expect(getWeather(locatePoint(LAKE_PONTCHARTRAIN))).toMatchObject({
      waveHeightFt: undefined,
      isSheltered: true,
      isIncomplete: false,
    });
  });

  test('is not judged without the waves tile', () => {
    expect(getWeather(locatePoint(LAKE_PONTCHARTRAIN, 'waves')).isIncomplete).toBe(true);
  });
});

test('land has a wind forecast', () => {
  expect(sampleForecast(locatePoint(ORLANDO), NOW_MS).windKt).toBeGreaterThan(0);
});

test.each([
  ['open water', 'water', OPEN_GULF],
  ['a point beside a tide station', 'water', { lat: 27.98, lon: -82.68 }],
  ['a point near the coast', 'unknown', EAST_OF_SARASOTA],
  ['a point far inland', 'land', DENVER],
])('without the SST tile, the surface of %s is %s', (_, expectedSurface, position) => {
  expect(locatePoint(position, 'sst').surface).toBe(expectedSurface);
});

test('a coarse SST tile from the ocean model does not turn a bay into land', () => {
  const [wavesKey, , sstKey] = listForecastKeys(OLD_TAMPA_BAY);
  const modelTile = createSyntheticTile({ ...sstKey, layer: 'sstForecast' }, NOW_MS);
  modelTile.values.sstF.fill(NaN);
  const getEntry = buildEntryLookup([
    [wavesKey, createSyntheticTile(wavesKey, NOW_MS)],
    [sstKey, modelTile],
  ]);

  expect(locateMarinePoint(OLD_TAMPA_BAY, getEntry).surface).not.toBe('land');
});

test('Best Times has no hour within limits when every wave height and period is 0', () => {
  const pairs = listForecastKeys(OPEN_GULF).map((key) => [key, createSyntheticTile(key, NOW_MS)]);
  const [[, wavesTile]] = pairs;
  for (const values of Object.values(wavesTile.values)) values.fill(0);
  const point = locateMarinePoint(OPEN_GULF, buildEntryLookup(pairs));

  const hours = assessHours(
    sampleHours({ ...OPEN_GULF, startMs: NOW_MS, endMs: NOW_MS + 5 * DAY_MS }, point),
    { limits: LIMITS, advisoryRanges: [], nowMs: NOW_MS },
  );

  expect(new Set(hours.map(({ status }) => status))).toEqual(new Set(['noForecast', 'overLimit']));
});
