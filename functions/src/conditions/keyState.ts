import type { RefreshResult } from '@domain/conditions/cacheDocument';
import { isOutdated } from '@domain/conditions/freshness';
import { getCacheId, type ConditionsKey } from '@domain/conditions/keys';
import { readFetchedAt } from './cacheStore';
import type { ConditionsDependencies } from './dependencies';
import { getJobsCollection, isRunning, type Job, type JobSnapshot } from './jobs';

export type KeyState = {
  key: ConditionsKey;
  /** `due` means that a fetch is needed and may start now. */
  status: RefreshResult['status'] | 'due';
  fetchedAt: number | null;
  jobSnapshot: JobSnapshot;
};

function getStatus(job: Job | undefined, isFresh: boolean, nowMs: number): KeyState['status'] {
  // This precedes `isFresh`, because a composite stores its newest day before the earlier ones.
  if (job && (job.state === 'queued' || isRunning(job, nowMs))) return 'pending';
  if (isFresh) return 'fresh';
  return job && nowMs < job.retryAt ? 'failed' : 'due';
}

export async function readKeyState(
  { firestore, getTimeMs }: ConditionsDependencies,
  key: ConditionsKey,
): Promise<KeyState> {
  // The job is read first: a fetch that ends after either read then invalidates `jobSnapshot`,
  // so that no caller repeats that fetch.
  const jobSnapshot = await getJobsCollection(firestore).doc(getCacheId(key)).get();
  const fetchedAt = await readFetchedAt(firestore, key);
  const nowMs = getTimeMs();
  const isFresh = fetchedAt !== null && !isOutdated(key, fetchedAt, nowMs);
  return { key, status: getStatus(jobSnapshot.data(), isFresh, nowMs), fetchedAt, jobSnapshot };
}
