import { groupItems } from '@domain/arrays';
import {
  calculateDistanceNm,
  NM_PER_DEGREE_LAT,
  RADIANS_PER_DEGREE,
  type Position,
} from '@domain/geo';
import { memoizeByIdentity } from '@domain/memoizeByIdentity';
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

const getSpotIndex = memoizeByIdentity((spots: readonly Spot[]) => ({
  spotsById: new Map<string | undefined, Spot>(spots.map((spot) => [spot.id, spot])),
  spotsByBand: groupItems(spots, getBandIndex),
}));

/**
 * Returns the spot `spotId` if it exists, and otherwise the nearest within `SPOT_RADIUS_NM`. Anglers
 * often save a spot only after catching fish there.
 */
export function findLocationSpot(
  spots: readonly Spot[],
  location: CatchLocation,
): Spot | undefined {
  const { spotsById, spotsByBand } = getSpotIndex(spots);
  const chosenSpot = spotsById.get(location.spotId);
  if (chosenSpot) return chosenSpot;

  const bandIndex = getBandIndex(location);
  const candidates = [bandIndex - 1, bandIndex, bandIndex + 1].flatMap(
    (index) => spotsByBand.get(index) ?? [],
  );
  return findNearestSpot(candidates, location);
}
