import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import {
  MAX_FIXED_TEXT_SCALE,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
  TEXT_STYLES,
  useTheme,
  type ThemeColor,
} from './theme';

type FloatingButtonProps = ButtonAction & {
  icon: IconName;
  /** The glyph's color, or the disc's color when `isFilled`. */
  color?: ThemeColor;
  isFilled?: boolean;
  isPending?: boolean;
  /** Prints `label` by the glyph, which makes the button a capsule. */
  labelPosition?: 'beside' | 'below';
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
  labelPosition,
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
        labelPosition && styles[labelPosition],
        { backgroundColor: colors[isFilled ? color : 'floating'], borderColor: colors.divider },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      {isPending ? (
        <ActivityIndicator color={colors[glyphColor]} />
      ) : (
        <Icon name={icon} size={Math.round(size * 0.54)} color={glyphColor} />
      )}
      {labelPosition && (
        <Text
          variant="label"
          color={isFilled ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={labelPosition === 'beside' ? MAX_FIXED_TEXT_SCALE : 1}
          style={labelPosition === 'below' && TEXT_STYLES.axis}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

type FloatingCardProps = ViewProps & {
  /** For small text and colors, which a layer must not show through. */
  isOpaque?: boolean;
};

/** A translucent surface over the map. */
export function FloatingCard({ isOpaque, style, ...viewProps }: FloatingCardProps) {
  const { colors } = useTheme();
  const backgroundColor = isOpaque ? colors.grouped : colors.floating;
  const appearance = { backgroundColor, borderColor: colors.divider };
  return <View {...viewProps} style={[styles.surface, styles.card, appearance, style]} />;
}

const styles = StyleSheet.create({
  surface: { borderWidth: StyleSheet.hairlineWidth, boxShadow: '0 2px 8px rgba(0, 0, 0, 0.18)' },
  button: { alignItems: 'center', justifyContent: 'center' },
  beside: { width: 'auto', flexDirection: 'row', gap: 4, paddingLeft: 10, paddingRight: 16 },
  below: { height: 72, gap: 2 },
  card: { borderRadius: 24, padding: 16 },
});
