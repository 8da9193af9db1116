import { strFromU8, strToU8 } from 'fflate';
import { calculateChecksum } from '@domain/checksum';
import type { RecordReference } from '@domain/records/relations';
import type { Services } from '@/services/services';
import { getUserDirectory } from './sessionScope';

/**
 * The file with the value of a record's large field. It is named by its checksum, so an interrupted
 * save cannot pair a record with another version's value.
 */
type LargeFieldFile = RecordReference & { uid: string; checksum: number | undefined };

function getPath({ uid, collection, id, checksum }: LargeFieldFile): string {
  return `${getUserDirectory(uid)}/records/${collection}/${id}.${checksum}`;
}

export function encodeLargeField(value: string): { bytes: Uint8Array; checksum: number } {
  const bytes = strToU8(value);
  return { bytes, checksum: calculateChecksum(bytes) };
}

export function writeLargeFieldFile(
  { documentFiles }: Services,
  file: LargeFieldFile,
  bytes: Uint8Array,
): Promise<void> {
  return documentFiles.writeBytes(getPath(file), bytes);
}

/** Rejects if the file is missing or corrupt. */
export async function readLargeFieldFile(
  { documentFiles }: Services,
  file: LargeFieldFile,
): Promise<string> {
  const path = getPath(file);
  const bytes = await documentFiles.readBytes(path);
  if (!bytes) throw new Error(`${path} is missing`);
  if (calculateChecksum(bytes) !== file.checksum) throw new Error(`${path} fails its checksum`);
  return strFromU8(bytes);
}

/** Never rejects. */
export function removeLargeFieldFile(
  { documentFiles, logger }: Services,
  file: LargeFieldFile,
): Promise<void> {
  const path = getPath(file);
  return documentFiles.removePath(path).catch((error) => logger.logError(`Remove ${path}`, error));
}
