import type { ServiceRecord } from '@domain/records/collections';
import { compareCompletions, getLeadingInterval, SERVICE_STATUSES } from '@domain/serviceDue';
import type { ScheduleEntry } from '@domain/serviceSchedule';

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

export function sortHistory(records: readonly ServiceRecord[]): ServiceRecord[] {
  return [...records].sort((first, second) => compareCompletions(second, first));
}

/** Returns undefined if no record has a cost. */
export function calculateTotalCost(records: readonly ServiceRecord[]): number | undefined {
  const costs = records.flatMap(({ cost }) => cost ?? []);
  return costs.length > 0 ? costs.reduce((total, cost) => total + cost) : undefined;
}
