import { InputError } from '@domain/InputError';
import { classifyError, type FailureKind } from '@/store/errors';

export const FAILURE_MESSAGES: Record<FailureKind, string> = {
  offline: 'Saltmark can’t reach its server. Check your connection and try again.',
  signInExpired: 'Your sign-in has expired. Sign in again to continue.',
  storageFull: 'This phone’s storage is full. Free up some space and try again.',
  rateLimited: 'There were too many requests. Wait a minute and try again.',
  quotaExceeded:
    'Your photo backup is full. New photos stay on this phone until you delete some older ones.',
  rejected: 'The server refused this request. Check for an app update.',
  serverError: 'Saltmark’s server had a problem. Try again in a few minutes.',
  unexpected: 'Something went wrong. Please try again.',
};

/** Explains `error` in the user's words, with what to do next. */
export function formatError(error: unknown): string {
  return error instanceof InputError ? error.message : FAILURE_MESSAGES[classifyError(error)];
}
