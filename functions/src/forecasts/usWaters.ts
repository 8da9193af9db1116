import { getCacheId, TILE_LEVELS, type TileKey, type TileLayer } from '@domain/conditions/keys';
import { listTileKeys } from '@domain/conditions/tileGrid';
import type { Bounds } from '@domain/geo';

// The continental interior is left out. All-land wave tiles near the coast are kept: each is under
// 1 kB, and a map view that includes one would otherwise wait for the fallback source.
const US_WATERS: Record<string, Bounds> = {
  northeast: { south: 36, west: -78, north: 46, east: -64 },
  southeast: { south: 22, west: -82, north: 36, east: -72 },
  gulf: { south: 22, west: -98, north: 32, east: -82 },
  caribbean: { south: 16, west: -70, north: 20, east: -62 },
  california: { south: 30, west: -126, north: 38, east: -116 },
  northwest: { south: 38, west: -130, north: 50, east: -120 },
  alaska: { south: 50, west: -180, north: 62, east: -130 },
  hawaii: { south: 16, west: -162, north: 24, east: -152 },
};

/**
 * Contains every tile of `listUsTileKeys` with its margin, so each forecast step is one request
 * of about 120,000 cells.
 */
export const US_REQUEST_BOUNDS: Bounds = { south: 9, west: 179, north: 71, east: 301 };

/** Lists the detail and overview tiles of `layer` that the schedule keeps current. */
export function listUsTileKeys(layer: TileLayer): TileKey[] {
  const keys = TILE_LEVELS.flatMap((level) =>
    Object.values(US_WATERS).flatMap((bounds) => listTileKeys(layer, level, bounds)),
  );
  return [...new Map(keys.map((key) => [getCacheId(key), key])).values()];
}
