import { randomUUID } from 'node:crypto';
import { DEV_PROJECT_ID } from '@dev/emulatorSettings';
import { getCacheId } from '@domain/conditions/keys';
import { MINUTE_MS } from '@domain/durations';
import { readResult } from '@functions/conditions/cacheStore';
import { refreshKeys } from '@functions/conditions/refreshKeys';
import { connectAdminApp } from '@tests/support/adminApp';
import { waitUntil } from '@tests/support/waitUntil';

// More keys than one run of the worker takes, in years that no other test requests.
const KEYS = [1971, 1972, 1973, 1974].map((year) => ({
  type: 'tideExtremes',
  stationId: '8726520',
  year,
}));

const { firestore, disconnect } = connectAdminApp(DEV_PROJECT_ID);

async function readSources() {
  const results = await Promise.all(KEYS.map((key) => readResult(firestore, key)));
  return results.map((result) => result?.source);
}

afterAll(async () => {
  await Promise.all(
    KEYS.map((key) => firestore.doc(`conditionsCache/${getCacheId(key)}`).delete()),
  );
  await disconnect();
});

test('the worker in the Functions emulator fetches every queued key', async () => {
  const providers = { tideExtremes: { getQueueName: () => 'trigger-test' } };
  await refreshKeys({ firestore, providers, getTimeMs: Date.now }, randomUUID(), KEYS);
  await waitUntil(async () => (await readSources()).every(Boolean), 2 * MINUTE_MS);
  expect(await readSources()).toEqual(Array(KEYS.length).fill('Sample data'));
});
