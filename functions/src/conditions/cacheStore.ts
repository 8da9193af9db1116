import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { CONDITIONS_COLLECTION, type CacheDocument } from '@domain/conditions/cacheDocument';
import { getCacheId, type ConditionsKey } from '@domain/conditions/keys';
import { decodePayload, encodePayload } from '@domain/conditions/payloadCodec';
import { DAY_MS } from '@domain/durations';
import type { ProviderResult } from '../providers/provider';

// The TTL policy on `expiresAt` deletes documents that are no longer refreshed.
const DOCUMENT_TTL_MS = 120 * DAY_MS;

function getCacheRef(firestore: Firestore, key: ConditionsKey): DocumentReference {
  return firestore.collection(CONDITIONS_COLLECTION).doc(getCacheId(key));
}

function getExpiresAt(fetchedAt: number): Timestamp {
  return Timestamp.fromMillis(fetchedAt + DOCUMENT_TTL_MS);
}

export async function storeResult<Key extends ConditionsKey>(
  firestore: Firestore,
  key: Key,
  { source, issuedAt, payload }: ProviderResult<Key['type']>,
  fetchedAt: number,
): Promise<void> {
  const document: CacheDocument = {
    source,
    issuedAt,
    fetchedAt,
    payload: encodePayload(key, payload),
  };
  await getCacheRef(firestore, key).set({ ...document, expiresAt: getExpiresAt(fetchedAt) });
}

/** Marks the stored result as current. Keeps its payload, which a schedule may just have replaced. */
export async function renewResult(
  firestore: Firestore,
  key: ConditionsKey,
  fetchedAt: number,
): Promise<void> {
  await getCacheRef(firestore, key).update({ fetchedAt, expiresAt: getExpiresAt(fetchedAt) });
}

/** Resolves to null if no document exists or if its payload has an unsupported format. */
export async function readResult<Key extends ConditionsKey>(
  firestore: Firestore,
  key: Key,
): Promise<ProviderResult<Key['type']> | null> {
  const snapshot = await getCacheRef(firestore, key).get();
  if (!snapshot.exists) return null;
  const { source, issuedAt, payload } = snapshot.data() as CacheDocument;
  try {
    return { source, issuedAt, payload: decodePayload(key, payload) };
  } catch (error) {
    logger.warn(`Decoding the stored payload of ${snapshot.id} failed`, error);
    return null;
  }
}

/** Reads `fetchedAt` without downloading the payload. */
export async function readFetchedAt(
  firestore: Firestore,
  key: ConditionsKey,
): Promise<number | null> {
  const cacheRef = getCacheRef(firestore, key);
  const [snapshot] = await firestore.getAll(cacheRef, { fieldMask: ['fetchedAt'] });
  return snapshot?.get('fetchedAt') ?? null;
}
