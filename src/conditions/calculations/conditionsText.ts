import { joinText } from '@domain/text/joinText';
import { formatNumber } from '@domain/text/numberText';
import { formatAge } from '@domain/time/timeText';
import {
  convertToDisplay,
  formatCompassPoint,
  formatQuantity,
  formatQuantityParts,
  getUnitSymbol,
  type Quantity,
  type UnitSystem,
} from '@domain/units';
import type { ConditionsEntry } from '../cache/conditionsState';
import type { MarinePoint } from './marinePoint';

const UPPERCASE_WORD_PATTERN = /^([AP]M|([ACEHMPS]|AK|CH)[SD]T|UTC)$/;

export function describeDirection(directionDeg?: number): string | undefined {
  return directionDeg === undefined ? undefined : formatCompassPoint(directionDeg);
}

/** Returns text such as "SW, 6 s". */
export function describeWaves(fromDeg?: number, periodS?: number): string {
  const period = periodS !== undefined && `${formatNumber(periodS)} s`;
  return joinText([describeDirection(fromDeg), period], ', ');
}

/** Says how far away the waves are sampled, if not at the point itself. */
export function describeWaveCell({ waves }: MarinePoint, units: UnitSystem): string | undefined {
  if (!waves || waves.distanceNm === 0) return undefined;
  return `Waves are for open water ${formatQuantity('distance', waves.distanceNm, units)} away`;
}

export function describeGusts(gustKt: number | undefined, units: UnitSystem): string | undefined {
  if (gustKt === undefined) return undefined;
  return `gusts ${formatQuantityParts('windSpeed', gustKt, units).value}`;
}

/** Returns text such as "NE, gusts 18". */
export function describeWind(
  fromDeg: number | undefined,
  gustKt: number | undefined,
  units: UnitSystem,
): string {
  return joinText([describeDirection(fromDeg), describeGusts(gustKt, units)], ', ');
}

/** Returns text such as "NOAA GFS, issued 5 h ago". */
export function describeSource(
  entry: ConditionsEntry | undefined,
  verb: 'issued' | 'imaged',
  nowMs: number,
): string | undefined {
  return entry && `${entry.source}, ${verb} ${formatAge(entry.issuedAt, nowMs)}`;
}

/** Converts uppercase forecast text. "AM", "PM" and time zone abbreviations stay uppercase. */
export function formatTitleCase(text: string): string {
  return text.replace(/[A-Z']+/g, (word) =>
    UPPERCASE_WORD_PATTERN.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

/** Has no decimals, for an estimate. */
export function formatRoundedQuantity(
  quantity: Quantity,
  value: number,
  units: UnitSystem,
): string {
  return `${formatNumber(convertToDisplay(quantity, value, units))} ${getUnitSymbol(quantity, units)}`;
}

/** Returns an air temperature such as "74°", for a narrow column. */
export function formatDegrees(temperatureF: number | undefined, units: UnitSystem): string {
  const { value, unit } = formatQuantityParts('airTemperature', temperatureF, units);
  return unit ? `${value}°` : value;
}
