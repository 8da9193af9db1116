import type { Href } from 'expo-router';
import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import { REMINDER_TIME_OF_DAY_MS } from '@domain/maintenance/serviceReminders';
import { PAPER_KIND_NAMES } from '@domain/records/papers';
import { joinText, type OptionalText } from '@domain/text/joinText';
import { addDays, getInstantMs, getLocalDate, type LocalDate } from '@domain/time/localDates';
import { formatDate } from '@domain/time/timeText';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { combineSubscriptions, startTask } from '@/store/backgroundTask';
import { getRecord, getRecords } from '@/store/records';
import { addSignOutHandler } from '@/store/session';
import { EXPIRY_WARNING_DAYS } from './expiry';
import { removeScheduledEntries, updateReminders, type Reminder } from './updateReminders';

type ExpiringRecord = {
  id: string;
  name: string;
  details: OptionalText[];
  expiresOn?: LocalDate;
  href: Href;
};

function listExpiringRecords(store: AppStore): ExpiringRecord[] {
  const papers = getRecords(store, 'papers').map(
    ({ id, kind, name, boatId, expiresOn }): ExpiringRecord => ({
      id,
      name: PAPER_KIND_NAMES[kind],
      details: [name, boatId && getRecord(store, 'boats', boatId)?.name],
      expiresOn,
      href: `/papers/detail?id=${id}`,
    }),
  );
  const items = getRecords(store, 'checklistItems').map(
    ({ id, text, checklistId, expiresOn }): ExpiringRecord => ({
      id,
      name: text,
      details: [getRecord(store, 'checklists', checklistId)?.title],
      expiresOn,
      href: `/checklists/detail?id=${checklistId}`,
    }),
  );
  return [...papers, ...items];
}

function listReminders(store: AppStore): Reminder[] {
  const { clock } = store.services;
  const timeZone = clock.getTimeZone();
  const today = getLocalDate(clock.getTimeMs(), timeZone);
  return listExpiringRecords(store).flatMap(({ id, name, details, expiresOn, href }) => {
    if (!expiresOn || expiresOn < today) return [];
    const reminderDate = addDays(expiresOn, -EXPIRY_WARNING_DAYS);
    return {
      // A renewal changes the date, and so gets a reminder of its own.
      id: `expiry-${id}-${expiresOn}`,
      title: `Expires soon: ${name}`,
      body: joinText([...details, `Expires ${formatDate(expiresOn)}`]),
      href,
      timeMs: getInstantMs(reminderDate, REMINDER_TIME_OF_DAY_MS, timeZone),
    };
  });
}

/** Shows one notification before the expiry date of each paper and each checklist item. */
export function startExpiryReminders(store: AppStore): Unsubscribe {
  const { stopTask } = startTask(store, {
    operation: 'Update the expiry reminders',
    triggers: [
      'papers',
      // Items are checked in quick succession.
      { event: 'checklistItems', delayMs: SECOND_MS },
      'profiles',
      'foreground',
    ],
    retryDelayMs: 5 * MINUTE_MS,
    runTask: (signal) => updateReminders(store, 'expiry', listReminders(store), signal),
  });

  return combineSubscriptions([
    stopTask,
    addSignOutHandler(store, () => removeScheduledEntries(store, 'expiry')),
  ]);
}
