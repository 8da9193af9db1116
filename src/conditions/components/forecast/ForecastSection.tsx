import { useMemo } from 'react';
import type { LocalDate } from '@domain/time/localDates';
import { getUnitSymbol } from '@domain/units';
import { useUnits } from '@/ui/hooks/useUnits';
import { combineStatuses } from '../../cache/conditionsState';
import { describeSource, describeWaveCell } from '../../calculations/conditionsText';
import { listForecastSteps } from '../../calculations/forecast';
import { summarizeForecastDays } from '../../calculations/forecastDays';
import { describeTimeZone, type LocationTime } from '../../calculations/locationTime';
import type { MarinePointData } from '../../hooks/useMarinePoint';
import { ConditionsSection, MissingDataRow } from '../ConditionsSection';
import { ForecastCell, ForecastColumns } from './ForecastColumns';
import { ForecastDayRow } from './ForecastDayRow';

type Props = {
  data: MarinePointData;
  time: LocationTime;
  /** Limits the table to one day. */
  date?: LocalDate;
};

export function ForecastSection({ data: { point, states, retry }, time, date }: Props) {
  const { units } = useUnits();
  const { nowMs, timeZone } = time;
  const allDays = useMemo(
    () => summarizeForecastDays(listForecastSteps(point, nowMs), timeZone),
    [point, nowMs, timeZone],
  );
  const days = date ? allDays.filter((day) => day.date === date) : allDays;
  // The third state is that of the SST tile, which this table does not show.
  const modelStates = states.slice(0, 2);
  const data = { states: modelStates, status: combineStatuses(modelStates), retry };

  return (
    <ConditionsSection
      title={date ? 'Forecast' : '7-day forecast'}
      data={data}
      nowMs={nowMs}
      sources={modelStates.map(({ entry }) => describeSource(entry, 'issued', nowMs))}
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
