import { useMemo } from 'react';
import type { Position } from '@domain/geo';
import type { ConditionsSet } from '../cache/conditionsObserver';
import { combineStatuses, type ConditionsRequest } from '../cache/conditionsState';
import { useConditionsSet } from '../cache/useConditions';
import { locateMarinePoint, type MarinePoint } from '../calculations/marinePoint';
import { listForecastKeys } from '../calculations/requiredKeys';

/** `states` holds the waves, weather and SST tiles, in that order. */
export type MarinePointData = ConditionsSet & { point: MarinePoint };

export function useMarinePoint({ lat, lon }: Position): MarinePointData {
  const conditions = useConditionsSet(listForecastKeys({ lat, lon }));
  const { getEntry } = conditions;
  const point = useMemo(() => locateMarinePoint({ lat, lon }, getEntry), [lat, lon, getEntry]);
  return { ...conditions, point };
}

/** Returns the progress of the waves and weather tiles, without that of the SST tile. */
export function getForecastRequest({ states, retry }: MarinePointData): ConditionsRequest {
  const modelStates = states.slice(0, 2);
  return { states: modelStates, status: combineStatuses(modelStates), retry };
}
