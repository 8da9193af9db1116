import { SECOND_MS } from '@domain/durations';
import { withTimeout } from '@domain/withTimeout';
import type { AppStore } from '@/store/appStore';
import { closeSession } from '@/store/session';
import { syncNow } from '@/store/sync/syncNow';
import { removePushToken } from './pushRegistration';

const FINAL_SYNC_TIMEOUT_MS = 3 * SECOND_MS;

/** Clears what the device holds outside the store: scheduled notifications and Auth tokens. */
export async function clearDeviceSignIn({ services }: AppStore): Promise<void> {
  const { auth, notifications, logger } = services;
  // Not awaited: Auth first finishes restoring its session, which takes 60 s on a hanging network.
  auth.signOut().catch((error) => logger.logError('Sign out of Auth', error));
  await notifications
    .cancelAllNotifications()
    .catch((error) => logger.logError('Cancel local notifications', error));
}

/** Works offline. Unsent records stay on the device until the same user signs in again. */
export async function signOut(store: AppStore): Promise<void> {
  try {
    await removePushToken(store);
    await withTimeout('syncNow', FINAL_SYNC_TIMEOUT_MS, syncNow(store));
  } catch (error) {
    store.services.logger.logError('Remove the push token from the server', error);
  }
  await closeSession(store);
  await clearDeviceSignIn(store);
}
