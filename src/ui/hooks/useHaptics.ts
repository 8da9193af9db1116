import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { useServices } from '@/services/ServicesContext';

const HAPTICS = {
  selection: () => impactAsync(ImpactFeedbackStyle.Light),
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Returns `playHaptic`. A haptic that fails is logged and never interrupts its action. */
export function useHaptics(): (kind: keyof typeof HAPTICS) => void {
  const { logger } = useServices();
  return (kind) => {
    HAPTICS[kind]().catch((error: unknown) => logger.logError('playHaptic', error));
  };
}
