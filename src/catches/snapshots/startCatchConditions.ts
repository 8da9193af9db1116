import { subscribeKey } from 'valtio/utils';
import { MINUTE_MS } from '@domain/durations';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { combineSubscriptions, startTask } from '@/store/backgroundTask';
import { enqueueIncompleteSnapshots } from './enqueueIncompleteSnapshots';
import { pruneSnapshotQueue } from './snapshotQueue';
import { backfillSnapshots, createSnapshots } from './writeSnapshots';

const RETRY_DELAY_MS = 5 * MINUTE_MS;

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

  function requestRuns(): void {
    creation.requestRun();
    backfill.requestRun();
  }

  function checkSyncedCatches(lastSyncedAt: number | null): void {
    if (lastSyncedAt === null) return;
    enqueueIncompleteSnapshots(store)
      .then((hasIncomplete) => hasIncomplete && requestRuns())
      .catch((error) => logger.logError('Queue incomplete snapshots', error));
  }

  return combineSubscriptions([
    subscribeKey(store.syncStatus, 'lastSyncedAt', checkSyncedCatches),
    creation.stopTask,
    backfill.stopTask,
  ]);
}
