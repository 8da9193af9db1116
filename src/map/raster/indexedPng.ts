import { buf as calculateCrc32 } from 'crc-32';
import { strToU8, Zlib } from 'fflate';
import type { Steps } from '@domain/steps';
import type { Raster } from './frames';
import type { Palette } from './palette';

type Chunk = [type: string, data: Uint8Array];

const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const BIT_DEPTH = 8;
const INDEXED_COLOR_TYPE = 3;
const HEADER_LENGTH = 13;

// A chunk's length, type and checksum take one field each.
const FIELD_LENGTH = 4;

const BYTES_PER_STEP = 64_000;

function encodeHeader({ frame }: Raster): Uint8Array {
  const header = new DataView(new ArrayBuffer(HEADER_LENGTH));
  header.setUint32(0, frame.width);
  header.setUint32(4, frame.height);
  header.setUint8(8, BIT_DEPTH);
  header.setUint8(9, INDEXED_COLOR_TYPE);
  return new Uint8Array(header.buffer);
}

/** Each scanline starts with a zero byte, which selects no filter. */
function encodeScanlines({ frame: { width, height }, pixels }: Raster): Uint8Array {
  const scanlines = new Uint8Array((width + 1) * height);
  for (let y = 0; y < height; y++) {
    scanlines.set(new Uint8Array(pixels.buffer, y * width, width), y * (width + 1) + 1);
  }
  return scanlines;
}

/** Skips compression, which would take longer than drawing. */
function* createDataChunks(scanlines: Uint8Array): Steps<Chunk[]> {
  const chunks: Chunk[] = [];
  const stream = new Zlib({ level: 0 }, (data) => chunks.push(['IDAT', data]));
  for (let start = 0; start < scanlines.length; start += BYTES_PER_STEP) {
    const end = start + BYTES_PER_STEP;
    stream.push(scanlines.subarray(start, end), end >= scanlines.length);
    yield start / scanlines.length;
  }
  return chunks;
}

function* joinChunks(chunks: Chunk[]): Steps<Uint8Array> {
  const chunksLength = chunks.reduce((sum, [, data]) => sum + data.length + 3 * FIELD_LENGTH, 0);
  const bytes = new Uint8Array(SIGNATURE.length + chunksLength);
  const view = new DataView(bytes.buffer);
  bytes.set(SIGNATURE);

  let offset = SIGNATURE.length;
  for (const [type, data] of chunks) {
    const typeOffset = offset + FIELD_LENGTH;
    const checksumOffset = typeOffset + FIELD_LENGTH + data.length;
    view.setUint32(offset, data.length);
    bytes.set(strToU8(type), typeOffset);
    bytes.set(data, typeOffset + FIELD_LENGTH);
    view.setInt32(checksumOffset, calculateCrc32(bytes.subarray(typeOffset, checksumOffset)));
    offset = checksumOffset + FIELD_LENGTH;
    yield offset / bytes.length;
  }
  return bytes;
}

/** fast-png 6 cannot write a palette. */
export function* encodeIndexedPng(raster: Raster, palette: Palette): Steps<Uint8Array> {
  const dataChunks = yield* createDataChunks(encodeScanlines(raster));
  return yield* joinChunks([
    ['IHDR', encodeHeader(raster)],
    ['PLTE', palette.colors],
    ['tRNS', palette.alphas],
    ...dataChunks,
    ['IEND', new Uint8Array()],
  ]);
}
