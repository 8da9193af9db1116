import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { ButtonAction } from './Button';
import { useHaptics } from './hooks/useHaptics';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { CARD_RADIUS, MIN_TARGET_SIZE, PRESSED_OPACITY, useTheme, type ThemeColor } from './theme';

const MAX_TEXT_SCALE = 1.15;

type Props = ButtonAction & {
  /** A `symbol` is a number or a unit, and is drawn larger than `words`. */
  variant?: 'symbol' | 'words';
  icon?: IconName;
  isSelected?: boolean;
  selectedColor?: ThemeColor;
  count?: number;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

/** A key for a wet thumb. The gap around it is part of its target. */
export function KeypadKey({
  label,
  onPress,
  variant = 'symbol',
  icon,
  isSelected,
  selectedColor = 'action',
  count,
  accessibilityLabel = label,
  style,
}: Props) {
  const { colors } = useTheme();
  const playHaptic = useHaptics();
  const contentColor = isSelected ? 'onAccent' : 'text';

  function pressKey() {
    playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={pressKey}
      style={({ pressed }) => [styles.target, pressed && { opacity: PRESSED_OPACITY }, style]}
    >
      <View style={[styles.key, { backgroundColor: colors[isSelected ? selectedColor : 'fill'] }]}>
        {icon && <Icon name={icon} size={20} color={contentColor} />}
        <Text
          variant={variant === 'symbol' ? 'title' : 'axis'}
          color={contentColor}
          align="center"
          numberOfLines={label.includes(' ') && !icon ? 2 : 1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
      {!!count && (
        <View style={[styles.count, { backgroundColor: colors.text }]}>
          <Text variant="axis" color="page" allowFontScaling={false} style={styles.label}>
            {count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: 50, padding: 2 },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: CARD_RADIUS,
  },
  label: { fontWeight: '600' },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: 9,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
