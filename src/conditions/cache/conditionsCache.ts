import mitt from 'mitt';
import type { CacheDocument } from '@domain/conditions/cacheDocument';
import { isTileCovered } from '@domain/conditions/coverage';
import {
  getCacheId,
  isOnDemandKey,
  isOutdated,
  isScheduledKey,
  type ConditionsKey,
} from '@domain/conditions/keys';
import { decodePayload } from '@domain/conditions/payloadCodec';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { reportFailure, type FailureKind } from '@/store/errors';
import { getCorrectedTimeMs } from '@/store/serverClock';
import { defineSessionState, getSessionScope } from '@/store/sessionScope';
import { getCacheFiles } from './cacheFiles';
import { INITIAL_STATE, type ConditionsState, type ConditionsStatus } from './conditionsState';
import { createDocumentFetcher, type DocumentFetcher } from './documentFetcher';

/** A decoded tile takes up to 400 kB. Observed keys do not count toward this limit. */
export const MAX_IDLE_ITEM_COUNT = 48;

export type RefreshOptions = {
  /** Ignores the connection that the phone reports and the server's backoff after a failure. */
  isManualRetry?: boolean;
};

export type RefreshOutcome = {
  key: ConditionsKey;
  /** With `storageFull`, the entry exists only in memory. */
  status: ConditionsStatus | 'storageFull';
  failure?: FailureKind;
  /** That of the device's entry, which can exist with any status. */
  fetchedAt?: number;
  /** The size of the entry's file, or 0 if it has none. */
  sizeBytes: number;
};

/** The in-memory data of one key. It never leaves this module. */
type CacheItem = {
  readonly key: ConditionsKey;
  readonly cacheId: string;
  /** Replaced, never mutated, so that observers can compare it by identity. */
  state: ConditionsState;
  /** The encoded form of `state.entry`. */
  document?: CacheDocument;
  /** Whether the key's file holds `document`. */
  isSaved: boolean;
  /** When the server last confirmed the document of a scheduled key. */
  checkedAt?: number;
  observerCount: number;
  /** Concurrent callers share these two promises. */
  fileRead?: Promise<void>;
  request?: Promise<void>;
};

function isServed(key: ConditionsKey): boolean {
  return key.type === 'tile' ? isTileCovered(key) : isScheduledKey(key) || isOnDemandKey(key);
}

function needsRequest(item: CacheItem, nowMs: number, isManualRetry: boolean): boolean {
  const { key, state, checkedAt } = item;
  if (!isServed(key)) return false;
  if (!state.entry || state.status === 'failed' || state.status === 'offline') return true;
  // A schedule can store a document at any time; the callable replaces only an outdated one.
  if (isManualRetry && isScheduledKey(key)) return true;
  return isOutdated(key, checkedAt ?? state.entry.fetchedAt, nowMs);
}

function createConditionsCache(store: AppStore) {
  const { network, remoteConditions, logger } = store.services;
  const { signal } = getSessionScope(store);
  const files = getCacheFiles(store);
  const emitter = mitt<{ change: CacheItem }>();
  // Keyed by cache id, least recently used first.
  const items = new Map<string, CacheItem>();

  function getItem(key: ConditionsKey): CacheItem {
    const cacheId = getCacheId(key);
    const emptyItem = { key, cacheId, state: INITIAL_STATE, isSaved: false, observerCount: 0 };
    const item = items.get(cacheId) ?? emptyItem;
    items.delete(cacheId);
    items.set(cacheId, item);
    return item;
  }

  function evictIdleItems(): void {
    const idleItems = [...items.values()].filter((item) => !item.observerCount && !item.request);
    for (const { cacheId } of idleItems.slice(0, -MAX_IDLE_ITEM_COUNT)) items.delete(cacheId);
  }

  function setState(item: CacheItem, patch: Partial<ConditionsState>): void {
    item.state = { ...item.state, ...patch };
    emitter.emit('change', item);
  }

  function setStatus(item: CacheItem, status: ConditionsStatus, failure?: FailureKind): void {
    if (status !== item.state.status) setState(item, { status, failure });
  }

  /** Throws, and changes nothing, if the payload of `document` cannot be decoded. */
  function setDocument(item: CacheItem, document: CacheDocument, { isSaved = false } = {}): void {
    const { source, issuedAt, version, fetchedAt } = document;
    const sameEntry = version === item.document?.version ? item.state.entry : undefined;
    if (sameEntry?.fetchedAt === fetchedAt) return;
    const payload = sameEntry ? sameEntry.payload : decodePayload(item.key, document.payload);
    item.document = document;
    item.isSaved = isSaved;
    setState(item, { entry: { source, issuedAt, fetchedAt, payload } });
  }

  async function readFile(item: CacheItem): Promise<void> {
    const document = await files.readDocument(item.cacheId);
    // A download can complete during a repeated read.
    if (!document || item.document) return;
    try {
      setDocument(item, document, { isSaved: true });
    } catch (error) {
      // A file of release 1.0 has no checksum, so only its payload shows that it is corrupt.
      await files.removeFile(item.cacheId);
      throw error;
    }
  }

  /** Reads the key's file once. A corrupt or unreadable file counts as absent. */
  async function loadItem(key: ConditionsKey): Promise<CacheItem> {
    const item = getItem(key);
    if (item.document) return item;
    item.fileRead ??= readFile(item).catch((error) => {
      item.fileRead = undefined;
      logger.logError('Read a conditions file', error);
    });
    await item.fileRead;
    return item;
  }

  /** Resolves to the file's size, or to 0 if the write fails. The next call then repeats it. */
  async function saveItem(item: CacheItem): Promise<number> {
    const { cacheId, document, isSaved } = item;
    if (!document || signal.aborted) return 0;
    try {
      const saveDocument = isSaved ? files.touchDocument : files.writeDocument;
      const sizeBytes = await saveDocument(cacheId, document);
      item.isSaved = item.document === document;
      return sizeBytes;
    } catch (error) {
      logger.logError('Write a conditions file', error);
      return 0;
    }
  }

  async function requestItem(item: CacheItem, fetchDocument: DocumentFetcher): Promise<void> {
    setStatus(item, 'loading');
    try {
      const { document, isCurrent } = await fetchDocument(item.key, item.document);
      if (document) setDocument(item, document);
      if (isScheduledKey(item.key)) item.checkedAt = getCorrectedTimeMs(store);
      setStatus(item, isCurrent ? 'ready' : 'failed');
    } catch (error) {
      const failure = reportFailure(logger, 'Refresh conditions', error);
      setStatus(item, failure === 'offline' && !network.isOnline() ? 'offline' : 'failed', failure);
    }
    item.request = undefined;
  }

  /** Gives each item that has no request in progress either a request or its final status. */
  function startRequests(loadedItems: CacheItem[], isManualRetry: boolean): void {
    const nowMs = getCorrectedTimeMs(store);
    const settledItems = [...new Set(loadedItems)].filter(({ request }) => !request);
    const dueItems = settledItems.filter((item) => needsRequest(item, nowMs, isManualRetry));
    const dueKeys = dueItems.map(({ key }) => key);
    const fetchDocument = createDocumentFetcher(remoteConditions, dueKeys, isManualRetry);
    const canRequest = !signal.aborted && (isManualRetry || network.isOnline());
    for (const item of settledItems) {
      if (!dueItems.includes(item)) setStatus(item, 'ready');
      else if (canRequest) item.request = requestItem(item, fetchDocument);
      else setStatus(item, 'offline', 'offline');
    }
  }

  async function waitForOutcome(item: CacheItem): Promise<RefreshOutcome> {
    await item.request;
    const { key, state } = item;
    const sizeBytes = await saveItem(item);
    const status = state.entry && sizeBytes === 0 ? 'storageFull' : state.status;
    return { key, status, failure: state.failure, fetchedAt: state.entry?.fetchedAt, sizeBytes };
  }

  return {
    getState: (key: ConditionsKey) => items.get(getCacheId(key))?.state ?? INITIAL_STATE,

    /** Keeps `keys` in memory, and calls `listener` when the state of one changes. */
    subscribe(keys: readonly ConditionsKey[], listener: () => void): Unsubscribe {
      const observedItems = keys.map(getItem);
      function handleChange(item: CacheItem): void {
        if (observedItems.includes(item)) listener();
      }
      for (const item of observedItems) item.observerCount += 1;
      emitter.on('change', handleChange);
      return () => {
        emitter.off('change', handleChange);
        for (const item of observedItems) item.observerCount -= 1;
      };
    },

    /** Reads the device's copies, without using the network. */
    async readStates(keys: readonly ConditionsKey[]): Promise<ConditionsState[]> {
      const loadedItems = await Promise.all(keys.map(loadItem));
      evictIdleItems();
      return loadedItems.map(({ state }) => state);
    },

    /** Publishes the device's copies, then replaces the missing and outdated ones. Never rejects. */
    async refreshKeys(
      keys: readonly ConditionsKey[],
      { isManualRetry = false }: RefreshOptions = {},
    ): Promise<RefreshOutcome[]> {
      const loadedItems = await Promise.all(keys.map(loadItem));
      startRequests(loadedItems, isManualRetry);
      const outcomes = await Promise.all(loadedItems.map(waitForOutcome));
      evictIdleItems();
      return outcomes;
    },

    /** Has no effect if the key has a copy. Resolves to whether the key's file now exists. */
    async addDocument(key: ConditionsKey, document: CacheDocument): Promise<boolean> {
      const item = await loadItem(key);
      if (!item.document) setDocument(item, document);
      return (await saveItem(item)) > 0;
    },
  };
}

/** Returns the signed-in user's cache of downloaded public data. Private to this directory. */
export const getConditionsCache = defineSessionState(createConditionsCache);
