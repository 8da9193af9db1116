import type { Position } from '@domain/geo';
import { countDaysBetween, type LocalDate } from '@domain/time/localDates';
import { FORECAST_DAY_COUNT } from '../calculations/forecastDays';
import type { LocationTime } from '../calculations/locationTime';
import { useLocationTime } from '../hooks/useLocationTime';
import { useMarinePoint } from '../hooks/useMarinePoint';
import { useTideStation } from '../hooks/useTideStation';
import { ForecastSection } from './forecast/ForecastSection';
import { SunMoonSection } from './SunMoonSection';
import { TideSection } from './tide/TideSection';

type DayProps = { position: Position; date: LocalDate };

// A separate component, so that a date outside the forecast downloads no tiles.
function DayForecast({ position, date, time }: DayProps & { time: LocationTime }) {
  return <ForecastSection data={useMarinePoint(position)} time={time} date={date} />;
}

/** One date's tides, sun, moon and, within seven days, forecast, as children of a `ScrollBody`. */
export function DayConditions({
  position,
  date,
  tideStationId,
}: DayProps & { tideStationId?: string }) {
  const time = useLocationTime(position);
  const station = useTideStation(position, tideStationId);
  const dayIndex = countDaysBetween(time.today, date);
  const hasForecast = dayIndex >= 0 && dayIndex < FORECAST_DAY_COUNT;
  return (
    <>
      {hasForecast && <DayForecast position={position} date={date} time={time} />}
      <TideSection position={position} station={station} date={date} dayCount={1} time={time} />
      <SunMoonSection position={position} date={date} time={time} />
    </>
  );
}
