import type { ConditionsKey } from '@domain/conditions/keys';
import type { RemoteErrorKind } from '@/services/RemoteError';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/appStore';
import { defineSessionState, getSessionScope } from '@/store/sessionScope';
import type { ConditionsState } from './conditionsState';
import { createFileCache, type FileCache } from './fileCache';
import { getPinnedCacheIds } from './pinnedKeys';
import { createRequestBudget, type RequestBudget } from './requestBudget';

export const MAX_CACHE_SIZE_BYTES = 30_000_000;

/** The in-memory data of one key. */
export type CacheSlot = {
  readonly key: ConditionsKey;
  readonly cacheId: string;
  readonly listeners: Set<() => void>;
  state: ConditionsState;
  /** The encoded form of `state.entry`. `isWritten` is false until a write of it succeeds. */
  file?: { bytes: Uint8Array; isWritten: boolean };
  fileRead?: Promise<void>;
  /** The update in progress, which concurrent callers share. */
  update?: Promise<void>;
  /** The number of consecutive `pending` results. */
  pendingCount: number;
  /** Set if the last request failed as a whole, as opposed to one provider failing. */
  errorKind?: RemoteErrorKind;
  /** When the server last reported as fresh an entry that is outdated by the phone's clock. */
  confirmedAt?: number;
};

/** The conditions of one session. Private to this directory. */
export type ConditionsCache = {
  readonly services: Services;
  readonly files: FileCache;
  readonly budget: RequestBudget;
  /** Keyed by cache id, least recently used first. */
  readonly slots: Map<string, CacheSlot>;
  /** Collects the slots for which an update is requested in the current tick. */
  openBatch?: { slots: CacheSlot[]; completion: Promise<void> };
  pollTimer?: ReturnType<typeof setTimeout>;
  /** Aborts at sign-out, after which the cache sends no request and writes no file. */
  readonly signal: AbortSignal;
};

function createConditionsCache(store: AppStore): ConditionsCache {
  const { services } = store;
  const { directory, signal } = getSessionScope(store);
  const files = createFileCache({
    // The system can clear `cacheFiles`, which would lose pinned keys.
    files: services.documentFiles,
    clock: services.clock,
    // File names reveal where the user fishes, so they are removed with the account.
    directory: `${directory}/conditions`,
    maxSizeBytes: MAX_CACHE_SIZE_BYTES,
    createEvictionFilter() {
      // A write can complete after sign-out, when the store no longer has this user's pinned keys.
      const pinnedIds = getPinnedCacheIds(store);
      return (cacheId) => !signal.aborted && !pinnedIds.has(cacheId);
    },
  });
  const budget = createRequestBudget(services.clock);
  return { services, files, budget, slots: new Map(), signal };
}

/** Returns the signed-in user's cache. */
export const getConditionsCache = defineSessionState(createConditionsCache);
