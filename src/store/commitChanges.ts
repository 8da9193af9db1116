import type { CollectionName } from '@domain/records/collections';
import type { RecordDocument } from '@domain/records/documents';
import { getDescendantCollections } from '@domain/records/relations';
import type { AppStore } from './appStore';
import { StorageError } from './errors';
import { emitEvent } from './events';
import { serializeEntry, type RecordEntry } from './recordEntry';
import { isDeleted, setEntry } from './recordTables';
import { type SessionScope } from './sessionScope';
import { getRecordPrefix, getTrackPointsKey } from './storageKeys';
import { countEntries } from './sync/syncStatus';

export type RecordChange = RecordEntry & { collection: CollectionName };

type PreparedChange = {
  collection: CollectionName;
  key: string;
  entry: RecordEntry;
  previous: RecordEntry | undefined;
  /** The key and value of a track's `encodedPoints`, which `entry` omits. */
  pointsItem?: [string, string];
};

function prepareChange({ uid, tables }: SessionScope, change: RecordChange): PreparedChange {
  const { collection, state, document } = change;
  const key = getRecordPrefix(uid, collection) + document.id;
  const previous = tables[collection].entries.get(document.id);
  if (collection !== 'tracks' || typeof document.encodedPoints !== 'string') {
    return { collection, key, previous, entry: { state, document } };
  }
  const { encodedPoints, ...track } = document;
  const pointsItem: [string, string] = [getTrackPointsKey(uid, document), encodedPoints];
  return {
    collection,
    key,
    previous,
    pointsItem,
    entry: { state, document: track as RecordDocument },
  };
}

/** `multiSet` is not atomic on iOS: part of a failed save would appear after the next launch. */
async function rollBackChanges(store: AppStore, changes: PreparedChange[]): Promise<void> {
  const { storage, logger } = store.services;
  try {
    for (const { key, entry, previous, pointsItem } of changes) {
      if ((await storage.getItem(key)) === serializeEntry(entry)) {
        await (previous ? storage.setItem(key, serializeEntry(previous)) : storage.removeItem(key));
      }
      if (pointsItem) await storage.removeItem(pointsItem[0]);
    }
  } catch (error) {
    logger.logError('Roll back a failed save', error);
  }
}

async function storeChanges(store: AppStore, changes: PreparedChange[]): Promise<void> {
  const { storage } = store.services;
  try {
    for (const { pointsItem } of changes) {
      if (pointsItem) await storage.setItem(...pointsItem);
    }
    await storage.multiSet(changes.map(({ key, entry }) => [key, serializeEntry(entry)]));
  } catch (error) {
    await rollBackChanges(store, changes);
    throw new StorageError(error);
  }
}

async function removeReplacedPoints(
  store: AppStore,
  uid: string,
  changes: PreparedChange[],
): Promise<void> {
  const { storage, logger } = store.services;
  const keys = changes.flatMap(({ collection, entry, previous }) =>
    collection === 'tracks' && previous && previous.document.writeId !== entry.document.writeId
      ? [getTrackPointsKey(uid, previous.document)]
      : [],
  );
  if (keys.length === 0) return;
  await storage.multiRemove(keys).catch((error) => logger.logError('Remove track points', error));
}

function publishChanges(
  store: AppStore,
  { tables }: SessionScope,
  changes: PreparedChange[],
): void {
  const changedCollections = new Set<CollectionName>();
  for (const { collection, entry, previous } of changes) {
    const reference = { collection, id: entry.document.id };
    const wasDeleted = isDeleted(tables, reference);
    setEntry(tables[collection], entry);
    if (entry.document !== previous?.document) changedCollections.add(collection);
    if (isDeleted(tables, reference) !== wasDeleted) {
      getDescendantCollections(collection).forEach((name) => changedCollections.add(name));
    }
  }

  const added = countEntries(changes);
  const removed = countEntries(
    changes.map(({ collection, previous }) => ({ collection, entry: previous })),
  );
  store.syncStatus.pendingCount += added.pendingCount - removed.pendingCount;
  store.syncStatus.pendingEditCount += added.pendingEditCount - removed.pendingEditCount;
  store.syncStatus.unreadableCount += added.unreadableCount - removed.unreadableCount;

  for (const collection of changedCollections) tables[collection].liveDocuments = undefined;
  for (const collection of changedCollections) emitEvent(store, collection);
}

/** Writes `changes` to storage, then to memory. Must run inside the storage queue. */
export async function commitChanges(
  store: AppStore,
  scope: SessionScope,
  changes: RecordChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const preparedChanges = changes.map((change) => prepareChange(scope, change));
  await storeChanges(store, preparedChanges);
  publishChanges(store, scope, preparedChanges);
  await removeReplacedPoints(store, scope.uid, preparedChanges);
}
