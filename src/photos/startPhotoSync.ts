import { subscribe } from 'valtio';
import { MINUTE_MS } from '@domain/durations';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { createBackgroundTask } from '@/store/backgroundTask';
import { subscribeToEvent } from '@/store/events';
import { getLocalState } from '@/store/localState';
import { subscribeToRecords } from '@/store/records';
import { cleanUpPhotos } from './photoCleanup';
import { getDraftDirectory } from './photoPaths';
import { getActiveSaves, photoQueueState } from './photoQueue';
import { MIN_RETRY_DELAY_MS, transferPhotos } from './photoTransfers';

/** An editor that was open when the app was terminated could not remove its drafts. */
function removeAbandonedDrafts({ session, services }: AppStore): void {
  if (!session.user) return;
  services.cacheFiles
    .removePath(getDraftDirectory(session.user.uid))
    .catch((error) => services.logger.logError('Remove abandoned photo drafts', error));
}

function subscribeToQueue(store: AppStore, listener: () => void): Unsubscribe {
  let previousQueue = getLocalState(store, photoQueueState);
  return subscribeToEvent(store, 'localState', () => {
    const queue = getLocalState(store, photoQueueState);
    if (queue === previousQueue) return;
    previousQueue = queue;
    listener();
  });
}

/** Uploads saved photos and removes deleted ones, beginning with the work of earlier launches. */
export function startPhotoSync(store: AppStore): Unsubscribe {
  const { network, lifecycle } = store.services;
  // Separate tasks, so that a slow transfer does not delay the removal of local files.
  const cleanup = createBackgroundTask(store, {
    operation: 'Clean up photos',
    retryDelayMs: MINUTE_MS,
    runTask: (signal) => cleanUpPhotos(store, signal),
  });
  const transfers = createBackgroundTask(store, {
    operation: 'Transfer photos',
    retryDelayMs: MIN_RETRY_DELAY_MS,
    runTask: (signal) => transferPhotos(store, signal),
  });

  function requestRuns(): void {
    cleanup.requestRun();
    transfers.requestRun();
  }

  const stopFunctions = [
    subscribeToQueue(store, requestRuns),
    subscribe(getActiveSaves(store), requestRuns),
    // Also reports the deletion of a catch or a boat.
    subscribeToRecords(store, 'photos', cleanup.requestRun),
    network.subscribe(transfers.requestRun),
    lifecycle.subscribeToForeground(transfers.requestRun),
    cleanup.stopTask,
    transfers.stopTask,
  ];
  removeAbandonedDrafts(store);
  requestRuns();
  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}
