import { roundHours } from '../boats/engineHours';
import { memoizeByIdentity } from '../memoizeByIdentity';
import type { ServiceItem, ServiceRecord } from '../records/collections';
import { addDays, countDaysBetween, type LocalDate } from '../time/localDates';

/** Most urgent first. `unknown` means that an interval has no last-done value to count from. */
export const SERVICE_STATUSES = ['overdue', 'dueSoon', 'unknown', 'ok'] as const;

export type ServiceStatus = (typeof SERVICE_STATUSES)[number];

const DUE_SOON_PERCENT = 10;

export type IntervalProgress = {
  unit: 'hours' | 'days';
  /** In `unit`. Zero or negative when overdue. */
  remaining: number;
  /** Exceeds 1 past the due point. */
  elapsedFraction: number;
  status: ServiceStatus;
};

type Completion = { id: string; doneAt?: LocalDate; hours?: number };

export type ServiceDue = {
  status: ServiceStatus;
  /** The id of the latest record, or of the item if its own last-done values are the latest. */
  cycleId: string;
  lastDoneAt?: LocalDate;
  lastDoneHours?: number;
  /** Absent without `intervalHours` or `lastDoneHours`. */
  hours?: IntervalProgress & { dueHours: number };
  /** Absent without `intervalDays` or `lastDoneAt`. */
  days?: IntervalProgress & { dueDate: LocalDate; dueSoonDate: LocalDate };
};

/** Orders oldest first: by date, or by hours where the dates are equal or one is missing. */
export function compareCompletions(first: Completion, second: Completion): number {
  if (first.doneAt && second.doneAt && first.doneAt !== second.doneAt) {
    return first.doneAt < second.doneAt ? -1 : 1;
  }
  return (first.hours ?? 0) - (second.hours ?? 0);
}

const findLatestRecord = memoizeByIdentity((records: readonly ServiceRecord[]) => {
  if (records.length === 0) return undefined;
  return records.reduce((latest, record) => {
    // The id breaks ties, so that the phone and the server choose the same record.
    const order = compareCompletions(record, latest) || (record.id > latest.id ? 1 : -1);
    return order > 0 ? record : latest;
  });
});

function findLastCompletion(item: ServiceItem, records: readonly ServiceRecord[]): Completion {
  const initial = { id: item.id, doneAt: item.lastDoneAt, hours: item.lastDoneHours };
  const record = findLatestRecord(records);
  if (!record) return initial;
  const isComparable = initial.doneAt !== undefined || record.hours !== undefined;
  return isComparable && compareCompletions(initial, record) > 0 ? initial : record;
}

function getIntervalStatus(remaining: number, dueSoonThreshold: number): ServiceStatus {
  if (remaining <= 0) return 'overdue';
  return remaining <= dueSoonThreshold ? 'dueSoon' : 'ok';
}

function calculateHoursProgress(
  intervalHours: number | undefined,
  lastDoneHours: number | undefined,
  engineHours: number,
): ServiceDue['hours'] {
  if (intervalHours === undefined || lastDoneHours === undefined) return undefined;
  const dueHours = roundHours(lastDoneHours + intervalHours);
  const remaining = roundHours(dueHours - engineHours);
  return {
    unit: 'hours',
    dueHours,
    remaining,
    elapsedFraction: 1 - remaining / intervalHours,
    status: getIntervalStatus(remaining, roundHours((intervalHours * DUE_SOON_PERCENT) / 100)),
  };
}

function calculateDaysProgress(
  intervalDays: number | undefined,
  lastDoneAt: LocalDate | undefined,
  today: LocalDate,
): ServiceDue['days'] {
  if (intervalDays === undefined || lastDoneAt === undefined) return undefined;
  const dueSoonDayCount = Math.floor((intervalDays * DUE_SOON_PERCENT) / 100);
  const remaining = intervalDays - countDaysBetween(lastDoneAt, today);
  return {
    unit: 'days',
    dueDate: addDays(lastDoneAt, intervalDays),
    dueSoonDate: addDays(lastDoneAt, intervalDays - dueSoonDayCount),
    remaining,
    elapsedFraction: 1 - remaining / intervalDays,
    status: getIntervalStatus(remaining, dueSoonDayCount),
  };
}

/** Applies whichever interval comes first. `records` are those of `item`, in any order. */
export function calculateServiceDue(
  item: ServiceItem,
  records: readonly ServiceRecord[],
  engineHours: number,
  today: LocalDate,
): ServiceDue {
  const lastDone = findLastCompletion(item, records);
  const hours = calculateHoursProgress(item.intervalHours, lastDone.hours, engineHours);
  const days = calculateDaysProgress(item.intervalDays, lastDone.doneAt, today);

  const statuses: ServiceStatus[] = [];
  if (item.intervalHours !== undefined) statuses.push(hours?.status ?? 'unknown');
  if (item.intervalDays !== undefined) statuses.push(days?.status ?? 'unknown');

  return {
    status: SERVICE_STATUSES.find((status) => statuses.includes(status)) ?? 'unknown',
    cycleId: lastDone.id,
    lastDoneAt: lastDone.doneAt,
    lastDoneHours: lastDone.hours,
    hours,
    days,
  };
}

/** Returns the interval of which the larger fraction has elapsed. */
export function getLeadingInterval({ hours, days }: ServiceDue): IntervalProgress | undefined {
  if (!hours || !days) return hours ?? days;
  return hours.elapsedFraction >= days.elapsedFraction ? hours : days;
}
