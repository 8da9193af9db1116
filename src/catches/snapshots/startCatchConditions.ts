import { subscribeKey } from 'valtio/utils';
import { MINUTE_MS } from '@domain/durations';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { createBackgroundTask } from '@/store/backgroundTask';
import { subscribeToRecords } from '@/store/records';
import { enqueueIncompleteSnapshots } from './enqueueIncompleteSnapshots';
import { pruneSnapshotQueue } from './snapshotQueue';
import { backfillSnapshots, createSnapshots } from './writeSnapshots';

const RETRY_DELAY_MS = 5 * MINUTE_MS;

/** Writes the `catchConditions` of every catch. Never changes a catch. */
export function startCatchConditions(store: AppStore): Unsubscribe {
  const { network, lifecycle, logger } = store.services;
  // Separate tasks, so that a stalled download does not delay the snapshot of the next catch.
  const creation = createBackgroundTask(store, {
    operation: 'Create catch snapshots',
    retryDelayMs: RETRY_DELAY_MS,
    runTask: (signal) => createSnapshots(store, signal),
  });
  const backfill = createBackgroundTask(store, {
    operation: 'Backfill catch snapshots',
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
      .then(requestRuns)
      .catch((error) => logger.logError('Queue incomplete snapshots', error));
  }

  const stopFunctions = [
    subscribeKey(store.syncStatus, 'lastSyncedAt', checkSyncedCatches),
    subscribeToRecords(store, 'catches', creation.requestRun),
    subscribeToRecords(store, 'catchConditions', backfill.requestRun),
    network.subscribe(backfill.requestRun),
    lifecycle.subscribeToForeground(backfill.requestRun),
    creation.stopTask,
    backfill.stopTask,
  ];
  if (store.session.user) {
    pruneSnapshotQueue(store).catch((error) => logger.logError('Prune the snapshot queue', error));
  }
  requestRuns();
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}
