import type { LonInterval } from '@domain/coastline/land';
import type { Steps } from '@domain/steps';
import { getPixelCenterLat, type Raster, type RasterFrame } from './frames';
import { FULL_LAND_LEVEL, getBlendIndex, LAND_INDEX } from './palette';

/** Lists the land along the parallel `lat`, within `lons`. */
export type LandSource = (lat: number, lons: LonInterval) => LonInterval[];

/** Consecutive pixels with the same share of land. `end` is exclusive. */
type LandRun = { start: number; end: number; landLevel: number };

/** Runs make a mask cheap to apply at every step of the slider. */
export type LandMask = { frame: RasterFrame; runs: LandRun[] };

// Each row is sampled at two heights, which smooths a shore that runs east to west.
const ROW_OFFSETS = [-0.25, 0.25];

/** Returns how the share of land changes from each pixel of row `y` to the next. */
function calculateLandChanges(frame: RasterFrame, y: number, listLand: LandSource): Float32Array {
  const { bounds, width } = frame;
  const changes = new Float32Array(width + 2);

  function addShore(lon: number, change: number): void {
    const x = ((lon - bounds.west) / (bounds.east - bounds.west)) * width;
    changes[Math.floor(x)]! += change * (1 - (x % 1));
    changes[Math.floor(x) + 1]! += change * (x % 1);
  }

  for (const offset of ROW_OFFSETS) {
    for (const { west, east } of listLand(getPixelCenterLat(frame, y + offset), bounds)) {
      addShore(west, 1 / ROW_OFFSETS.length);
      addShore(east, -1 / ROW_OFFSETS.length);
    }
  }
  return changes;
}

function listRowRuns(changes: Float32Array, rowStart: number): LandRun[] {
  const runs: LandRun[] = [];
  let landFraction = 0;
  let startX = 0;
  for (let x = 0; x < changes.length; x++) {
    if (changes[x] === 0) continue;
    const landLevel = Math.round(landFraction * FULL_LAND_LEVEL);
    if (landLevel > 0) runs.push({ start: rowStart + startX, end: rowStart + x, landLevel });
    landFraction += changes[x]!;
    startX = x;
  }
  return runs;
}

export function* createLandMask(frame: RasterFrame, listLand: LandSource): Steps<LandMask> {
  const runs: LandRun[] = [];
  for (let y = 0; y < frame.height; y++) {
    runs.push(...listRowRuns(calculateLandChanges(frame, y, listLand), y * frame.width));
    yield y / frame.height;
  }
  return { frame, runs };
}

export function applyLandMask({ pixels }: Raster, { runs }: LandMask): void {
  for (const { start, end, landLevel } of runs) {
    if (landLevel === FULL_LAND_LEVEL) {
      pixels.fill(LAND_INDEX, start, end);
      continue;
    }
    for (let index = start; index < end; index++) {
      pixels[index] = getBlendIndex(pixels[index]!, landLevel);
    }
  }
}
