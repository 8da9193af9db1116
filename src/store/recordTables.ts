import { COLLECTION_NAMES, type CollectionName } from '@domain/records/collections';
import type { RecordDocument } from '@domain/records/documents';
import {
  getChildCollections,
  getParentReference,
  type RecordReference,
} from '@domain/records/relations';
import type { RecordEntry } from './recordEntry';

type RecordTable = {
  readonly entries: Map<string, RecordEntry>;
  /** The cached result of `getLiveDocuments`. */
  liveDocuments?: readonly RecordDocument[];
};

export type RecordTables = Record<CollectionName, RecordTable>;

export function createRecordTables(): RecordTables {
  const tables = COLLECTION_NAMES.map((name) => [name, { entries: new Map() }]);
  return Object.fromEntries(tables) as RecordTables;
}

export function hasDeletedAncestor(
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

export function hasContent(entry: RecordEntry): boolean {
  return entry.state !== 'unreadable' && !entry.document.deleted;
}

function isLive(tables: RecordTables, collection: CollectionName, entry: RecordEntry): boolean {
  return hasContent(entry) && !hasDeletedAncestor(tables, collection, entry.document);
}

export function findDocuments(
  tables: RecordTables,
  collection: CollectionName,
  predicate: (entry: RecordEntry) => boolean,
): RecordDocument[] {
  return [...tables[collection].entries.values()].filter(predicate).map((entry) => entry.document);
}

export function getLiveDocument(
  tables: RecordTables,
  { collection, id }: RecordReference,
): RecordDocument | undefined {
  const entry = tables[collection].entries.get(id);
  return entry && isLive(tables, collection, entry) ? entry.document : undefined;
}

export function getLiveDocuments(
  tables: RecordTables,
  collection: CollectionName,
): readonly RecordDocument[] {
  return (tables[collection].liveDocuments ??= findDocuments(tables, collection, (entry) =>
    isLive(tables, collection, entry),
  ));
}

/** Returns the descendants of the records `ids` that are not tombstones. */
export function findDescendants(
  tables: RecordTables,
  collection: CollectionName,
  ids: readonly string[],
): { collection: CollectionName; document: RecordDocument }[] {
  const parentIds = new Set(ids);
  return getChildCollections(collection).flatMap((childCollection) => {
    const children = findDocuments(tables, childCollection, ({ document }) => {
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

export function findPendingRecords(tables: RecordTables): RecordReference[] {
  return COLLECTION_NAMES.flatMap((collection) =>
    findDocuments(tables, collection, ({ state }) => state === 'pending').map(({ id }) => ({
      collection,
      id,
    })),
  );
}
