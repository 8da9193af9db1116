import { getTimeSlice } from '@domain/conditions/tileSampling';
import type { Bounds } from '@domain/geo';
import { TRANSPARENT_INDEX } from '../colorScale';
import { OCEAN_LAYERS } from '../oceanLayers';
import type { LoadedTile } from '../viewTiles';
import { getPixelArea, type RasterFrame } from './frames';
import { createRaster, paintTile, type Raster } from './paintTile';

/** Consecutive pixels. `end` is exclusive. */
type PixelRun = { start: number; end: number };

/** The land in `frame`, known only inside `squares`. Runs make it cheap to apply at every step. */
export type LandMask = { frame: RasterFrame; squares: Bounds[]; landRuns: PixelRun[] };

function listTransparentRuns({ frame, pixels }: Raster, square: Bounds): PixelRun[] {
  const { left, right, top, bottom } = getPixelArea(frame, square);
  const runs: PixelRun[] = [];
  for (let y = top; y < bottom; y++) {
    const rowEnd = y * frame.width + right;
    for (let index = y * frame.width + left; index < rowEnd; index++) {
      const start = index;
      while (index < rowEnd && pixels[index] === TRANSPARENT_INDEX) index++;
      if (index > start) runs.push({ start, end: index });
    }
  }
  return runs;
}

/** The SST analysis has no cloud gaps, so its missing cells are land. */
export function createLandMask(frame: RasterFrame, sstTiles: LoadedTile[]): LandMask {
  const raster = createRaster(frame);
  for (const sstTile of sstTiles) {
    const cells = getTimeSlice(sstTile.tile, 'sstF');
    if (cells) paintTile(raster, sstTile, cells, OCEAN_LAYERS.sst.scale);
  }
  const squares = sstTiles.map(({ bounds }) => bounds);
  const landRuns = squares.flatMap((square) => listTransparentRuns(raster, square));
  return { frame, squares, landRuns };
}

export function isSquareMasked(
  { squares }: LandMask,
  { south, west, north, east }: Bounds,
): boolean {
  return squares.some(
    (square) =>
      square.south <= south && square.west <= west && square.north >= north && square.east >= east,
  );
}

export function applyLandMask({ pixels }: Raster, { landRuns }: LandMask): void {
  for (const { start, end } of landRuns) pixels.fill(TRANSPARENT_INDEX, start, end);
}
