import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatWeekday } from '@domain/time/timeText';
import { useChartWidth } from '@/ui/charts/useChartWidth';
import { useUnits } from '@/ui/hooks/useUnits';
import type { AssessedHour } from '../../assessHours';
import { describeDay, groupByDay } from '../../chartDays';
import { LIMITED_VARIABLES, type Limits } from '../../limits';
import type { FishingWindow } from '../../rankWindows';
import { ChartLegend } from './ChartLegend';
import { AXIS_WIDTH, DayColumns, ChartText, COLUMN_GAP } from './DayColumns';
import { HourGrid } from './HourGrid';
import { LimitPlot } from './LimitPlot';

type Props = { hours: AssessedHour[]; windows: FishingWindow[]; limits: Limits; timeZone: string };

export const WeekChart = memo(function WeekChart({ hours, windows, limits, timeZone }: Props) {
  const { units } = useUnits();
  const { width, onLayout } = useChartWidth();
  const days = groupByDay(hours, timeZone);
  const columnWidth = Math.max((width - AXIS_WIDTH) / days.length - COLUMN_GAP, 0);
  const summary = days.map((day) => describeDay(day, units)).join('. ');

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart} onLayout={onLayout}>
      <DayColumns
        days={days}
        renderDay={({ date }) => <ChartText variant="label">{formatWeekday(date)}</ChartText>}
      />
      {LIMITED_VARIABLES.map((variable) => (
        <LimitPlot
          key={variable.name}
          days={days}
          variable={variable}
          limit={limits[variable.limitName]}
          columnWidth={columnWidth}
        />
      ))}
      <HourGrid days={days} windows={windows} timeZone={timeZone} columnWidth={columnWidth} />
      <ChartLegend />
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { margin: 12, gap: 8 },
});
