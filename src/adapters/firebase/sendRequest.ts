import { FirebaseError } from 'firebase/app';
import { SECOND_MS } from '@domain/durations';
import { TimeoutError, withTimeout } from '@domain/withTimeout';
import { RemoteError, type RemoteErrorKind } from '@/services/RemoteError';
import type { FirebaseClient } from './firebaseClient';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;
// 8 kbit/s, of which base64 takes a quarter.
const MIN_PAYLOAD_BYTES_PER_SECOND = 750;

// The SDKs give a failed `fetch` the same code as HTTP 500, so only the text distinguishes them.
const CONNECTION_FAILURE_PATTERNS = [
  // Firestore repeats the message of the runtime.
  /fetch failed|failed to fetch|network[ -](request|error|connection)/i,
  // Firestore wraps the runtime's error for an interrupted response, whose text iOS localizes.
  /^(Type)?Error: /,
  // Android delivers an interrupted response as truncated JSON. These are Hermes' errors for that.
  /JSON Parse error: (Unexpected end|Expect )/,
  // Functions reports the HTTP status 0, or an interrupted response as malformed.
  /\[0\]$|Response is not valid JSON object/,
];

// Keyed by the error code without its `auth/` or `functions/` prefix.
const ERROR_KINDS: Record<string, RemoteErrorKind> = {
  'permission-denied': 'rejected',
  'invalid-argument': 'rejected',
  'failed-precondition': 'rejected',
  'resource-exhausted': 'rateLimited',
  'too-many-requests': 'rateLimited',
  unauthenticated: 'unauthenticated',
  'invalid-refresh-token': 'unauthenticated',
  'invalid-user-token': 'unauthenticated',
  'user-disabled': 'unauthenticated',
  'user-token-expired': 'unauthenticated',
};

/** Classifies an error that a Firebase SDK threw. */
export function classifyFirebaseError(error: unknown): RemoteErrorKind {
  if (error instanceof TimeoutError) return 'unavailable';
  if (!(error instanceof FirebaseError)) return 'unexpected';
  if (CONNECTION_FAILURE_PATTERNS.some((pattern) => pattern.test(error.message))) {
    return 'unavailable';
  }
  return ERROR_KINDS[error.code.replace(/^\w+\//, '')] ?? 'serverError';
}

function convertToRemoteError(operation: string, error: unknown): RemoteError {
  if (error instanceof RemoteError) return error;
  const message = `${operation} failed: ${String(error)}`;
  return new RemoteError(classifyFirebaseError(error), message, { cause: error });
}

/** The SDKs report no progress, so a transfer gets the time that the slowest usable link needs. */
export function calculateTransferTimeoutMs(sizeBytes: number): number {
  return DEFAULT_TIMEOUT_MS + Math.ceil(sizeBytes / MIN_PAYLOAD_BYTES_PER_SECOND) * SECOND_MS;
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
