import { decodeTile, encodeTile } from '@domain/conditions/tileCodec';
import { getTileKey } from '@domain/conditions/tileGrid';
import { getGridCoordinates, sampleTile } from '@domain/conditions/tileSampling';
import { DATASETS } from '@functions/providers/erddap/datasets';
import {
  createDatasetTile,
  fetchDatasetTile,
  parseTimeAxis,
} from '@functions/providers/erddap/griddap';
import { parseNetcdfGrid } from '@functions/providers/erddap/parseNetcdfGrid';
import { calculateErddapJsonLength } from '@tests/support/erddapJson';

import { readSampleBytes, readSampleJson, readSampleText } from './readSample';

const MONTEREY_BAY = { lat: 36.8, lon: -122.2 };
const [MUR] = DATASETS.sst;
// The recorded NetCDF request for temperatures did not include the mask.
const UNMASKED_MUR = { ...MUR, landMaskName: undefined };
const [VIIRS_4_KM, VIIRS_750_M] = DATASETS.chlorophyll;

function countValues(values) {
  return values.filter((value) => !Number.isNaN(value)).length;
}

function parseSample(fileName, dataset) {
  return parseNetcdfGrid(readSampleBytes(`erddap/${fileName}`), dataset);
}

/** Creates a tile of exactly the recorded cells, so that empty padding cannot flatter its size. */
function createUnpaddedTile({ timesMs, lats, lons, values }) {
  const grid = { rowCount: lats.length, columnCount: lons.length, cellSizeDeg: lons[1] - lons[0] };
  return { originLat: lats[0], originLon: lons[0], ...grid, timesMs, values };
}

describe.each([
  ['mur-sst-grid.nc', 'sst', UNMASKED_MUR, 4959, '2026-10-07T09:00:00Z'],
  ['chlorophyll-n21-750m-grid.nc', 'chlorophyll', VIIRS_750_M, 4036, '2026-10-03T19:11:16Z'],
])('%s', (fileName, layer, dataset, expectedCount, expectedTime) => {
  const [{ variable }] = dataset.fields;

  test('has its time and its cells without fill values', () => {
    const { timesMs, values } = parseSample(fileName, dataset);

    expect(timesMs).toEqual([Date.parse(expectedTime)]);
    expect(countValues(values[variable])).toBe(expectedCount);
  });

  test('keeps every value at its coordinates through the adapter and the codec', async () => {
    const { lats, lons, values } = parseSample(fileName, dataset);
    const httpClient = { getBytes: async () => readSampleBytes(`erddap/${fileName}`) };
    const key = getTileKey(layer, 'detail', MONTEREY_BAY);

    const tile = decodeTile(encodeTile(await fetchDatasetTile(httpClient, dataset, key, '(last)')));

    const relativeErrors = [...values[variable]].flatMap((expected, index) => {
      const position = {
        lat: lats[Math.floor(index / lons.length)],
        lon: lons[index % lons.length],
      };
      if (Number.isNaN(expected) || position.lon > -122 || !isCellCenter(tile, position)) return [];
      return Math.abs(sampleTile(tile, variable, position) / expected - 1);
    });
    expect(relativeErrors.length).toBeGreaterThan(500);
    expect(Math.max(...relativeErrors)).toBeLessThan(layer === 'sst' ? 0.0005 : 0.0101);
  });

  test('is at least 20 times smaller as a tile than as JSON', () => {
    const tile = createUnpaddedTile(parseSample(fileName, dataset));

    expect(calculateErddapJsonLength(tile) / encodeTile(tile).length).toBeGreaterThan(20);
  });
});

function isCellCenter(tile, position) {
  return Object.values(getGridCoordinates(tile, position)).every(
    (coordinate) => Math.abs(coordinate - Math.round(coordinate)) < 0.01,
  );
}

test('MUR temperatures are converted to °F', () => {
  expect(parseSample('mur-sst-grid.nc', UNMASKED_MUR).values.sstF[0]).toBeCloseTo(64.4);
});

test('a NaN fill value is missing', () => {
  const fields = [{ variable: 'chlorophyllMgM3', name: 'chlorophyll' }];

  const { values } = parseSample('chlorophyll-modis-8day-grid.nc', { fields });

  expect(countValues(values.chlorophyllMgM3)).toBe(16_756);
});

test('the padded byte mask of MUR is accepted', () => {
  const { lats, lons } = parseSample('mur-mask.nc', { ...MUR, fields: [] });

  expect(lats.length * lons.length).toBe(35);
});

test('an irregular time axis is listed in order', () => {
  const timesMs = parseTimeAxis(readSampleJson('erddap/kd490-n21-time-axis.json'));

  expect(timesMs).toHaveLength(20);
  expect(timesMs.at(-1)).toBe(Date.parse('2026-11-14T19:22:22Z'));
});

test.each(['error-400-invalid-time.txt', 'error-404-unknown-dataset.html'])(
  '%s is rejected',
  (fileName) => {
    expect(() => parseSample(fileName, MUR)).toThrow('Not a valid NetCDF');
  },
);

test.each([
  ['ww3-waves-grid.json', 'waves', DATASETS.waves[0]],
  ['mur-sst-mask-grid.json', 'sst', MUR],
  ['chlorophyll-n20-4km-grid.json', 'chlorophyll', VIIRS_4_KM],
  ['kd490-n21-grid.json', 'clarity', DATASETS.clarity[0]],
  ['currents-blended.json', 'currents', DATASETS.currents[0]],
])('%s has the variables, axes and grid points of its dataset', (fileName, layer, dataset) => {
  const { columnNames, rows } = readSampleJson(`erddap/${fileName}`).table;
  const latIndex = columnNames.indexOf('latitude');
  const positions = rows.map((row) => ({ lat: row[latIndex], lon: row[latIndex + 1] }));
  const key = getTileKey(layer, 'detail', positions[0]);

  const tile = createDatasetTile({ ...dataset, strides: { detail: 1 } }, key, []);

  expect(columnNames).toEqual(expect.arrayContaining(dataset.fields.map((field) => field.name)));
  expect(latIndex).toBe(dataset.hasVerticalAxis ? 2 : 1);
  expect(positions.filter((position) => !isCellCenter(tile, position))).toEqual([]);
});

test.each([
  ['mur.das', MUR],
  ['kd490-n21.das', DATASETS.clarity[0]],
  ['kd490-modis.das', DATASETS.clarity[2]],
  ['currents-blended.das', DATASETS.currents[0]],
  ['hf-radar-east-6km.das', DATASETS.currents[1]],
])('the axes in %s contain the coverage of the dataset', (fileName, { coverage }) => {
  const text = readSampleText(`erddap/${fileName}`);
  const [[south, north], [west, east]] = ['latitude', 'longitude'].map((axis) =>
    text.match(`  ${axis} \\{[^}]*actual_range (.+), (.+);`).slice(1).map(Number),
  );

  expect(coverage.south).toBeGreaterThan(south - 1e-4);
  expect(coverage.west).toBeGreaterThan(west - 1e-4);
  expect(coverage.north).toBeLessThan(north + 1e-4);
  expect(coverage.east).toBeLessThan(east + 1e-4);
});

test.each([
  ['mur-sst-mask-grid.json', MUR],
  ['chlorophyll-n20-4km-grid.json', VIIRS_4_KM],
  ['kd490-n21-grid.json', DATASETS.clarity[0]],
  ['hf-radar-east-6km-grid.json', DATASETS.currents[1]],
])('%s is at least 20 times larger than its tile', (fileName, { fields }) => {
  const text = readSampleText(`erddap/${fileName}`);
  const { columnNames, rows } = JSON.parse(text).table;
  const readColumn = (name) => rows.map((row) => row[columnNames.indexOf(name)] ?? NaN);
  const values = fields.map(({ variable, name, convertValue }) => [
    variable,
    Float32Array.from(readColumn(name), convertValue),
  ]);

  const tile = createUnpaddedTile({
    timesMs: [Date.parse(rows[0][0])],
    lats: [...new Set(readColumn('latitude'))],
    lons: [...new Set(readColumn('longitude'))],
    values: Object.fromEntries(values),
  });

  expect(text.length / encodeTile(tile).length).toBeGreaterThan(20);
});
