import {
  calculateDistanceNm,
  NM_PER_DEGREE_LAT,
  normalizeLon,
  RADIANS_PER_DEGREE,
  type Position,
} from '../geo';
import { clampNumber } from '../numbers';
import { STEPS_PER_DEGREE } from './coastlineFormat';
import {
  CELLS_PER_DEGREE,
  getCellIndex,
  getCoastEdgesByCell,
  getCoastlineTile,
  STEPS_PER_CELL,
  type CoastlineTile,
  type Edge,
} from './coastlineTiles';
import { isOnLand } from './land';

type CoastPoint = Position & { distanceNm: number };

/** `line` is in the tile's steps, and can extend beyond the tile. */
type TileLine = { tile: CoastlineTile; line: Edge };

const NM_PER_STEP = NM_PER_DEGREE_LAT / STEPS_PER_DEGREE;
const FIRST_SEARCH_RADIUS_NM = 1;

/** The coastline can be this far off, which often puts a dock on land. */
const MAX_SHORE_ERROR_NM = 0.15;
/** The longest straight stretch that is assumed of a river or a canal that is drawn as land. */
const MAX_RIVER_REACH_NM = 5;
/** This near the coast, water that is drawn as land usually lies among real islands and marsh. */
const COASTAL_STRIP_WIDTH_NM = 10;

/** Lists the tiles with land that overlap the bounding box of the line from `from` to `to`. */
function listTileLines(from: Position, to: Position): TileLine[] {
  const toLon = from.lon + normalizeLon(to.lon - from.lon);
  const north = Math.max(from.lat, to.lat);
  const east = Math.max(from.lon, toLon);
  const tileLines: TileLine[] = [];
  for (let south = Math.floor(Math.min(from.lat, to.lat)); south <= north; south++) {
    for (let west = Math.floor(Math.min(from.lon, toLon)); west <= east; west++) {
      const tile = getCoastlineTile(south, west);
      if (!tile) continue;
      const line = {
        x1: (from.lon - west) * STEPS_PER_DEGREE,
        y1: (from.lat - south) * STEPS_PER_DEGREE,
        x2: (toLon - west) * STEPS_PER_DEGREE,
        y2: (to.lat - south) * STEPS_PER_DEGREE,
      };
      tileLines.push({ tile, line });
    }
  }
  return tileLines;
}

function listTileCrossings({ tile, line: { x1, y1, x2, y2 } }: TileLine): number[] {
  const deltaX = x2 - x1;
  const deltaY = y2 - y1;
  const getLineX = (y: number) => x1 + deltaX * clampNumber((y - y1) / deltaY, 0, 1);
  // The cross product of the line's direction with a point exceeds this to the left of the line.
  const lineProduct = deltaX * y1 - deltaY * x1;
  const edgesByCell = getCoastEdgesByCell(tile);
  const crossedEdges: Edge[] = [];
  const fractions: number[] = [];

  const lastRow = getCellIndex(Math.max(y1, y2));
  for (let row = getCellIndex(Math.min(y1, y2)); row <= lastRow; row++) {
    const southX = deltaY === 0 ? x1 : getLineX(row * STEPS_PER_CELL);
    const northX = deltaY === 0 ? x2 : getLineX((row + 1) * STEPS_PER_CELL);
    const westX = southX < northX ? southX : northX;
    const eastX = southX < northX ? northX : southX;
    if (eastX < 0 || westX > STEPS_PER_DEGREE) continue;
    const lastColumn = getCellIndex(eastX);
    for (let column = getCellIndex(westX); column <= lastColumn; column++) {
      const edges = edgesByCell[row * CELLS_PER_DEGREE + column];
      // Without a JIT, an indexed loop is faster than `for...of`.
      for (let index = 0; edges && index < edges.length; index++) {
        const edge = edges[index]!;
        const startSide = deltaX * edge.y1 - deltaY * edge.x1 - lineProduct;
        const endSide = deltaX * edge.y2 - deltaY * edge.x2 - lineProduct;
        if (startSide > 0 === endSide > 0) continue;
        const area = (edge.x1 - x1) * (edge.y2 - y1) - (edge.y1 - y1) * (edge.x2 - x1);
        const fraction = area / (endSide - startSide);
        // An edge can be in several cells.
        if (fraction < 0 || fraction > 1 || crossedEdges.includes(edge)) continue;
        crossedEdges.push(edge);
        fractions.push(fraction);
      }
    }
  }
  return fractions;
}

/** Returns where the straight line from `from` to `to` crosses the coast, as ascending fractions. */
export function listCoastCrossings(from: Position, to: Position): number[] {
  const fractions: number[] = [];
  for (const tileLine of listTileLines(from, to)) fractions.push(...listTileCrossings(tileLine));
  return fractions.sort((first, second) => first - second);
}

/** Returns whether a line that is wholly on land can follow water that the coastline omits. */
function canFollowUndrawnWater(from: Position, to: Position, distanceNm: number): boolean {
  if (distanceNm <= 2 * MAX_SHORE_ERROR_NM) return true;
  return (
    distanceNm <= MAX_RIVER_REACH_NM &&
    ![from, to].some((end) => findNearestCoast(end, COASTAL_STRIP_WIDTH_NM))
  );
}

/**
 * Returns whether the straight line between two positions of a boat crosses land. Land at an end is
 * an error of the coastline, unless the line stays on it for long.
 */
export function doesLineCrossLand(from: Position, to: Position): boolean {
  const distanceNm = calculateDistanceNm(from, to);
  const crossingsNm = listCoastCrossings(from, to).map((fraction) => fraction * distanceNm);
  if (crossingsNm.length === 0) {
    return isOnLand(from) && !canFollowUndrawnWater(from, to, distanceNm);
  }
  if (isOnLand(from) && crossingsNm[0]! < MAX_SHORE_ERROR_NM) crossingsNm.shift();
  if (isOnLand(to) && distanceNm - (crossingsNm.at(-1) ?? 0) < MAX_SHORE_ERROR_NM)
    crossingsNm.pop();
  return crossingsNm.length > 0;
}

function searchNearestCoast({ lat, lon }: Position, radiusNm: number): CoastPoint | undefined {
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  const latRadius = radiusNm / NM_PER_DEGREE_LAT;
  const lonRadius = Math.min(latRadius / lonScale, 89);
  const southWest = { lat: lat - latRadius, lon: lon - lonRadius };
  const northEast = { lat: lat + latRadius, lon: lon + lonRadius };
  let nearest: CoastPoint | undefined;

  for (const { tile, line } of listTileLines(southWest, northEast)) {
    const edgesByCell = getCoastEdgesByCell(tile);
    const x = (line.x1 + line.x2) / 2;
    const y = (line.y1 + line.y2) / 2;
    for (let row = getCellIndex(line.y1); row <= getCellIndex(line.y2); row++) {
      for (let column = getCellIndex(line.x1); column <= getCellIndex(line.x2); column++) {
        for (const edge of edgesByCell[row * CELLS_PER_DEGREE + column] ?? []) {
          const startX = (edge.x1 - x) * lonScale;
          const startY = edge.y1 - y;
          const deltaX = (edge.x2 - edge.x1) * lonScale;
          const deltaY = edge.y2 - edge.y1;
          const squaredLength = deltaX * deltaX + deltaY * deltaY;
          const fraction = clampNumber(-(startX * deltaX + startY * deltaY) / squaredLength, 0, 1);
          const eastSteps = startX + fraction * deltaX;
          const northSteps = startY + fraction * deltaY;
          const distanceNm = Math.sqrt(eastSteps ** 2 + northSteps ** 2) * NM_PER_STEP;
          if (distanceNm <= (nearest?.distanceNm ?? radiusNm)) {
            nearest = {
              lat: lat + northSteps / STEPS_PER_DEGREE,
              lon: normalizeLon(lon + eastSteps / lonScale / STEPS_PER_DEGREE),
              distanceNm,
            };
          }
        }
      }
    }
  }
  return nearest;
}

/** Returns the nearest point of the coast within `radiusNm`, from land or from water. */
export function findNearestCoast(position: Position, radiusNm: number): CoastPoint | undefined {
  // Most positions are near the coast, where a small search is enough.
  const nearCoast =
    radiusNm > FIRST_SEARCH_RADIUS_NM ? findNearestCoast(position, radiusNm / 3) : undefined;
  return nearCoast ?? searchNearestCoast(position, radiusNm);
}
