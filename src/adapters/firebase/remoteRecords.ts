import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  where,
  writeBatch,
  type Firestore,
} from 'firebase/firestore/lite';
import { MINUTE_MS } from '@domain/durations';
import { RemoteError } from '@/services/RemoteError';
import type {
  PageQuery,
  RecordWrite,
  RemoteDocument,
  RemoteRecords,
} from '@/services/remoteRecords';
import type { FirebaseClient } from './firebaseClient';
import { sendRequest } from './sendRequest';

const TRACK_TIMEOUT_MS = 2 * MINUTE_MS;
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

async function readServerTimeMs(firestore: Firestore, uid: string): Promise<number> {
  const reference = doc(firestore, 'users', uid, 'sync', 'clock');
  await setDoc(reference, { syncedAt: serverTimestamp() });
  const syncedAt: Timestamp = (await getDoc(reference)).get('syncedAt');
  return Math.floor(syncedAt.toMillis());
}

async function readPage(
  firestore: Firestore,
  uid: string,
  { collection: collectionName, sinceMs, after, maxCount }: PageQuery,
): Promise<RemoteDocument[]> {
  const snapshot = await getDocs(
    query(
      collection(firestore, 'users', uid, collectionName),
      where('syncedAt', '>=', Timestamp.fromMillis(sinceMs)),
      orderBy('syncedAt'),
      orderBy(documentId()),
      ...(after ? [startAfter(convertToTimestamp(after.syncedAtMicros), after.id)] : []),
      limit(maxCount),
    ),
  );
  return snapshot.docs.map((document) => {
    const { syncedAt, ...data } = document.data();
    return { id: document.id, syncedAtMicros: convertToMicros(syncedAt), data };
  });
}

function writeRecords(firestore: Firestore, uid: string, writes: RecordWrite[]): Promise<void> {
  const batch = writeBatch(firestore);
  for (const write of writes) {
    const { id, ...data } = write.document;
    const reference = doc(firestore, 'users', uid, write.collection, id);
    batch.set(reference, { ...data, syncedAt: serverTimestamp() });
  }
  return batch.commit();
}

export function createRemoteRecords(client: FirebaseClient): RemoteRecords {
  const { firestore } = client;

  function sendAsUser<Result>(
    uid: string,
    operation: string,
    request: () => Promise<Result>,
    hasTracks = false,
  ): Promise<Result> {
    const sendIfSignedIn = async (signedInUid: string) => {
      if (signedInUid === uid) return request();
      throw new RemoteError('unauthenticated', `${operation}: uid ${uid} is not signed in`);
    };
    return sendRequest(client, operation, sendIfSignedIn, hasTracks ? TRACK_TIMEOUT_MS : undefined);
  }

  return {
    readServerTimeMs: (uid) =>
      sendAsUser(uid, 'readServerTimeMs', () => readServerTimeMs(firestore, uid)),
    readPage(uid, pageQuery) {
      const hasTracks = pageQuery.collection === 'tracks';
      return sendAsUser(uid, 'readPage', () => readPage(firestore, uid, pageQuery), hasTracks);
    },
    writeRecords(uid, writes) {
      const hasTracks = writes.some((write) => write.collection === 'tracks');
      return sendAsUser(uid, 'writeRecords', () => writeRecords(firestore, uid, writes), hasTracks);
    },
  };
}
