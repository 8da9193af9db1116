import { z } from 'zod';
import { getCacheId, type ConditionsKey } from '@domain/conditions/keys';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { defineSessionState, getSessionScope } from '@/store/sessionScope';
import { createFileCache } from './fileCache';

export const MAX_UNPINNED_SIZE_BYTES = 30_000_000;

/** Cache ids by owner id. */
const pinnedIdsState = defineLocalState({
  name: 'pinnedConditions',
  scope: 'user',
  schema: z.record(z.string(), z.array(z.string())),
  defaultValue: {},
});

/** Returns the cache's directory, from which a pinned file is never evicted. */
export const getConditionsFiles = defineSessionState((store) => {
  const { directory, signal } = getSessionScope(store);
  return createFileCache({
    // The system can clear `cacheFiles`, which would lose pinned keys.
    files: store.services.documentFiles,
    clock: store.services.clock,
    // File names reveal where the user fishes, so they are removed with the account.
    directory: `${directory}/conditions`,
    maxSizeBytes: MAX_UNPINNED_SIZE_BYTES,
    createEvictionFilter() {
      // A write can complete after sign-out, when the store no longer has this user's pinned keys.
      if (signal.aborted) return () => false;
      const pinnedIds = new Set(Object.values(getLocalState(store, pinnedIdsState)).flat());
      return (cacheId) => !pinnedIds.has(cacheId);
    },
  });
});

function updatePinnedIds(
  store: AppStore,
  ownerId: string,
  update: (cacheIds: string[]) => string[],
): Promise<void> {
  return setLocalState(store, pinnedIdsState, ({ [ownerId]: ownIds = [], ...otherOwners }) => {
    const cacheIds = [...new Set(update(ownIds))];
    return cacheIds.length > 0 ? { ...otherOwners, [ownerId]: cacheIds } : otherOwners;
  });
}

/** Replaces the keys that `ownerId` protects from eviction. An empty `keys` releases them. */
export function setPinnedKeys(store: AppStore, ownerId: string, keys: readonly ConditionsKey[]) {
  return updatePinnedIds(store, ownerId, () => keys.map(getCacheId));
}

export function addPinnedKeys(store: AppStore, ownerId: string, keys: readonly ConditionsKey[]) {
  return updatePinnedIds(store, ownerId, (cacheIds) => [...cacheIds, ...keys.map(getCacheId)]);
}

/** Releases the keys of `ownerId`, and removes the files that no other owner pins. */
export async function removePinnedFiles(store: AppStore, ownerId: string): Promise<void> {
  const { [ownerId]: ownIds = [], ...otherOwners } = getLocalState(store, pinnedIdsState);
  const otherIds = new Set(Object.values(otherOwners).flat());
  const exclusiveIds = ownIds.filter((cacheId) => !otherIds.has(cacheId));
  await Promise.all(exclusiveIds.map(getConditionsFiles(store).removeFile));
  await setPinnedKeys(store, ownerId, []);
}
