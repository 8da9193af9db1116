import { SECOND_MS } from '@domain/durations';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '../appStore';
import { startTask } from '../backgroundTask';
import { requestSync } from './syncNow';

const EDIT_DELAY_MS = 2 * SECOND_MS;
// Under a minute, including the time that a check takes.
const CHECK_INTERVAL_MS = 55 * SECOND_MS;

export function startSync(store: AppStore): Unsubscribe {
  const { syncStatus } = store;
  return startTask(store, {
    operation: 'Sync',
    triggers: [
      'foreground',
      'reconnect',
      'disconnect',
      'editorOpen',
      { event: 'localEdit', delayMs: EDIT_DELAY_MS },
    ],
    intervalMs: CHECK_INTERVAL_MS,
    minIntervalMs: SECOND_MS,
    retryDelayMs: 5 * SECOND_MS,
    requiresNetwork: true,
    onOffline() {
      syncStatus.failure = 'offline';
    },
    async runTask() {
      await requestSync(store);
      if (syncStatus.failure !== null) return 'incomplete';
    },
  }).stopTask;
}
