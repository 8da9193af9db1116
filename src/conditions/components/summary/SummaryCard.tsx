import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Station } from '@domain/conditions/stations';
import { joinText } from '@domain/text/joinText';
import { createRangeAround } from '@domain/time/timeRange';
import { formatAge, formatTime } from '@domain/time/timeText';
import { useUnits } from '@/ui/hooks/useUnits';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN } from '@/ui/theme/metrics';
import { describeWaves, describeWind } from '../../calculations/conditionsText';
import { calculatePressureTrend, sampleForecast } from '../../calculations/forecast';
import type { LocationTime } from '../../calculations/locationTime';
import { sampleSstF } from '../../calculations/marinePoint';
import { calculateTideState } from '../../calculations/tides';
import type { MarinePointData } from '../../hooks/useMarinePoint';
import { useTidePrediction } from '../../hooks/useTidePrediction';
import { getWaveColor, getWindColor } from '../severityColors';
import { SummaryReading } from './SummaryReading';

type Props = { data: MarinePointData; tideStation?: Station; time: LocationTime };

function TideReading({ tideStation, time }: Omit<Props, 'data'>) {
  const { formatQuantityParts } = useUnits();
  const { prediction } = useTidePrediction(tideStation, createRangeAround(time.nowMs, 0));
  const tide = prediction && calculateTideState(prediction, time.nowMs);
  const { value, unit } = formatQuantityParts('tideHeight', tide?.heightFt);
  const next = tide?.nextExtreme;
  const nextText = next && `${next.kind} ${formatTime(next.timeMs, time.timeZone)}`;
  return (
    <SummaryReading
      label="Tide"
      value={value}
      unit={joinText([unit, tide?.direction], ' ')}
      detail={tideStation ? nextText : 'no station'}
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

  return (
    <Section>
      <View style={styles.grid}>
        <SummaryReading
          label="Waves"
          {...formatQuantityParts('height', step.waveHeightFt)}
          detail={describeWaves(step.waveFromDeg, step.wavePeriodS)}
          fromDeg={step.waveFromDeg}
          color={getWaveColor(step.waveHeightFt)}
        />
        <SummaryReading
          label="Wind"
          {...formatQuantityParts('windSpeed', step.windKt)}
          detail={describeWind(step.windFromDeg, step.gustKt, units)}
          fromDeg={step.windFromDeg}
          color={getWindColor(step.windKt)}
        />
        <TideReading tideStation={tideStation} time={time} />
        <SummaryReading
          label="Water"
          {...formatQuantityParts('temperature', sampleSstF(point))}
          detail={sstImage && formatAge(sstImage.issuedAt, nowMs)}
        />
      </View>
      {step.pressureHpa !== undefined && (
        <Text variant="caption" style={styles.airLine}>
          {joinText([
            `Air ${formatQuantity('airTemperature', step.airTemperatureF)}`,
            joinText([`Pressure ${pressure}`, calculatePressureTrend(point, nowMs)], ', '),
          ])}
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
  airLine: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
});
