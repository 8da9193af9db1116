import { useMemo, useSyncExternalStore } from 'react';
import type { ConditionsKey } from '@domain/conditions/keys';
import { useAppStore } from '@/store/StoreContext';
import { createConditionsObserver, type ConditionsSet } from './conditionsObserver';
import type { ConditionsEntry, ConditionsRequest, EntryLookup, PayloadOf } from './conditionsState';

export type ConditionsResult<Payload> = ConditionsRequest & { entry?: ConditionsEntry<Payload> };

/** Callers build `keys` during each render, so it is compared by value. */
function useObserver<Key extends ConditionsKey>(keys: readonly Key[]) {
  const store = useAppStore();
  const keysJson = JSON.stringify(keys);
  return useMemo(
    () => createConditionsObserver<Key>(store, JSON.parse(keysJson)),
    [store, keysJson],
  );
}

/** Returns the device's copies of `keys`, and downloads the missing and outdated ones. */
export function useConditionsSet<Key extends ConditionsKey>(
  keys: readonly Key[],
): ConditionsSet<Key> {
  const observer = useObserver(keys);
  return useSyncExternalStore(observer.subscribe, observer.getSnapshot);
}

/** Like `useConditionsSet`, for one key. With no `key`, the status is `ready` with no entry. */
export function useConditions<Key extends ConditionsKey>(
  key: Key | undefined,
): ConditionsResult<PayloadOf<Key>> {
  const { states, status, retry } = useConditionsSet(key ? [key] : []);
  return { states, status, retry, entry: states[0]?.entry };
}

/** Returns the device's copies of `keys`, whatever their age, without using the network. */
export function useCachedConditions(keys: readonly ConditionsKey[]): EntryLookup {
  const observer = useObserver(keys);
  return useSyncExternalStore(observer.subscribeLocally, () => observer.getSnapshot().getEntry);
}
