import { isInBounds, normalizeLon, type Position } from '../geo';
import {
  COASTLINE_COVERAGE,
  decodeRings,
  getTileId,
  STEPS_PER_DEGREE,
  type CoastlineFile,
  type Ring,
} from './coastlineFormat';

/** In steps from the south-west corner of the edge's tile. */
export type Edge = { x1: number; y1: number; x2: number; y2: number };

export type CoastlineTile = {
  /** The edges of each ring in order, including those along the tile's sides. */
  rings: Edge[][];
  /** The edges that touch each row of cells. */
  edgesByRow: Edge[][];
  /** Built on first use. */
  coastEdgesByCell?: (Edge[] | undefined)[];
};

export const CELLS_PER_DEGREE = 20;
export const STEPS_PER_CELL = STEPS_PER_DEGREE / CELLS_PER_DEGREE;

const decodedTiles = new Map<number, CoastlineTile | undefined>();

// `require` defers the evaluation of the file until its first use.
function readCoastlineFile(): CoastlineFile {
  return require('../../assets/coastline/tiles.json');
}

/** Outside the coverage, every function of the coastline answers as for open water. */
export function isCoastlineCovered({ lat, lon }: Position): boolean {
  return COASTLINE_COVERAGE.some((area) => isInBounds({ lat, lon: normalizeLon(lon) }, area));
}

/** Returns the row or column of the cell that contains the coordinate `steps`, or the nearest. */
export function getCellIndex(steps: number): number {
  if (steps <= 0) return 0;
  return steps < STEPS_PER_DEGREE ? Math.floor(steps / STEPS_PER_CELL) : CELLS_PER_DEGREE - 1;
}

/** An edge along a side of its tile only closes a ring that continues in the next tile. */
export function isCoastEdge({ x1, y1, x2, y2 }: Edge): boolean {
  return (x1 !== x2 || x1 % STEPS_PER_DEGREE !== 0) && (y1 !== y2 || y1 % STEPS_PER_DEGREE !== 0);
}

function listRingEdges(ring: Ring): Edge[] {
  return ring.map((start, index) => {
    const end = ring[(index + 1) % ring.length]!;
    return { x1: start[0], y1: start[1], x2: end[0], y2: end[1] };
  });
}

function decodeTile(encodedRings: string): CoastlineTile {
  const rings = decodeRings(encodedRings).map(listRingEdges);
  const edgesByRow = Array.from({ length: CELLS_PER_DEGREE }, (): Edge[] => []);
  for (const edge of rings.flat()) {
    const lastRow = getCellIndex(Math.max(edge.y1, edge.y2));
    for (let row = getCellIndex(Math.min(edge.y1, edge.y2)); row <= lastRow; row++) {
      edgesByRow[row]!.push(edge);
    }
  }
  return { rings, edgesByRow };
}

/** Returns undefined for a tile with no land. `west` need not be normalized. */
export function getCoastlineTile(south: number, west: number): CoastlineTile | undefined {
  const tileNumber = south * 360 + normalizeLon(west);
  if (!decodedTiles.has(tileNumber)) {
    const encodedRings = readCoastlineFile()[getTileId(south, normalizeLon(west))];
    decodedTiles.set(tileNumber, encodedRings ? decodeTile(encodedRings) : undefined);
  }
  return decodedTiles.get(tileNumber);
}

function indexCoastEdges({ edgesByRow }: CoastlineTile): Edge[][] {
  const edgesByCell = new Array<Edge[]>(CELLS_PER_DEGREE * CELLS_PER_DEGREE);
  edgesByRow.forEach((edges, row) => {
    for (const edge of edges.filter(isCoastEdge)) {
      const lastColumn = getCellIndex(Math.max(edge.x1, edge.x2));
      for (let column = getCellIndex(Math.min(edge.x1, edge.x2)); column <= lastColumn; column++) {
        (edgesByCell[row * CELLS_PER_DEGREE + column] ??= []).push(edge);
      }
    }
  });
  return edgesByCell;
}

/** Returns the coast edges whose bounding box touches each cell, row by row from the south-west. */
export function getCoastEdgesByCell(tile: CoastlineTile): (Edge[] | undefined)[] {
  return (tile.coastEdgesByCell ??= indexCoastEdges(tile));
}
