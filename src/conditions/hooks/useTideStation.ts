import { useMemo } from 'react';
import type { NearbyStation } from '@domain/conditions/stations';
import type { Position } from '@domain/geo';
import { selectTideStation } from '../calculations/nearbyStations';

export function useTideStation(
  { lat, lon }: Position,
  preferredId?: string,
): NearbyStation | undefined {
  return useMemo(() => selectTideStation({ lat, lon }, preferredId), [lat, lon, preferredId]);
}
