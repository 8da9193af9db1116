import { rasterizeLand } from '@domain/coastline/land';
import type { Position } from '@domain/geo';

import { interpolateLinear } from '@domain/numbers';

const { exp, floor } = Math;

const BLUR_RADII_IN_CELLS = { coast: 5, shelf: 18 };
type Scale = keyof typeof BLUR_RADII_IN_CELLS;

const BLOCK_SIZE_DEG = 10;
const CELL_SIZE_DEG = 0.1;
const MARGIN_IN_CELLS = BLUR_RADII_IN_CELLS.shelf + 1;
const SIDE_LENGTH = BLOCK_SIZE_DEG / CELL_SIZE_DEG + 2 * MARGIN_IN_CELLS + 1;

const blocks = new Map<number, Record<Scale, Float32Array>>();

/** Returns the share of land around `position`: 0 offshore, about 0.5 on a straight coast. */
export function getLandFraction({ lat, lon }: Position, scale: Scale): number {
  const south = floor(lat / BLOCK_SIZE_DEG) * BLOCK_SIZE_DEG;
  const west = floor(lon / BLOCK_SIZE_DEG) * BLOCK_SIZE_DEG;
  const cells = getBlock(south, west)[scale];
  const row = (lat - south) / CELL_SIZE_DEG + MARGIN_IN_CELLS;
  const column = (lon - west) / CELL_SIZE_DEG + MARGIN_IN_CELLS;
  const southIndex = floor(row) * SIDE_LENGTH + floor(column);
  const northIndex = southIndex + SIDE_LENGTH;
  return interpolateLinear(
    interpolateLinear(cells[southIndex]!, cells[southIndex + 1]!, column % 1),
    interpolateLinear(cells[northIndex]!, cells[northIndex + 1]!, column % 1),
    row % 1,
  );
}

function getBlock(south: number, west: number): Record<Scale, Float32Array> {
  const blockId = south * 1000 + west;
  let block = blocks.get(blockId);
  if (!block) {
    const mask = Float32Array.from(rasterizeLand(listCoordinates(south), listCoordinates(west)));
    block = { coast: blurMask(mask, 'coast'), shelf: blurMask(mask, 'shelf') };
    blocks.set(blockId, block);
  }
  return block;
}

function listCoordinates(startDeg: number): number[] {
  return Array.from(
    { length: SIDE_LENGTH },
    (_, index) => startDeg + (index - MARGIN_IN_CELLS) * CELL_SIZE_DEG,
  );
}

// A separable Gaussian blur. Results in the margin are incomplete and never sampled.
function blurMask(mask: Float32Array, scale: Scale): Float32Array {
  const radius = BLUR_RADII_IN_CELLS[scale];
  const weights = Array.from({ length: 2 * radius + 1 }, (_, tap) =>
    exp(-4 * (tap / radius - 1) ** 2),
  );
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  const blurAxis = (cells: Float32Array, stride: number) =>
    cells.map(
      (_, index) =>
        weights.reduce(
          (sum, weight, tap) => sum + weight * (cells[index + (tap - radius) * stride] ?? 0),
          0,
        ) / totalWeight,
    );
  return blurAxis(blurAxis(mask, 1), SIDE_LENGTH);
}
