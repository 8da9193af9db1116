import { useRef, useState } from 'react';
import { InputError } from '@domain/InputError';
import { useServices } from '@/services/ServicesContext';
import { formatError } from '../errorText';

/**
 * Wraps an async `action` for an event handler. `run` ignores calls while one is pending and never
 * rejects: a failure goes to `showFailure`, or by default to a dialog titled `failureTitle`.
 */
export function useAction<Args extends unknown[]>(
  failureTitle: string,
  action: (...args: Args) => Promise<unknown>,
  showFailure?: (message: string) => void,
): { run(...args: Args): Promise<void>; isPending: boolean } {
  const { dialogs, logger } = useServices();
  const [isPending, setIsPending] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isPendingRef = useRef(false);

  function reportFailure(error: unknown) {
    if (!(error instanceof InputError)) logger.logError(failureTitle, error);
    const message = formatError(error);
    if (showFailure) showFailure(message);
    else
      void dialogs.showDialog({
        title: failureTitle,
        message,
        buttons: [{ label: 'OK', value: null }],
      });
  }

  async function run(...args: Args) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      reportFailure(error);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
