import { useState } from 'react';
import { InputError } from '@domain/InputError';
import { AuthError } from '@/services/auth';
import { useServices } from '@/services/ServicesContext';
import { useAction } from '@/ui/hooks/useAction';
import { AUTH_ERROR_MESSAGES } from '../authText';

const OFFLINE_MESSAGE = 'You’re offline. Connect to the internet and try again.';

function throwInputError(error: unknown): never {
  if (!(error instanceof AuthError) || error.kind === 'unknown') throw error;
  throw new InputError(AUTH_ERROR_MESSAGES[error.kind]);
}

/** `useAction` for a request to the sign-in service. `failure` explains the last run's error. */
export function useAuthAction<Args extends unknown[]>(
  operation: string,
  action: (...args: Args) => Promise<unknown>,
) {
  const { network } = useServices();
  const [failure, setFailure] = useState<string>();
  const clearFailure = () => setFailure(undefined);

  async function runAction(...args: Args) {
    clearFailure();
    if (!network.isOnline()) throw new InputError(OFFLINE_MESSAGE);
    await action(...args).catch(throwInputError);
  }

  return { ...useAction(operation, runAction, setFailure), failure, clearFailure };
}
