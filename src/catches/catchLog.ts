import { groupItems } from '@domain/arrays';
import type { Catch, Spot } from '@domain/records/collections';
import { formatCount } from '@domain/text/numberText';
import { getStartOfDayMs, type LocalDate } from '@domain/time/localDates';
import { getLocationTimeZone } from '@domain/time/timeZones';
import { sortSpotsByName } from '@/spots/spotList';
import type { Option } from '@/ui/options';
import { sortNewestFirst } from './catchOrder';
import { createSpotFinder } from './catchSpots';
import { getCatchDate } from './catchTimes';
import { getSpeciesKey, groupBySpecies } from './species/speciesNames';

const PAGE_SIZE = 200;

export type CatchFilter = { species?: string; spotId?: string; isPersonalBest?: boolean };

export function formatCatchCount(count: number): string {
  return formatCount(count, 'catch', 'catches');
}

/** Returns the catches that match every part of the filter. */
export function filterCatches(
  catches: readonly Catch[],
  { species, spotId, isPersonalBest }: CatchFilter,
  spots: readonly Spot[],
): Catch[] {
  const findSpot = createSpotFinder(spotId ? spots : []);
  const speciesKey = species && getSpeciesKey(species);
  return catches.filter(
    (catchRecord) =>
      (!isPersonalBest || catchRecord.isPersonalBest) &&
      (!spotId || findSpot(catchRecord)?.id === spotId) &&
      (!speciesKey || getSpeciesKey(catchRecord.species) === speciesKey),
  );
}

/**
 * Returns the first `pageCount` pages of the log, newest first, without sorting the other records.
 * A page ends with a complete day, so that the count in each heading is final.
 */
export function listLogPages(catches: readonly Catch[], pageCount: number): readonly Catch[] {
  const timesMs = Float64Array.from(catches.map(({ caughtAt }) => caughtAt)).sort();
  const lastTimeMs = timesMs[timesMs.length - pageCount * PAGE_SIZE];
  const lastCatch = catches.find(({ caughtAt }) => caughtAt === lastTimeMs);
  const startMs = lastCatch
    ? getStartOfDayMs(getCatchDate(lastCatch), getLocationTimeZone(lastCatch))
    : 0;
  return sortNewestFirst(catches.filter(({ caughtAt }) => caughtAt >= startMs));
}

/**
 * Returns the day that begins at `index` of the newest-first `catches`, if one does. Only displayed
 * rows ask, so opening the log does not compute the date of every catch.
 */
export function findDayAtIndex(
  catches: readonly Catch[],
  index: number,
): { date: LocalDate; catchCount: number } | undefined {
  const [previousCatch, firstCatch] = [catches[index - 1], catches[index]];
  if (!firstCatch) return undefined;
  const date = getCatchDate(firstCatch);
  const hasDate = (catchRecord?: Catch) => catchRecord && getCatchDate(catchRecord) === date;
  if (hasDate(previousCatch)) return undefined;

  let catchCount = 1;
  while (hasDate(catches[index + catchCount])) catchCount += 1;
  return { date, catchCount };
}

/** Lists the user's species, most often caught first. */
export function listSpeciesFilterOptions(catches: readonly Catch[]): Option<string>[] {
  return groupBySpecies(catches).map(({ name, items }) => ({
    value: name,
    label: name,
    subtitle: formatCatchCount(items.length),
  }));
}

/** Lists the spots that have a catch. */
export function listSpotFilterOptions(
  catches: readonly Catch[],
  spots: readonly Spot[],
): Option<string>[] {
  const catchesBySpot = groupItems(catches, createSpotFinder(spots));
  return sortSpotsByName([...catchesBySpot.keys()]).map((spot) => ({
    value: spot.id,
    label: spot.name,
    subtitle: formatCatchCount(catchesBySpot.get(spot)?.length ?? 0),
  }));
}
