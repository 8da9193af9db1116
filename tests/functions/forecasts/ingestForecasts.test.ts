import { getCacheId } from '@domain/conditions/keys';
import { sampleTile } from '@domain/conditions/tileSampling';
import { HOUR_MS } from '@domain/durations';
import { ingestForecasts } from '@functions/forecasts/ingestForecasts';
import { createGribMessage } from '@tests/support/gribMessage';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';

const server = setUpLoopbackServer();

const CYCLE_MS = Date.parse('2027-01-07T00:00:00Z');
const REGION = {
  requestBounds: { south: 49, west: 179, north: 61, east: 191 },
  areas: { aleutians: { south: 50, west: -180, north: 52, east: -178 } },
};

// One row at 51°N: 179.75°E, 180° and 179.75°W.
const SEA = { lat: 51, lon: 179.75 };
const LAND = { lat: 51, lon: -179.75 };

function createStepResponse(fields) {
  const messages = fields.map(([parameterId, levelType, row]) =>
    createGribMessage({ parameterId, levelType, rows: [row], firstLat: 51, firstLon: 179.75 }),
  );
  return { body: Buffer.concat(messages) };
}

// The wave height in meters equals the forecast hour.
function createWaveResponse(url) {
  const forecastHour = Number(url.match(/\.f(\d{3})/)[1]);
  return createStepResponse([
    ['10.0.3', 1, [forecastHour, 1, null]],
    ['10.0.11', 1, [8, 9, null]],
    ['10.0.10', 1, [270, 280, null]],
  ]);
}

const WEATHER_RESPONSE = createStepResponse([
  ['0.3.1', 101, [101_300, 0, 0]],
  ['0.2.22', 1, [15, 0, 0]],
  ['0.0.0', 1, [300, 0, 0]],
  ['0.0.0', 103, [283, 0, 0]],
  ['0.2.2', 103, [10, 0, 0]],
  ['0.2.3', 103, [5, 0, 0]],
]);

let cyclesMs;
let results;
let store;

beforeEach(() => {
  cyclesMs = {};
  results = {};
  store = {
    readCycleMs: async (layer) => cyclesMs[layer] ?? 0,
    writeCycleMs: async (layer, cycleMs) => (cyclesMs[layer] = cycleMs),
    writeTile: async (key, result) => (results[getCacheId(key)] = result),
  };
  server.setResponse('filter_gfswave.pl', createWaveResponse);
  server.setResponse('filter_gfs_0p25.pl', WEATHER_RESPONSE);
});

function runIngestion(httpClient = server.httpClient) {
  const getTimeMs = () => CYCLE_MS + 5 * HOUR_MS;
  return ingestForecasts({ httpClient, store, region: REGION, getTimeMs });
}

test('requests each step of both models once, starting with the last', async () => {
  await runIngestion();

  const subregion = '&subregion=&toplat=61&leftlon=179&rightlon=191&bottomlat=49';
  expect(server.requestUrls).toHaveLength(126);
  expect(server.requestUrls[0]).toBe(
    'https://nomads.ncep.noaa.gov/cgi-bin/filter_gfswave.pl' +
      '?dir=%2Fgfs.20270107%2F00%2Fwave%2Fgridded&file=gfswave.t00z.global.0p25.f186.grib2' +
      `&var_HTSGW=on&var_PERPW=on&var_DIRPW=on&lev_surface=on${subregion}`,
  );
  expect(server.requestUrls.at(-1)).toBe(
    'https://nomads.ncep.noaa.gov/cgi-bin/filter_gfs_0p25.pl' +
      '?dir=%2Fgfs.20270107%2F00%2Fatmos&file=gfs.t00z.pgrb2.0p25.f000' +
      '&var_UGRD=on&var_VGRD=on&var_GUST=on&var_TMP=on&var_PRMSL=on&lev_10_m_above_ground=on' +
      `&lev_surface=on&lev_2_m_above_ground=on&lev_mean_sea_level=on${subregion}`,
  );
});

test('stores detail and overview tiles with the cycle as their issue time', async () => {
  await runIngestion();

  expect(results).toMatchObject({
    'tile_waves_detail_50_-180': { source: 'NOAA GFS-Wave', issuedAt: CYCLE_MS },
    'tile_waves_overview_50_-180': { payload: { cellSizeDeg: 0.5 } },
    'tile_weather_detail_50_-180': { source: 'NOAA GFS', issuedAt: CYCLE_MS },
    'tile_weather_overview_50_-180': { payload: { cellSizeDeg: 1 } },
  });
});

test('puts each wave value at its position and time, across the antimeridian', async () => {
  await runIngestion();

  const { payload } = results['tile_waves_detail_50_-180'];
  const timeMs = CYCLE_MS + 6 * HOUR_MS;
  expect(sampleTile(payload, 'waveHeightFt', SEA, timeMs)).toBeCloseTo(19.685);
  expect(sampleTile(payload, 'wavePeriodS', SEA, timeMs)).toBe(8);
  expect(sampleTile(payload, 'waveFromDeg', { lat: 51, lon: -180 }, timeMs)).toBe(280);
  expect(sampleTile(payload, 'waveHeightFt', LAND, timeMs)).toBeUndefined();
});

test('converts weather units and uses the temperature at 2 m, not at the surface', async () => {
  await runIngestion();

  const { payload } = results['tile_weather_detail_50_-180'];
  expect(sampleTile(payload, 'windEastKt', SEA)).toBeCloseTo(19.44);
  expect(sampleTile(payload, 'windNorthKt', SEA)).toBeCloseTo(9.72);
  expect(sampleTile(payload, 'gustKt', SEA)).toBeCloseTo(29.16);
  expect(sampleTile(payload, 'airTemperatureF', SEA)).toBeCloseTo(49.73);
  expect(sampleTile(payload, 'pressureHpa', SEA)).toBe(1013);
});

test('makes no request for a cycle that is stored', async () => {
  cyclesMs = { waves: CYCLE_MS, weather: CYCLE_MS };

  await runIngestion();

  expect(server.requestUrls).toEqual([]);
});

test.each([403, 404])('uses the previous cycle after one HTTP %d', async (status) => {
  server.setResponse('gfswave.t00z', { status, body: '<html>Not available</html>' });

  await runIngestion();

  expect(cyclesMs).toEqual({ waves: CYCLE_MS - 6 * HOUR_MS, weather: CYCLE_MS });
  expect(server.requestUrls[1]).toContain('gfs.20270106%2F18');
});

test('fails if no current cycle is published', async () => {
  server.setResponse('filter_', { status: 404 });

  await expect(runIngestion()).rejects.toThrow('NOMADS has no current cycle of NOAA GFS-Wave');
});

test('retries a step after a server error', async () => {
  const failures = [{ status: 503 }];
  server.setResponse('f090.grib2', (url) => failures.pop() ?? createWaveResponse(url));

  await runIngestion();

  expect(cyclesMs.waves).toBe(CYCLE_MS);
});

test.each([
  ['HTML', { body: '<html>Over the rate limit</html>' }, 'Invalid GRIB2'],
  ['truncated', { body: WEATHER_RESPONSE.body.subarray(0, 100) }, 'truncated'],
  ['missing a field', createStepResponse([['10.0.3', 1, [1]]]), 'no PERPW field'],
  ['not found', { status: 404 }, 'HTTP 404'],
])('stores only the other model if one wave step is %s', async (_name, reply, expectedMessage) => {
  server.setResponse('f180.grib2', reply);

  await expect(runIngestion()).rejects.toThrow(expectedMessage);

  expect(cyclesMs).toEqual({ weather: CYCLE_MS });
  expect(results).not.toHaveProperty(['tile_waves_detail_50_-180']);
});

test('stores nothing if every response times out', async () => {
  server.setResponse('filter_', { body: 'GRIB', isStalled: true });

  await expect(runIngestion(server.createClient({ timeoutMs: 20 }))).rejects.toThrow(/abort/);

  expect(results).toEqual({});
});

test('does not record a cycle whose tiles were not all written', async () => {
  store.writeTile = () => Promise.reject(new Error('unavailable'));

  await expect(runIngestion()).rejects.toThrow('unavailable');

  expect(cyclesMs).toEqual({});
});
