import { subscribe } from 'valtio';
import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '../appStore';
import { subscribeToEvent } from '../events';
import { syncNow } from './syncNow';

const EDIT_DELAY_MS = 2 * SECOND_MS;
const MIN_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

/**
 * Syncs at launch and sign-in, on foreground, on reconnect, shortly after an edit, and with
 * exponential backoff after a sync that failed or left writes pending.
 */
export function startSync(store: AppStore): Unsubscribe {
  const { network, lifecycle } = store.services;
  let editTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function clearTimers(): void {
    clearTimeout(editTimer);
    clearTimeout(retryTimer);
    editTimer = undefined;
  }

  function shouldRetry(): boolean {
    const { failure, pendingCount } = store.syncStatus;
    return !isStopped && network.isOnline() && (failure !== null || pendingCount > 0);
  }

  async function syncWithRetry(retryDelayMs = MIN_RETRY_DELAY_MS): Promise<void> {
    clearTimers();
    await syncNow(store);
    clearTimeout(retryTimer);
    if (!shouldRetry()) return;
    const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    retryTimer = setTimeout(() => void syncWithRetry(nextDelayMs), retryDelayMs);
  }

  const requestSync = () => void syncWithRetry();
  const subscriptions = [
    subscribe(store.session, requestSync),
    lifecycle.subscribeToForeground(requestSync),
    network.subscribe(requestSync),
    subscribeToEvent(store, 'localEdit', () => {
      editTimer ??= setTimeout(requestSync, EDIT_DELAY_MS);
    }),
  ];
  requestSync();

  return () => {
    isStopped = true;
    clearTimers();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
