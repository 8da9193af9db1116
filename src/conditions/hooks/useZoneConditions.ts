import type { Advisory, MarineForecast } from '@domain/conditions/payloads';
import type { Position } from '@domain/geo';
import { combineStatuses } from '../cache/conditionsState';
import { useConditions, type ConditionsResult } from '../cache/useConditions';
import { useMarineZone, type MarineZoneResult } from './useMarineZone';

export type ZoneConditions = Pick<MarineZoneResult, 'zone' | 'isNearby'> & {
  advisories: ConditionsResult<Advisory[]>;
  forecast: ConditionsResult<MarineForecast>;
};

function includeZoneLookup<Payload>(
  zoneResult: MarineZoneResult,
  result: ConditionsResult<Payload>,
): ConditionsResult<Payload> {
  return {
    ...result,
    status: combineStatuses([zoneResult, result]),
    retry() {
      zoneResult.retry();
      result.retry();
    },
  };
}

/** Loads the marine zone at `position`, then its advisories and its official forecast. */
export function useZoneConditions(position: Position): ZoneConditions {
  const zoneResult = useMarineZone(position);
  const zoneId = zoneResult.zone?.zoneId;
  const advisories = useConditions(zoneId ? { type: 'advisories', zoneId } : undefined);
  const forecast = useConditions(zoneId ? { type: 'marineForecast', zoneId } : undefined);
  return {
    zone: zoneResult.zone,
    isNearby: zoneResult.isNearby,
    advisories: includeZoneLookup(zoneResult, advisories),
    forecast: includeZoneLookup(zoneResult, forecast),
  };
}
