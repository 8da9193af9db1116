import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinText } from '@domain/text/joinText';
import { formatCount } from '@domain/text/numberText';
import { isInRange } from '@domain/time/timeRange';
import { formatWeekday } from '@domain/time/timeText';
import { formatWindReading } from '@/conditions/calculations/conditionsText';
import { useUnits } from '@/ui/hooks/useUnits';
import { Text } from '@/ui/Text';
import { RankBadge } from '../../components/rankedRows';
import { formatWaves, formatSustainedWind } from '../../forecast/forecastText';
import type { Limits } from '@/conditions/calculations/limits';
import { combineWorstWeather } from '@/conditions/calculations/weather';
import { useTheme } from '@/ui/theme';
import { groupByDay, listSummaryHours, type AssessedDay, type AssessedHour } from '../assessHours';
import type { FishingWindow } from '../rankWindows';
import { formatExclusion } from '../windowText';

const AXIS_LABELS = ['6 am', 'Noon', '6 pm'];

/** Consecutive hours that look alike: a ranked window, clear hours, or those with one `cause`. */
type Block = { hourCount: number; rank: number; isPast: boolean; cause?: string };

type Ranking = { windows: FishingWindow[]; limits: Limits };

function formatCaution({ weather }: AssessedHour): string | undefined {
  if (weather.isThunderPossible) return 'Storms';
  return weather.isFogPossible ? 'Fog' : undefined;
}

function listBlocks(hours: AssessedHour[], { windows, limits }: Ranking): Block[] {
  const blocks: Block[] = [];
  for (const hour of hours) {
    const rank = windows.findIndex((window) => isInRange(hour.startMs, window)) + 1;
    const isPast = hour.status === 'past';
    const cause =
      rank > 0 || isPast ? undefined : (formatExclusion(hour, limits) ?? formatCaution(hour));
    const last = blocks.at(-1);
    if (last?.rank === rank && last.isPast === isPast && last.cause === cause) last.hourCount += 1;
    else blocks.push({ hourCount: 1, rank, isPast, cause });
  }
  return blocks;
}

/** The bars leave no room to scale text. Each row's label repeats it for screen readers. */
function ChartText(props: ComponentProps<typeof Text>) {
  return <Text variant="axis" numberOfLines={1} allowFontScaling={false} {...props} />;
}

function HourBlock({ hourCount, rank, isPast, cause }: Block) {
  const { colors } = useTheme();
  const width = { flex: hourCount };
  if (rank > 0) return <RankBadge rank={rank} style={width} />;
  if (isPast) return <View style={width} />;
  if (!cause) return <View style={[styles.clear, width, { backgroundColor: colors.success }]} />;
  // An hour is about as wide as a character.
  return (
    <View style={[styles.excluded, width, { backgroundColor: colors.fill }]}>
      {hourCount >= cause.length && <ChartText>{cause}</ChartText>}
    </View>
  );
}

function DayRow({ day, ...ranking }: Ranking & { day: AssessedDay }) {
  const { units, formatQuantity } = useUnits();
  const summaryWeather = listSummaryHours(day).map((hour) => hour.weather);
  if (summaryWeather.length === 0) return null;

  const weather = summaryWeather.reduce(combineWorstWeather);
  const hourCount = day.hours.filter(({ status }) => status === 'withinLimits').length;
  const summary = joinText(
    [
      `${formatWeekday(day.date)}: ${formatCount(hourCount, 'hour')} within your limits`,
      `wind ${formatWindReading(weather, units)}`,
      `waves ${formatWaves(weather, units)}`,
    ],
    '; ',
  );
  return (
    <View accessible role="img" aria-label={summary} style={styles.row}>
      <ChartText variant="label" style={styles.weekday}>
        {formatWeekday(day.date)}
      </ChartText>
      <View style={styles.bar}>
        {listBlocks(day.hours, ranking).map((block, index) => (
          <HourBlock key={index} {...block} />
        ))}
      </View>
      <View style={styles.readings}>
        <ChartText color="text">{formatSustainedWind(weather, units)}</ChartText>
        {!weather.isSheltered && (
          <ChartText>{formatQuantity('height', weather.waveHeightFt)}</ChartText>
        )}
      </View>
    </View>
  );
}

type Props = Ranking & { hours: AssessedHour[]; timeZone: string };

/** One bar for each day, from midnight to midnight, beside its highest wind and waves by daylight. */
export function WeekChart({ hours, timeZone, ...ranking }: Props) {
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.row}>
        <View style={styles.weekday} />
        <View style={styles.axis}>
          {AXIS_LABELS.map((label) => (
            <ChartText key={label} align="center" style={styles.axisLabel}>
              {label}
            </ChartText>
          ))}
        </View>
        <View style={styles.readings}>
          <ChartText>Daytime max</ChartText>
        </View>
      </View>
      {groupByDay(hours, timeZone).map((day) => (
        <DayRow key={day.date} {...ranking} day={day} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { margin: 12, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekday: { width: 38 },
  readings: { width: 88, alignItems: 'flex-end' },
  axis: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  axisLabel: { width: '25%' },
  bar: { flex: 1, height: 30, flexDirection: 'row' },
  clear: { marginVertical: 3, opacity: 0.4 },
  excluded: { marginVertical: 3, alignItems: 'center', justifyContent: 'center' },
});
