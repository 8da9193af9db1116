import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { groupItems } from '@domain/arrays';
import { compressJson, decompressJson } from '@domain/compressedJson';
import {
  CONDITIONS_COLLECTION,
  createCacheDocument,
  getVersionIndexId,
  type CacheDocument,
  type DocumentMetadata,
  type ProviderResult,
  type VersionIndex,
} from '@domain/conditions/cacheDocument';
import {
  getCacheId,
  getProductId,
  getRefreshIntervalMs,
  HISTORY_DAY_COUNT,
  isScheduledKey,
  type ConditionsKey,
  type ConditionsKeyOf,
  type ScheduledKey,
} from '@domain/conditions/keys';
import { decodePayload } from '@domain/conditions/payloadCodec';
import { DAY_MS } from '@domain/durations';

const ON_DEMAND_TTL_MS = 120 * DAY_MS;

// Twice the history's length, so that the history outlasts a week's outage of its source.
const DATED_TILE_TTL_MS = 2 * HISTORY_DAY_COUNT * DAY_MS;

const CONCURRENT_WRITE_COUNT = 20;

/** Keeps a forced run from overlapping a scheduled one, which could then store older data last. */
export const SINGLE_RUN_OPTIONS = { maxInstances: 1, concurrency: 1 };

export type StoreDependencies = { firestore: Firestore; getTimeMs(): number };

export type ScheduledResult = {
  [Type in ScheduledKey['type']]: { key: ConditionsKeyOf<Type> } & ProviderResult<Type>;
}[ScheduledKey['type']];

type IndexEntry = { key: ScheduledKey; metadata: DocumentMetadata };

function getCacheRef(firestore: Firestore, documentId: string): DocumentReference {
  return firestore.collection(CONDITIONS_COLLECTION).doc(documentId);
}

/** A TTL policy deletes a document at its `expiresAt`, and keeps one in which that is null. */
function getExpiresAt(key: ConditionsKey, nowMs: number): Timestamp | null {
  if (key.type === 'tile' && key.date) return Timestamp.fromMillis(nowMs + DATED_TILE_TTL_MS);
  if (isScheduledKey(key) || getRefreshIntervalMs(key) === Infinity) return null;
  return Timestamp.fromMillis(nowMs + ON_DEMAND_TTL_MS);
}

/** Writes no version index. A schedule calls `storeScheduledResults` instead. */
export async function storeResult<Key extends ConditionsKey>(
  firestore: Firestore,
  key: Key,
  result: ProviderResult<Key['type']>,
  fetchedAt: number,
): Promise<DocumentMetadata> {
  const document = createCacheDocument(key, result, fetchedAt);
  const expiresAt = getExpiresAt(key, fetchedAt);
  await getCacheRef(firestore, getCacheId(key)).set({ ...document, expiresAt });
  return { version: document.version, fetchedAt };
}

/** `entries` belong to one product, which two schedules can write at the same time. */
function updateVersionIndex(
  { firestore, getTimeMs }: StoreDependencies,
  entries: [IndexEntry, ...IndexEntry[]],
): Promise<void> {
  const [{ key: firstKey }] = entries;
  const indexRef = getCacheRef(firestore, getVersionIndexId(getProductId(firstKey)));
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(indexRef);
    const index = snapshot.exists ? decompressJson<VersionIndex>(snapshot.get('payload')) : {};
    for (const { key, metadata } of entries) index[getCacheId(key)] = metadata;
    const expiresAt = getExpiresAt(firstKey, getTimeMs());
    transaction.set(indexRef, { payload: compressJson(index), expiresAt });
  });
}

/**
 * Stores each result and then the version indexes, so that an index never lists a version that
 * cannot be read yet. A key with no result keeps its document. Consumes `results` in batches, so
 * a generator bounds the number of payloads in memory.
 */
export async function storeScheduledResults(
  dependencies: StoreDependencies,
  results: Iterable<ScheduledResult> | AsyncIterable<ScheduledResult>,
): Promise<void> {
  // One time for all documents keeps the compressed index small.
  const fetchedAt = dependencies.getTimeMs();

  async function storeDocument({ key, ...result }: ScheduledResult): Promise<IndexEntry> {
    return { key, metadata: await storeResult(dependencies.firestore, key, result, fetchedAt) };
  }

  const entries: IndexEntry[] = [];
  for await (const batch of iterateBatches(results, CONCURRENT_WRITE_COUNT)) {
    entries.push(...(await Promise.all(batch.map(storeDocument))));
  }
  for (const group of groupItems(entries, ({ key }) => getProductId(key)).values()) {
    await updateVersionIndex(dependencies, group);
  }
}

async function* iterateBatches<Item>(
  items: Iterable<Item> | AsyncIterable<Item>,
  maxLength: number,
) {
  let batch: Item[] = [];
  for await (const item of items) {
    batch.push(item);
    if (batch.length < maxLength) continue;
    yield batch;
    batch = [];
  }
  yield batch;
}

/** Resolves to null if no document exists or if its payload has an unsupported format. */
export async function readResult<Key extends ConditionsKey>(
  firestore: Firestore,
  key: Key,
): Promise<ProviderResult<Key['type']> | null> {
  const snapshot = await getCacheRef(firestore, getCacheId(key)).get();
  if (!snapshot.exists) return null;
  const { source, issuedAt, payload } = snapshot.data() as CacheDocument;
  try {
    return { source, issuedAt, payload: decodePayload(key, payload) };
  } catch (error) {
    logger.warn(`Decoding the stored payload of ${snapshot.id} failed`, error);
    return null;
  }
}

/** Does not download the payload. Resolves to null if no document with a version exists. */
export async function readMetadata(
  firestore: Firestore,
  key: ConditionsKey,
): Promise<DocumentMetadata | null> {
  const cacheRef = getCacheRef(firestore, getCacheId(key));
  const [snapshot] = await firestore.getAll(cacheRef, { fieldMask: ['version', 'fetchedAt'] });
  return snapshot?.get('version') === undefined ? null : (snapshot.data() as DocumentMetadata);
}
