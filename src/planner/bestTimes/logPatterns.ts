import type { Catch, CatchConditions } from '@domain/records/collections';
import type { Steps } from '@domain/steps';
import { getLocalDate, getTimeOfDayMs } from '@domain/time/localDates';
import { getMidpointMs, type TimeRange } from '@domain/time/timeRange';
import { findPattern } from '@/catches/insights/calculateInsights';
import {
  createCatchSamples,
  groupByMoonPhase,
  groupByTideStage,
  groupByTimeOfDay,
  type CatchSample,
} from '@/catches/insights/categories';
import { indexCatchConditions } from '@/catches/snapshots/snapshotLookup';
import { calculateTideState, type TidePrediction } from '@/conditions/calculations/tides';

/** The charts of What Works whose categories change within a week. */
const GROUPINGS = [
  { factor: 'tide', groupSamples: groupByTideStage },
  { factor: 'timeOfDay', groupSamples: groupByTimeOfDay },
  { factor: 'moon', groupSamples: groupByMoonPhase },
] as const;

/** A category that stands out in What Works. It has `matchCount` of `catchCount` catches. */
export type LogPattern = (typeof GROUPINGS)[number] & {
  label: string;
  matchCount: number;
  catchCount: number;
};

/** A pattern, with the `startMs` of each hour that is in its category. */
export type MatchedPattern = LogPattern & { hourStartsMs: Set<number> };

export function* findLogPatterns(
  catches: readonly Catch[],
  snapshots: readonly CatchConditions[],
): Steps<LogPattern[]> {
  const snapshotsByCatchId = indexCatchConditions(catches, snapshots);
  yield 0;
  const samples = yield* createCatchSamples(catches, snapshotsByCatchId);
  const patterns: LogPattern[] = [];
  for (const grouping of GROUPINGS) {
    const categories = grouping.groupSamples(samples);
    yield 1;
    const { dominantCategory: category, catchCount } = findPattern(categories);
    if (category) {
      patterns.push({
        ...grouping,
        label: category.label,
        matchCount: category.samples.length,
        catchCount,
      });
    }
    yield 1;
  }
  return patterns;
}

export function hasFactor(patterns: readonly LogPattern[], factor: LogPattern['factor']): boolean {
  return patterns.some((pattern) => pattern.factor === factor);
}

/** Categorizes each of `hours` as What Works would a catch at its midpoint. */
export function matchPatterns(
  patterns: readonly LogPattern[],
  hours: readonly TimeRange[],
  prediction: TidePrediction | undefined,
  timeZone: string,
): MatchedPattern[] {
  if (patterns.length === 0) return [];
  const tide = hasFactor(patterns, 'tide') ? prediction : undefined;
  const createSample = (timeMs: number): CatchSample => ({
    date: getLocalDate(timeMs, timeZone),
    timeOfDayMs: getTimeOfDayMs(timeMs, timeZone),
    tideStage: tide && calculateTideState(tide, timeMs)?.stage,
  });
  const startsBySample = new Map(
    hours.map((hour) => [createSample(getMidpointMs(hour)), hour.startMs]),
  );
  return patterns.map((pattern) => {
    const categories = pattern.groupSamples([...startsBySample.keys()]);
    const samples = categories.find(({ label }) => label === pattern.label)?.samples ?? [];
    const hourStartsMs = new Set(samples.map((sample) => startsBySample.get(sample)!));
    return { ...pattern, hourStartsMs };
  });
}
