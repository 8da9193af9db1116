import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/Text';
import type { ChartDay } from '../../chartDays';

export const AXIS_WIDTH = 52;
export const COLUMN_GAP = 3;

/** Seven columns leave no room to scale text. The list below and the chart's label repeat it. */
export function ChartText(props: ComponentProps<typeof Text>) {
  return <Text variant="axis" numberOfLines={1} allowFontScaling={false} {...props} />;
}

type Props = { days: ChartDay[]; axis?: ReactNode; renderDay(day: ChartDay): ReactNode };

/** An axis cell and one column for each day, aligned with those of the other rows. */
export function DayColumns({ days, axis, renderDay }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.axis}>{axis}</View>
      {days.map((day) => (
        <View key={day.date} style={styles.column}>
          {renderDay(day)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: COLUMN_GAP },
  axis: { width: AXIS_WIDTH, justifyContent: 'flex-end' },
  column: { flex: 1, alignItems: 'center' },
});
