import {
  calculateVelocity,
  findNearestSeaCell,
  getSpeedSlice,
  getTimeSlice,
  sampleTile,
  sampleVelocity,
} from '@domain/conditions/tileSampling';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { createTile } from '@tests/support/tiles';

const ORIGIN = { lat: 0, lon: 0 };
const SST_ROWS = [
  [70, 72, NaN],
  [74, 76, NaN],
];
const SST_TILE = createTile({ sstF: [SST_ROWS] });
const WAVE_TILE = createTile({
  waveHeightFt: [[[2, 4]], [[5, 7]]],
  waveFromDeg: [[[350, 30]], [[20, 30]]],
});

describe('sampleTile', () => {
  test('returns exactly the value of a cell at its center', () => {
    const tile = { ...SST_TILE, originLat: 25.99, originLon: -84.01, cellSizeDeg: 0.01 };

    expect(sampleTile(tile, 'sstF', { lat: 26, lon: -84 })).toBe(76);
  });

  test('interpolates bilinearly between cell centers', () => {
    expect(sampleTile(SST_TILE, 'sstF', { lat: 0.25, lon: 0.5 })).toBe(72);
  });

  test('gives no weight to a neighboring land cell', () => {
    expect(sampleTile(SST_TILE, 'sstF', { lat: 0.5, lon: 1.25 })).toBe(74);
  });

  test.each([
    ['in a land cell', 0, 1.6],
    ['south of the tile', -1, 0],
    ['north of the tile', 2, 0],
    ['east of the tile', 0, 3],
    ['west of the tile', 1, -2],
  ])('has no value %s', (_name, lat, lon) => {
    expect(sampleTile(SST_TILE, 'sstF', { lat, lon })).toBeUndefined();
  });

  test('has no value for a variable that the tile omits', () => {
    expect(sampleTile(WAVE_TILE, 'wavePeriodS', ORIGIN, 0)).toBeUndefined();
  });

  test.each([-180.5, 179.5])('crosses the antimeridian from origin %d', (originLon) => {
    const tile = { ...SST_TILE, originLon };

    const values = [179.5, 180, -179.5].map((lon) => sampleTile(tile, 'sstF', { lat: 0, lon }));

    expect(values).toEqual([70, 71, 72]);
  });

  test('interpolates linearly between time steps', () => {
    expect(sampleTile(WAVE_TILE, 'waveHeightFt', ORIGIN, HOUR_MS)).toBeCloseTo(3);
  });

  test('interpolates a direction through north, in space and in time', () => {
    expect(sampleTile(WAVE_TILE, 'waveFromDeg', { lat: 0, lon: 0.5 }, 0)).toBeCloseTo(10);
    expect(sampleTile(WAVE_TILE, 'waveFromDeg', ORIGIN, 1.5 * HOUR_MS)).toBeCloseTo(5);
  });

  test('extends a forecast by at most half a step', () => {
    const values = [-2, -1, 4, 5].map((hour) =>
      sampleTile(WAVE_TILE, 'waveHeightFt', ORIGIN, hour * HOUR_MS),
    );

    expect(values).toEqual([undefined, 2, 5, undefined]);
  });

  test('ends a current forecast where the model ends', () => {
    const tile = createTile({ currentEastKt: [[[1]], [[2]]] });

    expect(sampleTile(tile, 'currentEastKt', ORIGIN, 6 * HOUR_MS)).toBeUndefined();
  });

  test.each([
    [0, undefined],
    [4, 0],
  ])('reads a wave height of 0 with a period of %d s as %s', (periodS, expectedHeightFt) => {
    const tile = createTile({ waveHeightFt: [[[0]]], wavePeriodS: [[[periodS]]] });

    expect(sampleTile(tile, 'waveHeightFt', ORIGIN)).toBe(expectedHeightFt);
  });

  test('gives no weight to a neighboring cell with no wave height and no period', () => {
    const tile = createTile({ waveHeightFt: [[[6, 0]]], wavePeriodS: [[[8, 0]]] });

    expect(sampleTile(tile, 'waveHeightFt', { lat: 0, lon: 0.25 })).toBe(6);
  });

  test('applies an SST image to the following days but not to the next month', () => {
    expect(sampleTile(SST_TILE, 'sstF', ORIGIN, 3 * DAY_MS)).toBe(70);
    expect(sampleTile(SST_TILE, 'sstF', ORIGIN, 30 * DAY_MS)).toBeUndefined();
  });
});

test('getTimeSlice returns the cells on and between time steps', () => {
  expect([...getTimeSlice(WAVE_TILE, 'waveHeightFt', 3 * HOUR_MS)]).toEqual([5, 7]);
  expect([...getTimeSlice(WAVE_TILE, 'waveHeightFt', HOUR_MS)]).toEqual([3, 5]);
});

describe('findNearestSeaCell', () => {
  const rows = [
    [NaN, NaN, NaN, 3],
    [NaN, NaN, NaN, NaN],
    [2, NaN, NaN, NaN],
  ];
  const tile = createTile({ waveHeightFt: [rows] }, { originLat: 60, cellSizeDeg: 0.25 });
  const bay = { lat: 60, lon: 0 };

  test('returns the position itself at sea', () => {
    const position = { lat: 60.45, lon: 0.05 };

    expect(findNearestSeaCell(tile, 'waveHeightFt', position)).toEqual({ position, distanceNm: 0 });
  });

  test('selects by distance, not by cell count', () => {
    expect(findNearestSeaCell(tile, 'waveHeightFt', bay)).toEqual({
      position: { lat: 60, lon: 0.75 },
      distanceNm: expect.closeTo(22.5, 1),
    });
  });

  test('returns nothing beyond the maximum distance', () => {
    expect(findNearestSeaCell(tile, 'waveHeightFt', bay, 20)).toBeUndefined();
  });
});

test.each([
  [0, 5, 180, 0],
  [5, 0, 270, 90],
  [0, -5, 0, 180],
  [-5, 0, 90, 270],
])('%d kt east and %d kt north is from %d° and toward %d°', (east, north, fromDeg, towardDeg) => {
  expect(calculateVelocity(east, north)).toEqual({ speedKt: 5, fromDeg, towardDeg });
});

test('sampleVelocity has a value only where both components have one', () => {
  const tile = createTile({ currentEastKt: [[[3, 3]]], currentNorthKt: [[[4, NaN]]] });

  expect(sampleVelocity(tile, 'current', ORIGIN).speedKt).toBe(5);
  expect(sampleVelocity(tile, 'current', { lat: 0, lon: 1 })).toBeUndefined();
});

describe('a 20 kt wind that a front turns from south to west', () => {
  const tile = createTile({
    windEastKt: [[[0, 20]], [[20, 20]]],
    windNorthKt: [[[20, 0]], [[0, 0]]],
  });

  test.each([
    ['two steps', ORIGIN, 1.5 * HOUR_MS],
    ['two cells', { lat: 0, lon: 0.5 }, 0],
  ])('is 20 kt from the south-west between %s', (_name, position, timeMs) => {
    expect(sampleVelocity(tile, 'wind', position, timeMs)).toMatchObject({
      speedKt: 20,
      fromDeg: 225,
    });
  });

  test('is 20 kt in every cell between two steps', () => {
    expect([...getSpeedSlice(tile, 'wind', 1.5 * HOUR_MS)]).toEqual([20, 20]);
  });
});
