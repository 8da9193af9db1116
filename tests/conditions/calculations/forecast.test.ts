import { HOUR_MS } from '@domain/durations';
import { createTile } from '@tests/support/tiles';
import {
  calculatePressureTrend,
  listForecastSteps,
  sampleForecast,
} from '@/conditions/calculations/forecast';

/** Creates a point whose weather has one value per 3-hour step, from time 0. */
function buildPoint(seriesByVariable) {
  const entries = Object.entries(seriesByVariable).map(([variable, series]) => [
    variable,
    series.map((value) => [[value]]),
  ]);
  const tile = createTile(Object.fromEntries(entries));
  return { surface: 'land', weather: { tile, position: { lat: 0, lon: 0 }, distanceNm: 0 } };
}

const WEST_WIND = { windEastKt: [10, 20, 5, 8], windNorthKt: [0, 0, 0, 0] };

test('wind between two steps is interpolated', () => {
  expect(sampleForecast(buildPoint(WEST_WIND), 1.5 * HOUR_MS)).toMatchObject({
    windKt: 15,
    windFromDeg: 270,
  });
});

test('a source without gusts gives no gust', () => {
  expect(sampleForecast(buildPoint(WEST_WIND), 0).gustKt).toBeUndefined();
});

test('a gust is never below the sustained wind', () => {
  expect(sampleForecast(buildPoint({ ...WEST_WIND, gustKt: [9, 9, 9, 9] }), 0).gustKt).toBe(10);
});

test('the steps of a range begin inside it and end with the data', () => {
  const steps = listForecastSteps(buildPoint(WEST_WIND), { startMs: HOUR_MS, endMs: 24 * HOUR_MS });

  expect(steps.map((step) => step.timeMs / HOUR_MS)).toEqual([3, 6, 9]);
});

test.each([
  [1012, 'rising'],
  [1010.5, 'steady'],
  [1008, 'falling'],
  [NaN, undefined],
])('a change from 1010 to %d hPa has the trend %s', (endHpa, expectedTrend) => {
  const point = buildPoint({ pressureHpa: [1010, endHpa] });

  expect(calculatePressureTrend(point, HOUR_MS)).toBe(expectedTrend);
});

test('rain, cloud and visibility are interpolated between steps', () => {
  const point = buildPoint({
    rainInPerH: [0, 0.5],
    cloudCoverPercent: [20, 100],
    airVisibilityNm: [13, 1],
  });

  expect(sampleForecast(point, 1.5 * HOUR_MS)).toMatchObject({
    rainInPerH: 0.25,
    cloudCoverPercent: 60,
    airVisibilityNm: 7,
  });
});

test('a tile without rain data gives no rain rate instead of 0', () => {
  expect(sampleForecast(buildPoint(WEST_WIND), 0).rainInPerH).toBeUndefined();
});

test('thunder is possible from the step before a signal until the step after it', () => {
  const point = buildPoint({ thunderSignal: [0, 1, 0] });

  expect(
    [0, 1, 3, 5, 6].map((hour) => sampleForecast(point, hour * HOUR_MS).isThunderPossible),
  ).toEqual([undefined, true, true, true, undefined]);
});
