import { calculateServiceSchedule, getServiceTimeZone } from '@domain/maintenance/serviceSchedule';
import { getLocalDate } from '@domain/time/localDates';
import type { LocalNotification } from '@/services/notifications';
import type { AppStore } from '@/store/appStore';
import { getLocalState, setLocalState } from '@/store/localState';
import { getProfile } from '@/store/profile';
import { getRecord, getRecords, updateRecord } from '@/store/records';
import { getDeviceId } from '@/store/session';
import { listReminders, type Reminder } from './listReminders';
import { planNotifications } from './planNotifications';
import { reminderLogState } from './reminderLog';

function getPushTokenRecord(store: AppStore) {
  return getRecord(store, 'pushTokens', getDeviceId(store));
}

function getReminders(store: AppStore, nowMs: number): Reminder[] {
  const timeZone = getServiceTimeZone(getProfile(store));
  const today = getLocalDate(nowMs, timeZone);
  const hasPushToken = getPushTokenRecord(store) !== undefined;
  const records = {
    boats: getRecords(store, 'boats'),
    trips: getRecords(store, 'trips'),
    serviceItems: getRecords(store, 'serviceItems'),
    serviceRecords: getRecords(store, 'serviceRecords'),
  };
  return calculateServiceSchedule(records, today).flatMap((entry) =>
    listReminders(entry, { today, timeZone, hasPushToken }),
  );
}

/** Prevents a server push of the overdue reminders shown before this device had a token. */
async function reportRemindedCycles(store: AppStore): Promise<void> {
  const cycleIds = getLocalState(store, reminderLogState)
    .filter(({ kind, isLocal }) => kind === 'overdue' && isLocal)
    .filter(({ timeMs }) => timeMs <= store.services.clock.getTimeMs())
    .map(({ observation }) => observation.cycleId);
  const remindedCycleIds = cycleIds.sort().join(' ') || undefined;
  const record = getPushTokenRecord(store);
  if (!record || record.remindedCycleIds === remindedCycleIds) return;
  await updateRecord(store, 'pushTokens', record.id, { remindedCycleIds });
}

/** A failure removes the remaining `notifications` from the log, so the next run retries them. */
async function submitNotifications(
  store: AppStore,
  notifications: LocalNotification[],
  signal: AbortSignal,
): Promise<void> {
  const remainingIds = new Set(notifications.map(({ id }) => id));
  try {
    for (const notification of notifications) {
      if (signal.aborted) return;
      await store.services.notifications.scheduleNotification(notification);
      remainingIds.delete(notification.id);
    }
  } catch (error) {
    await setLocalState(store, reminderLogState, (log) =>
      log.filter(({ id }) => !remainingIds.has(id)),
    );
    throw error;
  }
}

/** Makes this device's local notifications match the user's service items. */
export async function updateReminders(store: AppStore, signal: AbortSignal): Promise<void> {
  const { notifications, clock } = store.services;
  const permission = await notifications.getPermission();
  if (signal.aborted) return;

  const nowMs = clock.getTimeMs();
  const isEnabled = permission === 'granted' && getProfile(store).areServiceRemindersEnabled;
  const previousLog = getLocalState(store, reminderLogState);
  const plan = planNotifications(getReminders(store, nowMs), previousLog, { nowMs, isEnabled });

  await Promise.all(plan.cancelledIds.map((id) => notifications.cancelNotification(id)));
  if (signal.aborted) return;

  // The log is stored first: if storage is full, each run would otherwise repeat the notifications.
  await setLocalState(store, reminderLogState, plan.log);
  await submitNotifications(store, plan.notifications, signal);
  if (!signal.aborted) await reportRemindedCycles(store);
}
