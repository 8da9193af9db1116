import { isOnLand } from '@domain/coastline/land';
import type { Tile } from '@domain/conditions/payloads';
import {
  getCellCenter,
  getGridCoordinates,
  getSpeedSlice,
  getTimeSlice,
} from '@domain/conditions/tileSampling';
import type { Position } from '@domain/geo';
import { memoizeByIdentity } from '@domain/memoizeByIdentity';
import { forEachInSteps, type Steps } from '@domain/steps';
import type { LayerField } from './layerTypes';
import { findTileAt, type LoadedTile } from './viewTiles';

// For waves this is 30 nm, the distance up to which Spot Detail reports the nearest sea cell.
const MAX_EXTRAPOLATED_CELL_COUNT = 2;

const CELLS_PER_STEP = 50;

/** Returns the colored value of each cell, or undefined if `tile` does not cover `timeMs`. */
export function getFieldCells(
  field: LayerField,
  tile: Tile,
  timeMs?: number,
): Float32Array | undefined {
  return 'variable' in field
    ? getTimeSlice(tile, field.variable, timeMs)
    : getSpeedSlice(tile, field.velocity, timeMs);
}

/** Returns a function that reads the cell at a position, or gives NaN. It does not interpolate. */
export function createFieldSampler(field: LayerField, tiles: LoadedTile[], timeMs?: number) {
  const getCells = memoizeByIdentity((tile: Tile) => getFieldCells(field, tile, timeMs));
  return (position: Position): number => {
    const tile = findTileAt(tiles, position);
    if (!tile) return NaN;
    const { row, column } = getGridCoordinates(tile, position);
    return getCells(tile)?.[Math.round(row) * tile.columnCount + Math.round(column)] ?? NaN;
  };
}

/** Lists `cellIndex` and the indexes of the up to eight cells around it. */
function listNeighborhood({ rowCount, columnCount }: Tile, cellIndex: number): number[] {
  const row = Math.floor(cellIndex / columnCount);
  const column = cellIndex % columnCount;
  const lastRow = Math.min(row + 1, rowCount - 1);
  const lastColumn = Math.min(column + 1, columnCount - 1);
  const indexes: number[] = [];
  for (let rowIndex = Math.max(row - 1, 0); rowIndex <= lastRow; rowIndex++) {
    for (let columnIndex = Math.max(column - 1, 0); columnIndex <= lastColumn; columnIndex++) {
      indexes.push(rowIndex * columnCount + columnIndex);
    }
  }
  return indexes;
}

/** Lists the missing cells that share a side with a cell that has a value. */
function listBorderGaps({ columnCount }: Tile, cells: Float32Array): number[] {
  const indexes: number[] = [];
  // A comparison is false for NaN, and costs less than a function call.
  for (let index = 0; index < cells.length; index++) {
    if (cells[index]! >= 0) continue;
    const hasRowNeighbor = cells[index - 1]! >= 0 || cells[index + 1]! >= 0;
    if (hasRowNeighbor || cells[index - columnCount]! >= 0 || cells[index + columnCount]! >= 0) {
      indexes.push(index);
    }
  }
  return indexes;
}

function isAdjacentToLand(tile: Tile, cellIndex: number): boolean {
  const { columnCount } = tile;
  return listNeighborhood(tile, cellIndex).some((index) =>
    isOnLand(getCellCenter(tile, Math.floor(index / columnCount), index % columnCount)),
  );
}

/**
 * Gives the missing cells near the sea the mean of their neighbors, because every grid ends short
 * of the shore. With `hasCloudGaps`, only cells beside land are filled. No value may be negative.
 */
export function* extrapolateToShore(
  tile: Tile,
  cells: Float32Array,
  hasCloudGaps = false,
): Steps<Float32Array> {
  let result = cells;
  let gapIndexes = listBorderGaps(tile, cells);
  for (let distance = 1; distance <= MAX_EXTRAPOLATED_CELL_COUNT; distance++) {
    const previous = result;
    const filled = previous.slice();
    const nextIndexes = new Set<number>();
    const fillGap = (gapIndex: number) => {
      if (hasCloudGaps && !isAdjacentToLand(tile, gapIndex)) return;
      let sum = 0;
      let valueCount = 0;
      for (const index of listNeighborhood(tile, gapIndex)) {
        if (Number.isNaN(previous[index])) {
          nextIndexes.add(index);
          continue;
        }
        sum += previous[index]!;
        valueCount++;
      }
      filled[gapIndex] = sum / valueCount;
    };
    yield* forEachInSteps(gapIndexes, fillGap, CELLS_PER_STEP);
    gapIndexes = [...nextIndexes].filter((index) => Number.isNaN(filled[index]));
    result = filled;
  }
  return result;
}
