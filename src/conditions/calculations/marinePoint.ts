import { findNearestCoast } from '@domain/coastline/coast';
import { isCoastlineCovered } from '@domain/coastline/coastlineTiles';
import { calculateExposure, isShelteredWater } from '@domain/coastline/exposure';
import { isOnLand } from '@domain/coastline/land';
import { isPositionCovered } from '@domain/conditions/coverage';
import type { Tile } from '@domain/conditions/payloads';
import { findNearbyStations } from '@domain/conditions/stations';
import { findNearestSeaCell, sampleTile, type SeaCell } from '@domain/conditions/tileSampling';
import type { Position } from '@domain/geo';
import type { EntryLookup } from '../cache/conditionsState';
import { listForecastKeys } from './requiredKeys';

/** A tile, and where it is sampled for a point. */
export type TileSource = SeaCell & { tile: Tile };

/** The sources of the forecast at one position. Land has only `weather`. */
export type MarinePoint = {
  /** `unknown` when the available tiles cannot distinguish a bay from the land around it. */
  surface: 'water' | 'land' | 'unknown';
  weather?: TileSource;
  /** `distanceNm` is positive in a bay that the wave model treats as land. */
  waves?: TileSource;
  /** True where `waves`, if any, describes open water outside. Undefined without a waves tile. */
  isSheltered?: boolean;
  sst?: TileSource;
};

/** A dock or a creek is narrower than an SST cell, so a water cell this near counts. */
const SHORE_TOLERANCE_NM = 1;

/** A tide station this near is evidence of water, when no land mask is available. */
const TIDAL_WATER_RADIUS_NM = 3;

/** A satellite SST grid is fine enough to serve as the land mask. The ocean model's is not. */
const MAX_LAND_MASK_CELL_SIZE_DEG = 0.02;

/** The ocean model can end about one of its cells short of the shore. */
const MODEL_SHORE_TOLERANCE_NM = 5;

function hasTideStation(position: Position, radiusNm: number): boolean {
  return findNearbyStations('tide', position, radiusNm).length > 0;
}

/** The coastline draws an estuary smaller than it is, so it needs the tolerance as well. */
function isNearCoastlineWater(position: Position): boolean {
  if (!isCoastlineCovered(position)) return false;
  return !isOnLand(position) || findNearestCoast(position, SHORE_TOLERANCE_NM) !== undefined;
}

/** A bay that is too large to count as sheltered can still lie outside the wave model. */
function isShelteredFromCell(position: Position, waveCell?: SeaCell): boolean {
  const isInWaveModel = waveCell?.distanceNm === 0;
  return isShelteredWater(position) || (!isInWaveModel && !calculateExposure(position).isOpenSea);
}

export function createMarinePoint(
  position: Position,
  { wavesTile, weatherTile, sstTile }: { wavesTile?: Tile; weatherTile?: Tile; sstTile?: Tile },
): MarinePoint {
  // The continental interior has no tiles that could identify it as land.
  if (!isPositionCovered(position) && isOnLand(position)) return { surface: 'land' };

  const waveCell = wavesTile && findNearestSeaCell(wavesTile, 'waveHeightFt', position);
  const hasLandMask = sstTile !== undefined && sstTile.cellSizeDeg <= MAX_LAND_MASK_CELL_SIZE_DEG;
  const sstToleranceNm = hasLandMask ? SHORE_TOLERANCE_NM : MODEL_SHORE_TOLERANCE_NM;
  const sstCell = sstTile && findNearestSeaCell(sstTile, 'sstF', position, sstToleranceNm);
  const weather = weatherTile && { tile: weatherTile, position, distanceNm: 0 };

  const isInSeaCell = waveCell?.distanceNm === 0 || sstCell?.distanceNm === 0;
  const isWater = hasLandMask
    ? sstCell !== undefined || hasTideStation(position, SHORE_TOLERANCE_NM)
    : isInSeaCell || hasTideStation(position, TIDAL_WATER_RADIUS_NM);
  if (!isWater && !isNearCoastlineWater(position)) {
    const isLand = hasLandMask || (wavesTile !== undefined && !waveCell);
    return { surface: isLand ? 'land' : 'unknown', weather };
  }
  return {
    surface: 'water',
    weather,
    waves: waveCell && { tile: wavesTile, ...waveCell },
    isSheltered: wavesTile && isShelteredFromCell(position, waveCell),
    sst: sstCell && { tile: sstTile, ...sstCell },
  };
}

/** Like `createMarinePoint`, with the tiles that `getEntry` has for `position`. */
export function locateMarinePoint(position: Position, getEntry: EntryLookup): MarinePoint {
  const [wavesTile, weatherTile, sstTile] = listForecastKeys(position).map(
    (key) => getEntry(key)?.payload,
  );
  return createMarinePoint(position, { wavesTile, weatherTile, sstTile });
}

/** With `timeMs`, an image from more than five days before or after it gives undefined. */
export function sampleSstF({ sst }: MarinePoint, timeMs?: number): number | undefined {
  return sst && sampleTile(sst.tile, 'sstF', sst.position, timeMs);
}
