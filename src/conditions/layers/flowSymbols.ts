import { isOnLand } from '@domain/coastline/land';
import type { Tile } from '@domain/conditions/payloads';
import { sampleTile, sampleVelocity } from '@domain/conditions/tileSampling';
import {
  convertLatToMercatorY,
  convertMercatorYToLat,
  normalizeLon,
  RADIANS_PER_DEGREE,
  type Position,
} from '@domain/geo';
import { forEachInSteps, type Steps } from '@domain/steps';
import { getRegionBounds } from '@/map/regions';
import type { MapRegion } from '@/services/mapView';
import type { LayerField, LayerScene } from './layerTypes';
import { getScaleFraction } from './palettes';
import { findTileAt } from './viewTiles';

/** `points` is one polyline: tail, tip, left barb, tip, right barb. */
type Arrow = { points: Position[]; scaleFraction: number };

/** A printed value takes the position of one arrow. */
type FlowSymbols = { arrows: Arrow[]; values: { position: Position; magnitude: number }[] };

type GridNode = { position: Position; hasValue: boolean };

type Flow = { magnitude: number; towardDeg: number };

const ARROWS_PER_VIEW = 110;

// Lengths are fractions of the distance between arrows.
const MIN_LENGTH = 0.24;
const MAX_LENGTH = 0.56;
const BARB_LENGTH = 0.095;
const BARB_SPREAD = 0.065;

// Below this part of the scale, a direction is noise.
const MIN_SCALE_FRACTION = 0.02;

export function hasDirection(field: LayerField): boolean {
  return 'velocity' in field || field.fromDegVariable !== undefined;
}

function sampleFlow({ layer, timeMs }: LayerScene, tile: Tile, position: Position): Flow | null {
  const { field } = layer;
  if ('velocity' in field) {
    const velocity = sampleVelocity(tile, field.velocity, position, timeMs);
    return velocity ? { magnitude: velocity.speedKt, towardDeg: velocity.towardDeg } : null;
  }
  const { variable, fromDegVariable } = field;
  const magnitude = sampleTile(tile, variable, position, timeMs);
  const fromDeg = fromDegVariable && sampleTile(tile, fromDegVariable, position, timeMs);
  if (magnitude === undefined || fromDeg === undefined) return null;
  return { magnitude, towardDeg: fromDeg + 180 };
}

/** Returns a staggered grid that is fixed to the map, so that a pan does not move the arrows. */
function createArrowGrid(region: MapRegion): { nodes: GridNode[]; spacingDeg: number } {
  const { south, west, north, east } = getRegionBounds(region);
  const southY = convertLatToMercatorY(south);
  const northY = convertLatToMercatorY(north);
  const exactSpacingDeg = Math.sqrt(((east - west) * (northY - southY)) / ARROWS_PER_VIEW);
  const spacingDeg = 2 ** (Math.ceil(Math.log2(exactSpacingDeg) * 4) / 4);

  const nodes: GridNode[] = [];
  for (let row = Math.ceil(southY / spacingDeg); row * spacingDeg <= northY; row++) {
    const lat = convertMercatorYToLat(row * spacingDeg);
    const stagger = row % 2 === 0 ? 0 : 0.5;
    const firstColumn = Math.ceil(west / spacingDeg - stagger) + stagger;
    for (let column = firstColumn; column * spacingDeg <= east; column++) {
      const lon = column * spacingDeg;
      const fitsView = Math.min(lon - west, east - lon) > spacingDeg / 2;
      // Every third node of every second row, in diagonal lines.
      const hasValue = fitsView && row % 2 === 0 && (column + row) % 3 === 0;
      nodes.push({ position: { lat, lon: normalizeLon(lon) }, hasValue });
    }
  }
  return { nodes, spacingDeg };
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

/** Lists arrows over the water that point downstream, and the values that the layer prints. */
export function* listFlowSymbols(scene: LayerScene, region: MapRegion): Steps<FlowSymbols> {
  const { nodes, spacingDeg } = createArrowGrid(region);
  const symbols: FlowSymbols = { arrows: [], values: [] };

  function addSymbol({ position, hasValue }: GridNode): void {
    const tile = findTileAt(scene.tiles, position);
    const flow = tile && sampleFlow(scene, tile, position);
    if (!flow || isOnLand(position)) return;

    const scaleFraction = getScaleFraction(scene.scale, flow.magnitude);
    if (hasValue && scene.layer.printsValues) {
      symbols.values.push({ position, magnitude: flow.magnitude });
    } else if (scaleFraction >= MIN_SCALE_FRACTION) {
      const length = MIN_LENGTH + (MAX_LENGTH - MIN_LENGTH) * scaleFraction;
      const points = createArrowPoints(position, flow.towardDeg, length, spacingDeg);
      symbols.arrows.push({ points, scaleFraction });
    }
  }

  yield* forEachInSteps(nodes, addSymbol, 1);
  return symbols;
}
