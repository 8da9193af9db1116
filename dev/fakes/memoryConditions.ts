import {
  createCacheDocument,
  type CacheDocument,
  type RefreshResult,
  type VersionIndex,
} from '@domain/conditions/cacheDocument';
import {
  getCacheId,
  getProductId,
  isOutdated,
  isScheduledKey,
  type ConditionsKey,
} from '@domain/conditions/keys';
import { getProvider } from '@functions/providers/provider';
import type { RemoteConditions } from '@/services/remoteConditions';
import type { FakeProviders, ServedKey } from '../functions/providers/createFakeProviders';

/**
 * Serves `providers` in this process, without Cloud Functions or Firestore. No schedule runs: a
 * scheduled key is stored when it is first read, and again when its index is read.
 */
export function createMemoryConditions(
  providers: FakeProviders,
  getTimeMs: () => number,
): RemoteConditions {
  const entries = new Map<string, { key: ServedKey; document: CacheDocument }>();
  const getDocument = (key: ConditionsKey) => entries.get(getCacheId(key))?.document ?? null;

  async function fetchIfOutdated(key: ServedKey): Promise<void> {
    const document = getDocument(key);
    if (document && !isOutdated(key, document.fetchedAt, getTimeMs())) return;
    const result = await getProvider(providers, key)(key);
    entries.set(getCacheId(key), { key, document: createCacheDocument(key, result, getTimeMs()) });
  }

  async function refreshKey(key: ServedKey): Promise<RefreshResult> {
    const [outcome] = await Promise.allSettled([fetchIfOutdated(key)]);
    const document = getDocument(key);
    return {
      status: outcome.status === 'fulfilled' ? 'fresh' : 'failed',
      metadata: document && { version: document.version, fetchedAt: document.fetchedAt },
    };
  }

  return {
    refreshKeys: ({ keys }) => Promise.all(keys.map(refreshKey)),

    async readVersionIndex(productId) {
      const index: VersionIndex = {};
      for (const [cacheId, { key }] of entries) {
        if (!isScheduledKey(key) || getProductId(key) !== productId) continue;
        const { metadata } = await refreshKey(key);
        if (metadata) index[cacheId] = metadata;
      }
      return index;
    },

    async readDocument(key) {
      if (isScheduledKey(key)) await refreshKey(key);
      return getDocument(key);
    },
  };
}
