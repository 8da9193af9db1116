import * as logger from 'firebase-functions/logger';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { HttpsError, onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { splitIntoChunks } from '@domain/arrays';
import { acquireLease, enqueueChangedUsers, readDueStates, releaseLease } from './reminderQueue';
import { skipReassignedTokens, type PushGateway } from './pushGateway';
import { pushOverdueItems } from './pushOverdueItems';
import { readUserRecords } from './readUserRecords';

type ReminderDependencies = {
  firestore: Firestore;
  /** Null in a deployment with no `PUSH_WEBHOOK_URL`. */
  pushGateway: PushGateway | null;
  getTimeMs(): number;
};

const CONCURRENT_USER_COUNT = 20;

async function checkUser(
  state: QueryDocumentSnapshot,
  pushGateway: PushGateway,
  nowMs: number,
): Promise<void> {
  try {
    const deliveries = await acquireLease(state, nowMs);
    if (!deliveries) return;
    const records = await readUserRecords(state.ref.firestore, state.id);
    const userGateway = skipReassignedTokens(pushGateway, state.ref.firestore, state.id);
    const result = records
      ? await pushOverdueItems(userGateway, records, deliveries, nowMs)
      : { deliveries: [], checkAt: null };
    await releaseLease(state.ref, result);
  } catch (error) {
    logger.error(`Checking the service items of user ${state.id} failed`, error);
  }
}

export function createReminderFunctions({
  firestore,
  pushGateway,
  getTimeMs,
}: ReminderDependencies) {
  const sendServiceReminders = onSchedule(
    { schedule: 'every 15 minutes', timeoutSeconds: 300 },
    async () => {
      if (!pushGateway) return;
      await enqueueChangedUsers(firestore);
      const states = await readDueStates(firestore, getTimeMs());
      for (const batch of splitIntoChunks(states, CONCURRENT_USER_COUNT)) {
        await Promise.all(batch.map((state) => checkUser(state, pushGateway, getTimeMs())));
      }
    },
  );

  // A device registers no token unless this is true, and then shows overdue reminders itself.
  const isPushAvailable = onCall((request) => {
    if (!request.auth) throw new HttpsError('unauthenticated', 'request.auth is missing');
    return pushGateway !== null;
  });

  return { sendServiceReminders, isPushAvailable };
}
