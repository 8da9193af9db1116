import { decodeGribFields } from '@functions/providers/nomads/decodeGribFields';
import { GFS_WAVES, GFS_WEATHER } from '@functions/providers/nomads/gfsModels';

import { readSampleBytes } from './readSample';

const WAVES = 'gfswave-filter-f003.grib2';
const GFS_F003 = 'gfs-filter-california-f003.grib2';
const GFS_F006 = 'gfs-filter-california-f006.grib2';

function decodeSample(fileName) {
  return decodeGribFields(readSampleBytes(`grib/${fileName}`));
}

function findField(fileName, name) {
  const parameters = [...GFS_WAVES.parameters, ...GFS_WEATHER.parameters];
  const { parameterId, level } = parameters.find((parameter) => parameter.name === name);
  return decodeSample(fileName).find(
    (field) => field.parameterId === parameterId && field.levelType === level.type,
  );
}

// Expected values come from an independent decoder.
test.each([
  [WAVES, 'HTSGW', 17, 0.08, 1.23, 63, 0.44],
  [WAVES, 'PERPW', 17, 1.35, 4.76, 63, 3.47],
  [WAVES, 'DIRPW', 17, 0.86, 359.93, 63, 21.72],
  [GFS_F003, 'GUST', 0, 0.7, 3.2, 16, 2.5],
  [GFS_F003, 'TMP', 0, 265.12, 282.38, 16, 270.56],
  [GFS_F003, 'UGRD', 0, -3.32, 3.62, 16, -3.13],
  [GFS_F003, 'VGRD', 0, -2.75, 1.5, 16, -0.39],
  [GFS_F006, 'GUST', 0, 0.51, 3.01, 16, 2.91],
  [GFS_F006, 'TMP', 0, 263.73, 280.6, 16, 269.64],
  [GFS_F006, 'UGRD', 0, -3.82, 3.79, 16, -3.76],
  [GFS_F006, 'VGRD', 0, -3.84, 1.43, 16, -0.32],
])('%s decodes %s', (fileName, name, maskedCount, min, max, index, expectedValue) => {
  const { values } = findField(fileName, name);

  const unmasked = values.filter((value) => !Number.isNaN(value));
  expect(values.length - unmasked.length).toBe(maskedCount);
  expect(Math.min(...unmasked)).toBeCloseTo(min);
  expect(Math.max(...unmasked)).toBeCloseTo(max);
  expect(values[index]).toBeCloseTo(expectedValue);
});

test.each([
  [WAVES, 63, 37.75, 24.25],
  [GFS_F003, 16, 36.75, 241.25],
])('%s has index %d at %d, %d', (fileName, index, expectedLat, expectedLon) => {
  const [{ firstLat, firstLon, latStepDeg, lonStepDeg, columnCount }] = decodeSample(fileName);

  expect(firstLat + Math.floor(index / columnCount) * latStepDeg).toBeCloseTo(expectedLat);
  expect(firstLon + (index % columnCount) * lonStepDeg).toBeCloseTo(expectedLon);
});

test.each([
  ['gfswave-global-htsgw-f024.grib2', 'packing template 40'],
  ['gfswave.t18z.atlocn.0p16.f001.grib2', 'packing template 40'],
  ['error-403-future-cycle.html', 'no edition 2 message'],
  ['error-404-file-not-present.html', 'no edition 2 message'],
])('%s is rejected', (fileName, expectedMessage) => {
  expect(() => decodeSample(fileName)).toThrow(expectedMessage);
});
