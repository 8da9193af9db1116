import { groupItems } from '../arrays';
import type { Bounds, Position } from '../geo';
import { STEPS_PER_DEGREE } from './coastlineFormat';
import {
  getCellIndex,
  getCoastlineTile,
  isCoastEdge,
  type CoastlineTile,
  type Edge,
} from './coastlineTiles';

/** `corner` is the south-west corner of the ring's tile. */
type TileRing = { corner: Position; edges: Edge[] };

/** A stretch of one parallel. */
export type LonInterval = { west: number; east: number };

/** Returns the `x` of each crossing of the line at `y`, unsorted. Land follows an odd number. */
function listRowCrossings(tile: CoastlineTile, y: number): number[] {
  const crossingXs: number[] = [];
  for (const edge of tile.edgesByRow[getCellIndex(y)]!) {
    if (edge.y1 > y === edge.y2 > y) continue;
    crossingXs.push(edge.x1 + ((y - edge.y1) / (edge.y2 - edge.y1)) * (edge.x2 - edge.x1));
  }
  return crossingXs;
}

function getStepsInTile(degrees: number): number {
  return (degrees - Math.floor(degrees)) * STEPS_PER_DEGREE;
}

/**
 * Lakes, narrow rivers and some inlets and bays count as land. The shore can be 200 m off, and 1 nm
 * in an estuary. Never refuse marine data because of this result alone.
 */
export function isOnLand({ lat, lon }: Position): boolean {
  const tile = getCoastlineTile(Math.floor(lat), Math.floor(lon));
  if (!tile) return false;
  const x = getStepsInTile(lon);
  const crossingXs = listRowCrossings(tile, getStepsInTile(lat));
  return crossingXs.filter((crossingX) => crossingX <= x).length % 2 === 1;
}

/**
 * Returns `isOnLand` as 1 or 0 for each point, at `rowIndex * lons.length + columnIndex`. `lats` can
 * have any order and spacing. `lons` must ascend, and can exceed 180.
 */
export function rasterizeLand(lats: readonly number[], lons: readonly number[]): Uint8Array {
  const raster = new Uint8Array(lats.length * lons.length);
  const columns = lons.map((lon, index) => ({ index, lon, x: getStepsInTile(lon) }));
  for (const [west, tileColumns] of groupItems(columns, ({ lon }) => Math.floor(lon))) {
    lats.forEach((lat, rowIndex) => {
      const tile = getCoastlineTile(Math.floor(lat), west);
      if (!tile) return;
      const crossingXs = listRowCrossings(tile, getStepsInTile(lat));
      crossingXs.sort((first, second) => first - second).push(Infinity);
      let crossingCount = 0;
      for (const { index, x } of tileColumns) {
        while (crossingXs[crossingCount]! <= x) crossingCount++;
        raster[rowIndex * lons.length + index] = crossingCount % 2;
      }
    });
  }
  return raster;
}

/** Lists the land along the parallel `lat` within `lons`, from west to east. */
export function listLandIntervals(lat: number, lons: LonInterval): LonInterval[] {
  const intervals: LonInterval[] = [];
  for (let tileWest = Math.floor(lons.west); tileWest < lons.east; tileWest++) {
    const tile = getCoastlineTile(Math.floor(lat), tileWest);
    if (!tile) continue;
    const crossingXs = listRowCrossings(tile, getStepsInTile(lat));
    crossingXs.sort((first, second) => first - second);
    for (let index = 0; index < crossingXs.length; index += 2) {
      const west = Math.max(tileWest + crossingXs[index]! / STEPS_PER_DEGREE, lons.west);
      const east = Math.min(tileWest + crossingXs[index + 1]! / STEPS_PER_DEGREE, lons.east);
      if (west >= east) continue;
      const previous = intervals.at(-1);
      if (previous?.east === west) previous.east = east;
      else intervals.push({ west, east });
    }
  }
  return intervals;
}

function listTileRings({ south, west, north, east }: Bounds): TileRing[] {
  const tileRings: TileRing[] = [];
  for (let lat = Math.floor(south); lat < north; lat++) {
    for (let lon = Math.floor(west); lon < east; lon++) {
      for (const edges of getCoastlineTile(lat, lon)?.rings ?? []) {
        tileRings.push({ corner: { lat, lon }, edges });
      }
    }
  }
  return tileRings;
}

function convertToPosition(corner: Position, x: number, y: number): Position {
  return { lat: corner.lat + y / STEPS_PER_DEGREE, lon: corner.lon + x / STEPS_PER_DEGREE };
}

/**
 * Returns the land of every 1° tile that overlaps `bounds`, to be filled by the even-odd rule. The
 * rings are cut at the tiles' sides, so outlines come from `listCoastLines`. Longitudes exceed 180
 * where `bounds` does.
 */
export function listLandRings(bounds: Bounds): Position[][] {
  return listTileRings(bounds).map(({ corner, edges }) =>
    edges.map(({ x1, y1 }) => convertToPosition(corner, x1, y1)),
  );
}

/** Returns the rings of `listLandRings` as polylines, without the cuts along the tiles' sides. */
export function listCoastLines(bounds: Bounds): Position[][] {
  return listTileRings(bounds).flatMap(({ corner, edges }) => {
    const lines: Position[][] = [];
    edges.forEach((edge, index) => {
      if (!isCoastEdge(edge)) return;
      const isLineStart = index === 0 || !isCoastEdge(edges[index - 1]!);
      if (isLineStart) lines.push([convertToPosition(corner, edge.x1, edge.y1)]);
      lines.at(-1)!.push(convertToPosition(corner, edge.x2, edge.y2));
    });
    return lines;
  });
}
