import type { TextStyle } from 'react-native';

export const SCREEN_MARGIN = 16;
export const MIN_TARGET_SIZE = 44;
export const CARD_RADIUS = 12;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** Limit of text scaling in parts that cannot scroll, such as headers. */
export const MAX_FIXED_TEXT_SCALE = 1.35;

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
