import { groupItems, splitIntoChunks } from '@domain/arrays';
import { MINUTE_MS } from '@domain/durations';
import { getDescriptor, type CollectionName } from '@domain/records/collections';
import { correctFutureTimes } from '@domain/records/editTimes';
import type { RecordReference } from '@domain/records/relations';
import { RemoteError } from '@/services/RemoteError';
import type { RecordWrite } from '@/services/remoteRecords';
import type { AppStore } from '../appStore';
import { commitChanges, type RecordChange } from '../commitChanges';
import { StorageError } from '../errors';
import { readLargeFieldFile } from '../largeFieldFiles';
import { setLocalState } from '../localState';
import { findPendingEntries, type RecordEntry } from '../recordTables';
import { getCorrectedTimeMs } from '../serverClock';
import {
  assertSessionOpen,
  defineSessionState,
  enqueueUserTask,
  type SessionScope,
} from '../sessionScope';
import { mergeServerVersions } from './remoteChanges';
import { getProgressState, isCollectionPulled } from './syncProgress';

const REJECTION_RETRY_DELAY_MS = 10 * MINUTE_MS;

export type PushGroup = { collections: readonly CollectionName[]; batchSize: number };

/** A pending entry, and the write that uploads it. */
type Upload = RecordReference & { entry: RecordEntry; write: RecordWrite };

/** By `writeId`, the monotonic time before which a rejected version is not sent again. */
const getRetryTimes = defineSessionState(() => new Map<string, number>());

export function clearRetryTimes(store: AppStore): void {
  getRetryTimes(store).clear();
}

function getPendingEntry({ tables }: SessionScope, { collection, id }: RecordReference) {
  const entry = tables[collection].entries.get(id);
  return entry?.state === 'pending' ? entry : undefined;
}

function deferUpload(store: AppStore, scope: SessionScope, record: RecordReference): void {
  assertSessionOpen(scope);
  const entry = getPendingEntry(scope, record);
  const retryTimeMs = store.services.clock.getMonotonicTimeMs() + REJECTION_RETRY_DELAY_MS;
  if (entry) getRetryTimes(store).set(entry.document.writeId, retryTimeMs);
}

/** Omits a record whose file is corrupt, which stays pending. Must run inside the storage queue. */
async function prepareUploads(
  store: AppStore,
  scope: SessionScope,
  batch: RecordReference[],
): Promise<Upload[]> {
  const { services } = store;
  const uploads = [];
  for (const { collection, id } of batch) {
    const entry = getPendingEntry(scope, { collection, id });
    if (!entry) continue;
    const { largeField } = getDescriptor(collection);
    const file = { uid: scope.uid, collection, id, checksum: entry.checksum };
    try {
      const document =
        largeField && !entry.document.deleted
          ? { ...entry.document, [largeField]: await readLargeFieldFile(services, file) }
          : entry.document;
      const write = { collection, document, baseWriteId: entry.base?.writeId };
      uploads.push({ collection, id, entry, write });
    } catch (error) {
      services.logger.logError(`Read ${collection}/${id} for its upload`, error);
      deferUpload(store, scope, { collection, id });
    }
  }
  return uploads;
}

/** A record that was edited during its upload stays pending, based on the uploaded version. */
function buildAcknowledgement(scope: SessionScope, upload: Upload): RecordChange {
  const { collection, entry } = upload;
  const { document } = getPendingEntry(scope, upload) ?? entry;
  return document === entry.document
    ? { collection, state: 'synced', document }
    : { collection, state: 'pending', document, base: entry.document };
}

async function acknowledgeUploads(
  store: AppStore,
  scope: SessionScope,
  uploads: Upload[],
): Promise<void> {
  assertSessionOpen(scope);
  await enqueueUserTask(store, () => {
    const changes = uploads.map((upload) => buildAcknowledgement(scope, upload));
    return commitChanges(store, scope, changes);
  });
  for (const [collection, { length }] of groupItems(uploads, (upload) => upload.collection)) {
    assertSessionOpen(scope);
    await setLocalState(store, getProgressState(collection), (progress) => ({
      ...progress,
      ownWriteCount: (progress.ownWriteCount ?? 0) + length,
    }));
  }
}

/** Sends those of `batch` that are pending. Resolves to false if the server rejected them. */
async function sendBatch(
  store: AppStore,
  scope: SessionScope,
  batch: RecordReference[],
): Promise<boolean> {
  assertSessionOpen(scope);
  const uploads = await enqueueUserTask(store, () => prepareUploads(store, scope, batch));
  if (uploads.length === 0) return true;
  try {
    const writes = uploads.map(({ write }) => write);
    await store.services.remoteRecords.writeRecords(scope.uid, writes);
  } catch (error) {
    if (error instanceof RemoteError && error.kind === 'rejected') return false;
    throw error;
  }
  await acknowledgeUploads(store, scope, uploads);
  return true;
}

/**
 * Moves the pending edits that are dated in the future back by `clockErrorMs`. They would otherwise
 * supersede later concurrent edits.
 */
export function correctPendingEditTimes(store: AppStore, clockErrorMs: number): Promise<void> {
  return enqueueUserTask(store, (scope) => {
    const nowMs = getCorrectedTimeMs(store);
    const changes = findPendingEntries(scope.tables).flatMap(({ collection, entry }) => {
      const document = correctFutureTimes(entry.document, nowMs, -clockErrorMs);
      return document === entry.document ? [] : { ...entry, collection, document };
    });
    return commitChanges(store, scope, changes);
  });
}

/** Returns the pending records in `collections`, apart from those that were rejected recently. */
export function listDueRecords(
  store: AppStore,
  scope: SessionScope,
  collections: readonly CollectionName[],
): RecordReference[] {
  const retryTimes = getRetryTimes(store);
  const nowMs = store.services.clock.getMonotonicTimeMs();
  return findPendingEntries(scope.tables)
    .filter(({ collection }) => collections.includes(collection))
    .filter(({ entry }) => (retryTimes.get(entry.document.writeId) ?? nowMs) <= nowMs)
    .map(({ collection, entry }) => ({ collection, id: entry.document.id }));
}

/** Uploads the due records. A `StorageError` is thrown last, so that a full device uploads them all. */
export async function pushRecords(
  store: AppStore,
  scope: SessionScope,
  { collections, batchSize }: PushGroup,
): Promise<void> {
  let storageError: StorageError | undefined;
  function deferStorageError(error: unknown): void {
    if (!(error instanceof StorageError)) throw error;
    storageError = error;
  }

  /** The server rejects a whole batch if one record is invalid or not based on its stored version. */
  async function pushBatch(batch: RecordReference[]): Promise<void> {
    // The server often has one of these, such as this device's push token from an earlier sign-in.
    const unpulledRecords = batch.filter(
      ({ collection }) => !isCollectionPulled(store, collection),
    );
    await mergeServerVersions(store, scope, unpulledRecords).catch(deferStorageError);
    if (await sendBatch(store, scope, batch)) return;
    await mergeServerVersions(store, scope, batch).catch(deferStorageError);
    if (await sendBatch(store, scope, batch)) return;
    for (const record of batch) await pushRecord(record).catch(deferStorageError);
  }

  async function pushRecord(record: RecordReference): Promise<void> {
    const isAccepted = await sendBatch(store, scope, [record]);
    // With full storage, the cause can be a merge that was not stored.
    if (!isAccepted && !storageError) deferUpload(store, scope, record);
  }

  for (const batch of splitIntoChunks(listDueRecords(store, scope, collections), batchSize)) {
    await pushBatch(batch).catch(deferStorageError);
  }
  if (storageError) throw storageError;
}

/** Returns the pending records whose present version could not be uploaded. */
export function listRejectedRecords(store: AppStore, scope: SessionScope): RecordReference[] {
  const retryTimes = getRetryTimes(store);
  return findPendingEntries(scope.tables)
    .filter(({ entry }) => retryTimes.has(entry.document.writeId))
    .map(({ collection, entry }) => ({ collection, id: entry.document.id }));
}
