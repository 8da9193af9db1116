import {
  Timestamp,
  type DocumentReference,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import { MINUTE_MS } from '@domain/durations';
import { observationSchema, REMINDER_COLLECTIONS } from '@domain/maintenance/serviceReminders';
import type { CollectionName } from '@domain/records/collections';
import { writeIfUnchanged } from '../writeIfUnchanged';

const COLLECTION_NAME = 'serviceReminders';

/** Exceeds the function's timeout, so a lease expires only after its run has ended. */
export const LEASE_DURATION_MS = 6 * MINUTE_MS;

/** The `checkAt` of a user whose records have changed since their last check started. */
const CHANGED_CHECK_AT = 0;

/** The push of one item on one engine. `isComplete` ends it, also for devices added later. */
const deliverySchema = z.object({
  itemId: z.string(),
  observation: observationSchema,
  remindedTokens: z.array(z.string()),
  isComplete: z.boolean(),
});

export type Delivery = z.infer<typeof deliverySchema>;

const stateSchema = z.object({
  leaseExpiresAt: z.number().default(0),
  deliveries: z.array(deliverySchema).default([]),
});

/** `checkAt` is null if only a change of the user's records can cause another push. */
export type CheckResult = { deliveries: Delivery[]; checkAt: number | null };

export async function enqueueUser(firestore: Firestore, userId: string): Promise<void> {
  const stateRef = firestore.collection(COLLECTION_NAME).doc(userId);
  await stateRef.set({ userId, checkAt: CHANGED_CHECK_AT }, { merge: true });
}

/** Returns the state of each user who needs a check. The document id is the user id. */
export async function readDueStates(firestore: Firestore, nowMs: number) {
  const { docs } = await firestore.collection(COLLECTION_NAME).where('checkAt', '<=', nowMs).get();
  return docs;
}

/** Resolves to the user's deliveries, or to null if another run holds the lease. */
export async function acquireLease(
  state: QueryDocumentSnapshot,
  nowMs: number,
): Promise<Delivery[] | null> {
  const stored = stateSchema.parse(state.data());
  if (stored.leaseExpiresAt > nowMs) return null;
  // If this run fails, `checkAt` makes the user due again when the lease expires.
  const leaseExpiresAt = nowMs + LEASE_DURATION_MS;
  const isAcquired = await writeIfUnchanged(state, { leaseExpiresAt, checkAt: leaseExpiresAt });
  return isAcquired ? stored.deliveries : null;
}

export function releaseLease(stateRef: DocumentReference, result: CheckResult): Promise<void> {
  return stateRef.firestore.runTransaction(async (transaction) => {
    const state = await transaction.get(stateRef);
    // Account deletion removed the document during the check.
    if (!state.exists) return;

    const checkAt = state.get('checkAt') === CHANGED_CHECK_AT ? CHANGED_CHECK_AT : result.checkAt;
    if (checkAt === null && result.deliveries.length === 0) transaction.delete(stateRef);
    else transaction.update(stateRef, { ...result, checkAt, leaseExpiresAt: 0 });
  });
}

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
  await Promise.all(
    REMINDER_COLLECTIONS.map((collection) => scanCollection(firestore, collection, sinceMs)),
  );
  // `readTime` comes from the same clock as `syncedAt`.
  await lastRun.ref.set({ watermarkMs: lastRun.readTime.toMillis() - SCAN_OVERLAP_MS });
}
