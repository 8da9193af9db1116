import { useCallback, useSyncExternalStore } from 'react';
import { combineSubscriptions } from '@/store/backgroundTask';
import { subscribeToEvent } from '@/store/events';
import { useAppStore } from '@/store/StoreContext';
import { useSyncStatus } from '@/store/sync/syncStatus';

/** Also true if the phone reports a connection but the last sync could not reach the server. */
export function useIsOffline(): boolean {
  const store = useAppStore();
  const { failure } = useSyncStatus();
  const subscribe = useCallback(
    (listener: () => void) =>
      combineSubscriptions([
        subscribeToEvent(store, 'disconnect', listener),
        subscribeToEvent(store, 'reconnect', listener),
      ]),
    [store],
  );
  const isOnline = useSyncExternalStore(subscribe, () => store.services.network.isOnline());
  return !isOnline || failure === 'offline';
}
