import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import type { Bounds } from '../geo';

/** Steps east and north of a tile's south-west corner. */
export type Vertex = [x: number, y: number];

/** The last vertex joins the first. Land is inside an odd number of rings. */
export type Ring = Vertex[];

/** Encoded 1° tiles by `getTileId`. A covered tile that is absent is wholly water. */
export type CoastlineFile = Record<string, string>;

/** One step is at most 11 m. */
export const STEPS_PER_DEGREE = 10_000;

/** The edges are whole degrees, and no area crosses the antimeridian. */
export const COASTLINE_COVERAGE: readonly Bounds[] = [
  // From Hawaii to Newfoundland, and from Panama to southern Canada.
  { south: 7, west: -180, north: 53, east: -52 },
  // Alaska and British Columbia.
  { south: 53, west: -180, north: 75, east: -122 },
  // The western Aleutians.
  { south: 47, west: 167, north: 75, east: 180 },
  // The Marianas and Wake Island.
  { south: 10, west: 141, north: 32, east: 180 },
  // American Samoa and the equatorial islands.
  { south: -18, west: -180, north: 7, east: -157 },
];

export function getTileId(south: number, west: number): string {
  return `${south},${west}`;
}

/**
 * Writes each ring as its vertex count and each vertex's difference from the previous one, in
 * 16-bit integers. The result is deflated and in base 64.
 */
export function encodeRings(rings: Ring[]): string {
  const values = rings.flatMap((ring) => [
    ring.length,
    ...ring.flatMap(([x, y], index) => {
      const [previousX, previousY] = ring[index - 1] ?? [0, 0];
      return [x - previousX, y - previousY];
    }),
  ]);
  const bytes = new Uint8Array(Int16Array.from(values).buffer);
  return btoa(strFromU8(deflateSync(bytes, { level: 9 }), true));
}

export function decodeRings(encodedRings: string): Ring[] {
  const values = new Int16Array(inflateSync(strToU8(atob(encodedRings), true)).slice().buffer);
  const rings: Ring[] = [];
  let index = 0;
  while (index < values.length) {
    const vertexCount = values[index++]!;
    const ring: Ring = [];
    let x = 0;
    let y = 0;
    while (ring.length < vertexCount) {
      x += values[index++]!;
      y += values[index++]!;
      ring.push([x, y]);
    }
    rings.push(ring);
  }
  return rings;
}
