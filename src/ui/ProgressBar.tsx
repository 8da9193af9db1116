import { StyleSheet, View } from 'react-native';
import { clampNumber } from '@domain/numbers';
import { useTheme, type ThemeColor } from './theme';

type Props = {
  /** Clamped to [0, 1]. NaN, as from 0 of 0 items, counts as 0. */
  fraction: number;
  label: string;
  color?: ThemeColor;
};

export function ProgressBar({ fraction, label, color = 'action' }: Props) {
  const { colors } = useTheme();
  const percent = Math.round(clampNumber(fraction || 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
});
