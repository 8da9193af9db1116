import { COASTAL_REGIONS } from '@domain/coastalRegions';
import { calculateDistanceNm, isInBounds, type Bounds } from '@domain/geo';
import { formatCoordinates } from '@domain/text/coordinateText';
import { getAreaCenter } from './areaBounds';

const MAX_REGION_DISTANCE_NM = 150;

function formatLocation(bounds: Bounds): string {
  const center = getAreaCenter(bounds);
  const [region] = COASTAL_REGIONS.map((candidate) => ({
    ...candidate,
    distanceNm: calculateDistanceNm(center, candidate),
  }))
    .filter(({ distanceNm }) => distanceNm <= MAX_REGION_DISTANCE_NM)
    .sort((first, second) => first.distanceNm - second.distanceNm);
  if (!region) return formatCoordinates(center);
  return isInBounds(region, bounds) ? region.name : `Near ${region.name}`;
}

/** Names an area after the nearest coastal region, with a number if that name exists. */
export function suggestAreaName(bounds: Bounds, areas: readonly { name: string }[]): string {
  const existingNames = new Set(areas.map((area) => area.name));
  const baseName = formatLocation(bounds);
  let name = baseName;
  for (let suffix = 2; existingNames.has(name); suffix++) name = `${baseName} ${suffix}`;
  return name;
}
