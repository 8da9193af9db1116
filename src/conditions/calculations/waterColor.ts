import type { Tile } from '@domain/conditions/payloads';
import { findNearestSeaCell, sampleTile } from '@domain/conditions/tileSampling';
import type { Position } from '@domain/geo';

/** Satellites mask the cells next to land and clouds, so a cell this near represents the point. */
const MAX_CELL_DISTANCE_NM = 3;

const WATER_COLORS = [
  { maxChlorophyllMgM3: 0.1, name: 'Deep blue' },
  { maxChlorophyllMgM3: 0.25, name: 'Blue' },
  { maxChlorophyllMgM3: 0.7, name: 'Blue-green' },
  { maxChlorophyllMgM3: 5, name: 'Green' },
];

export function sampleOceanColor(
  tile: Tile | undefined,
  variable: 'chlorophyllMgM3' | 'visibilityFt',
  position: Position,
): number | undefined {
  const cell = tile && findNearestSeaCell(tile, variable, position, MAX_CELL_DISTANCE_NM);
  return cell && sampleTile(tile, variable, cell.position);
}

export function getWaterColorName(chlorophyllMgM3: number): string {
  const color = WATER_COLORS.find(({ maxChlorophyllMgM3 }) => chlorophyllMgM3 < maxChlorophyllMgM3);
  return color?.name ?? 'Murky';
}
