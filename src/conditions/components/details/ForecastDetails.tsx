import { StyleSheet, View } from 'react-native';
import { joinText } from '@domain/text/joinText';
import { formatHour } from '@domain/time/timeText';
import { getUnitSymbol } from '@domain/units';
import { useProfile } from '@/store/profile';
import { useUnits } from '@/ui/hooks/useUnits';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { MAX_FIXED_TEXT_SCALE, type ThemeColor } from '@/ui/theme';
import type { ConditionsRequest } from '../../cache/conditionsState';
import {
  formatDirection,
  formatGusts,
  formatSource,
  formatWaveDistanceNote,
  formatWaveDetail,
  formatWindReading,
} from '../../calculations/conditionsText';
import {
  calculatePressureTrend,
  listForecastSteps,
  type ForecastStep,
} from '../../calculations/forecast';
import type { PointDay } from '../../calculations/pointDay';
import { getLimitColor } from '../severityColors';
import { DetailsNotes, formatMissingReason } from './DetailsTabs';

type Props = { day: PointDay; forecast: ConditionsRequest; nowMs: number };

const COLUMN_WEIGHTS = { time: 48, wind: 68, waves: 74, air: 30, pressure: 68 };

const THUNDER_NOTE = 'Thunderstorms can form where none is shown. Check the official forecast.';

type CellProps = {
  column: keyof typeof COLUMN_WEIGHTS;
  value: string;
  detail?: string;
  color?: ThemeColor;
};

/** Its text shrinks to the column, so that the table stays aligned on a narrow phone. */
function Cell({ column, value, detail, color }: CellProps) {
  const fitProps = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: MAX_FIXED_TEXT_SCALE,
  };
  return (
    <View style={{ flex: COLUMN_WEIGHTS[column] }}>
      <Text {...fitProps} variant="label" color={color}>
        {value}
      </Text>
      {!!detail && (
        <Text {...fitProps} variant="caption">
          {detail}
        </Text>
      )}
    </View>
  );
}

function StepRow({ step, day: { point, timeZone } }: { step: ForecastStep; day: PointDay }) {
  const { units, formatQuantity, formatQuantityParts } = useUnits();
  const limits = useProfile();
  const hour = formatHour(step.timeMs, timeZone);
  const windSpeed = formatQuantityParts('windSpeed', step.windKt).value;
  const waveDetail = formatWaveDetail(step.waveFromDeg, step.wavePeriodS);
  const pressureTrend = calculatePressureTrend(point, step.timeMs);
  const spokenParts = [
    hour,
    `wind ${formatWindReading(step, units)}`,
    `waves ${formatQuantity('height', step.waveHeightFt)}`,
    waveDetail,
    `air ${formatQuantity('airTemperature', step.airTemperatureF)}`,
    `pressure ${formatQuantity('pressure', step.pressureHpa)}`,
    pressureTrend,
  ];

  return (
    <View accessible aria-label={joinText(spokenParts, ', ')} style={styles.row}>
      <Cell column="time" value={hour} color="secondaryText" />
      <Cell
        column="wind"
        value={joinText([formatDirection(step.windFromDeg), windSpeed], ' ')}
        detail={formatGusts(step.gustKt, units)}
        color={getLimitColor(step.windKt, limits.maxWindKt)}
      />
      <Cell
        column="waves"
        value={formatQuantityParts('height', step.waveHeightFt).value}
        detail={waveDetail}
        color={
          point.isSheltered
            ? 'secondaryText'
            : getLimitColor(step.waveHeightFt, limits.maxWaveHeightFt)
        }
      />
      <Cell
        column="air"
        value={formatQuantityParts('airTemperature', step.airTemperatureF).value}
      />
      <Cell
        column="pressure"
        value={formatQuantityParts('pressure', step.pressureHpa).value}
        detail={pressureTrend}
      />
    </View>
  );
}

export function ForecastDetails({ day, forecast, nowMs }: Props) {
  const { units } = useUnits();
  const steps = listForecastSteps(day.point, day.range);
  if (steps.length === 0) {
    const reason = formatMissingReason(forecast.status, 'No forecast for this day');
    return <Row title={reason} titleColor="secondaryText" />;
  }
  const sources = forecast.states.map(({ entry }) => formatSource(entry, 'issued', nowMs));
  const waveUnit = joinText(
    [getUnitSymbol('height', units), day.point.isSheltered && 'outside'],
    ', ',
  );
  return (
    <>
      <View accessible style={styles.row}>
        <Cell column="time" value="Time" />
        <Cell column="wind" value="Wind" detail={getUnitSymbol('windSpeed', units)} />
        <Cell column="waves" value="Waves" detail={waveUnit} />
        <Cell column="air" value="Air" detail={getUnitSymbol('airTemperature', units)} />
        <Cell column="pressure" value="Pressure" detail={getUnitSymbol('pressure', units)} />
      </View>
      {steps.map((step) => (
        <StepRow key={step.timeMs} step={step} day={day} />
      ))}
      <DetailsNotes notes={[formatWaveDistanceNote(day.point, units), ...sources, THUNDER_NOTE]} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: 12, paddingRight: 8, paddingVertical: 6, gap: 4 },
});
