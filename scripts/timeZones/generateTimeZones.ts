import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { find } from 'geo-tz/all';
import { findNearestCoast } from '@domain/coastline/coast';
import { isCoastlineCovered } from '@domain/coastline/coastlineTiles';
import { isOnLand } from '@domain/coastline/land';
import { compressJson } from '@domain/compressedJson';
import {
  calculateDistanceNm,
  NM_PER_DEGREE_LAT,
  normalizeLon,
  sortByDistance,
  type Position,
} from '@domain/geo';
import {
  getZoneTreeId,
  ZONE_TREE_SIZE_DEG,
  type ZoneTree,
  type ZoneTreeFile,
} from '@domain/time/timeZones';

const OUTPUT_PATH = path.resolve(__dirname, '../../assets/timeZones/trees.json');

// Multiples of the tree size. Antarctica is omitted.
const BOUNDS = { south: -56, west: -184, north: 88, east: 184 };

const COARSE_CELL_SIZE_DEG = 1 / 4;
const FINE_CELL_SIZE_DEG = 1 / 512;

/** Covers the tidal rivers that the coastline draws as land. */
const COASTAL_STRIP_WIDTH_NM = 10;
const MAX_OFFSHORE_DISTANCE_NM = 250;

const zonesByLatAndLon = new Map<number, Map<number, string | null>>();

/** Returns null beyond the territorial sea. */
function findCivilZone({ lat, lon }: Position): string | null {
  const zonesByLon = zonesByLatAndLon.get(lat) ?? new Map<number, string | null>();
  zonesByLatAndLon.set(lat, zonesByLon);
  if (!zonesByLon.has(lon)) {
    const zones = find(lat, normalizeLon(lon));
    zonesByLon.set(lon, zones.find((zone) => !zone.startsWith('Etc/')) ?? null);
  }
  return zonesByLon.get(lon) ?? null;
}

/** Lists the points at each pair of offsets from `center`, row by row from the south-west. */
function listGridPoints(center: Position, offsetsDeg: number[]): Position[] {
  return offsetsDeg.flatMap((latOffset) =>
    offsetsDeg.map((lonOffset) => ({ lat: center.lat + latOffset, lon: center.lon + lonOffset })),
  );
}

function listCellCenters(sizeDeg: number): Position[] {
  const centers: Position[] = [];
  for (let lat = BOUNDS.south + sizeDeg / 2; lat < BOUNDS.north; lat += sizeDeg) {
    for (let lon = BOUNDS.west + sizeDeg / 2; lon < BOUNDS.east; lon += sizeDeg) {
      centers.push({ lat, lon });
    }
  }
  return centers;
}

/** Lists the zones at the centers of a cell and its eight neighbors. */
function listNeighborhoodZones(center: Position, sizeDeg: number): (string | null)[] {
  return listGridPoints(center, [-sizeDeg, 0, sizeDeg]).map(findCivilZone);
}

function isAtSeaLimit(center: Position): boolean {
  return (
    !!findCivilZone(center) && listNeighborhoodZones(center, COARSE_CELL_SIZE_DEG).includes(null)
  );
}

function hasCoastalBorder(center: Position, sizeDeg: number): boolean {
  if (!isCoastlineCovered(center)) return false;
  if (new Set(listNeighborhoodZones(center, sizeDeg).filter(Boolean)).size < 2) return false;
  const radiusNm = COASTAL_STRIP_WIDTH_NM + sizeDeg * NM_PER_DEGREE_LAT;
  return !isOnLand(center) || findNearestCoast(center, radiusNm) !== undefined;
}

function buildTree(center: Position, sizeDeg: number, seaLimitPoints: Position[]): ZoneTree {
  const radiusNm = MAX_OFFSHORE_DISTANCE_NM + sizeDeg * NM_PER_DEGREE_LAT;
  const nearbyPoints = seaLimitPoints.filter(
    (point) => calculateDistanceNm(center, point) <= radiusNm,
  );
  const isSplit =
    sizeDeg > COARSE_CELL_SIZE_DEG ||
    (sizeDeg > FINE_CELL_SIZE_DEG && hasCoastalBorder(center, sizeDeg));
  if (!isSplit) {
    return (
      findCivilZone(center) ?? findCivilZone(sortByDistance(nearbyPoints, center)[0] ?? center)
    );
  }
  const quarters = listGridPoints(center, [-sizeDeg / 4, sizeDeg / 4]).map((quarterCenter) =>
    buildTree(quarterCenter, sizeDeg / 2, nearbyPoints),
  );
  return new Set(quarters).size === 1 ? (quarters[0] ?? null) : quarters;
}

const seaLimitPoints = listCellCenters(COARSE_CELL_SIZE_DEG).filter(isAtSeaLimit);
const file: ZoneTreeFile = {};
for (const center of listCellCenters(ZONE_TREE_SIZE_DEG)) {
  const tree = buildTree(center, ZONE_TREE_SIZE_DEG, seaLimitPoints);
  const treeId = getZoneTreeId(
    center.lat - ZONE_TREE_SIZE_DEG / 2,
    center.lon - ZONE_TREE_SIZE_DEG / 2,
  );
  if (tree) file[treeId] = Buffer.from(compressJson(tree)).toString('base64');
}
writeFileSync(OUTPUT_PATH, `${JSON.stringify(file, null, 1)}\n`);
console.log(`Wrote ${Object.keys(file).length} trees to ${path.relative('.', OUTPUT_PATH)}`);
