import type { CollectionName } from '@domain/records/collections';
import type { RecordDocument } from '@domain/records/documents';

/** The position of a document in the order `(syncedAt, id)`. */
export type PageCursor = { syncedAtMicros: number; id: string };

export type PageQuery = {
  collection: CollectionName;
  /** Inclusive lower bound of `syncedAt`. */
  sinceMs: number;
  after?: PageCursor;
  maxCount: number;
};

/** `data` is not validated: a newer release may have written it. It excludes `syncedAt`. */
export type RemoteDocument = PageCursor & { data: Record<string, unknown> };

export type RecordWrite = { collection: CollectionName; document: RecordDocument };

/** The server's records. Each method rejects as `unauthenticated` unless `uid` is signed in. */
export type RemoteRecords = {
  readServerTimeMs(uid: string): Promise<number>;
  readPage(uid: string, query: PageQuery): Promise<RemoteDocument[]>;
  /** Applies all of `writes` or none. A stale or invalid write rejects as `rejected`. */
  writeRecords(uid: string, writes: RecordWrite[]): Promise<void>;
};
