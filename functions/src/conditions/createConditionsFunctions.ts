import { HttpsError, onCall, type CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { MAX_REFRESH_KEY_COUNT, type RefreshResult } from '@domain/conditions/cacheDocument';
import { conditionsKeySchema, isOnDemandKey } from '@domain/conditions/keys';
import { refreshKeys, type ConditionsDependencies } from './refreshKeys';

const refreshRequestSchema = z.object({
  keys: z.array(conditionsKeySchema).min(1).max(MAX_REFRESH_KEY_COUNT),
  // The callable protocol encodes an undefined field as null.
  isManualRetry: z.boolean().nullish(),
});

async function handleRefreshRequest(
  dependencies: ConditionsDependencies,
  { auth, data }: CallableRequest<unknown>,
): Promise<RefreshResult[]> {
  if (!auth) throw new HttpsError('unauthenticated', 'refreshConditions requires a signed-in user');
  const request = refreshRequestSchema.safeParse(data);
  if (!request.success) throw new HttpsError('invalid-argument', z.prettifyError(request.error));
  const { keys, isManualRetry } = request.data;
  if (!keys.every(isOnDemandKey)) {
    throw new HttpsError('invalid-argument', 'keys includes a key that only a schedule stores');
  }
  return refreshKeys(dependencies, auth.uid, { keys, isManualRetry: isManualRetry ?? false });
}

export function createConditionsFunctions(dependencies: ConditionsDependencies) {
  return {
    refreshConditions: onCall(
      { timeoutSeconds: 60, concurrency: 40, maxInstances: 20 },
      (request) => handleRefreshRequest(dependencies, request),
    ),
  };
}
