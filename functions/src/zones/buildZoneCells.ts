import { clipPolygon } from 'lineclip';
import { NM_PER_DEGREE_LAT, RADIANS_PER_DEGREE, type Bounds } from '@domain/geo';
import {
  calculateVertexBounds,
  encodeRing,
  listZoneCellKeys,
  ZONE_CELL_MARGIN_NM,
  ZONE_CELL_SIZE_DEG,
  ZONE_COVERAGE,
  type Vertex,
  type ZoneCell,
  type ZoneCellKey,
} from '@domain/zones/zoneCells';

/** The rings of a whole zone. Outer rings and holes can be in any order. */
export type ZoneOutline = { zoneId: string; name?: string; rings: Vertex[][] };

type IndexedOutline = ZoneOutline & { bounds: Bounds };

// The margin of a cell at the antimeridian holds zones from the other side.
const LON_SHIFTS_DEG = [-360, 0, 360];

function getBoundsWithMargin({ south, west }: ZoneCellKey): Bounds {
  const north = south + ZONE_CELL_SIZE_DEG;
  const latMarginDeg = ZONE_CELL_MARGIN_NM / NM_PER_DEGREE_LAT;
  const lonMarginDeg = latMarginDeg / Math.cos(Math.max(-south, north) * RADIANS_PER_DEGREE);
  return {
    south: south - latMarginDeg,
    west: west - lonMarginDeg,
    north: north + latMarginDeg,
    east: west + ZONE_CELL_SIZE_DEG + lonMarginDeg,
  };
}

function clipRings({ rings, bounds }: IndexedOutline, { south, west, north, east }: Bounds) {
  if (bounds.south > north || bounds.north < south) return [];
  return LON_SHIFTS_DEG.filter((shift) => bounds.west + shift < east && bounds.east + shift > west)
    .flatMap((shift) => rings.map((ring) => ring.map(([lon, lat]): Vertex => [lon + shift, lat])))
    .map((ring) => clipPolygon(ring, [west, south, east, north]))
    .filter((ring) => ring.length > 0);
}

/** Returns every cell of `ZONE_COVERAGE`. An empty cell tells the app that no zone exists there. */
export function buildZoneCells(outlines: ZoneOutline[]): { key: ZoneCellKey; payload: ZoneCell }[] {
  const indexedOutlines = outlines.map((outline) => ({
    ...outline,
    bounds: calculateVertexBounds(outline.rings.flat()),
  }));
  return listZoneCellKeys(ZONE_COVERAGE).map((key) => {
    const cellBounds = getBoundsWithMargin(key);
    const payload = indexedOutlines.flatMap((outline) => {
      const rings = clipRings(outline, cellBounds).map(encodeRing);
      return rings.length > 0 ? [{ zoneId: outline.zoneId, name: outline.name, rings }] : [];
    });
    return { key, payload };
  });
}
