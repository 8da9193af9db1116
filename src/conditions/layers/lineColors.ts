import type { ThemeMode } from '@/ui/theme/themes';

/** Colors of arrows and break lines: `light` is for dark water, and `dark` for light water. */
export const LINE_COLORS: Record<ThemeMode, { light: string; dark: string }> = {
  day: { light: '#FFFFFF', dark: '#12303F' },
  dusk: { light: '#EDF2F5', dark: '#0A1219' },
  night: { light: '#FF9F66', dark: '#050000' },
};
