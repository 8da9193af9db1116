import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';
import type { SpotColor } from '@domain/records/spots';

export const SCREEN_MARGIN = 16;
export const MIN_TARGET_SIZE = 44;
export const CARD_RADIUS = 12;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** Limit of text scaling in parts that cannot scroll, such as headers. */
export const MAX_FIXED_TEXT_SCALE = 1.35;

/** Above this text scale, parts that share a line are stacked. */
export const MAX_INLINE_TEXT_SCALE = 1.45;

export const TEXT_STYLES = {
  instrument: { fontSize: 42, fontWeight: '700' },
  display: { fontSize: 34, fontWeight: '700' },
  value: { fontSize: 24, fontWeight: '700' },
  title: { fontSize: 20, fontWeight: '700' },
  headline: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17 },
  rowTitle: { fontSize: 16, fontWeight: '600' },
  unit: { fontSize: 16 },
  label: { fontSize: 15, fontWeight: '600' },
  caption: { fontSize: 15 },
  instrumentLabel: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  axis: { fontSize: 13 },
} satisfies Record<string, TextStyle>;

export type ThemeMode = 'day' | 'dusk' | 'night';

const DAY_COLORS = {
  page: '#F1F4F6',
  grouped: '#FFFFFF',
  floating: '#FFFFFFE6',
  /** Background of a search field, a chip or a control's track. */
  fill: '#E3E9ED',
  pressed: '#D9E1E6',
  divider: '#C9D3DA',

  text: '#0A1821',
  secondaryText: '#44545F',
  tertiaryText: '#586873',
  /** Text or a glyph on a status color or a record hue. */
  onAccent: '#FFFFFF',

  action: '#005FC4',
  success: '#116E3B',
  warning: '#9A4D00',
  danger: '#BC231B',

  spots: '#A81F7C',
  catches: '#00706E',
  personalBests: '#835D00',
  wrecks: '#6B4F3F',
  plans: '#5A46C4',
  boats: '#17558F',
  trips: '#B8301F',
  service: '#4B5F72',
  checklists: '#2C6E20',
  notices: '#A34700',
};

export type ThemeColor = keyof typeof DAY_COLORS;

export type Theme = { mode: ThemeMode; isDark: boolean; colors: Record<ThemeColor, string> };

/** The color of a marker or of a row's icon. */
export type DiscColor = ThemeColor | SpotColor;

type DiscColors = { fill: string; glyph: string };

const DUSK_COLORS: Theme['colors'] = {
  page: '#111A22',
  grouped: '#1D2933',
  floating: '#1D2933E6',
  fill: '#293845',
  pressed: '#334453',
  divider: '#3A4B59',

  text: '#EDF2F5',
  secondaryText: '#AEBDC8',
  tertiaryText: '#96A7B4',
  onAccent: '#0A1219',

  action: '#6CB4FF',
  success: '#63CE92',
  warning: '#F5B056',
  danger: '#FF8F85',

  spots: '#EE93CF',
  catches: '#55CBC3',
  personalBests: '#E8C55A',
  wrecks: '#CDB19C',
  plans: '#B3A7FA',
  boats: '#8ABBE8',
  trips: '#FA9580',
  service: '#A5B8C9',
  checklists: '#93CC7E',
  notices: '#F5A565',
};

// Only reds and ambers, which preserve night vision.
const NIGHT_COLORS: Theme['colors'] = {
  page: '#050000',
  grouped: '#1A0605',
  floating: '#1A0605E6',
  fill: '#2B0B08',
  pressed: '#3A100C',
  divider: '#4A1610',

  text: '#FF7A66',
  secondaryText: '#EE5D4B',
  tertiaryText: '#DE5544',
  onAccent: '#050000',

  action: '#FFAA33',
  success: '#E8A04A',
  warning: '#FF9124',
  danger: '#FF5240',

  spots: '#F0644F',
  catches: '#F08238',
  personalBests: '#FFAA33',
  wrecks: '#D0704F',
  plans: '#E8705A',
  boats: '#E0813F',
  trips: '#FF5240',
  service: '#D67A4A',
  checklists: '#DE8F35',
  notices: '#FF9124',
};

export const THEMES: Record<ThemeMode, Theme> = {
  day: { mode: 'day', isDark: false, colors: DAY_COLORS },
  dusk: { mode: 'dusk', isDark: true, colors: DUSK_COLORS },
  night: { mode: 'night', isDark: true, colors: NIGHT_COLORS },
};

const LIGHT_GLYPH = '#FFFFFF';
const DARK_GLYPH = '#0A1821';

const SPOT_DISC_COLORS: Record<SpotColor, DiscColors> = {
  red: { fill: '#D32F2F', glyph: LIGHT_GLYPH },
  orange: { fill: '#FB8C00', glyph: DARK_GLYPH },
  yellow: { fill: '#FDD835', glyph: DARK_GLYPH },
  green: { fill: '#2E7D32', glyph: LIGHT_GLYPH },
  aqua: { fill: '#26C6DA', glyph: DARK_GLYPH },
  blue: { fill: '#1565C0', glyph: LIGHT_GLYPH },
  purple: { fill: '#6A3FC8', glyph: LIGHT_GLYPH },
  white: { fill: '#FFFFFF', glyph: DARK_GLYPH },
  black: { fill: '#000000', glyph: LIGHT_GLYPH },
};

function isSpotColor(color: DiscColor): color is SpotColor {
  return color in SPOT_DISC_COLORS;
}

/** At night, every color that a user chose for a spot is replaced by the hue of spots. */
export function getDiscColors({ mode, colors }: Theme, color: DiscColor): DiscColors {
  if (isSpotColor(color) && mode !== 'night') return SPOT_DISC_COLORS[color];
  return { fill: colors[isSpotColor(color) ? 'spots' : color], glyph: colors.onAccent };
}

/** Returns the opaque `hexColor` at 12% opacity, as a background for text of that color. */
export function getTint(hexColor: string): string {
  return `${hexColor}1F`;
}

/** Returns the opaque `hexColor` at 40% opacity. */
export function getStrongTint(hexColor: string): string {
  return `${hexColor}66`;
}

export const ThemeContext = createContext(THEMES.day);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export const LargeTextContext = createContext(false);

/** True if the system's text scale exceeds `MAX_INLINE_TEXT_SCALE`. */
export function useIsLargeText(): boolean {
  return useContext(LargeTextContext);
}
