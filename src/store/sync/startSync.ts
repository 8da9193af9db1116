import { SECOND_MS } from '@domain/durations';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '../appStore';
import { startTask } from '../backgroundTask';
import { syncNow } from './syncNow';

const EDIT_DELAY_MS = 2 * SECOND_MS;

export function startSync(store: AppStore): Unsubscribe {
  const { syncStatus } = store;
  return startTask(store, {
    operation: 'Sync',
    triggers: [
      'foreground',
      'reconnect',
      'disconnect',
      { event: 'localEdit', delayMs: EDIT_DELAY_MS },
    ],
    minIntervalMs: SECOND_MS,
    retryDelayMs: 5 * SECOND_MS,
    requiresNetwork: true,
    onOffline() {
      syncStatus.failure = 'offline';
    },
    async runTask() {
      await syncNow(store);
      if (syncStatus.failure !== null || syncStatus.pendingCount > 0) return 'incomplete';
    },
  }).stopTask;
}
