import type { PlanEntry } from '@domain/records/collections';
import type { LocalDate } from '@domain/time/localDates';

/** The first plan of a group has the group's `heading`. */
type PlanListItem = { plan: PlanEntry; heading?: string };

// The id breaks ties, so that editing a plan does not move its row.
function compareByDate(first: PlanEntry, second: PlanEntry): number {
  if (first.date === second.date) return first.id < second.id ? -1 : 1;
  return first.date < second.date ? -1 : 1;
}

function createGroup(heading: string, plans: PlanEntry[]): PlanListItem[] {
  return plans.map((plan, index) => (index === 0 ? { plan, heading } : { plan }));
}

/** Lists the plans from `today` on, soonest first, then the earlier ones, latest first. */
export function listPlanItems(plans: readonly PlanEntry[], today: LocalDate): PlanListItem[] {
  const sortedPlans = [...plans].sort(compareByDate);
  const upcomingPlans = sortedPlans.filter(({ date }) => date >= today);
  const pastPlans = sortedPlans.filter(({ date }) => date < today).reverse();
  return [...createGroup('Upcoming', upcomingPlans), ...createGroup('Past', pastPlans)];
}
