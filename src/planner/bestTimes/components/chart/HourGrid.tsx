import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { HOUR_MS } from '@domain/durations';
import { getTimeOfDayMs } from '@domain/time/localDates';
import { isInRange } from '@domain/time/timeRange';
import { useTheme } from '@/ui/theme/useTheme';
import type { AssessedHour } from '../../assessHours';
import type { ChartDay } from '../../chartDays';
import { groupRuns } from '../../groupRuns';
import type { FishingWindow } from '../../rankWindows';
import { RankBadge } from '../RankBadge';
import { DayColumns, ChartText } from './DayColumns';
import { LightMark, SolunarMark, StatusMark, TideMark } from './marks';

const HOUR_HEIGHT = 9;
const GRID_HEIGHT = 24 * HOUR_HEIGHT;
const TICK_HEIGHT = 16;
const HOUR_TICKS = [
  { hour: 6, label: '6 am' },
  { hour: 12, label: 'Noon' },
  { hour: 18, label: '6 pm' },
];

type ColumnProps = { windows: FishingWindow[]; timeZone: string; columnWidth: number };

function DayColumn({ day, windows, timeZone, columnWidth }: ColumnProps & { day: ChartDay }) {
  const { colors } = useTheme();

  // Wall-clock time sets the position, so a day with a clock change still matches the axis.
  function layOutRuns<Value>(getValue: (hour: AssessedHour) => Value | undefined) {
    return groupRuns(day.hours, getValue).map(({ value, items }) => {
      const { startMs } = items[0];
      const y = (getTimeOfDayMs(startMs, timeZone) / HOUR_MS) * HOUR_HEIGHT;
      const lastStartMs = items.at(-1)?.startMs ?? startMs;
      const endY = (getTimeOfDayMs(lastStartMs, timeZone) / HOUR_MS + 1) * HOUR_HEIGHT;
      return { key: startMs, value, box: { y, width: columnWidth, height: endY - y } };
    });
  }

  const pastRuns = layOutRuns(({ status }) => (status === 'past' ? status : undefined));
  const windowRuns = layOutRuns(({ startMs }) =>
    windows.find((window) => isInRange(startMs, window)),
  );

  return (
    <View style={styles.column}>
      <Svg width={columnWidth} height={GRID_HEIGHT}>
        {layOutRuns((hour) => hour.light).map(({ key, value, box }) => (
          <LightMark key={key} light={value} box={box} />
        ))}
        {layOutRuns((hour) => hour.status).map(({ key, value, box }) => (
          <StatusMark key={key} status={value} box={box} />
        ))}
        {layOutRuns((hour) => hour.movingTide).map(({ key, value, box }) => (
          <TideMark key={key} kind={value} box={box} x={columnWidth * 0.3} />
        ))}
        {layOutRuns((hour) => hour.solunarPeriod).map(({ key, value, box }) => (
          <SolunarMark key={key} kind={value} box={box} x={columnWidth * 0.7} />
        ))}
      </Svg>
      {pastRuns.map(({ key, box }) => (
        <View
          key={key}
          style={[
            styles.overlay,
            styles.past,
            { height: box.height, backgroundColor: colors.grouped },
          ]}
        />
      ))}
      {windowRuns.map(({ key, value, box }) => (
        <RankBadge
          key={key}
          rank={windows.indexOf(value) + 1}
          style={[styles.overlay, { top: box.y, height: box.height }]}
        />
      ))}
    </View>
  );
}

/** A week calendar: each column is a day from midnight to midnight. */
export function HourGrid({ days, ...columnProps }: ColumnProps & { days: ChartDay[] }) {
  const axis = HOUR_TICKS.map(({ hour, label }) => (
    <ChartText key={hour} style={[styles.tick, { top: hour * HOUR_HEIGHT - TICK_HEIGHT / 2 }]}>
      {label}
    </ChartText>
  ));
  return (
    <DayColumns
      days={days}
      axis={axis}
      renderDay={(day) => <DayColumn {...columnProps} day={day} />}
    />
  );
}

const styles = StyleSheet.create({
  column: { borderRadius: 6, overflow: 'hidden' },
  overlay: { position: 'absolute', left: 0, right: 0 },
  past: { top: 0, opacity: 0.8 },
  tick: { position: 'absolute', lineHeight: TICK_HEIGHT },
});
