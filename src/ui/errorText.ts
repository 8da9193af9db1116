import { InputError } from '@domain/InputError';
import { TimeoutError } from '@domain/withTimeout';
import { RemoteError, type RemoteErrorKind } from '@/services/RemoteError';
import { StorageError } from '@/store/errors';

const REMOTE_MESSAGES: Record<RemoteErrorKind, string> = {
  unavailable: 'Saltmark can’t reach its server. Check your connection and try again.',
  unauthenticated: 'Your sign-in has expired. Sign in again to continue.',
  rateLimited: 'There were too many requests. Wait a minute and try again.',
  rejected: 'The server refused this request. Check for an app update.',
};

// File writes on Android and iOS report a full disk only in the error's text.
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|out of space|enough space/i;

function isStorageFull(error: unknown): boolean {
  if (error instanceof StorageError) return true;
  return (
    error instanceof Error &&
    (STORAGE_FULL_PATTERN.test(error.message) || isStorageFull(error.cause))
  );
}

/** Explains `error` in the user's words, with what to do next. */
export function describeError(error: unknown): string {
  if (error instanceof InputError) return error.message;
  if (error instanceof RemoteError) return REMOTE_MESSAGES[error.kind];
  if (error instanceof TimeoutError)
    return 'That took too long. Check your connection and try again.';
  if (isStorageFull(error))
    return 'This phone’s storage is full. Free up some space and try again.';
  return 'Something went wrong. Please try again.';
}
