import { StyleSheet } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { createScale } from '@/ui/charts/chartGeometry';
import { useUnits } from '@/ui/hooks/useUnits';
import { useTheme } from '@/ui/theme/useTheme';
import { findDayMaximum, type ChartDay } from '../../chartDays';
import type { LimitedVariable } from '../../limits';
import { DayColumns, ChartText } from './DayColumns';

const PLOT_HEIGHT = 26;
/** The top of the plot, as a multiple of the limit, unless a reading is higher. */
const MIN_SCALE_FACTOR = 1.25;

type Props = { days: ChartDay[]; variable: LimitedVariable; limit: number; columnWidth: number };

/** One variable through the week: each day's maximum, above its hours against the dashed limit. */
export function LimitPlot({ days, variable, limit, columnWidth }: Props) {
  const { colors } = useTheme();
  const { formatQuantity, formatQuantityParts } = useUnits();
  const { name, label, quantity } = variable;
  const dayMaximums = days.flatMap((day) => findDayMaximum(day, name) ?? []);
  const valueRange = { min: 0, max: Math.max(limit * MIN_SCALE_FACTOR, ...dayMaximums) };
  const getY = createScale(valueRange, PLOT_HEIGHT, 0);

  /** Outlines the part of each hour's bar that is above `baseline`. */
  function createBarsPath({ hours }: ChartDay, baseline: number): string {
    const barWidth = columnWidth / hours.length;
    const steps = hours.map((hour) => {
      const value = hour.status === 'past' ? undefined : hour[name];
      return `V${getY(Math.max(value ?? baseline, baseline))} h${barWidth}`;
    });
    return `M0 ${getY(baseline)} ${steps.join(' ')} V${getY(baseline)} Z`;
  }

  function renderDay(day: ChartDay) {
    const maximum = findDayMaximum(day, name);
    const isOverLimit = maximum !== undefined && maximum > limit;
    return (
      <>
        <ChartText color={isOverLimit ? 'warning' : 'text'} style={isOverLimit && styles.bold}>
          {formatQuantityParts(quantity, maximum).value}
        </ChartText>
        <Svg width={columnWidth} height={PLOT_HEIGHT}>
          <Path d={createBarsPath(day, 0)} fill={colors.secondaryText} opacity={0.3} />
          <Path d={createBarsPath(day, limit)} fill={colors.warning} />
          <Line
            x2={columnWidth}
            y1={getY(limit)}
            y2={getY(limit)}
            stroke={colors.text}
            strokeDasharray="3 2"
          />
        </Svg>
      </>
    );
  }

  const axis = (
    <>
      <ChartText variant="label">{label}</ChartText>
      <ChartText style={styles.limit}>{formatQuantity(quantity, limit)}</ChartText>
    </>
  );
  return <DayColumns days={days} axis={axis} renderDay={renderDay} />;
}

const styles = StyleSheet.create({
  bold: { fontWeight: '700' },
  limit: { marginBottom: 8 },
});
