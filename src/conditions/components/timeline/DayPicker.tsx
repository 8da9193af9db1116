import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { joinText } from '@domain/text/joinText';
import type { LocalDate } from '@domain/time/localDates';
import { formatDay, formatWeekday } from '@domain/time/timeText';
import { DatePicker } from '@/ui/DatePicker';
import { useHaptics } from '@/ui/hooks/useHaptics';
import { useUnits } from '@/ui/hooks/useUnits';
import { Icon } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { CARD_RADIUS, MIN_TARGET_SIZE, useTheme, type ThemeColor } from '@/ui/theme';
import { formatDirection } from '../../calculations/conditionsText';
import type { LimitResult } from '../../calculations/limits';
import type { LocationTime } from '../../calculations/locationTime';
import {
  formatDayStatus,
  formatThunderAndFog,
  listDayOutlooks,
  type DayOutlook,
  type OutlookLookup,
} from '../../calculations/outlook';
import { LIMIT_STATUS_STYLES } from '../severityColors';

const MIN_EDGE_MARGIN = 4;
const MAX_BAR_HEIGHT = 22;
const FULL_SCALE_KT = 25;
// The night theme's status colors are similar, so a bar within the limits is also dimmer.
const WITHIN_LIMITS_OPACITY = 0.65;

function getBarColor(step: LimitResult | undefined): ThemeColor {
  if (step?.weather.windKt === undefined) return 'divider';
  const { status, weather } = step;
  const needsCaution = weather.isThunderPossible || weather.isFogPossible;
  return status === 'withinLimits' && needsCaution ? 'warning' : LIMIT_STATUS_STYLES[status].color;
}

/** A bar's height is the wind, on one scale for every day. Its color is the status. */
function WindBars({ steps }: DayOutlook) {
  const { colors } = useTheme();
  return (
    <View style={styles.bars}>
      {steps.map((step, index) => {
        const windKt = step?.weather.windKt;
        const color = getBarColor(step);
        const appearance = {
          height: Math.min((windKt ?? 0) / FULL_SCALE_KT, 1) * MAX_BAR_HEIGHT,
          opacity: color === 'success' ? WITHIN_LIMITS_OPACITY : 1,
          backgroundColor: colors[color],
        };
        return <View key={index} style={[styles.bar, appearance]} />;
      })}
    </View>
  );
}

type DayTextProps = { value?: string; unit?: string; color?: ThemeColor };

/** A `color` also makes the text semibold. */
function DayText({ value, unit, color }: DayTextProps) {
  return (
    <Text
      variant="axis"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      allowFontScaling={false}
      style={color && styles.emphasized}
    >
      {value}
      {!!unit && (
        <Text variant="axis" allowFontScaling={false} style={styles.unit}>{` ${unit}`}</Text>
      )}
    </Text>
  );
}

type DayProps = { outlook: DayOutlook; today: LocalDate; isSelected: boolean; onPress(): void };

function DayButton({ outlook, today, isSelected, onPress }: DayProps) {
  const { colors } = useTheme();
  const { formatQuantity, formatQuantityParts } = useUnits();
  const { date, worstWeather } = outlook;
  const { windKt, waveHeightFt, isSheltered } = worstWeather;
  const windDirection = formatDirection(worstWeather.windFromDeg);
  const hasWaves = waveHeightFt !== undefined && !isSheltered;
  const spokenParts = [
    formatDay(date, today),
    windKt !== undefined && `wind up to ${formatQuantity('windSpeed', windKt)} ${windDirection}`,
    hasWaves && `waves up to ${formatQuantity('height', waveHeightFt)}`,
    formatDayStatus(outlook),
    formatThunderAndFog(worstWeather),
  ];

  return (
    <Pressable
      role="button"
      aria-label={joinText(spokenParts, ', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.day,
        isSelected && { backgroundColor: colors.grouped, boxShadow: `0 0 0 2px ${colors.action}` },
        pressed && { backgroundColor: colors.pressed },
      ]}
    >
      <DayText value={date === today ? 'Today' : formatWeekday(date)} color="action" />
      <WindBars {...outlook} />
      {windDirection !== undefined && <DayText value={windDirection} />}
      <DayText {...formatQuantityParts('windSpeed', windKt)} color="text" />
      {hasWaves && <DayText {...formatQuantityParts('height', waveHeightFt)} color="text" />}
      <View style={styles.icons}>
        {worstWeather.isThunderPossible && <Icon name="flash" size={14} color="warning" />}
        {worstWeather.isFogPossible && <Icon name="weather-fog" size={14} color="warning" />}
      </View>
    </Pressable>
  );
}

type Props = {
  date: LocalDate;
  time: LocationTime;
  getOutlook: OutlookLookup;
  onChange(date: LocalDate): void;
};

/** The forecast's days with their highest wind and waves, and a calendar for any other date. */
export function DayPicker({ date, time, getOutlook, onChange }: Props) {
  const playHaptic = useHaptics();
  const outlooks = useMemo(() => listDayOutlooks(getOutlook, time), [getOutlook, time]);
  // On a small phone, the days' targets need part of the screen's margins.
  const maxWidth = useWindowDimensions().width - 2 * MIN_EDGE_MARGIN;
  const minWidth = Math.min(outlooks.length * MIN_TARGET_SIZE, maxWidth);

  function selectDay(outlook: DayOutlook) {
    playHaptic('selection');
    onChange(outlook.date);
  }

  return (
    <View style={styles.picker}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="headline">
            Pick a day
          </Text>
          <Text variant="caption">Highest wind and waves</Text>
        </View>
        <DatePicker label="Date" date={date} onChange={onChange} />
      </View>
      <View style={[styles.days, { minWidth }]}>
        {outlooks.map((outlook) => (
          <DayButton
            key={outlook.date}
            outlook={outlook}
            today={time.today}
            isSelected={outlook.date === date}
            onPress={() => selectDay(outlook)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4, gap: 8 },
  titles: { flex: 1 },
  days: { flexDirection: 'row', alignSelf: 'center', width: '100%' },
  day: { flex: 1, alignItems: 'center', paddingVertical: 4, borderRadius: CARD_RADIUS },
  bars: {
    width: 32,
    height: MAX_BAR_HEIGHT,
    marginVertical: 3,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 1,
  },
  bar: { flex: 1, minHeight: 2, borderRadius: 1 },
  icons: { flexDirection: 'row' },
  emphasized: { fontWeight: '600' },
  unit: { fontSize: 10, fontWeight: '400' },
});
