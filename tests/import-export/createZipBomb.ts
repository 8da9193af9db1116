import { constants, deflateRawSync } from 'node:zlib';
import { zipSync } from 'fflate';

const DEFLATE_METHOD = 8;

/** Returns a deflate stream of `sizeMb` of zeros, without allocating them. */
export function createDeflateBomb(sizeMb) {
  const block = deflateRawSync(Buffer.alloc(2 ** 20), { finishFlush: constants.Z_FULL_FLUSH });
  return Buffer.concat([...Array(sizeMb).fill(block), deflateRawSync('')]);
}

/** Returns an archive whose one entry inflates to `sizeMb`. */
export function createZipBomb(path, sizeMb, declaredSizeBytes = sizeMb * 2 ** 20) {
  const archive = Buffer.from(
    zipSync({ [path]: new Uint8Array(createDeflateBomb(sizeMb)) }, { level: 0 }),
  );
  const methodOffsets = [8, archive.lastIndexOf('PK\x01\x02') + 10];
  for (const offset of methodOffsets) {
    archive.writeUInt16LE(DEFLATE_METHOD, offset);
    archive.writeUInt32LE(declaredSizeBytes, offset + 14);
  }
  return archive;
}
