import { deflateRawSync } from 'node:zlib';

/** Wraps any body in a valid header, so that the checks after the checksum are reached. */
export function wrapBody(body, declaredLength = body.length) {
  return wrapDeflatedBody(deflateRawSync(body), declaredLength);
}

export function wrapDeflatedBody(deflatedBody, declaredLength) {
  const bytes = Buffer.concat([Buffer.alloc(9, 1), deflatedBody]);
  bytes.writeUInt32BE(declaredLength, 5);
  const hash = bytes.subarray(5).reduce((sum, byte) => Math.imul(sum ^ byte, 16777619), 2166136261);
  bytes.writeInt32BE(hash, 1);
  return bytes;
}

export function createBody(rowCount, valueBytes) {
  const metadata = JSON.stringify([0, 0, 1, rowCount, 2, [0], ['sstF']]);
  return Uint8Array.from([...Buffer.from(`${metadata}\n`), ...valueBytes]);
}
