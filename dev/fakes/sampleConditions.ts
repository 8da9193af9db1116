import { httpsCallable } from 'firebase/functions';
import pLimit from 'p-limit';
import { isScheduledKey } from '@domain/conditions/keys';
import type { FirebaseClient } from '@/adapters/firebase/firebaseClient';
import { createRemoteConditions } from '@/adapters/firebase/remoteConditions';
import { sendRequest } from '@/adapters/firebase/sendRequest';
import type { RemoteConditions } from '@/services/remoteConditions';

/**
 * The production adapter, except that a missing scheduled document is first stored by the dev
 * function `storeSampleConditions`. Computing every sample tile in advance would take minutes.
 */
export function createSampleConditions(client: FirebaseClient): RemoteConditions {
  const remoteConditions = createRemoteConditions(client);
  const storeSample = httpsCallable(client.functions, 'storeSampleConditions');
  // The Functions emulator starts a process for each concurrent call.
  const runInSequence = pLimit(1);

  return {
    ...remoteConditions,
    async readDocument(key) {
      const document = await remoteConditions.readDocument(key);
      if (document || !isScheduledKey(key)) return document;
      await runInSequence(() =>
        sendRequest(client, 'storeSampleConditions', () => storeSample(key)),
      );
      return remoteConditions.readDocument(key);
    },
  };
}
