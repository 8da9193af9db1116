import type { ConditionsKey } from '@domain/conditions/keys';
import { MINUTE_MS } from '@domain/durations';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { combineSubscriptions, startTask } from '@/store/backgroundTask';
import { getConditionsCache } from './conditionsCache';
import {
  combineStatuses,
  createEntryLookup,
  type ConditionsRequest,
  type EntryLookup,
  type PayloadOf,
} from './conditionsState';

/** `states` has the order of the keys. `getEntry` keeps its identity until an entry changes. */
export type ConditionsSet<Key extends ConditionsKey = ConditionsKey> = {
  getEntry: EntryLookup;
} & ConditionsRequest<PayloadOf<Key>>;

type ConditionsObserver<Key extends ConditionsKey> = {
  /** Keeps the keys up to date until the returned function is called. */
  subscribe(listener: () => void): Unsubscribe;
  /** Like `subscribe`, but only reads the keys' files. A state's status then has no meaning. */
  subscribeLocally(listener: () => void): Unsubscribe;
  /** Returns the same object until a key's state changes. */
  getSnapshot(): ConditionsSet<Key>;
};

export function createConditionsObserver<Key extends ConditionsKey>(
  store: AppStore,
  keys: readonly Key[],
): ConditionsObserver<Key> {
  const cache = getConditionsCache(store);
  const getStates = () => keys.map(cache.getState) as ConditionsSet<Key>['states'];
  const retry = () => void cache.refreshKeys(keys, { isManualRetry: true });
  let snapshot = createSnapshot(getStates());

  function createSnapshot(
    states: ConditionsSet<Key>['states'],
    getEntry = createEntryLookup(keys, states),
  ): ConditionsSet<Key> {
    return { states, status: combineStatuses(states), getEntry, retry };
  }

  return {
    subscribe(listener) {
      if (keys.length === 0) return () => {};
      const unsubscribe = cache.subscribe(keys, listener);
      const { stopTask } = startTask(store, {
        operation: 'Refresh conditions',
        triggers: ['foreground', 'reconnect', 'serverTime'],
        intervalMs: MINUTE_MS,
        runTask: async () => void (await cache.refreshKeys(keys)),
      });
      return combineSubscriptions([stopTask, unsubscribe]);
    },

    subscribeLocally(listener) {
      void cache.readStates(keys);
      return cache.subscribe(keys, listener);
    },

    getSnapshot() {
      const states = getStates();
      if (states.every((state, index) => state === snapshot.states[index])) return snapshot;
      const hasSameEntries = states.every(
        (state, index) => state.entry === snapshot.states[index]?.entry,
      );
      snapshot = createSnapshot(states, hasSameEntries ? snapshot.getEntry : undefined);
      return snapshot;
    },
  };
}
