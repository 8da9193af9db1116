import { getCenter } from 'geolib';
import { calculateDistanceNm, sortByDistance, type Position } from '@domain/geo';
import type { Notice } from '@domain/notices/notice';
import { roundToDigits } from '@domain/numbers';

/** Returns the mean of `vertices` and its distance from the farthest, or nothing for no vertices. */
export function calculateLocation(vertices: Position[]): Pick<Notice, 'position' | 'radiusNm'> {
  const center = getCenter(vertices);
  if (!center) return {};
  const position = {
    lat: roundToDigits(center.latitude, 5),
    lon: roundToDigits(center.longitude, 5),
  };
  if (vertices.length === 1) return { position };
  const farthestVertex = sortByDistance(vertices, position).at(-1)!;
  return { position, radiusNm: roundToDigits(calculateDistanceNm(position, farthestVertex), 1) };
}
