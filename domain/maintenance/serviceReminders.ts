import { z } from 'zod';
import { formatHours } from '../boats/engineHours';
import { HOUR_MS } from '../durations';
import type { CollectionName } from '../records/collections';
import { joinText } from '../text/joinText';
import { getInstantMs, type LocalDate } from '../time/localDates';
import { formatDate } from '../time/timeText';
import type { ServiceDue } from './serviceDue';
import type { ScheduleEntry } from './serviceSchedule';

export type ReminderKind = 'dueSoon' | 'overdue';

/** The collections in which a change can add, move or remove a reminder. */
export const REMINDER_COLLECTIONS: CollectionName[] = [
  'profiles',
  'pushTokens',
  'boats',
  'meterReadings',
  'trips',
  'serviceItems',
  'serviceRecords',
];

// A date interval ends at midnight, when a notification would wake the user.
export const REMINDER_TIME_OF_DAY_MS = 9 * HOUR_MS;

/**
 * Returns the time from which the reminder `kind` applies: 0 if the engine hours have reached it,
 * and undefined if only more engine hours can.
 */
export function getReminderTimeMs(
  { hours, days }: ServiceDue,
  kind: ReminderKind,
  timeZone: string,
): number | undefined {
  if (hours?.status === 'overdue' || hours?.status === kind) return 0;
  if (!days) return undefined;
  const date = kind === 'overdue' ? days.dueDate : days.dueSoonDate;
  return getInstantMs(date, REMINDER_TIME_OF_DAY_MS, timeZone);
}

/** The state of an item when its reminder was last seen to apply. */
export const observationSchema = z.object({
  cycleId: z.string(),
  /** If absent, the reminder covers every engine, as all those of release 1.0 do. */
  engineNumber: z.number().optional(),
  /** Lifetime hours. */
  engineHours: z.number(),
  date: z.string(),
});

export type ReminderObservation = z.infer<typeof observationSchema>;

export function createObservation(
  { due, engine }: ScheduleEntry,
  date: LocalDate,
): ReminderObservation {
  const observation = { cycleId: due.cycleId, engineHours: engine?.totalHours ?? 0, date };
  return engine?.name ? { ...observation, engineNumber: engine.number } : observation;
}

/** Returns the element of a push token's `remindedCycleIds` for a reminder. */
export function getCycleKey(cycleId: string, engineNumber: number | undefined): string {
  return engineNumber === undefined ? cycleId : `${cycleId}:${engineNumber}`;
}

/**
 * True if the reminder of `observation` also covers `entry`. Backfilling or deleting a record changes
 * the cycle, but an item that was already past the new due point has not become overdue again.
 */
export function isSameReminder(
  { due: { cycleId, hours, days }, engine }: ScheduleEntry,
  observation: ReminderObservation,
): boolean {
  if (observation.engineNumber && observation.engineNumber !== engine?.number) return false;
  return (
    cycleId === observation.cycleId ||
    (hours !== undefined && hours.dueTotalHours <= observation.engineHours) ||
    (days !== undefined && days.dueDate <= observation.date)
  );
}

/** Returns text such as "Due at 330 h or Mar 3, 2027", or undefined if neither is known. */
export function formatNextDue({ hours, days }: ServiceDue): string | undefined {
  const duePoints = [
    hours && `at ${formatHours(hours.dueHours)}`,
    days && formatDate(days.dueDate),
  ];
  return hours || days ? `Due ${duePoints.filter(Boolean).join(' or ')}` : undefined;
}

/** The text names no remaining time, because a notification can be scheduled months ahead. */
export function formatReminder({ item, boat, engine, due }: ScheduleEntry, kind: ReminderKind) {
  return {
    title: `${kind === 'overdue' ? 'Overdue' : 'Due soon'}: ${item.task}`,
    body: joinText([boat.name, engine?.name, formatNextDue(due)]),
  };
}
