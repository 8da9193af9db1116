import { useMemo } from 'react';
import type { MarineForecast, MarineZone } from '@domain/conditions/payloads';
import type { Position } from '@domain/geo';
import { findZones, listMatchedZones, type ZoneMatch } from '@domain/zones/findZones';
import { getZoneCellKey } from '@domain/zones/zoneCells';
import { combineRequests, combineStatuses, type ConditionsRequest } from '../cache/conditionsState';
import { useConditions, useConditionsSet, type ConditionsResult } from '../cache/useConditions';
import { createAdvisoryReport, type AdvisoryReport } from '../calculations/advisories';
import type { LocationTime } from '../calculations/locationTime';

export type ZoneReport = AdvisoryReport & { zone: MarineZone };

export type ZoneConditions = {
  /** Null where no marine zone exists, and undefined while that is unknown. */
  zone: MarineZone | null | undefined;
  /** True if `zone` is only the nearest one, and may not cover the position. */
  isNearby: boolean;
  /** That of `zone`, then those of its neighbors. */
  reports: ZoneReport[];
  /** False if an advisory could apply without being in `reports`. */
  areAdvisoriesKnown: boolean;
  /** The lists of advisories, in the order of `reports`. */
  advisories: ConditionsRequest;
  /** The official forecast of `zone`. */
  forecast: ConditionsResult<MarineForecast>;
  /** Everything that `reports` depends on. */
  request: ConditionsRequest;
};

function useZoneMatch({ lat, lon }: Position) {
  const { entry, status, retry } = useConditions(getZoneCellKey({ lat, lon }));
  const cell = entry?.payload;
  const exactMatch = useMemo(() => findZones({ lat, lon }, () => cell), [lat, lon, cell]);

  // An offline area of release 1.0 has no polygons, but the zone at each multiple of 0.1°.
  const tenths = { latTenths: Math.round(lat * 10), lonTenths: Math.round(lon * 10) };
  const lookup = useConditions(exactMatch ? undefined : { type: 'marineZone', ...tenths });
  const savedZone = lookup.entry?.payload;
  const match = useMemo((): ZoneMatch | undefined => {
    return savedZone ? { zone: savedZone, isNearby: true, neighbors: [] } : exactMatch;
  }, [exactMatch, savedZone]);

  // Zones rarely change, so outdated polygons are as good as fresh ones and their age is not shown.
  const request: ConditionsRequest = { states: [], status: cell ? 'ready' : status, retry };
  return { match, isExact: exactMatch !== undefined, request };
}

/** Finds the marine zone at `position` and its neighbors, and loads their official texts. */
export function useZoneConditions(
  position: Position,
  { nowMs, timeZone }: LocationTime,
): ZoneConditions {
  const { match, isExact, request: zoneRequest } = useZoneMatch(position);
  const zones = useMemo(() => (match ? listMatchedZones(match) : []), [match]);
  const lists = useConditionsSet(zones.map(({ zoneId }) => ({ type: 'advisories', zoneId })));
  const forecasts = useConditionsSet(
    zones.map(({ zoneId }) => ({ type: 'marineForecast', zoneId })),
  );

  const reports = useMemo(
    () =>
      zones.map((zone, index) => {
        const listEntry = lists.states[index]?.entry;
        const forecastEntry = forecasts.states[index]?.entry;
        return { zone, ...createAdvisoryReport(listEntry, forecastEntry, { nowMs, timeZone }) };
      }),
    [zones, lists, forecasts, nowMs, timeZone],
  );

  const states = forecasts.states.slice(0, 1);
  const forecastRequest = { states, status: combineStatuses(states), retry: forecasts.retry };
  return {
    zone: match?.zone,
    isNearby: match?.isNearby ?? false,
    reports,
    areAdvisoriesKnown:
      isExact && zones.length > 0 && reports.every(({ isComplete }) => isComplete),
    advisories: lists,
    forecast: { ...combineRequests(zoneRequest, forecastRequest), entry: states[0]?.entry },
    request: combineRequests(zoneRequest, lists, forecasts),
  };
}
