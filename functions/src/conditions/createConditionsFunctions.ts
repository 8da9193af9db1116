import { onDocumentWritten } from 'firebase-functions/firestore';
import { HttpsError, onCall, type CallableRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';
import { MAX_REFRESH_KEY_COUNT, type RefreshResult } from '@domain/conditions/cacheDocument';
import { conditionsKeySchema } from '@domain/conditions/keys';
import type { ConditionsDependencies } from './dependencies';
import { processQueue, WORKER_TIMEOUT_S } from './queue';
import { refreshKeys } from './refreshKeys';
import { refreshRecentTiles } from './refreshRecentTiles';
import { QUEUES_COLLECTION } from './signalQueues';

const refreshRequestSchema = z.object({
  keys: z.array(conditionsKeySchema).min(1).max(MAX_REFRESH_KEY_COUNT),
});

async function handleRefreshRequest(
  dependencies: ConditionsDependencies,
  { auth, data }: CallableRequest<unknown>,
): Promise<RefreshResult[]> {
  if (!auth) throw new HttpsError('unauthenticated', 'refreshConditions requires a signed-in user');
  const request = refreshRequestSchema.safeParse(data);
  if (!request.success) throw new HttpsError('invalid-argument', z.prettifyError(request.error));
  return refreshKeys(dependencies, auth.uid, request.data.keys);
}

export function createConditionsFunctions(dependencies: ConditionsDependencies) {
  return {
    refreshConditions: onCall(
      { timeoutSeconds: 60, concurrency: 40, maxInstances: 20 },
      (request) => handleRefreshRequest(dependencies, request),
    ),
    processConditionsQueue: onDocumentWritten(
      {
        document: `${QUEUES_COLLECTION}/{queueName}`,
        timeoutSeconds: WORKER_TIMEOUT_S,
        memory: '1GiB',
      },
      (event) => processQueue(dependencies, event.params.queueName),
    ),
    refreshRecentTiles: onSchedule({ schedule: 'every 6 hours', timeoutSeconds: 300 }, () =>
      refreshRecentTiles(dependencies),
    ),
  };
}
