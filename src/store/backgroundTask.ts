import { subscribe } from 'valtio';
import type { AppStore } from './appStore';

type TaskDefinition = {
  /** Names the task in the error log. */
  operation: string;
  /** The delay after a run that rejected or resolved to `incomplete`. */
  retryDelayMs: number;
  /** `signal` aborts when the task stops or the session changes. The run must then write nothing. */
  runTask(signal: AbortSignal): Promise<'incomplete' | void>;
};

export type BackgroundTask = {
  /** Requests made during a run cause one more run. Ignored while no user is signed in. */
  requestRun(): void;
  stopTask(): void;
};

/** Creates a task that runs on request and after each sign-in, one run at a time. */
export function createBackgroundTask(
  store: AppStore,
  { operation, retryDelayMs, runTask }: TaskDefinition,
): BackgroundTask {
  let activeRun: AbortController | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;
  let isStopped = false;

  async function executeRun({ signal }: AbortController): Promise<void> {
    const outcome = await runTask(signal).catch((error) => {
      if (!signal.aborted) store.services.logger.logError(operation, error);
      return 'incomplete';
    });
    activeRun = undefined;
    if (isRequested) requestRun();
    else if (outcome === 'incomplete' && !isStopped) {
      retryTimer = setTimeout(requestRun, retryDelayMs);
    }
  }

  function requestRun(): void {
    if (isStopped || store.session.status !== 'signedIn') return;
    isRequested = activeRun !== undefined;
    if (isRequested) return;
    clearTimeout(retryTimer);
    activeRun = new AbortController();
    void executeRun(activeRun);
  }

  const subscriptions = [
    // Synchronous, so that no step of a run reads the next user's records.
    subscribe(store.session, () => activeRun?.abort(), true),
    subscribe(store.session, requestRun),
  ];

  function stopTask(): void {
    isStopped = true;
    activeRun?.abort();
    clearTimeout(retryTimer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { requestRun, stopTask };
}
