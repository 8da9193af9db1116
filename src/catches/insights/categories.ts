import { groupItems } from '@domain/arrays';
import { calculateMoonPhase } from '@domain/astronomy/moonPhase';
import { DAY_MS } from '@domain/durations';
import type { Catch, CatchConditions } from '@domain/records/collections';
import { forEachInSteps, type Steps } from '@domain/steps';
import type { LocalDate } from '@domain/time/localDates';
import { MONTH_NAMES } from '@domain/time/timeText';
import { convertToDisplay, getUnitSymbol, type UnitSystem } from '@domain/units';
import { getCatchLocalTime, type LocalTime } from '../catchTimes';
import { getEntryKey } from '../suggestions';

/** The values by which a catch is categorized. */
export type CatchSample = LocalTime & Pick<Catch, 'bait' | 'tideStage' | 'sstF'>;

/** One bar of a chart. A sample that lacks the chart's value is in none of its categories. */
export type Category = { label: string; samples: CatchSample[] };

const TIDE_STAGES = [
  { stage: 'low', label: 'Low tide' },
  { stage: 'rising', label: 'Rising tide' },
  { stage: 'high', label: 'High tide' },
  { stage: 'falling', label: 'Falling tide' },
] as const;

// The categories of each of these two lists have equal durations, so their counts are comparable.
const TIME_OF_DAY_LABELS = [
  '12–3 am',
  '3–6 am',
  '6–9 am',
  '9 am–noon',
  'Noon–3 pm',
  '3–6 pm',
  '6–9 pm',
  '9 pm–12 am',
];
const MOON_LABELS = ['New moon', 'First quarter', 'Full moon', 'Last quarter'];

const TEMPERATURE_BIN_WIDTHS: Record<UnitSystem, number> = { imperial: 5, metric: 3 };

// Calculating the moon's phase would otherwise dominate the cost of a long log.
const moonLabelIndexesByDate = new Map<LocalDate, number>();

/** An imported catch has the readings that the user entered before it has a snapshot. */
function createCatchSample(catchRecord: Catch, snapshot?: CatchConditions): CatchSample {
  const { date, timeOfDayMs } = getCatchLocalTime(catchRecord);
  const { tideStage, sstF } = snapshot ?? catchRecord;
  return { date, timeOfDayMs, bait: catchRecord.bait, tideStage, sstF };
}

export function* createCatchSamples(
  catches: readonly Catch[],
  snapshotsByCatchId: ReadonlyMap<string, CatchConditions>,
): Steps<CatchSample[]> {
  const samples: CatchSample[] = [];
  yield* forEachInSteps(catches, (catchRecord) =>
    samples.push(createCatchSample(catchRecord, snapshotsByCatchId.get(catchRecord.id))),
  );
  return samples;
}

export function countDays(samples: readonly CatchSample[]): number {
  return new Set(samples.map(({ date }) => date)).size;
}

function groupByLabelIndex(
  samples: readonly CatchSample[],
  labels: string[],
  getIndex: (sample: CatchSample) => number,
): Category[] {
  const groups = groupItems(samples, getIndex);
  return labels.map((label, index) => ({ label, samples: groups.get(index) ?? [] }));
}

export function groupByTideStage(samples: readonly CatchSample[]): Category[] {
  const groups = groupItems(samples, ({ tideStage }) => tideStage);
  return TIDE_STAGES.map(({ stage, label }) => ({ label, samples: groups.get(stage) ?? [] }));
}

export function groupByTimeOfDay(samples: readonly CatchSample[]): Category[] {
  return groupByLabelIndex(samples, TIME_OF_DAY_LABELS, ({ timeOfDayMs }) =>
    Math.floor((timeOfDayMs / DAY_MS) * TIME_OF_DAY_LABELS.length),
  );
}

function getMoonLabelIndex(date: LocalDate): number {
  let index = moonLabelIndexesByDate.get(date);
  if (index === undefined) {
    const { cycleFraction } = calculateMoonPhase(Date.parse(date) + DAY_MS / 2);
    index = Math.round(cycleFraction * MOON_LABELS.length) % MOON_LABELS.length;
    moonLabelIndexesByDate.set(date, index);
  }
  return index;
}

/** Groups by the nearest principal phase, so each category is the week centered on one. */
export function groupByMoonPhase(samples: readonly CatchSample[]): Category[] {
  return groupByLabelIndex(samples, MOON_LABELS, ({ date }) => getMoonLabelIndex(date));
}

export function groupByMonth(samples: readonly CatchSample[]): Category[] {
  return groupByLabelIndex(samples, MONTH_NAMES, ({ date }) => Number(date.slice(5, 7)) - 1);
}

/** Lists every bin from the coldest catch to the warmest. A bin excludes its upper bound. */
export function groupByWaterTemperature(
  samples: readonly CatchSample[],
  units: UnitSystem,
): Category[] {
  const binWidth = TEMPERATURE_BIN_WIDTHS[units];
  const getBinIndex = (sstF: number) =>
    Math.floor(convertToDisplay('temperature', sstF, units) / binWidth);
  const groups = groupItems(samples, ({ sstF }) =>
    sstF === undefined ? undefined : getBinIndex(sstF),
  );
  if (groups.size === 0) return [];

  const firstIndex = Math.min(...groups.keys());
  const binCount = Math.max(...groups.keys()) - firstIndex + 1;
  return Array.from({ length: binCount }, (_, offset) => {
    const lowerBound = (firstIndex + offset) * binWidth;
    return {
      label: `${lowerBound}–${lowerBound + binWidth} ${getUnitSymbol('temperature', units)}`,
      samples: groups.get(firstIndex + offset) ?? [],
    };
  });
}

/** Lists the baits by descending count, each in the spelling of its first sample. */
export function groupByBait(samples: readonly CatchSample[]): Category[] {
  const categories = new Map<string, Category>();
  for (const [spelling, group] of groupItems(samples, ({ bait }) => bait)) {
    const key = getEntryKey(spelling);
    const category = categories.get(key) ?? { label: spelling, samples: [] };
    categories.set(key, { ...category, samples: category.samples.concat(group) });
  }
  return [...categories.values()].sort((a, b) => b.samples.length - a.samples.length);
}
