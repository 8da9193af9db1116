import { subscribe } from 'valtio';
import { MINUTE_MS } from '@domain/durations';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { combineSubscriptions, startTask } from '@/store/backgroundTask';
import { subscribeToEvent } from '@/store/events';
import { getLocalState } from '@/store/localState';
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
  const queueTriggers = [
    (listener: () => void) => subscribeToQueue(store, listener),
    (listener: () => void) => subscribe(getActiveSaves(store), listener),
  ];
  removeAbandonedDrafts(store);
  // Separate tasks, so that a slow transfer does not delay the removal of local files.
  const cleanup = startTask(store, {
    operation: 'Clean up photos',
    // `photos` also reports the deletion of an owner.
    triggers: [...queueTriggers, 'photos'],
    retryDelayMs: MINUTE_MS,
    runTask: (signal) => cleanUpPhotos(store, signal),
  });
  const transfers = startTask(store, {
    operation: 'Transfer photos',
    triggers: [...queueTriggers, 'foreground', 'reconnect'],
    retryDelayMs: MIN_RETRY_DELAY_MS,
    runTask: (signal) => transferPhotos(store, signal),
  });
  return combineSubscriptions([cleanup.stopTask, transfers.stopTask]);
}
