import { proxy } from 'valtio';
import { SECOND_MS } from '@domain/durations';
import { joinText } from '@domain/text/joinText';
import { withTimeout } from '@domain/withTimeout';
import { hasUnsentPhotos } from '@/photos/photoActions';
import { photoQueueState } from '@/photos/photoQueue';
import type { AppStore } from '@/store/appStore';
import { reportFailure } from '@/store/errors';
import { getLocalState } from '@/store/localState';
import {
  closeSession,
  hasLocalOnlyData,
  hasUnsentRecords,
  listSignOutWarnings,
  removeLocalUserData,
  runSignOutHandlers,
} from '@/store/session';
import { defineDeviceState } from '@/store/sessionScope';
import { syncNow } from '@/store/sync/syncNow';
import { removePushToken } from './pushRegistration';
import { formatUnsentItems } from './syncStatusText';

const FINAL_SYNC_TIMEOUT_MS = 10 * SECOND_MS;
const OFFLINE_WARNING = 'You’re offline, and can’t sign in again until you have a signal.';

/** What the end of the last session did to this phone's copy of the account. */
export type SignOutOutcome = 'erased' | 'kept' | 'erasureFailed' | 'accountDeleted';

/** A valtio proxy, which the sign-in screen reports. */
export const getSignOutReport = defineDeviceState(() => proxy<{ outcome?: SignOutOutcome }>({}));

/** Clears what the device holds outside the store: scheduled notifications and Auth tokens. */
export async function clearDeviceSignIn({ services }: AppStore): Promise<void> {
  const { auth, notifications, logger } = services;
  // Not awaited: Auth first finishes restoring its session, which takes 60 s on a hanging network.
  auth.signOut().catch((error) => reportFailure(logger, 'Sign out of Auth', error));
  await notifications
    .cancelAllNotifications()
    .catch((error) => logger.logError('Cancel local notifications', error));
}

/** Resolves to false if this phone has the only copy of anything, or that cannot be determined. */
async function isAllDataUploaded(store: AppStore): Promise<boolean> {
  try {
    return !(await hasLocalOnlyData(store)) && !(await hasUnsentPhotos(store));
  } catch (error) {
    store.services.logger.logError('Check for data without a backup', error);
    return false;
  }
}

function formatUnsentWork(store: AppStore): string {
  const changeCount = store.syncStatus.pendingEditCount;
  const photoCount = getLocalState(store, photoQueueState).uploads.length;
  if (changeCount + photoCount === 0) return 'Something isn’t';
  const verb = changeCount + photoCount === 1 ? 'isn’t' : 'aren’t';
  return `${formatUnsentItems(changeCount, photoCount)} ${verb}`;
}

/** Resolves to the text that tells the user what `signOut` will do. */
export async function formatSignOutConfirmation(store: AppStore): Promise<string> {
  const backupText = (await isAllDataUploaded(store))
    ? 'Your records stay in your account. This phone’s copy and its offline areas are removed.'
    : `${formatUnsentWork(store)} backed up yet. Whatever can’t be sent now stays on this phone and syncs the next time you sign in here.`;
  const offlineText = !store.services.network.isOnline() && OFFLINE_WARNING;
  return joinText([...listSignOutWarnings(store), backupText, offlineText], '\n\n');
}

async function eraseLocalCopy(store: AppStore, uid: string): Promise<SignOutOutcome> {
  try {
    await removeLocalUserData(store, uid);
    return 'erased';
  } catch (error) {
    store.services.logger.logError('Erase the local copy', error);
    return 'erasureFailed';
  }
}

/**
 * Works offline. Erases this phone's copy of the account if all of it is backed up, and otherwise
 * keeps it until the same user signs in again.
 */
export async function signOut(store: AppStore): Promise<void> {
  const { scope } = store;
  if (!scope) return;
  const { logger } = store.services;
  const report = getSignOutReport(store);
  report.outcome = undefined;

  const isWorkFinished = await runSignOutHandlers(store);
  await removePushToken(store).catch((error) => logger.logError('Remove the push token', error));
  await withTimeout('syncNow', FINAL_SYNC_TIMEOUT_MS, syncNow(store)).catch((error) =>
    reportFailure(logger, 'Sync before signing out', error),
  );
  const isBackedUp = isWorkFinished && (await isAllDataUploaded(store));
  await closeSession(store);
  await clearDeviceSignIn(store);

  // A record can be saved between the check and the close.
  const canErase = isBackedUp && !hasUnsentRecords(scope);
  report.outcome = canErase ? await eraseLocalCopy(store, scope.uid) : 'kept';
}
