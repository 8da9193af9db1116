import { TimeoutError } from '@domain/withTimeout';
import { RemoteError } from '@/services/RemoteError';
import type { Logger } from '@/services/system';

/** A write to the device's storage failed, usually because it is full. Nothing was changed. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(`Storage write failed: ${String(cause)}`, { cause });
    this.name = 'StorageError';
  }
}

/** No user is signed in, or the user for whom an operation started has signed out. */
export class SessionClosedError extends Error {
  constructor() {
    super('The operation requires an open session');
    this.name = 'SessionClosedError';
  }
}

export function throwStorageError(cause: unknown): never {
  throw new StorageError(cause);
}

/** The cause of a failure, as the app reports it. Only a connection failure is `offline`. */
export type FailureKind =
  | 'offline'
  | 'signInExpired'
  | 'storageFull'
  | 'rateLimited'
  | 'quotaExceeded'
  | 'rejected'
  | 'serverError'
  | 'unexpected';

// File writes on Android and iOS report a full disk only in the error's text.
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|out of space|enough space/i;

function isStorageFull(error: unknown): boolean {
  if (error instanceof StorageError) return true;
  return (
    error instanceof Error &&
    (STORAGE_FULL_PATTERN.test(error.message) || isStorageFull(error.cause))
  );
}

export function classifyError(error: unknown): FailureKind {
  if (error instanceof RemoteError) {
    switch (error.kind) {
      case 'unavailable':
        return 'offline';
      case 'unauthenticated':
        return 'signInExpired';
      case 'rateLimited':
      case 'quotaExceeded':
      case 'rejected':
      case 'serverError':
        return error.kind;
    }
  }
  if (error instanceof TimeoutError) return 'offline';
  return isStorageFull(error) ? 'storageFull' : 'unexpected';
}

/** Classifies `error`, and logs it unless it is a normal part of using a phone. */
export function reportFailure(logger: Logger, operation: string, error: unknown): FailureKind {
  const kind = classifyError(error);
  if (kind !== 'offline' && kind !== 'signInExpired') logger.logError(operation, error);
  return kind;
}
