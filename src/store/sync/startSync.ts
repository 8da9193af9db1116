import { subscribeKey } from 'valtio/utils';
import { SECOND_MS } from '@domain/durations';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '../appStore';
import { combineSubscriptions, startTask } from '../backgroundTask';
import { runLargePhase, runSmallPhase } from './syncNow';

const EDIT_DELAY_MS = 2 * SECOND_MS;
// Under a minute, including the time that a check takes.
const CHECK_INTERVAL_MS = 55 * SECOND_MS;
const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Starts one task for each phase of a sync, so that each has its own backoff. */
export function startSync(store: AppStore): Unsubscribe {
  const { syncStatus } = store;

  const largePhaseTask = startTask(store, {
    operation: 'Sync large records',
    triggers: [],
    retryDelayMs: RETRY_DELAY_MS,
    backoffResets: [
      'foreground',
      'reconnect',
      // A sync that the user requested has succeeded.
      (listener) => subscribeKey(syncStatus, 'lastSyncedAt', listener),
    ],
    requiresNetwork: true,
    async runTask() {
      await runLargePhase(store, store.scope);
      if (syncStatus.largeRecordFailure !== null) return 'incomplete';
    },
  });

  const smallPhaseTask = startTask(store, {
    operation: 'Sync small records',
    triggers: [
      'foreground',
      'reconnect',
      'disconnect',
      'editorOpen',
      { event: 'localEdit', delayMs: EDIT_DELAY_MS },
    ],
    intervalMs: CHECK_INTERVAL_MS,
    minIntervalMs: SECOND_MS,
    retryDelayMs: RETRY_DELAY_MS,
    requiresNetwork: true,
    onOffline() {
      syncStatus.failure = 'offline';
    },
    async runTask() {
      await runSmallPhase(store, store.scope);
      largePhaseTask.requestRun();
      if (syncStatus.failure !== null) return 'incomplete';
    },
  });

  return combineSubscriptions([smallPhaseTask.stopTask, largePhaseTask.stopTask]);
}
