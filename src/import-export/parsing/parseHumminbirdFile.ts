import { SECOND_MS } from '@domain/durations';
import { RADIANS_PER_DEGREE } from '@domain/geo';
import { InputError } from '@domain/InputError';
import type { SpotSymbol } from '@domain/records/spots';
import { forEachInSteps, type Steps } from '@domain/steps';
import { METERS_PER_FOOT } from '@domain/units';
import { createCorruptFileError, createDataView, decodeText } from './bytes';
import {
  addWaypoint,
  countEntries,
  createParsedEntries,
  normalizeDepthFt,
  normalizeTimeMs,
  type ParsedEntries,
} from './entries';

type RecordType = { kind: 'waypoint' | 'route' | 'track'; length: number };

// The file is a big-endian sequence of records, each starting with a tag. A track fills the rest.
const RECORD_TYPES_BY_TAG: Partial<Record<number, RecordType>> = {
  0x02020024: { kind: 'waypoint', length: 36 },
  0x02030024: { kind: 'waypoint', length: 36 },
  0x03030088: { kind: 'route', length: 136 },
  0x01030000: { kind: 'track', length: Infinity },
  0x01021f70: { kind: 'track', length: Infinity },
};
const TAG_LENGTH = 4;
const FIELD_OFFSETS = { status: 8, icon: 9, depthCm: 10, time: 12, east: 16, north: 20, name: 24 };

// Saved, temporary and man overboard. The other statuses mark empty slots and groups.
const WAYPOINT_STATUSES = [1, 2, 3];

// Positions are Mercator of the geocentric latitude, on the International 1924 ellipsoid.
const EQUATORIAL_RADIUS_M = 6_378_388;
const AXIS_RATIO = 0.9966349016452;
const METERS_PER_DEGREE_LON = 20_038_297 / 180;

const SYMBOLS_BY_ICON: Partial<Record<number, SpotSymbol>> = {
  3: 'fish',
  5: 'anchor',
  6: 'buoy',
  9: 'danger',
  11: 'rock',
  12: 'grass',
  13: 'wreck',
  18: 'pier',
  20: 'ramp',
};

function getRecordType(bytes: Uint8Array, offset: number): RecordType | undefined {
  if (offset + TAG_LENGTH > bytes.length) return undefined;
  return RECORD_TYPES_BY_TAG[createDataView(bytes).getUint32(offset)];
}

export function isHumminbirdFile(bytes: Uint8Array): boolean {
  return getRecordType(bytes, 0) !== undefined;
}

function findWaypointRecords(bytes: Uint8Array): Uint8Array[] {
  const records: Uint8Array[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const type = getRecordType(bytes, offset);
    if (type?.kind === 'track') break;
    if (!type || offset + type.length > bytes.length) throw createCorruptFileError();
    if (type.kind === 'waypoint') records.push(bytes.subarray(offset, offset + type.length));
    offset += type.length;
  }
  return records;
}

function addWaypointRecord(result: ParsedEntries, record: Uint8Array): void {
  const view = createDataView(record);
  if (!WAYPOINT_STATUSES.includes(view.getUint8(FIELD_OFFSETS.status))) return;

  const terminatorOffset = record.indexOf(0, FIELD_OFFSETS.name);
  const nameEnd = terminatorOffset === -1 ? record.length : terminatorOffset;
  const name = decodeText(record.subarray(FIELD_OFFSETS.name, nameEnd));
  const northRad = view.getInt32(FIELD_OFFSETS.north) / EQUATORIAL_RADIUS_M;
  addWaypoint(result, { name }, () => ({
    lat: Math.atan(Math.sinh(northRad) / AXIS_RATIO ** 2) / RADIANS_PER_DEGREE,
    lon: view.getInt32(FIELD_OFFSETS.east) / METERS_PER_DEGREE_LON,
    symbol: SYMBOLS_BY_ICON[view.getUint8(FIELD_OFFSETS.icon)],
    depthFt: normalizeDepthFt(view.getUint16(FIELD_OFFSETS.depthCm) / 100 / METERS_PER_FOOT),
    createdAt: normalizeTimeMs(view.getUint32(FIELD_OFFSETS.time) * SECOND_MS),
  }));
}

/** Reads the waypoints of a Humminbird `.hwr` file. */
export function* parseHumminbirdFile(bytes: Uint8Array): Steps<ParsedEntries> {
  const result = createParsedEntries();
  yield* forEachInSteps(findWaypointRecords(bytes), (record) => addWaypointRecord(result, record));
  if (countEntries(result) === 0) {
    throw new InputError(
      'This Humminbird file has no waypoints. Choose the .hwr file, or save tracks as GPX in HumminbirdPC.',
    );
  }
  return result;
}
