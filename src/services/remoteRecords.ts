import type { CollectionName } from '@domain/records/collections';
import type { RecordDocument } from '@domain/records/documents';

/** A position in the order `(syncedAt, id)`. Without `id`, it follows every document of that time. */
export type PageCursor = { syncedAtMicros: number; id?: string };

export type PageQuery = { collection: CollectionName; after?: PageCursor; maxCount: number };

/** `data` is not validated: a newer release may have written it. It excludes `syncedAt`. */
export type RemoteDocument = Required<PageCursor> & { data: Record<string, unknown> };

export type RecordWrite = {
  collection: CollectionName;
  document: RecordDocument;
  /** The `writeId` of the server's version that `document` was made from, if any. */
  baseWriteId?: string;
};

/** Summarizes an account's writes. An account with no marker has a time of 0 and no counts. */
export type SyncMarker = {
  /** The `syncedAt` of the latest batch. Every later batch has a greater one. */
  syncedAtMicros: number;
  writeCounts: Partial<Record<CollectionName, number>>;
};

/** The server's records. Each method rejects as `unauthenticated` unless `uid` is signed in. */
export type RemoteRecords = {
  /** Reads and writes no document. */
  readServerTimeMs(uid: string): Promise<number>;
  readMarker(uid: string): Promise<SyncMarker>;
  readPage(uid: string, query: PageQuery): Promise<RemoteDocument[]>;
  /** Omits the ids that the server lacks. Takes at most 30 ids. */
  readRecords(uid: string, collection: CollectionName, ids: string[]): Promise<RemoteDocument[]>;
  /**
   * Applies all of `writes` and updates the marker, or does neither. Rejects as `rejected` if a
   * write is invalid or its `baseWriteId` is not that of the stored version.
   */
  writeRecords(uid: string, writes: RecordWrite[]): Promise<void>;
};
