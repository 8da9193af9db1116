import { TILE_SIZES_DEG } from '@domain/conditions/keys';
import type { Bounds } from '@domain/geo';
import { clampNumber, floorToMultiple } from '@domain/numbers';
import { convertLatToMercatorY, convertMercatorYToLat } from '@domain/mercator';
import type { MapRegion } from '@/services/mapView';
import { getLoadedBounds, selectTileLevel } from '../viewTiles';

/** The area and pixel size of one overlay. Rows run north to south, evenly spaced in Mercator. */
export type RasterFrame = { bounds: Bounds; width: number; height: number };

/** `right` and `bottom` are exclusive. */
type PixelArea = { left: number; right: number; top: number; bottom: number };

// About two points per pixel. The map interpolates the rest when it enlarges the image.
const PIXELS_PER_VIEW_WIDTH = 200;

// The part of the view's width that is drawn beyond each edge, for the start of a pan.
const MARGIN_FRACTION = 0.3;

/** Returns the view and its margin, within the squares of the view's tiles. */
function getDrawnBounds(region: MapRegion): Bounds {
  const { south, west, north, east } = getLoadedBounds(region);
  const tileSizeDeg = TILE_SIZES_DEG[selectTileLevel(region)];
  const marginDeg = region.lonSpan * MARGIN_FRACTION;
  const extendDown = (degrees: number) =>
    Math.max(degrees - marginDeg, floorToMultiple(degrees, tileSizeDeg));
  const extendUp = (degrees: number) =>
    Math.min(degrees + marginDeg, Math.ceil(degrees / tileSizeDeg) * tileSizeDeg);
  return {
    south: extendDown(south),
    west: extendDown(west),
    north: extendUp(north),
    east: extendUp(east),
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
export function listFrames(region: MapRegion): RasterFrame[] {
  const pixelsPerDegree = PIXELS_PER_VIEW_WIDTH / region.lonSpan;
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
