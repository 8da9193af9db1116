import { COLLECTION_NAMES, getDescriptor, type CollectionName } from '@domain/records/collections';
import type { RecordDocument } from '@domain/records/documents';
import {
  getChildCollections,
  getParentReference,
  type RecordReference,
} from '@domain/records/relations';

/** A record with its state on this device. */
export type RecordEntry = Readonly<{
  /** `pending` entries are the upload queue. An `unreadable` one failed validation when pulled. */
  state: 'pending' | 'synced' | 'unreadable';
  /** Omits the collection's large field. */
  document: RecordDocument;
  /** The server's version that a pending `document` was made from, if any. */
  base?: RecordDocument;
  /** Set for a pending edit of release 1.0. The edit times up to this one are assumptions. */
  format1UpdatedAt?: number;
  /** That of the file with the large field. */
  checksum?: number;
}>;

/** The entries that share one storage value of `textLength` characters. */
export type RecordPage = { ids: string[]; textLength: number };

export type RecordTable = {
  readonly entries: Map<string, RecordEntry>;
  /** The documents of `entries` that are neither tombstones nor unreadable. */
  readonly documents: Map<string, RecordDocument>;
  /** Those of `entries` that are pending or unreadable. */
  readonly unsyncedEntries: Map<string, RecordEntry>;
  /** The ids of the synchronized tombstones that an undo wrote. */
  readonly undoneIds: Set<string>;
  readonly pages: RecordPage[];
  /** The cached result of `getLiveDocuments`. */
  liveDocuments?: readonly RecordDocument[];
};

export type RecordTables = Record<CollectionName, RecordTable>;

export function createRecordTables(): RecordTables {
  const createTable = (): RecordTable => ({
    entries: new Map(),
    documents: new Map(),
    unsyncedEntries: new Map(),
    undoneIds: new Set(),
    pages: [],
  });
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, createTable()])) as RecordTables;
}

export function setEntry(table: RecordTable, entry: RecordEntry): void {
  const { state, document } = entry;
  table.entries.set(document.id, entry);
  if (document.deleted || state === 'unreadable') table.documents.delete(document.id);
  else table.documents.set(document.id, document);
  if (state === 'synced') table.unsyncedEntries.delete(document.id);
  else table.unsyncedEntries.set(document.id, entry);
  if (state === 'synced' && document.deleted && document.actionId) table.undoneIds.add(document.id);
  else table.undoneIds.delete(document.id);
}

function hasDeletedAncestor(
  tables: RecordTables,
  collection: CollectionName,
  document: RecordDocument,
): boolean {
  const parent = getParentReference(collection, document);
  return parent !== undefined && isDeleted(tables, parent);
}

export function isDeleted(tables: RecordTables, { collection, id }: RecordReference): boolean {
  const document = tables[collection].entries.get(id)?.document;
  if (!document) return false;
  return document.deleted || hasDeletedAncestor(tables, collection, document);
}

function getDocuments(tables: RecordTables, collection: CollectionName): RecordDocument[] {
  return Array.from(tables[collection].documents.values());
}

export function getLiveDocument(
  tables: RecordTables,
  { collection, id }: RecordReference,
): RecordDocument | undefined {
  const document = tables[collection].documents.get(id);
  return document && !hasDeletedAncestor(tables, collection, document) ? document : undefined;
}

export function getLiveDocuments(
  tables: RecordTables,
  collection: CollectionName,
): readonly RecordDocument[] {
  const table = tables[collection];
  if (!table.liveDocuments) {
    const documents = getDocuments(tables, collection);
    table.liveDocuments = getDescriptor(collection).parents
      ? documents.filter((document) => !hasDeletedAncestor(tables, collection, document))
      : documents;
  }
  return table.liveDocuments;
}

export function findOrphans(tables: RecordTables, collection: CollectionName): RecordDocument[] {
  if (getLiveDocuments(tables, collection).length === tables[collection].documents.size) return [];
  return getDocuments(tables, collection).filter((document) =>
    hasDeletedAncestor(tables, collection, document),
  );
}

/** Returns the descendants of the records `ids` that are not tombstones. */
export function findDescendants(
  tables: RecordTables,
  collection: CollectionName,
  ids: readonly string[],
): RecordReference[] {
  const parentIds = new Set(ids);
  return getChildCollections(collection).flatMap((childCollection) => {
    const childIds = getDocuments(tables, childCollection)
      .filter((document) => {
        const parent = getParentReference(childCollection, document);
        return parent?.collection === collection && parentIds.has(parent.id);
      })
      .map(({ id }) => id);
    return [
      ...childIds.map((id) => ({ collection: childCollection, id })),
      ...findDescendants(tables, childCollection, childIds),
    ];
  });
}

export function findUnsyncedEntries(tables: RecordTables) {
  return COLLECTION_NAMES.flatMap((collection) =>
    Array.from(tables[collection].unsyncedEntries.values(), (entry) => ({ collection, entry })),
  );
}

/** Returns the upload queue, in pull order. */
export function findPendingEntries(tables: RecordTables) {
  return findUnsyncedEntries(tables).filter(({ entry }) => entry.state === 'pending');
}
