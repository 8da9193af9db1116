import { StyleSheet } from 'react-native';
import { Text } from '../Text';
import type { ThemeColor } from '../theme/themes';

export const LABEL_HEIGHT = 16;
const MAX_CHARACTER_WIDTH = 7.6;

type Props = {
  text: string;
  centerX: number;
  top: number;
  chartWidth: number;
  /** Also makes the label semibold. */
  color?: ThemeColor;
};

export function estimateLabelWidth(text: string): number {
  return (text.length + 1) * MAX_CHARACTER_WIDTH;
}

/** Native text over a chart, moved sideways if it would cross the chart's edge. */
export function ChartLabel({ text, centerX, top, chartWidth, color }: Props) {
  const width = estimateLabelWidth(text);
  const left = Math.max(0, Math.min(centerX - width / 2, chartWidth - width));
  return (
    <Text
      variant="axis"
      color={color}
      align="center"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.label, color && styles.emphasized, { left, top, width }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', lineHeight: LABEL_HEIGHT },
  emphasized: { fontWeight: '600' },
});
