import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { getCacheId, type ScheduledKey } from '@domain/conditions/keys';
import { storeScheduledResults, type ScheduledResult } from '@functions/conditions/cacheStore';
import { createFunctions, type Dependencies } from '@functions/createFunctions';
import { createLiveDependencies } from '@functions/createLiveDependencies';
import { getProvider } from '@functions/providers/provider';
import { createMemoryPushGateway } from './memoryPushGateway';
import { createFakeProviders } from './providers/createFakeProviders';
import { createFakeNoticeProviders } from './providers/fakeNotices';

function createFakeDependencies(): Omit<Dependencies, 'pushGateway'> {
  const app = initializeApp();
  const getTimeMs = Date.now;
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    getTimeMs,
    gridSources: {},
    providers: createFakeProviders(getTimeMs),
    noticeProviders: createFakeNoticeProviders(getTimeMs),
  };
}

// Set by `npm run dev -- --live`.
const usesLiveProviders = process.env.SALTMARK_PROVIDERS === 'live';

const dependencies = usesLiveProviders
  ? createLiveDependencies('local development')
  : createFakeDependencies();

/** Has a document for each scheduled key that an app has requested. */
const sampleKeysRef = dependencies.firestore.collection('sampleKeys');

/** Does for one key what its schedule does in production. */
async function storeSample(key: ScheduledKey): Promise<void> {
  if (usesLiveProviders) return;
  const result = await getProvider(createFakeProviders(dependencies.getTimeMs), key)(key);
  await storeScheduledResults(dependencies, [{ key, ...result } as ScheduledResult]);
  await sampleKeysRef.doc(getCacheId(key)).set(key);
}

async function renewSamples(): Promise<void> {
  const { docs } = await sampleKeysRef.get();
  for (const document of docs) await storeSample(document.data() as ScheduledKey);
}

module.exports = {
  ...createFunctions({ ...dependencies, pushGateway: createMemoryPushGateway() }),
  storeSampleConditions: onCall<ScheduledKey>(({ data }) => storeSample(data)),
  renewSampleConditions: onSchedule(
    { schedule: 'every 1 hours', timeoutSeconds: 540 },
    renewSamples,
  ),
};
