import type { Catch, CatchConditions } from '@domain/records/collections';
import type { Steps } from '@domain/steps';
import type { LocalDate } from '@domain/time/localDates';
import type { UnitSystem } from '@domain/units';
import type { IconName } from '@/ui/Icon';
import {
  createCatchSamples,
  groupByBait,
  groupByMonth,
  groupByMoonPhase,
  groupByTideStage,
  groupByTimeOfDay,
  groupByWaterTemperature,
  type CatchSample,
  type Category,
} from './categories';

export const MIN_CATCH_COUNT = 10;
export const MIN_DAY_COUNT = 5;

/** A dominant category has at least this many times the catches of any other category. */
const MIN_COUNT_RATIO = 1.5;

/** Chance alone gives two equal categories a larger difference about 5% of the time. */
const MIN_Z_SCORE = 2;

type CatchPattern = {
  /** The sample size: the catches that have this value, and the days on which they were made. */
  catchCount: number;
  dayCount: number;
  isSampleSufficient: boolean;
  /** Present only if the sample is sufficient and this category is clearly ahead of all others. */
  dominantCategory?: Category;
};

type DailyCounts = Map<LocalDate, number>;

function countByDate(categories: readonly Category[]): DailyCounts {
  const counts: DailyCounts = new Map();
  for (const { samples } of categories) {
    for (const { date } of samples) counts.set(date, (counts.get(date) ?? 0) + 1);
  }
  return counts;
}

/**
 * A paired sign-flip test. Fish from one school are not independent, so each observation is a day:
 * the difference between the two categories' shares of that day's catches.
 */
function calculateZScore(first: DailyCounts, second: DailyCounts, totals: DailyCounts): number {
  let sum = 0;
  let sumOfSquares = 0;
  totals.forEach((total, date) => {
    const difference = ((first.get(date) ?? 0) - (second.get(date) ?? 0)) / total;
    sum += difference;
    sumOfSquares += difference ** 2;
  });
  return sum / Math.sqrt(sumOfSquares);
}

function findDominantCategory(
  categories: readonly Category[],
  totals: DailyCounts,
): Category | undefined {
  const [largest, ...others] = [...categories].sort((a, b) => b.samples.length - a.samples.length);
  const nextCount = others[0]?.samples.length ?? 0;
  // A category with every catch shows only how the user fishes, because nothing else was tried.
  if (!largest || nextCount === 0) return undefined;
  if (largest.samples.length < nextCount * MIN_COUNT_RATIO) return undefined;

  const largestCounts = countByDate([largest]);
  const isSignificant = others.every(
    (other) => calculateZScore(largestCounts, countByDate([other]), totals) >= MIN_Z_SCORE,
  );
  return isSignificant ? largest : undefined;
}

export function findPattern(categories: readonly Category[]): CatchPattern {
  const totals = countByDate(categories);
  const catchCount = categories.reduce((sum, { samples }) => sum + samples.length, 0);
  const dayCount = totals.size;
  const isSampleSufficient = catchCount >= MIN_CATCH_COUNT && dayCount >= MIN_DAY_COUNT;
  const dominantCategory = isSampleSufficient
    ? findDominantCategory(categories, totals)
    : undefined;
  return { catchCount, dayCount, isSampleSufficient, dominantCategory };
}

type Breakdown = {
  title: string;
  icon: IconName;
  groupSamples(samples: readonly CatchSample[], units: UnitSystem): Category[];
};

export type Insight = Omit<Breakdown, 'groupSamples'> & { categories: Category[] } & CatchPattern;

const BREAKDOWNS: Breakdown[] = [
  { title: 'Tide stage', icon: 'waves-arrow-up', groupSamples: groupByTideStage },
  { title: 'Time of day', icon: 'clock-outline', groupSamples: groupByTimeOfDay },
  { title: 'Nearest moon phase', icon: 'moon-waning-crescent', groupSamples: groupByMoonPhase },
  { title: 'Water temperature', icon: 'thermometer-water', groupSamples: groupByWaterTemperature },
  { title: 'Month', icon: 'calendar-month', groupSamples: groupByMonth },
  { title: 'Bait', icon: 'hook', groupSamples: groupByBait },
];

export function* calculateInsights(
  catches: readonly Catch[],
  snapshotsByCatchId: ReadonlyMap<string, CatchConditions>,
  units: UnitSystem,
): Steps<Insight[]> {
  const samples = yield* createCatchSamples(catches, snapshotsByCatchId);
  const insights: Insight[] = [];
  for (const { title, icon, groupSamples } of BREAKDOWNS) {
    const categories = groupSamples(samples, units);
    insights.push({ title, icon, categories, ...findPattern(categories) });
    yield 1;
  }
  return insights;
}
