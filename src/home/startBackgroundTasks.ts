import { startPushRegistration } from '@/account/pushRegistration';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { startSync } from '@/store/sync/startSync';

const TASK_STARTERS = [startSync, startPushRegistration];

/** Starts the work that continues, whichever screen is open, while a user is signed in. */
export function startBackgroundTasks(store: AppStore): Unsubscribe {
  const stopFunctions = TASK_STARTERS.map((startTask) => startTask(store));
  return () => stopFunctions.forEach((stopTask) => stopTask());
}
