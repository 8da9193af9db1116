import type { ConditionsKey } from '@domain/conditions/keys';
import type { AppStore } from '@/store/appStore';
import { getConditionsCache, type CacheSlot, type ConditionsCache } from './conditionsCache';
import { FIRST_REQUEST_COST } from './requestBudget';
import { splitIntoRequests } from './requestSlots';
import { acquireSlot, releaseSlot } from './slots';
import { updateSlot } from './updateSlots';

const BUDGET_CHECK_INTERVAL_MS = 250;

export type RefreshOutcome = {
  key: ConditionsKey;
  /** With `storageFull`, the entry was downloaded but exists only in memory. */
  status: 'ready' | 'offline' | 'failed' | 'cancelled' | 'storageFull';
  errorKind: CacheSlot['errorKind'];
  /** That of the device's entry, which can exist with any status. */
  fetchedAt?: number;
  /** The size of the entry's file, or 0 if it has none. */
  sizeBytes: number;
};

type RefreshOptions = {
  /** Stops the waiting and polling. A download in progress is still stored. */
  signal?: AbortSignal;
  /** Delays requests to stay inside the server's rate limit. Required for hundreds of keys. */
  isThrottled?: boolean;
  /** Called once per key, as it completes. */
  onOutcome?(outcome: RefreshOutcome): void;
};

function getOutcome(slot: CacheSlot, isCancelled = false): RefreshOutcome {
  const { key, state, file, errorKind } = slot;
  const status = file?.isWritten === false ? 'storageFull' : state.status;
  return {
    key,
    status: isCancelled || status === 'loading' ? 'cancelled' : status,
    errorKind,
    fetchedAt: state.entry?.fetchedAt,
    sizeBytes: file?.isWritten ? file.bytes.length : 0,
  };
}

/** While the key is in progress, `finishCallbacks` holds the function that ends the wait for it. */
function refreshKey(
  cache: ConditionsCache,
  key: ConditionsKey,
  finishCallbacks: Set<() => void>,
  signal?: AbortSignal,
): Promise<RefreshOutcome> {
  return new Promise((resolve) => {
    const slot = acquireSlot(cache, key, finishIfSettled);

    function finishKey() {
      finishCallbacks.delete(finishKey);
      releaseSlot(cache, slot, finishIfSettled);
      resolve(getOutcome(slot, signal?.aborted));
    }

    // The update ends with the file write, which follows the change of status.
    async function finishIfSettled() {
      await slot.update;
      if (slot.state.status !== 'loading') finishKey();
    }

    if (signal?.aborted) return finishKey();
    finishCallbacks.add(finishKey);
    void updateSlot(cache, slot).then(finishIfSettled);
  });
}

/** Resolves to the function that releases the reservation, or to null once `signal` aborts. */
async function waitForBudget({ budget }: ConditionsCache, keyCount: number, signal?: AbortSignal) {
  while (!signal?.aborted) {
    const releaseCost = budget.reserveCost(keyCount * FIRST_REQUEST_COST);
    if (releaseCost) return releaseCost;
    await new Promise((resolve) => setTimeout(resolve, BUDGET_CHECK_INTERVAL_MS));
  }
  return null;
}

/**
 * Brings the device's copies of `keys` up to date, and waits for keys that the server is still
 * fetching. A fresh copy causes no request. Outcomes have the order of `keys`.
 */
export async function refreshConditions(
  store: AppStore,
  keys: readonly ConditionsKey[],
  { signal, isThrottled, onOutcome }: RefreshOptions = {},
): Promise<RefreshOutcome[]> {
  const cache = getConditionsCache(store);
  const finishCallbacks = new Set<() => void>();
  const finishAllKeys = () => finishCallbacks.forEach((finishKey) => finishKey());
  signal?.addEventListener('abort', finishAllKeys);

  async function refreshAndReport(key: ConditionsKey): Promise<RefreshOutcome> {
    const outcome = await refreshKey(cache, key, finishCallbacks, signal);
    onOutcome?.(outcome);
    return outcome;
  }

  const outcomes: Promise<RefreshOutcome>[] = [];
  for (const group of splitIntoRequests(keys)) {
    const releaseCost = isThrottled ? await waitForBudget(cache, group.length, signal) : null;
    outcomes.push(...group.map(refreshAndReport));
    // On a slow connection, hundreds of parallel downloads would all exceed their timeout.
    await cache.openBatch?.completion;
    releaseCost?.();
  }
  return Promise.all(outcomes).finally(() => signal?.removeEventListener('abort', finishAllKeys));
}
