import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TEXT_STYLES, useTheme, type ThemeColor } from './theme';

type TextVariant = keyof typeof TEXT_STYLES;

type Props = TextProps & { variant?: TextVariant; color?: ThemeColor; align?: 'center' | 'right' };

const SECONDARY_VARIANTS: TextVariant[] = ['unit', 'caption', 'axis'];

// Beyond these scales, a number would break across lines on a small phone.
const MAX_SCALES: Partial<Record<TextVariant, number>> = { display: 1.35, value: 2 };

export function Text({ variant = 'body', color, align, style, ...textProps }: Props) {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'text';
  const appearance = { color: colors[color ?? defaultColor], textAlign: align };
  return (
    <NativeText
      {...textProps}
      maxFontSizeMultiplier={textProps.maxFontSizeMultiplier ?? MAX_SCALES[variant]}
      style={[styles.text, TEXT_STYLES[variant], appearance, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
