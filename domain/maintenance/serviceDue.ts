import { roundHours } from '../boats/engineHours';
import { convertToTotalHours, getMeterOffset, type EngineLog } from '../boats/engineLog';
import { getEngineFieldName, getEngineValue, hasOwnValues } from '../boats/engines';
import type { ServiceItem, ServiceRecord } from '../records/collections';
import { getFieldEditTimeMs } from '../records/editTimes';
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

type Completion = { id: string; doneAt?: LocalDate; hours?: number; enteredAt: number };

export type ServiceDue = {
  status: ServiceStatus;
  /** The id of the latest record, or of the item if its own last-done values are the latest. */
  cycleId: string;
  lastDoneAt?: LocalDate;
  lastDoneHours?: number;
  /** Absent without `intervalHours` or `lastDoneHours`. `dueHours` is on the present meter. */
  hours?: IntervalProgress & { dueHours: number; dueTotalHours: number };
  /** Absent without `intervalDays` or `lastDoneAt`. */
  days?: IntervalProgress & { dueDate: LocalDate; dueSoonDate: LocalDate };
};

/** Of two records on one day, the one entered later applies, so that logging always counts. */
function isLater(first: Completion, second: Completion): boolean {
  if (first.doneAt !== second.doneAt) return (first.doneAt ?? '') > (second.doneAt ?? '');
  const order = first.enteredAt - second.enteredAt || (first.hours ?? 0) - (second.hours ?? 0);
  // The id breaks ties, so that the phone and the server choose the same record.
  return order === 0 ? first.id > second.id : order > 0;
}

/** The item's own last-done values apply until a record has their date or a later one. */
function findLastCompletion(
  item: ServiceItem,
  records: readonly ServiceRecord[],
  engine: EngineLog | undefined,
): Completion {
  const fieldName = engine ? getEngineFieldName('lastDoneHours', engine, item) : 'lastDoneHours';
  const hours = engine ? getEngineValue(item, 'lastDoneHours', engine) : item.lastDoneHours;
  const isDateOfOtherEngine = item[fieldName] === undefined && hasOwnValues(item, 'lastDoneHours');
  const completions = records
    .map((record): Completion => ({
      id: record.id,
      doneAt: record.doneAt,
      hours: engine ? getEngineValue(record, 'hours', engine) : record.hours,
      enteredAt: getFieldEditTimeMs(record, 'doneAt') ?? 0,
    }))
    .filter(
      (record) =>
        (record.doneAt ?? '') >= (item.lastDoneAt ?? '') ||
        (isDateOfOtherEngine && (record.hours ?? 0) >= (hours ?? 0)),
    );
  if (completions.length > 0) {
    return completions.reduce((latest, other) => (isLater(other, latest) ? other : latest));
  }
  return {
    id: item.id,
    doneAt: item.lastDoneAt,
    hours,
    enteredAt:
      getFieldEditTimeMs(item, item[fieldName] === undefined ? 'lastDoneHours' : fieldName) ?? 0,
  };
}

function getIntervalStatus(remaining: number, dueSoonThreshold: number): ServiceStatus {
  if (remaining <= 0) return 'overdue';
  return remaining <= dueSoonThreshold ? 'dueSoon' : 'ok';
}

function calculateHoursProgress(
  intervalHours: number | undefined,
  { hours, ...lastDone }: Completion,
  engine: EngineLog | undefined,
): ServiceDue['hours'] {
  if (intervalHours === undefined || hours === undefined || !engine) return undefined;
  const lastDoneTotalHours = convertToTotalHours(engine, { ...lastDone, hours });
  const dueTotalHours = roundHours(lastDoneTotalHours + intervalHours);
  const remaining = roundHours(dueTotalHours - engine.totalHours);
  return {
    unit: 'hours',
    // A task can have been overdue before the meter was replaced.
    dueHours: Math.max(roundHours(dueTotalHours - getMeterOffset(engine)), 0),
    dueTotalHours,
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

/** Applies whichever interval comes first. `records` are those of `item` on `engine`. */
export function calculateServiceDue(
  item: ServiceItem,
  records: readonly ServiceRecord[],
  engine: EngineLog | undefined,
  today: LocalDate,
): ServiceDue {
  const lastDone = findLastCompletion(item, records, engine);
  const hours = calculateHoursProgress(item.intervalHours, lastDone, engine);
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
