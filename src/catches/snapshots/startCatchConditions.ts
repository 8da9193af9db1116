import { subscribeKey } from 'valtio/utils';
import { splitIntoChunks } from '@domain/arrays';
import { MINUTE_MS } from '@domain/durations';
import type { Catch } from '@domain/records/collections';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { combineSubscriptions, startTask } from '@/store/backgroundTask';
import { getRecords } from '@/store/records';
import { isSnapshotComplete } from './calculateSnapshot';
import { getSnapshot, getSnapshotKey } from './snapshotLookup';
import { enqueueSnapshots, pruneSnapshotQueue, type QueuedSnapshot } from './snapshotQueue';
import { backfillSnapshots, createSnapshots } from './writeSnapshots';

const RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Bounds the stored queue, and each write, after an import of thousands of catches. */
const BATCH_SIZE = 200;

// Records are immutable, so each version of a catch is checked once per launch.
const checkedCatches = new WeakSet<Catch>();

/**
 * Finds the snapshots of imported catches, those that another device left incomplete, and those
 * deleted with a catch that an edit then restored. Requires a completed sync, because a catch is
 * pulled before its snapshot. The newest come first.
 */
function findIncompleteSnapshots(store: AppStore): QueuedSnapshot[] {
  const catches = getRecords(store, 'catches').filter((record) => !checkedCatches.has(record));
  for (const catchRecord of catches) checkedCatches.add(catchRecord);
  return catches
    .map(getSnapshotKey)
    .filter((key) => !isSnapshotComplete(getSnapshot(store, key)))
    .sort((first, second) => second.caughtAt - first.caughtAt)
    .map((key) => ({ ...key, isDerived: true }));
}

/** Writes the `catchConditions` of every catch. Never changes a catch. */
export function startCatchConditions(store: AppStore): Unsubscribe {
  const { logger } = store.services;
  if (store.scope) {
    pruneSnapshotQueue(store).catch((error) => logger.logError('Prune the snapshot queue', error));
  }
  // Separate tasks, so that a stalled download does not delay the snapshot of the next catch.
  const creation = startTask(store, {
    operation: 'Create catch snapshots',
    triggers: ['catches'],
    retryDelayMs: RETRY_DELAY_MS,
    runTask: (signal) => createSnapshots(store, signal),
  });
  const backfill = startTask(store, {
    operation: 'Backfill catch snapshots',
    triggers: ['catchConditions', 'foreground', 'reconnect'],
    requiresNetwork: true,
    retryDelayMs: RETRY_DELAY_MS,
    runTask: (signal) => backfillSnapshots(store, signal),
  });

  async function completeSyncedCatches(signal: AbortSignal): Promise<void> {
    for (const batch of splitIntoChunks(findIncompleteSnapshots(store), BATCH_SIZE)) {
      if (signal.aborted) return;
      await enqueueSnapshots(store, batch);
      await creation.runNow();
      backfill.requestRun();
    }
  }

  function checkSyncedCatches(lastSyncedAt: number | null): void {
    if (lastSyncedAt === null || !store.scope) return;
    completeSyncedCatches(store.scope.signal).catch((error) =>
      logger.logError('Queue incomplete snapshots', error),
    );
  }

  return combineSubscriptions([
    subscribeKey(store.syncStatus, 'lastSyncedAt', checkSyncedCatches),
    creation.stopTask,
    backfill.stopTask,
  ]);
}
