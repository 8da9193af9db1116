import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import {
  DISABLED_OPACITY,
  getTint,
  MIN_TARGET_SIZE,
  PRESSED_OPACITY,
  useTheme,
  type ThemeColor,
} from './theme';

/** A labelled command, for components that draw the button themselves. */
export type ButtonAction = { label: string; onPress(): void };

export type ButtonProps = ButtonAction & {
  variant?: 'primary' | 'secondary' | 'plain' | 'destructive';
  icon?: IconName;
  isPending?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  maxTextScale?: number;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isPending = false,
  isDisabled = false,
  accessibilityLabel = label,
  maxTextScale,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const accentColor = variant === 'destructive' ? 'danger' : 'action';
  const contentColor = variant === 'primary' ? 'onAccent' : accentColor;
  const backgroundColor = variant === 'primary' ? colors.action : getTint(colors[accentColor]);

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        variant === 'plain' ? styles.plain : { backgroundColor },
        pressed && { opacity: PRESSED_OPACITY },
        isDisabled && { opacity: DISABLED_OPACITY },
        style,
      ]}
    >
      {isPending && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !isPending && <Icon name={icon} size={20} color={contentColor} />}
      <Text
        variant="headline"
        color={contentColor}
        align="center"
        maxFontSizeMultiplier={maxTextScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** Places buttons side by side, and wraps those that do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.rowItem}>{child}</View>)}
    </View>
  );
}

type IconButtonProps = ButtonAction & { icon: IconName; color?: ThemeColor; isDisabled?: boolean };

export function IconButton({
  icon,
  label,
  onPress,
  color = 'action',
  isDisabled,
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.iconButton,
        pressed && { backgroundColor: colors.pressed },
        isDisabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    minWidth: MIN_TARGET_SIZE,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 14,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  plain: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 8 },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  rowItem: { flexGrow: 1, maxWidth: '100%' },
  iconButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
