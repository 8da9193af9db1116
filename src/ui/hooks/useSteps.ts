import pLimit from 'p-limit';
import { useEffect, useRef, useState } from 'react';
import { runSteps, type Steps } from '@domain/steps';
import { useServices } from '@/services/ServicesContext';

// Several calculations can resume in one turn of the event loop.
const BATCH_DURATION_MS = 16;

/** Joins short steps, because each pause costs a timer. */
function* batchSteps<Result>(steps: Steps<Result>): Steps<Result> {
  let batchStartMs = performance.now();
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    if (performance.now() - batchStartMs < BATCH_DURATION_MS) continue;
    yield step.value;
    batchStartMs = performance.now();
  }
  return step.value;
}

/**
 * Runs a calculation outside rendering whenever `createSteps` changes, and returns the latest
 * result, or undefined without `createSteps`. A calculation that has started is completed and
 * those that were replaced meanwhile are skipped, so a fast drag still shows intermediate results.
 */
export function useSteps<Result>(
  createSteps: (() => Steps<Result>) | undefined,
): Awaited<Result> | undefined {
  const { logger } = useServices();
  const [result, setResult] = useState<Awaited<Result>>();
  const [enqueueTask] = useState(() => pLimit(1));
  const unmountSignal = useRef<AbortSignal>(undefined);
  if (!createSteps && result !== undefined) setResult(undefined);

  useEffect(() => {
    const controller = new AbortController();
    unmountSignal.current = controller.signal;
    return () => controller.abort();
  }, []);

  useEffect(() => {
    if (!createSteps) return;
    let isReplaced = false;
    const calculateResult = async () => {
      if (isReplaced) return;
      const value = await runSteps(batchSteps(createSteps()), { signal: unmountSignal.current });
      if (value !== null) setResult(value);
    };
    // The timer separates the first step from the render that requested it.
    const timer = setTimeout(() => {
      enqueueTask(calculateResult).catch((error) => {
        logger.logError('Calculate in steps', error);
        setResult(undefined);
      });
    });
    return () => {
      isReplaced = true;
      clearTimeout(timer);
    };
  }, [createSteps, enqueueTask, logger]);

  return result;
}
