import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { createProvider } from '@functions/providers/provider';
import { waitUntil } from '@tests/support/waitUntil';
import {
  createDeferred,
  createResult,
  setUpConditionsBackend,
  START_MS,
} from './conditionsBackend';

jest.mock('firebase-functions/logger');

const QUEUE_NAME = 'erddap';
const KEY = { type: 'tile', layer: 'sst', level: 'detail', south: 26, west: -84 };

const backend = setUpConditionsBackend();
let fetchTile;

function createTileResult(sstF) {
  const grid = { originLat: 26, originLon: -84, cellSizeDeg: 2, rowCount: 1, columnCount: 1 };
  return createResult({ ...grid, timesMs: [START_MS], values: { sstF: Float32Array.of(sstF) } });
}

async function readSstF() {
  return (await backend.readPayload(KEY))?.values.sstF[0];
}

/** Returns whether `action` writes the document that triggers the worker. */
async function isWorkerTriggeredBy(action) {
  const queueRef = backend.firestore.doc(`conditionsQueues/${QUEUE_NAME}`);
  await queueRef.delete();
  await action();
  return (await queueRef.get()).exists;
}

async function fetchThroughQueue() {
  await backend.refreshKey(KEY);
  await backend.runWorker(QUEUE_NAME);
}

beforeEach(() => {
  fetchTile = jest.fn().mockResolvedValue(createTileResult(70));
  backend.providers.tile = createProvider(fetchTile, QUEUE_NAME);
});

describe('queue', () => {
  test('the callable leaves the key of a slow provider pending', async () => {
    expect(await backend.refreshKey(KEY)).toEqual({ status: 'pending', fetchedAt: null });
    expect(fetchTile).not.toHaveBeenCalled();
  });

  test('queuing a key triggers the worker', async () => {
    expect(await isWorkerTriggeredBy(() => backend.refreshKey(KEY))).toBe(true);
  });

  test('concurrent workers fetch a queued key once', async () => {
    await backend.refreshKey(KEY);
    await Promise.all(Array.from({ length: 5 }, () => backend.runWorker(QUEUE_NAME)));
    expect(await backend.refreshKey(KEY)).toEqual({ status: 'fresh', fetchedAt: START_MS });
    expect(fetchTile).toHaveBeenCalledTimes(1);
  });

  test('a run takes the three most recently requested keys', async () => {
    for (const south of [20, 22, 24, 26]) {
      backend.nowMs += SECOND_MS;
      await backend.refreshKey({ ...KEY, south });
    }
    await backend.runWorker(QUEUE_NAME);
    expect(fetchTile.mock.calls.map(([key]) => key.south).sort()).toEqual([22, 24, 26]);
  });

  test('a job triggers the next run even if it fails', async () => {
    fetchTile.mockRejectedValue(new Error('HTTP 503'));
    await backend.refreshKey(KEY);
    expect(await isWorkerTriggeredBy(() => backend.runWorker(QUEUE_NAME))).toBe(true);
  });

  test('polling a key that stays queued triggers the worker every 15 s', async () => {
    await backend.refreshKey(KEY);
    expect(await isWorkerTriggeredBy(() => backend.refreshKey(KEY))).toBe(false);
    backend.nowMs += 15 * SECOND_MS;
    expect(await isWorkerTriggeredBy(() => backend.refreshKey(KEY))).toBe(true);
  });

  test('the lease of a crashed worker expires', async () => {
    fetchTile.mockReturnValueOnce(createDeferred().promise);
    void fetchThroughQueue();
    await waitUntil(() => fetchTile.mock.calls.length === 1);
    backend.nowMs += 9 * MINUTE_MS;
    await fetchThroughQueue();
    expect(await readSstF()).toBeCloseTo(70);
  });
});

describe('composites', () => {
  test('the first result is stored while the key is still pending', async () => {
    const secondResult = createDeferred();
    backend.providers.tile.fetchResults = async function* () {
      yield createTileResult(70);
      yield await secondResult.promise;
    };
    const workerRun = fetchThroughQueue();
    await waitUntil(async () => (await readSstF()) !== undefined);
    expect(await backend.refreshKey(KEY)).toEqual({ status: 'pending', fetchedAt: START_MS });

    secondResult.resolve(createTileResult(72));
    await workerRun;
    expect(await readSstF()).toBeCloseTo(72);
  });

  test('the first result stays fresh if a later one fails', async () => {
    backend.providers.tile.fetchResults = async function* () {
      yield createTileResult(70);
      throw new Error('HTTP 503');
    };
    await fetchThroughQueue();
    expect(await backend.refreshKey(KEY)).toEqual({ status: 'fresh', fetchedAt: START_MS });
  });

  test('the provider receives the stored result', async () => {
    await fetchThroughQueue();
    const fetchResults = jest.spyOn(backend.providers.tile, 'fetchResults');
    backend.nowMs += HOUR_MS;
    await fetchThroughQueue();
    expect(fetchResults).toHaveBeenCalledWith(KEY, createTileResult(70), expect.anything());
  });
});

describe('priority', () => {
  let requests;
  let onEarlierDay;

  async function drainQueue() {
    const jobs = backend.firestore.collection('conditionsJobs');
    await waitUntil(async () => {
      await backend.runWorker(QUEUE_NAME);
      return (await jobs.where('state', '!=', 'idle').get()).empty;
    }, 2 * MINUTE_MS);
  }

  beforeEach(() => {
    requests = [];
    onEarlierDay = jest.fn();
    backend.providers.tile.fetchResults = async function* ({ south }, previous, options) {
      if (!previous) {
        requests.push({ south, ageDays: 0 });
        yield createTileResult(70);
      }
      for (const ageDays of [1, 2]) {
        await options.waitForIdleQueue();
        requests.push({ south, ageDays });
        await onEarlierDay();
      }
      yield createTileResult(72);
    };
  });

  test("every queued tile's newest day precedes any earlier day", async () => {
    await backend.refreshKeys([20, 22, 24, 26].map((south) => ({ ...KEY, south })));
    await drainQueue();
    expect(requests.map(({ ageDays }) => ageDays)).toEqual([0, 0, 0, 0, 1, 2, 1, 2, 1, 2, 1, 2]);
  });

  test('a running composite pauses for the newest day of a new tile', async () => {
    onEarlierDay.mockImplementationOnce(() => backend.refreshKey({ ...KEY, south: 20 }));
    await fetchThroughQueue();
    const compositeRun = backend.runWorker(QUEUE_NAME);
    await waitUntil(() => backend.readDocument('conditionsJobs', { ...KEY, south: 20 }));
    await backend.runWorker(QUEUE_NAME);
    await compositeRun;

    expect(requests).toEqual([
      { south: 26, ageDays: 0 },
      { south: 26, ageDays: 1 },
      { south: 20, ageDays: 0 },
      { south: 26, ageDays: 2 },
    ]);
  });

  test('a tile that awaits its earlier days is pending', async () => {
    await fetchThroughQueue();
    expect(await backend.refreshKey(KEY)).toEqual({ status: 'pending', fetchedAt: START_MS });
  });

  test("a composite that nears the worker's timeout is queued again", async () => {
    onEarlierDay.mockImplementationOnce(() => (backend.nowMs += 7 * MINUTE_MS));
    await fetchThroughQueue();
    await backend.runWorker(QUEUE_NAME);
    const job = await backend.readDocument('conditionsJobs', KEY);
    expect(job).toMatchObject({ state: 'queued', failureCount: 0 });
  });
});

describe('schedule', () => {
  async function runScheduleAfter(delayMs) {
    backend.nowMs += delayMs;
    await backend.runSchedule();
    await backend.runWorker(QUEUE_NAME);
    return (await backend.readDocument('conditionsCache', KEY)).fetchedAt;
  }

  beforeEach(fetchThroughQueue);

  test('a recently requested tile is refreshed', async () => {
    expect(await runScheduleAfter(6 * HOUR_MS)).toBe(START_MS + 6 * HOUR_MS);
  });

  test("a refresh waits for a user's key", async () => {
    await backend.refreshKey({ ...KEY, south: 20 });
    expect(await runScheduleAfter(6 * HOUR_MS)).toBe(START_MS);
  });

  test('a fresh tile is not refreshed', async () => {
    expect(await runScheduleAfter(MINUTE_MS)).toBe(START_MS);
  });

  test('refreshes stop three days after the last request', async () => {
    await runScheduleAfter(2 * DAY_MS);
    expect(await runScheduleAfter(2 * DAY_MS)).toBe(START_MS + 2 * DAY_MS);
  });

  test('a request for a fresh tile extends its refreshes', async () => {
    await runScheduleAfter(2 * DAY_MS);
    await backend.refreshKey(KEY);
    expect(await runScheduleAfter(2 * DAY_MS)).toBe(START_MS + 4 * DAY_MS);
  });
});
