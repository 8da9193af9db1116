import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import { idField } from '@domain/records/fields';

type AccountDependencies = { firestore: Firestore; auth: Auth; getTimeMs(): number };

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

// A large account outlasts the default of 60 s.
const CALLABLE_OPTIONS = { timeoutSeconds: 540 };

const resumeRequestSchema = z.object({ uid: idField });

async function deleteLogin(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

/** Every step is idempotent. The login is last, so its absence implies that no data remains. */
async function deleteDataAndLogin(firestore: Firestore, auth: Auth, uid: string): Promise<void> {
  await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
  await firestore.recursiveDelete(firestore.doc(`rateLimits/${uid}`));
  const reminders = await firestore.collection('serviceReminders').where('userId', '==', uid).get();
  await Promise.all(reminders.docs.map((reminder) => reminder.ref.delete()));
  await deleteLogin(auth, uid);
}

export function createAccountFunctions({ firestore, auth, getTimeMs }: AccountDependencies) {
  const deleteAccount = onCall(CALLABLE_OPTIONS, async (request) => {
    if (!request.auth) throw new HttpsError('unauthenticated', 'request.auth is missing');
    const { uid, token } = request.auth;

    const signInAgeMs = getTimeMs() - token.auth_time * SECOND_MS;
    if (signInAgeMs > MAX_SIGN_IN_AGE_MS) {
      throw new HttpsError(
        'failed-precondition',
        `auth_time is ${signInAgeMs} ms old; the maximum is ${MAX_SIGN_IN_AGE_MS} ms`,
      );
    }

    // The rules refuse a uid with this document, so another device cannot upload its copy again.
    await firestore.doc(`deletedUsers/${uid}`).set({ deletedAt: getTimeMs() });
    await deleteDataAndLogin(firestore, auth, uid);
  });

  // The login may already be deleted, so the `deletedUsers` document is the authorization.
  const resumeAccountDeletion = onCall(CALLABLE_OPTIONS, async (request) => {
    const { data, error } = resumeRequestSchema.safeParse(request.data);
    if (error) throw new HttpsError('invalid-argument', z.prettifyError(error));

    const deletion = await firestore.doc(`deletedUsers/${data.uid}`).get();
    if (deletion.exists) await deleteDataAndLogin(firestore, auth, data.uid);
    return { isDeleted: deletion.exists };
  });

  return { deleteAccount, resumeAccountDeletion };
}
