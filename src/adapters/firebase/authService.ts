import { FirebaseError } from 'firebase/app';
import {
  beforeAuthStateChanged,
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  GoogleAuthProvider,
  OAuthProvider,
  reauthenticateWithCredential,
  reload,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signOut,
  verifyBeforeUpdateEmail,
  type Auth,
  type AuthCredential,
  type User,
} from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import { withTimeout } from '@domain/withTimeout';
import type { AppleAuthorization, AuthService, AuthUser, SignInCredential } from '@/services/auth';
import { RemoteError, type RemoteErrorKind } from '@/services/RemoteError';
import type { FirebaseClient } from './firebaseClient';
import { classifyFirebaseError } from './sendRequest';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;
const DELETION_TIMEOUT_MS = MINUTE_MS;

const ERROR_KINDS: Record<string, RemoteErrorKind> = {
  'auth/invalid-email': 'invalidEmail',
  'auth/invalid-new-email': 'invalidEmail',
  'auth/invalid-credential': 'invalidCredential',
  'auth/user-not-found': 'invalidCredential',
  'auth/wrong-password': 'invalidCredential',
  'auth/account-exists-with-different-credential': 'emailInUse',
  'auth/email-already-in-use': 'emailInUse',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/weak-password': 'weakPassword',
  'auth/user-disabled': 'userDisabled',
  'auth/login-blocked': 'userMismatch',
  'auth/user-mismatch': 'userMismatch',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/requires-recent-login': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
  'auth/too-many-requests': 'rateLimited',
  'auth/internal-error': 'serverError',
  'functions/deadline-exceeded': 'serverError',
  'functions/internal': 'serverError',
  'functions/unavailable': 'serverError',
  'functions/failed-precondition': 'unauthenticated',
  'functions/unauthenticated': 'unauthenticated',
};

function getErrorKind(error: unknown): RemoteErrorKind {
  if (classifyFirebaseError(error) === 'unavailable') return 'unavailable';
  return (error instanceof FirebaseError && ERROR_KINDS[error.code]) || 'unexpected';
}

async function sendAuthRequest<Result>(
  operation: string,
  request: () => Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await withTimeout(operation, timeoutMs, request());
  } catch (error) {
    if (error instanceof RemoteError) throw error;
    const message = `${operation} failed: ${String(error)}`;
    throw new RemoteError(getErrorKind(error), message, { cause: error });
  }
}

function createFirebaseCredential(credential: SignInCredential): AuthCredential {
  switch (credential.provider) {
    case 'password':
      return EmailAuthProvider.credential(credential.email, credential.password);
    case 'google':
      return GoogleAuthProvider.credential(credential.idToken);
    case 'apple':
      return new OAuthProvider('apple.com').credential({
        idToken: credential.idToken,
        rawNonce: credential.rawNonce,
      });
  }
}

async function sendCredential<Result>(
  operation: string,
  credential: SignInCredential,
  request: (firebaseCredential: AuthCredential) => Promise<Result>,
): Promise<Result> {
  try {
    return await sendAuthRequest(operation, () => request(createFirebaseCredential(credential)));
  } catch (error) {
    const isRefused = error instanceof RemoteError && error.kind === 'invalidCredential';
    if (!isRefused || credential.provider === 'password') throw error;
    // A refused provider token indicates a configuration fault, which the user cannot correct.
    throw new RemoteError('unexpected', error.message, { cause: error.cause });
  }
}

async function reauthenticateUser(auth: Auth, uid: string, credential: AuthCredential) {
  await auth.authStateReady();
  if (auth.currentUser?.uid === uid) {
    return reauthenticateWithCredential(auth.currentUser, credential);
  }

  // Firebase signs out a user whose session was revoked, so this is a new sign-in.
  const unsubscribe = beforeAuthStateChanged(auth, (user) => {
    if (user && user.uid !== uid) throw new Error(`Expected uid ${uid}, received ${user.uid}`);
  });
  return signInWithCredential(auth, credential).finally(unsubscribe);
}

async function sendResetEmail(auth: Auth, email: string) {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    // Projects with email enumeration protection never report this; the rest behave the same.
    if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) throw error;
  }
}

function convertToAuthUser(user: User, provider: AuthUser['provider']): AuthUser {
  return { uid: user.uid, email: user.email, isEmailVerified: user.emailVerified, provider };
}

async function getCurrentUser(auth: Auth): Promise<User> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new RemoteError('unauthenticated', 'auth.currentUser is null');
  return auth.currentUser;
}

function getApiUrl({ config, emulatorConfig }: Auth): string {
  if (!emulatorConfig) return `${config.apiScheme}://${config.apiHost}`;
  const { protocol, host, port } = emulatorConfig;
  return `${protocol}://${host}:${port}/${config.apiHost}`;
}

/**
 * Calls the REST method that Firebase's iOS SDK uses. The JavaScript SDK's `revokeAccessToken`
 * accepts only an access token, which native Apple sign-in does not return.
 */
async function revokeAppleAuthorization(
  auth: Auth,
  { code, bundleId }: AppleAuthorization,
): Promise<void> {
  const idToken = await auth.currentUser?.getIdToken();
  const url = `${getApiUrl(auth)}/v2/accounts:revokeToken?key=${auth.config.apiKey}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': bundleId },
    body: JSON.stringify({ providerId: 'apple.com', tokenType: 'CODE', token: code, idToken }),
  }).catch((error) => {
    throw new FirebaseError('auth/network-request-failed', String(error));
  });
  if (!response.ok) throw new Error(`HTTP ${response.status}: ${await response.text()}`);
}

export function createAuthService({ auth, functions }: FirebaseClient): AuthService {
  return {
    signUp: (email, password) =>
      sendAuthRequest('signUp', async () => {
        const { user } = await createUserWithEmailAndPassword(auth, email, password);
        return convertToAuthUser(user, 'password');
      }),

    signIn: (credential) =>
      sendCredential('signIn', credential, async (firebaseCredential) => {
        const { user } = await signInWithCredential(auth, firebaseCredential);
        return convertToAuthUser(user, credential.provider);
      }),

    reauthenticate: (uid, credential) =>
      sendCredential('reauthenticate', credential, async (firebaseCredential) => {
        const { user } = await reauthenticateUser(auth, uid, firebaseCredential);
        return convertToAuthUser(user, credential.provider);
      }),

    sendPasswordReset: (email) =>
      sendAuthRequest('sendPasswordReset', () => sendResetEmail(auth, email)),

    sendVerificationEmail: () =>
      sendAuthRequest('sendVerificationEmail', async () =>
        sendEmailVerification(await getCurrentUser(auth)),
      ),

    sendEmailChangeLink: (newEmail) =>
      sendAuthRequest('sendEmailChangeLink', async () =>
        verifyBeforeUpdateEmail(await getCurrentUser(auth), newEmail),
      ),

    readEmailStatus: (uid) =>
      sendAuthRequest('readEmailStatus', async () => {
        const user = await getCurrentUser(auth);
        if (user.uid !== uid) throw new RemoteError('userMismatch', `uid ${uid} is not signed in`);
        await reload(user);
        return { email: user.email, isEmailVerified: user.emailVerified };
      }),

    signOut: () => sendAuthRequest('signOut', () => signOut(auth)),

    revokeAppleAuthorization: (authorization) =>
      sendAuthRequest('revokeAppleAuthorization', () =>
        revokeAppleAuthorization(auth, authorization),
      ),

    async deleteAccount() {
      const callFunction = httpsCallable(functions, 'deleteAccount');
      await sendAuthRequest('deleteAccount', callFunction, DELETION_TIMEOUT_MS);
    },

    async resumeAccountDeletion(uid) {
      const callFunction = httpsCallable<{ uid: string }, { isDeleted: boolean }>(
        functions,
        'resumeAccountDeletion',
      );
      const { data } = await sendAuthRequest(
        'resumeAccountDeletion',
        () => callFunction({ uid }),
        DELETION_TIMEOUT_MS,
      );
      return data.isDeleted;
    },
  };
}
