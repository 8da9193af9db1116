import type { MarineForecast, MarineZone } from '@domain/conditions/payloads';
import type { Position } from '@domain/geo';
import { findZones, listMatchedZones } from '@domain/zones/findZones';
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

const getListKey = ({ zoneId }: MarineZone) => ({ type: 'advisories', zoneId }) as const;
const getForecastKey = ({ zoneId }: MarineZone) => ({ type: 'marineForecast', zoneId }) as const;

function useZoneMatch({ lat, lon }: Position) {
  const cellKey = getZoneCellKey({ lat, lon });
  const { entry, status, retry } = useConditions(cellKey);
  const cell = entry?.payload;

  // An offline area of release 1.0 has no polygons, but the zone at each multiple of 0.1°.
  const isExact = !cellKey || cell !== undefined;
  const tenths = { latTenths: Math.round(lat * 10), lonTenths: Math.round(lon * 10) };
  const savedZone = useConditions(isExact ? undefined : { type: 'marineZone', ...tenths }).entry
    ?.payload;

  const match = savedZone
    ? { zone: savedZone, isNearby: true, neighbors: [] }
    : findZones({ lat, lon }, () => cell);
  const zones = match ? listMatchedZones(match) : [];
  // Zones rarely change, so outdated polygons are as good as fresh ones and their age is not shown.
  const request: ConditionsRequest = { states: [], status: cell ? 'ready' : status, retry };
  return { match, zones, isExact, request };
}

/** Finds the marine zone at `position` and its neighbors, and loads their official texts. */
export function useZoneConditions(position: Position, time: LocationTime): ZoneConditions {
  const { match, zones, isExact, request: zoneRequest } = useZoneMatch(position);
  const lists = useConditionsSet(zones.map(getListKey));
  const forecasts = useConditionsSet(zones.map(getForecastKey));
  const { getEntry: getList } = lists;
  const { getEntry: getForecast } = forecasts;
  const reports = zones.map((zone) => ({
    zone,
    ...createAdvisoryReport(getList(getListKey(zone)), getForecast(getForecastKey(zone)), time),
  }));
  const areAdvisoriesKnown =
    isExact && zones.length > 0 && reports.every(({ isComplete }) => isComplete);

  const states = forecasts.states.slice(0, 1);
  const forecastRequest = { states, status: combineStatuses(states), retry: forecasts.retry };
  return {
    zone: match?.zone,
    isNearby: match?.isNearby ?? false,
    reports,
    areAdvisoriesKnown,
    advisories: lists,
    forecast: { ...combineRequests(zoneRequest, forecastRequest), entry: states[0]?.entry },
    request: combineRequests(zoneRequest, lists, forecasts),
  };
}
