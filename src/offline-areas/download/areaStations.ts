import { listStations, type Station, type StationKind } from '@domain/conditions/stations';
import { isInBounds, type Bounds } from '@domain/geo';
import { selectCurrentStation, selectTideStation } from '@/conditions/calculations/nearbyStations';
import { getAreaCenter, listOutlinePoints } from '../areaBounds';

const STATION_SELECTORS = { tide: selectTideStation, current: selectCurrentStation };

/**
 * Lists the stations inside `bounds` and those of its corners and center, possibly twice. A point
 * that uses another station gets computed predictions.
 */
export function listAreaStations(kind: StationKind, bounds: Bounds): Station[] {
  const points = [getAreaCenter(bounds), ...listOutlinePoints(bounds)];
  return [
    ...listStations(kind).filter((station) => isInBounds(station, bounds)),
    ...points.flatMap((point) => STATION_SELECTORS[kind](point) ?? []),
  ];
}
