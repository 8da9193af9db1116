import * as logger from 'firebase-functions/logger';
import { getCacheId, type ConditionsKey } from '@domain/conditions/keys';
import { MINUTE_MS } from '@domain/durations';
import { getProvider } from '../providers/provider';
import { readResult, storeResult } from './cacheStore';
import type { ConditionsDependencies } from './dependencies';
import { getJobsCollection, type Job } from './jobs';

const MIN_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

async function fetchIntoCache(dependencies: ConditionsDependencies, key: ConditionsKey) {
  const { firestore, getTimeMs, providers } = dependencies;
  const previous = await readResult(firestore, key);
  let resultCount = 0;
  for await (const result of getProvider(providers, key).fetchResults(key, previous)) {
    await storeResult(firestore, key, result, getTimeMs());
    resultCount += 1;
  }
  if (resultCount === 0) throw new Error('fetchResults yielded no result');
}

/** Fetches the key of a job whose lease the caller holds, then releases the lease. */
export async function runJob(dependencies: ConditionsDependencies, job: Job): Promise<void> {
  const { firestore, getTimeMs } = dependencies;
  const jobRef = getJobsCollection(firestore).doc(getCacheId(job.key));
  try {
    await fetchIntoCache(dependencies, job.key);
    await jobRef.update({ state: 'idle', failureCount: 0, retryAt: 0 });
  } catch (error) {
    logger.warn(`Fetching ${jobRef.id} failed`, error);
    const failureCount = job.failureCount + 1;
    const retryAt = getTimeMs() + calculateRetryDelayMs(failureCount);
    await jobRef.update({ state: 'idle', failureCount, retryAt });
  }
}
