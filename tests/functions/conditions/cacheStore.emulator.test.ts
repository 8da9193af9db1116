import { decompressJson } from '@domain/compressedJson';
import { getCacheId } from '@domain/conditions/keys';
import { DAY_MS } from '@domain/durations';
import { storeScheduledResults } from '@functions/conditions/cacheStore';
import { createResult, setUpConditionsBackend, START_MS } from './conditionsBackend';

const KEY = { type: 'tile', layer: 'sst', level: 'detail', south: 26, west: -84 };
const NEIGHBOR_KEY = { ...KEY, south: 28 };
const DATED_KEY = { ...KEY, date: '2027-01-06' };

const backend = setUpConditionsBackend();

function createSstResult(key, sstF) {
  const grid = { originLat: 27, originLon: -83, cellSizeDeg: 2, rowCount: 1, columnCount: 1 };
  const values = { sstF: Float32Array.of(sstF) };
  return { key, ...createResult({ ...grid, timesMs: [START_MS], values }) };
}

async function readIndex(productId) {
  const snapshot = await backend.firestore.doc(`conditionsCache/index_${productId}`).get();
  return snapshot.exists ? decompressJson(snapshot.get('payload')) : undefined;
}

const readDocument = (key) => backend.readDocument('conditionsCache', key);

test("each product's index lists the versions of its documents", async () => {
  await storeScheduledResults(backend, [createSstResult(KEY, 70), createSstResult(DATED_KEY, 69)]);

  expect(await readIndex('sst')).toEqual({
    [getCacheId(KEY)]: { version: (await readDocument(KEY)).version, fetchedAt: START_MS },
  });
  expect(await readIndex('sst_2027-01-06')).toEqual({
    [getCacheId(DATED_KEY)]: {
      version: (await readDocument(DATED_KEY)).version,
      fetchedAt: START_MS,
    },
  });
});

test('only changed content changes a version', async () => {
  const versions = [];
  for (const sstF of [70, 70, 71]) {
    backend.nowMs += DAY_MS;
    await storeScheduledResults(backend, [createSstResult(KEY, sstF)]);
    versions.push((await readDocument(KEY)).version);
  }

  expect(versions[1]).toBe(versions[0]);
  expect(versions[2]).not.toBe(versions[0]);
});

test('a key that a run omits stays in the index', async () => {
  await storeScheduledResults(backend, [createSstResult(KEY, 70)]);
  await storeScheduledResults(backend, [createSstResult(NEIGHBOR_KEY, 68)]);

  expect(Object.keys(await readIndex('sst'))).toEqual([KEY, NEIGHBOR_KEY].map(getCacheId));
});

test('results beyond one batch are all stored', async () => {
  const keys = Array.from({ length: 25 }, (_, index) => ({ ...KEY, south: 2 * index }));

  await storeScheduledResults(
    backend,
    keys.map((key) => createSstResult(key, 70)),
  );

  expect(Object.keys(await readIndex('sst'))).toEqual(keys.map(getCacheId));
});

test('a run that fails writes no index', async () => {
  async function* generateResults() {
    yield createSstResult(KEY, 70);
    throw new Error('HTTP 503');
  }

  await expect(storeScheduledResults(backend, generateResults())).rejects.toThrow('HTTP 503');

  expect(await readIndex('sst')).toBeUndefined();
});

test('a dated tile expires and the newest tile does not', async () => {
  await storeScheduledResults(backend, [createSstResult(KEY, 70), createSstResult(DATED_KEY, 69)]);

  expect((await readDocument(DATED_KEY)).expiresAt.toMillis()).toBe(START_MS + 14 * DAY_MS);
  expect((await readDocument(KEY)).expiresAt).toBeNull();
});
