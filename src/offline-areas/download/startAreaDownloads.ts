import { MINUTE_MS } from '@domain/durations';
import { RemoteError } from '@/services/RemoteError';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { startTask, type BackgroundTask } from '@/store/backgroundTask';
import { StorageError } from '@/store/errors';
import { subscribeToEvent } from '@/store/events';
import { addSignOutHandler } from '@/store/session';
import { cancelAllAreaDownloads } from '../areaActions';
import { isComplete } from '../areaStatus';
import { getAreas, type OfflineArea } from '../offlineAreas';
import { downloadArea, patchDownload } from './downloadArea';
import { getInterruptions, type Interruption } from './interruptions';

const RETRY_DELAY_MS = MINUTE_MS;

/** An attempt waits ten minutes for a pending tile, and a large area's tiles can take an hour. */
const MAX_ATTEMPT_COUNT = 6;

/** Ends the download if the area is complete or the attempts are used up. */
async function runAttempt(store: AppStore, area: OfflineArea, signal: AbortSignal) {
  const parts = await downloadArea(store, area, signal);
  const { id, failedAttemptCount } = area.download!;
  const isLastAttempt = isComplete(parts) || failedAttemptCount + 1 >= MAX_ATTEMPT_COUNT;
  const download = isLastAttempt ? undefined : { id, failedAttemptCount: failedAttemptCount + 1 };
  await patchDownload(store, area, { download });
}

function getInterruption(error: unknown): Interruption {
  if (error instanceof StorageError) return 'storageFull';
  if (!(error instanceof RemoteError)) return 'retrying';
  return error.kind === 'unauthenticated' ? 'signInExpired' : 'offline';
}

/** The task repeats until it is stopped, which happens when its download is no longer stored. */
function startDownloadTask(store: AppStore, downloadId: string): BackgroundTask {
  const interruptions = getInterruptions(store);
  return startTask(store, {
    operation: 'Download an offline area',
    triggers: ['foreground', 'reconnect', 'disconnect'],
    retryDelayMs: RETRY_DELAY_MS,
    requiresNetwork: true,
    onOffline() {
      interruptions[downloadId] = 'offline';
    },
    async runTask(signal) {
      const area = getAreas(store).find(({ download }) => download?.id === downloadId);
      interruptions[downloadId] = undefined;
      if (!area) return;
      try {
        await runAttempt(store, area, signal);
        interruptions[downloadId] = 'retrying';
      } catch (error) {
        interruptions[downloadId] = getInterruption(error);
        // Freeing storage takes the user out of the app, so the next foreground event resumes.
        if (error instanceof StorageError) return;
        if (!(error instanceof RemoteError)) throw error;
      }
      return 'incomplete';
    },
  });
}

/** Keeps one task running for each stored download. Actions only change what is stored. */
export function startAreaDownloads(store: AppStore): Unsubscribe {
  const tasks = new Map<string, BackgroundTask>();

  function reconcileTasks(): void {
    const downloadIds = getAreas(store).flatMap(({ download }) => download?.id ?? []);
    for (const [downloadId, task] of tasks) {
      if (downloadIds.includes(downloadId)) continue;
      task.stopTask();
      tasks.delete(downloadId);
    }
    for (const downloadId of downloadIds.filter((id) => !tasks.has(id))) {
      tasks.set(downloadId, startDownloadTask(store, downloadId));
    }
  }

  const subscriptions = [
    subscribeToEvent(store, 'localState', reconcileTasks),
    addSignOutHandler(store, () => cancelAllAreaDownloads(store)),
  ];
  reconcileTasks();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    tasks.forEach((task) => task.stopTask());
  };
}
