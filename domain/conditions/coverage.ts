import { removeDuplicates } from '../arrays';
import type { Bounds, Position } from '../geo';
import { getCacheId, TILE_LEVELS, type TileKey, type TileLayer } from './keys';
import { getTileBounds, getTileKey, listTileKeys } from './tileGrid';

export const COVERAGE_TEXT =
  'Forecasts and satellite images cover US waters, the Bahamas and Baja California.';

// Each edge is that of a detail tile. The areas reach about 200 nm offshore, and at least 60 nm
// around the uninhabited Pacific islands.
const AREAS_BY_NAME: Record<string, Bounds> = {
  northeast: { south: 36, west: -78, north: 46, east: -64 },
  southeast: { south: 22, west: -82, north: 36, east: -70 },
  southernBahamas: { south: 20, west: -76, north: 22, east: -70 },
  gulf: { south: 22, west: -98, north: 32, east: -82 },
  caribbean: { south: 14, west: -70, north: 22, east: -62 },
  bajaCalifornia: { south: 20, west: -120, north: 30, east: -106 },
  upperGulfOfCalifornia: { south: 30, west: -116, north: 32, east: -112 },
  california: { south: 30, west: -128, north: 38, east: -116 },
  northwest: { south: 38, west: -130, north: 50, east: -120 },
  southeastAlaska: { south: 52, west: -138, north: 60, east: -128 },
  gulfOfAlaska: { south: 52, west: -156, north: 62, east: -138 },
  beringSea: { south: 48, west: -180, north: 66, east: -156 },
  westernAleutians: { south: 48, west: 168, north: 60, east: 180 },
  arcticAlaska: { south: 66, west: -170, north: 74, east: -140 },
  hawaii: { south: 14, west: -164, north: 26, east: -150 },
  northwesternHawaii: { south: 20, west: -180, north: 32, east: -164 },
  marianas: { south: 10, west: 140, north: 24, east: 150 },
  americanSamoa: { south: -18, west: -174, north: -10, east: -164 },
  wake: { south: 18, west: 164, north: 22, east: 168 },
  johnston: { south: 14, west: -172, north: 18, east: -168 },
  palmyraAndKingman: { south: 4, west: -164, north: 8, east: -160 },
  howlandAndBaker: { south: -2, west: -178, north: 2, east: -174 },
  jarvis: { south: -2, west: -162, north: 2, east: -158 },
};

/** The areas whose tiles the schedules store. */
export const COVERED_AREAS: readonly Bounds[] = Object.values(AREAS_BY_NAME);

/** Returns whether any part of the area is covered. It must not cross the antimeridian. */
export function isAreaCovered({ south, west, north, east }: Bounds): boolean {
  return COVERED_AREAS.some(
    (area) => south < area.north && north > area.south && west < area.east && east > area.west,
  );
}

export function isTileCovered(key: TileKey): boolean {
  return isAreaCovered(getTileBounds(key));
}

export function isPositionCovered(position: Position): boolean {
  return isTileCovered(getTileKey('waves', 'detail', position));
}

/** Lists the detail and overview tiles of `layer` that overlap `areas`, each once. */
export function listCoveredTileKeys(layer: TileLayer, areas = COVERED_AREAS): TileKey[] {
  const keys = TILE_LEVELS.flatMap((level) =>
    areas.flatMap((bounds) => listTileKeys(layer, level, bounds)),
  );
  return removeDuplicates(keys, getCacheId);
}
