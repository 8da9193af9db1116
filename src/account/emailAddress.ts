import { z } from 'zod';
import { InputError } from '@domain/InputError';
import type { AuthUser } from '@/services/auth';
import { RemoteError } from '@/services/RemoteError';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { startTask } from '@/store/backgroundTask';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { updateSessionUser } from '@/store/session';
import { assertSessionOpen, getSessionScope } from '@/store/sessionScope';

/** The address that replaces the account's once the user opens the link that was sent to it. */
export const pendingEmailState = defineLocalState({
  name: 'pendingEmail',
  scope: 'user',
  schema: z.string().nullable(),
  defaultValue: null,
});

/** Stores the address and its verification state as the sign-in service reported them. */
export async function saveAuthUser(store: AppStore, user: AuthUser): Promise<void> {
  const hasEmailChanged = user.email !== store.session.user?.email;
  await updateSessionUser(store, user);
  if (hasEmailChanged) await setLocalState(store, pendingEmailState, null);
}

export async function requestEmailChange(
  store: AppStore,
  newEmail: string,
  password: string,
): Promise<void> {
  const { auth } = store.services;
  const scope = getSessionScope(store);
  const email = store.session.user?.email ?? '';
  if (newEmail.toLowerCase() === email.toLowerCase()) {
    throw new InputError('That’s already your address.');
  }
  await auth.reauthenticate(scope.uid, { provider: 'password', email, password }).catch((error) => {
    // The form's email is the new one, so the usual message about both would mislead.
    const isWrongPassword = error instanceof RemoteError && error.kind === 'invalidCredential';
    throw isWrongPassword ? new InputError('That isn’t your current password.') : error;
  });
  await auth.sendEmailChangeLink(newEmail);
  assertSessionOpen(scope);
  await setLocalState(store, pendingEmailState, newEmail);
}

/** Notices that the user has opened an emailed link, which happens outside the app. */
export function startEmailVerificationCheck(store: AppStore): Unsubscribe {
  return startTask(store, {
    operation: 'Check the email verification',
    triggers: ['foreground'],
    requiresNetwork: true,
    async runTask(signal) {
      const { user } = store.session;
      if (user?.provider !== 'password' || store.syncStatus.failure === 'signInExpired') return;
      if (user.isEmailVerified && !getLocalState(store, pendingEmailState)) return;
      const status = await store.services.auth.readEmailStatus(user.uid);
      if (!signal.aborted) await saveAuthUser(store, { ...user, ...status });
    },
  }).stopTask;
}
