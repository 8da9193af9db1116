import { calculateDistanceNm, NM_PER_DEGREE_LAT, type Position } from '@domain/geo';
import type { Catch } from '@domain/records/collections';
import { sortNewestFirst } from '../catchOrder';

export const NEARBY_RADIUS_NM = 1;

/** Returns the catches within `NEARBY_RADIUS_NM` of `position`, newest first. */
export function findNearbyCatches(catches: readonly Catch[], position: Position): readonly Catch[] {
  // Comparing latitudes excludes most of a log before the slower distance calculation.
  const maxLatDifference = NEARBY_RADIUS_NM / NM_PER_DEGREE_LAT;
  const nearbyCatches = catches.filter(
    ({ lat, lon }) =>
      Math.abs(lat - position.lat) <= maxLatDifference &&
      calculateDistanceNm(position, { lat, lon }) <= NEARBY_RADIUS_NM,
  );
  return sortNewestFirst(nearbyCatches);
}
