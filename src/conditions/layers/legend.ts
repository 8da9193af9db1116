import { formatNumber } from '@domain/numberText';
import { convertToDisplay, getUnitSymbol, type UnitSystem } from '@domain/units';
import { calculateTicks } from '@/ui/charts/chartGeometry';
import { getScaleFraction, type ColorScale } from './colorScale';
import type { OceanLayer } from './oceanLayers';

/** `fraction` is the label's position along the color bar. */
export type LegendTick = { label: string; fraction: number };

const MIN_ROUND_TICK_COUNT = 3;

export function getLayerUnit({ unit }: OceanLayer, units: UnitSystem): string {
  return 'symbol' in unit ? unit.symbol : getUnitSymbol(unit.quantity, units);
}

function listTickValues({ min, max, isLogarithmic }: ColorScale): number[] {
  const candidates = isLogarithmic ? [0.1, 0.3, 1, 3, 10] : calculateTicks({ min, max });
  const roundValues = candidates.filter((value) => value >= min && value <= max);
  return roundValues.length >= MIN_ROUND_TICK_COUNT ? roundValues : [min, (min + max) / 2, max];
}

/** Labels `scale` at values that are round in `units`. */
export function listLegendTicks(
  { unit }: OceanLayer,
  scale: ColorScale,
  units: UnitSystem,
): LegendTick[] {
  // Rounding removes the conversion error, which could drop the label at a limit.
  const convertLimit = (limit: number) =>
    'symbol' in unit ? limit : Number(convertToDisplay(unit.quantity, limit, units).toFixed(3));
  const displayScale = { ...scale, min: convertLimit(scale.min), max: convertLimit(scale.max) };
  return listTickValues(displayScale).map((value) => ({
    label: formatNumber(value, 2),
    fraction: getScaleFraction(displayScale, value),
  }));
}
