import { roundToDigits } from '@domain/numbers';
import { formatNumber } from '@domain/text/numberText';
import { convertToDisplay, formatQuantity, getUnitSymbol, type UnitSystem } from '@domain/units';
import { calculateTicks, type ValueRange } from '@/ui/charts/chartGeometry';
import type { OceanLayer } from './layerTypes';
import { getScaleFraction, type ColorScale } from './palettes';

/** `fraction` is the label's position along the color bar. */
type LegendTick = { label: string; fraction: number; isClippedEnd?: boolean };

const MAX_INTERVAL_COUNT = 6;
const MAX_LOGARITHMIC_CHARACTER_COUNT = 20;

// From the most labels per power of ten to the fewest.
const LOGARITHMIC_SERIES = [[1, 1.5, 2, 3, 5, 7], [1, 2, 5], [1, 3], [1]];
const POWERS_OF_TEN = [0.01, 0.1, 1, 10, 100, 1000, 10_000];

// The part of the bar that the label of a clipped end keeps clear.
const CLIPPED_END_FRACTION = 0.22;

export function getLayerUnit({ unit }: OceanLayer, units: UnitSystem): string {
  return 'symbol' in unit ? unit.symbol : getUnitSymbol(unit.quantity, units);
}

export function formatLayerValue({ unit }: OceanLayer, value: number, units: UnitSystem): string {
  if ('quantity' in unit) return formatQuantity(unit.quantity, value, units);
  return `${formatNumber(value, 2)} ${unit.symbol}`;
}

function listTickValues({ min, max, isLogarithmic }: ColorScale): number[] {
  const isOnScale = (value: number) => value >= min && value <= max;
  if (!isLogarithmic) return calculateTicks({ min, max }, MAX_INTERVAL_COUNT).filter(isOnScale);
  const candidates = LOGARITHMIC_SERIES.map((factors) =>
    POWERS_OF_TEN.flatMap((power) => factors.map((factor) => roundToDigits(factor * power, 3))),
  ).map((values) => values.filter(isOnScale));
  const fitsBar = (values: number[]) => values.join().length <= MAX_LOGARITHMIC_CHARACTER_COUNT;
  return candidates.find(fitsBar) ?? candidates.at(-1)!;
}

/**
 * Labels `scale` at values that are round in `units`. An end that `visibleRange` exceeds reads
 * "≤68" or "≥72", because its color also stands for the values beyond it.
 */
export function listLegendTicks(
  { unit }: OceanLayer,
  scale: ColorScale,
  units: UnitSystem,
  visibleRange: ValueRange = scale,
): LegendTick[] {
  // Rounding removes the conversion error, which could drop the label at a limit.
  const convertValue = (value: number) =>
    roundToDigits('symbol' in unit ? value : convertToDisplay(unit.quantity, value, units), 3);
  const displayScale = { ...scale, min: convertValue(scale.min), max: convertValue(scale.max) };
  const formatLimit = (limit: number) => formatNumber(Number(limit.toPrecision(3)), 2);

  const ends: LegendTick[] = [];
  if (convertValue(visibleRange.min) < displayScale.min) {
    ends.push({ label: `≤${formatLimit(displayScale.min)}`, fraction: 0, isClippedEnd: true });
  }
  if (convertValue(visibleRange.max) > displayScale.max) {
    ends.push({ label: `≥${formatLimit(displayScale.max)}`, fraction: 1, isClippedEnd: true });
  }
  const ticks = listTickValues(displayScale)
    .map((value) => ({
      label: formatNumber(value, 2),
      fraction: getScaleFraction(displayScale, value),
    }))
    .filter(({ fraction }) =>
      ends.every((end) => Math.abs(fraction - end.fraction) > CLIPPED_END_FRACTION),
    );
  return [...ticks, ...ends].sort((first, second) => first.fraction - second.fraction);
}
