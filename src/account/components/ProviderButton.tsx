import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import type { SocialProvider } from '@/services/auth';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/useTheme';
import { PROVIDER_NAMES } from '../authText';

type Props = { provider: SocialProvider; isPending: boolean; isDisabled: boolean; onPress(): void };

/** Outlined and neutral, because both providers forbid an app's own colors on their buttons. */
export function ProviderButton({ provider, isPending, isDisabled, onPress }: Props) {
  const { colors } = useTheme();
  const label = `Continue with ${PROVIDER_NAMES[provider]}`;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: colors.grouped, borderColor: colors.tertiaryText },
        pressed && { opacity: PRESSED_OPACITY },
        isDisabled && !isPending && { opacity: DISABLED_OPACITY },
      ]}
    >
      {isPending ? (
        <ActivityIndicator color={colors.text} />
      ) : (
        <Icon name={provider} size={22} color="text" />
      )}
      <Text variant="headline" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    padding: 8,
    borderRadius: 14,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
});
