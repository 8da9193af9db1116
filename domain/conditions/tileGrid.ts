import { normalizeLon, type Bounds, type Position } from '../geo';
import { clampNumber, floorToMultiple } from '../numbers';
import { TILE_SIZES_DEG, type TileKey, type TileLayer, type TileLevel } from './keys';

// Lets a bay near the edge of a tile find its nearest sea cell in the same tile.
const WAVE_MARGIN_DEG = 0.75;

type TileCorner = Pick<Bounds, 'south' | 'west'>;

function getTileCorner({ lat, lon }: Position, sizeDeg: number): TileCorner {
  return {
    south: floorToMultiple(clampNumber(lat, -90, 90 - sizeDeg), sizeDeg),
    west: normalizeLon(floorToMultiple(lon, sizeDeg)),
  };
}

/** Lists each square of `sizeDeg` that overlaps `bounds` once, south to north and west to east. */
export function listTileCorners(bounds: Bounds, sizeDeg: number): TileCorner[] {
  const lats = listTileEdges(Math.max(bounds.south, -90), Math.min(bounds.north, 90), sizeDeg);
  const lons = listTileEdges(bounds.west, bounds.east, sizeDeg);
  return lats.flatMap((lat) => lons.map((lon) => getTileCorner({ lat, lon }, sizeDeg)));
}

/** Returns the key of the tile that contains `position`. */
export function getTileKey(layer: TileLayer, level: TileLevel, position: Position): TileKey {
  return { type: 'tile', layer, level, ...getTileCorner(position, TILE_SIZES_DEG[level]) };
}

export function listTileKeys(layer: TileLayer, level: TileLevel, bounds: Bounds): TileKey[] {
  const corners = listTileCorners(bounds, TILE_SIZES_DEG[level]);
  return corners.map((corner) => ({ type: 'tile', layer, level, ...corner }));
}

/** Returns the square of `key`, without the margin. */
export function getTileBounds({ level, south, west }: TileKey): Bounds {
  const sizeDeg = TILE_SIZES_DEG[level];
  return { south, west, north: south + sizeDeg, east: west + sizeDeg };
}

/** Returns the square of `key` plus its margin. `west` can be below -180, and `east` above 180. */
export function getTileBoundsWithMargin(key: TileKey, cellSizeDeg: number): Bounds {
  const isWaveDetail = key.layer === 'waves' && key.level === 'detail';
  const marginDeg = cellSizeDeg * (isWaveDetail ? Math.ceil(WAVE_MARGIN_DEG / cellSizeDeg) : 1);
  const { south, west, north, east } = getTileBounds(key);
  return {
    south: south - marginDeg,
    west: west - marginDeg,
    north: north + marginDeg,
    east: east + marginDeg,
  };
}

function listTileEdges(startDeg: number, endDeg: number, sizeDeg: number): number[] {
  const firstDeg = floorToMultiple(startDeg, sizeDeg);
  const tileCount = Math.max(Math.ceil(Math.min(endDeg - firstDeg, 360) / sizeDeg), 1);
  return Array.from({ length: tileCount }, (_, index) => firstDeg + index * sizeDeg);
}
