import { DAY_MS } from '@domain/durations';
import { setUpGridIngestion } from '@tests/support/gridIngestion';
import { createNetcdfResponse, FILL_VALUE } from '@tests/support/netcdfResponse';

jest.mock('firebase-functions/logger');

const backend = setUpGridIngestion();
const { server, runSchedule, getResult, sampleLayer, listLoggedErrors } = backend;

const SST_LONS = [-83.04, -83.02, -83];
const SST_RESPONSE = createNetcdfResponse({
  timesMs: [0],
  lats: [27.04],
  lons: SST_LONS,
  mask: Uint8Array.of(1, 2, 1),
  analysed_sst: [20, 20, FILL_VALUE],
});

function listGridUrls() {
  return server.requestUrls.filter((url) => url.includes('.nc?')).map(decodeURI);
}

test('reads an area of many tiles in one request', async () => {
  const areas = [{ south: 24, west: -88, north: 28, east: -82 }];

  await runSchedule('erddapChlorophyll', { areas });

  expect(listGridUrls()).toEqual([
    'https://coastwatch.noaa.gov/erddap/griddap/noaacwN20VIIRSchlaDaily.nc' +
      '?chlor_a[(2027-01-05T12:00:00Z)][(0.0)][(23.9):1:(28.1)][(-88.1):1:(-81.9)]',
  ]);
});

test('reads the margin beyond the antimeridian in a second request', async () => {
  await runSchedule('erddapSst', { areas: [{ south: 50, west: -180, north: 52, east: -178 }] });

  expect(listGridUrls().map((url) => url.split('[').at(-1))).toEqual([
    '(-179.98):2:(-177.9)]',
    '(179.9):2:(180)]',
  ]);
});

test('requests no area that the dataset lacks', async () => {
  const hawaii = { south: 20, west: -158, north: 22, east: -156 };

  await runSchedule('erddapClarity', { areas: [hawaii] });

  expect(listGridUrls()).toEqual([]);
});

test('SST is converted to °F, without land and fill values', async () => {
  server.setResponse('jplMURSST41.nc', SST_RESPONSE);

  await runSchedule('erddapSst');

  expect(
    SST_LONS.map((lon) => sampleLayer('sst', 'sstF', { position: { lat: 27.04, lon } })),
  ).toEqual([68, undefined, undefined]);
});

test('a truncated response is rejected', async () => {
  server.setResponse('jplMURSST41.nc', { body: SST_RESPONSE.body.subarray(0, -8) });

  await runSchedule('erddapSst');

  expect(listLoggedErrors()[0]).toContain('truncated in variable analysed_sst');
});

test('a dataset that is no longer updated is not stored', async () => {
  backend.nowMs += 30 * DAY_MS;

  await runSchedule('erddapSst');

  expect(getResult('sst')).toBeUndefined();
});

test('an unknown dataset is logged as an error', async () => {
  server.setResponse('.json?time', { status: 404, body: 'Currently unknown datasetID' });

  await runSchedule('erddapSst');

  expect(listLoggedErrors()[0]).toMatch(/Listing the runs of erddapSst failed.*HTTP 404/);
});
