import type { Tile } from '@domain/conditions/payloads';
import {
  getCellCenter,
  getGridCoordinates,
  getTimeSlice,
  interpolateCells,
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
  const readChangeF = (cellIndex: number) => changeTile.values.sstF![cellIndex]!;
  const sstF = observedF.slice();
  for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      sstF[rowIndex * columnCount + columnIndex]! += interpolateCells(
        changeTile,
        origin.row + rowIndex * scale,
        origin.column + columnIndex * scale,
        readChangeF,
      );
    }
  }
  return { ...sstTile, timesMs: [timeMs], values: { sstF } };
}
