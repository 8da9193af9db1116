import type { Catch, CatchConditions } from '@domain/records/collections';
import type { UnitSystem } from '@domain/units';
import type { IconName } from '@/ui/Icon';
import { createCatchSample } from './catchSamples';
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

type Breakdown = { title: string; icon: IconName; categories: Category[] };

export type Insight = Breakdown & CatchPattern;

export function calculateInsights(
  catches: readonly Catch[],
  snapshotsByCatchId: ReadonlyMap<string, CatchConditions>,
  units: UnitSystem,
): Insight[] {
  const samples = catches.map((item) => createCatchSample(item, snapshotsByCatchId.get(item.id)));
  const breakdowns: Breakdown[] = [
    { title: 'Tide stage', icon: 'waves-arrow-up', categories: groupByTideStage(samples) },
    { title: 'Time of day', icon: 'clock-outline', categories: groupByTimeOfDay(samples) },
    {
      title: 'Nearest moon phase',
      icon: 'moon-waning-crescent',
      categories: groupByMoonPhase(samples),
    },
    {
      title: 'Water temperature',
      icon: 'thermometer-water',
      categories: groupByWaterTemperature(samples, units),
    },
    { title: 'Month', icon: 'calendar-month', categories: groupByMonth(samples) },
    { title: 'Bait', icon: 'hook', categories: groupByBait(samples) },
  ];
  return breakdowns.map((breakdown) => ({ ...breakdown, ...findPattern(breakdown.categories) }));
}
