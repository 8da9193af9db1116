import { isOutdated } from '@domain/conditions/keys';
import { SECOND_MS } from '@domain/durations';
import type { CacheSlot, ConditionsCache } from './conditionsCache';
import { requestSlots, splitIntoRequests } from './requestSlots';
import { loadSlot, saveSlot } from './slotFiles';
import { evictIdleSlots, listPolledSlots, setSlotState } from './slots';

const POLL_DELAY_STEP_MS = SECOND_MS;
const MAX_POLL_DELAY_MS = 5 * SECOND_MS;

function needsRequest({ key, state, pendingCount, confirmedAt }: CacheSlot, nowMs: number) {
  // After a failure the entry can be recent but incomplete, such as the first day of a composite.
  const hasFailed = state.status === 'failed' || state.status === 'offline';
  if (!state.entry || hasFailed || pendingCount > 0) return true;
  return isOutdated(key, confirmedAt ?? state.entry.fetchedAt, nowMs);
}

/** One timer polls every pending key, so that they share a request. */
function schedulePoll(cache: ConditionsCache): void {
  clearTimeout(cache.pollTimer);
  const pendingCounts = listPolledSlots(cache).map((slot) => slot.pendingCount);
  if (pendingCounts.length === 0) return;
  const delayMs = Math.min(Math.min(...pendingCounts) * POLL_DELAY_STEP_MS, MAX_POLL_DELAY_MS);
  cache.pollTimer = setTimeout(() => {
    for (const slot of listPolledSlots(cache)) void updateSlot(cache, slot);
  }, delayMs);
}

async function runBatch(cache: ConditionsCache, slots: CacheSlot[]): Promise<void> {
  cache.openBatch = undefined;
  await Promise.all(slots.map((slot) => loadSlot(cache, slot)));

  const nowMs = cache.services.clock.getTimeMs();
  const dueSlots: CacheSlot[] = [];
  for (const slot of slots) {
    if (needsRequest(slot, nowMs)) dueSlots.push(slot);
    else setSlotState(slot, { status: 'ready' });
  }
  await Promise.all(splitIntoRequests(dueSlots).map((group) => requestSlots(cache, group)));
  await Promise.all(slots.map((slot) => saveSlot(cache, slot)));

  for (const slot of slots) slot.update = undefined;
  evictIdleSlots(cache);
  schedulePoll(cache);
}

/**
 * Publishes the local copy, then asks the server if that is missing or outdated. Slots that are
 * updated in the same tick, such as those of one screen, share a request. Never rejects.
 */
export function updateSlot(cache: ConditionsCache, slot: CacheSlot): Promise<void> {
  if (slot.update) return slot.update;
  if (!cache.openBatch) {
    const slots: CacheSlot[] = [];
    cache.openBatch = { slots, completion: Promise.resolve().then(() => runBatch(cache, slots)) };
  }
  cache.openBatch.slots.push(slot);
  slot.update = cache.openBatch.completion;
  return slot.update;
}
