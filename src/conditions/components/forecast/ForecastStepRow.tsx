import { View } from 'react-native';
import { joinText } from '@domain/text/joinText';
import { formatHour } from '@domain/time/timeText';
import { useUnits } from '@/ui/hooks/useUnits';
import {
  describeGusts,
  describeWaves,
  describeWind,
  formatDegrees,
} from '../../calculations/conditionsText';
import type { ForecastStepWithTrend } from '../../calculations/forecast';
import { getWaveColor, getWindColor } from '../severityColors';
import { ColumnText, ForecastCell, ForecastColumns } from './ForecastColumns';

type Props = { step: ForecastStepWithTrend; timeZone: string };

export function ForecastStepRow({ step, timeZone }: Props) {
  const { units, formatQuantity, formatQuantityParts } = useUnits();
  const hour = formatHour(step.timeMs, timeZone);
  const pressure = formatQuantityParts('pressure', step.pressureHpa);
  const waveDetail = describeWaves(step.waveFromDeg, step.wavePeriodS);
  const spokenParts = [
    hour,
    `wind ${formatQuantity('windSpeed', step.windKt)}`,
    describeWind(step.windFromDeg, step.gustKt, units),
    `waves ${formatQuantity('height', step.waveHeightFt)}`,
    waveDetail,
    `air ${formatQuantity('airTemperature', step.airTemperatureF)}`,
    `pressure ${formatQuantity('pressure', step.pressureHpa)}`,
    step.pressureTrend,
  ];

  return (
    <View accessible aria-label={joinText(spokenParts, ', ')}>
      <ForecastColumns
        time={<ColumnText color="text">{hour}</ColumnText>}
        trend={
          <>
            <ColumnText>{pressure.value}</ColumnText>
            {!!step.pressureTrend && <ColumnText>{step.pressureTrend}</ColumnText>}
          </>
        }
        wind={
          <ForecastCell
            value={formatQuantityParts('windSpeed', step.windKt).value}
            detail={describeGusts(step.gustKt, units)}
            fromDeg={step.windFromDeg}
            color={getWindColor(step.windKt)}
          />
        }
        waves={
          <ForecastCell
            value={formatQuantityParts('height', step.waveHeightFt).value}
            detail={waveDetail}
            fromDeg={step.waveFromDeg}
            color={getWaveColor(step.waveHeightFt)}
          />
        }
        air={<ForecastCell value={formatDegrees(step.airTemperatureF, units)} />}
      />
    </View>
  );
}
