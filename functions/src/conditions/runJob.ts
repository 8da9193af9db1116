import * as logger from 'firebase-functions/logger';
import { getCacheId, type ConditionsKey } from '@domain/conditions/keys';
import { MINUTE_MS } from '@domain/durations';
import { getProvider, type FetchOptions } from '../providers/provider';
import { readResult, renewResult, storeResult } from './cacheStore';
import type { ConditionsDependencies } from './dependencies';
import { getJobsCollection, type Job } from './jobs';
import { signalQueues } from './signalQueues';

const MIN_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** Ends a run, after which its job is queued again with low priority. */
export class JobDeferredError extends Error {}

function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

async function fetchIntoCache(
  { firestore, getTimeMs, providers }: ConditionsDependencies,
  key: ConditionsKey,
  options: FetchOptions,
): Promise<void> {
  const previous = await readResult(firestore, key);
  let resultCount = 0;
  for await (const result of getProvider(providers, key).fetchResults(key, previous, options)) {
    if (result === previous) await renewResult(firestore, key, getTimeMs());
    else await storeResult(firestore, key, result, getTimeMs());
    resultCount += 1;
  }
  if (resultCount === 0) throw new Error('fetchResults yielded no result');
}

/** Resolves to the fields of `job` that the outcome of its fetch changes. */
async function attemptFetch(
  dependencies: ConditionsDependencies,
  job: Job,
  options: FetchOptions,
): Promise<Partial<Job>> {
  try {
    await fetchIntoCache(dependencies, job.key, options);
    return { state: 'idle', failureCount: 0, retryAt: 0 };
  } catch (error) {
    if (error instanceof JobDeferredError) return { state: 'queued', priority: 'low' };
    // One queue per key type, so that one slow provider does not delay another.
    if (options.signal?.aborted) return { state: 'queued', queueName: job.key.type };
    logger.warn(`Fetching ${getCacheId(job.key)} failed`, error);
    const failureCount = job.failureCount + 1;
    const retryAt = dependencies.getTimeMs() + calculateRetryDelayMs(failureCount);
    return { state: 'idle', failureCount, retryAt };
  }
}

/** Fetches the key of a job whose lease the caller holds, releases it and signals its queue. */
export async function runJob(
  dependencies: ConditionsDependencies,
  job: Job,
  options: FetchOptions,
): Promise<void> {
  const { firestore } = dependencies;
  const changes = await attemptFetch(dependencies, job, options);
  await getJobsCollection(firestore).doc(getCacheId(job.key)).update(changes);
  await signalQueues(firestore, [{ ...job, ...changes }]);
}
