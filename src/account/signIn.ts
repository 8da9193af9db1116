import { retryAllUploads } from '@/photos/photoQueue';
import type { SignInCredential, SocialProvider } from '@/services/auth';
import type { AppStore } from '@/store/appStore';
import { reportFailure } from '@/store/errors';
import { getUserId, openSession } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';
import { markAccountAsNew } from '@/store/sync/syncProgress';
import { saveAuthUser } from './emailAddress';

export async function signUp(store: AppStore, email: string, password: string): Promise<void> {
  const { auth, logger } = store.services;
  await openSession(store, await auth.signUp(email, password));
  await markAccountAsNew(store);
  // Not awaited: verification blocks nothing, and Settings can send the email again.
  auth
    .sendVerificationEmail()
    .catch((error) => reportFailure(logger, 'Send the verification email', error));
}

export async function signIn(store: AppStore, credential: SignInCredential): Promise<void> {
  await openSession(store, await store.services.auth.signIn(credential));
}

/** Does nothing if the user cancels the provider's prompt. */
export async function signInWithProvider(store: AppStore, provider: SocialProvider): Promise<void> {
  const credential = await store.services.socialSignIn.requestCredential(provider);
  if (credential) await signIn(store, credential);
}

/** Renews an expired sign-in. The session stays open, so its pending records are then sent. */
export async function renewSignIn(store: AppStore, credential: SignInCredential): Promise<void> {
  await saveAuthUser(store, await store.services.auth.reauthenticate(getUserId(store), credential));
  await Promise.all([syncNow(store), retryAllUploads(store)]);
}
