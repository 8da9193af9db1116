import type { CurrentEvent } from '@domain/conditions/payloads';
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
import type { ForecastStep } from './forecast';
import type { MarinePoint } from './marinePoint';

const UPPERCASE_WORD_PATTERN = /^([AP]M|([ACEHMPS]|AK|CH)[SD]T|UTC)$/;

export function formatDirection(directionDeg?: number): string | undefined {
  return directionDeg === undefined ? undefined : formatCompassPoint(directionDeg);
}

/** Returns text such as "SW, 6 s". */
export function formatWaveDetail(fromDeg?: number, periodS?: number): string {
  const period = periodS !== undefined && `${formatNumber(periodS)} s`;
  return joinText([formatDirection(fromDeg), period], ', ');
}

/** Says how far away the waves are sampled, if not at the point itself. */
export function formatWaveDistanceNote(
  { waves }: MarinePoint,
  units: UnitSystem,
): string | undefined {
  if (!waves || waves.distanceNm === 0) return undefined;
  return `Waves are for open water ${formatQuantity('distance', waves.distanceNm, units)} away`;
}

export function formatGusts(gustKt: number | undefined, units: UnitSystem): string | undefined {
  if (gustKt === undefined) return undefined;
  return `gusts ${formatQuantityParts('windSpeed', gustKt, units).value}`;
}

/** Returns text such as "NE 14 kt, gusts 18". */
export function formatWindReading(
  { windKt, windFromDeg, gustKt }: Pick<ForecastStep, 'windKt' | 'windFromDeg' | 'gustKt'>,
  units: UnitSystem,
): string {
  const speed = formatQuantity('windSpeed', windKt, units);
  const sustainedWind = joinText([formatDirection(windFromDeg), speed], ' ');
  return joinText([sustainedWind, formatGusts(gustKt, units)], ', ');
}

/** Returns "Slack", or text such as "1.2 kt ebb toward SW". A model's current has no `kind`. */
export function formatCurrent(
  { kind, speedKt, towardDeg }: Partial<CurrentEvent>,
  units: UnitSystem,
): string {
  if (kind === 'slack') return 'Slack';
  const direction = towardDeg !== undefined && `toward ${formatCompassPoint(towardDeg)}`;
  return joinText([formatQuantity('speed', speedKt, units), kind, direction], ' ');
}

/** Returns text such as "NOAA GFS, issued 5 h ago". */
export function formatSource(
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
