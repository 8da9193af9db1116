import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import isUtf8 from 'isutf8';
import { InputError } from '@domain/InputError';

export const BYTES_PER_MB = 1024 * 1024;

export function createCorruptFileError(cause?: unknown): InputError {
  return new InputError('This file is damaged or cut short. Export or download it again.', {
    cause,
  });
}

/** Decodes UTF-8, Windows-1252, or UTF-16 that has a byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}

export function decodeUtf16Le(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, 'utf-16le');
}

export function hasSignature(bytes: Uint8Array, signature: readonly number[], offset = 0): boolean {
  return signature.every((byte, index) => bytes[offset + index] === byte);
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export type ByteReader = ReturnType<typeof createByteReader>;

/** Reads little-endian values in sequence. Reading past the end throws `InputError`. */
export function createByteReader(bytes: Uint8Array) {
  const view = createDataView(bytes);
  let offset = 0;

  /** Returns the offset before the move. */
  function advanceOffset(byteCount: number): number {
    if (byteCount < 0 || offset + byteCount > bytes.length) throw createCorruptFileError();
    offset += byteCount;
    return offset - byteCount;
  }

  return {
    hasMoreBytes: () => offset < bytes.length,
    skipBytes: (byteCount: number) => void advanceOffset(byteCount),
    readBytes: (byteCount: number) => bytes.subarray(advanceOffset(byteCount), offset),
    readUint16: () => view.getUint16(advanceOffset(2), true),
    readUint32: () => view.getUint32(advanceOffset(4), true),
    readInt32: () => view.getInt32(advanceOffset(4), true),
    readFloat32: () => view.getFloat32(advanceOffset(4), true),
  };
}
