import type { IconName } from '@/ui/Icon';
import type { ThemeColor } from '@/ui/theme';
import type { LimitStatus } from '../calculations/limits';

export type StatusStyle = { icon: IconName; color: ThemeColor };

export const LIMIT_STATUS_STYLES: Record<LimitStatus, StatusStyle> = {
  advisory: { icon: 'alert', color: 'danger' },
  overLimit: { icon: 'close-circle', color: 'danger' },
  noForecast: { icon: 'help-circle', color: 'secondaryText' },
  withinLimits: { icon: 'check-circle', color: 'success' },
};

/** Returns a color only for a `value` over the user's `limit`. */
export function getLimitColor(value: number | undefined, limit: number): ThemeColor | undefined {
  return value !== undefined && value > limit ? LIMIT_STATUS_STYLES.overLimit.color : undefined;
}
