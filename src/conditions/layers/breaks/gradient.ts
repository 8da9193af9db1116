import type { Tile } from '@domain/conditions/payloads';
import { getNmPerDegreeLon, NM_PER_DEGREE_LAT } from '@domain/geo';
import type { Steps } from '@domain/steps';
import type { SstMosaic } from './sstMosaics';

/** In °F per nautical mile, per cell of `grid`. */
export type Gradient = {
  grid: Tile;
  east: Float32Array;
  north: Float32Array;
  magnitudes: Float32Array;
};

// In finer cells, the rounding of stored temperatures is comparable to a weak break.
const MIN_UNSMOOTHED_CELL_SIZE_DEG = 0.03;

/** Averages each cell with its eight neighbors. */
function* smoothTemperatures({ grid, temperaturesF }: SstMosaic): Steps<Float32Array> {
  const { rowCount, columnCount } = grid;
  const smoothedF = new Float32Array(temperaturesF.length).fill(NaN);
  for (let row = 1; row < rowCount - 1; row++) {
    const rowEnd = (row + 1) * columnCount;
    let westSum = NaN;
    let centerSum = NaN;
    for (let index = row * columnCount; index < rowEnd; index++) {
      const eastSum =
        temperaturesF[index - columnCount]! +
        temperaturesF[index]! +
        temperaturesF[index + columnCount]!;
      smoothedF[index - 1] = (westSum + centerSum + eastSum) / 9;
      westSum = centerSum;
      centerSum = eastSum;
    }
    yield row / rowCount;
  }
  return smoothedF;
}

/** NaN propagates, so no gradient exists next to land, a missing cell or the edge of the data. */
export function* calculateGradient(mosaic: SstMosaic): Steps<Gradient> {
  const { grid } = mosaic;
  const { rowCount, columnCount, cellSizeDeg } = grid;
  const isFine = cellSizeDeg < MIN_UNSMOOTHED_CELL_SIZE_DEG;
  const cells = isFine ? yield* smoothTemperatures(mosaic) : mosaic.temperaturesF;
  const radius = isFine ? 2 : 1;
  const rowStride = radius * columnCount;
  const heightNm = 2 * radius * cellSizeDeg * NM_PER_DEGREE_LAT;

  const east = new Float32Array(cells.length);
  const north = new Float32Array(cells.length);
  const magnitudes = new Float32Array(cells.length).fill(NaN);
  for (let row = radius; row < rowCount - radius; row++) {
    const lat = grid.originLat + row * cellSizeDeg;
    const widthNm = 2 * radius * cellSizeDeg * getNmPerDegreeLon(lat);
    const rowEnd = (row + 1) * columnCount - radius;
    for (let index = row * columnCount + radius; index < rowEnd; index++) {
      const eastSlope = (cells[index + radius]! - cells[index - radius]!) / widthNm;
      const northSlope = (cells[index + rowStride]! - cells[index - rowStride]!) / heightNm;
      east[index] = eastSlope;
      north[index] = northSlope;
      magnitudes[index] = Math.sqrt(eastSlope * eastSlope + northSlope * northSlope);
    }
    yield row / rowCount;
  }
  return { grid, east, north, magnitudes };
}
