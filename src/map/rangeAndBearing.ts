import { magvar } from 'magvar';
import {
  calculateBearingDeg,
  calculateDistanceNm,
  type Position,
  type TimedPosition,
} from '@domain/geo';
import { memoizeByIdentity } from '@domain/memoizeByIdentity';
import { formatQuantity, type UnitSystem } from '@domain/units';

// A shorter range rounds to zero, and its bearing is mostly GPS noise.
const MIN_RANGE_NM = 0.05;

/** East is positive. Memoized, because every row of a list asks for the same fix. */
export const getMagneticVariationDeg = memoizeByIdentity(({ lat, lon, timeMs }: TimedPosition) =>
  magvar(lat, lon, 0, new Date(timeMs)),
);

/** Formats `trueDeg` as a compass reads it, such as "045°". */
export function formatMagneticDegrees(trueDeg: number, variationDeg: number): string {
  const magneticDeg = Math.round(trueDeg - variationDeg + 360) % 360;
  return `${String(magneticDeg).padStart(3, '0')}°`;
}

/** Returns text such as "3.2 nm · 045°M". */
export function formatRangeAndBearing(
  from: Position,
  to: Position,
  variationDeg: number,
  units: UnitSystem,
): string {
  const rangeNm = calculateDistanceNm(from, to);
  if (rangeNm < MIN_RANGE_NM) return 'At your position';

  const bearingText = formatMagneticDegrees(calculateBearingDeg(from, to), variationDeg);
  return `${formatQuantity('distance', rangeNm, units)} · ${bearingText}M`;
}
