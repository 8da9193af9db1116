import { rasterizeLand } from '@domain/coastline/land';
import { findNearbyStations } from '@domain/conditions/stations';
import { normalizeLon, type Position } from '@domain/geo';
import { getLocationTimeZone } from '@domain/time/timeZones';
import {
  encodeRing,
  ZONE_CELL_SIZE_DEG,
  type ZoneCell,
  type ZoneCellKey,
} from '@domain/zones/zoneCells';

// A zone is the water in a grid square. Its id encodes the square's index, so that the id alone
// gives its position: the two letters are the thousands in base 26.
const ZONE_SIZE_DEG = 0.5;
const COLUMN_COUNT = 360 / ZONE_SIZE_DEG;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ZONES_PER_PREFIX = 1000;

// Keeps the boundaries over 1 nm from positions with one decimal, which would have neighbors.
const GRID_OFFSET_DEG = 0.03;

// A shoreline is drawn in squares of this size.
const PIXEL_SIZE_DEG = 0.1;
const PIXEL_OFFSETS_DEG = [-2, -1, 0, 1, 2].map((index) => index * PIXEL_SIZE_DEG);

const MAX_STATION_DISTANCE_NM = 250;

const cellsByCorner = new Map<string, ZoneCell>();

function getZoneId({ lat, lon }: Position): string {
  const rowIndex = Math.floor((lat + 90) / ZONE_SIZE_DEG);
  const columnIndex = Math.floor((normalizeLon(lon) + 180) / ZONE_SIZE_DEG);
  const zoneIndex = rowIndex * COLUMN_COUNT + columnIndex;
  const prefixIndex = Math.floor(zoneIndex / ZONES_PER_PREFIX);
  const firstLetter = LETTERS.charAt(Math.floor(prefixIndex / LETTERS.length));
  const secondLetter = LETTERS.charAt(prefixIndex % LETTERS.length);
  return `${firstLetter}${secondLetter}Z${String(zoneIndex % ZONES_PER_PREFIX).padStart(3, '0')}`;
}

export function getZoneCenter(zoneId: string): Position {
  const prefixIndex =
    LETTERS.indexOf(zoneId.charAt(0)) * LETTERS.length + LETTERS.indexOf(zoneId.charAt(1));
  const zoneIndex = prefixIndex * ZONES_PER_PREFIX + Number(zoneId.slice(3));
  return {
    lat: (Math.floor(zoneIndex / COLUMN_COUNT) + 0.5) * ZONE_SIZE_DEG - 90 + GRID_OFFSET_DEG,
    lon: ((zoneIndex % COLUMN_COUNT) + 0.5) * ZONE_SIZE_DEG - 180 + GRID_OFFSET_DEG,
  };
}

/** Takes the zone's name and time zone from the tide station nearest to its center. */
export function getZoneDetails(zoneId: string): { name?: string; timeZone: string } {
  const [station] = findNearbyStations('tide', getZoneCenter(zoneId), MAX_STATION_DISTANCE_NM);
  return station
    ? { name: `Waters off ${station.name}`, timeZone: getLocationTimeZone(station) }
    : { timeZone: 'UTC' };
}

function encodeSquare({ lat, lon }: Position, sizeDeg: number): number[] {
  const radiusDeg = sizeDeg / 2;
  return encodeRing([
    [lon - radiusDeg, lat - radiusDeg],
    [lon - radiusDeg, lat + radiusDeg],
    [lon + radiusDeg, lat + radiusDeg],
    [lon + radiusDeg, lat - radiusDeg],
  ]);
}

function listWaterRings(center: Position): number[][] {
  const lats = PIXEL_OFFSETS_DEG.map((offsetDeg) => center.lat + offsetDeg);
  const lons = PIXEL_OFFSETS_DEG.map((offsetDeg) => center.lon + offsetDeg);
  const landMask = rasterizeLand(lats, lons);
  if (!landMask.includes(1)) return [encodeSquare(center, ZONE_SIZE_DEG)];
  return lats
    .flatMap((lat) => lons.map((lon) => ({ lat, lon })))
    .filter((_, index) => landMask[index] === 0)
    .map((pixel) => encodeSquare(pixel, PIXEL_SIZE_DEG));
}

/** Lists the centers of a cell's zones along one axis, and of one more zone on each side. */
function listZoneCenters(edgeDeg: number): number[] {
  return Array.from(
    { length: ZONE_CELL_SIZE_DEG / ZONE_SIZE_DEG + 2 },
    (_, index) => edgeDeg + (index - 0.5) * ZONE_SIZE_DEG + GRID_OFFSET_DEG,
  );
}

function createZoneCell({ south, west }: ZoneCellKey): ZoneCell {
  return listZoneCenters(south)
    .flatMap((lat) => listZoneCenters(west).map((lon) => ({ lat, lon })))
    .map((center) => ({ zoneId: getZoneId(center), rings: listWaterRings(center) }))
    .filter(({ rings }) => rings.length > 0)
    .map((polygon) => ({ ...polygon, name: getZoneDetails(polygon.zoneId).name }))
    .filter(({ name }) => name !== undefined);
}

export function getSampleZoneCell(key: ZoneCellKey): ZoneCell {
  const corner = `${key.south},${key.west}`;
  const cell = cellsByCorner.get(corner) ?? createZoneCell(key);
  cellsByCorner.set(corner, cell);
  return cell;
}
