import { useEffect, useRef, useState } from 'react';
import { InputError } from '@domain/InputError';
import { useServices } from '@/services/ServicesContext';
import { reportFailure } from '@/store/errors';
import { useAppStore } from '@/store/StoreContext';
import { formatError } from '../errorText';

/**
 * Wraps an async `action` for an event handler. `runAction` ignores calls while one is pending and
 * never rejects: a failure goes to `showFailure`, or to a dialog titled `failureTitle` if there is
 * none or its screen has closed.
 */
export function useAction<Args extends unknown[]>(
  failureTitle: string,
  action: (...args: Args) => Promise<unknown>,
  showFailure?: (message: string) => void,
): { runAction(...args: Args): Promise<void>; isPending: boolean } {
  const store = useAppStore();
  const { dialogs, logger } = store.services;
  const [isPending, setIsPending] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isPendingRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function showError(error: unknown) {
    const message = formatError(error);
    if (showFailure && isMountedRef.current) showFailure(message);
    else
      void dialogs.showDialog({
        title: failureTitle,
        message,
        buttons: [{ label: 'OK', value: null }],
      });
  }

  async function runAction(...args: Args) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    const { scope } = store;
    try {
      await action(...args);
    } catch (error) {
      if (!(error instanceof InputError)) reportFailure(logger, failureTitle, error);
      // The next account must not see a failure of the previous one.
      if (!scope?.signal.aborted) showError(error);
    }
    // Not in a `finally` clause, which would make React Compiler skip this hook.
    isPendingRef.current = false;
    setIsPending(false);
  }

  return { runAction, isPending };
}

export function useOpenWebPage(): (url: string) => Promise<void> {
  const { links } = useServices();
  return useAction('Couldn’t open the page', (url: string) => links.openWebPage(url)).runAction;
}
