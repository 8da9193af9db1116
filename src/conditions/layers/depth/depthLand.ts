import { listLandIntervals, type LonInterval } from '@domain/coastline/land';
import type { Tile } from '@domain/conditions/payloads';
import { clampNumber } from '@domain/numbers';
import type { LandSource } from '@/map/raster/landMask';
import type { LoadedTile } from '../viewTiles';

/** Lists where the interpolated depth along `lat` is negative. A missing cell is not land. */
function listTileLand(tile: Tile, lat: number, { west, east }: LonInterval): LonInterval[] {
  const { originLat, originLon, cellSizeDeg, columnCount } = tile;
  const depthsFt = tile.values.depthFt!;
  const row = (lat - originLat) / cellSizeDeg;
  const northWeight = row % 1;
  const southStart = Math.floor(row) * columnCount;
  const firstColumn = Math.floor((west - originLon) / cellSizeDeg);
  const lastColumn = Math.ceil((east - originLon) / cellSizeDeg);

  const intervals: LonInterval[] = [];
  let previousFt = NaN;
  for (let column = firstColumn; column <= lastColumn; column++) {
    const southFt = depthsFt[southStart + column]!;
    const depthFt =
      southFt + (depthsFt[southStart + columnCount + column]! - southFt) * northWeight;
    const isLand = depthFt < 0;
    const wasLand = previousFt < 0;
    if (isLand !== wasLand) {
      const shoreColumn = column - (depthFt / (depthFt - previousFt) || 0);
      const shoreLon = clampNumber(originLon + shoreColumn * cellSizeDeg, west, east);
      if (isLand) intervals.push({ west: shoreLon, east });
      else intervals.at(-1)!.east = shoreLon;
    }
    previousFt = depthFt;
  }
  return intervals;
}

/**
 * Takes the land from `fineTiles`, which show the inlets and marsh islands that the bundled
 * coastline lacks, and from that coastline outside them.
 */
export function createDepthLandSource(fineTiles: LoadedTile[]): LandSource {
  const westToEast = [...fineTiles].sort((first, second) => first.bounds.west - second.bounds.west);

  return (lat, lons) => {
    const intervals: LonInterval[] = [];
    let coveredEast = lons.west;
    for (const { tile, bounds } of westToEast) {
      const west = Math.max(bounds.west, lons.west);
      const east = Math.min(bounds.east, lons.east);
      if (lat < bounds.south || lat >= bounds.north || west >= east) continue;
      intervals.push(...listLandIntervals(lat, { west: coveredEast, east: west }));
      intervals.push(...listTileLand(tile, lat, { west, east }));
      coveredEast = east;
    }
    return [...intervals, ...listLandIntervals(lat, { west: coveredEast, east: lons.east })];
  };
}
