import { onCall } from 'firebase-functions/https';
import type { ScheduledKey } from '@domain/conditions/keys';
import { storeScheduledResults, type ScheduledResult } from '@functions/conditions/cacheStore';
import { createFunctions } from '@functions/createFunctions';
import { createLiveDependencies } from '@functions/createLiveDependencies';
import { getProvider } from '@functions/providers/provider';
import { createFakeDependencies } from './createFakeDependencies';
import { createMemoryPushGateway } from './memoryPushGateway';
import { createFakeProviders } from './providers/createFakeProviders';

// Set by `npm run dev -- --live`.
const usesLiveProviders = process.env.SALTMARK_PROVIDERS === 'live';

const dependencies = usesLiveProviders
  ? createLiveDependencies('local development')
  : createFakeDependencies();

/** Does for one key what its schedule does in production. */
async function storeSample(key: ScheduledKey): Promise<void> {
  if (usesLiveProviders) return;
  const result = await getProvider(createFakeProviders(dependencies.getTimeMs), key)(key);
  await storeScheduledResults(dependencies, [{ key, ...result } as ScheduledResult]);
}

module.exports = {
  ...createFunctions({ ...dependencies, pushGateway: createMemoryPushGateway() }),
  storeSampleConditions: onCall<ScheduledKey>(({ data }) => storeSample(data)),
};
