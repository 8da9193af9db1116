import type { MarineZone } from '@domain/conditions/payloads';
import { findNearbyStations } from '@domain/conditions/stations';
import { normalizeLon, type Position } from '@domain/geo';
import { isLand } from './grids/landMask';

// A zone is a grid cell. Its id encodes the cell index, so that the id alone gives its position:
// the two letters are the thousands in base 26.
const CELL_SIZE_DEG = 0.5;
const COLUMN_COUNT = 360 / CELL_SIZE_DEG;
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ZONES_PER_PREFIX = 1000;

// Maximum distances from a tide station at which a zone exists.
const SEA_COVERAGE_NM = 250;
const SHORE_COVERAGE_NM = 8;

function getZoneId({ lat, lon }: Position): string {
  const rowIndex = Math.floor((lat + 90) / CELL_SIZE_DEG);
  const columnIndex = Math.floor((normalizeLon(lon) + 180) / CELL_SIZE_DEG);
  const cellIndex = rowIndex * COLUMN_COUNT + columnIndex;
  const prefixIndex = Math.floor(cellIndex / ZONES_PER_PREFIX);
  const firstLetter = LETTERS.charAt(Math.floor(prefixIndex / LETTERS.length));
  const secondLetter = LETTERS.charAt(prefixIndex % LETTERS.length);
  return `${firstLetter}${secondLetter}Z${String(cellIndex % ZONES_PER_PREFIX).padStart(3, '0')}`;
}

export function getZoneCenter(zoneId: string): Position {
  const prefixIndex =
    LETTERS.indexOf(zoneId.charAt(0)) * LETTERS.length + LETTERS.indexOf(zoneId.charAt(1));
  const cellIndex = prefixIndex * ZONES_PER_PREFIX + Number(zoneId.slice(3));
  return {
    lat: (Math.floor(cellIndex / COLUMN_COUNT) + 0.5) * CELL_SIZE_DEG - 90,
    lon: ((cellIndex % COLUMN_COUNT) + 0.5) * CELL_SIZE_DEG - 180,
  };
}

/** Takes the zone's name and time zone from the tide station nearest to its center. */
export function describeZone(zoneId: string): { name: string; timeZone: string } {
  const [station] = findNearbyStations('tide', getZoneCenter(zoneId), SEA_COVERAGE_NM);
  return station
    ? { name: `Waters off ${station.name}`, timeZone: station.timeZone }
    : { name: 'Offshore waters', timeZone: 'UTC' };
}

export function findZone(position: Position): MarineZone | null {
  const coverageNm = isLand(position) ? SHORE_COVERAGE_NM : SEA_COVERAGE_NM;
  if (findNearbyStations('tide', position, coverageNm).length === 0) return null;
  const zoneId = getZoneId(position);
  return { zoneId, name: describeZone(zoneId).name };
}
