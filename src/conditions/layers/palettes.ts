import type { ThemeMode } from '@/ui/theme/themes';
import { MAX_COLOR_INDEX, MIN_COLOR_INDEX } from './colorScale';
import type { OceanLayerId } from './oceanLayers';

type Rgb = [red: number, green: number, blue: number];

/** Colors at equal intervals, from the minimum of a scale to its maximum. */
type ColorRamp = Rgb[];

/** Three bytes of `colors` and one of `alphas` per palette index. */
export type Palette = { colors: Uint8Array; alphas: Uint8Array };

// Each ramp has equal steps of Oklab lightness, so that no part of it suggests a false edge.
const DAY_RAMPS: Record<OceanLayerId, string> = {
  sst: '#062B5F #28309A #6533B3 #A03FA7 #D1528B #F66E60 #FF9B52 #FFC75A #FBF163',
  waves: '#B8F2EA #74E0E6 #3CC5F2 #49A1F6 #6B79EA #834CCC #911E8C #81004B #63021D',
  wind: '#C0F7D8 #8DE8AE #4AD4B0 #10BABE #0B9BC9 #3576D5 #6745C6 #7C138C #710241',
  currents: '#1E346B #174796 #0363AB #0682AC #01A0AD #08BFA8 #60D992 #B7E970 #FCF47E',
  chlorophyll: '#1D1A6F #003397 #01598E #087790 #03958F #2FB37B #72CB5E #B9DC4E #F7E967',
  clarity: '#E8CF8C #B1C76B #60BD7D #0AA894 #058E99 #00749A #00579F #0C389D #1D1F82',
};

// Only dim reds and ambers, which preserve night vision. The darkest is lighter than land.
const NIGHT_RAMP = '#51110F #62100F #740E0C #84100A #931707 #9E2701 #A53A01 #AA4D03 #AE5E04';

const DUSK_BRIGHTNESS = 0.75;

// Leaves the base map's shoreline and labels faintly visible.
const OVERLAY_ALPHA = 230;

const MIN_LIGHT_COLOR_LUMA = 150;

export function getColorRamp(layerId: OceanLayerId, mode: ThemeMode): ColorRamp {
  const hexColors = mode === 'night' ? NIGHT_RAMP : DAY_RAMPS[layerId];
  const brightness = mode === 'dusk' ? DUSK_BRIGHTNESS : 1;
  return hexColors.split(' ').map((hexColor) => {
    const readChannel = (start: number) =>
      Math.round(parseInt(hexColor.slice(start, start + 2), 16) * brightness);
    return [readChannel(1), readChannel(3), readChannel(5)];
  });
}

/** `fraction` is in [0, 1]. */
export function sampleRamp(ramp: ColorRamp, fraction: number): Rgb {
  const position = fraction * (ramp.length - 1);
  const lower = ramp[Math.floor(position)]!;
  const upper = ramp[Math.ceil(position)]!;
  const mixChannel = (channel: 0 | 1 | 2) =>
    Math.round(lower[channel] + (upper[channel] - lower[channel]) * (position % 1));
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

export function formatColor(color: Rgb): string {
  return `rgb(${color.join(', ')})`;
}

export function isLightColor([red, green, blue]: Rgb): boolean {
  return 0.299 * red + 0.587 * green + 0.114 * blue >= MIN_LIGHT_COLOR_LUMA;
}

export function createPalette(ramp: ColorRamp): Palette {
  const alphas = new Uint8Array(MAX_COLOR_INDEX + 1).fill(OVERLAY_ALPHA, MIN_COLOR_INDEX);
  const colors = new Uint8Array(alphas.length * 3);
  for (let index = MIN_COLOR_INDEX; index <= MAX_COLOR_INDEX; index++) {
    const fraction = (index - MIN_COLOR_INDEX) / (MAX_COLOR_INDEX - MIN_COLOR_INDEX);
    colors.set(sampleRamp(ramp, fraction), index * 3);
  }
  return { colors, alphas };
}
