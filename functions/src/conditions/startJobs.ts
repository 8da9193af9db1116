import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS, SECOND_MS } from '@domain/durations';
import { getProvider } from '../providers/provider';
import { writeIfUnchanged } from '../writeIfUnchanged';
import type { ConditionsDependencies } from './dependencies';
import type { Job } from './jobs';
import type { KeyState } from './keyState';
import { runJob } from './runJob';
import { signalQueues } from './signalQueues';

// A slower fetch would delay the other keys of its call, and Cloud Run throttles the CPU of work
// that outlasts the response. It is therefore aborted and queued.
const UNQUEUED_TIMEOUT_MS = 4 * SECOND_MS;
const UNQUEUED_LEASE_MS = 45 * SECOND_MS;
const JOB_TTL_MS = 7 * DAY_MS;

type JobTrigger = 'user' | 'schedule';

function createJob(
  { providers, getTimeMs }: ConditionsDependencies,
  { key, fetchedAt, jobSnapshot }: KeyState,
  trigger: JobTrigger,
): Job {
  const nowMs = getTimeMs();
  const previous = jobSnapshot.data();
  const queueName = getProvider(providers, key).getQueueName?.(key) ?? null;
  return {
    key,
    state: queueName === null ? 'running' : 'queued',
    queueName,
    priority: trigger === 'schedule' && fetchedAt !== null ? 'low' : 'high',
    requestedAt: trigger === 'schedule' && previous ? previous.requestedAt : nowMs,
    leaseExpiresAt: queueName === null ? nowMs + UNQUEUED_LEASE_MS : 0,
    failureCount: previous?.failureCount ?? 0,
    retryAt: 0,
    expiresAt: Timestamp.fromMillis(nowMs + JOB_TTL_MS),
  };
}

/**
 * Queues the keys of slow providers and fetches the others. Of several concurrent callers with
 * one key, exactly one starts its job.
 */
export async function startJobs(
  dependencies: ConditionsDependencies,
  dueStates: KeyState[],
  trigger: JobTrigger,
): Promise<void> {
  const attempts = await Promise.all(
    dueStates.map(async (state) => {
      const job = createJob(dependencies, state, trigger);
      return (await writeIfUnchanged(state.jobSnapshot, job)) ? job : null;
    }),
  );
  const jobs = attempts.filter((job) => job !== null);
  const unqueuedJobs = jobs.filter((job) => job.state === 'running');
  const signal = AbortSignal.timeout(UNQUEUED_TIMEOUT_MS);
  await Promise.all([
    signalQueues(dependencies.firestore, jobs),
    ...unqueuedJobs.map((job) => runJob(dependencies, job, { signal })),
  ]);
}
