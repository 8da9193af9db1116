import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import {
  calculateBearingDeg,
  calculateDistanceNm,
  METERS_PER_NM,
  RADIANS_PER_DEGREE,
  type Position,
  type TimedPosition,
} from '@domain/geo';
import { formatNumber, MISSING_VALUE } from '@domain/text/numberText';
import { formatAge } from '@domain/time/timeText';
import { convertToDisplay, getUnitSymbol, METERS_PER_FOOT, type UnitSystem } from '@domain/units';
import { formatMagneticDegrees, getMagneticVariationDeg } from '@/map/rangeAndBearing';
import type { LocationFix } from '@/services/location';

// At a lower speed, a receiver's course is mostly noise.
const MIN_SPEED_KT = 0.5;
const MAX_SHORT_RANGE_FT = 1000;

export type ReadingParts = { value: string; unit?: string };

export const MISSING_READING: ReadingParts = { value: MISSING_VALUE };

/** Returns degrees true, or undefined if the boat is too slow to have a course. */
export function getCourseDeg({ speedKt = 0, courseDeg }: LocationFix): number | undefined {
  return speedKt >= MIN_SPEED_KT ? courseDeg : undefined;
}

/** Uses the speed toward `destination`. Undefined if the boat would not arrive within a day. */
export function estimateTimeToGoMs(fix: LocationFix, destination: Position): number | undefined {
  const { speedKt = 0, courseDeg } = fix;
  if (courseDeg === undefined) return undefined;
  const offCourseRad = (calculateBearingDeg(fix, destination) - courseDeg) * RADIANS_PER_DEGREE;
  const closingSpeedKt = speedKt * Math.cos(offCourseRad);
  const durationMs = (calculateDistanceNm(fix, destination) / closingSpeedKt) * HOUR_MS;
  return closingSpeedKt >= MIN_SPEED_KT && durationMs < DAY_MS ? durationMs : undefined;
}

/** Formats `trueDeg` as a compass at `origin` reads it, such as "045°" and "M". */
export function formatMagneticParts(
  trueDeg: number | undefined,
  origin: TimedPosition,
): ReadingParts {
  if (trueDeg === undefined) return MISSING_READING;
  return { value: formatMagneticDegrees(trueDeg, getMagneticVariationDeg(origin)), unit: 'M' };
}

/** A short range is in feet or meters. The others have three significant digits or more. */
export function formatRangeParts(rangeNm: number, units: UnitSystem): ReadingParts {
  const rangeFt = (rangeNm * METERS_PER_NM) / METERS_PER_FOOT;
  if (rangeFt < MAX_SHORT_RANGE_FT) {
    const value = formatNumber(convertToDisplay('height', rangeFt, units), 0);
    return { value, unit: getUnitSymbol('height', units) };
  }
  const range = convertToDisplay('distance', rangeNm, units);
  const digitCount = range < 10 ? 2 : range < 100 ? 1 : 0;
  return {
    value: formatNumber(range, digitCount, digitCount),
    unit: getUnitSymbol('distance', units),
  };
}

export function formatReading({ value, unit }: ReadingParts): string {
  return unit ? `${value} ${unit}` : value;
}

/** Like `formatAge`, but counts the seconds of the first minute. */
export function formatFixAge(timeMs: number, nowMs: number): string {
  const ageMs = Math.max(0, nowMs - timeMs);
  return ageMs < MINUTE_MS ? `${Math.floor(ageMs / SECOND_MS)} s ago` : formatAge(timeMs, nowMs);
}
