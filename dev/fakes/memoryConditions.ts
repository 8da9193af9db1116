import type { CacheDocument, RefreshResult } from '@domain/conditions/cacheDocument';
import { isOutdated } from '@domain/conditions/freshness';
import { getCacheId, type ConditionsKey, type ConditionsType } from '@domain/conditions/keys';
import { encodePayload } from '@domain/conditions/payloadCodec';
import type { ConditionsProviders, Provider } from '@functions/providers/provider';
import type { RemoteConditions } from '@/services/remoteConditions';

/** Serves `providers` in this process, without Cloud Functions or Firestore. */
export function createMemoryConditions(
  providers: ConditionsProviders,
  getTimeMs: () => number,
): RemoteConditions {
  const documents = new Map<string, CacheDocument>();

  async function fetchDocument(key: ConditionsKey): Promise<void> {
    const provider = providers[key.type] as Provider<ConditionsType>;
    for await (const result of provider.fetchResults(key, null)) {
      const payload = encodePayload(key, result.payload);
      documents.set(getCacheId(key), { ...result, payload, fetchedAt: getTimeMs() });
    }
  }

  async function refreshKey(key: ConditionsKey): Promise<RefreshResult> {
    const stored = documents.get(getCacheId(key));
    if (stored && !isOutdated(key, stored.fetchedAt, getTimeMs())) {
      return { status: 'fresh', fetchedAt: stored.fetchedAt };
    }
    const [outcome] = await Promise.allSettled([fetchDocument(key)]);
    return {
      status: outcome.status === 'fulfilled' ? 'fresh' : 'failed',
      fetchedAt: documents.get(getCacheId(key))?.fetchedAt ?? null,
    };
  }

  return {
    refreshKeys: (keys) => Promise.all(keys.map(refreshKey)),
    readDocument: async (key) => documents.get(getCacheId(key)) ?? null,
  };
}
