import { subscribeKey } from 'valtio/utils';
import { SECOND_MS } from '@domain/durations';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { combineSubscriptions, startTask } from '@/store/backgroundTask';
import { subscribeToEvent } from '@/store/events';
import { getLocalState } from '@/store/localState';
import { recoverUnqueuedPhotos } from './photoActions';
import { cleanUpPhotos } from './photoCleanup';
import { getDraftDirectory } from './photoPaths';
import { getQueueActivity, photoQueueState } from './photoQueue';
import { transferPhotos } from './photoTransfers';

/** An editor that was open when the app was terminated could not remove its drafts. */
function removeAbandonedDrafts({ scope, services }: AppStore): void {
  if (!scope) return;
  services.cacheFiles
    .removePath(getDraftDirectory(scope.uid))
    .catch((error) => services.logger.logError('Remove abandoned photo drafts', error));
}

/** Reports added transfers. A task that also ran at its own writes would bypass its backoff. */
function subscribeToNewTransfers(store: AppStore, listener: () => void): Unsubscribe {
  let previousQueue = getLocalState(store, photoQueueState);
  return combineSubscriptions([
    subscribeToEvent(store, 'localState', () => {
      const { uploads, removalIds } = previousQueue;
      const queue = getLocalState(store, photoQueueState);
      previousQueue = queue;
      if (queue.uploads.length > uploads.length || queue.removalIds.length > removalIds.length) {
        listener();
      }
    }),
    subscribeKey(getQueueActivity(store), 'activeSaveCount', (count) => {
      if (count === 0) listener();
    }),
  ]);
}

/** Uploads saved photos and removes deleted ones, beginning with the work of earlier launches. */
export function startPhotoSync(store: AppStore): Unsubscribe {
  const subscribeToQueue = (listener: () => void) => subscribeToNewTransfers(store, listener);
  removeAbandonedDrafts(store);
  const recovery = startTask(store, {
    operation: 'Recover unqueued photos',
    // An owner that was unreadable at launch returns with a sync.
    triggers: ['foreground'],
    runTask: (signal) => recoverUnqueuedPhotos(store, signal),
  });
  // Separate tasks, so that a slow transfer does not delay the removal of local files.
  const cleanup = startTask(store, {
    operation: 'Clean up photos',
    // `photos` also reports the deletion of an owner.
    triggers: [subscribeToQueue, 'photos'],
    runTask: (signal) => cleanUpPhotos(store, signal),
  });
  const transfers = startTask(store, {
    operation: 'Transfer photos',
    triggers: [subscribeToQueue, 'foreground', 'reconnect'],
    retryDelayMs: 15 * SECOND_MS,
    requiresNetwork: true,
    runTask: (signal) => transferPhotos(store, signal),
  });

  return combineSubscriptions([
    subscribeToEvent(store, 'photoRetry', () => void transfers.runNow()),
    recovery.stopTask,
    cleanup.stopTask,
    transfers.stopTask,
  ]);
}
