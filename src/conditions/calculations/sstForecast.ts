import type { Tile } from '@domain/conditions/payloads';
import {
  getCellCenter,
  getGridCoordinates,
  getTimeSlice,
  sampleTile,
} from '@domain/conditions/tileSampling';
import { sampleSstF, type MarinePoint } from './marinePoint';

// The ocean model is coarser than the satellite analysis and can differ from it by degrees, so only
// the model's change is used. Water that the model lacks, such as a bay, has no forecast.

/** Returns the model's change from the time of `sstTile`, or from its own start, to `timeMs`. */
function calculateChangeTile(sstTile: Tile, modelTile: Tile, timeMs: number): Tile | undefined {
  const startMs = Math.max(sstTile.timesMs[0]!, modelTile.timesMs[0]!);
  const startF = getTimeSlice(modelTile, 'sstF', startMs);
  const endF = getTimeSlice(modelTile, 'sstF', timeMs);
  if (!startF || !endF) return undefined;
  const changesF = endF.map((valueF, index) => valueF - startF[index]!);
  return { ...modelTile, timesMs: [timeMs], values: { sstF: changesF } };
}

/** `modelTile` is the point's `sstForecast` tile. The result is undefined after the model's end. */
export function sampleSstForecastF(
  point: MarinePoint,
  modelTile: Tile | undefined,
  timeMs: number,
): number | undefined {
  if (!point.sst || !modelTile) return undefined;
  const changeTile = calculateChangeTile(point.sst.tile, modelTile, timeMs);
  const changeF = changeTile && sampleTile(changeTile, 'sstF', point.sst.position);
  const observedF = sampleSstF(point);
  return changeF === undefined || observedF === undefined ? undefined : observedF + changeF;
}

/** Per column: the weighted sum of the cells that have a value, and the sum of their weights. */
type InterpolatedRow = { sums: Float32Array; weights: Float32Array; nearestCells: Float32Array };

// These two equal `interpolateCells`, which is too slow to call for each of a tile's 40,000 cells.
function interpolateRow({ values, columnCount }: Tile, row: number): InterpolatedRow {
  const getCells = (rowIndex: number) =>
    values.sstF!.subarray(rowIndex * columnCount, (rowIndex + 1) * columnCount);
  const sums = new Float32Array(columnCount);
  const weights = new Float32Array(columnCount);
  for (const rowIndex of [Math.floor(row), Math.floor(row) + 1]) {
    const weight = 1 - Math.abs(row - rowIndex);
    getCells(rowIndex).forEach((value, columnIndex) => {
      if (Number.isNaN(value)) return;
      sums[columnIndex]! += weight * value;
      weights[columnIndex]! += weight;
    });
  }
  const nearestCells = row < -0.5 ? new Float32Array() : getCells(Math.round(row));
  return { sums, weights, nearestCells };
}

function sampleRow({ sums, weights, nearestCells }: InterpolatedRow, column: number): number {
  if (!Number.isFinite(nearestCells[Math.round(column)])) return NaN;
  const west = Math.floor(column);
  const eastWeight = column - west;
  const sum = (sums[west] ?? 0) * (1 - eastWeight) + (sums[west + 1] ?? 0) * eastWeight;
  return sum / ((weights[west] ?? 0) * (1 - eastWeight) + (weights[west + 1] ?? 0) * eastWeight);
}

/** Returns a tile like `sstTile` in which each cell has the value of `sampleSstForecastF`. */
export function calculateSstForecastTile(
  sstTile: Tile,
  modelTile: Tile,
  timeMs: number,
): Tile | undefined {
  const observedF = sstTile.values.sstF;
  const changeTile = calculateChangeTile(sstTile, modelTile, timeMs);
  if (!observedF || !changeTile) return undefined;

  const { rowCount, columnCount } = sstTile;
  const origin = getGridCoordinates(changeTile, getCellCenter(sstTile, 0, 0));
  const scale = sstTile.cellSizeDeg / changeTile.cellSizeDeg;
  const sstF = observedF.slice();
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    const rowF = sstF.subarray(rowIndex * columnCount, (rowIndex + 1) * columnCount);
    const modelRow = interpolateRow(changeTile, origin.row + rowIndex * scale);
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      rowF[columnIndex]! += sampleRow(modelRow, origin.column + columnIndex * scale);
    }
  }
  return { ...sstTile, timesMs: [timeMs], values: { sstF } };
}
