import { SECOND_MS } from '@domain/durations';
import { COLLECTION_NAMES, getDescriptor, type CollectionName } from '@domain/records/collections';
import type { PageCursor, RemoteDocument, SyncMarker } from '@/services/remoteRecords';
import type { AppStore } from '../appStore';
import { getLocalState, setLocalState } from '../localState';
import { assertSessionOpen, defineSessionState, type SessionScope } from '../sessionScope';
import { applyRemoteDocuments } from './remoteChanges';
import { getProgressState } from './syncProgress';

const MIN_PAGE_SIZE = 5;
const INITIAL_PAGE_LIMITS = { pageSize: 25, maxPageSize: 500 };
const TARGET_PAGE_DURATION_MS = 10 * SECOND_MS;
/** A record with a large field counts as this many others. */
const LARGE_RECORD_WEIGHT = 25;

/** Kept after a failed pull, so that the next one does not repeat a page that was too large. */
const getPageLimits = defineSessionState(() => ({ ...INITIAL_PAGE_LIMITS }));

/** Reads one page, and sizes the next to take about `TARGET_PAGE_DURATION_MS` on this link. */
async function readNextPage(
  store: AppStore,
  scope: SessionScope,
  collection: CollectionName,
  after: PageCursor | undefined,
): Promise<{ documents: RemoteDocument[]; isLast: boolean }> {
  assertSessionOpen(scope);
  const { remoteRecords, clock } = store.services;
  const limits = getPageLimits(store);
  const weight = getDescriptor(collection).largeField ? LARGE_RECORD_WEIGHT : 1;
  const maxCount = Math.ceil(limits.pageSize / weight);
  function scalePageSize(factor: number): void {
    const pageSize = Math.min(limits.pageSize * factor, limits.maxPageSize);
    limits.pageSize = Math.max(pageSize, MIN_PAGE_SIZE);
  }

  try {
    const startMs = clock.getMonotonicTimeMs();
    const documents = await remoteRecords.readPage(scope.uid, { collection, after, maxCount });
    const durationMs = Math.max(clock.getMonotonicTimeMs() - startMs, 1);
    const isLast = documents.length < maxCount;
    if (!isLast) scalePageSize(Math.min(TARGET_PAGE_DURATION_MS / durationMs, 2));
    return { documents, isLast };
  } catch (error) {
    scalePageSize(1 / 2);
    limits.maxPageSize = Math.max(limits.pageSize, INITIAL_PAGE_LIMITS.pageSize);
    throw error;
  }
}

async function pullCollection(
  store: AppStore,
  scope: SessionScope,
  collection: CollectionName,
  marker: SyncMarker,
): Promise<void> {
  const progressState = getProgressState(collection);
  function saveProgress(progress: typeof progressState.defaultValue): Promise<void> {
    assertSessionOpen(scope);
    return setLocalState(store, progressState, progress);
  }

  assertSessionOpen(scope);
  const progress = getLocalState(store, progressState);
  const writeCount = marker.writeCounts[collection] ?? 0;
  if (writeCount === progress.writeCount) return;

  let { cursor } = progress;
  // If this device made all of the new writes, it need not read them back.
  let isComplete = writeCount - (progress.ownWriteCount ?? 0) === progress.writeCount;
  while (!isComplete) {
    const { documents, isLast } = await readNextPage(store, scope, collection, cursor);
    await applyRemoteDocuments(store, scope, collection, documents);
    const last = documents.at(-1);
    if (last) cursor = { syncedAtMicros: last.syncedAtMicros, id: last.id };
    if (!isLast) await saveProgress({ ...progress, cursor });
    isComplete = isLast;
  }

  const { syncedAtMicros } = marker;
  const isPastMarker = cursor && cursor.syncedAtMicros > syncedAtMicros;
  await saveProgress({ writeCount, cursor: isPastMarker ? cursor : { syncedAtMicros } });
}

/**
 * Reads the marker, and merges the collections that changed into the device. A failed or killed
 * pull resumes after its last stored page.
 */
export async function pullRecords(store: AppStore, scope: SessionScope): Promise<void> {
  const marker = await store.services.remoteRecords.readMarker(scope.uid);
  for (const collection of COLLECTION_NAMES) await pullCollection(store, scope, collection, marker);
  Object.assign(getPageLimits(store), INITIAL_PAGE_LIMITS);
}
