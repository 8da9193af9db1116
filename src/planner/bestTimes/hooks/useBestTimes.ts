import { useMemo, useState } from 'react';
import type { Position } from '@domain/geo';
import { getDayRange } from '@domain/time/localDates';
import { FORECAST_DAY_COUNT } from '@/conditions/calculations/forecastDays';
import { useLocationTime } from '@/conditions/hooks/useLocationTime';
import { useMarinePoint } from '@/conditions/hooks/useMarinePoint';
import { useTidePrediction } from '@/conditions/hooks/useTidePrediction';
import { useTideStation } from '@/conditions/hooks/useTideStation';
import { useZoneConditions } from '@/conditions/hooks/useZoneConditions';
import { useProfile } from '@/store/profile';
import { listAdvisoryRanges } from '../advisoryRanges';
import { assessHours } from '../assessHours';
import { ANY_DAY, filterHoursByDay } from '../dayFilters';
import type { Limits } from '../limits';
import { rankWindows } from '../rankWindows';
import { sampleHours } from '../sampleHours';

export type BestTimes = ReturnType<typeof useBestTimes>;

/** Loads the conditions at `position` and ranks the seven days that begin today. */
export function useBestTimes(position: Position, tideStationId?: string) {
  const limits: Limits = useProfile();
  const [dayFilter, setDayFilter] = useState(ANY_DAY);
  const time = useLocationTime(position);
  const { nowMs, today, timeZone } = time;
  const { lat, lon } = position;
  const week = useMemo(
    () => ({ lat, lon, ...getDayRange(today, timeZone, FORECAST_DAY_COUNT) }),
    [lat, lon, today, timeZone],
  );

  const marine = useMarinePoint(position);
  const tideStation = useTideStation(position, tideStationId);
  const tide = useTidePrediction(tideStation, week);
  const sampledHours = useMemo(
    () => sampleHours(week, marine.point, tide.prediction),
    [week, marine.point, tide.prediction],
  );

  const zoneConditions = useZoneConditions(position, time);
  const { reports, areAdvisoriesKnown } = zoneConditions;
  const ranking = useMemo(() => {
    const advisoryRanges = reports.flatMap(listAdvisoryRanges);
    const hours = assessHours(sampledHours, { limits, advisoryRanges, nowMs });
    const selectedHours = filterHoursByDay(hours, dayFilter, timeZone);
    return { hours, selectedHours, windows: rankWindows(selectedHours, limits) };
  }, [sampledHours, reports, limits, nowMs, dayFilter, timeZone]);

  return {
    ...ranking,
    areAdvisoriesKnown,
    dayFilter,
    setDayFilter,
    limits,
    time,
    marine,
    tideStation,
    tide,
    zoneConditions,
  };
}
