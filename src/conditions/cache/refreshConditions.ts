import { splitIntoChunks } from '@domain/arrays';
import { createCacheDocument, MAX_REFRESH_KEY_COUNT } from '@domain/conditions/cacheDocument';
import type { ConditionsKey } from '@domain/conditions/keys';
import type { AppStore } from '@/store/appStore';
import { StorageError } from '@/store/errors';
import { getConditionsCache, type RefreshOptions, type RefreshOutcome } from './conditionsCache';
import type { ConditionsEntry, PayloadOf } from './conditionsState';

export type { RefreshOutcome };

/**
 * Brings the device's copies of `keys` up to date. A fresh copy causes no request. Outcomes have
 * the order of `keys`, and omit the keys that were not yet requested when `signal` aborted.
 */
export async function refreshConditions(
  store: AppStore,
  keys: readonly ConditionsKey[],
  { signal, isManualRetry }: RefreshOptions & { signal?: AbortSignal } = {},
): Promise<RefreshOutcome[]> {
  const cache = getConditionsCache(store);
  const outcomes: RefreshOutcome[] = [];
  // On a slow connection, hundreds of parallel downloads would all exceed their timeout.
  for (const batch of splitIntoChunks(keys, MAX_REFRESH_KEY_COUNT)) {
    if (signal?.aborted) break;
    outcomes.push(...(await cache.refreshKeys(batch, { isManualRetry })));
  }
  return outcomes;
}

/** Stores `entry` unless the device has a copy of `key`. Rejects with `StorageError`. */
export async function importConditions<Key extends ConditionsKey>(
  store: AppStore,
  key: Key,
  entry: ConditionsEntry<PayloadOf<Key>>,
): Promise<void> {
  const document = createCacheDocument(key, entry, entry.fetchedAt);
  const isSaved = await getConditionsCache(store).addDocument(key, document);
  if (!isSaved) throw new StorageError(`file of a ${key.type} key`);
}
