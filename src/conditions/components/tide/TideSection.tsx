import { StyleSheet, View } from 'react-native';
import type { TideExtreme } from '@domain/conditions/payloads';
import type { NearbyStation } from '@domain/conditions/stations';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import {
  addDays,
  getDayRange,
  getLocalDate,
  getTimeOfDayMs,
  type LocalDate,
} from '@domain/time/localDates';
import type { TimeRange } from '@domain/time/timeRange';
import { formatTime } from '@domain/time/timeText';
import { DatePicker } from '@/ui/DatePicker';
import { useUnits } from '@/ui/hooks/useUnits';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import {
  formatTimeZoneNote,
  formatWeekdayTime,
  type LocationTime,
} from '../../calculations/locationTime';
import { useTidePrediction } from '../../hooks/useTidePrediction';
import { COMPUTED_SOURCE, ConditionsSection, MissingDataRow } from '../ConditionsSection';
import { PresentTideRows } from './PresentTideRows';
import { TideChart } from './TideChart';
import { TideStationRow } from './TideStationRow';

type Props = {
  position: Position;
  station?: NearbyStation;
  date: LocalDate;
  /** The width of the curve. */
  dayCount: 1 | 2;
  time: LocationTime;
  onStationChange?(stationId: string): void;
  onDateChange?(date: LocalDate): void;
};

/** Today's curve starts this long ago, to show where the tide has come from. */
const HISTORY_MS = 6 * HOUR_MS;
const UPCOMING_EXTREME_COUNT = 4;

const EXTREME_KINDS = {
  high: { label: 'High', icon: 'arrow-collapse-up' },
  low: { label: 'Low', icon: 'arrow-collapse-down' },
} as const;

function getCurveRange({ date, dayCount, time }: Props): TimeRange {
  if (date !== time.today) return getDayRange(date, time.timeZone, dayCount);
  const hourStartMs = time.nowMs - (getTimeOfDayMs(time.nowMs, time.timeZone) % HOUR_MS);
  const startMs = hourStartMs - HISTORY_MS;
  return { startMs, endMs: startMs + dayCount * DAY_MS };
}

function listShownExtremes(extremes: TideExtreme[], { date, time }: Props): TideExtreme[] {
  return date === time.today
    ? extremes.filter(({ timeMs }) => timeMs > time.nowMs).slice(0, UPCOMING_EXTREME_COUNT)
    : extremes.filter(({ timeMs }) => getLocalDate(timeMs, time.timeZone) === date);
}

function DateStepper({ date, onChange }: { date: LocalDate; onChange(date: LocalDate): void }) {
  return (
    <View style={styles.dateStepper}>
      <IconButton
        icon="chevron-left"
        label="Previous day"
        onPress={() => onChange(addDays(date, -1))}
      />
      <DatePicker label="Tide date" date={date} onChange={onChange} />
      <IconButton
        icon="chevron-right"
        label="Next day"
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}

export function TideSection(props: Props) {
  const { position, station, date, time, onStationChange, onDateChange } = props;
  const { formatQuantity } = useUnits();
  const range = getCurveRange(props);
  const data = useTidePrediction(station, range);
  const { prediction } = data;
  const isToday = date === time.today;
  const formatExtremeTime = (timeMs: number) =>
    isToday ? formatWeekdayTime(timeMs, time) : formatTime(timeMs, time.timeZone);

  if (!station) {
    return (
      <Section title="Tides">
        <TideStationRow position={position} onStationChange={onStationChange} />
      </Section>
    );
  }
  return (
    <ConditionsSection
      title="Tides"
      data={data}
      nowMs={time.nowMs}
      sources={prediction?.isComputed ? [COMPUTED_SOURCE] : undefined}
      notes={[formatTimeZoneNote(time, range.endMs)]}
      action={
        onDateChange && !isToday
          ? { label: 'Today', onPress: () => onDateChange(time.today) }
          : undefined
      }
    >
      <TideStationRow
        position={position}
        station={station}
        prediction={prediction}
        onStationChange={onStationChange}
      />
      {onDateChange && <DateStepper date={date} onChange={onDateChange} />}
      {prediction ? (
        <TideChart station={station} prediction={prediction} range={range} time={time} />
      ) : (
        <MissingDataRow subject="tides" data={data} emptyText="No predictions for this date" />
      )}
      {prediction && isToday && (
        <PresentTideRows station={station} prediction={prediction} nowMs={time.nowMs} />
      )}
      {listShownExtremes(prediction?.extremes ?? [], props).map(({ kind, timeMs, heightFt }) => (
        <Row
          key={`${kind}${timeMs}`}
          leading={<Icon name={EXTREME_KINDS[kind].icon} color="action" />}
          title={`${EXTREME_KINDS[kind].label} · ${formatExtremeTime(timeMs)}`}
          value={formatQuantity('tideHeight', heightFt)}
        />
      ))}
    </ConditionsSection>
  );
}

const styles = StyleSheet.create({
  dateStepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: 4,
  },
});
