import { router } from 'expo-router';
import { startCorruptionNotice } from '@/account/corruptionNotice';
import { startEmailVerificationCheck } from '@/account/emailAddress';
import { startPushRegistration } from '@/account/pushRegistration';
import { protectQuickCatchDrafts } from '@/catches/quickCatch/quickCatchDrafts';
import { startCatchConditions } from '@/catches/snapshots/startCatchConditions';
import { startImportRecovery } from '@/import-export/importing/importActions';
import { startOpenedFileRouting } from '@/import-export/openedFile';
import { startServiceReminders } from '@/maintenance/startServiceReminders';
import { startNoticePrefetch } from '@/notices/startNoticePrefetch';
import { startAreaDownloads } from '@/offline-areas/download/startAreaDownloads';
import { startPaperDownloads } from '@/papers/startPaperDownloads';
import { startPhotoSync } from '@/photos/startPhotoSync';
import { startPlannerTasks } from '@/planner/plannerTasks';
import { startExpiryReminders } from '@/reminders/startExpiryReminders';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { combineSubscriptions } from '@/store/backgroundTask';
import { startSync } from '@/store/sync/startSync';
import { startTripRecording } from '@/trips/recording/startTripRecording';

/** Opens the route of a tapped notification above the current screen, which keeps unsaved edits. */
function startNotificationRouting(store: AppStore): Unsubscribe {
  return store.services.notifications.subscribeToTaps((href) => router.push(href));
}

const TASK_STARTERS = [
  startSync,
  startCorruptionNotice,
  startPushRegistration,
  startEmailVerificationCheck,
  startPhotoSync,
  startPaperDownloads,
  protectQuickCatchDrafts,
  startCatchConditions,
  startNoticePrefetch,
  startServiceReminders,
  startExpiryReminders,
  startNotificationRouting,
  startTripRecording,
  startAreaDownloads,
  startPlannerTasks,
  startImportRecovery,
  startOpenedFileRouting,
];

/** Starts the work that continues, whichever screen is open, while a user is signed in. */
export function startBackgroundTasks(store: AppStore): Unsubscribe {
  return combineSubscriptions(TASK_STARTERS.map((startTasks) => startTasks(store)));
}
