import { SECOND_MS } from '@domain/durations';
import { clampNumber } from '@domain/numbers';
import type { CollectionName } from '@domain/records/collections';
import type { PageCursor, RemoteDocument, SyncMarker } from '@/services/remoteRecords';
import type { AppStore } from '../appStore';
import { getLocalState, setLocalState } from '../localState';
import { assertSessionOpen, defineSessionState, type SessionScope } from '../sessionScope';
import { listDueRecords } from './pushRecords';
import { applyRemoteDocuments } from './remoteChanges';
import { getProgressState } from './syncProgress';

const TARGET_PAGE_DURATION_MS = 10 * SECOND_MS;

export type PullGroup = {
  collections: readonly CollectionName[];
  /** In documents. */
  pageSizes: { min: number; initial: number; max: number };
};

type PageLimits = { pageSize: number; maxPageSize: number };

type Pull = {
  store: AppStore;
  scope: SessionScope;
  group: PullGroup;
  marker: SyncMarker;
  limits: PageLimits;
};

const getPullState = defineSessionState(() => ({
  /** Those of the marker that was read last. */
  writeCounts: {} as SyncMarker['writeCounts'],
  /** Kept until a pull completes, so that the next one does not repeat a page that was too large. */
  limitsByGroup: new Map<PullGroup, PageLimits>(),
}));

/** Reads one page, and sizes the next to take about `TARGET_PAGE_DURATION_MS` on this link. */
async function readNextPage(
  { store, scope, group: { pageSizes }, limits }: Pull,
  collection: CollectionName,
  after: PageCursor | undefined,
): Promise<{ documents: RemoteDocument[]; isLast: boolean }> {
  assertSessionOpen(scope);
  const { remoteRecords, clock } = store.services;
  const maxCount = Math.ceil(limits.pageSize);
  function scalePageSize(factor: number): void {
    limits.pageSize = clampNumber(limits.pageSize * factor, pageSizes.min, limits.maxPageSize);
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
    limits.maxPageSize = Math.max(limits.pageSize, pageSizes.initial);
    throw error;
  }
}

/** Resolves to false if it stopped after a page because a record is waiting for its upload. */
async function pullCollection(pull: Pull, collection: CollectionName): Promise<boolean> {
  const { store, scope, group, marker } = pull;
  const progressState = getProgressState(collection);
  function saveProgress(progress: typeof progressState.defaultValue): Promise<void> {
    assertSessionOpen(scope);
    return setLocalState(store, progressState, progress);
  }

  assertSessionOpen(scope);
  const progress = getLocalState(store, progressState);
  const writeCount = marker.writeCounts[collection] ?? 0;
  if (writeCount === progress.writeCount) return true;

  let { cursor } = progress;
  // If this device made all of the new writes, it need not read them back.
  const hasOtherWrites = writeCount - (progress.ownWriteCount ?? 0) !== progress.writeCount;
  while (hasOtherWrites) {
    const { documents, isLast } = await readNextPage(pull, collection, cursor);
    await applyRemoteDocuments(store, scope, collection, documents);
    const last = documents.at(-1);
    if (last) cursor = { syncedAtMicros: last.syncedAtMicros, id: last.id };
    if (isLast) break;
    await saveProgress({ ...progress, cursor });
    if (listDueRecords(store, scope, group.collections).length > 0) return false;
  }

  const { syncedAtMicros } = marker;
  const isPastMarker = cursor && cursor.syncedAtMicros > syncedAtMicros;
  await saveProgress({ writeCount, cursor: isPastMarker ? cursor : { syncedAtMicros } });
  return true;
}

/**
 * Reads the marker, and merges the collections that changed into the device. Resolves to false if
 * it stopped for an upload. A stopped, failed or killed pull resumes after its last stored page.
 * No push of `group` may run meanwhile, because the marker must include every write of this device.
 */
export async function pullRecords(
  store: AppStore,
  scope: SessionScope,
  group: PullGroup,
): Promise<boolean> {
  assertSessionOpen(scope);
  const state = getPullState(store);
  const { initial, max } = group.pageSizes;
  const limits = state.limitsByGroup.get(group) ?? { pageSize: initial, maxPageSize: max };
  state.limitsByGroup.set(group, limits);

  const marker = await store.services.remoteRecords.readMarker(scope.uid);
  state.writeCounts = marker.writeCounts;
  for (const collection of group.collections) {
    if (!(await pullCollection({ store, scope, group, marker, limits }, collection))) return false;
  }
  state.limitsByGroup.delete(group);
  return true;
}

/** True if the marker that any pull read last counts writes in `group` that are not pulled. */
export function hasRemoteChanges(store: AppStore, { collections }: PullGroup): boolean {
  const { writeCounts } = getPullState(store);
  return collections.some(
    (name) => (writeCounts[name] ?? 0) !== getLocalState(store, getProgressState(name)).writeCount,
  );
}
