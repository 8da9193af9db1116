import { getCacheId } from '@domain/conditions/keys';
import { readResult } from '@functions/conditions/cacheStore';
import { createConditionsFunctions } from '@functions/conditions/createConditionsFunctions';
import { connectAdminApp } from '@tests/support/adminApp';

export const START_MS = Date.parse('2027-01-07T12:00Z');

export function createResult(payload) {
  return { source: 'Test provider', issuedAt: START_MS, payload };
}

/**
 * Registers Jest hooks that give each test an empty project, no providers and a manual clock.
 * Each call runs on newly created functions, as if on another instance.
 */
export function setUpConditionsBackend() {
  const adminApp = connectAdminApp();

  const backend = {
    getTimeMs: () => backend.nowMs,
    sendRequest: (request) => createConditionsFunctions(backend).refreshConditions.run(request),
    refreshKeys: (keys, { uid = 'angler-uid', isManualRetry } = {}) =>
      backend.sendRequest({ auth: { uid }, data: { keys, isManualRetry } }),
    refreshKey: async (key, options?) => (await backend.refreshKeys([key], options))[0],
    readPayload: async (key) => (await readResult(backend.firestore, key))?.payload,
    readDocument: async (collection, key) =>
      (await backend.firestore.collection(collection).doc(getCacheId(key)).get()).data(),
  };

  beforeEach(() => {
    Object.assign(backend, { firestore: adminApp.firestore, providers: {}, nowMs: START_MS });
  });

  afterEach(() => adminApp.clearFirestore());
  afterAll(() => adminApp.disconnect());

  return backend;
}
