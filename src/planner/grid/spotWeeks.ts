import { groupItems } from '@domain/arrays';
import type { TideExtreme } from '@domain/conditions/payloads';
import type { Position } from '@domain/geo';
import { memoizeByIdentity } from '@domain/memoizeByIdentity';
import type { Steps } from '@domain/steps';
import { getDayRange, getLocalDate, type LocalDate } from '@domain/time/localDates';
import { getMidpointMs, type TimeRange } from '@domain/time/timeRange';
import { formatWeekday } from '@domain/time/timeText';
import { getLocationTimeZone } from '@domain/time/timeZones';
import type { EntryLookup } from '@/conditions/cache/conditionsState';
import type { LimitStatus, Limits } from '@/conditions/calculations/limits';
import { locateMarinePoint } from '@/conditions/calculations/marinePoint';
import { selectTideStation } from '@/conditions/calculations/nearbyStations';
import type { TidePrediction } from '@/conditions/calculations/tides';
import { combineWorstWeather, type Weather } from '@/conditions/calculations/weather';
import {
  assessHours,
  groupByDay,
  listSummaryHours,
  type AssessedDay,
} from '../bestTimes/assessHours';
import type { LogPattern } from '../bestTimes/logPatterns';
import { rankWindows } from '../bestTimes/rankWindows';
import { computeTide, createWeekQuery, listWeekDates, sampleWeek } from '../bestTimes/sampleHours';
import { formatExclusion } from '../bestTimes/windowText';
import { findSiteAdvisories } from '../forecast/assessment';
import { getPlanVisit } from '../planTime';

/** A saved spot, or with no `id` the center of the map. */
export type GridSpot = Position & { id?: string; name: string; tideStationId?: string };

/** A `caution` day has thunder or fog, or is within the limits only in part. */
export type DayStatus = LimitStatus | 'caution';

type DaySummary = {
  status: DayStatus;
  /** The worst of the hours of `listSummaryHours`. */
  weather: Weather;
  /** The first window that Best Times gives for the day. Absent on a day that is ruled out. */
  window?: TimeRange;
  /** Why the day is ruled out. */
  exclusionText?: string;
};

/** `summary` is absent once the day's last hour has begun. */
export type SpotDay = { date: LocalDate; summary?: DaySummary; tide?: TideExtreme };

export type SpotWeek = {
  days: SpotDay[];
  timeZone: string;
  isLand: boolean;
  areAdvisoriesKnown: boolean;
};

type Criteria = {
  getEntry: EntryLookup;
  limits: Limits;
  logPatterns: readonly LogPattern[];
  today: LocalDate;
  nowMs: number;
};

const MAX_PAGE_DAY_COUNT = 4;

const STATUSES_BY_PRECEDENCE = ['advisory', 'overLimit', 'noForecast'] as const;

const getTideChoice = memoizeByIdentity((spot: GridSpot) => ({
  station: selectTideStation(spot, spot.tideStationId),
}));

function summarizeDay(
  day: AssessedDay,
  window: TimeRange | undefined,
  limits: Limits,
): DaySummary | undefined {
  const hours = listSummaryHours(day);
  if (hours.length === 0) return undefined;
  const findHour = (status: LimitStatus) => hours.find((hour) => hour.status === status);
  const weather = hours.map((hour) => hour.weather).reduce(combineWorstWeather);

  const worstStatus = STATUSES_BY_PRECEDENCE.find(findHour);
  if (!worstStatus) {
    const hasHazard = weather.isThunderPossible || weather.isFogPossible;
    return { status: hasHazard ? 'caution' : 'withinLimits', weather, window };
  }
  if (window && findHour('withinLimits')) return { status: 'caution', weather, window };
  const exclusionText = formatExclusion({ status: worstStatus, weather }, limits);
  return { status: worstStatus, weather, exclusionText };
}

function findNearestExtreme(extremes: TideExtreme[], timeMs: number): TideExtreme | undefined {
  const getIntervalMs = (extreme: TideExtreme) => Math.abs(extreme.timeMs - timeMs);
  return [...extremes].sort((first, second) => getIntervalMs(first) - getIntervalMs(second))[0];
}

function calculateSpotWeek(
  spot: GridSpot,
  tide: TidePrediction | undefined,
  { getEntry, limits, logPatterns, today, nowMs }: Criteria,
): SpotWeek {
  const timeZone = getLocationTimeZone(spot);
  const point = locateMarinePoint(spot, getEntry);
  const { advisories, areAdvisoriesKnown } = findSiteAdvisories(spot, getEntry, nowMs);
  const sample = sampleWeek(createWeekQuery(spot, today), point, tide, logPatterns);
  const hours = assessHours(sample.hours, { limits, advisoryRanges: advisories, nowMs });
  const extremesByDate = groupItems(tide?.extremes ?? [], ({ timeMs }) =>
    getLocalDate(timeMs, timeZone),
  );

  const days = groupByDay(hours, timeZone).map((day) => {
    const { date } = day;
    const summary = summarizeDay(day, rankWindows(day.hours, limits, sample.patterns)[0], limits);
    const midpointMs = getMidpointMs(summary?.window ?? getDayRange(date, timeZone));
    return { date, summary, tide: findNearestExtreme(extremesByDate.get(date) ?? [], midpointMs) };
  });
  return { days, timeZone, isLand: point.surface === 'land', areAdvisoriesKnown };
}

/** The results are keyed by spot id. */
export function* calculateSpotWeeks(
  spots: readonly GridSpot[],
  criteria: Criteria,
): Steps<Map<GridSpot['id'], SpotWeek>> {
  const weeks = new Map<GridSpot['id'], SpotWeek>();
  for (const [index, spot] of spots.entries()) {
    // These are separate steps, because each can be the first to load bundled data.
    const { station } = getTideChoice(spot);
    yield index / spots.length;
    const tide = computeTide(station, createWeekQuery(spot, criteria.today));
    yield index / spots.length;
    weeks.set(spot.id, calculateSpotWeek(spot, tide, criteria));
    yield (index + 1) / spots.length;
  }
  return weeks;
}

/**
 * Splits the week into two pages, with Saturday and Sunday on the same one. `today` is omitted after
 * sunset at the westernmost of `spots`, which must not be empty.
 */
export function listDatePages(
  spots: readonly Position[],
  today: LocalDate,
  nowMs: number,
): LocalDate[][] {
  const westernmostSpot = spots.reduce((first, second) =>
    second.lon < first.lon ? second : first,
  );
  const sunsetMs = getPlanVisit({ date: today }, westernmostSpot).endMs;
  const dates = listWeekDates(today).slice(nowMs < sunsetMs ? 0 : 1);
  const splitsWeekend = formatWeekday(dates[MAX_PAGE_DAY_COUNT]!) === 'Sun';
  const firstPageLength = splitsWeekend ? MAX_PAGE_DAY_COUNT - 1 : MAX_PAGE_DAY_COUNT;
  return [dates.slice(0, firstPageLength), dates.slice(firstPageLength)];
}
