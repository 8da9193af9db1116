import type { Bounds } from '../geo';
import { clampNumber } from '../numbers';
import { isAreaCovered } from './coverage';
import { DEPTH_GRIDS, type DepthKey, type DepthLevel } from './keys';
import type { Tile } from './payloads';
import { listTileCorners } from './tileGrid';

// Heights up to this locate the shore between two cells. Greater ones would only enlarge a tile.
const MAX_LAND_HEIGHT_FT = 4;

/** Returns the square of `key`, without the margin. */
export function getDepthTileBounds({ level, south, west }: DepthKey): Bounds {
  const { sizeDeg } = DEPTH_GRIDS[level];
  return { south, west, north: south + sizeDeg, east: west + sizeDeg };
}

/** Lists the tiles that overlap both `bounds` and the covered waters. */
export function listDepthKeys(level: DepthLevel, bounds: Bounds): DepthKey[] {
  return listTileCorners(bounds, DEPTH_GRIDS[level].sizeDeg)
    .map((corner): DepthKey => ({ type: 'depth', level, ...corner }))
    .filter((key) => isAreaCovered(getDepthTileBounds(key)));
}

/** Creates the tile of `key`, with a margin of one cell and with every depth missing. */
export function createEmptyDepthTile(
  { level, south, west }: DepthKey,
  cellsPerSide = DEPTH_GRIDS[level].cellsPerSide,
): Tile {
  const cellSizeDeg = DEPTH_GRIDS[level].sizeDeg / cellsPerSide;
  const sideLength = cellsPerSide + 2;
  return {
    originLat: south - cellSizeDeg / 2,
    originLon: west - cellSizeDeg / 2,
    cellSizeDeg,
    rowCount: sideLength,
    columnCount: sideLength,
    timesMs: [0],
    values: { depthFt: new Float32Array(sideLength ** 2).fill(NaN) },
  };
}

/** Returns the stored form of `depthFt`, which is never 0: positive in water, negative on land. */
export function roundStoredDepthFt(depthFt: number): number {
  if (depthFt > 0) return Math.max(Math.round(depthFt), 1);
  return clampNumber(Math.round(depthFt), -MAX_LAND_HEIGHT_FT, -1);
}
