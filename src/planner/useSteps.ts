import { useEffect, useState } from 'react';
import { runSteps, type Steps } from '@domain/steps';
import { useServices } from '@/services/ServicesContext';

/**
 * Runs a calculation without blocking the UI, and again whenever `createSteps` changes. Returns the
 * last completed result.
 */
export function useSteps<Result extends object>(
  createSteps: () => Steps<Result> | undefined,
): Result | undefined {
  const { logger } = useServices();
  const [result, setResult] = useState<Result>();

  useEffect(() => {
    const steps = createSteps();
    if (!steps) return;
    const controller = new AbortController();
    runSteps(steps, { signal: controller.signal }).then(
      (value) => value && setResult(value),
      (error) => logger.logError('Run a calculation in steps', error),
    );
    return () => controller.abort();
  }, [createSteps, logger]);

  return result;
}
