import { StyleSheet, View } from 'react-native';
import { DAY_MS } from '@domain/durations';
import { getTimeOfDayMs } from '@domain/time/localDates';
import { useTheme } from '@/ui/theme/useTheme';
import { FORECAST_STEP_MS, type ForecastStep } from '../../calculations/forecast';
import { getWindColor } from '../severityColors';

const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 34;
const FULL_SCALE_KT = 25;
// The night theme's action and warning colors are similar, so light wind is also dimmer.
const LIGHT_WIND_OPACITY = 0.65;

type Props = { steps: ForecastStep[]; timeZone: string };

/** One day's wind from midnight to midnight. Every day has the same scale, for comparison. */
export function WindBars({ steps, timeZone }: Props) {
  const { colors } = useTheme();
  const speedsKt = Array.from<number | undefined>({ length: DAY_MS / FORECAST_STEP_MS });
  for (const { timeMs, windKt } of steps) {
    speedsKt[Math.floor(getTimeOfDayMs(timeMs, timeZone) / FORECAST_STEP_MS)] = windKt;
  }

  return (
    <View style={styles.bars}>
      {speedsKt.map((speedKt, index) => {
        const color = speedKt === undefined ? 'divider' : (getWindColor(speedKt) ?? 'action');
        const height = Math.min((speedKt ?? 0) / FULL_SCALE_KT, 1) * MAX_BAR_HEIGHT;
        const opacity = color === 'action' ? LIGHT_WIND_OPACITY : 1;
        return (
          <View
            key={index}
            style={[styles.bar, { height, opacity, backgroundColor: colors[color] }]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { flex: 1, minHeight: MIN_BAR_HEIGHT, borderRadius: 1.5 },
});
