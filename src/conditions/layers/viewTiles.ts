import type { TileKey, TileLayer, TileLevel } from '@domain/conditions/keys';
import type { Tile } from '@domain/conditions/payloads';
import { getTileBounds, listTileKeys } from '@domain/conditions/tileGrid';
import { isInBounds, type Bounds, type Position } from '@domain/geo';
import { getRegionBounds } from '@/map/regions';
import type { MapRegion } from '@/services/mapView';
import type { EntryLookup } from '../cache/conditionsState';

/** A tile with the square that it is drawn in. */
export type LoadedTile = { tile: Tile; bounds: Bounds };

// A view overlaps at most 3 by 4 detail tiles, or 4 by 5 overview tiles.
const MAX_SPANS_DEG = {
  detail: { lonSpan: 3, latSpan: 6 },
  overview: { lonSpan: 30, latSpan: 40 },
};

function exceedsLevel({ lonSpan, latSpan }: MapRegion, level: TileLevel): boolean {
  return lonSpan > MAX_SPANS_DEG[level].lonSpan || latSpan > MAX_SPANS_DEG[level].latSpan;
}

export function selectTileLevel(region: MapRegion): TileLevel {
  return exceedsLevel(region, 'detail') ? 'overview' : 'detail';
}

export function isPartlyLoaded(region: MapRegion): boolean {
  return exceedsLevel(region, 'overview');
}

/** Returns the part of `region` whose tiles are loaded: all of it, or the middle of a wide one. */
export function getLoadedBounds(region: MapRegion): Bounds {
  const { overview } = MAX_SPANS_DEG;
  return getRegionBounds({
    ...region,
    lonSpan: Math.min(region.lonSpan, overview.lonSpan),
    latSpan: Math.min(region.latSpan, overview.latSpan),
  });
}

export function listViewKeys(tileLayer: TileLayer, region: MapRegion): TileKey[] {
  return listTileKeys(tileLayer, selectTileLevel(region), getLoadedBounds(region));
}

export function listLoadedTiles(keys: TileKey[], getEntry: EntryLookup): LoadedTile[] {
  return keys.flatMap((key) => {
    const tile = getEntry(key)?.payload;
    return tile ? { tile, bounds: getTileBounds(key) } : [];
  });
}

export function findTileAt(tiles: LoadedTile[], position: Position): Tile | undefined {
  return tiles.find(({ bounds }) => isInBounds(position, bounds))?.tile;
}
