import pLimit from 'p-limit';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { reportProgress, type Steps } from '@domain/steps';
import type { AppStore } from '@/store/appStore';
import { defineDeviceState } from '@/store/sessionScope';
import { useAppStore } from '@/store/StoreContext';

// Short steps are joined into batches, because each pause costs a timer.
const BATCH_DURATION_MS = 16;

/** All calculations share one queue, so that no turn of the event loop runs two batches. */
const getBatchQueue = defineDeviceState(() => pLimit(1));

/** While it is true, `useSteps` keeps its result and starts no calculation. */
export const StepsPausedContext = createContext(false);

async function runBatch<Result>(steps: Steps<Result>): Promise<IteratorResult<number, Result>> {
  await reportProgress(0);
  const endMs = performance.now() + BATCH_DURATION_MS;
  let step = steps.next();
  while (!step.done && performance.now() < endMs) step = steps.next();
  return step;
}

/** Resolves to undefined if `signal` aborts. */
async function runInBatches<Result>(store: AppStore, steps: Steps<Result>, signal?: AbortSignal) {
  while (!signal?.aborted) {
    const step = await getBatchQueue(store)(() => runBatch(steps));
    if (step.done) return step.value;
  }
  return undefined;
}

/**
 * Runs a calculation outside rendering whenever `createSteps` changes, and returns the latest
 * result, or undefined without `createSteps`. A calculation that has started is completed and
 * those that were replaced meanwhile are skipped, so a fast drag still shows intermediate results.
 */
export function useSteps<Result>(
  createSteps: (() => Steps<Result>) | undefined,
): Awaited<Result> | undefined {
  const store = useAppStore();
  const isPaused = useContext(StepsPausedContext);
  const [result, setResult] = useState<Awaited<Result>>();
  const [enqueueTask] = useState(() => pLimit(1));
  const unmountSignal = useRef<AbortSignal>(undefined);
  const lastStarted = useRef<typeof createSteps>(undefined);
  if (!createSteps && result !== undefined) setResult(undefined);

  useEffect(() => {
    const controller = new AbortController();
    unmountSignal.current = controller.signal;
    return () => controller.abort();
  }, []);

  useEffect(() => {
    if (!createSteps) lastStarted.current = undefined;
    if (!createSteps || isPaused || createSteps === lastStarted.current) return;
    let isReplaced = false;
    const calculateResult = async () => {
      if (isReplaced) return;
      lastStarted.current = createSteps;
      setResult(await runInBatches(store, createSteps(), unmountSignal.current));
    };
    // The timer lets a render that follows at once replace the calculation before it starts.
    const timer = setTimeout(() => {
      enqueueTask(calculateResult).catch((error) => {
        store.services.logger.logError('Calculate in steps', error);
        setResult(undefined);
      });
    });
    return () => {
      isReplaced = true;
      clearTimeout(timer);
    };
  }, [store, createSteps, isPaused, enqueueTask]);

  return result;
}
