import type { LocalDate } from '@domain/time/localDates';
import type { Category } from './categories';

export const MIN_CATCH_COUNT = 10;
export const MIN_DAY_COUNT = 5;

/** The z-score of a sign test between the two leading categories; 2 is about the 5% level. */
const MIN_Z_SCORE = 2;

export type Pattern = {
  /** The sample size: the catches that have this value, and the days on which they were made. */
  catchCount: number;
  dayCount: number;
  isSampleSufficient: boolean;
  /** Present only if the sample is sufficient and this category is clearly ahead of all others. */
  leader?: Category;
};

/**
 * Fish from one school are not independent observations, so every day has a total weight of 1,
 * which is divided equally among its catches.
 */
function findLeader(
  categories: readonly Category[],
  countsByDate: Map<LocalDate, number>,
): Category | undefined {
  const calculateWeight = ({ samples }: Category) =>
    samples.reduce((sum, { date }) => sum + 1 / (countsByDate.get(date) ?? 1), 0);
  const [largest, ...others] = [...categories].sort((a, b) => b.samples.length - a.samples.length);
  if (!largest) return undefined;

  const weight = calculateWeight(largest);
  const nextWeight = Math.max(0, ...others.map(calculateWeight));
  const zScore = (weight - nextWeight) / Math.sqrt(weight + nextWeight);
  return zScore >= MIN_Z_SCORE ? largest : undefined;
}

export function findPattern(categories: readonly Category[]): Pattern {
  const samples = categories.flatMap((category) => category.samples);
  const countsByDate = new Map<LocalDate, number>();
  for (const { date } of samples) countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1);

  const catchCount = samples.length;
  const dayCount = countsByDate.size;
  const isSampleSufficient = catchCount >= MIN_CATCH_COUNT && dayCount >= MIN_DAY_COUNT;
  const leader = isSampleSufficient ? findLeader(categories, countsByDate) : undefined;
  return { catchCount, dayCount, isSampleSufficient, leader };
}
