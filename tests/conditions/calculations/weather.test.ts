import { HOUR_MS } from '@domain/durations';
import { LIMITS } from '@tests/support/forecastHours';
import { createTile } from '@tests/support/tiles';
import { getLimitStatus } from '@/conditions/calculations/limits';
import { combineWorstWeather, createWeatherLookup } from '@/conditions/calculations/weather';

const OPEN_SEA = { lat: 0, lon: 0 };
const OLD_TAMPA_BAY = { lat: 27.95, lon: -82.63 };

const CALM_STEPS = {
  windEastKt: [8, 8, 8],
  windNorthKt: [0, 0, 0],
  gustKt: [11, 11, 11],
  waveHeightFt: [1, 1, 1],
};

/** Each variable has its values at hours 0, 3 and 6. */
function createPoint(overrides = {}) {
  const variables = Object.entries({ ...CALM_STEPS, ...overrides });
  const tile = createTile(
    Object.fromEntries(variables.map(([name, values]) => [name, values.map((value) => [[value]])])),
  );
  const source = { tile, position: OPEN_SEA, distanceNm: 0 };
  return { surface: 'water', weather: source, waves: source };
}

function findWorstWeather(point, startHour, endHour, position = OPEN_SEA) {
  const range = { startMs: startHour * HOUR_MS, endMs: endHour * HOUR_MS };
  return createWeatherLookup(position, point)(range);
}

test.each([
  [1, 2, 4],
  [4, 5, 4],
  [2.5, 3.5, 6],
])(
  'seas that peak at 6 ft at hour 3 reach, from hour %d to %d, %d ft',
  (start, end, expectedFt) => {
    const weather = findWorstWeather(createPoint({ waveHeightFt: [0, 6, 0] }), start, end);
    expect(weather.waveHeightFt).toBeCloseTo(expectedFt);
  },
);

test('the wind direction is that of the strongest wind', () => {
  const point = createPoint({ windEastKt: [8, 0, 8], windNorthKt: [0, -20, 0] });
  expect(findWorstWeather(point, 0, 6)).toMatchObject({ windKt: 20, windFromDeg: 0 });
});

test.each([
  ['isThunderPossible', { thunderSignal: [0, 0, 1] }],
  ['isFogPossible', { airVisibilityNm: [13, 13, 0.5] }],
])('%s holds for the whole interval before the step that signals it', (name, overrides) => {
  const point = createPoint(overrides);
  const results = [findWorstWeather(point, 2, 3)[name], findWorstWeather(point, 3, 4)[name]];
  expect(results).toEqual([false, true]);
});

test.each(['windEastKt', 'gustKt', 'waveHeightFt'])('a gap in %s is not within limits', (name) => {
  const weather = findWorstWeather(createPoint({ [name]: [1, NaN, 1] }), 0, 6);
  expect(getLimitStatus(weather, false, LIMITS)).toBe('noForecast');
});

test('a period that outlasts the forecast is not within limits', () => {
  expect(getLimitStatus(findWorstWeather(createPoint(), 5, 7), false, LIMITS)).toBe('noForecast');
});

test('a bay beyond the wave model is judged on wind alone', () => {
  const weather = findWorstWeather({ ...createPoint(), waves: undefined }, 0, 6, OLD_TAMPA_BAY);
  expect(getLimitStatus(weather, false, LIMITS)).toBe('withinLimits');
});

test('a path that leaves sheltered water has the seas of its open part', () => {
  const bay = findWorstWeather(
    { ...createPoint({ waveHeightFt: [5, 5, 5] }), isSheltered: true },
    0,
    1,
  );
  const openSea = findWorstWeather(createPoint(), 1, 2);
  expect(combineWorstWeather(bay, openSea)).toMatchObject({ waveHeightFt: 1, isSheltered: false });
});
