import {
  convertLatToMercatorY,
  convertMercatorYToLat,
  MAX_MERCATOR_LAT,
  type Bounds,
} from '@domain/geo';
import { clampNumber } from '@domain/numbers';
import type { MapRegion } from '@/services/mapView';
import { createRegion, getAspectRatio, getRegionBounds, getViewCenter } from '../regions';

/** The area and pixel size of one overlay. Rows run north to south, evenly spaced in Mercator. */
export type RasterFrame = { bounds: Bounds; width: number; height: number };

/** `pixels` holds one value per pixel of `frame`, by default a palette index. */
export type Raster<Pixels = Uint8ClampedArray> = { frame: RasterFrame; pixels: Pixels };

/** `right` and `bottom` are exclusive. */
type PixelArea = { left: number; right: number; top: number; bottom: number };

// The part of the view's width that is drawn beyond each edge, for the start of a pan.
const MARGIN_FRACTION = 0.2;

function getDrawnBounds(region: MapRegion): Bounds {
  const widthFactor = 1 + 2 * MARGIN_FRACTION;
  const aspectRatio = (getAspectRatio(region) + 2 * MARGIN_FRACTION) / widthFactor;
  const { south, west, north, east } = getRegionBounds(
    createRegion(getViewCenter(region), region.lonSpan * widthFactor, { aspectRatio }),
  );
  return {
    south: Math.max(south, -MAX_MERCATOR_LAT),
    west,
    north: Math.min(north, MAX_MERCATOR_LAT),
    east,
  };
}

function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  if (bounds.east <= 180) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180, east: bounds.east - 360 },
  ];
}

function getMercatorHeight({ south, north }: Bounds): number {
  return convertLatToMercatorY(north) - convertLatToMercatorY(south);
}

/** One image covers all tiles of a view, so it has no seams. The antimeridian splits it in two. */
export function listFrames(region: MapRegion, pixelsPerViewWidth: number): RasterFrame[] {
  const pixelsPerDegree = pixelsPerViewWidth / region.lonSpan;
  return splitAtAntimeridian(getDrawnBounds(region)).map((bounds) => ({
    bounds,
    width: Math.ceil((bounds.east - bounds.west) * pixelsPerDegree),
    height: Math.ceil(getMercatorHeight(bounds) * pixelsPerDegree),
  }));
}

export function getPixelCenterLon({ bounds, width }: RasterFrame, x: number): number {
  return bounds.west + ((x + 0.5) / width) * (bounds.east - bounds.west);
}

export function getPixelCenterLat({ bounds, height }: RasterFrame, y: number): number {
  const offset = ((y + 0.5) / height) * getMercatorHeight(bounds);
  return convertMercatorYToLat(convertLatToMercatorY(bounds.north) - offset);
}

/** Returns the pixels whose centers lie in `area`. Adjacent areas neither overlap nor leave a gap. */
export function getPixelArea({ bounds, width, height }: RasterFrame, area: Bounds): PixelArea {
  const roundEdge = (fraction: number, size: number) =>
    Math.round(clampNumber(fraction, 0, 1) * size);
  const getX = (lon: number) => roundEdge((lon - bounds.west) / (bounds.east - bounds.west), width);
  const getY = (lat: number) =>
    roundEdge(getMercatorHeight({ ...bounds, south: lat }) / getMercatorHeight(bounds), height);
  return {
    left: getX(area.west),
    right: getX(area.east),
    top: getY(area.north),
    bottom: getY(area.south),
  };
}
