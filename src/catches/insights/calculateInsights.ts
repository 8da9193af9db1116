import type { Catch, CatchConditions } from '@domain/records/collections';
import type { Steps } from '@domain/steps';
import type { UnitSystem } from '@domain/units';
import type { IconName } from '@/ui/Icon';
import { createCatchSamples, type CatchSample } from './catchSamples';
import {
  groupByBait,
  groupByMonth,
  groupByMoonPhase,
  groupByTideStage,
  groupByTimeOfDay,
  groupByWaterTemperature,
  type Category,
} from './categories';
import { findPattern, type CatchPattern } from './findPattern';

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
