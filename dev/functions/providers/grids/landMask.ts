import { createRequire } from 'node:module';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { normalizeLon, type Position } from '@domain/geo';

type Edge = [start: Position, end: Position];

let edgesByDegreeLat: Map<number, Edge[]> | undefined;

/** Returns 1 for land and 0 for water at each point, row by row. Lakes count as land. */
export function rasterizeLand(lats: number[], lons: number[]): Uint8Array {
  const mask = new Uint8Array(lats.length * lons.length);
  lats.forEach((lat, rowIndex) => {
    const crossingLons = listCoastCrossings(lat);
    let crossingCount = 0;
    lons.forEach((lon, columnIndex) => {
      while (crossingLons[crossingCount]! < lon) crossingCount++;
      mask[rowIndex * lons.length + columnIndex] = crossingCount % 2;
    });
  });
  return mask;
}

export function isLand({ lat, lon }: Position): boolean {
  return rasterizeLand([lat], [lon])[0] === 1;
}

// Ascending, and repeated 360° to each side for rings and tiles that cross the antimeridian.
function listCoastCrossings(lat: number): number[] {
  edgesByDegreeLat ??= indexCoastEdges();
  return (edgesByDegreeLat.get(Math.floor(lat)) ?? [])
    .filter((edge) => edge[0].lat > lat !== edge[1].lat > lat)
    .flatMap(([start, end]) => {
      const lon = start.lon + ((lat - start.lat) / (end.lat - start.lat)) * (end.lon - start.lon);
      return [lon - 360, lon, lon + 360];
    })
    .sort((left, right) => left - right);
}

function indexCoastEdges(): Map<number, Edge[]> {
  const index = new Map<number, Edge[]>();
  for (const edge of loadLandRings().flatMap(listRingEdges)) {
    const north = Math.max(edge[0].lat, edge[1].lat);
    for (let lat = Math.floor(Math.min(edge[0].lat, edge[1].lat)); lat <= north; lat++) {
      if (!index.has(lat)) index.set(lat, []);
      index.get(lat)!.push(edge);
    }
  }
  return index;
}

// Unwraps longitudes across the antimeridian. Antarctica's ring then stays open and is omitted.
function listRingEdges(ring: GeoJSON.Position[]): Edge[] {
  let lon = ring[0]![0]!;
  const points = ring.map((point) => {
    lon += normalizeLon(point[0]! - lon);
    return { lat: point[1]!, lon };
  });
  if (Math.abs(lon - points[0]!.lon) > 180) return [];
  return points.slice(1).map((end, index) => [points[index]!, end]);
}

// Resolved at run time, which keeps 3 MB of JSON out of the bundle that each function loads.
function loadLandRings(): GeoJSON.Position[][] {
  const atlas: Topology<{ land: GeometryCollection }> = createRequire(__filename)(
    'world-atlas/land-10m.json',
  );
  return feature(atlas, atlas.objects.land).features.flatMap(({ geometry }) =>
    (geometry as GeoJSON.MultiPolygon).coordinates.flat(),
  );
}
