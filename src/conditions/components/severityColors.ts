import type { ThemeColor } from '@/ui/theme/themes';

// Typical National Weather Service criteria for "exercise caution" and a Small Craft Advisory.
const WIND_THRESHOLDS_KT = { warning: 15, danger: 21 };
const WAVE_THRESHOLDS_FT = { warning: 5, danger: 7 };

function getSeverityColor(
  value: number | undefined,
  thresholds: { warning: number; danger: number },
): ThemeColor | undefined {
  if (value === undefined || value < thresholds.warning) return undefined;
  return value < thresholds.danger ? 'warning' : 'danger';
}

// Values are rounded as displayed, so that equal numbers have equal colors.
export function getWindColor(speedKt: number | undefined): ThemeColor | undefined {
  return getSeverityColor(speedKt && Math.round(speedKt), WIND_THRESHOLDS_KT);
}

export function getWaveColor(heightFt: number | undefined): ThemeColor | undefined {
  return getSeverityColor(heightFt && Math.round(heightFt * 10) / 10, WAVE_THRESHOLDS_FT);
}
