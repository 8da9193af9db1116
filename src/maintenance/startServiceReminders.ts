import { MINUTE_MS } from '@domain/durations';
import {
  createObservation,
  formatReminder,
  getCycleKey,
  getReminderTimeMs,
  isSameReminder,
  REMINDER_COLLECTIONS,
  type ReminderKind,
} from '@domain/maintenance/serviceReminders';
import {
  calculateServiceSchedule,
  getServiceTimeZone,
  type ScheduleEntry,
} from '@domain/maintenance/serviceSchedule';
import { getLocalDate } from '@domain/time/localDates';
import { getMeterRecords } from '@/boats/boatRecords';
import {
  getReminderLog,
  removeScheduledEntries,
  updateReminders,
  type Reminder,
} from '@/reminders/updateReminders';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { combineSubscriptions, startTask } from '@/store/backgroundTask';
import { getProfile } from '@/store/profile';
import { getRecord, getRecords, updateRecord } from '@/store/records';
import { addSignOutHandler, getDeviceId } from '@/store/session';

const ID_PREFIXES: Record<ReminderKind, string> = {
  dueSoon: 'service-dueSoon-',
  overdue: 'service-overdue-',
};

function getPushTokenRecord(store: AppStore) {
  return getRecord(store, 'pushTokens', getDeviceId(store));
}

function needsDueSoonNotification({ due }: ScheduleEntry): boolean {
  if (due.status === 'overdue') return false;
  // An interval of fewer than 10 days has no due-soon day.
  return due.status === 'dueSoon' || due.days?.dueSoonDate !== due.days?.dueDate;
}

/** Returns the reminders of the current service cycles whose time is known. */
function listReminders(store: AppStore): Reminder[] {
  const timeZone = getServiceTimeZone(getProfile(store));
  const today = getLocalDate(store.services.clock.getTimeMs(), timeZone);
  const hasPushToken = getPushTokenRecord(store) !== undefined;

  function createReminder(entry: ScheduleEntry, kind: ReminderKind): Reminder | undefined {
    const timeMs = getReminderTimeMs(entry.due, kind, timeZone);
    if (timeMs === undefined) return undefined;
    const itemReminderId = ID_PREFIXES[kind] + entry.item.id;
    const engineReminderId = `${itemReminderId}-engine${entry.engine?.number}`;
    return {
      ...formatReminder(entry, kind),
      id: entry.engine?.name ? engineReminderId : itemReminderId,
      href: `/service/item?id=${entry.item.id}`,
      timeMs,
      isLocal: kind === 'overdue' ? !hasPushToken : needsDueSoonNotification(entry),
      observation: createObservation(entry, today),
      isRepeatOf: ({ id, observation }) =>
        (id === itemReminderId || id === engineReminderId) &&
        !!observation &&
        isSameReminder(entry, observation),
    };
  }

  const records = { ...getMeterRecords(store), boats: getRecords(store, 'boats') };
  return calculateServiceSchedule(records, today)
    .flatMap((entry) => [createReminder(entry, 'dueSoon'), createReminder(entry, 'overdue')])
    .filter((reminder) => reminder !== undefined);
}

/** Prevents a server push of the overdue reminders shown before this device had a token. */
async function reportRemindedCycles(store: AppStore): Promise<void> {
  const cycleIds = getReminderLog(store, 'service')
    .filter(({ id, isLocal }) => id.startsWith(ID_PREFIXES.overdue) && isLocal)
    .filter(({ timeMs }) => timeMs <= store.services.clock.getTimeMs())
    .flatMap(({ observation }) => observation ?? [])
    .map(({ cycleId, engineNumber }) => getCycleKey(cycleId, engineNumber));
  const remindedCycleIds = cycleIds.sort().join(' ') || undefined;
  const record = getPushTokenRecord(store);
  if (!record || record.remindedCycleIds === remindedCycleIds) return;
  await updateRecord(store, 'pushTokens', record.id, { remindedCycleIds });
}

/** Shows "due soon" notifications, and "overdue" ones while this device has no push token. */
export function startServiceReminders(store: AppStore): Unsubscribe {
  const { stopTask } = startTask(store, {
    operation: 'Update the service reminders',
    // The app also enters the foreground when the system's permission prompt closes.
    triggers: [...REMINDER_COLLECTIONS, 'foreground'],
    retryDelayMs: 5 * MINUTE_MS,
    async runTask(signal) {
      await updateReminders(store, 'service', listReminders(store), signal);
      if (!signal.aborted) await reportRemindedCycles(store);
    },
  });

  return combineSubscriptions([
    stopTask,
    addSignOutHandler(store, () => removeScheduledEntries(store, 'service')),
  ]);
}
