import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TideExtreme } from '@domain/conditions/payloads';
import { joinText } from '@domain/text/joinText';
import { MISSING_VALUE } from '@domain/text/numberText';
import type { LocalDate } from '@domain/time/localDates';
import { formatTime, formatWeekday } from '@domain/time/timeText';
import { FOG_TEXT, THUNDER_TEXT, type Weather } from '@/conditions/calculations/weather';
import { LIMIT_STATUS_STYLES } from '@/conditions/components/severityColors';
import { useUnits } from '@/ui/hooks/useUnits';
import { Icon, type IconName } from '@/ui/Icon';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import {
  getTint,
  MAX_FIXED_TEXT_SCALE,
  PRESSED_OPACITY,
  SCREEN_MARGIN,
  useTheme,
} from '@/ui/theme';
import { formatTimeRange } from '../bestTimes/windowText';
import {
  formatSustainedWind,
  formatWaves,
  UNCHECKED_ADVISORIES_TEXT,
} from '../forecast/forecastText';
import { openBestTimes } from '../planRoutes';
import type { DayStatus, GridSpot, SpotDay, SpotWeek } from './spotWeeks';

const DAY_STYLES = {
  ...LIMIT_STATUS_STYLES,
  caution: { icon: 'circle-half-full', color: 'warning' },
} as const;

const STATUS_LABELS: Record<DayStatus, string> = {
  withinLimits: 'within your limits',
  caution: 'use caution',
  overLimit: 'over your limits',
  advisory: 'under an advisory',
  noForecast: 'no forecast',
};

function getDayIcon(status: DayStatus, weather: Weather): IconName {
  if (status === 'caution' && weather.isThunderPossible) return 'flash';
  if (status === 'caution' && weather.isFogPossible) return 'weather-fog';
  return DAY_STYLES[status].icon;
}

/** Returns text such as "H 7:12 am". */
function formatTide(tide: TideExtreme | undefined, timeZone: string): string {
  if (!tide) return MISSING_VALUE;
  return `${tide.kind === 'high' ? 'H' : 'L'} ${formatTime(tide.timeMs, timeZone)}`;
}

function CellText(props: ComponentProps<typeof Text>) {
  return (
    <Text
      variant="axis"
      color="text"
      align="center"
      maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
      {...props}
    />
  );
}

function DayCell({ spot, day, timeZone }: { spot: GridSpot; day: SpotDay; timeZone: string }) {
  const { colors } = useTheme();
  const { units, formatQuantity } = useUnits();
  const { date, summary, tide } = day;
  if (!summary) {
    return (
      <View accessible style={[styles.cell, { backgroundColor: colors.fill }]}>
        <CellText variant="label">{formatWeekday(date)}</CellText>
        <CellText color="secondaryText">Day’s over</CellText>
      </View>
    );
  }

  const { status, weather, window, exclusionText = 'No window' } = summary;
  const { color } = DAY_STYLES[status];
  const windText = formatSustainedWind(weather, units);
  const waveText = weather.isSheltered
    ? 'Sheltered'
    : formatQuantity('height', weather.waveHeightFt);
  const windowText = window && formatTimeRange(window, timeZone);
  const label = joinText(
    [
      `${spot.name}, ${formatWeekday(date)}: ${STATUS_LABELS[status]}`,
      weather.isThunderPossible && THUNDER_TEXT,
      weather.isFogPossible && FOG_TEXT,
      `wind ${windText}`,
      `waves ${formatWaves(weather, units)}`,
      tide && `${tide.kind} tide ${formatTime(tide.timeMs, timeZone)}`,
      windowText && `best ${windowText}`,
    ],
    '; ',
  );

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => openBestTimes(spot, spot.id, date)}
      style={({ pressed }) => [
        styles.cell,
        { backgroundColor: getTint(colors[color]), borderTopColor: colors[color] },
        pressed && { opacity: PRESSED_OPACITY },
      ]}
    >
      <View style={styles.cellHeader}>
        <CellText variant="label">{formatWeekday(date)}</CellText>
        <Icon name={getDayIcon(status, weather)} size={18} color={color} />
      </View>
      <CellText>{`${windText}\n${waveText}`}</CellText>
      <CellText>{formatTide(tide, timeZone)}</CellText>
      <CellText color={color} style={styles.statusText}>
        {windowText ?? exclusionText}
      </CellText>
    </Pressable>
  );
}

/** `week` is absent while it is being calculated. */
export type SpotWeekRowProps = {
  spot: GridSpot;
  week?: SpotWeek;
  dates: LocalDate[];
  isLoading: boolean;
};

export function SpotWeekRow({ spot, week, dates, isLoading }: SpotWeekRowProps) {
  const { colors } = useTheme();
  // A forecast that is still downloading must not read as missing.
  const days = (week?.days ?? []).filter(
    ({ summary }) => !isLoading || summary?.status !== 'noForecast',
  );

  function renderCell(date: LocalDate) {
    const day = days.find((candidate) => candidate.date === date);
    if (week && day) return <DayCell key={date} spot={spot} day={day} timeZone={week.timeZone} />;
    return <View key={date} style={[styles.cell, { backgroundColor: colors.fill }]} />;
  }

  function renderNote() {
    if (week?.isLand) return <Text variant="caption">No marine data at this point</Text>;
    if (!week || days.length === 0) return <Text variant="caption">Loading…</Text>;
    if (week.areAdvisoriesKnown) return null;
    return (
      <Text variant="caption" color="warning">
        {UNCHECKED_ADVISORIES_TEXT}
      </Text>
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.rowHeader}>
        <Text variant="rowTitle">{spot.name}</Text>
        {renderNote()}
      </View>
      {!week?.isLand && <View style={styles.cells}>{dates.map(renderCell)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8, gap: 4 },
  rowHeader: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  cells: { flexDirection: 'row', gap: 4, marginHorizontal: -4 },
  cell: {
    flex: 1,
    minHeight: 96,
    paddingVertical: 4,
    gap: 1,
    borderRadius: 6,
    borderTopWidth: 4,
    borderTopColor: 'transparent',
  },
  cellHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  statusText: { fontWeight: '700' },
});
