import { strToU8 } from 'fflate';
import { calculateChecksum } from '../checksum';
import type { ConditionsKey, ConditionsType, OnDemandKey } from './keys';
import { encodePayload } from './payloadCodec';
import type { ConditionsPayloads } from './payloads';

/** Holds the documents of all keys and the version indexes. */
export const CONDITIONS_COLLECTION = 'conditionsCache';

/** A provider answers this many keys, at its permitted rate, within the timeout of one call. */
export const MAX_REFRESH_KEY_COUNT = 12;

export type ProviderResult<Type extends ConditionsType> = {
  /** Provider name, as shown to the user. */
  source: string;
  /** Issue time of a forecast or observation time of a measurement. */
  issuedAt: number;
  payload: ConditionsPayloads[Type];
};

type DocumentContent = {
  source: string;
  issuedAt: number;
  /** Output of `encodePayload`. */
  payload: Uint8Array;
};

export type DocumentMetadata = {
  /** The checksum of the content. It is unchanged by a fetch that finds the same content. */
  version: number;
  /** When the server last fetched the content from its provider. */
  fetchedAt: number;
};

/** The stored result of one key. It exists only after a successful fetch. */
export type CacheDocument = DocumentContent & DocumentMetadata;

/** Describes each document of one scheduled product. Keyed by cache id. */
export type VersionIndex = Record<string, DocumentMetadata>;

export type RefreshRequest = {
  keys: OnDemandKey[];
  /** Ignores the backoff that follows a failed fetch. */
  isManualRetry?: boolean;
};

/** The result of `refreshConditions` for one key. A document can exist with either status. */
export type RefreshResult = { status: 'fresh' | 'failed'; metadata: DocumentMetadata | null };

export function getVersionIndexId(productId: string): string {
  return `index_${productId}`;
}

export function calculateVersion({ source, issuedAt, payload }: DocumentContent): number {
  return calculateChecksum(strToU8(`${source} ${issuedAt} ${calculateChecksum(payload)}`));
}

export function createCacheDocument<Key extends ConditionsKey>(
  key: Key,
  { source, issuedAt, payload }: ProviderResult<Key['type']>,
  fetchedAt: number,
): CacheDocument {
  const content = { source, issuedAt, payload: encodePayload(key, payload) };
  return { ...content, version: calculateVersion(content), fetchedAt };
}
