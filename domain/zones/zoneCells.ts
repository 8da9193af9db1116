import { normalizeLon, type Bounds, type Position } from '../geo';
import { floorToMultiple } from '../numbers';

export const ZONE_CELL_SIZE_DEG = 5;

/** Contains every zone, from Palau to the Lesser Antilles. Each of its cells has a document. */
export const ZONE_COVERAGE: Bounds = { south: -20, west: 130, north: 80, east: 310 };

/** A cell's polygons extend this far beyond its square, so a lookup needs no neighboring cell. */
export const ZONE_CELL_MARGIN_NM = 12;

const STEPS_PER_DEGREE = 2000;

export type ZoneCellKey = { type: 'zonePolygons'; south: number; west: number };

/** `lon` is not normalized: in the margin of a cell it can be beyond ±180. */
export type Vertex = [lon: number, lat: number];

export type ZonePolygon = {
  zoneId: string;
  name?: string;
  /** Outputs of `encodeRing`. A position is in the zone if an odd number of rings surround it. */
  rings: number[][];
};

/** Where two zones overlap, the earlier one applies. */
export type ZoneCell = ZonePolygon[];

/** Returns the differences between quantized vertices, which compress far better than degrees. */
export function encodeRing(vertices: readonly Vertex[]): number[] {
  const steps = vertices.flat().map((degrees) => Math.round(degrees * STEPS_PER_DEGREE));
  return steps.map((step, index) => step - (steps[index - 2] ?? 0));
}

export function decodeRing(deltas: readonly number[]): Vertex[] {
  const vertices: Vertex[] = [];
  let lonSteps = 0;
  let latSteps = 0;
  for (let index = 0; index < deltas.length; index += 2) {
    lonSteps += deltas[index]!;
    latSteps += deltas[index + 1]!;
    vertices.push([lonSteps / STEPS_PER_DEGREE, latSteps / STEPS_PER_DEGREE]);
  }
  return vertices;
}

export function calculateVertexBounds(vertices: readonly Vertex[]): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const [lon, lat] of vertices) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

/** Returns undefined for a position outside `ZONE_COVERAGE`. */
export function getZoneCellKey({ lat, lon }: Position): ZoneCellKey | undefined {
  const south = floorToMultiple(lat, ZONE_CELL_SIZE_DEG);
  const west = normalizeLon(floorToMultiple(lon, ZONE_CELL_SIZE_DEG));
  const isCovered =
    south >= ZONE_COVERAGE.south &&
    south < ZONE_COVERAGE.north &&
    (west >= ZONE_COVERAGE.west || west + 360 < ZONE_COVERAGE.east);
  return isCovered ? { type: 'zonePolygons', south, west } : undefined;
}

function listCellEdges(startDeg: number, endDeg: number): number[] {
  const firstDeg = floorToMultiple(startDeg, ZONE_CELL_SIZE_DEG);
  const cellCount = Math.floor((endDeg - firstDeg) / ZONE_CELL_SIZE_DEG) + 1;
  return Array.from({ length: cellCount }, (_, index) => firstDeg + index * ZONE_CELL_SIZE_DEG);
}

/** Lists the cells of every position in `bounds`, its edges included. */
export function listZoneCellKeys({ south, west, north, east }: Bounds): ZoneCellKey[] {
  return listCellEdges(south, north).flatMap((lat) =>
    listCellEdges(west, east).flatMap((lon) => getZoneCellKey({ lat, lon }) ?? []),
  );
}
