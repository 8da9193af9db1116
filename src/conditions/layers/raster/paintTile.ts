import { getColorIndex, TRANSPARENT_INDEX, type ColorScale } from '../colorScale';
import type { LoadedTile } from '../viewTiles';
import { getPixelArea, getPixelCenterLat, getPixelCenterLon, type RasterFrame } from './frames';

/** `pixels` holds one palette index per pixel of `frame`. */
export type Raster = { frame: RasterFrame; pixels: Uint8ClampedArray };

/** Locates a row of pixels between two rows of cells, which hold unrounded palette indexes. */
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

export function createRaster(frame: RasterFrame): Raster {
  return { frame, pixels: new Uint8ClampedArray(frame.width * frame.height) };
}

/** Draws `cells`, one time slice of `tile`, into the tile's square with bilinear interpolation. */
export function paintTile(
  { frame, pixels }: Raster,
  { tile, bounds }: LoadedTile,
  cells: Float32Array,
  scale: ColorScale,
): void {
  const { left, right, top, bottom } = getPixelArea(frame, bounds);
  if (left === right) return;

  const getColumn = (x: number) =>
    (getPixelCenterLon(frame, x) - tile.originLon) / tile.cellSizeDeg;
  const firstColumnIndex = Math.floor(getColumn(left));
  const columnCount = Math.floor(getColumn(right - 1)) + 2 - firstColumnIndex;
  const startColumn = getColumn(left) - firstColumnIndex;
  const columnsPerPixel = getColumn(left + 1) - getColumn(left);

  const coloredRows: Float32Array[] = [];
  function getColoredRow(rowIndex: number): Float32Array {
    const start = rowIndex * tile.columnCount + firstColumnIndex;
    return (coloredRows[rowIndex] ??= cells
      .subarray(start, start + columnCount)
      .map((value) => getColorIndex(scale, value)));
  }

  for (let y = top; y < bottom; y++) {
    const row = (getPixelCenterLat(frame, y) - tile.originLat) / tile.cellSizeDeg;
    paintRow(pixels.subarray(y * frame.width + left, y * frame.width + right), {
      southCells: getColoredRow(Math.floor(row)),
      northCells: getColoredRow(Math.ceil(row)),
      northWeight: row % 1,
      startColumn,
      columnsPerPixel,
    });
  }
}

// Between two columns of cells the interpolation is linear, so each pixel costs only additions.
function paintRow(pixels: Uint8ClampedArray, sampling: RowSampling): void {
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
      (south === TRANSPARENT_INDEX ? 0 : southWeight) +
      (north === TRANSPARENT_INDEX ? 0 : northWeight);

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
