import { getDescriptor, type CollectionName } from '@domain/records/collections';
import type { RecordDocument } from '@domain/records/documents';
import { getDescendantCollections, type RecordReference } from '@domain/records/relations';
import type { AppStore } from './appStore';
import { throwStorageError } from './errors';
import { emitEvent } from './events';
import { encodeLargeField, removeLargeFieldFile, writeLargeFieldFile } from './largeFieldFiles';
import { storeEntries } from './recordPages';
import { isDeleted, setEntry, type RecordEntry } from './recordTables';
import type { SessionScope } from './sessionScope';
import { countEntries } from './sync/syncStatus';

/** If `document` omits the collection's large field, the record keeps its stored value. */
export type RecordChange = Omit<RecordEntry, 'checksum'> & { collection: CollectionName };

type PreparedChange = RecordReference & {
  entry: RecordEntry;
  previous: RecordEntry | undefined;
  /** The content of the file with the large field, if the change has a value for it. */
  fileBytes?: Uint8Array;
};

function prepareChange({ tables }: SessionScope, change: RecordChange): PreparedChange {
  const { collection, document, ...syncState } = change;
  const { id } = document;
  const { largeField } = getDescriptor(collection);
  const previous = tables[collection].entries.get(id);
  if (!largeField || typeof document[largeField] !== 'string') {
    const checksum = document.deleted ? undefined : previous?.checksum;
    return { collection, id, previous, entry: { ...syncState, document, checksum } };
  }
  const { [largeField]: value, ...otherFields } = document;
  const { bytes, checksum } = encodeLargeField(value as string);
  const entry = { ...syncState, document: otherFields as RecordDocument, checksum };
  return { collection, id, previous, entry, fileBytes: bytes };
}

async function storeChanges(
  { services }: AppStore,
  scope: SessionScope,
  changes: PreparedChange[],
): Promise<void> {
  for (const { collection, id, entry, fileBytes } of changes) {
    if (!fileBytes) continue;
    const file = { uid: scope.uid, collection, id, checksum: entry.checksum };
    await writeLargeFieldFile(services, file, fileBytes).catch(throwStorageError);
  }
  await storeEntries(services, scope, changes);
}

function publishChanges(
  store: AppStore,
  { tables }: SessionScope,
  changes: PreparedChange[],
): void {
  const changedCollections = new Set<CollectionName>();
  for (const change of changes) {
    const { collection, entry, previous } = change;
    const wasDeleted = isDeleted(tables, change);
    setEntry(tables[collection], entry);
    if (entry.document !== previous?.document) changedCollections.add(collection);
    if (isDeleted(tables, change) !== wasDeleted) {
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

/** Removes the replaced files after a commit, and the new files after a failed one. */
async function removeUnusedFiles(
  { services }: AppStore,
  { uid, tables }: SessionScope,
  changes: PreparedChange[],
): Promise<void> {
  for (const { collection, id, entry, previous } of changes) {
    if (entry.checksum === previous?.checksum) continue;
    const isCommitted = tables[collection].entries.get(id) === entry;
    const checksum = isCommitted ? previous?.checksum : entry.checksum;
    if (checksum === undefined) continue;
    await removeLargeFieldFile(services, { uid, collection, id, checksum });
  }
}

/** Writes `changes` to storage, then to memory. Must run inside the storage queue. */
export async function commitChanges(
  store: AppStore,
  scope: SessionScope,
  changes: RecordChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const preparedChanges = changes.map((change) => prepareChange(scope, change));
  try {
    await storeChanges(store, scope, preparedChanges);
    publishChanges(store, scope, preparedChanges);
  } finally {
    await removeUnusedFiles(store, scope, preparedChanges);
  }
}
