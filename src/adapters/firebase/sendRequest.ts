import { FirebaseError } from 'firebase/app';
import { SECOND_MS } from '@domain/durations';
import { withTimeout } from '@domain/withTimeout';
import { RemoteError, type RemoteErrorKind } from '@/services/RemoteError';
import type { FirebaseClient } from './firebaseClient';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

// Keyed by the error code without its `auth/` or `functions/` prefix.
const ERROR_KINDS: Record<string, RemoteErrorKind> = {
  'permission-denied': 'rejected',
  'invalid-argument': 'rejected',
  'failed-precondition': 'rejected',
  'resource-exhausted': 'rateLimited',
  unauthenticated: 'unauthenticated',
  'invalid-refresh-token': 'unauthenticated',
  'invalid-user-token': 'unauthenticated',
  'user-disabled': 'unauthenticated',
  'user-token-expired': 'unauthenticated',
};

function convertToRemoteError(operation: string, error: unknown): RemoteError {
  if (error instanceof RemoteError) return error;
  const code = error instanceof FirebaseError ? error.code.replace(/^\w+\//, '') : 'unknown';
  const kind = ERROR_KINDS[code] ?? 'unavailable';
  return new RemoteError(kind, `${operation} failed: ${String(error)}`, { cause: error });
}

async function getSignedInUid({ auth }: FirebaseClient): Promise<string> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new RemoteError('unauthenticated', 'auth.currentUser is null');
  // Reports a revoked session as such; Firestore would report it as a rejected write.
  const user = auth.currentUser;
  await user.getIdToken();
  return user.uid;
}

/** Runs `request` as the signed-in user, with a timeout. Rejects only with `RemoteError`. */
export async function sendRequest<Result>(
  client: FirebaseClient,
  operation: string,
  request: (uid: string) => Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await withTimeout(operation, timeoutMs, getSignedInUid(client).then(request));
  } catch (error) {
    throw convertToRemoteError(operation, error);
  }
}
