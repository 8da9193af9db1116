import { EMPTY_INDEX, MAX_COLOR_INDEX, MIN_COLOR_INDEX } from '@/map/raster/palette';
import type { ValueRange } from '@/ui/charts/chartGeometry';

export type ColorScale = ValueRange & { isLogarithmic?: boolean };

/** Returns the position of `value` on `scale`, clamped to [0, 1]. */
export function getScaleFraction({ min, max, isLogarithmic }: ColorScale, value: number): number {
  if (value <= min) return 0;
  if (value >= max) return 1;
  return isLogarithmic ? Math.log(value / min) / Math.log(max / min) : (value - min) / (max - min);
}

/** Returns the palette index of `value`, unrounded so that it can be interpolated. */
export function getColorIndex(scale: ColorScale, value: number): number {
  if (Number.isNaN(value)) return EMPTY_INDEX;
  return MIN_COLOR_INDEX + getScaleFraction(scale, value) * (MAX_COLOR_INDEX - MIN_COLOR_INDEX);
}
