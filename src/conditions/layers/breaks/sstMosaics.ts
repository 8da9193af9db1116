import type { Tile } from '@domain/conditions/payloads';
import { getCellCenter, getGridCoordinates } from '@domain/conditions/tileSampling';
import type { Bounds } from '@domain/geo';

/** The geometry of a tile, and one temperature per cell. */
export type SstMosaic = { grid: Tile; temperaturesF: Float32Array };

// The filters need this many cells around a break, also at the edge of the view.
const MARGIN_CELL_COUNT = 16;

/** Tiles of different days or sources disagree along their border, which is not a break. */
export function isSameAnalysis(first: Tile, second: Tile): boolean {
  return first.timesMs[0] === second.timesMs[0] && first.cellSizeDeg === second.cellSizeDeg;
}

/** Returns a grid over `bounds` whose cells line up with those of `tile`. */
function createAlignedGrid(tile: Tile, { south, west, north, east }: Bounds): Tile {
  const { row, column } = getGridCoordinates(tile, { lat: south, lon: west });
  const origin = getCellCenter(
    tile,
    Math.floor(row) - MARGIN_CELL_COUNT,
    Math.floor(column) - MARGIN_CELL_COUNT,
  );
  return {
    ...tile,
    originLat: origin.lat,
    originLon: origin.lon,
    rowCount: Math.ceil((north - south) / tile.cellSizeDeg) + 2 * MARGIN_CELL_COUNT,
    columnCount: Math.ceil((east - west) / tile.cellSizeDeg) + 2 * MARGIN_CELL_COUNT,
    values: {},
  };
}

function copyCells(tile: Tile, { grid, temperaturesF }: SstMosaic): void {
  const origin = getGridCoordinates(grid, getCellCenter(tile, 0, 0));
  const rowOffset = Math.round(origin.row);
  const columnOffset = Math.round(origin.column);
  const startColumn = Math.max(columnOffset, 0);
  const endColumn = Math.min(columnOffset + tile.columnCount, grid.columnCount);
  const endRow = Math.min(rowOffset + tile.rowCount, grid.rowCount);
  if (!tile.values.sstF || startColumn >= endColumn) return;

  for (let row = Math.max(rowOffset, 0); row < endRow; row++) {
    const rowStart = (row - rowOffset) * tile.columnCount - columnOffset;
    const cells = tile.values.sstF.subarray(rowStart + startColumn, rowStart + endColumn);
    temperaturesF.set(cells, row * grid.columnCount + startColumn);
  }
}

/** Joins the tiles of each analysis into one grid over `bounds`, so that breaks cross borders. */
export function createSstMosaics(tiles: Tile[], bounds: Bounds): SstMosaic[] {
  const mosaics: SstMosaic[] = [];
  for (const tile of tiles) {
    let mosaic = mosaics.find(({ grid }) => isSameAnalysis(grid, tile));
    if (!mosaic) {
      const grid = createAlignedGrid(tile, bounds);
      const temperaturesF = new Float32Array(grid.rowCount * grid.columnCount).fill(NaN);
      mosaic = { grid, temperaturesF };
      mosaics.push(mosaic);
    }
    copyCells(tile, mosaic);
  }
  return mosaics;
}
