import { groupItems } from '@domain/arrays';
import { getLeadingInterval, SERVICE_STATUSES } from '@domain/maintenance/serviceDue';
import type { ScheduleEntry } from '@domain/maintenance/serviceSchedule';
import type { ServiceItem, ServiceRecord } from '@domain/records/collections';

function getElapsedFraction({ due }: ScheduleEntry): number {
  return getLeadingInterval(due)?.elapsedFraction ?? 0;
}

export function sortByUrgency(entries: readonly ScheduleEntry[]): ScheduleEntry[] {
  return [...entries].sort(
    (first, second) =>
      SERVICE_STATUSES.indexOf(first.due.status) - SERVICE_STATUSES.indexOf(second.due.status) ||
      getElapsedFraction(second) - getElapsedFraction(first) ||
      first.item.task.localeCompare(second.item.task),
  );
}

/** A task with its status on each of its engines. */
export type TaskStatus = Pick<ScheduleEntry, 'item' | 'boat' | 'records'> & {
  entries: ScheduleEntry[];
};

/** Returns the tasks of `schedule`, ordered by their most urgent engine. */
export function groupByTask(schedule: readonly ScheduleEntry[]): TaskStatus[] {
  const getEngineNumber = ({ engine }: ScheduleEntry) => engine?.number ?? 0;
  return [...groupItems(sortByUrgency(schedule), ({ item }) => item).values()].map((entries) => {
    const [{ item, boat, records }] = entries;
    entries.sort((first, second) => getEngineNumber(first) - getEngineNumber(second));
    return { item, boat, records, entries };
  });
}

/** Returns the other entries that are often done with `item`: those due, or on its intervals. */
export function listRelatedEntries(
  item: ServiceItem,
  schedule: readonly ScheduleEntry[],
): ScheduleEntry[] {
  const entries = schedule.filter(({ item: other, due }) => {
    const isDue = due.status === 'overdue' || due.status === 'dueSoon';
    const hasSameIntervals =
      other.intervalHours === item.intervalHours && other.intervalDays === item.intervalDays;
    return other.id !== item.id && (isDue || hasSameIntervals);
  });
  return sortByUrgency(entries);
}

export function sortHistory(records: readonly ServiceRecord[]): ServiceRecord[] {
  return [...records].sort(
    (first, second) =>
      Date.parse(second.doneAt) - Date.parse(first.doneAt) ||
      (second.addedAt ?? 0) - (first.addedAt ?? 0),
  );
}

/** Returns undefined if no record has a cost. */
export function calculateTotalCost(records: readonly { cost?: number }[]): number | undefined {
  return records.reduce<number | undefined>(
    (total, { cost }) => (cost === undefined ? total : (total ?? 0) + cost),
    undefined,
  );
}
