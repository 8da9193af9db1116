import {
  convertLatToMercatorY,
  convertMercatorYToLat,
  normalizeLon,
  projectLatRange,
  unprojectLatRange,
  type Bounds,
  type Position,
} from '@domain/geo';
import { clampNumber } from '@domain/numbers';
import type { MapRegion } from '@/services/mapView';

/** Widths of the view, in degrees of longitude. */
export const LON_SPANS = { min: 0.002, minFit: 0.02, spot: 0.08, area: 0.9, max: 80 };

/** The covered edges of a view, as fractions of its height or, for each `side`, of its width. */
export type ViewPadding = { top: number; bottom: number; side: number };

const PORTRAIT_ASPECT_RATIO = 2;
const MAX_ASPECT_RATIO = 2.5;
const FIT_MARGIN_FACTOR = 1.4;
const TYPICAL_MAP_WIDTH = 390;
export const TILE_SIZE = 256;

export function getRegionBounds({ lat, lon, latSpan, lonSpan }: MapRegion): Bounds {
  const west = normalizeLon(lon - lonSpan / 2);
  return {
    south: Math.max(-90, lat - latSpan / 2),
    north: Math.min(90, lat + latSpan / 2),
    west,
    east: west + Math.min(360, lonSpan),
  };
}

/** Returns the part of `region` that `padding` leaves uncovered. */
export function getUncoveredBounds(region: MapRegion, { top, bottom, side }: ViewPadding): Bounds {
  const { centerY, height } = projectLatRange(region);
  const latRange = unprojectLatRange({
    centerY: centerY + (height * (bottom - top)) / 2,
    height: height * (1 - top - bottom),
  });
  return getRegionBounds({
    ...latRange,
    lon: region.lon,
    lonSpan: region.lonSpan * (1 - 2 * side),
  });
}

export function getBoundsRegion({ south, west, north, east }: Bounds): MapRegion {
  return {
    lat: (south + north) / 2,
    lon: normalizeLon((west + east) / 2),
    latSpan: north - south,
    lonSpan: east - west,
  };
}

/** Returns the position at the middle of the view, which is nearer the pole than `region.lat`. */
export function getViewCenter(region: MapRegion): Position {
  return { lat: convertMercatorYToLat(projectLatRange(region).centerY), lon: region.lon };
}

/** Returns the view's height divided by its width. */
export function getAspectRatio(region: MapRegion): number {
  return projectLatRange(region).height / region.lonSpan;
}

/** Returns the fractional tile zoom level at which a phone shows `region`. */
export function getRegionZoom(region: MapRegion): number {
  // A map widens a region that is too tall for it.
  const lonSpan = region.lonSpan * Math.max(1, getAspectRatio(region) / MAX_ASPECT_RATIO);
  return Math.log2((360 / lonSpan) * (TYPICAL_MAP_WIDTH / TILE_SIZE));
}

/** `topFraction` is the distance of `position` from the top of the view, from 0 to 1. */
export function createRegion(
  position: Position,
  lonSpan: number,
  { aspectRatio = PORTRAIT_ASPECT_RATIO, topFraction = 0.5 } = {},
): MapRegion {
  const height = lonSpan * aspectRatio;
  const centerY = convertLatToMercatorY(position.lat) + height * (topFraction - 0.5);
  return { ...unprojectLatRange({ centerY, height }), lon: position.lon, lonSpan };
}

/** Crosses the antimeridian when that gives narrower bounds. Returns null for no positions. */
export function getEnclosingBounds(positions: readonly Position[]): Bounds | null {
  const [origin] = positions;
  if (!origin) return null;

  let [south, north, minOffset, maxOffset] = [origin.lat, origin.lat, 0, 0];
  for (const { lat, lon } of positions) {
    const lonOffset = normalizeLon(lon - origin.lon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    minOffset = Math.min(minOffset, lonOffset);
    maxOffset = Math.max(maxOffset, lonOffset);
  }
  const west = normalizeLon(origin.lon + minOffset);
  return { south, north, west, east: west + maxOffset - minOffset };
}

/** Returns a region that shows every position with a margin, or null for no positions. */
export function fitRegionToPositions(
  positions: readonly Position[],
  minSpan = LON_SPANS.minFit,
): MapRegion | null {
  const bounds = getEnclosingBounds(positions);
  if (!bounds) return null;

  const region = getBoundsRegion(bounds);
  // Native maps read a span of 180° or more as the opposite side of the globe.
  const lonSpan = clampNumber(region.lonSpan * FIT_MARGIN_FACTOR, minSpan, 179);
  const height = Math.max(minSpan, projectLatRange(region).height * FIT_MARGIN_FACTOR);
  return createRegion(getViewCenter(region), lonSpan, { aspectRatio: height / lonSpan });
}
