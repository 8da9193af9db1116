import { getCacheId, type ConditionsKey } from '@domain/conditions/keys';
import { MINUTE_MS } from '@domain/durations';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { startTask } from '@/store/backgroundTask';
import { getConditionsCache } from './conditionsCache';
import {
  combineStatuses,
  createEntryLookup,
  INITIAL_STATE,
  type ConditionsRequest,
  type EntryLookup,
  type PayloadOf,
} from './conditionsState';
import { acquireSlot, releaseSlot } from './slots';
import { updateSlot } from './updateSlots';

const FRESHNESS_CHECK_INTERVAL_MS = MINUTE_MS;

/** `states` has the order of the keys. `getEntry` keeps its identity until an entry changes. */
export type ConditionsSet<Key extends ConditionsKey = ConditionsKey> = {
  getEntry: EntryLookup;
} & ConditionsRequest<PayloadOf<Key>>;

type ConditionsObserver<Key extends ConditionsKey> = {
  /** Keeps the keys up to date until the returned function is called. */
  subscribe(listener: () => void): Unsubscribe;
  /** Returns the same object until a key's state changes. */
  getSnapshot(): ConditionsSet<Key>;
};

export function createConditionsObserver<Key extends ConditionsKey>(
  store: AppStore,
  keys: readonly Key[],
): ConditionsObserver<Key> {
  const cache = getConditionsCache(store);
  const cacheIds = keys.map(getCacheId);
  let snapshot = createSnapshot(getStates());

  function getStates() {
    const states = cacheIds.map((cacheId) => cache.slots.get(cacheId)?.state ?? INITIAL_STATE);
    return states as ConditionsSet<Key>['states'];
  }

  function createSnapshot(
    states: ConditionsSet<Key>['states'],
    getEntry = createEntryLookup(keys, states),
  ): ConditionsSet<Key> {
    return { states, status: combineStatuses(states), getEntry, retry: updateKeys };
  }

  function updateKeys() {
    for (const cacheId of cacheIds) {
      const slot = cache.slots.get(cacheId);
      if (slot) void updateSlot(cache, slot);
    }
  }

  return {
    subscribe(listener) {
      const slots = keys.map((key) => acquireSlot(cache, key, listener));
      const { stopTask } = startTask(store, {
        operation: 'Update observed conditions',
        triggers: ['foreground', 'reconnect', 'disconnect'],
        intervalMs: FRESHNESS_CHECK_INTERVAL_MS,
        runTask: async () => updateKeys(),
      });
      return () => {
        stopTask();
        for (const slot of slots) releaseSlot(cache, slot, listener);
      };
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
