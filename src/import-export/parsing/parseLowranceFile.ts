import { DAY_MS, SECOND_MS } from '@domain/durations';
import { RADIANS_PER_DEGREE, type Position } from '@domain/geo';
import { InputError } from '@domain/InputError';
import type { SpotColor, SpotSymbol } from '@domain/records/spots';
import { repeatInSteps, scaleSteps, type Steps } from '@domain/steps';
import { createByteReader, decodeText, decodeUtf16Le, type ByteReader } from './bytes';
import {
  addWaypoint,
  countEntries,
  createParsedEntries,
  normalizeDepthFt,
  normalizeTimeMs,
  type ParsedEntries,
  type WaypointDetails,
} from './entries';

// Versions 2 and 3 share the "legacy" layout. Versions 4 to 6 share the current one.
const MIN_VERSION = 2;
const MAX_LEGACY_VERSION = 3;
const MIN_UUID_VERSION = 5;
const MAX_VERSION = 6;

// The WGS 84 polar radius.
const MERCATOR_RADIUS_M = 6_356_752.3142;
const LEGACY_EPOCH_MS = Date.UTC(2000, 0, 1, 6);
const UNIX_EPOCH_JULIAN_DAY = 2_440_588;

const SYMBOLS_BY_LEGACY_ICON: Partial<Record<number, SpotSymbol>> = {
  10029: 'bridge',
  10030: 'danger',
  10031: 'fish',
  10032: 'fish',
  10033: 'dive',
  10034: 'wreck',
  10035: 'anchor',
  10037: 'ramp',
  10038: 'buoy',
  10041: 'pier',
  10083: 'grass',
  10084: 'rock',
  10086: 'hump',
  10087: 'hole',
};

const SYMBOLS_BY_ICON: Partial<Record<number, SpotSymbol>> = {
  4: 'fish',
  5: 'fish',
  8: 'hole',
  9: 'hump',
  10: 'grass',
  12: 'rock',
  37: 'danger',
  40: 'dive',
  42: 'anchor',
  44: 'ramp',
  48: 'pier',
};

// Each icon has its own palette. Only that of the diamonds and the cross is known.
const MAX_PLAIN_ICON = 2;
const PLAIN_ICON_COLORS: SpotColor[] = [
  'blue',
  'purple',
  'orange',
  'yellow',
  'green',
  'aqua',
  'white',
];

type WaypointRecord = WaypointDetails & { name?: string };

/** The format has no signature, but no text starts with the bytes of its version number. */
export function isLowranceFile([version = 0, highByte]: Uint8Array): boolean {
  return version >= MIN_VERSION && version <= MAX_VERSION && highByte === 0;
}

function convertToPosition(eastM: number, northM: number): Position {
  return {
    lat: Math.atan(Math.sinh(northM / MERCATOR_RADIUS_M)) / RADIANS_PER_DEGREE,
    lon: eastM / MERCATOR_RADIUS_M / RADIANS_PER_DEGREE,
  };
}

function readString(reader: ByteReader, decodeBytes = decodeText): string {
  const byteCount = reader.readInt32();
  if (byteCount === -1) return '';
  return decodeBytes(reader.readBytes(byteCount)).replaceAll('\0', '').trim();
}

function readLegacyPosition(reader: ByteReader): Position {
  const northM = reader.readInt32();
  return convertToPosition(reader.readInt32(), northM);
}

function readLegacyWaypoint(reader: ByteReader, version: number): WaypointRecord {
  const position = readLegacyPosition(reader);
  reader.skipBytes(4); // Altitude.
  const name = readString(reader);
  const note = readString(reader) || undefined;
  const seconds = reader.readInt32();
  const icon = reader.readInt32() || reader.readInt32();
  reader.skipBytes(2); // Kind.
  const depthFt =
    version === MAX_LEGACY_VERSION ? normalizeDepthFt(reader.readFloat32()) : undefined;
  const createdAt = seconds > 0 ? LEGACY_EPOCH_MS + seconds * SECOND_MS : undefined;
  return { ...position, name, note, symbol: SYMBOLS_BY_LEGACY_ICON[icon], depthFt, createdAt };
}

function skipLegacyRoute(reader: ByteReader, version: number): void {
  readString(reader); // Name.
  const pointCount = reader.readUint16();
  reader.skipBytes(1);
  for (let index = 0; index < pointCount; index++) readLegacyWaypoint(reader, version);
}

function* readLegacyRecords(
  reader: ByteReader,
  version: number,
  addRecord: (record: WaypointRecord) => void,
): Steps<void> {
  const waypointSteps = repeatInSteps(reader.readUint16(), () => {
    reader.skipBytes(2); // Number.
    addRecord(readLegacyWaypoint(reader, version));
  });
  yield* scaleSteps(waypointSteps, 0, 0.8);

  const routeSteps = repeatInSteps(reader.readUint16(), () => skipLegacyRoute(reader, version));
  yield* scaleSteps(routeSteps, 0.8, 0.9);

  const eventMarkerSteps = repeatInSteps(reader.readUint16(), () =>
    addRecord({
      ...readLegacyPosition(reader),
      symbol: SYMBOLS_BY_LEGACY_ICON[reader.readInt32()],
    }),
  );
  yield* scaleSteps(eventMarkerSteps, 0.9, 1);
}

function readWaypoint(reader: ByteReader, version: number): WaypointRecord {
  if (version >= MIN_UUID_VERSION) reader.skipBytes(16); // UUID.
  reader.skipBytes(14); // Serial number, sequence number and record version.
  const name = readString(reader, decodeUtf16Le);
  if (version >= MIN_UUID_VERSION) reader.skipBytes(4); // Serial number.
  const position = convertToPosition(reader.readInt32(), reader.readInt32());
  reader.skipBytes(4); // Flags.
  const icon = reader.readUint16();
  const colorIndex = reader.readUint16();
  const note = readString(reader, decodeUtf16Le) || undefined;
  reader.skipBytes(4); // Alarm radius.
  const dayCount = reader.readUint32() - UNIX_EPOCH_JULIAN_DAY;
  const timeOfDayMs = reader.readUint32();
  reader.skipBytes(1);
  const depthFt = normalizeDepthFt(reader.readFloat32());
  reader.skipBytes(12); // Loran.
  return {
    ...position,
    name,
    note,
    symbol: SYMBOLS_BY_ICON[icon],
    color: icon <= MAX_PLAIN_ICON ? PLAIN_ICON_COLORS[colorIndex] : undefined,
    depthFt,
    createdAt: dayCount > 0 ? normalizeTimeMs(dayCount * DAY_MS + timeOfDayMs) : undefined,
  };
}

function readRecords(
  reader: ByteReader,
  version: number,
  addRecord: (record: WaypointRecord) => void,
): Steps<void> {
  reader.skipBytes(4);
  readString(reader); // Title.
  readString(reader); // Date.
  reader.skipBytes(13); // Time and serial number.
  readString(reader); // Description.
  return repeatInSteps(reader.readUint32(), () => addRecord(readWaypoint(reader, version)));
}

/** Reads the waypoints of a Lowrance, Simrad or B&G `.usr` file, and stops before its trails. */
export function* parseLowranceFile(bytes: Uint8Array): Steps<ParsedEntries> {
  const result = createParsedEntries();
  const reader = createByteReader(bytes);
  const version = reader.readUint16();
  reader.skipBytes(2); // Subversion.

  const readAllRecords = version <= MAX_LEGACY_VERSION ? readLegacyRecords : readRecords;
  yield* readAllRecords(reader, version, (record) => addWaypoint(result, record, () => record));
  if (countEntries(result) === 0) {
    throw new InputError(
      'This Lowrance file has no waypoints. To import trails, export them as GPX.',
    );
  }
  return result;
}
