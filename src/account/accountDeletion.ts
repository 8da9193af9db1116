import pLimit from 'p-limit';
import { subscribeKey } from 'valtio/utils';
import { z } from 'zod';
import { type AppleAuthorization, type SignInCredential } from '@/services/auth';
import { RemoteError } from '@/services/RemoteError';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { startTask } from '@/store/backgroundTask';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { closeSession, getUserId, removeLocalUserData, restoreSession } from '@/store/session';
import { defineDeviceState } from '@/store/sessionScope';
import { clearDeviceSignIn, getSignOutReport } from './signOut';

/** Set from before the request until the local copy is removed, so that it outlasts a crash. */
const deletingUserIdState = defineLocalState({
  name: 'deletingUserId',
  scope: 'device',
  schema: z.string().nullable(),
  defaultValue: null,
});

/** Keeps the recovery from taking a deletion in progress for an interrupted one. */
const getDeletionQueue = defineDeviceState(() => pLimit(1));

function clearDeletingUserId(store: AppStore, uid: string): Promise<void> {
  return setLocalState(store, deletingUserIdState, (stored) => (stored === uid ? null : stored));
}

async function removeLocalAccount(store: AppStore, uid: string): Promise<void> {
  if (store.scope?.uid === uid) await closeSession(store);
  if (!store.scope) {
    getSignOutReport(store).outcome = 'accountDeleted';
    await clearDeviceSignIn(store);
  }
  await removeLocalUserData(store, uid);
  await clearDeletingUserId(store, uid);
}

/** A refused revocation is logged, because it must not prevent the deletion. */
async function disconnectAppleAccount({ services }: AppStore, authorization: AppleAuthorization) {
  try {
    await services.auth.revokeAppleAuthorization(authorization);
  } catch (error) {
    if (error instanceof RemoteError && error.kind === 'unavailable') throw error;
    services.logger.logError('Revoke the Apple authorization', error);
  }
}

async function runDeletion(store: AppStore, uid: string, credential: SignInCredential) {
  const { auth } = store.services;
  // An earlier attempt may have deleted the login, after which `credential` would be refused.
  const isDeleted = await auth.resumeAccountDeletion(uid);
  if (!isDeleted) {
    await auth.reauthenticate(uid, credential);
    if (credential.provider === 'apple' && credential.appleAuthorization) {
      await disconnectAppleAccount(store, credential.appleAuthorization);
    }
    await setLocalState(store, deletingUserIdState, uid);
    await auth.deleteAccount();
  }
  await removeLocalAccount(store, uid);
}

/** Deletes the server's data, the login and the local copy. Safe to repeat after any failure. */
export async function deleteAccount(store: AppStore, credential: SignInCredential): Promise<void> {
  await getDeletionQueue(store)(runDeletion, store, getUserId(store), credential);
}

/** Returns the uid of an interrupted deletion, or of a session that the server now refuses. */
function findPossiblyDeletedUserId(store: AppStore): string | undefined {
  const { failure } = store.syncStatus;
  const isRefused = failure === 'signInExpired' || failure === 'rejected';
  const refusedUserId = isRefused ? store.session.user?.uid : undefined;
  return getLocalState(store, deletingUserIdState) ?? refusedUserId;
}

async function recoverDeletion(store: AppStore): Promise<void> {
  const { auth } = store.services;
  await restoreSession(store);
  const uid = findPossiblyDeletedUserId(store);
  if (!uid) return;

  if (await auth.resumeAccountDeletion(uid)) await removeLocalAccount(store, uid);
  else await clearDeletingUserId(store, uid);
}

/**
 * Completes a deletion that was interrupted here or made on another device. It never starts one:
 * the local copy is removed only after the server confirms that the account is deleted.
 */
export function startDeletionRecovery(store: AppStore): Unsubscribe {
  return startTask(store, {
    operation: 'Recover an account deletion',
    scope: 'device',
    triggers: [
      'foreground',
      'reconnect',
      (listener) => subscribeKey(store.syncStatus, 'failure', listener),
    ],
    requiresNetwork: true,
    runTask: () => getDeletionQueue(store)(recoverDeletion, store),
  }).stopTask;
}
