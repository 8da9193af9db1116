import type { Tile } from '@domain/conditions/payloads';
import { clampNumber } from '@domain/numbers';
import { MAX_COLOR_INDEX, MIN_COLOR_INDEX } from '@/map/raster/palette';
import type { RowReader } from '../layerTypes';
import type { ColorScale } from '../palettes';

// A slope is measured against its depth, so that a ridge on the shelf shows as well as a canyon
// wall. The offset keeps the 1 ft steps of a flat from looking like ledges.
const DEPTH_OFFSET_FT = 40;

// The relative slope that gets half of the strongest shading.
const HALF_SHADE_SLOPE = 0.11;

// In palette indexes. The ramp runs from light to dark, so a shift along it is light or shadow.
const MAX_SHADE = 60;

/** Colors a depth tile on the logarithmic `scale`, lit from the north-west. */
export function createReliefReader(tile: Tile, { min, max }: ColorScale): RowReader {
  const { rowCount, columnCount } = tile;
  const depthsFt = tile.values.depthFt!;
  const indexesPerLog = (MAX_COLOR_INDEX - MIN_COLOR_INDEX) / Math.log(max / min);
  // A cell of the margin lacks neighbors, so it takes the slope of the next cell inward.
  const slopeColumns = Int32Array.from({ length: columnCount }, (_, column) =>
    clampNumber(column, 1, columnCount - 2),
  );

  return (startIndex, length) => {
    const slopeRow = clampNumber(Math.floor(startIndex / columnCount), 1, rowCount - 2);
    const northWestStart = (slopeRow + 1) * columnCount - 1;
    const southEastStart = (slopeRow - 1) * columnCount + 1;
    const startColumn = startIndex % columnCount;
    const colorIndexes = new Float32Array(length);
    for (let offset = 0; offset < length; offset++) {
      const depthFt = depthsFt[startIndex + offset]!;
      // The land mask can leave part of a land cell visible. A missing cell stays empty.
      if (depthFt < 0) colorIndexes[offset] = MIN_COLOR_INDEX;
      if (!(depthFt > 0)) continue;

      const column = slopeColumns[startColumn + offset]!;
      const dropFt = depthsFt[southEastStart + column]! - depthsFt[northWestStart + column]! || 0;
      const slope = dropFt / (depthFt + DEPTH_OFFSET_FT);
      const shade = (MAX_SHADE * slope) / (Math.abs(slope) + HALF_SHADE_SLOPE);
      const colorIndex = MIN_COLOR_INDEX + Math.log(depthFt / min) * indexesPerLog + shade;
      colorIndexes[offset] = clampNumber(colorIndex, MIN_COLOR_INDEX, MAX_COLOR_INDEX);
    }
    return colorIndexes;
  };
}
