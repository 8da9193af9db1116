import { calculateDawnDuskIntervals, calculateNightIntervals } from '@domain/astronomy/daylight';
import { calculateSolunarPeriods } from '@domain/astronomy/solunar';
import type { AstronomyQuery } from '@domain/astronomy/sunMoonEvents';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { floorToMultiple } from '@domain/numbers';
import { expandRange, type TimeRange } from '@domain/time/timeRange';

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
