import { rasterizeLand } from '@domain/coastline/land';
import { createEmptyDepthTile, roundStoredDepthFt } from '@domain/conditions/depthTiles';
import { DEPTH_GRIDS, type DepthKey } from '@domain/conditions/keys';
import type { Tile } from '@domain/conditions/payloads';
import type { Position } from '@domain/geo';
import { getTileAxes } from '@functions/providers/tiles/tileBuilder';
import { getLandFraction } from './landFraction';

const { max, sin, sqrt } = Math;

// A ninth of the real tile's cells keeps an offline area quick to generate.
const CELL_SIZE_FACTOR = 3;

// Positions within a cell, in cells. Their share of land locates the shore between two cells.
const SUBCELL_OFFSETS = [
  [-0.2, -0.6],
  [-0.6, 0.2],
  [0, 0],
  [0.6, -0.2],
  [0.2, 0.6],
] as const;

const SHELF_EDGE = 0.7;

/** A shelf with low ridges, then a slope that canyons cut into. None of it is surveyed. */
function calculateSeabedFt(position: Position): number {
  const { lat, lon } = position;
  // Both rise from about 0 at the coast to 1 offshore.
  const nearshoreFraction = 1 - getLandFraction(position, 'coast');
  const shelfFraction = max(0, 1 - sqrt(1.6 * getLandFraction(position, 'shelf')));
  const ridges = sin(lat * 45 + 2 * sin(lon * 25)) * sin(lon * 38 + sin(lat * 31));
  const canyons = 0.03 * sin(lat * 9 + lon * 7 + sin(lon * 13)) ** 8;
  const slopeFraction = max(0, shelfFraction + canyons - SHELF_EDGE) / (1 - SHELF_EDGE);
  const shelfFt = 8 + 70 * nearshoreFraction ** 3 + 420 * shelfFraction ** 2 + 4 * ridges;
  return shelfFt + 7000 * slopeFraction ** 2;
}

export function createSampleDepthTile(key: DepthKey): Tile {
  const tile = createEmptyDepthTile(key, DEPTH_GRIDS[key.level].cellsPerSide / CELL_SIZE_FACTOR);
  const { lats, lons } = getTileAxes(tile);
  const landMasks = SUBCELL_OFFSETS.map(([rowOffset, columnOffset]) =>
    rasterizeLand(
      lats.map((lat) => lat + rowOffset * tile.cellSizeDeg),
      lons.map((lon) => lon + columnOffset * tile.cellSizeDeg),
    ),
  );
  const positions = lats.flatMap((lat) => lons.map((lon) => ({ lat, lon })));
  const depthFt = Float32Array.from(positions, (position, cellIndex) => {
    const waterMargin = landMasks.reduce((sum, mask) => sum + (mask[cellIndex] ? -1 : 1), 0);
    const isAllWater = waterMargin === landMasks.length;
    return roundStoredDepthFt(isAllWater ? calculateSeabedFt(position) : waterMargin);
  });
  return { ...tile, values: { depthFt } };
}
