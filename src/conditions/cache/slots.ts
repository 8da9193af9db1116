import { getCacheId, type ConditionsKey } from '@domain/conditions/keys';
import type { CacheSlot, ConditionsCache } from './conditionsCache';
import { INITIAL_STATE, type ConditionsState } from './conditionsState';

/** A decoded tile takes up to 400 kB. Slots with a listener do not count toward this limit. */
export const MAX_IDLE_SLOT_COUNT = 48;

/** Returns the slot of `key`, which stays in memory until `releaseSlot` removes `listener`. */
export function acquireSlot(
  cache: ConditionsCache,
  key: ConditionsKey,
  listener: () => void,
): CacheSlot {
  const cacheId = getCacheId(key);
  const slot: CacheSlot = cache.slots.get(cacheId) ?? {
    key,
    cacheId,
    listeners: new Set(),
    state: INITIAL_STATE,
    pendingCount: 0,
  };
  cache.slots.set(cacheId, slot);
  slot.listeners.add(listener);
  return slot;
}

export function releaseSlot(cache: ConditionsCache, slot: CacheSlot, listener: () => void): void {
  if (!slot.listeners.delete(listener)) return;
  // Reinsertion makes the slot the most recently used.
  cache.slots.delete(slot.cacheId);
  cache.slots.set(slot.cacheId, slot);
  if (listPolledSlots(cache).length === 0) clearTimeout(cache.pollTimer);
  evictIdleSlots(cache);
}

export function evictIdleSlots(cache: ConditionsCache): void {
  const idleSlots = [...cache.slots.values()].filter(
    (slot) => slot.listeners.size === 0 && !slot.update,
  );
  for (const slot of idleSlots.slice(0, -MAX_IDLE_SLOT_COUNT)) cache.slots.delete(slot.cacheId);
}

/** The server fetches polled keys first, so a pending key with no listener is not polled. */
export function listPolledSlots(cache: ConditionsCache): CacheSlot[] {
  return [...cache.slots.values()].filter(
    (slot) => slot.pendingCount > 0 && slot.listeners.size > 0,
  );
}

export function setSlotState(slot: CacheSlot, patch: Partial<ConditionsState>): void {
  const state = { ...slot.state, ...patch };
  if (state.status === slot.state.status && state.entry === slot.state.entry) return;
  slot.state = state;
  for (const listener of [...slot.listeners]) listener();
}
