import { z } from 'zod';
import { getCacheId, type ConditionsKey } from '@domain/conditions/keys';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';

/** Cache ids by owner id. */
const pinnedIdsState = defineLocalState({
  name: 'pinnedConditions',
  scope: 'user',
  schema: z.record(z.string(), z.array(z.string())),
  defaultValue: {},
});

/** Replaces the keys that `ownerId` protects from eviction. An empty `keys` releases them. */
export function setPinnedKeys(
  store: AppStore,
  ownerId: string,
  keys: readonly ConditionsKey[],
): Promise<void> {
  return setLocalState(store, pinnedIdsState, (pinnedIds) => {
    const entries = Object.entries({ ...pinnedIds, [ownerId]: keys.map(getCacheId) });
    return Object.fromEntries(entries.filter(([, cacheIds]) => cacheIds.length > 0));
  });
}

/** Lists the cache ids that `ownerId` pins and no other owner does. */
export function listExclusiveCacheIds(store: AppStore, ownerId: string): string[] {
  const { [ownerId]: ownIds = [], ...otherOwners } = getLocalState(store, pinnedIdsState);
  const otherIds = new Set(Object.values(otherOwners).flat());
  return ownIds.filter((cacheId) => !otherIds.has(cacheId));
}

export function getPinnedCacheIds(store: AppStore): Set<string> {
  return new Set(Object.values(getLocalState(store, pinnedIdsState)).flat());
}
