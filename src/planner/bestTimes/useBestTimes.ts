import { useCallback, useMemo } from 'react';
import type { Position } from '@domain/geo';
import { listAdvisoryRanges } from '@/conditions/calculations/advisories';
import { useLocationTime } from '@/conditions/hooks/useLocationTime';
import { useMarinePoint } from '@/conditions/hooks/useMarinePoint';
import { useTideStation } from '@/conditions/hooks/useTideStation';
import { useZoneConditions } from '@/conditions/hooks/useZoneConditions';
import { useProfile } from '@/store/profile';
import { useRecords } from '@/store/useRecords';
import { useSteps } from '@/ui/hooks/useSteps';
import { assessHours } from './assessHours';
import { findLogPatterns, type LogPattern } from './logPatterns';
import { computeTide, createWeekQuery, sampleWeek } from './sampleHours';

export type BestTimes = ReturnType<typeof useBestTimes>;

/** Returns undefined until the catch log has been examined. */
export function useLogPatterns(): LogPattern[] | undefined {
  const catches = useRecords('catches');
  const snapshots = useRecords('catchConditions');
  return useSteps(useCallback(() => findLogPatterns(catches, snapshots), [catches, snapshots]));
}

/** Assesses each hour of the week at `position`. `hours` and `patterns` are for `rankWindows`. */
export function useBestTimes(position: Position, tideStationId?: string) {
  const limits = useProfile();
  const logPatterns = useLogPatterns();
  const time = useLocationTime(position);
  const marine = useMarinePoint(position);
  const tideStation = useTideStation(position, tideStationId);
  const zoneConditions = useZoneConditions(position, time);
  const { nowMs, today } = time;

  const week = useMemo(() => createWeekQuery(position, today), [position, today]);
  const tide = computeTide(tideStation, week);
  const sample = useMemo(
    () => sampleWeek(week, marine.point, tide, logPatterns ?? []),
    [week, marine.point, tide, logPatterns],
  );

  const advisoryRanges = zoneConditions.reports.flatMap(listAdvisoryRanges);
  const hours = assessHours(sample.hours, { limits, advisoryRanges, nowMs });
  const patterns = logPatterns && sample.patterns;
  return { hours, patterns, limits, time, marine, tideStation, tide, zoneConditions };
}
