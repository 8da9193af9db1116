import type { Tile } from '@domain/conditions/payloads';
import {
  findNearestSeaCell,
  getGridCoordinates,
  sampleTile,
} from '@domain/conditions/tileSampling';
import { DAY_MS } from '@domain/durations';
import type { Position } from '@domain/geo';

type OceanColorVariable = 'chlorophyllMgM3' | 'visibilityFt';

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
  variable: OceanColorVariable,
  position: Position,
): number | undefined {
  const cell = tile && findNearestSeaCell(tile, variable, position, MAX_CELL_DISTANCE_NM);
  return cell && sampleTile(tile, variable, cell.position);
}

/**
 * Returns when the cell that `sampleOceanColor` reads was imaged, which varies across a composite.
 * Undefined if there is no such cell, or if the tile has no cell ages.
 */
export function findImageTimeMs(
  tile: Tile | undefined,
  variable: OceanColorVariable,
  position: Position,
): number | undefined {
  const cell = tile && findNearestSeaCell(tile, variable, position, MAX_CELL_DISTANCE_NM);
  if (!cell || !tile.values.cellAgeDays) return undefined;
  const { row, column } = getGridCoordinates(tile, cell.position);
  const ageDays = tile.values.cellAgeDays[Math.round(row) * tile.columnCount + Math.round(column)]!;
  return tile.timesMs[0]! - ageDays * DAY_MS;
}

export function getWaterColorName(chlorophyllMgM3: number): string {
  const color = WATER_COLORS.find(({ maxChlorophyllMgM3 }) => chlorophyllMgM3 < maxChlorophyllMgM3);
  return color?.name ?? 'Murky';
}
