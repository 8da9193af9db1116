import type { ThemeMode } from '@/ui/theme/themes';

/** Colors of arrows and break lines: `light` stands out on dark water, and `dark` on light water. */
export const LINE_COLORS: Record<ThemeMode, { light: string; dark: string }> = {
  day: { light: '#FFFFFF', dark: '#12303F' },
  dusk: { light: '#EDF2F5', dark: '#0A1219' },
  night: { light: '#FF9F66', dark: '#050000' },
};
