import { HOUR_MS, MINUTE_MS } from '../durations';
import {
  createRangeAround,
  expandRange,
  getMidpointMs,
  isInRange,
  doRangesOverlap,
  type TimeRange,
} from '../time/timeRange';
import { calculateMoonPhase, SYNODIC_MONTH_DAYS } from './moonPhase';
import { calculateMoonEvents, calculateSunEvents, type AstronomyQuery } from './sunMoonEvents';

/** A major period is centered on a lunar transit, a minor period on moonrise or moonset. */
export type SolunarPeriod = TimeRange & { kind: 'major' | 'minor' };

export const MAX_SOLUNAR_RATING = 4;

const PERIOD_RADII_MS = { major: HOUR_MS, minor: 30 * MINUTE_MS };

/** A day gains one point for each of these distances within which a new or full moon lies. */
const PHASE_THRESHOLDS_DAYS = [1.25, 2.75, 4.25];

/** Returns the periods that overlap the query's range, unclipped and in ascending order. */
export function calculateSolunarPeriods(query: AstronomyQuery): SolunarPeriod[] {
  return calculateMoonEvents({ ...query, ...expandRange(query, PERIOD_RADII_MS.major) })
    .map((event): SolunarPeriod => {
      const kind = event.kind === 'moonrise' || event.kind === 'moonset' ? 'minor' : 'major';
      return { kind, ...createRangeAround(event.timeMs, PERIOD_RADII_MS[kind]) };
    })
    .filter((period) => doRangesOverlap(period, query));
}

function countPhasePoints(timeMs: number): number {
  const halfCycleFraction = calculateMoonPhase(timeMs).cycleFraction % 0.5;
  const distanceDays = Math.min(halfCycleFraction, 0.5 - halfCycleFraction) * SYNODIC_MONTH_DAYS;
  return PHASE_THRESHOLDS_DAYS.filter((thresholdDays) => distanceDays <= thresholdDays).length;
}

function hasMajorPeriodAtSunEvent(day: AstronomyQuery, periods: SolunarPeriod[]): boolean {
  const sunEvents = calculateSunEvents(day);
  return periods.some(
    (period) =>
      period.kind === 'major' && sunEvents.some(({ timeMs }) => isInRange(timeMs, period)),
  );
}

/**
 * Rates one local day from 1 to 4: up to three points for the nearness of a new or full moon, and
 * one when a major period contains sunrise or sunset.
 */
export function calculateSolunarRating(
  day: AstronomyQuery,
  periods = calculateSolunarPeriods(day),
): number {
  const phasePoints = countPhasePoints(getMidpointMs(day));
  const overlapPoints = hasMajorPeriodAtSunEvent(day, periods) ? 1 : 0;
  return Math.min(1 + phasePoints + overlapPoints, MAX_SOLUNAR_RATING);
}
