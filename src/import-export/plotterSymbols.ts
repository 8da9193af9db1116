import type { Spot } from '@domain/records/collections';
import { SPOT_COLORS, SPOT_SYMBOLS, type SpotColor, type SpotSymbol } from '@domain/records/spots';
import { capitalizeText } from '@domain/text/capitalizeText';
import { normalizeSearchText } from '@domain/text/searchText';

// `gpxName` is Garmin's where it has one, because other makers recognize those. `pattern` matches
// a word in any maker's name.
const SYMBOL_NAMES: Record<SpotSymbol, { gpxName: string; pattern: RegExp }> = {
  fish: { gpxName: 'Fishing Area', pattern: /fish(ing)?\b/ },
  wreck: { gpxName: 'Shipwreck', pattern: /wrecks?\b/ },
  reef: { gpxName: 'Reef', pattern: /\b(reefs?|coral)\b/ },
  rock: { gpxName: 'Rocks', pattern: /\b(rocks?|ledges?)\b/ },
  hump: { gpxName: 'Hump', pattern: /\b(hump|lump)\b/ },
  hole: { gpxName: 'Dropoff', pattern: /\b(hole|drop ?off)\b/ },
  grass: { gpxName: 'Weed Bed', pattern: /\b(grass|weeds?|weedbed|kelp)\b/ },
  bridge: { gpxName: 'Bridge', pattern: /\bbridge\b/ },
  pier: { gpxName: 'Dock', pattern: /\b(pier|dock|jetty|marina)\b/ },
  ramp: { gpxName: 'Boat Ramp', pattern: /ramp\b/ },
  buoy: { gpxName: 'Buoy', pattern: /\b(buoy|navaid|beacon)\b/ },
  anchor: { gpxName: 'Anchor', pattern: /^(?!no ).*\banchor(age)?\b(?! prohibited)/ },
  dive: { gpxName: 'Diver Down Flag 1', pattern: /\b(dive|diver|diving)\b/ },
  danger: { gpxName: 'Skull and Crossbones', pattern: /\b(danger|hazard|skull|prohibited)\b/ },
};

// The abbreviations are those of Google Earth's icon files.
const COLOR_PATTERNS: Record<SpotColor, RegExp> = {
  red: /\bred\b/,
  orange: /\b(orange|amber)\b/,
  yellow: /\b(yellow|ylw)\b/,
  green: /\b(green|grn)\b/,
  aqua: /\b(aqua|cyan|teal|ltblu)\b/,
  blue: /\b(blue|blu)\b/,
  purple: /\b(purple|violet|magenta|pink)\b/,
  white: /\b(white|wht)\b/,
  black: /\bblack\b/,
};

const MAX_HUES_DEG: [SpotColor, number][] = [
  ['red', 15],
  ['orange', 42],
  ['yellow', 70],
  ['green', 165],
  ['aqua', 195],
  ['blue', 255],
  ['purple', 335],
  ['red', 360],
];
// Below this difference between the 8-bit channels, a color is a shade of gray.
const MIN_CHROMA = 40;
const HEX_COLOR_PATTERN = /^#?([\da-f]{2})([\da-f]{2})([\da-f]{2})$/i;
const MAX_NAME_LENGTH = 80;

function normalizeName(name: string): string {
  return normalizeSearchText(name.slice(0, MAX_NAME_LENGTH).replace(/([a-z])([A-Z\d])/g, '$1 $2'));
}

function classifyRgbColor([red = 0, green = 0, blue = 0]: number[]): SpotColor | undefined {
  const maxChannel = Math.max(red, green, blue);
  if (maxChannel - Math.min(red, green, blue) < MIN_CHROMA)
    return maxChannel < 128 ? 'black' : 'white';
  const hueRad = Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue);
  const hueDeg = ((hueRad * 180) / Math.PI + 360) % 360;
  return MAX_HUES_DEG.find(([, maxHueDeg]) => hueDeg <= maxHueDeg)?.[0];
}

/** Returns the symbol for a plotter's name such as "Shipwreck" or "two fish". */
export function parseSymbolName(name = ''): SpotSymbol | undefined {
  const words = name && normalizeName(name);
  return words
    ? SPOT_SYMBOLS.find((symbol) => SYMBOL_NAMES[symbol].pattern.test(words))
    : undefined;
}

/** Returns the color in a name such as "Flag, Blue", or the nearest to a value such as "#0288d1". */
export function parseColorName(name = ''): SpotColor | undefined {
  const channels = HEX_COLOR_PATTERN.exec(name)?.slice(1);
  if (channels) return classifyRgbColor(channels.map((digits) => parseInt(digits, 16)));
  const words = name && normalizeName(name);
  return words ? SPOT_COLORS.find((color) => COLOR_PATTERNS[color].test(words)) : undefined;
}

/** Returns the text of a GPX `sym` element. A plain spot with a color is a flag of that color. */
export function formatSymbolName({ symbol, color }: Spot): string | undefined {
  if (symbol) return SYMBOL_NAMES[symbol].gpxName;
  return color && `Flag, ${capitalizeText(color)}`;
}
