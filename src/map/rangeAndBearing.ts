import { calculateBearingDeg, calculateDistanceNm, type Position } from '@domain/geo';
import { formatQuantity, type UnitSystem } from '@domain/units';

// A shorter range rounds to zero, and its bearing is mostly GPS noise.
const MIN_RANGE_NM = 0.05;

/** Returns text such as "3.2 nm · 045°T". */
export function formatRangeAndBearing(from: Position, to: Position, units: UnitSystem): string {
  const rangeNm = calculateDistanceNm(from, to);
  if (rangeNm < MIN_RANGE_NM) return 'At your position';

  const bearingText = String(Math.round(calculateBearingDeg(from, to)) % 360).padStart(3, '0');
  return `${formatQuantity('distance', rangeNm, units)} · ${bearingText}°T`;
}
