import { groupItems } from '@domain/arrays';
import {
  calculateDistanceNm,
  NM_PER_DEGREE_LAT,
  RADIANS_PER_DEGREE,
  type Position,
} from '@domain/geo';
import type { Catch, Spot } from '@domain/records/collections';

const SPOT_RADIUS_NM = 0.1;
const SPOT_RADIUS_DEG = SPOT_RADIUS_NM / NM_PER_DEGREE_LAT;

export type CatchLocation = Pick<Catch, 'lat' | 'lon' | 'spotId'>;

/** A band of latitude is one radius high, so a spot in range is in the same band or the next. */
function getBandIndex({ lat }: Position): number {
  return Math.floor(lat / SPOT_RADIUS_DEG);
}

function findNearestSpot(spots: Spot[], position: Position): Spot | undefined {
  // Comparing longitudes excludes most of a band before the slower distance calculation.
  const maxLonDifference = SPOT_RADIUS_DEG / Math.cos(position.lat * RADIANS_PER_DEGREE);
  const [nearest] = spots
    .filter(({ lon }) => Math.abs(lon - position.lon) <= maxLonDifference)
    .map((spot) => ({ spot, distanceNm: calculateDistanceNm(spot, position) }))
    .filter(({ distanceNm }) => distanceNm <= SPOT_RADIUS_NM)
    .sort((first, second) => first.distanceNm - second.distanceNm);
  return nearest?.spot;
}

/**
 * Returns a function that finds the spot of a catch: its `spotId` if that spot exists, otherwise
 * the nearest within `SPOT_RADIUS_NM`. Anglers often save a spot only after catching fish there.
 */
export function createSpotFinder(
  spots: readonly Spot[],
): (location: CatchLocation) => Spot | undefined {
  const spotsById = new Map<string | undefined, Spot>(spots.map((spot) => [spot.id, spot]));
  const spotsByBand = groupItems(spots, getBandIndex);

  function listCandidates(position: Position): Spot[] {
    const bandIndex = getBandIndex(position);
    return [bandIndex - 1, bandIndex, bandIndex + 1].flatMap(
      (index) => spotsByBand.get(index) ?? [],
    );
  }

  return (location) =>
    spotsById.get(location.spotId) ?? findNearestSpot(listCandidates(location), location);
}
