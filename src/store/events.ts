import type { CollectionName } from '@domain/records/collections';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from './appStore';

/** A collection's name reports any change of its records; `localEdit` a change to upload. */
export type StoreEvent = CollectionName | 'localState' | 'localEdit';

export function subscribeToEvent(
  store: AppStore,
  event: StoreEvent,
  listener: () => void,
): Unsubscribe {
  const listeners = store.listeners.get(event) ?? new Set();
  store.listeners.set(event, listeners.add(listener));
  return () => {
    listeners.delete(listener);
  };
}

export function emitEvent(store: AppStore, event: StoreEvent): void {
  for (const listener of [...(store.listeners.get(event) ?? [])]) {
    try {
      listener();
    } catch (error) {
      // The change is already stored, so a listener's failure must not reject the save.
      store.services.logger.logError(`Notify a listener of ${event}`, error);
    }
  }
}
