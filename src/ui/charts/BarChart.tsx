import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatNumber } from '@domain/text/numberText';
import { Text } from '../Text';
import { useIsLargeText, useTheme, type ThemeColor } from '../theme';

const VALUE_CHARACTER_WIDTH = 10;

export type ChartBar = {
  label: string;
  /** Zero or greater. */
  value: number;
  /** Replaces the plain number beside the bar. */
  valueText?: string;
  color?: ThemeColor;
};

type Props = {
  /** The chart's subject. Screen readers announce it, followed by every bar. */
  accessibilityLabel: string;
  bars: readonly ChartBar[];
  color?: ThemeColor;
};

function getValueLabel(bar: ChartBar): string {
  return bar.valueText ?? formatNumber(bar.value, 1);
}

/** Bars are horizontal, so that long category names stay readable on a narrow screen. */
export function BarChart({ accessibilityLabel, bars, color = 'action' }: Props) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const labelWidth = useIsLargeText() ? '100%' : '38%';
  const maxValue = Math.max(...bars.map(({ value }) => value));
  const valueWidth =
    Math.max(...bars.map((bar) => getValueLabel(bar).length)) * VALUE_CHARACTER_WIDTH * fontScale;
  const summary = bars.map((bar) => `${bar.label} ${getValueLabel(bar)}`).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={`${accessibilityLabel}: ${summary}`}
      style={styles.chart}
    >
      {bars.map((bar, index) => (
        <View key={index} style={styles.row}>
          <Text variant="caption" color="text" style={{ width: labelWidth }}>
            {bar.label}
          </Text>
          <View style={[styles.track, { backgroundColor: colors.fill }]}>
            {bar.value > 0 && (
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(bar.value / maxValue) * 100}%`,
                    backgroundColor: colors[bar.color ?? color],
                  },
                ]}
              />
            )}
          </View>
          <Text variant="label" align="right" style={{ minWidth: valueWidth }}>
            {getValueLabel(bar)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  track: { flex: 1, height: 18, borderRadius: 4 },
  bar: { height: '100%', borderRadius: 4 },
});
