import { getCacheId, TILE_LEVELS, type TileKey, type TileLayer } from '@domain/conditions/keys';
import { listTileKeys } from '@domain/conditions/tileGrid';
import type { Bounds } from '@domain/geo';

export type ForecastRegion = {
  /** The area of each step's single request. Contains every tile of `areas` with its margin. */
  requestBounds: Bounds;
  areas: Record<string, Bounds>;
};

// The continental interior is left out. All-land wave tiles near the coast are kept: each is under
// 1 kB, and a map view that includes one would otherwise wait for the fallback source.
export const US_WATERS: ForecastRegion = {
  requestBounds: { south: 9, west: 179, north: 71, east: 301 },
  areas: {
    northeast: { south: 36, west: -78, north: 46, east: -64 },
    southeast: { south: 22, west: -82, north: 36, east: -72 },
    gulf: { south: 22, west: -98, north: 32, east: -82 },
    caribbean: { south: 16, west: -70, north: 20, east: -62 },
    california: { south: 30, west: -126, north: 38, east: -116 },
    northwest: { south: 38, west: -130, north: 50, east: -120 },
    alaska: { south: 50, west: -180, north: 62, east: -130 },
    hawaii: { south: 16, west: -162, north: 24, east: -152 },
  },
};

/** Lists the detail and overview tiles of `layer` that overlap the areas of `region`. */
export function listRegionTileKeys(region: ForecastRegion, layer: TileLayer): TileKey[] {
  const keys = TILE_LEVELS.flatMap((level) =>
    Object.values(region.areas).flatMap((bounds) => listTileKeys(layer, level, bounds)),
  );
  return [...new Map(keys.map((key) => [getCacheId(key), key])).values()];
}
