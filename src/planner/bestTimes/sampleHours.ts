import { calculateDawnDuskIntervals, calculateNightIntervals } from '@domain/astronomy/daylight';
import { calculateSolunarPeriods, type SolunarPeriod } from '@domain/astronomy/solunar';
import type { AstronomyQuery } from '@domain/astronomy/sunMoonEvents';
import type { Station } from '@domain/conditions/stations';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { floorToMultiple } from '@domain/numbers';
import { addDays, getDayRange, type LocalDate } from '@domain/time/localDates';
import { expandRange, getMidpointMs, isInRange, type TimeRange } from '@domain/time/timeRange';
import { getLocationTimeZone } from '@domain/time/timeZones';
import type { MarinePoint } from '@/conditions/calculations/marinePoint';
import { createTidePrediction, type TidePrediction } from '@/conditions/calculations/tides';
import { createWeatherLookup, type Weather } from '@/conditions/calculations/weather';
import { hasFactor, matchPatterns, type LogPattern } from './logPatterns';

/** One clock hour. */
export type SampledHour = TimeRange & {
  /** The worst of the hour. */
  weather: Weather;
  light: 'dawn' | 'day' | 'dusk' | 'night';
  solunarPeriod?: SolunarPeriod['kind'];
  /** Absent around high and low water, on a weak tide, and without a prediction. */
  movingTide?: 'rising' | 'falling';
};

export const WEEK_DAY_COUNT = 7;

/** The tide is moving when its hourly change is at least this fraction of the largest one. */
const MIN_MOVING_TIDE_FRACTION = 0.4;

type SunMoonPeriods = ReturnType<typeof calculatePeriods>;

const REGION_SIZE_DEG = { lat: 2, lon: 30 };

/** Exceeds the largest shift from a region's center. */
const RANGE_MARGIN_MS = 2 * HOUR_MS;

const LUNAR_DAY_MS = DAY_MS + 50 * MINUTE_MS;

const periodsByRegionQuery = new Map<string, SunMoonPeriods>();

function calculatePeriods(query: AstronomyQuery) {
  return {
    solunarPeriods: calculateSolunarPeriods(query),
    dawnDuskIntervals: calculateDawnDuskIntervals(query),
    nightIntervals: calculateNightIntervals(query),
  };
}

function getRegionCenterDeg(position: Position, axis: keyof Position): number {
  const sizeDeg = REGION_SIZE_DEG[axis];
  return floorToMultiple(position[axis], sizeDeg) + sizeDeg / 2;
}

function delayRanges<Range extends TimeRange>(ranges: Range[], delayMs: number): Range[] {
  return ranges.map((range) => ({
    ...range,
    startMs: range.startMs + delayMs,
    endMs: range.endMs + delayMs,
  }));
}

/**
 * The sun and the moon cost more than all the rest of a ranking, so they are calculated once for a
 * region and shifted to each longitude. South of Alaska, the error is under ten minutes.
 */
export function estimateSunMoonPeriods(query: AstronomyQuery): SunMoonPeriods {
  const center = { lat: getRegionCenterDeg(query, 'lat'), lon: getRegionCenterDeg(query, 'lon') };
  const regionQuery = { ...center, ...expandRange(query, RANGE_MARGIN_MS) };
  const cacheKey = JSON.stringify(regionQuery);
  const periods = periodsByRegionQuery.get(cacheKey) ?? calculatePeriods(regionQuery);
  periodsByRegionQuery.set(cacheKey, periods);

  const rotationFraction = (center.lon - query.lon) / 360;
  return {
    solunarPeriods: delayRanges(periods.solunarPeriods, rotationFraction * LUNAR_DAY_MS),
    dawnDuskIntervals: delayRanges(periods.dawnDuskIntervals, rotationFraction * DAY_MS),
    nightIntervals: delayRanges(periods.nightIntervals, rotationFraction * DAY_MS),
  };
}

export function listWeekDates(today: LocalDate): LocalDate[] {
  return Array.from({ length: WEEK_DAY_COUNT }, (_, index) => addDays(today, index));
}

/** Returns the seven local days at `position` that begin with `today`. */
export function createWeekQuery({ lat, lon }: Position, today: LocalDate): AstronomyQuery {
  return { lat, lon, ...getDayRange(today, getLocationTimeZone({ lat, lon }), WEEK_DAY_COUNT) };
}

/** Rankings use only computed tides, so they need no download and agree on every screen. */
export function computeTide(station: Station | undefined, range: TimeRange) {
  return station && createTidePrediction(station, range, () => undefined);
}

function splitIntoHours({ startMs, endMs }: TimeRange): TimeRange[] {
  return Array.from({ length: Math.floor((endMs - startMs) / HOUR_MS) }, (_, index) => ({
    startMs: startMs + index * HOUR_MS,
    endMs: startMs + (index + 1) * HOUR_MS,
  }));
}

function listMovingTides({ getHeightFt }: TidePrediction, ranges: TimeRange[]) {
  const endHeightsFt = ranges.map(({ endMs }) => getHeightFt(endMs) ?? NaN);
  const changesFt = ranges.map(({ startMs }, index) => {
    const startHeightFt = endHeightsFt[index - 1] ?? getHeightFt(startMs) ?? NaN;
    return endHeightsFt[index]! - startHeightFt;
  });
  const maxChangeFt = Math.max(0, ...changesFt.filter(Number.isFinite).map(Math.abs));
  const thresholdFt = maxChangeFt * MIN_MOVING_TIDE_FRACTION;
  return changesFt.map((changeFt): SampledHour['movingTide'] => {
    if (changeFt > thresholdFt) return 'rising';
    return changeFt < -thresholdFt ? 'falling' : undefined;
  });
}

/** Samples every hour of the query's range. An hour is in a period if its midpoint is. */
export function sampleHours(
  query: AstronomyQuery,
  point: MarinePoint,
  prediction: TidePrediction | undefined,
): SampledHour[] {
  const ranges = splitIntoHours(query);
  const findWorstWeather = createWeatherLookup(query, point);
  const movingTides = prediction ? listMovingTides(prediction, ranges) : [];
  const { solunarPeriods, dawnDuskIntervals, nightIntervals } = estimateSunMoonPeriods(query);

  return ranges.map((range, index) => {
    const midpointMs = getMidpointMs(range);
    const containsHour = (period: TimeRange) => isInRange(midpointMs, period);
    const dayOrNight = nightIntervals.some(containsHour) ? 'night' : 'day';
    return {
      startMs: range.startMs,
      endMs: range.endMs,
      weather: findWorstWeather(range),
      light: dawnDuskIntervals.find(containsHour)?.kind ?? dayOrNight,
      solunarPeriod: solunarPeriods.find(containsHour)?.kind,
      movingTide: movingTides[index],
    };
  });
}

/** A tide pattern in the log replaces the general preference for a moving tide. */
export function sampleWeek(
  query: AstronomyQuery,
  point: MarinePoint,
  prediction: TidePrediction | undefined,
  logPatterns: readonly LogPattern[],
) {
  const hours = sampleHours(query, point, hasFactor(logPatterns, 'tide') ? undefined : prediction);
  const patterns = matchPatterns(logPatterns, hours, prediction, getLocationTimeZone(query));
  return { hours, patterns };
}
