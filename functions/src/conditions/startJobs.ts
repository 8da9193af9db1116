import { Timestamp } from 'firebase-admin/firestore';
import { DAY_MS, SECOND_MS } from '@domain/durations';
import { getProvider } from '../providers/provider';
import { writeIfUnchanged } from '../writeIfUnchanged';
import type { ConditionsDependencies } from './dependencies';
import type { Job } from './jobs';
import type { KeyState } from './keyState';
import { signalQueues } from './queue';
import { runJob } from './runJob';

const UNQUEUED_LEASE_MS = 45 * SECOND_MS;
const JOB_TTL_MS = 7 * DAY_MS;

type JobTrigger = 'user' | 'schedule';

function createJob(
  { providers, getTimeMs }: ConditionsDependencies,
  { key, jobSnapshot }: KeyState,
  trigger: JobTrigger,
): Job {
  const nowMs = getTimeMs();
  const previous = jobSnapshot.data();
  const queueName = getProvider(providers, key).getQueueName?.(key) ?? null;
  return {
    key,
    state: queueName === null ? 'running' : 'queued',
    queueName,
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
  await Promise.all([
    signalQueues(dependencies.firestore, jobs),
    ...jobs.filter((job) => job.state === 'running').map((job) => runJob(dependencies, job)),
  ]);
}
