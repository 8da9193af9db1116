import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import { idField } from '@domain/records/fields';
import { createPhotoReservationFunction } from './photoQuota';

type AccountDependencies = { firestore: Firestore; auth: Auth; getTimeMs(): number };

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

// A large account outlasts the default of 60 s.
const DELETION_OPTIONS = { timeoutSeconds: 540 };

const UID_KEYED_COLLECTIONS = ['users', 'rateLimits', 'serviceReminders'];

const resumeRequestSchema = z.object({ uid: idField });

async function deleteLogin(auth: Auth, uid: string): Promise<void> {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

/** Every step is idempotent. The login follows the data, so its absence implies that none remains. */
async function deleteDataAndLogin(firestore: Firestore, auth: Auth, uid: string): Promise<void> {
  for (const collection of UID_KEYED_COLLECTIONS) {
    await firestore.recursiveDelete(firestore.doc(`${collection}/${uid}`));
  }
  await deleteLogin(auth, uid);
  await firestore.doc(`deletedUsers/${uid}`).update({ isComplete: true });
}

export function createAccountFunctions({ firestore, auth, getTimeMs }: AccountDependencies) {
  const deleteAccount = onCall(DELETION_OPTIONS, async (request) => {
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
    await firestore.doc(`deletedUsers/${uid}`).set({ deletedAt: getTimeMs(), isComplete: false });
    await deleteDataAndLogin(firestore, auth, uid);
  });

  // The login may already be deleted, so the `deletedUsers` document is the authorization.
  // Unless the account's owner started a deletion that is still incomplete, a call costs one read.
  const resumeAccountDeletion = onCall(DELETION_OPTIONS, async (request) => {
    const { data, error } = resumeRequestSchema.safeParse(request.data);
    if (error) throw new HttpsError('invalid-argument', z.prettifyError(error));

    const deletion = await firestore.doc(`deletedUsers/${data.uid}`).get();
    if (deletion.exists && !deletion.get('isComplete')) {
      await deleteDataAndLogin(firestore, auth, data.uid);
    }
    return { isDeleted: deletion.exists };
  });

  // The app cannot resume a failed deletion once it is uninstalled.
  const completeAccountDeletions = onSchedule(
    { ...DELETION_OPTIONS, schedule: 'every 24 hours' },
    async () => {
      const incomplete = firestore.collection('deletedUsers').where('isComplete', '==', false);
      const { docs } = await incomplete.get();
      for (const { id } of docs) await deleteDataAndLogin(firestore, auth, id);
    },
  );

  return {
    deleteAccount,
    resumeAccountDeletion,
    completeAccountDeletions,
    reservePhotoUpload: createPhotoReservationFunction(firestore),
  };
}
