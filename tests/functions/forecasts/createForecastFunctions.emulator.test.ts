import { getTileKey } from '@domain/conditions/tileGrid';
import { HOUR_MS } from '@domain/durations';
import { readFetchedAt, readResult } from '@functions/conditions/cacheStore';
import { createForecastFunctions } from '@functions/forecasts/createForecastFunctions';
import { createForecastStore } from '@functions/forecasts/forecastStore';
import { HOST_POLICIES } from '@functions/providers/hostPolicies';
import { listStepTimesMs } from '@functions/providers/nomads/cycles';
import { FORECAST_MODELS } from '@functions/providers/nomads/models';
import { connectAdminApp } from '@tests/support/adminApp';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { createTile } from '@tests/support/tiles';

const CYCLE_MS = Date.parse('2027-01-07T00:00:00Z');

const server = setUpLoopbackServer();
const { firestore, disconnect } = connectAdminApp();
const getTimeMs = () => CYCLE_MS + 5 * HOUR_MS;
const store = createForecastStore(firestore, getTimeMs);
const functions = createForecastFunctions({ firestore, httpClient: server.httpClient, getTimeMs });

afterAll(disconnect);

test('an ingested tile is a conditions cache document', async () => {
  const key = getTileKey('waves', 'detail', { lat: 27, lon: -83 });
  const payload = createTile({ waveHeightFt: [[[2.5, NaN]]] });
  const result = { source: 'NOAA GFS-Wave', issuedAt: CYCLE_MS, payload };

  await store.writeTile(key, result);

  expect(await readResult(firestore, key)).toEqual(result);
  expect(await readFetchedAt(firestore, key)).toBe(getTimeMs());
});

test('the schedule requests US waters only for the model whose cycle is not stored', async () => {
  await store.writeCycleMs('waves', CYCLE_MS);
  await store.writeCycleMs('weather', CYCLE_MS - 6 * HOUR_MS);

  await functions.ingestForecasts.run({});

  expect(server.requestUrls).toEqual([
    expect.stringMatching(/filter_gfs_0p25.*toplat=71&leftlon=179&rightlon=301&bottomlat=9$/),
  ]);
});

test('the requests of one cycle use under three quarters of the function timeout', () => {
  const requestCount = FORECAST_MODELS.length * listStepTimesMs(CYCLE_MS).length;

  const durationS = (requestCount * HOST_POLICIES['nomads.ncep.noaa.gov'].intervalMs) / 1000;

  expect(durationS).toBeLessThan(0.75 * functions.ingestForecasts.__endpoint.timeoutSeconds);
});
