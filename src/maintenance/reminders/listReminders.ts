import type { ServiceDue } from '@domain/maintenance/serviceDue';
import {
  createObservation,
  formatReminder,
  getReminderTimeMs,
  type ReminderObservation,
  type ReminderKind,
} from '@domain/maintenance/serviceReminders';
import type { ScheduleEntry } from '@domain/maintenance/serviceSchedule';
import type { LocalDate } from '@domain/time/localDates';
import type { LocalNotification } from '@/services/notifications';

export type Reminder = {
  notification: LocalNotification;
  kind: ReminderKind;
  due: ServiceDue;
  observation: ReminderObservation;
  timeMs: number;
  /** False if the server pushes this reminder, or if the overdue reminder supersedes it. */
  isLocal: boolean;
};

type DeviceContext = { today: LocalDate; timeZone: string; hasPushToken: boolean };

function needsDueSoonNotification({ due }: ScheduleEntry): boolean {
  if (due.status === 'overdue') return false;
  // An interval of fewer than 10 days has no due-soon day.
  return due.status === 'dueSoon' || due.days?.dueSoonDate !== due.days?.dueDate;
}

/** Returns the reminders of the entry's current cycle whose time is known. */
export function listReminders(
  entry: ScheduleEntry,
  { today, timeZone, hasPushToken }: DeviceContext,
): Reminder[] {
  const { item, due } = entry;
  const observation = createObservation(entry, today);
  return (['dueSoon', 'overdue'] as const).flatMap((kind) => {
    const timeMs = getReminderTimeMs(due, kind, timeZone);
    if (timeMs === undefined) return [];
    const notification: LocalNotification = {
      ...formatReminder(entry, kind),
      id: `service-${kind}-${item.id}`,
      href: `/service/item?id=${item.id}`,
    };
    const isLocal = kind === 'overdue' ? !hasPushToken : needsDueSoonNotification(entry);
    return { notification, kind, due, observation, timeMs, isLocal };
  });
}
