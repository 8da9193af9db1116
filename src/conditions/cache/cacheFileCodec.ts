import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { calculateChecksum } from '@domain/checksum';
import {
  calculateVersion,
  type CacheDocument,
  type DocumentMetadata,
} from '@domain/conditions/cacheDocument';

const NEWLINE_BYTE = 0x0a;

const headerSchema = z.strictObject({
  source: z.string(),
  issuedAt: z.number(),
  fetchedAt: z.number(),
  /** Absent in the files of release 1.0. */
  checksum: z.number().optional(),
});

/** Covers the whole document, because `version` is the checksum of its other fields. */
function calculateFileChecksum({ version, fetchedAt }: DocumentMetadata): number {
  return calculateChecksum(strToU8(`${version} ${fetchedAt}`));
}

/** Returns one line of JSON metadata followed by the payload, which stays compressed. */
export function encodeCacheFile(document: CacheDocument): Uint8Array {
  const { source, issuedAt, fetchedAt, payload } = document;
  const checksum = calculateFileChecksum(document);
  const header = strToU8(`${JSON.stringify({ source, issuedAt, fetchedAt, checksum })}\n`);
  const bytes = new Uint8Array(header.length + payload.length);
  bytes.set(header);
  bytes.set(payload, header.length);
  return bytes;
}

/** Throws if `bytes` is corrupt. */
export function decodeCacheFile(bytes: Uint8Array): CacheDocument {
  const payloadOffset = bytes.indexOf(NEWLINE_BYTE) + 1;
  const header = headerSchema.parse(JSON.parse(strFromU8(bytes.subarray(0, payloadOffset))));
  const { source, issuedAt, fetchedAt, checksum } = header;
  const content = { source, issuedAt, payload: bytes.subarray(payloadOffset) };
  const document = { ...content, version: calculateVersion(content), fetchedAt };
  if (checksum !== undefined && checksum !== calculateFileChecksum(document)) {
    throw new Error(`The cache file does not match its checksum ${checksum}`);
  }
  return document;
}
