import { z } from 'zod';
import { observationSchema, type ReminderObservation } from '@domain/maintenance/serviceReminders';
import { compareByTime } from '@domain/time/timeRange';
import { requestNotificationPermission } from '@/account/pushRegistration';
import type { LocalNotification } from '@/services/notifications';
import type { AppStore } from '@/store/appStore';
import { defineLocalState, getLocalState, setLocalState } from '@/store/localState';
import { getProfile } from '@/store/profile';

// iOS keeps 64 scheduled notifications, which the sources share. A source schedules its later
// reminders once earlier ones have been delivered.
export const REMINDER_SOURCES = {
  service: { maxScheduledCount: 40, usesSetting: true },
  expiry: { maxScheduledCount: 18, usesSetting: true },
  checkIn: { maxScheduledCount: 6, usesSetting: false },
  planLimits: { maxScheduledCount: 0, usesSetting: false },
};

type ReminderSource = keyof typeof REMINDER_SOURCES;

const logEntrySchema = z.object({
  /** The notification's id. */
  id: z.string(),
  /** The reminder counts as delivered from this time on. */
  timeMs: z.number(),
  isLocal: z.boolean(),
  observation: observationSchema.optional(),
});

type LogEntry = z.infer<typeof logEntrySchema>;

/** A reminder whose `timeMs` has passed is delivered at once. */
export type Reminder = Required<LocalNotification> & {
  /** False logs the reminder without a notification, as when the server pushes it. */
  isLocal?: boolean;
  /** Kept in the log, for `isRepeatOf`. */
  observation?: ReminderObservation;
  /** By default, a reminder repeats a delivered one that has the same `id`. */
  isRepeatOf?(delivered: LogEntry): boolean;
};

function getLogState(source: ReminderSource) {
  return defineLocalState({
    name: `${source}ReminderLog`,
    scope: 'user',
    schema: z.array(logEntrySchema),
    defaultValue: [],
  });
}

/** Returns the scheduled and the delivered reminders of `source` that still apply. */
export function getReminderLog(store: AppStore, source: ReminderSource): LogEntry[] {
  return getLocalState(store, getLogState(source));
}

type PlanOptions = { nowMs: number; isEnabled: boolean; maxScheduledCount: number };

/**
 * Returns the next log, and the notifications to deliver or schedule. A delivered reminder stays in
 * the log while it applies, also when `isEnabled` is false, so that it is never repeated.
 */
function planNotifications(
  reminders: readonly Reminder[],
  previousLog: LogEntry[],
  { nowMs, isEnabled, maxScheduledCount }: PlanOptions,
) {
  const deliveredEntries = previousLog.filter(({ timeMs }) => timeMs <= nowMs);
  const sortedReminders = [...reminders].sort(compareByTime);

  const log: LogEntry[] = [];
  const immediate: LocalNotification[] = [];
  const scheduled: LocalNotification[] = [];
  const cancelledIds = new Set(previousLog.filter(({ isLocal }) => isLocal).map(({ id }) => id));

  for (const reminder of sortedReminders) {
    const { timeMs, isLocal = true, observation, isRepeatOf, ...notification } = reminder;
    const { id } = notification;
    const isDue = timeMs <= nowMs;
    const delivered = isDue && deliveredEntries.find(isRepeatOf ?? ((entry) => entry.id === id));

    if (delivered) {
      log.push({ ...delivered, id, observation });
      cancelledIds.delete(id);
    } else if (isEnabled && isDue) {
      log.push({ id, timeMs, isLocal, observation });
      if (isLocal) immediate.push(notification);
    } else if (isEnabled && scheduled.length < maxScheduledCount) {
      log.push({ id, timeMs, isLocal, observation });
      if (isLocal) scheduled.push({ ...notification, timeMs });
    }
  }
  for (const { id } of scheduled) cancelledIds.delete(id);
  return { log, notifications: [...immediate, ...scheduled], cancelledIds: [...cancelledIds] };
}

/** A failure removes the remaining `notifications` from the log, so the next run retries them. */
async function submitNotifications(
  store: AppStore,
  source: ReminderSource,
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
    await setLocalState(store, getLogState(source), (log) =>
      log.filter(({ id }) => !remainingIds.has(id)),
    );
    throw error;
  }
}

/**
 * Makes this device's local notifications of `source` match `reminders`. Each is delivered once
 * while it stays in the list. Calls for one `source` must not overlap.
 */
export async function updateReminders(
  store: AppStore,
  source: ReminderSource,
  reminders: readonly Reminder[],
  signal: AbortSignal,
): Promise<void> {
  const { notifications, clock } = store.services;
  const { maxScheduledCount, usesSetting } = REMINDER_SOURCES[source];
  const permission = await notifications.getPermission();
  if (signal.aborted) return;

  const isSwitchedOff = usesSetting && !getProfile(store).areServiceRemindersEnabled;
  const plan = planNotifications(reminders, getReminderLog(store, source), {
    nowMs: clock.getTimeMs(),
    isEnabled: permission === 'granted' && !isSwitchedOff,
    maxScheduledCount,
  });

  await Promise.all(plan.cancelledIds.map((id) => notifications.cancelNotification(id)));
  if (signal.aborted) return;

  // The log is stored first: if storage is full, each run would otherwise repeat the notifications.
  await setLocalState(store, getLogState(source), plan.log);
  await submitNotifications(store, source, plan.notifications, signal);
}

/** For a sign-out, which cancels the scheduled notifications: they must not count as delivered. */
export function removeScheduledEntries(store: AppStore, source: ReminderSource): Promise<void> {
  const nowMs = store.services.clock.getTimeMs();
  return setLocalState(store, getLogState(source), (log) =>
    log.filter(({ timeMs }) => timeMs <= nowMs),
  );
}

/** Prompts for the permission after a save, without delaying it, unless reminders are off. */
export function requestReminderPermission(store: AppStore): void {
  if (!getProfile(store).areServiceRemindersEnabled) return;
  requestNotificationPermission(store).catch((error) =>
    store.services.logger.logError('Request the notification permission', error),
  );
}
