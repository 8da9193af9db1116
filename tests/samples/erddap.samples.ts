import {
  createErddapSources,
  DATASETS,
  parseNetcdfGrid,
} from '@functions/providers/erddap/createErddapSources';

import { readSampleBytes, readSampleJson, readSampleText } from './readSample';

// The recorded NetCDF request for temperatures did not include the mask.
const UNMASKED_SST_FIELD = { ...DATASETS.sst.field, landMaskName: undefined };

function parseSample(fileName, field) {
  return parseNetcdfGrid(readSampleBytes(`erddap/${fileName}`), field);
}

test.each([
  ['mur-sst-grid.nc', UNMASKED_SST_FIELD, 4959],
  ['chlorophyll-n21-750m-grid.nc', DATASETS.chlorophyll.field, 4036],
  ['chlorophyll-modis-8day-grid.nc', { layer: 'chlorophyll', name: 'chlorophyll' }, 16_756],
])('%s has its cells without fill values', (fileName, field, expectedCount) => {
  const [values] = Object.values(parseSample(fileName, field).values);

  expect(values.filter(Number.isFinite)).toHaveLength(expectedCount);
});

test('an irregular time axis is listed newest first', async () => {
  const getJson = async () => readSampleJson('erddap/kd490-n21-time-axis.json');
  const { erddapClarity } = createErddapSources({ getJson });

  const timesMs = await erddapClarity.listRunTimesMs(Date.parse('2026-11-16T00:00Z'));

  expect(timesMs[0]).toBe(Date.parse('2026-11-14T19:22:22Z'));
});

test.each(['error-400-invalid-time.txt', 'error-404-unknown-dataset.html'])(
  '%s is rejected',
  (fileName) => {
    expect(() => parseSample(fileName, DATASETS.sst.field)).toThrow('Not a valid NetCDF');
  },
);

test.each([
  ['mur-sst-mask-grid.json', DATASETS.sst],
  ['chlorophyll-n20-4km-grid.json', DATASETS.chlorophyll],
  ['kd490-n21-grid.json', DATASETS.clarity],
])('%s has the variable and the axes of its dataset', (fileName, dataset) => {
  const { columnNames } = readSampleJson(`erddap/${fileName}`).table;

  expect(columnNames).toContain(dataset.field.name);
  expect(columnNames.indexOf('latitude')).toBe(dataset.hasAltitudeAxis ? 2 : 1);
});

test.each([
  ['mur.das', DATASETS.sst],
  ['kd490-n21.das', DATASETS.clarity],
])('the axes in %s contain the extent of the dataset', (fileName, { extent }) => {
  const text = readSampleText(`erddap/${fileName}`);
  const [[south, north], [west, east]] = ['latitude', 'longitude'].map((axis) =>
    text.match(`  ${axis} \\{[^}]*actual_range (.+), (.+);`).slice(1).map(Number),
  );

  expect(extent.south).toBeGreaterThan(south - 1e-4);
  expect(extent.west).toBeGreaterThan(west - 1e-4);
  expect(extent.north).toBeLessThan(north + 1e-4);
  expect(extent.east).toBeLessThan(east + 1e-4);
});
