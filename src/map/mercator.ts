import { RADIANS_PER_DEGREE } from '@domain/geo';
import { clampNumber } from '@domain/numbers';

const MAX_LAT = 85;

/** Returns the Mercator ordinate of `lat`, in the same unit as a degree of longitude. */
export function convertLatToMercatorY(lat: number): number {
  const clampedLat = clampNumber(lat, -MAX_LAT, MAX_LAT);
  return Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function convertMercatorYToLat(y: number): number {
  return Math.atan(Math.sinh(y * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}
