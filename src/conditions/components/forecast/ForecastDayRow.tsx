import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { joinText } from '@domain/text/joinText';
import { formatDay, formatMonthDay, formatWeekday } from '@domain/time/timeText';
import { formatQuantityParts, type Quantity, type UnitSystem } from '@domain/units';
import type { ValueRange } from '@/ui/charts/chartGeometry';
import { useUnits } from '@/ui/hooks/useUnits';
import { useTheme } from '@/ui/theme/useTheme';
import {
  describeGusts,
  describeWaves,
  describeWind,
  formatDegrees,
} from '../../calculations/conditionsText';
import type { ForecastDay } from '../../calculations/forecastDays';
import type { LocationTime } from '../../calculations/locationTime';
import { getWaveColor, getWindColor } from '../severityColors';
import { ForecastCell, ForecastColumns } from './ForecastColumns';
import { ForecastStepRow } from './ForecastStepRow';
import { WindBars } from './WindBars';

type Props = { day: ForecastDay; time: LocationTime };

/** Returns "8–14", or one number if both limits round to it. */
function formatRangeParts(quantity: Quantity, range: ValueRange | undefined, units: UnitSystem) {
  const min = formatQuantityParts(quantity, range?.min, units);
  const max = formatQuantityParts(quantity, range?.max, units);
  return { value: joinText([min.value, max.value], '–'), unit: max.unit };
}

export function ForecastDayRow({ day, time }: Props) {
  const { colors } = useTheme();
  const { units } = useUnits();
  const [isExpanded, setIsExpanded] = useState(false);
  const wind = formatRangeParts('windSpeed', day.windKt, units);
  const waves = formatRangeParts('height', day.waveHeightFt, units);
  const air = formatRangeParts('airTemperature', day.airTemperatureF, units);
  const waveDetail = describeWaves(day.waveFromDeg, day.wavePeriodS);
  const spokenParts = [
    formatDay(day.date, time.today),
    joinText(['wind', wind.value, wind.unit], ' '),
    describeWind(day.windFromDeg, day.maxGustKt, units),
    joinText(['waves', waves.value, waves.unit], ' '),
    waveDetail,
    joinText(['air', air.value, air.unit], ' '),
  ];

  return (
    <View>
      <Pressable
        role="button"
        aria-label={joinText(spokenParts, ', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [
          isExpanded && { backgroundColor: colors.fill },
          pressed && { backgroundColor: colors.pressed },
        ]}
      >
        <ForecastColumns
          time={
            <ForecastCell
              value={day.date === time.today ? 'Today' : formatWeekday(day.date)}
              detail={formatMonthDay(day.date)}
              color="action"
            />
          }
          trend={<WindBars steps={day.steps} timeZone={time.timeZone} />}
          wind={
            <ForecastCell
              value={wind.value}
              detail={describeGusts(day.maxGustKt, units)}
              fromDeg={day.windFromDeg}
              color={getWindColor(day.windKt?.max)}
            />
          }
          waves={
            <ForecastCell
              value={waves.value}
              detail={waveDetail}
              color={getWaveColor(day.waveHeightFt?.max)}
            />
          }
          air={
            <ForecastCell
              value={formatDegrees(day.airTemperatureF?.max, units)}
              detail={formatDegrees(day.airTemperatureF?.min, units)}
            />
          }
        />
      </Pressable>
      {isExpanded &&
        day.steps.map((step) => (
          <ForecastStepRow key={step.timeMs} step={step} timeZone={time.timeZone} />
        ))}
    </View>
  );
}
