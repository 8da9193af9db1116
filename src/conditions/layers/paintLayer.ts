import type { Steps } from '@domain/steps';
import {
  getPixelArea,
  getPixelCenterLat,
  getPixelCenterLon,
  type Raster,
} from '@/map/raster/frames';
import { EMPTY_INDEX } from '@/map/raster/palette';
import { extrapolateToShore, getFieldCells } from './layerCells';
import type { LayerScene, RowReader } from './layerTypes';
import { getColorIndex } from './palettes';
import type { LoadedTile } from './viewTiles';

type Pixels = Uint8ClampedArray | Float32Array;

/** Locates a row of pixels between two rows of cells. */
type RowSampling = {
  southCells: Float32Array;
  northCells: Float32Array;
  northWeight: number;
  startColumn: number;
  columnsPerPixel: number;
};

// Coverage is the total bilinear weight of a pixel's cells that have a value. Its 0.5 contour
// outlines a coast with curves, where the edges of the cells would form steps.
const MIN_COVERAGE = 0.5;

/** Colors the pixels that the tiles of `scene` cover, also some on land. */
export function* paintLayer(raster: Raster, scene: LayerScene): Steps<void> {
  const { layer, tiles, scale, timeMs } = scene;
  for (const loadedTile of tiles) {
    const { tile } = loadedTile;
    if (layer.createRowReader) {
      yield* resampleTile(raster, loadedTile, layer.createRowReader(tile, scale));
      continue;
    }
    const seaCells = getFieldCells(layer.field, tile, timeMs);
    if (!seaCells) continue;
    const cells = yield* extrapolateToShore(tile, seaCells, layer.hasCloudGaps);
    yield* resampleTile(raster, loadedTile, (startIndex, length) =>
      cells.subarray(startIndex, startIndex + length).map((value) => getColorIndex(scale, value)),
    );
  }
}

/**
 * Interpolates the values of `readRow` bilinearly into the square of the tile. A pixel is left
 * unchanged where most of the cells around it are `EMPTY_INDEX`.
 */
export function* resampleTile(
  { frame, pixels }: Raster<Pixels>,
  { tile, bounds }: LoadedTile,
  readRow: RowReader,
): Steps<void> {
  const { left, right, top, bottom } = getPixelArea(frame, bounds);
  if (left === right) return;

  const getColumn = (x: number) =>
    (getPixelCenterLon(frame, x) - tile.originLon) / tile.cellSizeDeg;
  const firstColumnIndex = Math.floor(getColumn(left));
  const columnCount = Math.floor(getColumn(right - 1)) + 2 - firstColumnIndex;
  const startColumn = getColumn(left) - firstColumnIndex;
  const columnsPerPixel = getColumn(left + 1) - getColumn(left);

  const cellRows: Float32Array[] = [];
  const getCellRow = (rowIndex: number) =>
    (cellRows[rowIndex] ??= readRow(rowIndex * tile.columnCount + firstColumnIndex, columnCount));

  for (let y = top; y < bottom; y++) {
    const row = (getPixelCenterLat(frame, y) - tile.originLat) / tile.cellSizeDeg;
    paintRow(pixels.subarray(y * frame.width + left, y * frame.width + right), {
      southCells: getCellRow(Math.floor(row)),
      northCells: getCellRow(Math.ceil(row)),
      northWeight: row % 1,
      startColumn,
      columnsPerPixel,
    });
    yield (y - top) / (bottom - top);
  }
}

// Between two columns of cells the interpolation is linear, so each pixel costs only additions.
function paintRow(pixels: Pixels, sampling: RowSampling): void {
  const { southCells, northCells, northWeight, startColumn, columnsPerPixel } = sampling;
  const southWeight = 1 - northWeight;
  const width = pixels.length;
  let x = 0;
  let westSum = 0;
  let westCoverage = 0;

  for (let columnIndex = 0; columnIndex < southCells.length; columnIndex++) {
    const south = southCells[columnIndex]!;
    const north = northCells[columnIndex]!;
    const eastSum = south * southWeight + north * northWeight;
    const eastCoverage =
      (south === EMPTY_INDEX ? 0 : southWeight) + (north === EMPTY_INDEX ? 0 : northWeight);

    const endX = Math.min(Math.ceil((columnIndex - startColumn) / columnsPerPixel), width);
    const eastWeight = startColumn + x * columnsPerPixel - (columnIndex - 1);
    const sumStep = (eastSum - westSum) * columnsPerPixel;
    let sum = westSum + (eastSum - westSum) * eastWeight;

    if (westCoverage === 1 && eastCoverage === 1) {
      for (; x < endX; x++, sum += sumStep) pixels[x] = sum;
    } else {
      const coverageStep = (eastCoverage - westCoverage) * columnsPerPixel;
      let coverage = westCoverage + (eastCoverage - westCoverage) * eastWeight;
      for (; x < endX; x++, sum += sumStep, coverage += coverageStep) {
        if (coverage >= MIN_COVERAGE) pixels[x] = sum / coverage;
      }
    }
    westSum = eastSum;
    westCoverage = eastCoverage;
  }
}
