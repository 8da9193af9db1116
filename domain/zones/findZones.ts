import { removeDuplicates } from '../arrays';
import type { MarineZone } from '../conditions/payloads';
import {
  calculateDistanceNm,
  isInBounds,
  NM_PER_DEGREE_LAT,
  normalizeLon,
  RADIANS_PER_DEGREE,
  type Bounds,
  type Position,
} from '../geo';
import { memoizeByIdentity } from '../memoizeByIdentity';
import { clampNumber, interpolateLinear } from '../numbers';
import { forEachInSteps, type Steps } from '../steps';
import {
  calculateVertexBounds,
  decodeRing,
  getZoneCellKey,
  listZoneCellKeys,
  type Vertex,
  type ZoneCell,
  type ZoneCellKey,
  type ZonePolygon,
} from './zoneCells';

/** Also exceeds the distance by which simplification can move a shoreline. */
const NEIGHBOR_DISTANCE_NM = 1;

/** Docks, tidal rivers and some bays are in no zone. They take the nearest within this distance. */
const MAX_ZONE_DISTANCE_NM = 10;

const SEGMENTS_PER_POLYLINE = 32;
const POSITIONS_PER_STEP = 100;

export type ZoneMatch = {
  /** Null if no zone is within `MAX_ZONE_DISTANCE_NM`. */
  zone: MarineZone | null;
  /** True if `zone` is only the nearest one, and does not cover the position. */
  isNearby: boolean;
  /** The zones that are at most `NEIGHBOR_DISTANCE_NM` farther away than `zone`, nearest first. */
  neighbors: MarineZone[];
};

/** Returns undefined if the cell is unavailable. */
type GetZoneCell = (key: ZoneCellKey) => ZoneCell | undefined;

type Polyline = { vertices: Vertex[]; bounds: Bounds };

const NO_ZONE: ZoneMatch = { zone: null, isNearby: false, neighbors: [] };

/** Splits the rings into short polylines, most of which a lookup skips by their bounds. */
const indexPolygon = memoizeByIdentity(({ rings }: ZonePolygon) => {
  const polylines = rings.map(decodeRing).flatMap((ring) => {
    const closedRing = [...ring, ring[0]!];
    return Array.from({ length: Math.ceil(ring.length / SEGMENTS_PER_POLYLINE) }, (_, index) => {
      const startIndex = index * SEGMENTS_PER_POLYLINE;
      const vertices = closedRing.slice(startIndex, startIndex + SEGMENTS_PER_POLYLINE + 1);
      return { vertices, bounds: calculateVertexBounds(vertices) };
    });
  });
  return {
    polylines,
    bounds: calculateVertexBounds(polylines.flatMap(({ vertices }) => vertices)),
  };
});

/** Returns 0 inside `polygon`. A result above `maxDistanceNm` can exceed the true distance. */
function measureDistanceNm(polygon: ZonePolygon, { lat, lon }: Position, maxDistanceNm: number) {
  const marginDeg = maxDistanceNm / NM_PER_DEGREE_LAT;
  const lonScale = Math.cos(lat * RADIANS_PER_DEGREE);
  const isNearEastwardRay = ({ south, north, east }: Bounds) =>
    lat >= south - marginDeg && lat <= north + marginDeg && (lon - east) * lonScale <= marginDeg;

  const { polylines, bounds } = indexPolygon(polygon);
  if (!isNearEastwardRay(bounds) || (bounds.west - lon) * lonScale > marginDeg) return Infinity;

  let crossingCount = 0;
  let squaredDistance = Infinity;
  for (const { vertices } of polylines.filter((polyline) => isNearEastwardRay(polyline.bounds))) {
    for (let index = 1; index < vertices.length; index++) {
      // The segment, on a plane whose origin is the position and whose unit is 1° of latitude.
      const x1 = (vertices[index - 1]![0] - lon) * lonScale;
      const y1 = vertices[index - 1]![1] - lat;
      const x2 = (vertices[index]![0] - lon) * lonScale;
      const y2 = vertices[index]![1] - lat;
      const dx = x2 - x1;
      const dy = y2 - y1;
      const crossesEastwardRay = y1 > 0 !== y2 > 0 && x1 - (y1 * dx) / dy > 0;
      if (crossesEastwardRay) crossingCount += 1;
      const fraction = clampNumber(-(x1 * dx + y1 * dy) / (dx * dx + dy * dy || 1), 0, 1);
      const nearestX = x1 + fraction * dx;
      const nearestY = y1 + fraction * dy;
      squaredDistance = Math.min(squaredDistance, nearestX * nearestX + nearestY * nearestY);
    }
  }
  return crossingCount % 2 === 1 ? 0 : Math.sqrt(squaredDistance) * NM_PER_DEGREE_LAT;
}

function getZone({ zoneId, name }: ZonePolygon): MarineZone {
  return { zoneId, name };
}

function removeDuplicateZones(zones: MarineZone[]): MarineZone[] {
  return removeDuplicates(zones, (zone) => zone.zoneId);
}

function listZonesByDistance(cell: ZoneCell, position: Position, maxDistanceNm: number) {
  return cell
    .map((polygon) => ({
      polygon,
      distanceNm: measureDistanceNm(polygon, position, maxDistanceNm),
    }))
    .filter(({ distanceNm }) => distanceNm <= maxDistanceNm)
    .sort((first, second) => first.distanceNm - second.distanceNm);
}

/** Returns undefined if the cell of `getZoneCellKey(position)` is unavailable. */
export function findZones({ lat, lon }: Position, getCell: GetZoneCell): ZoneMatch | undefined {
  const position = { lat, lon: normalizeLon(lon) };
  const key = getZoneCellKey(position);
  const cell = key ? getCell(key) : [];
  if (!cell) return undefined;

  // Most positions are inside a zone, and need only the short search.
  let candidates = listZonesByDistance(cell, position, NEIGHBOR_DISTANCE_NM);
  if (candidates[0]?.distanceNm !== 0) {
    candidates = listZonesByDistance(cell, position, MAX_ZONE_DISTANCE_NM + NEIGHBOR_DISTANCE_NM);
  }
  const nearestNm = candidates[0]?.distanceNm ?? Infinity;
  if (nearestNm > MAX_ZONE_DISTANCE_NM) return NO_ZONE;

  const [zone = null, ...neighbors] = removeDuplicateZones(
    candidates
      .filter(({ distanceNm }) => distanceNm <= nearestNm + NEIGHBOR_DISTANCE_NM)
      .map(({ polygon }) => getZone(polygon)),
  );
  return { zone, isNearby: nearestNm > NEIGHBOR_DISTANCE_NM, neighbors };
}

export function listMatchedZones({ zone, neighbors }: ZoneMatch): MarineZone[] {
  return zone ? [zone, ...neighbors] : [];
}

/** The samples are so close that a zone crossed between two of them is a neighbor of one. */
function samplePath(path: readonly Position[]): Position[] {
  return path.flatMap((end, index) => {
    const start = path[index - 1];
    if (!start) return [end];
    const stepCount = Math.ceil(calculateDistanceNm(start, end) / NEIGHBOR_DISTANCE_NM);
    const endLon = start.lon + normalizeLon(end.lon - start.lon);
    return Array.from({ length: stepCount }, (_, stepIndex) => ({
      lat: interpolateLinear(start.lat, end.lat, (stepIndex + 1) / stepCount),
      lon: interpolateLinear(start.lon, endLon, (stepIndex + 1) / stepCount),
    }));
  });
}

/** Lists the cells that `listZonesAlongPath` reads. */
export function listPathCellKeys(path: readonly Position[]): ZoneCellKey[] {
  const keys = samplePath(path).flatMap((position) => getZoneCellKey(position) ?? []);
  return removeDuplicates(keys, (key) => `${key.south},${key.west}`);
}

/**
 * Lists the zones and neighbors along the straight legs of `path`, in order of arrival. Returns
 * undefined if one of its cells is unavailable.
 */
export function listZonesAlongPath(
  path: readonly Position[],
  getCell: GetZoneCell,
): MarineZone[] | undefined {
  const matches = samplePath(path).map((position) => findZones(position, getCell));
  if (!matches.every((match) => match !== undefined)) return undefined;
  return removeDuplicateZones(matches.flatMap(listMatchedZones));
}

/**
 * Lists the zones and neighbors of the positions in `bounds`. Returns undefined if a cell of
 * `listZoneCellKeys(bounds)` is unavailable.
 */
export function* listZonesInBounds(
  bounds: Bounds,
  getCell: GetZoneCell,
): Steps<MarineZone[] | undefined> {
  const { south, west, north, east } = bounds;
  const perimeter = [
    { lat: south, lon: west },
    { lat: south, lon: east },
    { lat: north, lon: east },
    { lat: north, lon: west },
    { lat: south, lon: west },
  ];
  const cells = listZoneCellKeys(bounds).map((key) => getCell(key));
  if (!cells.every((cell) => cell !== undefined)) return undefined;

  const perimeterZones: MarineZone[] = [];
  function addZones(position: Position): void {
    perimeterZones.push(...listMatchedZones(findZones(position, getCell) ?? NO_ZONE));
  }
  yield* forEachInSteps(samplePath(perimeter), addZones, POSITIONS_PER_STEP);

  // A ring that does not cross the perimeter is wholly inside or outside, so one vertex decides.
  const startsInBounds = ({ vertices }: Polyline) => {
    const [lon, lat] = vertices[0]!;
    return isInBounds({ lat, lon: normalizeLon(lon) }, bounds);
  };
  const innerPolygons = cells
    .flat()
    .filter((polygon) => indexPolygon(polygon).polylines.some(startsInBounds));
  return removeDuplicateZones([...innerPolygons.map(getZone), ...perimeterZones]);
}
