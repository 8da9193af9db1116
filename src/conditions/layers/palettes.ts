import {
  EMPTY_INDEX,
  MAX_COLOR_INDEX,
  MIN_COLOR_INDEX,
  parseHexColor,
  type ColorRamp,
  type Rgb,
} from '@/map/raster/palette';
import type { ValueRange } from '@/ui/charts/chartGeometry';
import type { ThemeMode } from '@/ui/theme';

export type ColorScale = ValueRange & { isLogarithmic?: boolean };

/** Each is a list of hex colors, separated by spaces. Without `dusk`, dusk dims the day's colors. */
export type LayerColors = { day: string; dusk?: string; night: string };

/** Colors of lines and labels: `light` is for dark water, and `dark` for light water. */
export const LINE_COLORS: Record<ThemeMode, { light: string; dark: string }> = {
  day: { light: '#FFFFFF', dark: '#08202E' },
  dusk: { light: '#EDF2F5', dark: '#0A1219' },
  night: { light: '#FF9F66', dark: '#050000' },
};

const DUSK_BRIGHTNESS = 0.85;

// The light line color of night is itself dim.
const MIN_LIGHT_WATER_LUMAS: Record<ThemeMode, number> = { day: 125, dusk: 115, night: 85 };

export function getColorRamp(colors: LayerColors, mode: ThemeMode): ColorRamp {
  const brightness = colors[mode] ? 1 : DUSK_BRIGHTNESS;
  return (colors[mode] ?? colors.day)
    .split(' ')
    .map((hex) => parseHexColor(hex).map((channel) => Math.round(channel * brightness)) as Rgb);
}

export function formatColor(color: Rgb): string {
  return `rgb(${color.join(', ')})`;
}

/** Returns the line color that stands out on `waterColor`. */
export function getLineColor([red, green, blue]: Rgb, mode: ThemeMode): string {
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  return LINE_COLORS[mode][luma >= MIN_LIGHT_WATER_LUMAS[mode] ? 'dark' : 'light'];
}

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
