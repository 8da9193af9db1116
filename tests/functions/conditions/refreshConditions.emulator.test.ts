import * as logger from 'firebase-functions/logger';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { storeResult } from '@functions/conditions/cacheStore';
import { consumeQuota, MAX_COST_PER_WINDOW } from '@functions/conditions/rateLimit';
import { createCoopsProviders } from '@functions/providers/coops/createCoopsProviders';
import { HttpError } from '@functions/providers/httpClient';
import { setUpLoopbackServer } from '@tests/support/loopbackServer';
import { waitUntil } from '@tests/support/waitUntil';
import { createResult, setUpConditionsBackend, START_MS } from './conditionsBackend';

jest.mock('firebase-functions/logger');

const KEY = { type: 'marineForecast', zoneId: 'GMZ830' };
const FORECAST = { headlines: [], periods: [{ name: 'TODAY', text: 'Calm.' }] };

const backend = setUpConditionsBackend();
const server = setUpLoopbackServer();
let fetchForecast;

beforeEach(() => {
  fetchForecast = jest.fn().mockResolvedValue(createResult(FORECAST));
  backend.providers.marineForecast = fetchForecast;
});

describe('requests', () => {
  test('a signed-out caller is rejected', async () => {
    const request = backend.sendRequest({ data: { keys: [KEY] } });
    await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test.each([
    ['no keys', []],
    ['13 keys', Array(13).fill(KEY)],
    ['an invalid zone id', [{ ...KEY, zoneId: 'GMZ/830' }]],
    ['a scheduled key', [{ type: 'tile', layer: 'sst', level: 'detail', south: 26, west: -84 }]],
  ])('a call with %s is rejected', async (_name, keys) => {
    await expect(backend.refreshKeys(keys)).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('no document holds both a uid and a key', async () => {
    await backend.refreshKey(KEY, { uid: 'angler-uid' });
    const job = await backend.readDocument('conditionsJobs', KEY);
    const cacheDocument = await backend.readDocument('conditionsCache', KEY);
    const usage = (await backend.firestore.doc('rateLimits/angler-uid').get()).data();
    expect(JSON.stringify([job, cacheDocument])).not.toContain('angler-uid');
    expect(Object.keys(usage).sort()).toEqual(['cost', 'expiresAt']);
  });
});

describe('caching', () => {
  test('a missing key is fetched and stored', async () => {
    expect(await backend.refreshKey(KEY)).toMatchObject({
      status: 'fresh',
      metadata: { fetchedAt: START_MS },
    });
    expect(await backend.readPayload(KEY)).toEqual(FORECAST);
  });

  test('a key is not fetched again within 60 minutes', async () => {
    await backend.refreshKey(KEY);
    backend.nowMs += 59 * MINUTE_MS;
    await backend.refreshKey(KEY);
    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });

  test('a key is fetched again after 60 minutes', async () => {
    await backend.refreshKey(KEY);
    backend.nowMs += HOUR_MS;
    expect(await backend.refreshKey(KEY)).toMatchObject({
      status: 'fresh',
      metadata: { fetchedAt: backend.nowMs },
    });
  });

  test('20 simultaneous callers all receive the result of one provider request', async () => {
    const results = await Promise.all(
      Array.from({ length: 20 }, (_, index) => backend.refreshKey(KEY, { uid: `uid-${index}` })),
    );
    expect(results.map(({ status }) => status)).toEqual(Array(20).fill('fresh'));
    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });

  test('the fetch of a stalled instance is restarted after its lease expires', async () => {
    let finishFetch;
    fetchForecast.mockReturnValueOnce(new Promise((resolve) => (finishFetch = resolve)));
    const stalledCall = backend.refreshKey(KEY);
    await waitUntil(() => fetchForecast.mock.calls.length === 1);
    backend.nowMs += MINUTE_MS;

    expect(await backend.refreshKey(KEY)).toMatchObject({ status: 'fresh' });
    finishFetch(createResult(FORECAST));
    await stalledCall;
  });

  test('a fetch that finds the same content keeps the version', async () => {
    const first = await backend.refreshKey(KEY);
    backend.nowMs += HOUR_MS;
    const second = await backend.refreshKey(KEY);
    expect(second.metadata).toEqual({ version: first.metadata.version, fetchedAt: backend.nowMs });
  });

  test('a document without a version is fetched again', async () => {
    await backend.firestore
      .doc('conditionsCache/marineForecast_GMZ830')
      .set({ fetchedAt: START_MS });
    await backend.refreshKey(KEY);
    expect(await backend.readPayload(KEY)).toEqual(FORECAST);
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
      server.createClient({ timeoutMs: 300 }),
      () => START_MS,
    );
    server.setResponse('/datagetter', reply);

    expect(await backend.refreshKey(key)).toMatchObject({
      status: 'failed',
      metadata: { fetchedAt },
    });
    expect(await backend.readPayload(key)).toEqual(extremes);
  });

  test('a key whose provider never answers fails after 10 s', async () => {
    fetchForecast.mockImplementation(() => {
      // Only the key's timeout, which is set after this call, runs on the fake clock.
      jest.useFakeTimers();
      void Promise.resolve().then(() => {
        jest.advanceTimersByTime(10 * SECOND_MS);
        jest.useRealTimers();
      });
      return new Promise(() => {});
    });

    expect(await backend.refreshKey(KEY)).toEqual({ status: 'failed', metadata: null });
  });

  test.each([
    [403, 1],
    [503, 0],
  ])('HTTP %d is logged as %d errors', async (status, expectedCount) => {
    logger.error.mockClear();
    fetchForecast.mockRejectedValue(new HttpError('https://provider.test', status, ''));

    await backend.refreshKey(KEY);

    expect(logger.error).toHaveBeenCalledTimes(expectedCount);
  });

  test('a failed key is not retried at once', async () => {
    fetchForecast.mockRejectedValueOnce(new Error('HTTP 503'));
    await backend.refreshKey(KEY);
    expect(await backend.refreshKey(KEY)).toEqual({ status: 'failed', metadata: null });
  });

  test('a manual retry fetches a failed key at once', async () => {
    fetchForecast.mockRejectedValueOnce(new Error('HTTP 503'));
    await backend.refreshKey(KEY);
    expect(await backend.refreshKey(KEY, { isManualRetry: true })).toMatchObject({
      status: 'fresh',
    });
  });

  test('a failed key does not fail the other keys of the call', async () => {
    backend.providers.advisories = () => Promise.reject(new Error('HTTP 503'));
    const results = await backend.refreshKeys([{ ...KEY, type: 'advisories' }, KEY]);
    expect(results.map(({ status }) => status)).toEqual(['failed', 'fresh']);
  });

  test('a failed key is retried after a minute', async () => {
    fetchForecast.mockRejectedValueOnce(new Error('HTTP 503'));
    await backend.refreshKey(KEY);
    backend.nowMs += MINUTE_MS;
    expect(await backend.refreshKey(KEY)).toMatchObject({ status: 'fresh' });
  });

  test('the retry delay doubles after each failure', async () => {
    const attemptMinutes = [];
    fetchForecast.mockImplementation(async () => {
      attemptMinutes.push((backend.nowMs - START_MS) / MINUTE_MS);
      throw new Error('HTTP 503');
    });
    for (let minute = 0; minute <= 7; minute += 1) {
      backend.nowMs = START_MS + minute * MINUTE_MS;
      await backend.refreshKey(KEY);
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
    await expect(backend.refreshKey(KEY, { uid: 'busy-uid' })).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
    expect(await backend.refreshKey(KEY, { uid: 'other-uid' })).toMatchObject({ status: 'fresh' });
  });

  test('it resets after a minute', async () => {
    await exhaustQuota('busy-uid');
    backend.nowMs += MINUTE_MS;
    expect(await backend.refreshKey(KEY, { uid: 'busy-uid' })).toMatchObject({ status: 'fresh' });
  });
});
