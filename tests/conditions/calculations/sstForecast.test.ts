import { DAY_MS, HOUR_MS } from '@domain/durations';
import { createTile } from '@tests/support/tiles';
import {
  calculateSstForecastTile,
  sampleSstForecastF,
} from '@/conditions/calculations/sstForecast';

// The model is 5 °F colder than the satellite, and has no water at 2°E.
const MODEL_TILE = createTile(
  { sstF: [[[65, 65, NaN]], [[66, 68, NaN]], [[64, 68, NaN]]] },
  { timesMs: [0, DAY_MS, 2 * DAY_MS] },
);
const SST_TILE = createTile(
  { sstF: [[[70, 71, NaN, 72, 73]]] },
  { cellSizeDeg: 0.5, timesMs: [-DAY_MS] },
);

function createPoint(lon, tile = SST_TILE) {
  return { surface: 'water', sst: { tile, position: { lat: 0, lon }, distanceNm: 0 } };
}

test('the forecast starts at the satellite value and follows the change of the model', () => {
  expect(
    MODEL_TILE.timesMs.map((timeMs) => sampleSstForecastF(createPoint(0), MODEL_TILE, timeMs)),
  ).toEqual([70, 71, 69]);
});

test('a change that the satellite image already shows is not added again', () => {
  const point = createPoint(0, { ...SST_TILE, timesMs: [DAY_MS] });

  expect(sampleSstForecastF(point, MODEL_TILE, 2 * DAY_MS)).toBe(68);
});

test('the forecast ends where the model ends', () => {
  const timeMs = 2 * DAY_MS + 3 * HOUR_MS;

  expect(sampleSstForecastF(createPoint(0), MODEL_TILE, timeMs)).toBeUndefined();
  expect(calculateSstForecastTile(SST_TILE, MODEL_TILE, timeMs)).toBeUndefined();
});

test('water that the model lacks has no forecast', () => {
  expect(sampleSstForecastF(createPoint(2), MODEL_TILE, DAY_MS)).toBeUndefined();
});

test('a forecast tile has the cells of the satellite and the interpolated change', () => {
  const tile = calculateSstForecastTile(SST_TILE, MODEL_TILE, DAY_MS);

  expect([...tile.values.sstF]).toEqual([71, 73, NaN, NaN, NaN]);
});

test('a forecast tile agrees with the forecast at each of its cells, also beside land', () => {
  const modelTile = createTile(
    {
      sstF: [
        [
          [60, 60],
          [60, NaN],
        ],
        [
          [61, 64],
          [58, NaN],
        ],
      ],
    },
    { timesMs: [0, DAY_MS] },
  );
  const sstTile = createTile(
    { sstF: [Array(4).fill([70, 71, 72, 73])] },
    { cellSizeDeg: 0.3, timesMs: [0] },
  );
  const expectedF = Array.from({ length: 16 }, (_, index) => {
    const position = { lat: 0.3 * Math.floor(index / 4), lon: 0.3 * (index % 4) };
    const valueF = sampleSstForecastF({ sst: { tile: sstTile, position } }, modelTile, DAY_MS);
    return valueF === undefined ? NaN : expect.closeTo(valueF, 3);
  });

  expect([...calculateSstForecastTile(sstTile, modelTile, DAY_MS).values.sstF]).toEqual(expectedF);
});
