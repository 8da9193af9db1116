import { DAY_MS, MINUTE_MS } from '@domain/durations';
import { attemptAreaDownloads } from '@/offline-areas/download/startAreaDownloads';
import {
  removeScheduledEntries,
  updateReminders,
  type Reminder,
} from '@/reminders/updateReminders';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { combineSubscriptions, startTask } from '@/store/backgroundTask';
import { getRecords } from '@/store/records';
import { addSignOutHandler, restoreSession } from '@/store/session';
import { requestSync } from '@/store/sync/syncNow';
import { listUpcomingSchedules, updateLimitNotices } from './limitNotices';
import { getRunHref } from './planHrefs';
import { AREA_REFRESH_INTERVAL_MS, refreshRunAreas } from './runs/runAreas';

const CHECK_INTERVAL_MS = 30 * MINUTE_MS;

/** A new phone must not remind of a float plan that was simply never closed. */
const MAX_CHECK_IN_AGE_MS = DAY_MS;

function listCheckInReminders(store: AppStore): Reminder[] {
  const minTimeMs = store.services.clock.getTimeMs() - MAX_CHECK_IN_AGE_MS;
  return getRecords(store, 'floatPlans').flatMap(({ runId, checkInAt }) => {
    if (checkInAt === undefined || checkInAt < minTimeMs) return [];
    return {
      id: `check-in-${runId}`,
      title: 'Time to check in',
      body: 'Tell whoever has your float plan that you’re back, or running late.',
      href: getRunHref(runId),
      timeMs: checkInAt,
    };
  });
}

/** The system wakes the app only while something is planned. */
function updateRefreshRegistration(store: AppStore): Promise<void> {
  const { backgroundRefresh } = store.services;
  return listUpcomingSchedules(store).length > 0
    ? backgroundRefresh.registerTask(AREA_REFRESH_INTERVAL_MS)
    : backgroundRefresh.unregisterTask();
}

/** Keeps the forecasts, offline areas and reminders of upcoming plans and runs up to date. */
export function startPlannerTasks(store: AppStore): Unsubscribe {
  const tasks = [
    startTask(store, {
      operation: 'Check the plans against the limits',
      triggers: ['plans', 'runs', 'spots', 'profiles', 'foreground', 'reconnect'],
      intervalMs: CHECK_INTERVAL_MS,
      async runTask(signal) {
        await Promise.all([updateRefreshRegistration(store), updateLimitNotices(store, signal)]);
      },
    }),
    startTask(store, {
      operation: 'Refresh the offline areas of runs',
      triggers: ['runs', 'foreground', 'reconnect'],
      intervalMs: CHECK_INTERVAL_MS,
      runTask: (signal) => refreshRunAreas(store, signal),
    }),
    startTask(store, {
      operation: 'Update the check-in reminders',
      triggers: ['runs', 'floatPlans', 'foreground'],
      runTask: (signal) => updateReminders(store, 'checkIn', listCheckInReminders(store), signal),
    }),
  ];
  return combineSubscriptions([
    ...tasks.map(({ stopTask }) => stopTask),
    addSignOutHandler(store, () => removeScheduledEntries(store, 'checkIn')),
  ]);
}

/** The system can end the task at any time, so the large download comes last. */
async function refreshInBackground(store: AppStore): Promise<void> {
  await restoreSession(store);
  if (store.session.status === 'failed') return;
  const signal = store.scope?.signal;
  if (signal) {
    await requestSync(store);
    await updateLimitNotices(store, signal);
    await refreshRunAreas(store, signal);
    await attemptAreaDownloads(store);
  }
  await updateRefreshRegistration(store);
}

/** Must be called synchronously at startup: the system unregisters a task with no handler. */
export function defineRefreshTask(store: AppStore): void {
  store.services.backgroundRefresh.defineTask(() => refreshInBackground(store));
}
