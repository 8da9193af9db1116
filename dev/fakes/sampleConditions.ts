import { httpsCallable } from 'firebase/functions';
import pLimit from 'p-limit';
import { isScheduledKey, type ScheduledKey } from '@domain/conditions/keys';
import type { FirebaseClient } from '@/adapters/firebase/firebaseClient';
import { createRemoteConditions } from '@/adapters/firebase/remoteConditions';
import { sendRequest } from '@/adapters/firebase/sendRequest';
import type { RemoteConditions } from '@/services/remoteConditions';

// One queue for all devices, because the Functions emulator starts a process for each concurrent
// call, and their transactions time out on each other's locks.
const runInSequence = pLimit(1);

/**
 * The production adapter, except that a missing scheduled document is first stored by the dev
 * function `storeSampleConditions`. Computing every sample tile in advance would take minutes.
 */
export function createSampleConditions(client: FirebaseClient): RemoteConditions {
  const remoteConditions = createRemoteConditions(client);
  const storeSample = httpsCallable(client.functions, 'storeSampleConditions');

  /** Another device can store `key` while this call is in the queue. */
  async function storeIfMissing(key: ScheduledKey): Promise<void> {
    if (await remoteConditions.readDocument(key)) return;
    await sendRequest(client, 'storeSampleConditions', () => storeSample(key));
  }

  return {
    ...remoteConditions,
    async readDocument(key) {
      const document = await remoteConditions.readDocument(key);
      if (document || !isScheduledKey(key)) return document;
      await runInSequence(storeIfMissing, key);
      return remoteConditions.readDocument(key);
    },
  };
}
