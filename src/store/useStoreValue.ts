import { useCallback, useSyncExternalStore } from 'react';
import type { AppStore } from './appStore';
import { subscribeToEvent, type StoreEvent } from './events';
import { useAppStore } from './StoreContext';

/** Re-renders when `event` changes the identity of the result of `getValue`. */
export function useStoreValue<Value>(
  event: StoreEvent,
  getValue: (store: AppStore) => Value,
): Value {
  const store = useAppStore();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToEvent(store, event, listener),
    [store, event],
  );
  return useSyncExternalStore(subscribe, () => getValue(store));
}
