import { COVERED_AREAS } from '@domain/conditions/coverage';
import { HOUR_MS } from '@domain/durations';
import { fetchGfsStep } from '@functions/providers/nomads/createGfsSources';
import { GFS_WAVES } from '@functions/providers/nomads/gfsModels';
import { setUpGridIngestion } from '@tests/support/gridIngestion';
import {
  createGfsResponse,
  GFS_WAVE_FIELDS,
  GFS_WEATHER_FIELDS,
} from '@tests/support/gridProviders';

jest.mock('firebase-functions/logger');

const CYCLE_MS = Date.parse('2027-01-07T12:00Z');

const { server, runSchedule, getResult, sampleLayer, listLoggedErrors } = setUpGridIngestion();

test('requests each step once, ending with the first', async () => {
  await runSchedule('gfsWeather');

  expect(server.requestUrls).toHaveLength(63);
  expect(server.requestUrls.at(-1)).toBe(
    'https://nomads.ncep.noaa.gov/cgi-bin/filter_gfs_0p25.pl' +
      '?dir=%2Fgfs.20270107%2F12%2Fatmos&file=gfs.t12z.pgrb2.0p25.f000' +
      '&var_UGRD=on&var_VGRD=on&var_GUST=on&var_TMP=on&var_PRMSL=on&var_PRATE=on&var_TCDC=on' +
      '&var_VIS=on&var_CAPE=on&var_REFC=on&lev_10_m_above_ground=on&lev_surface=on' +
      '&lev_2_m_above_ground=on&lev_mean_sea_level=on&lev_entire_atmosphere=on' +
      '&subregion=&toplat=31&leftlon=269&rightlon=281&bottomlat=19',
  );
});

test('one subregion reaches from Guam to Maine, and from Samoa to the Arctic', async () => {
  const request = { model: GFS_WAVES, cycleMs: CYCLE_MS, timeMs: CYCLE_MS, areas: COVERED_AREAS };

  await fetchGfsStep(server.httpClient, request);

  expect(server.requestUrls).toEqual([
    'https://nomads.ncep.noaa.gov/cgi-bin/filter_gfswave.pl' +
      '?dir=%2Fgfs.20270107%2F12%2Fwave%2Fgridded&file=gfswave.t12z.global.0p25.f000.grib2' +
      '&var_HTSGW=on&var_PERPW=on&var_DIRPW=on&lev_surface=on' +
      '&subregion=&toplat=81&leftlon=139&rightlon=301&bottomlat=-21',
  ]);
});

test('stores detail and overview tiles with the cycle as their issue time', async () => {
  await runSchedule('gfsWaves');

  expect([getResult('waves'), getResult('waves', { level: 'overview' })]).toMatchObject([
    { source: 'NOAA GFS-Wave', issuedAt: CYCLE_MS, payload: { cellSizeDeg: 0.25 } },
    { source: 'NOAA GFS-Wave', issuedAt: CYCLE_MS, payload: { cellSizeDeg: 0.5 } },
  ]);
});

test('puts each wave value at its position and time, across the antimeridian', async () => {
  server.setResponse('filter_gfswave', (url) => {
    const forecastHour = Number(url.match(/\.f(\d{3})/)[1]);
    const grid = { rows: [[forecastHour, null, 1]], firstLat: 51, firstLon: 179.75 };
    return createGfsResponse(GFS_WAVE_FIELDS, grid);
  });

  await runSchedule('gfsWaves', { areas: [{ south: 50, west: 178, north: 52, east: 182 }] });

  const timeMs = CYCLE_MS + 6 * HOUR_MS;
  expect(
    [179.75, -180, -179.75].map((lon) =>
      sampleLayer('waves', 'waveHeightFt', { position: { lat: 51, lon }, timeMs }),
    ),
  ).toEqual([expect.closeTo(26.25), undefined, expect.closeTo(9.85)]);
});

test('converts the instant weather values at their own levels', async () => {
  const expectedValues = {
    windEastKt: 19.4,
    windNorthKt: 9.8,
    gustKt: 29.2,
    airTemperatureF: 50,
    pressureHpa: 1013,
    rainInPerH: 0.14,
    cloudCoverPercent: 40,
    airVisibilityNm: 5,
  };

  await runSchedule('gfsWeather');

  for (const [variable, expectedValue] of Object.entries(expectedValues)) {
    expect(sampleLayer('weather', variable)).toBeCloseTo(expectedValue);
  }
});

test.each([
  [1500, 40, 1],
  [1500, 20, 0],
  [200, 40, 0],
])('%d J/kg with %d dBZ gives the thunder signal %d', async (cape, reflectivity, expected) => {
  const fields = { CAPE: ['0.7.6', 1, cape], REFC: ['0.16.196', 10, reflectivity] };
  server.setResponse('filter_gfs_0p25', createGfsResponse({ ...GFS_WEATHER_FIELDS, ...fields }));

  await runSchedule('gfsWeather');

  expect(sampleLayer('weather', 'thunderSignal')).toBe(expected);
});

test('a missing sky field is logged and left missing, and the wind is stored', async () => {
  const { REFC, ...fields } = GFS_WEATHER_FIELDS;
  server.setResponse('filter_gfs_0p25', createGfsResponse(fields));

  await runSchedule('gfsWeather');

  expect(listLoggedErrors()).toEqual(['NOAA GFS has steps without thunderSignal']);
  expect(sampleLayer('weather', 'thunderSignal')).toBeUndefined();
  expect(sampleLayer('weather', 'windEastKt')).toBeCloseTo(19.4);
});

test.each([
  [404, '<p>Data file is not present</p>'],
  [403, '<title>Request for Future Data</title>'],
])('HTTP %d for an unpublished cycle leads to the previous one', async (status, body) => {
  server.setResponse('gfswave.t12z', { status, body });

  await runSchedule('gfsWaves');

  expect(getResult('waves').issuedAt).toBe(CYCLE_MS - 6 * HOUR_MS);
  expect(listLoggedErrors()).toEqual([]);
});

test('retries a step after a server error', async () => {
  const failures = [{ status: 503 }];
  server.setResponse('f090.grib2', () => failures.pop() ?? createGfsResponse(GFS_WAVE_FIELDS));

  await runSchedule('gfsWaves');

  expect(getResult('waves').issuedAt).toBe(CYCLE_MS);
});

test.each([
  ['truncated', { body: createGfsResponse(GFS_WAVE_FIELDS).body.subarray(0, 100) }, 'truncated'],
  ['missing a field', createGfsResponse({ HTSGW: GFS_WAVE_FIELDS.HTSGW }), 'no PERPW field'],
  ['not found', { status: 404 }, 'HTTP 404'],
])('stores no cycle in which one step is %s', async (_name, reply, expectedMessage) => {
  server.setResponse('f180.grib2', reply);

  await runSchedule('gfsWaves');

  expect(getResult('waves')).toBeUndefined();
  expect(listLoggedErrors()[0]).toContain(expectedMessage);
});
