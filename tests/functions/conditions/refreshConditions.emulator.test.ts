import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/durations';
import { storeResult } from '@functions/conditions/cacheStore';
import { MAX_COST_PER_WINDOW } from '@domain/conditions/requestCost';
import { consumeQuota } from '@functions/conditions/rateLimit';
import { createCoopsProviders } from '@functions/providers/coops/createCoopsProviders';
import { createLiveProviders } from '@functions/providers/createLiveProviders';
import { createProvider } from '@functions/providers/provider';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { waitUntil } from '@tests/support/waitUntil';
import {
  createDeferred,
  createResult,
  setUpConditionsBackend,
  START_MS,
} from './conditionsBackend';

jest.mock('firebase-functions/logger');

const KEY = { type: 'marineForecast', zoneId: 'GMZ830' };
const FORECAST = { headlines: [], periods: [{ name: 'TODAY', text: 'Calm.' }] };

const backend = setUpConditionsBackend();
const server = setUpLoopbackServer();
let fetchForecast;

beforeEach(() => {
  fetchForecast = jest.fn().mockResolvedValue(createResult(FORECAST));
  backend.providers.marineForecast = createProvider(fetchForecast);
});

describe('requests', () => {
  test('a signed-out caller is rejected', async () => {
    const request = backend.sendRequest({ data: { keys: [KEY] } });
    await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test.each([
    ['no keys', []],
    ['25 keys', Array(25).fill(KEY)],
    ['an invalid zone id', [{ ...KEY, zoneId: 'GMZ/830' }]],
    [
      'a tile off the grid',
      [{ type: 'tile', layer: 'sst', level: 'detail', south: 27, west: -84 }],
    ],
  ])('a call with %s is rejected', async (_name, keys) => {
    await expect(backend.refreshKeys(keys)).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('no document holds both a uid and a key', async () => {
    await backend.pollKey(KEY, 'angler-uid');
    const job = await backend.readDocument('conditionsJobs', KEY);
    const cacheDocument = await backend.readDocument('conditionsCache', KEY);
    const usage = (await backend.firestore.doc('rateLimits/angler-uid').get()).data();
    expect(JSON.stringify([job, cacheDocument])).not.toContain('angler-uid');
    expect(Object.keys(usage).sort()).toEqual(['cost', 'expiresAt']);
  });
});

describe('caching', () => {
  test('a missing key is fetched and stored', async () => {
    expect(await backend.pollKey(KEY)).toEqual({ status: 'fresh', fetchedAt: START_MS });
    expect(await backend.readPayload(KEY)).toEqual(FORECAST);
  });

  test('a key is not fetched again within 60 minutes', async () => {
    await backend.pollKey(KEY);
    backend.nowMs += 59 * MINUTE_MS;
    await backend.pollKey(KEY);
    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });

  test('a key is fetched again after 60 minutes', async () => {
    await backend.pollKey(KEY);
    backend.nowMs += HOUR_MS;
    expect(await backend.pollKey(KEY)).toEqual({ status: 'fresh', fetchedAt: backend.nowMs });
  });

  test('100 simultaneous requests for one key cause one provider request', async () => {
    await Promise.all(
      Array.from({ length: 100 }, (_, index) => backend.refreshKey(KEY, `uid-${index}`)),
    );
    expect(await backend.pollKey(KEY)).toMatchObject({ status: 'fresh' });
    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });

  test('the fetch of a crashed instance is restarted after its lease expires', async () => {
    fetchForecast.mockReturnValueOnce(createDeferred().promise);
    void backend.refreshKey(KEY);
    await waitUntil(() => fetchForecast.mock.calls.length === 1);
    backend.nowMs += MINUTE_MS;
    expect(await backend.pollKey(KEY)).toMatchObject({ status: 'fresh' });
  });

  test('confirming the stored result keeps a payload that was stored meanwhile', async () => {
    const newerForecast = { ...FORECAST, headlines: ['GALE WARNING'] };
    await backend.pollKey(KEY);
    backend.providers.marineForecast.fetchResults = async function* (_key, previous) {
      await storeResult(backend.firestore, KEY, createResult(newerForecast), START_MS);
      yield previous;
    };
    backend.nowMs += HOUR_MS;

    expect(await backend.pollKey(KEY)).toEqual({ status: 'fresh', fetchedAt: backend.nowMs });
    expect(await backend.readPayload(KEY)).toEqual(newerForecast);
  });
});

describe('a slow provider', () => {
  const ADVISORIES_KEY = { type: 'advisories', zoneId: 'GMZ830' };

  beforeEach(() => {
    const httpClient = server.createClient({ timeoutMs: HOUR_MS });
    backend.providers = createLiveProviders(httpClient, () => START_MS);
    server.setResponse('https://', { body: '{', isStalled: true });
  });

  test('has no fetch running after the call has returned', async () => {
    const keys = [
      KEY,
      ADVISORIES_KEY,
      { type: 'marineZone', latTenths: 277, lonTenths: -826 },
      { type: 'tideExtremes', stationId: '8726520', year: 2027 },
      { type: 'tideCurve', stationId: '8726520', year: 2027, month: 1 },
      { type: 'waterLevel', stationId: '8726520' },
    ];
    await backend.refreshKeys(keys);
    const jobs = await Promise.all(keys.map((key) => backend.readDocument('conditionsJobs', key)));
    expect(jobs.map(({ state }) => state)).toEqual(keys.map(() => 'queued'));
  });

  test('does not block the other keys of the call', async () => {
    backend.providers.marineForecast = createProvider(fetchForecast);
    const results = await backend.refreshKeys([ADVISORIES_KEY, KEY]);
    expect(results.map(({ status }) => status)).toEqual(['pending', 'fresh']);
  });

  test('is fetched by the worker that the call triggers', async () => {
    await backend.refreshKey(ADVISORIES_KEY);
    server.setResponse('/alerts', { body: { features: [] } });
    const [queueRef] = await backend.firestore.collection('conditionsQueues').listDocuments();
    await backend.runWorker(queueRef.id);
    expect(await backend.readPayload(ADVISORIES_KEY)).toEqual([]);
  });
});

describe('failures', () => {
  test.each([
    [
      'an error body with HTTP 200',
      { body: { error: { message: 'No Predictions data was found.' } } },
    ],
    ['a timeout', { body: '{"predictions":[', isStalled: true }],
    ['HTML', { body: '<html>Maintenance</html>' }],
    ['truncated JSON', { body: '{"predictions":[{"t":"2027-01-0' }],
  ])('%s leaves the payload and fetchedAt unchanged', async (_name, reply) => {
    const key = { type: 'tideExtremes', stationId: '8726520', year: 2027 };
    const extremes = [{ kind: 'high', timeMs: START_MS, heightFt: 2 }];
    const fetchedAt = START_MS - 100 * DAY_MS;
    await storeResult(backend.firestore, key, createResult(extremes), fetchedAt);
    backend.providers = createCoopsProviders(
      server.createClient({ timeoutMs: 1000 }),
      () => START_MS,
    );
    server.setResponse('/datagetter', reply);

    expect(await backend.pollKey(key)).toEqual({ status: 'failed', fetchedAt });
    expect(await backend.readPayload(key)).toEqual(extremes);
  });

  test('a failed key is not retried at once', async () => {
    fetchForecast.mockRejectedValueOnce(new Error('HTTP 503'));
    await backend.pollKey(KEY);
    expect(await backend.pollKey(KEY)).toEqual({ status: 'failed', fetchedAt: null });
  });

  test('a failed key is retried after a minute', async () => {
    fetchForecast.mockRejectedValueOnce(new Error('HTTP 503'));
    await backend.pollKey(KEY);
    backend.nowMs += MINUTE_MS;
    expect(await backend.pollKey(KEY)).toMatchObject({ status: 'fresh' });
  });

  test('the retry delay doubles after each failure', async () => {
    const attemptMinutes = [];
    fetchForecast.mockImplementation(async () => {
      attemptMinutes.push((backend.nowMs - START_MS) / MINUTE_MS);
      throw new Error('HTTP 503');
    });
    for (let minute = 0; minute <= 7; minute += 1) {
      backend.nowMs = START_MS + minute * MINUTE_MS;
      await backend.pollKey(KEY);
    }
    expect(attemptMinutes).toEqual([0, 1, 3, 7]);
  });
});

describe('rate limit', () => {
  function exhaustQuota(uid) {
    const dependencies = { firestore: backend.firestore, getTimeMs: () => backend.nowMs };
    return consumeQuota(dependencies, uid, MAX_COST_PER_WINDOW);
  }

  test('only the user who exceeds it is rejected', async () => {
    await exhaustQuota('busy-uid');
    await expect(backend.refreshKey(KEY, 'busy-uid')).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
    expect(await backend.pollKey(KEY, 'other-uid')).toMatchObject({ status: 'fresh' });
  });

  test('it resets after a minute', async () => {
    await exhaustQuota('busy-uid');
    backend.nowMs += MINUTE_MS;
    expect(await backend.pollKey(KEY, 'busy-uid')).toMatchObject({ status: 'fresh' });
  });

  test('150 new keys in parallel calls use under a third of it', async () => {
    backend.providers.marineForecast = createProvider(fetchForecast, 'slow');
    const keys = Array.from({ length: 150 }, (_, index) => ({
      ...KEY,
      zoneId: `GMZ${100 + index}`,
    }));
    const batches = Array.from({ length: 10 }, (_, index) =>
      keys.slice(index * 15, (index + 1) * 15),
    );
    await Promise.all(batches.map((batch) => backend.refreshKeys(batch, 'busy-uid')));
    const usage = await backend.firestore.doc('rateLimits/busy-uid').get();
    expect(usage.get('cost')).toBe(3150);
  });
});
