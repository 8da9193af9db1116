import type { CollectionName } from '@domain/records/collections';
import { compareVersions, isValidDocument, type RecordDocument } from '@domain/records/documents';
import { RemoteError } from '@/services/RemoteError';
import type { PageCursor, RecordWrite, RemoteRecords } from '@/services/remoteRecords';

// Serialized, so that devices never share an object.
type ServerRow = PageCursor & { json: string };

type MemoryRecordServer = RemoteRecords & {
  /** Includes tombstones. */
  getDocuments(uid: string, collection: CollectionName): RecordDocument[];
  /** Stores `write` without validation, as an administrator or a newer release could. */
  putDocument(uid: string, write: RecordWrite): void;
  /** Writes to the records with these ids are rejected. */
  rejectedIds: Set<string>;
};

function compareCursors(first: PageCursor, second: PageCursor): number {
  const idOrder = Number(first.id > second.id) - Number(first.id < second.id);
  return first.syncedAtMicros - second.syncedAtMicros || idOrder;
}

/** Applies the version and schema checks of firestore.rules. Several devices can share it. */
export function createMemoryRecordServer(getTimeMs = () => Date.now()): MemoryRecordServer {
  const tables = new Map<string, Map<string, ServerRow>>();
  const rejectedIds = new Set<string>();

  function getTable(uid: string, collection: CollectionName): Map<string, ServerRow> {
    const path = `${uid}/${collection}`;
    const table = tables.get(path) ?? new Map<string, ServerRow>();
    tables.set(path, table);
    return table;
  }

  function isAllowed(uid: string, { collection, document }: RecordWrite): boolean {
    const stored = getTable(uid, collection).get(document.id);
    return (
      !rejectedIds.has(document.id) &&
      document.userId === uid &&
      isValidDocument(collection, document) &&
      (!stored || compareVersions(document, JSON.parse(stored.json)) >= 0)
    );
  }

  function putDocument(uid: string, { collection, document: { id, ...data } }: RecordWrite): void {
    const row = { id, syncedAtMicros: getTimeMs() * 1000, json: JSON.stringify(data) };
    getTable(uid, collection).set(id, row);
  }

  return {
    rejectedIds,
    putDocument,
    getDocuments: (uid, collection) =>
      [...getTable(uid, collection).values()].map(({ id, json }) => ({ ...JSON.parse(json), id })),
    readServerTimeMs: async () => getTimeMs(),
    readPage: async (uid, { collection, sinceMs, after, maxCount }) =>
      [...getTable(uid, collection).values()]
        .filter((row) => row.syncedAtMicros >= sinceMs * 1000)
        .filter((row) => !after || compareCursors(row, after) > 0)
        .sort(compareCursors)
        .slice(0, maxCount)
        .map(({ json, ...cursor }) => ({ ...cursor, data: JSON.parse(json) })),
    async writeRecords(uid, writes) {
      const denied = writes.find((write) => !isAllowed(uid, write));
      if (denied) {
        throw new RemoteError('rejected', `${denied.collection}/${denied.document.id} was denied`);
      }
      for (const write of writes) putDocument(uid, write);
    },
  };
}
