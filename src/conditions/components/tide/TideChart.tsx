import { StyleSheet, View } from 'react-native';
import { calculateNightIntervals } from '@domain/astronomy/daylight';
import type { Station } from '@domain/conditions/stations';
import { HOUR_MS } from '@domain/durations';
import { getLocalDate, getTimeOfDayMs } from '@domain/time/localDates';
import type { TimeRange } from '@domain/time/timeRange';
import { formatDateTime, formatHour, formatWeekday } from '@domain/time/timeText';
import { convertToDisplay } from '@domain/units';
import { LineChart } from '@/ui/charts/LineChart';
import { useUnits } from '@/ui/hooks/useUnits';
import type { LocationTime } from '../../calculations/locationTime';
import { calculateTideSeries, type TidePoint, type TidePrediction } from '../../calculations/tides';

type Props = { station: Station; prediction: TidePrediction; range: TimeRange; time: LocationTime };

const TICK_INTERVAL_MS = 12 * HOUR_MS;
const CHART_HEIGHT = 144;

/** Labels midnight with the weekday, and other ticks with the hour. */
function listTimeTicks({ startMs, endMs }: TimeRange, timeZone: string) {
  const ticks = [];
  for (let timeMs = startMs; timeMs <= endMs; timeMs += HOUR_MS) {
    const timeOfDayMs = getTimeOfDayMs(timeMs, timeZone);
    if (timeOfDayMs % TICK_INTERVAL_MS !== 0) continue;
    const label =
      timeOfDayMs === 0
        ? formatWeekday(getLocalDate(timeMs, timeZone))
        : formatHour(timeMs, timeZone);
    ticks.push({ x: timeMs, label });
  }
  return ticks;
}

/** `range` starts on a local hour. */
export function TideChart({ station, prediction, range, time: { timeZone, nowMs } }: Props) {
  const { units, formatQuantity, formatQuantityParts } = useUnits();
  const points = calculateTideSeries(prediction, range);
  const nights = calculateNightIntervals({ ...station, ...range });

  const convertToChartPoint = ({ timeMs, heightFt }: TidePoint) => ({
    x: timeMs,
    y: convertToDisplay('tideHeight', heightFt, units),
  });

  return (
    <View style={styles.chart}>
      <LineChart
        accessibilityLabel={`48-hour tide curve for ${station.name}`}
        series={[{ points: points.map(convertToChartPoint), isFilled: true }]}
        xTicks={listTimeTicks(range, timeZone)}
        includesZero
        bands={nights.map((night) => ({ startX: night.startMs, endX: night.endMs }))}
        markers={prediction.extremes.map((extreme) => ({
          ...convertToChartPoint(extreme),
          label: formatQuantityParts('tideHeight', extreme.heightFt).value,
          isLabelBelow: extreme.kind === 'low',
        }))}
        nowX={nowMs}
        height={CHART_HEIGHT}
        formatPoint={({ x }, index) =>
          `${formatDateTime(x, timeZone, nowMs)} · ${formatQuantity('tideHeight', points[index]?.heightFt)}`
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: 8, paddingVertical: 2 },
});
