import { isSameReminder } from '@domain/maintenance/serviceReminders';
import type { LocalNotification } from '@/services/notifications';
import type { Reminder } from './listReminders';
import type { ReminderLogEntry } from './reminderLog';

// The limit of iOS. Later reminders are scheduled once earlier ones have been delivered.
const MAX_SCHEDULED_COUNT = 64;

type NotificationPlan = {
  log: ReminderLogEntry[];
  notifications: LocalNotification[];
  cancelledIds: string[];
};

/**
 * Returns the next log, and the notifications to deliver or schedule. A delivered reminder stays in
 * the log while it applies, also when `isEnabled` is false, so that it is never repeated.
 */
export function planNotifications(
  reminders: Reminder[],
  previousLog: ReminderLogEntry[],
  { nowMs, isEnabled }: { nowMs: number; isEnabled: boolean },
): NotificationPlan {
  const deliveredEntries = previousLog.filter(({ timeMs }) => timeMs <= nowMs);
  const deliveredEntriesById = new Map(deliveredEntries.map((entry) => [entry.id, entry]));
  const sortedReminders = [...reminders].sort((first, second) => first.timeMs - second.timeMs);

  const log: ReminderLogEntry[] = [];
  const immediate: LocalNotification[] = [];
  const scheduled: LocalNotification[] = [];
  const cancelledIds = new Set(previousLog.filter(({ isLocal }) => isLocal).map(({ id }) => id));

  for (const { notification, due, ...reminder } of sortedReminders) {
    const { id } = notification;
    const isDue = reminder.timeMs <= nowMs;
    const delivered = deliveredEntriesById.get(id);

    if (isDue && delivered && isSameReminder(due, delivered.observation)) {
      log.push({ ...delivered, observation: reminder.observation });
      cancelledIds.delete(id);
    } else if (isEnabled && isDue) {
      log.push({ ...reminder, id });
      if (reminder.isLocal) immediate.push(notification);
    } else if (isEnabled && scheduled.length < MAX_SCHEDULED_COUNT) {
      log.push({ ...reminder, id });
      if (reminder.isLocal) scheduled.push({ ...notification, timeMs: reminder.timeMs });
    }
  }
  for (const { id } of scheduled) cancelledIds.delete(id);
  return { log, notifications: [...immediate, ...scheduled], cancelledIds: [...cancelledIds] };
}
