import type { Tile } from '@domain/conditions/payloads';
import { sampleTile, sampleVelocity } from '@domain/conditions/tileSampling';
import { normalizeLon, RADIANS_PER_DEGREE, type Position } from '@domain/geo';
import { convertLatToMercatorY, convertMercatorYToLat } from '@domain/mercator';
import { getRegionBounds } from '@/map/regions';
import type { MapRegion } from '@/services/mapView';
import { getScaleFraction } from './colorScale';
import type { LayerScene } from './raster/renderLayer';
import { findTileAt, type LoadedTile } from './viewTiles';

/** `points` is one polyline: tail, tip, left barb, tip, right barb. */
type Arrow = { points: Position[]; scaleFraction: number };

type Flow = { magnitude: number; towardDeg: number };

const ARROWS_PER_VIEW = 110;

// Lengths are fractions of the distance between arrows.
const MIN_LENGTH = 0.24;
const MAX_LENGTH = 0.56;
const BARB_LENGTH = 0.095;
const BARB_SPREAD = 0.065;

// Below this part of the scale, a direction is noise.
const MIN_SCALE_FRACTION = 0.02;

function sampleFlow({ layer, timeMs }: LayerScene, tile: Tile, position: Position): Flow | null {
  if ('velocity' in layer.field) {
    const velocity = sampleVelocity(tile, layer.field.velocity, position, timeMs);
    return velocity ? { magnitude: velocity.speedKt, towardDeg: velocity.towardDeg } : null;
  }
  const heightFt = sampleTile(tile, 'waveHeightFt', position, timeMs);
  const fromDeg = sampleTile(tile, 'waveFromDeg', position, timeMs);
  if (heightFt === undefined || fromDeg === undefined) return null;
  return { magnitude: heightFt, towardDeg: fromDeg + 180 };
}

/** Returns a staggered grid that is fixed to the map, so that a pan does not move the arrows. */
function createArrowGrid(region: MapRegion): { positions: Position[]; spacingDeg: number } {
  const { south, west, north, east } = getRegionBounds(region);
  const southY = convertLatToMercatorY(south);
  const northY = convertLatToMercatorY(north);
  const exactSpacingDeg = Math.sqrt(((east - west) * (northY - southY)) / ARROWS_PER_VIEW);
  const spacingDeg = 2 ** (Math.ceil(Math.log2(exactSpacingDeg) * 4) / 4);

  const positions: Position[] = [];
  for (let row = Math.ceil(southY / spacingDeg); row * spacingDeg <= northY; row++) {
    const lat = convertMercatorYToLat(row * spacingDeg);
    const stagger = row % 2 === 0 ? 0 : 0.5;
    const firstColumn = Math.ceil(west / spacingDeg - stagger) + stagger;
    for (let column = firstColumn; column * spacingDeg <= east; column++) {
      positions.push({ lat, lon: normalizeLon(column * spacingDeg) });
    }
  }
  return { positions, spacingDeg };
}

function createArrowPoints(center: Position, towardDeg: number, length: number, unitDeg: number) {
  const east = Math.sin(towardDeg * RADIANS_PER_DEGREE) * unitDeg;
  const north = Math.cos(towardDeg * RADIANS_PER_DEGREE) * unitDeg;
  const centerY = convertLatToMercatorY(center.lat);
  const createPoint = (forward: number, rightward: number): Position => ({
    lat: convertMercatorYToLat(centerY + forward * north - rightward * east),
    lon: normalizeLon(center.lon + forward * east + rightward * north),
  });

  const tip = createPoint(length / 2, 0);
  const leftBarb = createPoint(length / 2 - BARB_LENGTH, -BARB_SPREAD);
  const rightBarb = createPoint(length / 2 - BARB_LENGTH, BARB_SPREAD);
  return [createPoint(-length / 2, 0), tip, leftBarb, tip, rightBarb];
}

function isLand(sstTiles: LoadedTile[], position: Position): boolean {
  const tile = findTileAt(sstTiles, position);
  return tile !== undefined && sampleTile(tile, 'sstF', position) === undefined;
}

/** Lists arrows over the water that point downstream. A layer without directions has none. */
export function listArrows(scene: LayerScene, region: MapRegion, sstTiles: LoadedTile[]): Arrow[] {
  const { positions, spacingDeg } = createArrowGrid(region);
  return positions.flatMap((position) => {
    const tile = findTileAt(scene.tiles, position);
    const flow = tile && sampleFlow(scene, tile, position);
    if (!flow || isLand(sstTiles, position)) return [];

    const scaleFraction = getScaleFraction(scene.scale, flow.magnitude);
    if (scaleFraction < MIN_SCALE_FRACTION) return [];
    const length = MIN_LENGTH + (MAX_LENGTH - MIN_LENGTH) * scaleFraction;
    const points = createArrowPoints(position, flow.towardDeg, length, spacingDeg);
    return { points, scaleFraction };
  });
}
