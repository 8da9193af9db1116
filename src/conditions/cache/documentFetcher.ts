import { splitIntoChunks } from '@domain/arrays';
import {
  MAX_REFRESH_KEY_COUNT,
  type CacheDocument,
  type DocumentMetadata,
  type RefreshResult,
  type VersionIndex,
} from '@domain/conditions/cacheDocument';
import {
  getCacheId,
  getProductId,
  isOnDemandKey,
  isScheduledKey,
  type ConditionsKey,
  type ScheduledKey,
} from '@domain/conditions/keys';
import type { RemoteConditions } from '@/services/remoteConditions';

/** `isCurrent` is false if the key's provider failed. An older `document` can still exist. */
type FetchResult = { document: CacheDocument | null; isCurrent: boolean };

/** Resolves to the server's document, without downloading the version of `localDocument` again. */
export type DocumentFetcher = (
  key: ConditionsKey,
  localDocument?: CacheDocument,
) => Promise<FetchResult>;

/** Creates the fetcher of `keys`, which share their function calls and version index reads. */
export function createDocumentFetcher(
  remoteConditions: RemoteConditions,
  keys: readonly ConditionsKey[],
  isManualRetry: boolean,
): DocumentFetcher {
  const onDemandKeys = keys.filter(isOnDemandKey);
  const indexesByProductId: Record<string, Promise<VersionIndex>> = {};
  let refreshResults: Promise<RefreshResult[]> | undefined;

  async function refreshOnDemandKeys(): Promise<RefreshResult[]> {
    const calls = splitIntoChunks(onDemandKeys, MAX_REFRESH_KEY_COUNT).map((chunk) =>
      remoteConditions.refreshKeys({ keys: chunk, isManualRetry }),
    );
    return (await Promise.all(calls)).flat();
  }

  async function readIndexEntry(key: ScheduledKey): Promise<DocumentMetadata | undefined> {
    const productId = getProductId(key);
    indexesByProductId[productId] ??= remoteConditions.readVersionIndex(productId);
    return (await indexesByProductId[productId])[getCacheId(key)];
  }

  async function readChangedDocument(
    key: ConditionsKey,
    localDocument?: CacheDocument,
    metadata?: DocumentMetadata,
  ): Promise<CacheDocument | null> {
    const isUnchanged = localDocument && localDocument.version === metadata?.version;
    return isUnchanged ? { ...localDocument, ...metadata } : remoteConditions.readDocument(key);
  }

  async function fetchScheduledKey(key: ScheduledKey, localDocument?: CacheDocument) {
    const metadata = localDocument && (await readIndexEntry(key));
    const document = await readChangedDocument(key, localDocument, metadata);
    // A source can skip a day, so a missing dated tile is not a failure.
    const isDated = key.type === 'tile' && key.date !== undefined;
    return { document, isCurrent: document !== null || isDated };
  }

  async function fetchOnDemandKey(key: ConditionsKey, localDocument?: CacheDocument) {
    refreshResults ??= refreshOnDemandKeys();
    const keyIndex = onDemandKeys.findIndex((candidate) => candidate === key);
    const { status, metadata } = (await refreshResults)[keyIndex]!;
    const document = metadata && (await readChangedDocument(key, localDocument, metadata));
    return { document, isCurrent: status === 'fresh' && document !== null };
  }

  return (key, localDocument) =>
    isScheduledKey(key)
      ? fetchScheduledKey(key, localDocument)
      : fetchOnDemandKey(key, localDocument);
}
