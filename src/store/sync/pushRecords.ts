import { splitIntoChunks } from '@domain/arrays';
import type { RecordReference } from '@domain/records/relations';
import { RemoteError } from '@/services/RemoteError';
import type { RecordWrite } from '@/services/remoteRecords';
import type { AppStore } from '../appStore';
import { commitChanges, type RecordChange } from '../commitChanges';
import { StorageError } from '../errors';
import { findPendingRecords } from '../recordTables';
import { assertSessionOpen, type SessionScope } from '../sessionScope';
import { getTrackPointsKey } from '../storageKeys';
import { enqueueUserTask } from '../storageQueue';
import { waitForAll } from './waitForAll';

// Rules allow 20 document lookups per batch, and each write makes one.
const BATCH_SIZE = 20;
const CONCURRENT_BATCH_COUNT = 4;

async function readWrites(
  store: AppStore,
  { uid, tables }: SessionScope,
  batch: RecordReference[],
): Promise<RecordWrite[]> {
  const writes = [];
  for (const { collection, id } of batch) {
    let document = tables[collection].entries.get(id)?.document;
    if (!document) continue;
    if (collection === 'tracks' && !document.deleted) {
      const encodedPoints = await store.services.storage.getItem(getTrackPointsKey(uid, document));
      document = { ...document, encodedPoints };
    }
    writes.push({ collection, document });
  }
  return writes;
}

/** A record that was edited during its upload has another `writeId` and stays pending. */
function markAsSynced(store: AppStore, scope: SessionScope, writes: RecordWrite[]): Promise<void> {
  const changes = writes.flatMap(({ collection, document: { id, writeId } }): RecordChange[] => {
    const document = scope.tables[collection].entries.get(id)?.document;
    return document?.writeId === writeId ? [{ collection, state: 'synced', document }] : [];
  });
  return commitChanges(store, scope, changes);
}

/** Resolves to those of `writes` that the server rejected. */
async function sendWrites(
  store: AppStore,
  scope: SessionScope,
  writes: RecordWrite[],
): Promise<RecordWrite[]> {
  assertSessionOpen(scope);
  try {
    await store.services.remoteRecords.writeRecords(scope.uid, writes);
    return [];
  } catch (error) {
    if (!(error instanceof RemoteError && error.kind === 'rejected')) throw error;
    if (writes.length === 1) return writes;
    const rejectedWrites = [];
    for (const write of writes) {
      rejectedWrites.push(...(await sendWrites(store, scope, [write])));
    }
    return rejectedWrites;
  }
}

/** Uploads the pending records. Resolves to those that the server rejected, which stay pending. */
export async function pushRecords(
  store: AppStore,
  scope: SessionScope,
): Promise<RecordReference[]> {
  const rejectedWrites: RecordWrite[] = [];
  let storageError: StorageError | undefined;

  async function pushBatch(batch: RecordReference[]): Promise<void> {
    assertSessionOpen(scope);
    const writes = await enqueueUserTask(store, () => readWrites(store, scope, batch));
    rejectedWrites.push(...(await sendWrites(store, scope, writes)));
    const acceptedWrites = writes.filter((write) => !rejectedWrites.includes(write));
    assertSessionOpen(scope);
    try {
      await enqueueUserTask(store, () => markAsSynced(store, scope, acceptedWrites));
    } catch (error) {
      // Thrown after the last batch, so that a full device still uploads every record.
      if (!(error instanceof StorageError)) throw error;
      storageError = error;
    }
  }

  const pendingRecords = findPendingRecords(scope.tables);
  const tracks = pendingRecords.filter(({ collection }) => collection === 'tracks');
  const otherRecords = pendingRecords.filter(({ collection }) => collection !== 'tracks');
  const batches = splitIntoChunks(otherRecords, BATCH_SIZE);
  for (const concurrentBatches of splitIntoChunks(batches, CONCURRENT_BATCH_COUNT)) {
    await waitForAll(concurrentBatches.map(pushBatch));
  }
  // Tracks go last and singly: they are large, and a slow upload must not delay other records.
  for (const track of tracks) await pushBatch([track]);
  if (storageError) throw storageError;
  return rejectedWrites.map(({ collection, document }) => ({ collection, id: document.id }));
}
