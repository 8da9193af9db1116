import { useMemo } from 'react';
import type { Position } from '@domain/geo';
import type { ConditionsSet } from '../cache/conditionsObserver';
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
