import { StyleSheet, View } from 'react-native';
import { getMoonPhaseName } from '@domain/astronomy/moonPhase';
import { OCEAN_MODEL_SOURCE, type Tile } from '@domain/conditions/payloads';
import { joinText, type OptionalText } from '@domain/text/joinText';
import { formatNumber, MISSING_VALUE } from '@domain/text/numberText';
import { formatAge } from '@domain/time/timeText';
import { useProfile } from '@/store/profile';
import { useUnits } from '@/ui/hooks/useUnits';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN, type ThemeColor } from '@/ui/theme';
import type { ConditionsEntry } from '../../cache/conditionsState';
import {
  formatDirection,
  formatGusts,
  formatWaveDistanceNote,
} from '../../calculations/conditionsText';
import { calculatePressureTrend, sampleForecast } from '../../calculations/forecast';
import { formatWeekdayTime, type LocationTime } from '../../calculations/locationTime';
import { sampleSstF } from '../../calculations/marinePoint';
import type { PointDay } from '../../calculations/pointDay';
import { formatAirVisibility, formatSky } from '../../calculations/sky';
import { sampleSstForecastF } from '../../calculations/sstForecast';
import { calculateTideState, formatTideSource } from '../../calculations/tides';
import { DirectionArrow } from '../DirectionArrow';
import { getLimitColor } from '../severityColors';

type Props = {
  day: PointDay;
  timeMs: number;
  time: LocationTime;
  sstEntry?: ConditionsEntry;
  sstForecastTile?: Tile;
};

type ReadingProps = {
  label: string;
  /** Follows the label, such as a compass point or "rising". */
  qualifier?: OptionalText;
  value: string;
  unit?: string;
  detail?: OptionalText;
  fromDeg?: number;
  color?: ThemeColor;
  detailColor?: ThemeColor;
};

function formatSpokenReading({ label, qualifier, value, unit, detail }: ReadingProps): string {
  const spokenValue = value === MISSING_VALUE ? 'not available' : joinText([value, unit], ' ');
  return joinText([label, spokenValue, qualifier, detail], ', ');
}

function LargeReading(props: ReadingProps) {
  const { label, qualifier, value, unit, detail, fromDeg, color, detailColor } = props;
  return (
    <View accessible aria-label={formatSpokenReading(props)} style={styles.largeReading}>
      <Text variant="caption">
        {label}
        {!!qualifier && <Text variant="label">{` ${qualifier}`}</Text>}
      </Text>
      <View style={styles.valueRow}>
        <Text variant="value" color={color}>
          {value}
        </Text>
        {!!unit && <Text variant="unit">{unit}</Text>}
        {fromDeg !== undefined && (
          <View style={styles.arrow}>
            <DirectionArrow towardDeg={fromDeg + 180} size={18} color={color} />
          </View>
        )}
      </View>
      {!!detail && (
        <Text variant="caption" color={detailColor}>
          {detail}
        </Text>
      )}
    </View>
  );
}

function SmallReading(props: ReadingProps) {
  const { label, value, detail, color } = props;
  return (
    <Text variant="caption" aria-label={formatSpokenReading(props)}>
      {`${label} `}
      <Text variant="label" color={color}>
        {value}
      </Text>
      {!!detail && ` ${detail}`}
    </Text>
  );
}

/** The latest image stands for the whole of today, but for no other day. */
function WaterReading({ day, timeMs, time, sstEntry, sstForecastTile }: Props) {
  const { formatQuantity } = useUnits();
  if (!day.point.sst || !sstEntry) return <SmallReading label="Water" value={MISSING_VALUE} />;

  const forecastF =
    timeMs > time.nowMs ? sampleSstForecastF(day.point, sstForecastTile, timeMs) : undefined;
  if (forecastF === undefined && day.date === time.today) {
    const isModel = sstEntry.source === OCEAN_MODEL_SOURCE;
    return (
      <SmallReading
        label="Water"
        value={formatQuantity('temperature', sampleSstF(day.point))}
        detail={joinText([isModel && 'model', formatAge(sstEntry.issuedAt, time.nowMs)], ', ')}
      />
    );
  }
  return (
    <SmallReading
      label="Water"
      value={formatQuantity('temperature', forecastF)}
      detail={forecastF === undefined ? 'no forecast' : 'forecast'}
    />
  );
}

/** The values at `timeMs`. */
export function ReadingsCard(props: Props) {
  const { day, timeMs, time } = props;
  const { units, formatQuantity, formatQuantityParts } = useUnits();
  const limits = useProfile();
  const { point } = day;
  const step = sampleForecast(point, timeMs);
  const tide = day.tide && calculateTideState(day.tide, timeMs);
  const nextExtreme = tide?.nextExtreme;
  const waveHeight = formatQuantityParts('height', step.waveHeightFt);
  const waveNote = step.waveHeightFt !== undefined && formatWaveDistanceNote(point, units);
  const sourceNotes = joinText([formatTideSource(day.tideStation, day.tide), waveNote], '\n');
  const sky = formatSky(step, units);

  return (
    <Section>
      <View style={styles.part}>
        <View style={styles.largeReadings}>
          <LargeReading
            label="Wind"
            qualifier={formatDirection(step.windFromDeg)}
            {...formatQuantityParts('windSpeed', step.windKt)}
            detail={formatGusts(step.gustKt, units)}
            fromDeg={step.windFromDeg}
            color={getLimitColor(step.windKt, limits.maxWindKt)}
            detailColor={getLimitColor(step.gustKt, limits.maxGustKt)}
          />
          {!point.isSheltered && (
            <LargeReading
              label="Waves"
              qualifier={formatDirection(step.waveFromDeg)}
              {...waveHeight}
              detail={step.wavePeriodS !== undefined && `every ${formatNumber(step.wavePeriodS)} s`}
              fromDeg={step.waveFromDeg}
              color={getLimitColor(step.waveHeightFt, limits.maxWaveHeightFt)}
            />
          )}
          <LargeReading
            label="Tide"
            {...formatQuantityParts('tideHeight', tide?.heightFt)}
            detail={day.tideStation ? tide?.direction : 'no station'}
          />
          {point.isSheltered && (
            <LargeReading label="Open-water waves" {...waveHeight} color="secondaryText" />
          )}
        </View>
        {nextExtreme && (
          <SmallReading
            label={`Next ${nextExtreme.kind} tide`}
            value={formatWeekdayTime(nextExtreme.timeMs, { ...time, today: day.date })}
            detail={`(${formatQuantity('tideHeight', nextExtreme.heightFt)})`}
          />
        )}
        {sourceNotes !== '' && <Text variant="caption">{sourceNotes}</Text>}
      </View>
      <View style={[styles.part, styles.smallReadings]}>
        <WaterReading {...props} />
        <SmallReading label="Air" value={formatQuantity('airTemperature', step.airTemperatureF)} />
        {sky !== MISSING_VALUE && (
          <SmallReading
            label="Sky"
            value={sky}
            detail={
              step.cloudCoverPercent !== undefined &&
              `${formatNumber(step.cloudCoverPercent)}% cloud`
            }
            color={step.isThunderPossible && 'warning'}
          />
        )}
        {step.airVisibilityNm !== undefined && (
          <SmallReading
            label="Visibility"
            value={formatAirVisibility(step.airVisibilityNm, units)}
          />
        )}
        <SmallReading label="Moon" value={getMoonPhaseName(day.range)} />
        {step.pressureHpa !== undefined && (
          <SmallReading
            label="Pressure"
            value={formatQuantity('pressure', step.pressureHpa)}
            detail={calculatePressureTrend(point, timeMs)}
          />
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  largeReading: { flexGrow: 1, minWidth: 72 },
  part: { paddingLeft: SCREEN_MARGIN, paddingRight: 8, paddingVertical: 8 },
  largeReadings: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingBottom: 6 },
  smallReadings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 2 },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 4 },
  arrow: { alignSelf: 'center' },
});
