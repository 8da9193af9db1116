import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import { calculateChecksum } from '../checksum';
import { TILE_VARIABLES, type Tile, type TileVariable } from './payloads';
import { MAX_BYTES_PER_VALUE, readValues, writeValues, type ValueLayout } from './tileValueCodec';

// Layout: version (uint8), checksum of all later bytes (uint32), body length (uint32), deflated
// body. The body is one line of JSON metadata followed by the values of each variable.
const FORMAT_VERSION = 1;
const CHECKSUM_OFFSET = 1;
const BODY_LENGTH_OFFSET = 5;
const BODY_OFFSET = 9;
const NEWLINE = 0x0a;

// Bounds the memory that decoding allocates. The largest real tile is about 20 times smaller.
const MAX_BODY_LENGTH = 2 ** 21;

const VARIABLES = [...new Set(Object.values(TILE_VARIABLES).flat())];

// originLat, originLon, cellSizeDeg, rowCount, columnCount, timesMs, variables.
const metadataSchema = z.tuple([
  z.number(),
  z.number(),
  z.number().positive(),
  z.int().positive(),
  z.int().positive(),
  z.array(z.number()).min(1),
  z.array(z.enum(VARIABLES)),
]);

/** Quantizes and compresses `tile`. tileValueCodec.ts lists the precision of each variable. */
export function encodeTile(tile: Tile): Uint8Array {
  const { originLat, originLon, cellSizeDeg, rowCount, columnCount, timesMs } = tile;
  const variables = VARIABLES.filter((variable) => tile.values[variable]);
  const metadata = [originLat, originLon, cellSizeDeg, rowCount, columnCount, timesMs, variables];
  const metadataBytes = strToU8(`${JSON.stringify(metadataSchema.parse(metadata))}\n`);

  const maxValuesLength = variables.length * countValues(tile) * MAX_BYTES_PER_VALUE;
  const body = new Uint8Array(metadataBytes.length + maxValuesLength);
  body.set(metadataBytes);
  const cursor = { bytes: body, offset: metadataBytes.length };
  for (const variable of variables) {
    const values = tile.values[variable]!;
    const layout = getValueLayout(tile, variable);
    if (values.length !== layout.valueCount) {
      throw new Error(`${variable} has ${values.length} values, expected ${layout.valueCount}`);
    }
    writeValues(cursor, layout, values);
  }
  return compressBody(body.subarray(0, cursor.offset));
}

/** Decodes the output of `encodeTile`. Throws `Invalid tile: <cause>` for any other input. */
export function decodeTile(bytes: Uint8Array): Tile {
  try {
    return parseBody(decompressBody(bytes));
  } catch (error) {
    throw new Error(`Invalid tile: ${(error as Error).message}`, { cause: error });
  }
}

function parseBody(body: Uint8Array): Tile {
  const metadataLength = body.indexOf(NEWLINE) + 1;
  const [originLat, originLon, cellSizeDeg, rowCount, columnCount, timesMs, variables] =
    metadataSchema.parse(JSON.parse(strFromU8(body.subarray(0, metadataLength))));
  const values: Tile['values'] = {};
  const tile = { originLat, originLon, cellSizeDeg, rowCount, columnCount, timesMs, values };

  // Each value takes at least one byte.
  const totalValueCount = variables.length * countValues(tile);
  if (totalValueCount > body.length) {
    throw new Error(`${totalValueCount} values do not fit in ${body.length} bytes`);
  }
  const cursor = { bytes: body, offset: metadataLength };
  for (const variable of variables) {
    values[variable] = readValues(cursor, getValueLayout(tile, variable));
  }
  if (cursor.offset !== body.length) {
    throw new Error(`values end at byte ${cursor.offset}, expected ${body.length}`);
  }
  return tile;
}

function countValues(tile: Tile): number {
  return tile.timesMs.length * tile.rowCount * tile.columnCount;
}

// A forecast is predicted from its previous time step, and an image from its previous row.
function getValueLayout(tile: Tile, variable: TileVariable): ValueLayout {
  const blockLength = tile.timesMs.length > 1 ? tile.rowCount * tile.columnCount : tile.columnCount;
  return { variable, valueCount: countValues(tile), blockLength };
}

function compressBody(body: Uint8Array): Uint8Array {
  assertBodyLength(body.length);
  const deflated = deflateSync(body);
  const bytes = new Uint8Array(BODY_OFFSET + deflated.length);
  const view = new DataView(bytes.buffer);
  bytes[0] = FORMAT_VERSION;
  bytes.set(deflated, BODY_OFFSET);
  view.setUint32(BODY_LENGTH_OFFSET, body.length);
  view.setUint32(CHECKSUM_OFFSET, calculateBodyChecksum(bytes));
  return bytes;
}

function decompressBody(bytes: Uint8Array): Uint8Array {
  if (bytes.length <= BODY_OFFSET) throw new Error(`length ${bytes.length} is too short`);
  if (bytes[0] !== FORMAT_VERSION) {
    throw new Error(`format version is ${bytes[0]}, expected ${FORMAT_VERSION}`);
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (view.getUint32(CHECKSUM_OFFSET) !== calculateBodyChecksum(bytes)) {
    throw new Error('checksum mismatch');
  }
  const bodyLength = view.getUint32(BODY_LENGTH_OFFSET);
  assertBodyLength(bodyLength);
  return inflateSync(bytes.subarray(BODY_OFFSET), { out: new Uint8Array(bodyLength) });
}

function assertBodyLength(bodyLength: number): void {
  if (bodyLength > MAX_BODY_LENGTH) {
    throw new Error(`body length ${bodyLength} exceeds ${MAX_BODY_LENGTH}`);
  }
}

// fflate verifies no checksum, and one wrong delta would shift every later value.
function calculateBodyChecksum(bytes: Uint8Array): number {
  return calculateChecksum(bytes.subarray(BODY_LENGTH_OFFSET));
}
