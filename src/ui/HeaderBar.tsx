import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { MAX_FIXED_TEXT_SCALE, MIN_TARGET_SIZE } from './theme/metrics';

type Props = { title: string; subtitle?: string; left?: ReactNode; right?: ReactNode };

export function HeaderBar({ title, subtitle, left, right }: Props) {
  // Both sides take the width of the wider one, which keeps the title centered.
  const [sideWidth, setSideWidth] = useState(MIN_TARGET_SIZE);

  function measureSide({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSideWidth((width) => Math.max(width, layout.width));
  }

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <View style={[styles.left, { minWidth: sideWidth }]}>
          <View onLayout={measureSide} style={styles.actions}>
            {left}
          </View>
        </View>
        <Text
          role="heading"
          variant="title"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={[styles.right, { minWidth: sideWidth }]}>
          <View onLayout={measureSide} style={styles.actions}>
            {right}
          </View>
        </View>
      </View>
      {!!subtitle && (
        <Text
          variant="caption"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
          style={styles.subtitle}
        >
          {subtitle}
        </Text>
      )}
    </View>
  );
}

/** A text button for either side of the header. */
export function HeaderButton({ variant = 'plain', ...buttonProps }: ButtonProps) {
  return (
    <Button
      {...buttonProps}
      variant={variant}
      maxTextScale={MAX_FIXED_TEXT_SCALE}
      style={variant !== 'plain' && styles.filledButton}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 8, paddingBottom: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: MIN_TARGET_SIZE },
  left: { alignItems: 'flex-start' },
  right: { alignItems: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center' },
  filledButton: { minHeight: MIN_TARGET_SIZE, borderRadius: MIN_TARGET_SIZE / 2, marginRight: 8 },
  title: { flex: 1, marginVertical: 8 },
  subtitle: { paddingHorizontal: 8, marginTop: 2 },
});
