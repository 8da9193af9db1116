import { groupItems } from '@domain/arrays';
import { DAY_MS } from '@domain/durations';
import { calculateDistanceNm, NM_PER_DEGREE_LAT, type Position } from '@domain/geo';
import { memoizeByIdentity } from '@domain/memoizeByIdentity';
import type { Catch, Spot } from '@domain/records/collections';
import { formatCount } from '@domain/text/numberText';
import { createSearchKey, foldCharacters, normalizeSearchText } from '@domain/text/searchText';
import { getStartOfDayMs, type LocalDate } from '@domain/time/localDates';
import { expandRange, isInRange } from '@domain/time/timeRange';
import { getLocationTimeZone } from '@domain/time/timeZones';
import { sortSpotsByName } from '@/spots/spotList';
import type { Option } from '@/ui/options';
import { findLocationSpot } from './catchSpots';
import { getCatchDate, sortNewestFirst } from './catchTimes';
import { calculatePersonalBests } from './personalBests';
import { getSpeciesKey, groupBySpecies } from './species/speciesNames';

const PAGE_SIZE = 200;

export const NEARBY_RADIUS_NM = 1;

/** Includes both dates. */
export type DateRange = { startDate: LocalDate; endDate: LocalDate };

export type CatchFilter = {
  query?: string;
  dates?: DateRange;
  species?: string;
  spotId?: string;
  isPersonalBest?: boolean;
};

export function formatCatchCount(count: number): string {
  return formatCount(count, 'catch', 'catches');
}

function getCatchYear(catchRecord: Catch): string {
  return getCatchDate(catchRecord).slice(0, 4);
}

function getSeasonDates(year: string): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** Returns the year of a range that is one whole season. */
export function getSeasonYear({ startDate, endDate }: DateRange): string | undefined {
  const year = startDate.slice(0, 4);
  const season = getSeasonDates(year);
  return startDate === season.startDate && endDate === season.endDate ? year : undefined;
}

/** Lists the calendar years that have a catch, latest first. */
export function listSeasons(catches: readonly Catch[]) {
  return [...groupItems(catches, getCatchYear)]
    .map(([year, items]) => ({ year, dates: getSeasonDates(year), catchCount: items.length }))
    .sort((first, second) => Number(second.year) - Number(first.year));
}

/** Returns the season of the newest catch. */
export function findLatestSeason(catches: readonly Catch[]): DateRange | undefined {
  if (catches.length === 0) return undefined;
  const newestCatch = catches.reduce((first, second) =>
    second.caughtAt > first.caughtAt ? second : first,
  );
  return getSeasonDates(getCatchYear(newestCatch));
}

function createDateTest({ startDate, endDate }: DateRange) {
  // No zone is a day from UTC, which excludes most of a log before the slower zone lookup.
  const utcRange = { startMs: Date.parse(startDate), endMs: Date.parse(endDate) + DAY_MS };
  const outerRange = expandRange(utcRange, DAY_MS);
  return (catchRecord: Catch): boolean => {
    if (!isInRange(catchRecord.caughtAt, outerRange)) return false;
    const date = getCatchDate(catchRecord);
    return date >= startDate && date <= endDate;
  };
}

const getCatchSearchKey = memoizeByIdentity(
  ({ species, bait = '', technique = '', notes = '' }: Catch) =>
    foldCharacters(`${getSpeciesKey(species)} ${species} ${bait} ${technique} ${notes}`),
);

const getSpotSearchKey = memoizeByIdentity(({ name }: Spot) => createSearchKey(name));

/**
 * `word` can span spaces and hyphens only from the start of a word, so "bucktail" finds "Buck tail"
 * but "eel" does not find "Free line". A normalized word has no pattern syntax.
 */
function createWordPattern(word: string): RegExp {
  return new RegExp(`${word}|\\b${[...word].join('[ -]?')}`);
}

/** Searches the species and its aliases, the bait, technique and notes, and the spot's name. */
function createQueryTest(query: string, spots: readonly Spot[]) {
  const speciesKey = getSpeciesKey(query);
  const words = normalizeSearchText(query).split(' ');
  const patterns = words.map(createWordPattern);
  const isMatch = (searchKey: string) => patterns.every((pattern) => pattern.test(searchKey));
  const hasSpotWord = spots.some((spot) =>
    words.some((word) => getSpotSearchKey(spot).includes(word)),
  );
  return (catchRecord: Catch): boolean => {
    const searchKey = getCatchSearchKey(catchRecord);
    if (isMatch(searchKey) || getSpeciesKey(catchRecord.species) === speciesKey) return true;
    const spot = hasSpotWord ? findLocationSpot(spots, catchRecord) : undefined;
    return spot !== undefined && isMatch(`${searchKey} ${getSpotSearchKey(spot)}`);
  };
}

/** Returns the catches that match every part of the filter. */
export function filterCatches(
  catches: readonly Catch[],
  { query, dates, species, spotId, isPersonalBest }: CatchFilter,
  spots: readonly Spot[],
): Catch[] {
  const matchesQuery = query && createQueryTest(query, spots);
  const matchesDates = dates && createDateTest(dates);
  const speciesKey = species && getSpeciesKey(species);
  return catches.filter(
    (catchRecord) =>
      (!isPersonalBest || catchRecord.isPersonalBest) &&
      (!spotId || findLocationSpot(spots, catchRecord)?.id === spotId) &&
      (!speciesKey || getSpeciesKey(catchRecord.species) === speciesKey) &&
      (!matchesDates || matchesDates(catchRecord)) &&
      (!matchesQuery || matchesQuery(catchRecord)),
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
  const catchesBySpot = groupItems(catches, (catchRecord) => findLocationSpot(spots, catchRecord));
  return sortSpotsByName([...catchesBySpot.keys()]).map((spot) => ({
    value: spot.id,
    label: spot.name,
    subtitle: formatCatchCount(catchesBySpot.get(spot)?.length ?? 0),
  }));
}

/** Returns the catches within `NEARBY_RADIUS_NM` of `position`, newest first. */
export function findNearbyCatches(catches: readonly Catch[], position: Position): readonly Catch[] {
  // Comparing latitudes excludes most of a log before the slower distance calculation.
  const maxLatDifference = NEARBY_RADIUS_NM / NM_PER_DEGREE_LAT;
  const nearbyCatches = catches.filter(
    ({ lat, lon }) =>
      Math.abs(lat - position.lat) <= maxLatDifference &&
      calculateDistanceNm(position, { lat, lon }) <= NEARBY_RADIUS_NM,
  );
  return sortNewestFirst(nearbyCatches);
}

function countByDisposition(catches: readonly Catch[], disposition: Catch['disposition']): number {
  return catches.filter((catchRecord) => catchRecord.disposition === disposition).length;
}

/** A catch with no disposition is neither kept nor released. The commonest species is first. */
export function calculateCatchTotals(catches: readonly Catch[]) {
  const species = calculatePersonalBests(catches).map((bests) => ({
    name: bests.name,
    catchCount: bests.catches.length,
    keptCount: countByDisposition(bests.catches, 'kept'),
    bestSize: {
      weightLb: bests.bestCatches.weightLb?.weightLb,
      lengthIn: bests.bestCatches.lengthIn?.lengthIn,
    },
  }));
  return {
    dayCount: new Set(catches.map(getCatchDate)).size,
    keptCount: countByDisposition(catches, 'kept'),
    releasedCount: countByDisposition(catches, 'released'),
    species: species.sort((first, second) => second.catchCount - first.catchCount),
  };
}
