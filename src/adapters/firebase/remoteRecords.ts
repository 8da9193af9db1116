import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  increment,
  limit,
  orderBy,
  query,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { groupItems } from '@domain/arrays';
import { getDescriptor, type CollectionName } from '@domain/records/collections';
import { RemoteError } from '@/services/RemoteError';
import type {
  PageQuery,
  RecordWrite,
  RemoteDocument,
  RemoteRecords,
  SyncMarker,
} from '@/services/remoteRecords';
import type { FirebaseClient } from './firebaseClient';
import { calculateTransferTimeoutMs, sendRequest } from './sendRequest';

// A pull sizes its pages to the link, so a slow link gets no response larger than these.
const PAGE_SIZE_BYTES = 100_000;
const MAX_DOCUMENT_SIZE_BYTES = 1_000_000;

// Firestore's REST encoding names the type of each value.
const REST_EXPANSION = 2;

const MICROS_PER_SECOND = 1_000_000;
const NANOS_PER_MICRO = 1000;

// Firestore stores microseconds. A cursor rounded to milliseconds would repeat or skip documents.
function convertToMicros({ seconds, nanoseconds }: Timestamp): number {
  return seconds * MICROS_PER_SECOND + Math.floor(nanoseconds / NANOS_PER_MICRO);
}

function convertToTimestamp(micros: number): Timestamp {
  const seconds = Math.floor(micros / MICROS_PER_SECOND);
  return new Timestamp(seconds, (micros % MICROS_PER_SECOND) * NANOS_PER_MICRO);
}

/** Firestore Lite hides the time of a read, whereas a new ID token states when it was issued. */
async function readServerTimeMs({ auth }: FirebaseClient): Promise<number> {
  if (!auth.currentUser) throw new RemoteError('unauthenticated', 'auth.currentUser is null');
  const shouldForceRefresh = true;
  const { issuedAtTime } = await auth.currentUser.getIdTokenResult(shouldForceRefresh);
  return Date.parse(issuedAtTime);
}

function getMarkerReference(firestore: Firestore, uid: string) {
  return doc(firestore, 'users', uid, 'sync', 'marker');
}

async function readMarker(firestore: Firestore, uid: string): Promise<SyncMarker> {
  const snapshot = await getDoc(getMarkerReference(firestore, uid));
  const { syncedAt, ...writeCounts } = snapshot.data() ?? {};
  return { syncedAtMicros: syncedAt ? convertToMicros(syncedAt) : 0, writeCounts };
}

function buildPageConstraints({ after, maxCount }: PageQuery): QueryConstraint[] {
  const constraints = [orderBy('syncedAt'), orderBy(documentId()), limit(maxCount)];
  if (!after) return constraints;
  const syncedAt = convertToTimestamp(after.syncedAtMicros);
  return [...constraints, after.id ? startAfter(syncedAt, after.id) : startAfter(syncedAt)];
}

function writeRecords(firestore: Firestore, uid: string, writes: RecordWrite[]): Promise<void> {
  const batch = writeBatch(firestore);
  const syncedAt = serverTimestamp();
  for (const { collection: collectionName, document, baseWriteId } of writes) {
    const { id, ...data } = document;
    batch.set(doc(firestore, 'users', uid, collectionName, id), { ...data, baseWriteId, syncedAt });
  }
  const increments = Array.from(
    groupItems(writes, (write) => write.collection),
    ([collectionName, { length }]) => [collectionName, increment(length)],
  );
  const marker = { ...Object.fromEntries(increments), syncedAt };
  batch.set(getMarkerReference(firestore, uid), marker, { merge: true });
  return batch.commit();
}

export function createRemoteRecords(client: FirebaseClient): RemoteRecords {
  const { firestore } = client;

  function sendAsUser<Result>(
    uid: string,
    operation: string,
    request: () => Promise<Result>,
    sizeBytes = 0,
  ): Promise<Result> {
    const sendIfSignedIn = async (signedInUid: string) => {
      if (signedInUid === uid) return request();
      throw new RemoteError('unauthenticated', `${operation}: uid ${uid} is not signed in`);
    };
    return sendRequest(client, operation, sendIfSignedIn, calculateTransferTimeoutMs(sizeBytes));
  }

  function queryRecords(
    uid: string,
    collectionName: CollectionName,
    constraints: QueryConstraint[],
  ): Promise<RemoteDocument[]> {
    async function runQuery(): Promise<RemoteDocument[]> {
      const records = collection(firestore, 'users', uid, collectionName);
      return (await getDocs(query(records, ...constraints))).docs.map((document) => {
        const { syncedAt, baseWriteId, ...data } = document.data();
        return { id: document.id, syncedAtMicros: convertToMicros(syncedAt), data };
      });
    }

    const { largeField } = getDescriptor(collectionName);
    const sizeBytes = largeField ? MAX_DOCUMENT_SIZE_BYTES : PAGE_SIZE_BYTES;
    return sendAsUser(uid, `Query ${collectionName}`, runQuery, sizeBytes);
  }

  return {
    readServerTimeMs: (uid) => sendAsUser(uid, 'readServerTimeMs', () => readServerTimeMs(client)),
    readMarker: (uid) => sendAsUser(uid, 'readMarker', () => readMarker(firestore, uid)),
    readPage: (uid, pageQuery) =>
      queryRecords(uid, pageQuery.collection, buildPageConstraints(pageQuery)),
    readRecords: (uid, collectionName, ids) =>
      queryRecords(uid, collectionName, [where(documentId(), 'in', ids)]),
    writeRecords(uid, writes) {
      const sizeBytes = JSON.stringify(writes).length * REST_EXPANSION;
      return sendAsUser(uid, 'writeRecords', () => writeRecords(firestore, uid, writes), sizeBytes);
    },
  };
}
