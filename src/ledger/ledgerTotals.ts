import { calculateHoursRun, type EngineLog } from '@domain/boats/engineLog';
import { divideIfPositive, hasFuel } from '@domain/boats/fuelEfficiency';
import { getStartOfDayMs } from '@domain/time/localDates';
import type { TimeRange } from '@domain/time/timeRange';
import { calculateTotalCost } from '@/maintenance/serviceList';
import type { LedgerCategory, LedgerEntry } from './ledgerEntries';

/** A calendar year, or undefined for all time. */
type Period = number | undefined;

export function getYear({ date }: Pick<LedgerEntry, 'date'>): number {
  return Number(date.slice(0, 4));
}

export function filterByPeriod(
  entries: readonly LedgerEntry[],
  year: Period,
): readonly LedgerEntry[] {
  return year === undefined ? entries : entries.filter((entry) => getYear(entry) === year);
}

/** A trip after which fuel was added is also in the fuel category. */
export function isInCategory(entry: LedgerEntry, category: LedgerCategory): boolean {
  return entry.category === category || (category === 'fuel' && hasFuel(entry));
}

function getTimeRange(year: Period, timeZone: string): TimeRange {
  if (year === undefined) return { startMs: -Infinity, endMs: Infinity };
  return {
    startMs: getStartOfDayMs(`${year}-01-01`, timeZone),
    endMs: getStartOfDayMs(`${year + 1}-01-01`, timeZone),
  };
}

/** The cost per hour uses the engine that ran the most. `categories` are sorted by cost. */
export function calculateLedgerTotals(
  allEntries: readonly LedgerEntry[],
  engines: readonly EngineLog[],
  year: Period,
  timeZone: string,
) {
  const entries = filterByPeriod(allEntries, year);
  const costsByCategory = new Map<LedgerCategory, number>();
  for (const entry of entries) {
    const category = entry.category === 'trip' ? 'fuel' : entry.category;
    if (entry.cost)
      costsByCategory.set(category, (costsByCategory.get(category) ?? 0) + entry.cost);
  }

  const range = getTimeRange(year, timeZone);
  const cost = calculateTotalCost(entries);
  const hours = Math.max(...engines.map((engine) => calculateHoursRun(engine, range)));
  const tripCount = entries.filter(({ category }) => category === 'trip').length;
  return {
    cost,
    hours,
    tripCount,
    costPerHour: divideIfPositive(cost, hours),
    costPerTrip: divideIfPositive(cost, tripCount),
    categories: [...costsByCategory]
      .map(([category, categoryCost]) => ({ category, cost: categoryCost }))
      .sort((first, second) => second.cost - first.cost),
  };
}
