import {
  calculateDistanceNm,
  METERS_PER_NM,
  NM_PER_DEGREE_LAT,
  sortByDistance,
  type Position,
} from '@domain/geo';
import { normalizeSearchText } from '@domain/text/searchText';
import type { Wreck } from '@domain/wrecks';

/** Records of different sources that lie this close can describe one wreck. */
export const SAME_WRECK_RADIUS_NM = 100 / METERS_PER_NM;

// Words that one source adds to a vessel's name and another omits.
const OPTIONAL_WORD_PATTERN = /\b(the|uss|uscgc?|cgc|hms|ss|[fmr] ?v|ship|wreck|memorial|reef)\b/g;

/** Returns the wrecks within `radiusNm` of `center`, nearest first. */
export function findNearbyWrecks(wrecks: Wreck[], center: Position, radiusNm: number): Wreck[] {
  const radiusDeg = radiusNm / NM_PER_DEGREE_LAT;
  const nearbyWrecks = wrecks
    .filter((wreck) => Math.abs(wreck.lat - center.lat) <= radiusDeg)
    .filter((wreck) => calculateDistanceNm(center, wreck) <= radiusNm);
  return sortByDistance(nearbyWrecks, center);
}

function createNameKey(name = ''): string {
  return normalizeSearchText(name).replace(OPTIONAL_WORD_PATTERN, '').replaceAll(' ', '');
}

export function hasSameName(first: Wreck, second: Wreck): boolean {
  const nameKey = createNameKey(first.name);
  return nameKey !== '' && nameKey === createNameKey(second.name);
}
