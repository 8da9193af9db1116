import { formatNumber } from '@domain/text/numberText';
import { convertToDisplay, getUnitSymbol, type UnitSystem } from '@domain/units';
import { calculateTicks } from '@/ui/charts/chartGeometry';
import { getScaleFraction, type ColorScale } from './colorScale';
import type { OceanLayer } from './oceanLayers';

/** `fraction` is the label's position along the color bar. */
type LegendTick = { label: string; fraction: number };

const MAX_INTERVAL_COUNT = 6;
const LOGARITHMIC_TICKS = [0.1, 0.3, 1, 3, 10];

export function getLayerUnit({ unit }: OceanLayer, units: UnitSystem): string {
  return 'symbol' in unit ? unit.symbol : getUnitSymbol(unit.quantity, units);
}

function listTickValues({ min, max, isLogarithmic }: ColorScale): number[] {
  const values = isLogarithmic
    ? LOGARITHMIC_TICKS
    : calculateTicks({ min, max }, MAX_INTERVAL_COUNT);
  return values.filter((value) => value >= min && value <= max);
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
