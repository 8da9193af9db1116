import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { findNearestCoast } from '@domain/coastline/coast';
import { ESTUARY_CELLS_PER_DEGREE, type EstuaryFile } from '@domain/coastline/coastlineFormat';
import { listLandIntervals } from '@domain/coastline/land';
import { isPositionCovered } from '@domain/conditions/coverage';

const INPUT_PATH = require.resolve('world-atlas/land-10m.json');
const OUTPUT_PATH = path.resolve(__dirname, '../../assets/coastline/estuaries.json');

// Excludes Asia, whose ring crosses the antimeridian.
const BOUNDS = { south: 24, west: -168, north: 72, east: -66 };

// Nearer to the coast, the two sources disagree mostly because Natural Earth is less precise.
const MIN_COAST_DISTANCE_NM = 1;

function readLandRings(): number[][][] {
  const topology: Topology<{ land: GeometryCollection }> = JSON.parse(
    readFileSync(INPUT_PATH, 'utf8'),
  );
  return feature(topology, topology.objects.land)
    .features.flatMap(({ geometry }) => (geometry as MultiPolygon).coordinates.flat())
    .filter((ring) => ring.some(([lon = NaN]) => lon > BOUNDS.west && lon < BOUNDS.east));
}

function listCrossingLons(rings: number[][][], lat: number): number[] {
  const lons: number[] = [];
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const [lon1 = NaN, lat1 = NaN] = ring[index - 1]!;
      const [lon2 = NaN, lat2 = NaN] = ring[index]!;
      if (lat1 > lat !== lat2 > lat)
        lons.push(lon1 + ((lat - lat1) / (lat2 - lat1)) * (lon2 - lon1));
    }
  }
  return lons;
}

/** Lists the runs of cells that are land in the bundled coastline and sea in Natural Earth's. */
function listColumnRuns(rings: number[][][], row: number): EstuaryFile[number] {
  const lat = (row + 0.5) / ESTUARY_CELLS_PER_DEGREE;
  const crossingLons = listCrossingLons(rings, lat);
  const isEstuary = (lon: number) =>
    crossingLons.filter((crossingLon) => crossingLon < lon).length % 2 === 0 &&
    isPositionCovered({ lat, lon }) &&
    !findNearestCoast({ lat, lon }, MIN_COAST_DISTANCE_NM);

  const runs: EstuaryFile[number] = [];
  for (const { west, east } of listLandIntervals(lat, BOUNDS)) {
    const endColumn = Math.round(east * ESTUARY_CELLS_PER_DEGREE);
    for (let column = Math.round(west * ESTUARY_CELLS_PER_DEGREE); column < endColumn; column++) {
      if (!isEstuary((column + 0.5) / ESTUARY_CELLS_PER_DEGREE)) continue;
      const lastRun = runs.at(-1);
      if (lastRun?.[1] === column - 1) lastRun[1] = column;
      else runs.push([column, column]);
    }
  }
  return runs;
}

const rings = readLandRings();
const file: EstuaryFile = {};
const endRow = BOUNDS.north * ESTUARY_CELLS_PER_DEGREE;
for (let row = BOUNDS.south * ESTUARY_CELLS_PER_DEGREE; row < endRow; row++) {
  const runs = listColumnRuns(rings, row);
  if (runs.length > 0) file[row] = runs;
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify(file).replace(/"\d+":/g, '\n$&')}\n`);
console.log(`Wrote ${Object.keys(file).length} rows to ${path.relative('.', OUTPUT_PATH)}`);
