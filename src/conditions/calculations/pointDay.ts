import { calculateNightIntervals } from '@domain/astronomy/daylight';
import { calculateMoonPhase, getMoonPhaseName } from '@domain/astronomy/moonPhase';
import { calculateSolunarPeriods, calculateSolunarRating } from '@domain/astronomy/solunar';
import {
  calculateSunMoonEvents,
  calculateTwilightEvents,
  type AstronomyQuery,
} from '@domain/astronomy/sunMoonEvents';
import { isShelteredWater } from '@domain/coastline/exposure';
import type { Tile } from '@domain/conditions/payloads';
import type { NearbyStation } from '@domain/conditions/stations';
import { sampleVelocity } from '@domain/conditions/tileSampling';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { getDayRange, getTimeOfDayMs, type LocalDate } from '@domain/time/localDates';
import { getMidpointMs, type TimeRange } from '@domain/time/timeRange';
import type { CurrentPrediction } from './currents';
import type { LocationTime } from './locationTime';
import type { MarinePoint } from './marinePoint';
import type { TidePrediction } from './tides';

export type Almanac = ReturnType<typeof calculateAlmanac>;

/** The sources of everything that varies during one local day at one position. */
export type PointDay = {
  position: Position;
  date: LocalDate;
  range: TimeRange;
  timeZone: string;
  point: MarinePoint;
  tideStation?: NearbyStation;
  tide?: TidePrediction;
  currentStation?: NearbyStation;
  tidalCurrent?: CurrentPrediction;
  /** The tile of the map's Currents layer. Loaded only if `needsSurfaceCurrent`. */
  currentsTile?: Tile;
};

/** Today's curve starts this long ago, to show where the tide has come from. */
const TIDE_HISTORY_MS = 6 * HOUR_MS;
const TIDE_CURVE_DAY_COUNT = 2;

export function calculateAlmanac(day: AstronomyQuery) {
  const solunarPeriods = calculateSolunarPeriods(day);
  return {
    events: [...calculateSunMoonEvents(day), ...calculateTwilightEvents(day)],
    nights: calculateNightIntervals(day),
    moon: { name: getMoonPhaseName(day), ...calculateMoonPhase(getMidpointMs(day)) },
    solunarRating: calculateSolunarRating(day, solunarPeriods),
    solunarPeriods,
  };
}

/** Returns the 48 hours of the tide curve of `date`, which start on a local hour. */
export function getTideCurveRange(date: LocalDate, time: LocationTime): TimeRange {
  if (date !== time.today) return getDayRange(date, time.timeZone, TIDE_CURVE_DAY_COUNT);
  const hourStartMs = time.nowMs - (getTimeOfDayMs(time.nowMs, time.timeZone) % HOUR_MS);
  const startMs = hourStartMs - TIDE_HISTORY_MS;
  return { startMs, endMs: startMs + TIDE_CURVE_DAY_COUNT * DAY_MS };
}

/** The timeline prefers a station's current, and the ocean model has none in sheltered water. */
export function needsSurfaceCurrent(position: Position, currentStation?: NearbyStation): boolean {
  return !currentStation && !isShelteredWater(position);
}

/** Returns undefined in water that the ocean model lacks, and outside its time range. */
export function sampleSurfaceCurrent({ currentsTile, position }: PointDay, timeMs?: number) {
  return currentsTile && sampleVelocity(currentsTile, 'current', position, timeMs);
}
