import type { PlanEntry, PlannedRun } from '@domain/records/collections';
import { getLocalDate, type LocalDate } from '@domain/time/localDates';
import { getMinuteOfDay } from './planTime';
import { getRunTimeZone } from './runs/itinerary';

type LocalSpan = { id: string; date: LocalDate; startMinute: number; endDate: LocalDate };

/** The first item of a group has the group's `heading`. */
export type PlanListItem = LocalSpan & { heading?: string } & (
    { kind: 'plan'; plan: PlanEntry } | { kind: 'run'; run: PlannedRun }
  );

function createPlanItem(plan: PlanEntry): PlanListItem {
  const { id, date, windowStartMinute = 0 } = plan;
  return { kind: 'plan', plan, id, date, startMinute: windowStartMinute, endDate: date };
}

function createRunItem(run: PlannedRun): PlanListItem {
  const timeZone = getRunTimeZone(run);
  return {
    kind: 'run',
    run,
    id: run.id,
    date: getLocalDate(run.departAt, timeZone),
    startMinute: getMinuteOfDay(run.departAt, timeZone),
    endDate: getLocalDate(run.returnAt, timeZone),
  };
}

// The id breaks ties, so that editing a plan does not move its row.
function compareByStart(first: LocalSpan, second: LocalSpan): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return first.startMinute - second.startMinute || (first.id < second.id ? -1 : 1);
}

function createGroup(heading: string, items: PlanListItem[]): PlanListItem[] {
  return items.map((item, index) => (index === 0 ? { ...item, heading } : item));
}

/** Lists the plans and runs that last until `today` or later, soonest first, then the others. */
export function listPlanItems(
  plans: readonly PlanEntry[],
  runs: readonly PlannedRun[],
  today: LocalDate,
): PlanListItem[] {
  const items = [...plans.map(createPlanItem), ...runs.map(createRunItem)].sort(compareByStart);
  const upcomingItems = items.filter(({ endDate }) => endDate >= today);
  const pastItems = items.filter(({ endDate }) => endDate < today).reverse();
  return [...createGroup('Upcoming', upcomingItems), ...createGroup('Past', pastItems)];
}
