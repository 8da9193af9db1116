import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import type { CacheDocument } from '@domain/conditions/cacheDocument';
import type { ConditionsKey } from '@domain/conditions/keys';
import { decodePayload } from '@domain/conditions/payloadCodec';
import type { ConditionsEntry } from './conditionsState';

const NEWLINE_BYTE = 0x0a;

const headerSchema = z.object({ source: z.string(), issuedAt: z.number(), fetchedAt: z.number() });

/** Returns one line of JSON metadata followed by the payload, which stays compressed. */
export function encodeCacheFile({ payload, ...metadata }: CacheDocument): Uint8Array {
  const header = strToU8(`${JSON.stringify(metadata)}\n`);
  const bytes = new Uint8Array(header.length + payload.length);
  bytes.set(header);
  bytes.set(payload, header.length);
  return bytes;
}

/** Throws if `bytes` is corrupt or has another payload format version. */
export function decodeCacheFile(key: ConditionsKey, bytes: Uint8Array): ConditionsEntry {
  const payloadOffset = bytes.indexOf(NEWLINE_BYTE) + 1;
  const metadata = headerSchema.parse(JSON.parse(strFromU8(bytes.subarray(0, payloadOffset))));
  return { ...metadata, payload: decodePayload(key, bytes.subarray(payloadOffset)) };
}
