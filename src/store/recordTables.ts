import { COLLECTION_NAMES, type CollectionName } from '@domain/records/collections';
import type { RecordDocument } from '@domain/records/documents';
import {
  getChildCollections,
  getParentReference,
  hasParentCollection,
  type RecordReference,
} from '@domain/records/relations';
import type { RecordEntry } from './recordEntry';

type RecordTable = {
  readonly entries: Map<string, RecordEntry>;
  /** The documents of `entries` that are neither tombstones nor unreadable. */
  readonly documents: Map<string, RecordDocument>;
  /** The cached result of `getLiveDocuments`. */
  liveDocuments?: readonly RecordDocument[];
};

export type RecordTables = Record<CollectionName, RecordTable>;

export function createRecordTables(): RecordTables {
  const tables = COLLECTION_NAMES.map((name) => [
    name,
    { entries: new Map(), documents: new Map() },
  ]);
  return Object.fromEntries(tables) as RecordTables;
}

export function setEntry({ entries, documents }: RecordTable, entry: RecordEntry): void {
  const { state, document } = entry;
  entries.set(document.id, entry);
  if (document.deleted || state === 'unreadable') documents.delete(document.id);
  else documents.set(document.id, document);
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
    table.liveDocuments = hasParentCollection(collection)
      ? documents.filter((document) => !hasDeletedAncestor(tables, collection, document))
      : documents;
  }
  return table.liveDocuments;
}

export function findOrphans(tables: RecordTables, collection: CollectionName): RecordDocument[] {
  return getDocuments(tables, collection).filter((document) =>
    hasDeletedAncestor(tables, collection, document),
  );
}

/** Returns the descendants of the records `ids` that are not tombstones. */
export function findDescendants(
  tables: RecordTables,
  collection: CollectionName,
  ids: readonly string[],
): { collection: CollectionName; document: RecordDocument }[] {
  const parentIds = new Set(ids);
  return getChildCollections(collection).flatMap((childCollection) => {
    const children = getDocuments(tables, childCollection).filter((document) => {
      const parent = getParentReference(childCollection, document);
      return parent?.collection === collection && parentIds.has(parent.id);
    });
    const childIds = children.map(({ id }) => id);
    return [
      ...children.map((document) => ({ collection: childCollection, document })),
      ...findDescendants(tables, childCollection, childIds),
    ];
  });
}

export function findUnsyncedEntries(tables: RecordTables) {
  return COLLECTION_NAMES.flatMap((collection) =>
    Array.from(tables[collection].entries.values())
      .filter(({ state }) => state !== 'synced')
      .map((entry) => ({ collection, entry })),
  );
}

export function findPendingRecords(tables: RecordTables): RecordReference[] {
  return findUnsyncedEntries(tables)
    .filter(({ entry }) => entry.state === 'pending')
    .map(({ collection, entry }) => ({ collection, id: entry.document.id }));
}
