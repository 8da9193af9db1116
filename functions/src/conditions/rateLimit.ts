import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { MINUTE_MS } from '@domain/durations';
import { writeIfUnchanged } from '../writeIfUnchanged';
import type { StoreDependencies } from './cacheStore';

const RATE_WINDOW_MS = MINUTE_MS;
export const MAX_COST_PER_WINDOW = 12_000;

export const COST_PER_KEY = 1;

/** Added for each key that the server has to fetch from its provider. */
export const COST_PER_FETCH = 20;

/** `expiresAt` is the end of the window and has a TTL policy. */
type Usage = { cost: number; expiresAt: Timestamp };

/** Adds `cost` to the user's current window. Throws `resource-exhausted` if the window is full. */
export async function consumeQuota(
  { firestore, getTimeMs }: StoreDependencies,
  uid: string,
  cost: number,
): Promise<void> {
  const snapshot = await firestore.collection('rateLimits').doc(uid).get();
  const usage = snapshot.data() as Usage | undefined;
  const nowMs = getTimeMs();
  if (!usage || usage.expiresAt.toMillis() <= nowMs) {
    const expiresAt = Timestamp.fromMillis(nowMs + RATE_WINDOW_MS);
    if (await writeIfUnchanged(snapshot, { cost, expiresAt })) return;
  } else if (usage.cost + cost > MAX_COST_PER_WINDOW) {
    const message = `Request cost exceeds ${MAX_COST_PER_WINDOW} per ${RATE_WINDOW_MS} ms`;
    throw new HttpsError('resource-exhausted', message);
  }
  // An increment, unlike a transaction, does not serialize one user's parallel calls.
  await snapshot.ref.update({ cost: FieldValue.increment(cost) });
}
