import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { startTask, type BackgroundTask } from '@/store/backgroundTask';
import { reportFailure } from '@/store/errors';
import { subscribeToEvent } from '@/store/events';
import { addSignOutHandler } from '@/store/session';
import { defineDeviceState } from '@/store/sessionScope';
import { cancelAllAreaDownloads } from '../areaActions';
import { getInterruption, getInterruptions, type Interruption } from '../areaStatus';
import { getAreas, type OfflineArea } from '../offlineAreas';
import { downloadArea, patchDownload } from './downloadArea';

const OPERATION = 'Download an offline area';

/** With the task's backoff, a failing provider is tried for 7 minutes. */
const MAX_ATTEMPT_COUNT = 4;

/** Ends the download if the area is complete or no attempt is left. An interruption uses none. */
async function runAttempt(
  store: AppStore,
  area: OfflineArea,
  signal: AbortSignal,
): Promise<Interruption | undefined> {
  const result = await downloadArea(store, area, signal);
  if (result !== 'complete' && result !== 'incomplete') return result;
  const { id, failedAttemptCount } = area.download!;
  const isLastAttempt = result === 'complete' || failedAttemptCount + 1 >= MAX_ATTEMPT_COUNT;
  const download = isLastAttempt ? undefined : { id, failedAttemptCount: failedAttemptCount + 1 };
  await patchDownload(store, area, { download });
  return isLastAttempt ? undefined : 'retrying';
}

/** The task repeats until it is stopped, which happens when its download is no longer stored. */
function startDownloadTask(store: AppStore, downloadId: string): BackgroundTask {
  const interruptions = getInterruptions(store);
  return startTask(store, {
    operation: OPERATION,
    triggers: ['foreground', 'reconnect'],
    async runTask(signal) {
      const area = getAreas(store).find(({ download }) => download?.id === downloadId);
      if (!area) return;
      interruptions[downloadId] = undefined;
      interruptions[downloadId] = await runAttempt(store, area, signal).catch((error) => {
        if (signal.aborted) return undefined;
        const failure = reportFailure(store.services.logger, OPERATION, error);
        return getInterruption(failure) ?? 'retrying';
      });
      return 'incomplete';
    },
  });
}

/** Keyed by download id. The open app and the system's background task share them. */
const getDownloadTasks = defineDeviceState(() => new Map<string, BackgroundTask>());

function reconcileTasks(store: AppStore): void {
  const tasks = getDownloadTasks(store);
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

/** Resolves after an attempt at each stored download, with or without `startAreaDownloads`. */
export async function attemptAreaDownloads(store: AppStore): Promise<void> {
  reconcileTasks(store);
  await Promise.all([...getDownloadTasks(store).values()].map((task) => task.runNow()));
  reconcileTasks(store);
}

/** Keeps one task running for each stored download. Actions only change what is stored. */
export function startAreaDownloads(store: AppStore): Unsubscribe {
  const tasks = getDownloadTasks(store);
  const subscriptions = [
    subscribeToEvent(store, 'localState', () => reconcileTasks(store)),
    addSignOutHandler(store, () => cancelAllAreaDownloads(store)),
  ];
  reconcileTasks(store);

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    tasks.forEach((task) => task.stopTask());
    tasks.clear();
  };
}
