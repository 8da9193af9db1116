import { useMemo } from 'react';
import type { Station } from '@domain/conditions/stations';
import type { TimeRange } from '@domain/time/timeRange';
import type { ConditionsSet } from '../cache/conditionsObserver';
import { useConditionsSet } from '../cache/useConditions';
import { listTideKeys } from '../calculations/requiredKeys';
import { createTidePrediction, type TidePrediction } from '../calculations/tides';

export function useTidePrediction(
  station: Station | undefined,
  { startMs, endMs }: TimeRange,
): ConditionsSet & { prediction?: TidePrediction } {
  const conditions = useConditionsSet(station ? listTideKeys(station, { startMs, endMs }) : []);
  const { getEntry } = conditions;
  const prediction = useMemo(
    () => station && createTidePrediction(station, { startMs, endMs }, getEntry),
    [station, startMs, endMs, getEntry],
  );
  return { ...conditions, prediction };
}
