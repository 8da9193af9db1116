import { getDepthTileBounds, listDepthKeys } from '@domain/conditions/depthTiles';
import {
  DEPTH_LEVELS,
  type DepthKey,
  type DepthLevel,
  type TileKey,
  type TileLayer,
  type TileLevel,
} from '@domain/conditions/keys';
import type { Tile } from '@domain/conditions/payloads';
import { getTileBounds, listTileKeys } from '@domain/conditions/tileGrid';
import { isInBounds, type Bounds, type Position } from '@domain/geo';
import { getRegionBounds } from '@/map/regions';
import type { MapRegion } from '@/services/mapView';
import type { EntryLookup } from '../cache/conditionsState';

/** Any data that the map loads as tiles. */
export type GridLayer = TileLayer | 'depth';
export type GridKey = TileKey | DepthKey;

/** A tile with the square that it is drawn in. */
export type LoadedTile = { tile: Tile; bounds: Bounds };

// The widest view of each level, which can be twice as high. It overlaps at most 20 tiles.
const MAX_TILE_LON_SPANS: Record<TileLevel, number> = { detail: 3, overview: 20 };
const MAX_DEPTH_LON_SPANS: Record<DepthLevel, number> = { fine: 0.3, coarse: 2, overview: 10 };

function fitsLonSpan({ lonSpan, latSpan }: MapRegion, maxLonSpan: number): boolean {
  return lonSpan <= maxLonSpan && latSpan <= 2 * maxLonSpan;
}

export function selectTileLevel(region: MapRegion): TileLevel {
  return fitsLonSpan(region, MAX_TILE_LON_SPANS.detail) ? 'detail' : 'overview';
}

export function selectDepthLevel(region: MapRegion): DepthLevel {
  const fitsLevel = (level: DepthLevel) => fitsLonSpan(region, MAX_DEPTH_LON_SPANS[level]);
  return DEPTH_LEVELS.find(fitsLevel) ?? 'overview';
}

function getMaxLoadedLonSpan(layer: GridLayer): number {
  return (layer === 'depth' ? MAX_DEPTH_LON_SPANS : MAX_TILE_LON_SPANS).overview;
}

export function isPartlyLoaded(layer: GridLayer, region: MapRegion): boolean {
  return !fitsLonSpan(region, getMaxLoadedLonSpan(layer));
}

/** Returns the part of `region` whose tiles are loaded: all of it, or the middle of a wide one. */
export function getLoadedBounds(layer: GridLayer, region: MapRegion): Bounds {
  const maxLonSpan = getMaxLoadedLonSpan(layer);
  return getRegionBounds({
    ...region,
    lonSpan: Math.min(region.lonSpan, maxLonSpan),
    latSpan: Math.min(region.latSpan, 2 * maxLonSpan),
  });
}

/** `date` selects an earlier image. */
export function listViewKeys(layer: GridLayer, region: MapRegion, date?: string): GridKey[] {
  const bounds = getLoadedBounds(layer, region);
  if (layer === 'depth') return listDepthKeys(selectDepthLevel(region), bounds);
  return listTileKeys(layer, selectTileLevel(region), bounds).map((key) => ({ ...key, date }));
}

export function getKeyBounds(key: GridKey): Bounds {
  return key.type === 'depth' ? getDepthTileBounds(key) : getTileBounds(key);
}

export function listLoadedTiles(keys: GridKey[], getEntry: EntryLookup): LoadedTile[] {
  return keys.flatMap((key) => {
    const tile = getEntry(key)?.payload;
    return tile ? { tile, bounds: getKeyBounds(key) } : [];
  });
}

export function findTileAt(tiles: LoadedTile[], position: Position): Tile | undefined {
  return tiles.find(({ bounds }) => isInBounds(position, bounds))?.tile;
}
