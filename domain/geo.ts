import { getGreatCircleBearing } from 'geolib';
import { clampNumber } from './numbers';

/** Degrees north and east, with `lon` in [-180, 180]. */
export type Position = { lat: number; lon: number };

export type TimedPosition = Position & { timeMs: number };

/** `east` is always greater than `west`; it exceeds 180 when the area crosses the antimeridian. */
export type Bounds = { south: number; west: number; north: number; east: number };

export const METERS_PER_NM = 1852;
export const NM_PER_DEGREE_LAT = 60;
export const RADIANS_PER_DEGREE = Math.PI / 180;

const EARTH_RADIUS_NM = 6_378_137 / METERS_PER_NM;

/** Increases with the great-circle distance. */
function calculateHaversine(from: Position, to: Position): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const lonScale = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  return latSine * latSine + lonScale * lonSine * lonSine;
}

export function calculateDistanceNm(from: Position, to: Position): number {
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(calculateHaversine(from, to))));
}

/** Returns a copy of `items` with the nearest to `origin` first. */
export function sortByDistance<Item extends Position>(
  items: readonly Item[],
  origin: Position,
): Item[] {
  return items
    .map((item) => ({ item, haversine: calculateHaversine(origin, item) }))
    .sort((first, second) => first.haversine - second.haversine)
    .map(({ item }) => item);
}

/** Returns the initial great-circle bearing in degrees true. */
export function calculateBearingDeg(from: Position, to: Position): number {
  return getGreatCircleBearing(from, to);
}

export function getNmPerDegreeLon(lat: number): number {
  return NM_PER_DEGREE_LAT * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Treats the earth as flat, which is accurate enough within about 100 nm. */
export function movePosition(start: Position, bearingDeg: number, distanceNm: number): Position {
  const distanceDeg = distanceNm / NM_PER_DEGREE_LAT;
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  const lonScale = Math.cos(start.lat * RADIANS_PER_DEGREE);
  return {
    lat: start.lat + distanceDeg * Math.cos(bearingRad),
    lon: normalizeLon(start.lon + (distanceDeg * Math.sin(bearingRad)) / lonScale),
  };
}

/** Returns the equivalent longitude in [-180, 180). */
export function normalizeLon(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

export function isInBounds(position: Position, bounds: Bounds): boolean {
  const lon = position.lon < bounds.west ? position.lon + 360 : position.lon;
  return position.lat >= bounds.south && position.lat <= bounds.north && lon <= bounds.east;
}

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
