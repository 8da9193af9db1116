import { useMemo } from 'react';
import type { LocalDate } from '@domain/time/localDates';
import { getUnitSymbol } from '@domain/units';
import { useUnits } from '@/ui/hooks/useUnits';
import { describeSource, describeWaveCell } from '../../calculations/conditionsText';
import { listForecastSteps } from '../../calculations/forecast';
import { summarizeForecastDays } from '../../calculations/forecastDays';
import { describeTimeZone, type LocationTime } from '../../calculations/locationTime';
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

export function ForecastSection({ data: marineData, time, date }: Props) {
  const { point } = marineData;
  const { units } = useUnits();
  const { nowMs, timeZone } = time;
  const allDays = useMemo(
    () => summarizeForecastDays(listForecastSteps(point, nowMs), timeZone),
    [point, nowMs, timeZone],
  );
  const days = date ? allDays.filter((day) => day.date === date) : allDays;
  const data = getForecastRequest(marineData);

  return (
    <ConditionsSection
      title={date ? 'Forecast' : '7-day forecast'}
      data={data}
      nowMs={nowMs}
      sources={data.states.map(({ entry }) => describeSource(entry, 'issued', nowMs))}
      notes={[describeWaveCell(point, units), describeTimeZone(time)]}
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
    </ConditionsSection>
  );
}
