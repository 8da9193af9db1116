import {
  calculateDistanceNm,
  movePosition,
  normalizeLon,
  type Bounds,
  type Position,
} from '@domain/geo';
import {
  createRegion,
  getAspectRatio,
  getBoundsRegion,
  getEnclosingBounds,
  getRegionBounds,
  getViewCenter,
} from '@/map/regions';
import type { MapRegion } from '@/services/mapView';

/** Reaches from any inlet to its canyons, and keeps a download to a few megabytes. */
export const MAX_AREA_WIDTH_NM = 150;

/** Up to this width an area includes fine depths, which then take about 2 MB. */
export const MAX_FINE_DEPTH_WIDTH_NM = 100;

/** The side of the square frame, as a fraction of the map's shorter side. */
export const FRAME_FRACTION = 0.9;

/** Leaves room to follow the fish or to avoid weather. */
const ROUTE_MARGIN_NM = 15;

/** Returns the largest square in the middle of `region`, with its side multiplied by `scale`. */
function createSquareRegion(region: MapRegion, scale: number): MapRegion {
  const lonSpan = region.lonSpan * Math.min(getAspectRatio(region), 1) * scale;
  return createRegion(getViewCenter(region), lonSpan, { aspectRatio: 1 });
}

/** Returns the bounds of the square frame in the middle of a map that shows `region`. */
export function getFramedBounds(region: MapRegion): Bounds {
  return getRegionBounds(createSquareRegion(region, FRAME_FRACTION));
}

/** `points` must not be empty. Unlike a framed area, the result can be of any shape and size. */
export function getRouteBounds(points: readonly Position[]): Bounds {
  const marginPoints = points.flatMap((point) =>
    [0, 90, 180, 270].map((bearingDeg) => movePosition(point, bearingDeg, ROUTE_MARGIN_NM)),
  );
  return getEnclosingBounds(marginPoints)!;
}

/** A framed area is square, so its width is measured along a meridian, where the scale is constant. */
export function calculateWidthNm({ south, north, west }: Bounds): number {
  return calculateDistanceNm({ lat: south, lon: west }, { lat: north, lon: west });
}

export function isAreaTooLarge(bounds: Bounds): boolean {
  return Math.round(calculateWidthNm(bounds)) > MAX_AREA_WIDTH_NM;
}

/** The area of a run is not square, so the limit applies to a square of the same size. */
export function hasFineDepths(bounds: Bounds): boolean {
  const { lat } = getAreaCenter(bounds);
  const eastWestNm = calculateDistanceNm({ lat, lon: bounds.west }, { lat, lon: bounds.east });
  return Math.round(Math.sqrt(eastWestNm * calculateWidthNm(bounds))) <= MAX_FINE_DEPTH_WIDTH_NM;
}

/** Returns the middle square of `region`, zoomed in if its frame would be too large to save. */
export function createFramingRegion(region: MapRegion): MapRegion {
  let square = createSquareRegion(region, 1);
  while (isAreaTooLarge(getRegionBounds(square)))
    square = createSquareRegion(square, FRAME_FRACTION);
  return square;
}

export function getAreaCenter(bounds: Bounds): Position {
  return getViewCenter(getBoundsRegion(bounds));
}

/** Lists the four corners, then the first again. */
export function listOutlinePoints({ south, west, north, east }: Bounds): Position[] {
  return [
    { lat: south, lon: west },
    { lat: north, lon: west },
    { lat: north, lon: normalizeLon(east) },
    { lat: south, lon: normalizeLon(east) },
    { lat: south, lon: west },
  ];
}
