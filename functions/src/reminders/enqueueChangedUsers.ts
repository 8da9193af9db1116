import { Timestamp, type Firestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { MINUTE_MS } from '@domain/durations';
import { REMINDER_COLLECTIONS } from '@domain/maintenance/serviceReminders';
import type { CollectionName } from '@domain/records/collections';
import { enqueueUser } from './reminderQueue';

// A write can become visible after writes with a later `syncedAt`, so scans overlap.
const SCAN_OVERLAP_MS = 5 * MINUTE_MS;
const PAGE_SIZE = 500;

async function scanCollection(
  firestore: Firestore,
  collection: CollectionName,
  sinceMs: number,
): Promise<void> {
  const query = firestore
    .collectionGroup(collection)
    .where('syncedAt', '>=', Timestamp.fromMillis(sinceMs))
    .orderBy('syncedAt')
    .select('userId', 'syncedAt')
    .limit(PAGE_SIZE);

  let cursor: QueryDocumentSnapshot | undefined;
  do {
    const { docs } = await (cursor ? query.startAfter(cursor) : query).get();
    const userIds = new Set<string>(docs.map((document) => document.get('userId')));
    await Promise.all([...userIds].map((userId) => enqueueUser(firestore, userId)));
    cursor = docs[PAGE_SIZE - 1];
  } while (cursor);
}

/** Queues a check of each user who has synchronized a relevant record since the previous scan. */
export async function enqueueChangedUsers(firestore: Firestore): Promise<void> {
  const lastRun = await firestore.doc('reminderRuns/latest').get();
  const sinceMs: number = lastRun.get('watermarkMs') ?? 0;
  for (const collection of REMINDER_COLLECTIONS)
    await scanCollection(firestore, collection, sinceMs);
  // `readTime` comes from the same clock as `syncedAt`.
  await lastRun.ref.set({ watermarkMs: lastRun.readTime.toMillis() - SCAN_OVERLAP_MS });
}
