import type { Catch } from '@domain/records/collections';
import { formatQuantity, type UnitSystem } from '@domain/units';
import { sortNewestFirst } from './catchOrder';
import { getSpeciesKey, groupBySpecies } from './species/speciesNames';

export const MEASUREMENTS = [
  { field: 'weightLb', quantity: 'weight', label: 'Heaviest' },
  { field: 'lengthIn', quantity: 'fishLength', label: 'Longest' },
] as const;

export type Measurement = (typeof MEASUREMENTS)[number];

export type SpeciesBests = {
  key: string;
  name: string;
  catches: readonly Catch[];
  bestCatches: Record<Measurement['field'], Catch | undefined>;
  /** The catches that the user marked as a personal best, newest first. */
  trophies: readonly Catch[];
};

type Candidate = Pick<Catch, 'id' | 'species' | 'weightLb' | 'lengthIn' | 'isPersonalBest'>;

type ExceededBest = Measurement & { value: number; previousValue: number };

/** Ignores catches with no value. Of equal values, selects the earlier catch. */
function findBestCatch(catches: readonly Catch[], field: Measurement['field']): Catch | undefined {
  let bestCatch: Catch | undefined;
  let bestValue = 0;
  for (const catchRecord of catches) {
    const value = catchRecord[field] ?? 0;
    const isEarlierTie =
      value === bestValue && bestCatch && catchRecord.caughtAt < bestCatch.caughtAt;
    if (value > bestValue || isEarlierTie) {
      bestCatch = catchRecord;
      bestValue = value;
    }
  }
  return bestCatch;
}

/** Returns one entry per species, ordered by name. */
export function calculatePersonalBests(catches: readonly Catch[]): SpeciesBests[] {
  return groupBySpecies(catches)
    .map(({ key, name, items }) => ({
      key,
      name,
      catches: items,
      bestCatches: {
        weightLb: findBestCatch(items, 'weightLb'),
        lengthIn: findBestCatch(items, 'lengthIn'),
      },
      trophies: sortNewestFirst(items.filter(({ isPersonalBest }) => isPersonalBest)),
    }))
    .sort((first, second) => (first.key < second.key ? -1 : 1));
}

/**
 * Returns the first measurement in which an unmarked `candidate` exceeds the other catches of its
 * species. A measurement that is unchanged from `original` is not reported again.
 */
export function findExceededBest(
  catches: readonly Catch[],
  candidate: Candidate,
  original?: Catch,
): ExceededBest | undefined {
  if (candidate.isPersonalBest) return undefined;
  const speciesKey = getSpeciesKey(candidate.species);
  const hasSameSpecies = ({ species }: Catch) => getSpeciesKey(species) === speciesKey;
  const otherCatches = catches.filter(
    (other) => other.id !== candidate.id && hasSameSpecies(other),
  );

  for (const measurement of MEASUREMENTS) {
    const { field } = measurement;
    const value = candidate[field];
    const isUnchanged = original && hasSameSpecies(original) && original[field] === value;
    if (value === undefined || isUnchanged) continue;
    const previousValue = findBestCatch(otherCatches, field)?.[field];
    if (previousValue !== undefined && value > previousValue)
      return { ...measurement, value, previousValue };
  }
  return undefined;
}

/** Returns text such as "10.1 lb beats your heaviest Redfish, 8.2 lb." */
export function formatExceededBest(best: ExceededBest, species: string, units: UnitSystem): string {
  const valueText = formatQuantity(best.quantity, best.value, units);
  const previousText = formatQuantity(best.quantity, best.previousValue, units);
  return `${valueText} beats your ${best.label.toLowerCase()} ${species}, ${previousText}.`;
}
