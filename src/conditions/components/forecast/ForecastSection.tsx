import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { joinText } from '@domain/text/joinText';
import type { LocalDate } from '@domain/time/localDates';
import { getUnitSymbol } from '@domain/units';
import { useUnits } from '@/ui/hooks/useUnits';
import { Text } from '@/ui/Text';
import { SCREEN_MARGIN } from '@/ui/theme/metrics';
import { describeSource, describeWaveCell } from '../../calculations/conditionsText';
import { listForecastSteps } from '../../calculations/forecast';
import { summarizeForecastDays } from '../../calculations/forecastDays';
import { formatTimeZoneNote, type LocationTime } from '../../calculations/locationTime';
import { getForecastRequest, type MarinePointData } from '../../hooks/useMarinePoint';
import { ConditionsSection, MissingDataRow } from '../ConditionsSection';
import { ForecastCell, ForecastColumns } from './ForecastColumns';
import { ForecastDayRow } from './ForecastDayRow';

type Props = {
  data: MarinePointData;
  time: LocationTime;
  /** Limits the table to one day. */
  date?: LocalDate;
};

const SST_NOTE = 'Water temperature is measured, not forecast.';

export function ForecastSection({ data: marineData, time, date }: Props) {
  const { point } = marineData;
  const { units } = useUnits();
  const { nowMs } = time;
  const allDays = useMemo(
    () => summarizeForecastDays(listForecastSteps(point, time.nowMs), time),
    [point, time],
  );
  const days = date ? allDays.filter((day) => day.date === date) : allDays;
  const data = getForecastRequest(marineData);
  const stepHint = `Tap a day for 3-hour steps and pressure (${getUnitSymbol('pressure', units)}).`;

  return (
    <ConditionsSection
      title={date ? 'Forecast' : '7-day forecast'}
      data={data}
      nowMs={nowMs}
      sources={data.states.map(({ entry }) => describeSource(entry, 'issued', nowMs))}
      notes={[describeWaveCell(point, units), formatTimeZoneNote(time)]}
    >
      {days.length > 0 ? (
        <ForecastColumns
          wind={<ForecastCell value="Wind" detail={getUnitSymbol('windSpeed', units)} />}
          waves={<ForecastCell value="Waves" detail={getUnitSymbol('height', units)} />}
          air={<ForecastCell value="Air" detail={getUnitSymbol('airTemperature', units)} />}
        />
      ) : (
        <MissingDataRow subject="the forecast" data={data} emptyText="No forecast for this point" />
      )}
      {days.map((day) => (
        <ForecastDayRow key={day.date} day={day} time={time} />
      ))}
      {days.length > 0 && (
        <Text variant="caption" style={styles.hint}>
          {joinText([stepHint, point.surface !== 'land' && SST_NOTE], ' ')}
        </Text>
      )}
    </ConditionsSection>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
});
