import { getCacheId } from '@domain/conditions/keys';
import { readResult } from '@functions/conditions/cacheStore';
import { createConditionsFunctions } from '@functions/conditions/createConditionsFunctions';
import { connectAdminApp } from '@tests/support/adminApp';
import { waitUntil } from '@tests/support/waitUntil';

export const START_MS = Date.parse('2027-01-07T12:00Z');

export function createResult(payload) {
  return { source: 'Test provider', issuedAt: START_MS, payload };
}

export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

/**
 * Registers Jest hooks that give each test an empty project, no providers and a manual clock.
 * Each call runs on newly created functions, as if on another instance.
 */
export function setUpConditionsBackend() {
  let adminApp;

  function createFunctions() {
    const { firestore, providers } = backend;
    return createConditionsFunctions({ firestore, providers, getTimeMs: () => backend.nowMs });
  }

  /** Repeats the call while the key is pending, as the app does, and runs its fallback queue. */
  async function pollKey(key, uid) {
    let result;
    await waitUntil(async () => {
      result = await backend.refreshKey(key, uid);
      if (result.status === 'pending') await backend.runWorker(key.type);
      return result.status !== 'pending';
    });
    return result;
  }

  const backend = {
    pollKey,
    sendRequest: (request) => createFunctions().refreshConditions.run(request),
    refreshKeys: (keys, uid = 'angler-uid') =>
      backend.sendRequest({ auth: { uid }, data: { keys } }),
    refreshKey: async (key, uid) => (await backend.refreshKeys([key], uid))[0],
    runWorker: (queueName) =>
      createFunctions().processConditionsQueue.run({ params: { queueName } }),
    runSchedule: () => createFunctions().refreshRecentTiles.run({}),
    readPayload: async (key) => (await readResult(backend.firestore, key))?.payload,
    readDocument: async (collection, key) =>
      (await backend.firestore.collection(collection).doc(getCacheId(key)).get()).data(),
  };

  beforeEach(() => {
    adminApp = connectAdminApp();
    Object.assign(backend, { firestore: adminApp.firestore, providers: {}, nowMs: START_MS });
  });

  afterEach(() => adminApp.disconnect());

  return backend;
}
