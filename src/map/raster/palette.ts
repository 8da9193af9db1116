import type { BaseMapColors } from '@/services/mapView';

export type Rgb = [red: number, green: number, blue: number];

/** Colors at equal intervals, from the minimum of a scale to its maximum. */
export type ColorRamp = Rgb[];

/** Three bytes of `colors` and one of `alphas` per palette index. */
export type Palette = { colors: Uint8Array; alphas: Uint8Array };

export type WaterColors = { ramp: ColorRamp; opacity: number };

/** Red, green and blue multiplied by the opacity, followed by the opacity. */
type PremultipliedColor = number[];

// A palette holds water without a value, the ramp, the blends of water and land, and land.
export const EMPTY_INDEX = 0;
export const MIN_COLOR_INDEX = 1;
export const MAX_COLOR_INDEX = 206;
export const LAND_INDEX = 255;

/** A pixel's share of land is a level from 0, all water, to this. */
export const FULL_LAND_LEVEL = 4;

// A blend is partly transparent and one pixel wide, so it needs fewer colors than the ramp.
const BLENDS_PER_LEVEL = 16;
const COLORS_PER_BLEND = 14;

// Leaves any tiles that Google's map has cached visible, since they show more creeks and inlets.
const BASE_MAP_OPACITY = 0.8;

const TRANSPARENT: PremultipliedColor = [0, 0, 0, 0];

export function parseHexColor(hexColor: string): Rgb {
  const parseChannel = (start: number) => parseInt(hexColor.slice(start, start + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

/** `fraction` is in [0, 1]. */
export function sampleRamp(ramp: ColorRamp, fraction: number): Rgb {
  const position = fraction * (ramp.length - 1);
  const color = mixColors(ramp[Math.floor(position)]!, ramp[Math.ceil(position)]!, position % 1);
  return color.map(Math.round) as Rgb;
}

/** `landLevel` is between 0 and `FULL_LAND_LEVEL`, both exclusive. */
export function getBlendIndex(waterIndex: number, landLevel: number): number {
  const levelStartIndex = MAX_COLOR_INDEX + 1 + (landLevel - 1) * BLENDS_PER_LEVEL;
  return levelStartIndex + Math.ceil(waterIndex / COLORS_PER_BLEND);
}

function mixColors(first: number[], second: number[], secondWeight: number): number[] {
  return first.map((channel, index) => channel + (second[index]! - channel) * secondWeight);
}

function overlayColor(color: Rgb, opacity: number, background: PremultipliedColor) {
  return mixColors(background, [...color, 1], opacity);
}

/** Without `baseMap`, land and water that has no value are transparent. */
export function createPalette(water: WaterColors | undefined, baseMap?: BaseMapColors): Palette {
  const alphas = new Uint8Array(LAND_INDEX + 1);
  const colors = new Uint8Array(alphas.length * 3);

  function setColor(index: number, color: PremultipliedColor): void {
    const opacity = color[3]!;
    const channels = color.slice(0, 3).map((channel) => Math.round(channel / (opacity || 1)));
    colors.set(channels, index * 3);
    alphas[index] = Math.round(opacity * 255);
  }

  const getBaseColor = (surface: keyof BaseMapColors) =>
    baseMap
      ? overlayColor(parseHexColor(baseMap[surface]), BASE_MAP_OPACITY, TRANSPARENT)
      : TRANSPARENT;
  const emptyColor = getBaseColor('water');
  const landColor = getBaseColor('offlineLand');

  function getWaterColor(index: number): PremultipliedColor {
    if (!water || index === EMPTY_INDEX) return emptyColor;
    const fraction = (index - MIN_COLOR_INDEX) / (MAX_COLOR_INDEX - MIN_COLOR_INDEX);
    return overlayColor(sampleRamp(water.ramp, fraction), water.opacity, emptyColor);
  }

  for (let index = EMPTY_INDEX; index <= MAX_COLOR_INDEX; index++) {
    const color = getWaterColor(index);
    setColor(index, color);
    const isBlended = index === EMPTY_INDEX || index % COLORS_PER_BLEND === COLORS_PER_BLEND / 2;
    for (let level = 1; isBlended && level < FULL_LAND_LEVEL; level++) {
      setColor(getBlendIndex(index, level), mixColors(color, landColor, level / FULL_LAND_LEVEL));
    }
  }
  setColor(LAND_INDEX, landColor);
  return { colors, alphas };
}
