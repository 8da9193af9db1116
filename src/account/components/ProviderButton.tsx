import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { SocialProvider } from '@/services/auth';
import { useServices } from '@/services/ServicesContext';
import { DISABLED_OPACITY } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/useTheme';

type Props = { provider: SocialProvider; isPending: boolean; isDisabled: boolean; onPress(): void };

/** Adds the pending and disabled states to a provider's own button. */
export function ProviderButton({ provider, isPending, isDisabled, onPress }: Props) {
  const { SignInButton } = useServices();
  const { colors, isDark } = useTheme();
  if (isPending) {
    return <ActivityIndicator aria-label="Signing in" color={colors.text} style={styles.frame} />;
  }

  return (
    <View style={[styles.frame, isDisabled && styles.disabled]}>
      <SignInButton provider={provider} isDark={isDark} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: 48, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
});
