import { MINUTE_MS } from '@domain/durations';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from './appStore';
import { reportFailure } from './errors';
import { subscribeToEvent, type StoreEvent } from './events';

const DEFAULT_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

type TaskEvent = StoreEvent | ((listener: () => void) => Unsubscribe);

type Trigger =
  | TaskEvent
  /** The events of the following `delayMs` share one run. */
  | { event: StoreEvent; delayMs: number };

type TaskDefinition = {
  /** Names the task in the error log. */
  operation: string;
  /** A `device` task also runs while no user is signed in, and a sign-out does not abort it. */
  scope?: 'session' | 'device';
  /** Every task also runs when it starts and when the session changes. */
  triggers: readonly Trigger[];
  /** The delay between a completed run and the next. Without it, the task waits for a trigger. */
  intervalMs?: number;
  /** Defers an automatic run until this long after the start of the previous run. */
  minIntervalMs?: number;
  /** The delay after a run that rejected or was `incomplete`. It doubles, up to ten minutes. */
  retryDelayMs?: number;
  /**
   * For a run that is costly to repeat. With it, a request after a failure waits for the retry,
   * unless one of these has reset the backoff. They request no run themselves.
   */
  backoffResets?: readonly TaskEvent[];
  /** While the phone reports no connection, an automatic run calls only `onOffline`. */
  requiresNetwork?: boolean;
  onOffline?(): void;
  /** `signal` aborts when the task stops or its session closes. The run must then write nothing. */
  runTask(signal: AbortSignal): Promise<'incomplete' | void>;
};

export type BackgroundTask = {
  /** Requests an automatic run. Requests made during a run cause one more run. */
  requestRun(): void;
  /**
   * For a user's action: ignores the reported connection, `minIntervalMs` and the backoff. Resolves
   * after a run that started no earlier than the call, and never rejects.
   */
  runNow(): Promise<void>;
  stopTask(): void;
};

type TimerName = 'nextRun' | 'triggerDelay' | 'minInterval';

function waitForAbort(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve()));
}

/** Runs `definition.runTask` now and at each of its triggers, one run at a time. */
export function startTask(store: AppStore, definition: TaskDefinition): BackgroundTask {
  const { network, logger } = store.services;
  const {
    operation,
    intervalMs,
    minIntervalMs,
    retryDelayMs = DEFAULT_RETRY_DELAY_MS,
  } = definition;
  const isDeviceTask = definition.scope === 'device';
  const timers = new Map<TimerName, ReturnType<typeof setTimeout>>();
  // That of the active run. It is aborted when the run ends for any reason.
  let activeController: AbortController | undefined;
  // That of the session in which the latest run started.
  let sessionSignal: AbortSignal | undefined;
  let failureCount = 0;
  let isRequested = false;
  let isStopped = false;

  const canRun = () => !isStopped && (isDeviceTask || store.scope !== null);
  const isAwaitingRetry = () =>
    definition.backoffResets !== undefined && failureCount > 0 && timers.has('nextRun');

  function startTimer(name: TimerName, delayMs: number, onElapsed: () => void): void {
    if (timers.has(name)) return;
    const timer = setTimeout(() => {
      timers.delete(name);
      onElapsed();
    }, delayMs);
    timers.set(name, timer);
  }

  function clearTimers(): void {
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
  }

  function scheduleNextRun(isComplete: boolean): void {
    const backoffMs = Math.min(retryDelayMs * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    const delayMs = isComplete ? intervalMs : backoffMs;
    failureCount = isComplete ? 0 : failureCount + 1;
    if (delayMs !== undefined) startTimer('nextRun', delayMs, requestRun);
  }

  async function executeRun(controller: AbortController): Promise<void> {
    let isComplete = false;
    try {
      isComplete = (await definition.runTask(controller.signal)) !== 'incomplete';
    } catch (error) {
      if (!controller.signal.aborted) reportFailure(logger, operation, error);
    }
    if (controller.signal.aborted) return;
    scheduleNextRun(isComplete);
    controller.abort();
    runIfRequested();
  }

  function startRun(): AbortController {
    const controller = new AbortController();
    controller.signal.addEventListener('abort', () => {
      activeController = undefined;
    });
    activeController = controller;
    sessionSignal = isDeviceTask ? undefined : store.scope?.signal;
    isRequested = false;
    clearTimers();
    if (minIntervalMs) startTimer('minInterval', minIntervalMs, runIfRequested);
    void executeRun(controller);
    return controller;
  }

  function runIfRequested(): void {
    if (!isRequested || !canRun()) return;
    if (definition.requiresNetwork && !network.isOnline()) {
      isRequested = false;
      if (intervalMs !== undefined) startTimer('nextRun', intervalMs, requestRun);
      definition.onOffline?.();
    } else if (!activeController && !timers.has('minInterval') && !isAwaitingRetry()) {
      startRun();
    }
  }

  function requestRun(): void {
    isRequested = true;
    runIfRequested();
  }

  function resetBackoff(): void {
    failureCount = 0;
  }

  async function runNow(): Promise<void> {
    if (activeController) await waitForAbort(activeController.signal);
    if (!canRun()) return;
    resetBackoff();
    await waitForAbort((activeController ?? startRun()).signal);
  }

  function restartSchedule(): void {
    // A request that hangs in a closed session must not delay the runs of the next one.
    if (sessionSignal?.aborted) activeController?.abort();
    clearTimers();
    resetBackoff();
    requestRun();
  }

  function subscribeToTaskEvent(event: TaskEvent, listener: () => void): Unsubscribe {
    return typeof event === 'string' ? subscribeToEvent(store, event, listener) : event(listener);
  }

  function subscribeToTrigger(trigger: Trigger): Unsubscribe {
    if (typeof trigger !== 'object') return subscribeToTaskEvent(trigger, requestRun);
    return subscribeToEvent(store, trigger.event, () =>
      startTimer('triggerDelay', trigger.delayMs, requestRun),
    );
  }

  const unsubscribe = combineSubscriptions([
    subscribeToEvent(store, 'session', restartSchedule),
    ...definition.triggers.map(subscribeToTrigger),
    ...(definition.backoffResets ?? []).map((event) => subscribeToTaskEvent(event, resetBackoff)),
  ]);

  function stopTask(): void {
    isStopped = true;
    activeController?.abort();
    clearTimers();
    unsubscribe();
  }

  requestRun();
  return { requestRun, runNow, stopTask };
}

export function combineSubscriptions(subscriptions: readonly Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
