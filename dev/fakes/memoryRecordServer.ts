import type { CollectionName } from '@domain/records/collections';
import { areValuesEqual, isValidDocument, type RecordDocument } from '@domain/records/documents';
import { RemoteError } from '@/services/RemoteError';
import type {
  PageCursor,
  RecordWrite,
  RemoteDocument,
  RemoteRecords,
  SyncMarker,
} from '@/services/remoteRecords';

// Serialized, so that devices never share an object.
type ServerRow = Required<PageCursor> & { json: string };

type MemoryRecordServer = RemoteRecords & {
  /** Includes tombstones. */
  getDocuments(uid: string, collection: CollectionName): RecordDocument[];
  /** Stores `write` without validation, as a newer release could. */
  putDocument(uid: string, write: RecordWrite): void;
  putMarker(uid: string, marker: SyncMarker): void;
  /** Release 1.0 wrote no marker. */
  removeMarker(uid: string): void;
  /** Writes to the records with these ids are rejected. */
  rejectedIds: Set<string>;
  /** The document reads and writes that Firestore would bill, without those of the rules. */
  usage: { readCount: number; writeCount: number };
};

function isAfterCursor(row: ServerRow, { syncedAtMicros, id }: PageCursor): boolean {
  if (row.syncedAtMicros !== syncedAtMicros) return row.syncedAtMicros > syncedAtMicros;
  return id !== undefined && row.id > id;
}

/** Applies the version and schema checks of firestore.rules. Several devices can share it. */
export function createMemoryRecordServer(getTimeMs = () => Date.now()): MemoryRecordServer {
  const tables = new Map<string, Map<string, ServerRow>>();
  const markers = new Map<string, SyncMarker>();
  const rejectedIds = new Set<string>();
  const usage = { readCount: 0, writeCount: 0 };

  function getTable(uid: string, collection: CollectionName): Map<string, ServerRow> {
    const path = `${uid}/${collection}`;
    const table = tables.get(path) ?? new Map<string, ServerRow>();
    tables.set(path, table);
    return table;
  }

  function getMarker(uid: string): SyncMarker {
    return markers.get(uid) ?? { syncedAtMicros: 0, writeCounts: {} };
  }

  function isAllowed(uid: string, { collection, document, baseWriteId }: RecordWrite): boolean {
    const { id, ...data } = document;
    const row = getTable(uid, collection).get(id);
    const stored = row && JSON.parse(row.json);
    return (
      !rejectedIds.has(id) &&
      document.userId === uid &&
      isValidDocument(collection, document) &&
      (!stored || stored.writeId === baseWriteId || areValuesEqual(stored, data))
    );
  }

  function commitBatch(uid: string, writes: RecordWrite[]): void {
    const marker = getMarker(uid);
    const syncedAtMicros = Math.max(Math.floor(getTimeMs() * 1000), marker.syncedAtMicros + 1);
    const writeCounts = { ...marker.writeCounts };
    for (const { collection, document } of writes) {
      const { id, ...data } = document;
      getTable(uid, collection).set(id, { id, syncedAtMicros, json: JSON.stringify(data) });
      writeCounts[collection] = (writeCounts[collection] ?? 0) + 1;
    }
    markers.set(uid, { syncedAtMicros, writeCounts });
  }

  function readRows(rows: ServerRow[]): RemoteDocument[] {
    usage.readCount += Math.max(rows.length, 1);
    return rows.map(({ json, ...cursor }) => ({ ...cursor, data: JSON.parse(json) }));
  }

  return {
    rejectedIds,
    usage,
    putDocument: (uid, write) => commitBatch(uid, [write]),
    putMarker: (uid, marker) => void markers.set(uid, marker),
    removeMarker: (uid) => void markers.delete(uid),
    getDocuments: (uid, collection) =>
      [...getTable(uid, collection).values()].map(({ id, json }) => ({ ...JSON.parse(json), id })),
    readServerTimeMs: async () => getTimeMs(),
    async readMarker(uid) {
      usage.readCount += 1;
      return getMarker(uid);
    },
    readPage: async (uid, { collection, after, maxCount }) =>
      readRows(
        [...getTable(uid, collection).values()]
          .filter((row) => !after || isAfterCursor(row, after))
          .sort((first, second) => (isAfterCursor(first, second) ? 1 : -1))
          .slice(0, maxCount),
      ),
    readRecords: async (uid, collection, ids) =>
      readRows(ids.flatMap((id) => getTable(uid, collection).get(id) ?? [])),
    async writeRecords(uid, writes) {
      const denied = writes.find((write) => !isAllowed(uid, write));
      if (denied) {
        throw new RemoteError('rejected', `${denied.collection}/${denied.document.id} was denied`);
      }
      commitBatch(uid, writes);
      usage.writeCount += writes.length + 1;
    },
  };
}
