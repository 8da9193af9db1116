import { joinText } from '@domain/text/joinText';
import { formatNumber } from '@domain/text/numberText';
import { formatQuantity, type UnitSystem } from '@domain/units';
import { formatWindReading } from '@/conditions/calculations/conditionsText';
import { LIMITED_VARIABLES, type Limits } from '@/conditions/calculations/limits';
import type { Weather } from '@/conditions/calculations/weather';

export const UNCHECKED_ADVISORIES_TEXT = 'Advisories not checked';

/** Returns text such as "NE 12 kt". */
export function formatSustainedWind({ windKt, windFromDeg }: Weather, units: UnitSystem): string {
  return formatWindReading({ windKt, windFromDeg }, units);
}

/** Returns text such as "2.1 ft at 6 s" or "sheltered, 4.0 ft outside". */
export function formatWaves(weather: Weather, units: UnitSystem): string {
  const { waveHeightFt, wavePeriodS, isSheltered } = weather;
  const height = formatQuantity('height', waveHeightFt, units);
  if (waveHeightFt === undefined) return isSheltered ? 'sheltered' : height;
  if (isSheltered) return `sheltered, ${height} outside`;
  return wavePeriodS === undefined ? height : `${height} at ${formatNumber(wavePeriodS)} s`;
}

/** Returns text such as "NE 12 kt, gusts 16 · 2.1 ft", with only the values that were judged. */
export function formatWindAndWaves(weather: Weather, units: UnitSystem): string {
  const { windKt, waveHeightFt, isSheltered } = weather;
  return joinText([
    windKt !== undefined && formatWindReading(weather, units),
    waveHeightFt !== undefined && !isSheltered && formatQuantity('height', waveHeightFt, units),
  ]);
}

/** Says where wind or waves from `fromDeg` meet a boat on `headingDeg`, by thirds of each side. */
export function formatRelativeDirection(fromDeg?: number, headingDeg?: number): string | undefined {
  if (fromDeg === undefined || headingDeg === undefined) return undefined;
  const angleOffBowDeg = Math.abs(((fromDeg - headingDeg + 540) % 360) - 180);
  if (angleOffBowDeg <= 60) return 'on the bow';
  return angleOffBowDeg < 120 ? 'on the beam' : 'on the stern';
}

/** Returns text such as "wind 15 kt, gusts 20 kt, waves 3.0 ft". */
export function formatLimits(limits: Limits, units: UnitSystem): string {
  return LIMITED_VARIABLES.map(
    ({ label, quantity, limitName }) =>
      `${label.toLowerCase()} ${formatQuantity(quantity, limits[limitName], units)}`,
  ).join(', ');
}
