import { useMemo, useSyncExternalStore } from 'react';
import type { ConditionsKey } from '@domain/conditions/keys';
import { useAppStore } from '@/store/StoreContext';
import { createConditionsObserver, type ConditionsSet } from './conditionsObserver';
import type { ConditionsRequest, ConditionsState, PayloadOf } from './conditionsState';

export type ConditionsResult<Payload> = ConditionsRequest & ConditionsState<Payload>;

/** Returns the device's copies of `keys` and keeps them up to date. `keys` is compared by value. */
export function useConditionsSet<Key extends ConditionsKey>(
  keys: readonly Key[],
): ConditionsSet<Key> {
  const store = useAppStore();
  const keysJson = JSON.stringify(keys);
  const observer = useMemo(
    () => createConditionsObserver<Key>(store, JSON.parse(keysJson)),
    [store, keysJson],
  );
  return useSyncExternalStore(observer.subscribe, observer.getSnapshot);
}

/** With no `key`, the status is `ready` and there is no entry. */
export function useConditions<Key extends ConditionsKey>(
  key: Key | undefined,
): ConditionsResult<PayloadOf<Key>> {
  const { states, status, retry } = useConditionsSet(key ? [key] : []);
  return { states, status, retry, entry: states[0]?.entry };
}
