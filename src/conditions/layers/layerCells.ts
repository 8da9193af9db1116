import type { Tile } from '@domain/conditions/payloads';
import { getTimeSlice } from '@domain/conditions/tileSampling';
import type { OceanLayer } from './oceanLayers';

// Spot Detail also reports the waves of a sea cell up to 30 nm away.
const MAX_EXTRAPOLATION_DEG = 0.5;

/** Returns the colored value of each cell, or undefined if `tile` does not cover `timeMs`. */
export function getLayerCells(
  { field }: OceanLayer,
  tile: Tile,
  timeMs?: number,
): Float32Array | undefined {
  if ('variable' in field) return getTimeSlice(tile, field.variable, timeMs);
  const eastKt = getTimeSlice(tile, `${field.velocity}EastKt`, timeMs);
  const northKt = getTimeSlice(tile, `${field.velocity}NorthKt`, timeMs);
  return northKt && eastKt?.map((value, index) => Math.hypot(value, northKt[index]!));
}

/** Returns NaN if no cell around `cellIndex` has a value. */
function averageNeighbors(tile: Tile, cells: Float32Array, cellIndex: number): number {
  const { rowCount, columnCount } = tile;
  const row = Math.floor(cellIndex / columnCount);
  const column = cellIndex % columnCount;
  const lastRow = Math.min(row + 1, rowCount - 1);
  const lastColumn = Math.min(column + 1, columnCount - 1);
  let sum = 0;
  let count = 0;
  for (let rowIndex = Math.max(row - 1, 0); rowIndex <= lastRow; rowIndex++) {
    for (let columnIndex = Math.max(column - 1, 0); columnIndex <= lastColumn; columnIndex++) {
      const value = cells[rowIndex * columnCount + columnIndex]!;
      if (Number.isNaN(value)) continue;
      sum += value;
      count++;
    }
  }
  return sum / count;
}

/** Fills the missing cells near the sea, because the wave model ends miles short of the shore. */
export function extrapolateToShore(tile: Tile, cells: Float32Array): Float32Array {
  let result = cells;
  for (let reachDeg = 0; reachDeg < MAX_EXTRAPOLATION_DEG; reachDeg += tile.cellSizeDeg) {
    result = result.map((value, index, previous) =>
      Number.isNaN(value) ? averageNeighbors(tile, previous, index) : value,
    );
  }
  return result;
}
