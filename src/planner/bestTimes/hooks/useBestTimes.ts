import { useMemo, useState } from 'react';
import type { Position } from '@domain/geo';
import { getDayRange } from '@domain/time/localDates';
import { createAdvisoryReport, hasRecentForecast } from '@/conditions/calculations/advisories';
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

  const zoneConditions = useZoneConditions(position);
  const advisoriesEntry = zoneConditions.advisories.entry;
  const forecastEntry = zoneConditions.forecast.entry;
  const { isNearby } = zoneConditions;
  const ranking = useMemo(() => {
    const { isCurrent } = createAdvisoryReport(advisoriesEntry, nowMs);
    const advisoryRanges = listAdvisoryRanges(advisoriesEntry, forecastEntry, nowMs);
    const hours = assessHours(sampledHours, { limits, advisoryRanges, nowMs });
    // A neighboring zone says nothing about this point, and a missing forecast can hide a headline.
    const areAdvisoriesKnown = isCurrent && !isNearby && hasRecentForecast(forecastEntry, nowMs);
    const selectedHours = filterHoursByDay(hours, dayFilter, timeZone);
    return {
      hours,
      selectedHours,
      windows: rankWindows(selectedHours, limits),
      areAdvisoriesKnown,
    };
  }, [sampledHours, advisoriesEntry, forecastEntry, isNearby, limits, nowMs, dayFilter, timeZone]);

  return {
    ...ranking,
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
