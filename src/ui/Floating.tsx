import { ActivityIndicator, Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { MIN_TARGET_SIZE, PRESSED_OPACITY } from './theme/metrics';
import type { ThemeColor } from './theme/themes';
import { useTheme } from './theme/useTheme';

type FloatingButtonProps = ButtonAction & {
  icon: IconName;
  /** The glyph's color, or the disc's color when `isFilled`. */
  color?: ThemeColor;
  isFilled?: boolean;
  isPending?: boolean;
  size?: number;
};

/** A round button over the map. */
export function FloatingButton({
  icon,
  label,
  onPress,
  color = 'text',
  isFilled = false,
  isPending = false,
  size = MIN_TARGET_SIZE,
}: FloatingButtonProps) {
  const { colors } = useTheme();
  const glyphColor = isFilled ? 'onAccent' : color;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={isPending}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.surface,
        styles.button,
        { width: size, height: size, borderRadius: size / 2 },
        { backgroundColor: colors[isFilled ? color : 'floating'], borderColor: colors.divider },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      {isPending ? (
        <ActivityIndicator color={colors[glyphColor]} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.54)} color={glyphColor} />
      )}
    </Pressable>
  );
}

/** A translucent surface over the map. */
export function FloatingCard({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  const appearance = { backgroundColor: colors.floating, borderColor: colors.divider };
  return <View {...viewProps} style={[styles.surface, styles.card, appearance, style]} />;
}

const styles = StyleSheet.create({
  surface: { borderWidth: StyleSheet.hairlineWidth, boxShadow: '0 2px 8px rgba(0, 0, 0, 0.18)' },
  button: { alignItems: 'center', justifyContent: 'center' },
  card: { borderRadius: 24, padding: 16 },
});
