import { getCacheId, type ConditionsKey } from '@domain/conditions/keys';
import type { AppStore } from '@/store/appStore';
import { getConditionsCache } from './conditionsCache';
import { createEntryLookup, type EntryLookup } from './conditionsState';
import { loadSlot } from './slotFiles';
import { acquireSlot, releaseSlot } from './slots';

/** Reads the device's copies of `keys`, whatever their age, without using the network. */
export async function readCachedConditions(
  store: AppStore,
  keys: readonly ConditionsKey[],
): Promise<EntryLookup> {
  const cache = getConditionsCache(store);
  const ignoreChange = () => {};
  const slots = keys.map((key) => acquireSlot(cache, key, ignoreChange));
  await Promise.all(slots.map((slot) => loadSlot(cache, slot)));
  for (const slot of slots) releaseSlot(cache, slot, ignoreChange);
  const states = slots.map((slot) => slot.state);
  return createEntryLookup(keys, states);
}

/** Returns the size in bytes of each key's file, or 0 if it has none, without reading the files. */
export function readCachedSizes(
  store: AppStore,
  keys: readonly ConditionsKey[],
): Promise<number[]> {
  const { files } = getConditionsCache(store);
  return Promise.all(keys.map((key) => files.readFileSize(getCacheId(key))));
}
