import { getTileBounds, getTileKey } from '@domain/conditions/tileGrid';
import { sampleTile } from '@domain/conditions/tileSampling';
import { HOUR_MS } from '@domain/durations';
import { isInBounds } from '@domain/geo';
import { createGfsSources } from '@functions/providers/nomads/createGfsSources';
import { getTileAxes } from '@functions/providers/tiles/tileBuilder';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { createMemoryGridStore } from '@tests/support/memoryGridStore';
import { importH5wasm } from '@tests/support/netcdf4File';

import { getSamplePath, readSampleJson, readSampleText } from './readSample';
import { ingestRecordedGrid, readErddapGrid, RECORDED_GRIDS } from './recordedGrids';

jest.mock('firebase-functions/logger');

const NOW_MS = Date.parse('2027-01-07T17:00Z');
const KNOTS_PER_METER_PER_SECOND = 1.943844;

// Half of a tile's quantization step.
const MAX_SST_ERROR_F = 0.0251;
const MAX_COLOR_ERROR_RATIO = 0.0101;

const server = setUpLoopbackServer();

async function ingestTile(recording, layer) {
  const store = createMemoryGridStore();
  const runMs = await ingestRecordedGrid(recording, { server, store, nowMs: NOW_MS });
  const key = getTileKey(layer, 'detail', recording.position);
  return { tile: store.getResult(key).payload, bounds: getTileBounds(key), runMs };
}

function listCells({ lats, lons, values }) {
  return Array.from(values, (value, index) => ({
    lat: lats[Math.floor(index / lons.length)],
    lon: lons[index % lons.length],
    value,
  }));
}

function listJsonCells(fileName, name) {
  const { columnNames, rows } = readSampleJson(`erddap/${fileName}`).table;
  return rows.map((row) => {
    const [lat, lon, value] = ['latitude', 'longitude', name].map(
      (column) => row[columnNames.indexOf(column)] ?? NaN,
    );
    return { lat, lon, value };
  });
}

/** Compares each stored value with that of the nearest of `cells`. */
function listRelativeErrors(tile, variable, cells) {
  const storedCells = listCells({ ...getTileAxes(tile), values: tile.values[variable] });
  return storedCells
    .filter(({ value }) => !Number.isNaN(value))
    .map(({ lat, lon, value }) => {
      const distancesDeg = cells.map((cell) => Math.hypot(cell.lat - lat, cell.lon - lon));
      // A stored cell can be midway between two recorded ones.
      const maxDistanceDeg = Math.min(...distancesDeg) + 3e-4;
      const errors = cells
        .filter((_, index) => distancesDeg[index] <= maxDistanceDeg)
        .map((cell) => Math.abs(value / cell.value - 1));
      return Math.min(...errors.filter(Number.isFinite));
    });
}

// Expected values come from an independent decoder. Each tolerance is half a quantization step.
test.each([
  ['aegeanWaves', 'waves', 'waveHeightFt', 3, 0.44 / 0.3048, 0.025],
  ['aegeanWaves', 'waves', 'wavePeriodS', 3, 3.47, 0.05],
  ['aegeanWaves', 'waves', 'waveFromDeg', 3, 21.72, 0.5],
  ['californiaWeather', 'weather', 'windEastKt', 3, -3.13 * KNOTS_PER_METER_PER_SECOND, 0.1],
  ['californiaWeather', 'weather', 'windNorthKt', 6, -0.32 * KNOTS_PER_METER_PER_SECOND, 0.1],
  ['californiaWeather', 'weather', 'gustKt', 6, 2.91 * KNOTS_PER_METER_PER_SECOND, 0.1],
  ['californiaWeather', 'weather', 'airTemperatureF', 3, 270.56 * 1.8 - 459.67, 0.1],
])(
  '%s: the %s tile has %s of hour %d',
  async (name, layer, variable, hour, expected, tolerance) => {
    const recording = RECORDED_GRIDS[name];

    const { tile, runMs } = await ingestTile(recording, layer);

    const value = sampleTile(tile, variable, recording.position, runMs + hour * HOUR_MS);
    expect(Math.abs(value - expected)).toBeLessThanOrEqual(tolerance);
  },
);

// The file's instant cloud cover is 23.2%, and its 6-hour mean 100%.
test('the weather tile has the instant sky values', async () => {
  const recording = RECORDED_GRIDS.californiaWeather;

  const { tile, runMs } = await ingestTile(recording, 'weather');

  expect(
    ['cloudCoverPercent', 'rainInPerH', 'airVisibilityNm'].map((variable) =>
      sampleTile(tile, variable, recording.position, runMs + 6 * HOUR_MS),
    ),
  ).toEqual([25, 0, 13]);
});

test.each([
  [403, 'error-403-future-cycle.html'],
  [404, 'error-404-file-not-present.html'],
])('the recorded HTTP %d page means that a cycle is not published', async (status, fileName) => {
  server.setResponse('nomads', { status, body: readSampleText(`grib/${fileName}`) });
  const { gfsWeather } = createGfsSources(server.httpClient);

  expect(await gfsWeather.fetchRun(0, [RECORDED_GRIDS.montereySst.area])).toBeNull();
});

test("every cell of NASA's MUR file is stored at its position", async () => {
  const h5wasm = await importH5wasm();
  await h5wasm.ready;
  const file = new h5wasm.File(getSamplePath('netcdf4/mur-crop.nc4'), 'r');
  const [lats, lons, values] = ['lat', 'lon', 'analysed_sst'].map((name) => file.get(name).value);
  file.close();

  const { tile } = await ingestTile(RECORDED_GRIDS.southPacificSst, 'sst');

  const errorsF = listCells({ lats, lons, values }).map((cell) =>
    Math.abs(sampleTile(tile, 'sstF', cell) - ((cell.value / 1000 + 25) * 1.8 + 32)),
  );
  expect(errorsF).toHaveLength(51 * 51);
  expect(Math.max(...errorsF)).toBeLessThan(MAX_SST_ERROR_F);
});

test("the five Ross Sea cells of NASA's level 3 file each fill four cells of a tile", async () => {
  const recording = RECORDED_GRIDS.rossSeaChlorophyll;

  const { tile } = await ingestTile(recording, 'chlorophyll');

  expect(tile.values.chlorophyllMgM3.filter(Number.isFinite)).toHaveLength(20);
  expect(sampleTile(tile, 'chlorophyllMgM3', recording.position)).toBeCloseTo(1.712);
});

test('every second cell of the Monterey Bay SST is stored at its position', async () => {
  const isEvenHundredth = (degrees) => Math.round(degrees * 100) % 2 === 0;

  const { tile, bounds } = await ingestTile(RECORDED_GRIDS.montereySst, 'sst');

  const errorsF = listCells(readErddapGrid('mur-sst-grid.nc', 'analysed_sst'))
    .filter((cell) => isEvenHundredth(cell.lat) && isEvenHundredth(cell.lon))
    .filter((cell) => isInBounds(cell, bounds) && !Number.isNaN(cell.value))
    .map((cell) => Math.abs(sampleTile(tile, 'sstF', cell) - (cell.value * 1.8 + 32)));
  expect(errorsF.length).toBeGreaterThan(1000);
  expect(Math.max(...errorsF)).toBeLessThan(MAX_SST_ERROR_F);
});

test('the land cells in which MUR has a temperature are missing', async () => {
  const landCells = listJsonCells('mur-sst-mask-grid.json', 'mask').filter(
    ({ value }) => value & 2,
  );

  const { tile } = await ingestTile(RECORDED_GRIDS.newYorkSst, 'sst');

  expect(landCells).toHaveLength(133);
  expect(landCells.filter((cell) => sampleTile(tile, 'sstF', cell) !== undefined)).toEqual([]);
});

test('each Monterey Bay chlorophyll cell has the nearest recorded value', async () => {
  const cells = listCells(readErddapGrid('chlorophyll-n21-750m-grid.nc', 'chlor_a'));

  const { tile } = await ingestTile(RECORDED_GRIDS.montereyChlorophyll, 'chlorophyll');

  const errors = listRelativeErrors(tile, 'chlorophyllMgM3', cells);
  expect(errors.length).toBeGreaterThan(50);
  expect(Math.max(...errors)).toBeLessThan(MAX_COLOR_ERROR_RATIO);
});

test('each New York Bight clarity cell is 1.7 m over the nearest recorded Kd490', async () => {
  const cells = listJsonCells('kd490-n21-grid.json', 'kd_490').map((cell) => ({
    ...cell,
    value: 1.7 / cell.value / 0.3048,
  }));

  const { tile } = await ingestTile(RECORDED_GRIDS.newYorkClarity, 'clarity');

  const errors = listRelativeErrors(tile, 'visibilityFt', cells);
  expect(errors.length).toBeGreaterThan(300);
  expect(Math.max(...errors)).toBeLessThan(MAX_COLOR_ERROR_RATIO);
});
