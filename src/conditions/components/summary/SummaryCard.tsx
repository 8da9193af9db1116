import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Station } from '@domain/conditions/stations';
import { joinText } from '@domain/text/joinText';
import { getDayRange } from '@domain/time/localDates';
import { formatAge, formatTime } from '@domain/time/timeText';
import { useUnits } from '@/ui/hooks/useUnits';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN } from '@/ui/theme/metrics';
import { describeWaves, describeWind } from '../../calculations/conditionsText';
import { calculatePressureTrend, sampleForecast } from '../../calculations/forecast';
import type { LocationTime } from '../../calculations/locationTime';
import { sampleSstF } from '../../calculations/marinePoint';
import {
  calculateTideState,
  formatTideSource,
  type TidePrediction,
} from '../../calculations/tides';
import type { MarinePointData } from '../../hooks/useMarinePoint';
import { useTidePrediction } from '../../hooks/useTidePrediction';
import { getWaveColor, getWindColor } from '../severityColors';
import { SummaryReading } from './SummaryReading';

type Props = { data: MarinePointData; tideStation?: Station; time: LocationTime };

type TideReadingProps = { hasStation: boolean; prediction?: TidePrediction; time: LocationTime };

function TideReading({ hasStation, prediction, time }: TideReadingProps) {
  const { formatQuantityParts } = useUnits();
  const tide = prediction && calculateTideState(prediction, time.nowMs);
  const { value, unit } = formatQuantityParts('tideHeight', tide?.heightFt);
  const next = tide?.nextExtreme;
  const nextText = next && `${next.kind} ${formatTime(next.timeMs, time.timeZone)}`;
  return (
    <SummaryReading
      label="Tide"
      value={value}
      unit={joinText([unit, tide?.direction], ' ')}
      detail={hasStation ? nextText : 'no station'}
    />
  );
}

export function SummaryCard({ data: { point, states }, tideStation, time }: Props) {
  const { units, formatQuantity, formatQuantityParts } = useUnits();
  const { nowMs } = time;
  const step = useMemo(() => sampleForecast(point, nowMs), [point, nowMs]);
  const pressure = formatQuantity('pressure', step.pressureHpa);
  const [, , sstState] = states;
  const sstImage = point.sst && sstState?.entry;
  const waveHeight = formatQuantityParts('height', step.waveHeightFt);
  const waveColor = getWaveColor(step.waveHeightFt);
  const { prediction } = useTidePrediction(tideStation, getDayRange(time.today, time.timeZone));
  const airText =
    step.pressureHpa !== undefined &&
    joinText([
      `Air ${formatQuantity('airTemperature', step.airTemperatureF)}`,
      joinText([`Pressure ${pressure}`, calculatePressureTrend(point, nowMs)], ', '),
    ]);
  const notes = joinText([formatTideSource(tideStation, prediction), airText], '\n');

  return (
    <Section>
      <View style={styles.grid}>
        {!point.isSheltered && (
          <SummaryReading
            label="Waves"
            {...waveHeight}
            detail={describeWaves(step.waveFromDeg, step.wavePeriodS)}
            fromDeg={step.waveFromDeg}
            color={waveColor}
          />
        )}
        <SummaryReading
          label="Wind"
          {...formatQuantityParts('windSpeed', step.windKt)}
          detail={describeWind(step.windFromDeg, step.gustKt, units)}
          fromDeg={step.windFromDeg}
          color={getWindColor(step.windKt)}
        />
        <TideReading hasStation={tideStation !== undefined} prediction={prediction} time={time} />
        <SummaryReading
          label="Water"
          {...formatQuantityParts('temperature', sampleSstF(point))}
          detail={sstImage && formatAge(sstImage.issuedAt, nowMs)}
        />
        {point.isSheltered && (
          <SummaryReading label="Open-water waves" {...waveHeight} color={waveColor} />
        )}
      </View>
      {notes !== '' && (
        <Text variant="caption" style={styles.notes}>
          {notes}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
    paddingVertical: 10,
    gap: 8,
  },
  notes: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
