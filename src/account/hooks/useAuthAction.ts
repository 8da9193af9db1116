import { useState } from 'react';
import { InputError } from '@domain/InputError';
import { AuthError } from '@/services/auth';
import { useServices } from '@/services/ServicesContext';
import { useAction } from '@/ui/hooks/useAction';
import { AUTH_ERROR_MESSAGES } from '../authText';

const OFFLINE_MESSAGE = 'You’re offline. Connect to the internet and try again.';

/** `useAction` for a request to the sign-in service. `failure` explains the last run's error. */
export function useAuthAction<Args extends unknown[]>(
  failureTitle: string,
  action: (...args: Args) => Promise<unknown>,
) {
  const { network } = useServices();
  const [failure, setFailure] = useState<string>();
  const clearFailure = () => setFailure(undefined);

  function throwInputError(error: unknown): never {
    if (!(error instanceof AuthError)) throw error;
    const isOffline = error.kind === 'unavailable' && !network.isOnline();
    const message = isOffline ? OFFLINE_MESSAGE : AUTH_ERROR_MESSAGES[error.kind];
    throw message ? new InputError(message) : error;
  }

  async function runAction(...args: Args) {
    clearFailure();
    await action(...args).catch(throwInputError);
  }

  return { ...useAction(failureTitle, runAction, setFailure), failure, clearFailure };
}
