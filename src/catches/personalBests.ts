import type { Catch } from '@domain/records/collections';
import { formatQuantity, type UnitSystem } from '@domain/units';
import { sortNewestFirst } from './catchTimes';
import { getSpeciesKey, groupBySpecies } from './species/speciesNames';

const MEASUREMENTS = [
  { field: 'weightLb', quantity: 'weight', label: 'Heaviest' },
  { field: 'lengthIn', quantity: 'fishLength', label: 'Longest' },
] as const;

type Measurement = (typeof MEASUREMENTS)[number];

type SpeciesBests = {
  key: string;
  name: string;
  catches: readonly Catch[];
  bestCatches: Record<Measurement['field'], Catch | undefined>;
  /** The catches that the user marked as a personal best, newest first. */
  trophies: readonly Catch[];
};

/** `measurements` are those in which `catchRecord` leads its species. */
export type BestCatch = { speciesName: string; catchRecord: Catch; measurements: Measurement[] };

type Candidate = Pick<Catch, 'id' | 'species' | 'weightLb' | 'lengthIn' | 'isPersonalBest'>;

type ExceededBest = Measurement & { value: number; previousValue: number };

type LostBest = Measurement & { bestValue: number };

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
 * Lists the heaviest catch, the longest and the trophies, each once. A species with none of them
 * lists its newest catch, to which the user can add a size.
 */
export function listBestCatches({
  name,
  catches,
  bestCatches,
  trophies,
}: SpeciesBests): BestCatch[] {
  const leaders = MEASUREMENTS.flatMap(({ field }) => bestCatches[field] ?? []);
  const notableCatches = [...new Set([...leaders, ...trophies])];
  const listedCatches =
    notableCatches.length > 0 ? notableCatches : sortNewestFirst(catches).slice(0, 1);
  return listedCatches.map((catchRecord) => ({
    speciesName: name,
    catchRecord,
    measurements: MEASUREMENTS.filter(({ field }) => bestCatches[field] === catchRecord),
  }));
}

function isSameSpecies(first: Candidate, second: Candidate): boolean {
  return getSpeciesKey(first.species) === getSpeciesKey(second.species);
}

function listOthersOfSpecies(catches: readonly Catch[], candidate: Candidate): Catch[] {
  return catches.filter((other) => other.id !== candidate.id && isSameSpecies(other, candidate));
}

/**
 * Returns the first measurement in which an unmarked `candidate` exceeds the other catches of its
 * species by a margin that is visible in `units`. A measurement that is unchanged from `original`
 * is not reported again.
 */
export function findExceededBest(
  catches: readonly Catch[],
  candidate: Candidate,
  original?: Catch,
  units: UnitSystem = 'imperial',
): ExceededBest | undefined {
  if (candidate.isPersonalBest) return undefined;
  const otherCatches = listOthersOfSpecies(catches, candidate);

  for (const measurement of MEASUREMENTS) {
    const { field, quantity } = measurement;
    const value = candidate[field];
    const isUnchanged = original && isSameSpecies(original, candidate) && original[field] === value;
    if (value === undefined || isUnchanged) continue;
    const previousValue = findBestCatch(otherCatches, field)?.[field];
    if (previousValue === undefined || value <= previousValue) continue;
    if (formatQuantity(quantity, value, units) !== formatQuantity(quantity, previousValue, units)) {
      return { ...measurement, value, previousValue };
    }
  }
  return undefined;
}

/**
 * Returns the first measurement in which an edit of `original` leaves the marked `candidate` behind
 * another catch, by reducing the measurement or changing the species.
 */
export function findLostBest(
  catches: readonly Catch[],
  candidate: Candidate,
  original: Candidate,
): LostBest | undefined {
  if (!candidate.isPersonalBest || !original.isPersonalBest) return undefined;
  const otherCatches = listOthersOfSpecies(catches, candidate);

  for (const measurement of MEASUREMENTS) {
    const { field } = measurement;
    const value = candidate[field] ?? 0;
    const isChanged =
      value < (original[field] ?? 0) || (value > 0 && !isSameSpecies(original, candidate));
    const bestValue = findBestCatch(otherCatches, field)?.[field];
    if (isChanged && bestValue !== undefined && bestValue >= value)
      return { ...measurement, bestValue };
  }
  return undefined;
}

/** Returns text such as "10.1 lb beats your heaviest Redfish, 8.2 lb." */
export function formatExceededBest(best: ExceededBest, species: string, units: UnitSystem): string {
  const valueText = formatQuantity(best.quantity, best.value, units);
  const previousText = formatQuantity(best.quantity, best.previousValue, units);
  return `${valueText} beats your ${best.label.toLowerCase()} ${species}, ${previousText}.`;
}
