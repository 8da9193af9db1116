import { RADIANS_PER_DEGREE } from './geo';
import { clampNumber } from './numbers';

export const MAX_MERCATOR_LAT = 85;

/** Returns the Mercator ordinate of `lat`, in the same unit as a degree of longitude. */
export function convertLatToMercatorY(lat: number): number {
  const clampedLat = clampNumber(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT);
  return Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function convertMercatorYToLat(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** The mean of the north and south latitudes, and their difference. */
type LatRange = { lat: number; latSpan: number };

type MercatorRange = { centerY: number; height: number };

export function projectLatRange({ lat, latSpan }: LatRange): MercatorRange {
  const southY = convertLatToMercatorY(lat - latSpan / 2);
  const northY = convertLatToMercatorY(lat + latSpan / 2);
  return { centerY: (southY + northY) / 2, height: northY - southY };
}

export function unprojectLatRange({ centerY, height }: MercatorRange): LatRange {
  const south = convertMercatorYToLat(centerY - height / 2);
  const north = convertMercatorYToLat(centerY + height / 2);
  return { lat: (south + north) / 2, latSpan: north - south };
}
