import { getCacheId, type ConditionsKey } from '@domain/conditions/keys';
import type { AppStore } from '@/store/appStore';
import { getCacheFiles } from './cacheFiles';
import { getConditionsCache } from './conditionsCache';
import { createEntryLookup, type EntryLookup } from './conditionsState';

/** Reads the device's copies of `keys`, whatever their age, without using the network. */
export async function readCachedConditions(
  store: AppStore,
  keys: readonly ConditionsKey[],
): Promise<EntryLookup> {
  return createEntryLookup(keys, await getConditionsCache(store).readStates(keys));
}

/** Returns the size in bytes of each key's file, or 0 if it has none, without reading the files. */
export function readCachedSizes(
  store: AppStore,
  keys: readonly ConditionsKey[],
): Promise<number[]> {
  const files = getCacheFiles(store);
  return Promise.all(keys.map((key) => files.readFileSize(getCacheId(key))));
}
