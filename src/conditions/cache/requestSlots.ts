import { splitIntoChunks } from '@domain/arrays';
import { MAX_REFRESH_KEY_COUNT, type RefreshResult } from '@domain/conditions/cacheDocument';
import { isOnDemandKey, isOutdated } from '@domain/conditions/keys';
import { COST_PER_KEY } from '@domain/conditions/requestCost';
import { RemoteError, type RemoteErrorKind } from '@/services/RemoteError';
import { decodeCacheFile, encodeCacheFile } from './cacheFileCodec';
import type { CacheSlot, ConditionsCache } from './conditionsCache';
import type { ConditionsStatus } from './conditionsState';
import { FIRST_REQUEST_COST } from './requestBudget';
import { setSlotState } from './slots';

function setResultStatus(
  slot: CacheSlot,
  status: ConditionsStatus,
  errorKind?: RemoteErrorKind,
): void {
  slot.errorKind = errorKind;
  slot.pendingCount = status === 'loading' ? slot.pendingCount + 1 : 0;
  setSlotState(slot, { status });
}

function handleFailure({ services }: ConditionsCache, slots: CacheSlot[], error: unknown): void {
  const errorKind = error instanceof RemoteError ? error.kind : undefined;
  if (errorKind !== 'unavailable') services.logger.logError('Refresh conditions', error);
  const status = services.network.isOnline() ? 'failed' : 'offline';
  for (const slot of slots) setResultStatus(slot, status, errorKind);
}

async function downloadDocument({ services }: ConditionsCache, slot: CacheSlot): Promise<void> {
  const document = await services.remoteConditions.readDocument(slot.key);
  if (!document) throw new Error(`A ${slot.key.type} document has a fetchedAt but does not exist`);
  const bytes = encodeCacheFile(document);
  // Decoding comes first, so that an undecodable document never replaces the local copy.
  const entry = decodeCacheFile(slot.key, bytes);
  slot.file = { bytes, isWritten: false };
  setSlotState(slot, { entry });
}

async function applyResult(
  cache: ConditionsCache,
  slot: CacheSlot,
  { status, metadata }: RefreshResult,
): Promise<void> {
  const fetchedAt = metadata?.fetchedAt ?? null;
  const localFetchedAt = slot.state.entry?.fetchedAt ?? -Infinity;
  if (fetchedAt !== null && fetchedAt > localFetchedAt) await downloadDocument(cache, slot);

  if (status === 'fresh' && fetchedAt !== null) {
    const nowMs = cache.services.clock.getTimeMs();
    slot.confirmedAt = isOutdated(slot.key, fetchedAt, nowMs) ? nowMs : undefined;
    setResultStatus(slot, 'ready');
  } else {
    setResultStatus(slot, 'failed');
  }
}

/** Splits `items` into groups that each fit in one `refreshKeys` call. */
export function splitIntoRequests<Item>(items: readonly Item[]): Item[][] {
  return splitIntoChunks(items, MAX_REFRESH_KEY_COUNT);
}

/** Makes one `refreshKeys` call and downloads each newer document. Never rejects. */
export async function requestSlots(cache: ConditionsCache, slots: CacheSlot[]): Promise<void> {
  const { network, remoteConditions } = cache.services;
  if (cache.signal.aborted || !network.isOnline()) {
    for (const slot of slots) setResultStatus(slot, 'offline', 'unavailable');
    return;
  }

  for (const slot of slots) {
    cache.budget.addCost(slot.pendingCount > 0 ? COST_PER_KEY : FIRST_REQUEST_COST);
    setSlotState(slot, { status: 'loading' });
  }
  const keys = slots.map((slot) => slot.key).filter(isOnDemandKey);
  const results = keys.length > 0 ? remoteConditions.refreshKeys({ keys }) : [];

  async function requestSlot(slot: CacheSlot): Promise<void> {
    if (isOnDemandKey(slot.key)) {
      return applyResult(cache, slot, (await results)[keys.indexOf(slot.key)]!);
    }
    await downloadDocument(cache, slot);
    slot.confirmedAt = cache.services.clock.getTimeMs();
    setResultStatus(slot, 'ready');
  }

  await Promise.all(
    slots.map((slot) => requestSlot(slot).catch((error) => handleFailure(cache, [slot], error))),
  );
}
