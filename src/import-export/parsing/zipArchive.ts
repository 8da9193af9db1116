// fflate inflates, but the directory is read here: `unzipSync` decodes a whole stream even after it
// exceeds its declared size, and `Unzip` ends a stored entry at any bytes that resemble a header.
import { buf as calculateCrc32 } from 'crc-32';
import { Inflate } from 'fflate';
import { InputError } from '@domain/InputError';
import type { Steps } from '@domain/steps';
import { formatNumber } from '@domain/text/numberText';
import {
  BYTES_PER_MB,
  createByteReader,
  createCorruptFileError,
  decodeText,
  hasSignature,
  type ByteReader,
} from './bytes';
import { quoteText } from './entries';

export const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

const DIRECTORY_ENTRY_SIGNATURE = [0x50, 0x4b, 0x01, 0x02];
const END_RECORD_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];
const ZIP64_END_RECORD_SIGNATURE = [0x50, 0x4b, 0x06, 0x06];
// The end records, followed by a comment of up to 64 KB.
const MAX_TRAILER_LENGTH = 65 * 1024;
const MAX_DIRECTORY_LENGTH = 16 * BYTES_PER_MB;
const LOCAL_HEADER_LENGTH = 30;
// Stands for a value that a ZIP64 record holds. Some programs write those for small files too.
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_EXTRA_FIELD_ID = 1;
const ENCRYPTED_FLAG = 1;
const STORED_METHOD = 0;
// Deflate expands at most 1,032 times, so one chunk allocates at most 9 MB.
const CHUNK_LENGTH = 8 * 1024;
const ESCAPING_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)|\0/i;

/** A `Uint8Array`, or a reader of byte ranges for an archive that is too large for memory. */
export type ArchiveBytes = { length: number; subarray(start: number, end: number): Uint8Array };

export type ArchiveEntry = {
  /** Relative, with `/` separators and no `..` segment. */
  path: string;
  sizeBytes: number;
  compressedSizeBytes: number;
  isStored: boolean;
  checksum: number;
  headerOffset: number;
};

function createRangeReader(archive: ArchiveBytes, offset: number, length: number): ByteReader {
  if (offset + length > archive.length) throw createCorruptFileError();
  return createByteReader(archive.subarray(offset, offset + length));
}

function readUint64(reader: ByteReader): number {
  return reader.readUint32() + reader.readUint32() * 2 ** 32;
}

/** Returns a reader at `fieldOffset` in the last record of `trailer` that has `signature`. */
function findEndRecord(trailer: Uint8Array, signature: number[], fieldOffset: number): ByteReader {
  for (let offset = trailer.length - signature.length; offset >= 0; offset--) {
    if (hasSignature(trailer, signature, offset)) {
      return createByteReader(trailer.subarray(offset + fieldOffset));
    }
  }
  throw createCorruptFileError();
}

function findDirectory(archive: ArchiveBytes): { length: number; offset: number } {
  const trailer = archive.subarray(
    Math.max(archive.length - MAX_TRAILER_LENGTH, 0),
    archive.length,
  );
  const record = findEndRecord(trailer, END_RECORD_SIGNATURE, 12);
  const directory = { length: record.readUint32(), offset: record.readUint32() };
  if (!Object.values(directory).includes(ZIP64_PLACEHOLDER)) return directory;
  const zip64Record = findEndRecord(trailer, ZIP64_END_RECORD_SIGNATURE, 40);
  return { length: readUint64(zip64Record), offset: readUint64(zip64Record) };
}

function applyZip64Values(entry: ArchiveEntry, extraFields: Uint8Array): void {
  const names = (['sizeBytes', 'compressedSizeBytes', 'headerOffset'] as const).filter(
    (name) => entry[name] === ZIP64_PLACEHOLDER,
  );
  if (names.length === 0) return;
  const reader = createByteReader(extraFields);
  while (reader.readUint16() !== ZIP64_EXTRA_FIELD_ID) reader.skipBytes(reader.readUint16());
  reader.skipBytes(2); // Field length.
  for (const name of names) entry[name] = readUint64(reader);
}

function readDirectoryEntry(reader: ByteReader): ArchiveEntry {
  if (!hasSignature(reader.readBytes(4), DIRECTORY_ENTRY_SIGNATURE)) throw createCorruptFileError();
  reader.skipBytes(4); // Versions.
  if (reader.readUint16() & ENCRYPTED_FLAG) {
    throw new InputError('This file has a password. Save a copy without one.');
  }
  const isStored = reader.readUint16() === STORED_METHOD;
  reader.skipBytes(4); // Modification time.
  const checksum = reader.readInt32();
  const compressedSizeBytes = reader.readUint32();
  const sizeBytes = reader.readUint32();
  const pathLength = reader.readUint16();
  const extraLength = reader.readUint16();
  const commentLength = reader.readUint16();
  reader.skipBytes(8); // Disk number and attributes.
  const headerOffset = reader.readUint32();
  const path = decodeText(reader.readBytes(pathLength)).replaceAll('\\', '/');

  const entry = { path, sizeBytes, compressedSizeBytes, isStored, checksum, headerOffset };
  applyZip64Values(entry, reader.readBytes(extraLength));
  reader.skipBytes(commentLength);
  return entry;
}

/**
 * Lists the entries of a ZIP archive without inflating any. Throws `InputError` if the archive is
 * corrupt, has a path outside itself, or expands to more than `maxExpandedSizeMb`.
 */
export function listArchiveEntries(
  archive: ArchiveBytes,
  maxExpandedSizeMb: number,
): ArchiveEntry[] {
  const directory = findDirectory(archive);
  if (directory.length > MAX_DIRECTORY_LENGTH) throw createCorruptFileError();
  const reader = createRangeReader(archive, directory.offset, directory.length);
  const entries: ArchiveEntry[] = [];
  const totals = { sizeBytes: 0, compressedSizeBytes: 0 };

  while (reader.hasMoreBytes()) {
    const entry = readDirectoryEntry(reader);
    if (ESCAPING_PATH_PATTERN.test(entry.path)) {
      throw new InputError(
        `This file isn’t safe to open: its part ${quoteText(entry.path)} points outside the file.`,
      );
    }
    totals.sizeBytes += entry.sizeBytes;
    totals.compressedSizeBytes += entry.compressedSizeBytes;
    entries.push(entry);
  }

  if (totals.sizeBytes > maxExpandedSizeMb * BYTES_PER_MB) {
    throw new InputError(
      `This file unpacks to more than ${formatNumber(maxExpandedSizeMb)} MB. Remove what you don’t need, or split it.`,
    );
  }
  // Only overlapping entries can exceed the length of the archive.
  if (totals.compressedSizeBytes > archive.length) throw createCorruptFileError();
  return entries;
}

/** Throws `InputError` as soon as the content exceeds `entry.sizeBytes`, or if it fails its CRC. */
export function* extractArchiveEntry(
  archive: ArchiveBytes,
  entry: ArchiveEntry,
): Steps<Uint8Array> {
  const header = createRangeReader(archive, entry.headerOffset, LOCAL_HEADER_LENGTH);
  header.skipBytes(LOCAL_HEADER_LENGTH - 4);
  const pathAndExtraLength = header.readUint16() + header.readUint16();
  const dataOffset = entry.headerOffset + LOCAL_HEADER_LENGTH + pathAndExtraLength;
  const data = createRangeReader(archive, dataOffset, entry.compressedSizeBytes);

  const content = new Uint8Array(entry.sizeBytes);
  let contentLength = 0;
  let checksum = 0;
  // `set` throws if `chunk` does not fit.
  function appendChunk(chunk: Uint8Array): void {
    content.set(chunk, contentLength);
    contentLength += chunk.length;
    checksum = calculateCrc32(chunk, checksum);
  }

  const inflater = new Inflate(appendChunk);
  for (let remaining = entry.compressedSizeBytes; remaining > 0; remaining -= CHUNK_LENGTH) {
    const chunk = data.readBytes(Math.min(CHUNK_LENGTH, remaining));
    try {
      if (entry.isStored) appendChunk(chunk);
      else inflater.push(chunk, !data.hasMoreBytes());
    } catch (error) {
      throw createCorruptFileError(error);
    }
    if (data.hasMoreBytes()) yield 1 - remaining / entry.compressedSizeBytes;
  }
  if (contentLength !== entry.sizeBytes || checksum !== entry.checksum)
    throw createCorruptFileError();
  return content;
}
