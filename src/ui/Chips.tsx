import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { MIN_TARGET_SIZE, PRESSED_OPACITY, SCREEN_MARGIN, useIsLargeText, useTheme } from './theme';

type ChipProps = ButtonAction & {
  icon?: IconName;
  isSelected?: boolean;
  accessibilityLabel?: string;
  /** Shows that the chip opens a picker. */
  hasMenu?: boolean;
};

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  hasMenu,
  accessibilityLabel = label,
}: ChipProps) {
  const { colors } = useTheme();
  const maxWidth = useIsLargeText() ? 280 : 220;
  const contentColor = isSelected ? 'onAccent' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && { opacity: PRESSED_OPACITY }]}
    >
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.action : colors.fill }]}>
        {icon && <Icon name={icon} size={18} color={contentColor} />}
        <Text variant="label" color={contentColor} numberOfLines={1} style={{ maxWidth }}>
          {label}
        </Text>
        {hasMenu && <Icon name="chevron-down" size={18} color={contentColor} />}
      </View>
    </Pressable>
  );
}

/** A row of chips that scrolls sideways through its parent's side margins. */
export function Chips({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      // An Android sheet follows its first nested-scrolling child, which must be the body.
      nestedScrollEnabled={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { paddingHorizontal: SCREEN_MARGIN, gap: 8 },
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    paddingHorizontal: 12,
    borderRadius: 18,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
