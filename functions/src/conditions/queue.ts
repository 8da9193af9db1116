import { setTimeout as sleep } from 'node:timers/promises';
import type { Query } from 'firebase-admin/firestore';
import { MINUTE_MS, SECOND_MS } from '@domain/durations';
import { writeIfUnchanged } from '../writeIfUnchanged';
import type { ConditionsDependencies } from './dependencies';
import { getJobsCollection, isRunning, type Job, type JobPriority } from './jobs';
import { JobDeferredError, runJob } from './runJob';

/** The maximum that Cloud Functions allows for an event handler. */
export const WORKER_TIMEOUT_S = 540;

// Leaves time for the last request of a low-priority job before the worker's timeout.
const MAX_LOW_PRIORITY_DURATION_MS = 7 * MINUTE_MS;
const IDLE_POLL_INTERVAL_MS = 2 * SECOND_MS;
const MAX_RUNNING_COUNTS: Record<JobPriority, number> = { high: 3, low: 1 };

/** `nextJobs` may start now. The most recently requested come first, because a user is waiting. */
async function readBacklog(queueJobs: Query<Job>, priority: JobPriority, nowMs: number) {
  const jobs = queueJobs.where('priority', '==', priority);
  const leased = await jobs.where('state', '==', 'running').get();
  const runningCount = leased.docs.filter((job) => isRunning(job.data(), nowMs)).length;
  const freeSlotCount = MAX_RUNNING_COUNTS[priority] - runningCount;
  if (freeSlotCount <= 0) return { nextJobs: [], isEmpty: false };
  const queued = await jobs
    .where('state', '==', 'queued')
    .orderBy('requestedAt', 'desc')
    .limit(freeSlotCount)
    .get();
  return { nextJobs: queued.docs, isEmpty: runningCount === 0 && queued.empty };
}

/** Runs the next jobs of the queue. Each finished job triggers another run, until none is queued. */
export async function processQueue(
  dependencies: ConditionsDependencies,
  queueName: string,
): Promise<void> {
  const { firestore, getTimeMs } = dependencies;
  const queueJobs = getJobsCollection(firestore).where('queueName', '==', queueName);
  const startMs = getTimeMs();
  const leaseExpiresAt = startMs + WORKER_TIMEOUT_S * SECOND_MS;

  // A high-priority job is deferred at once, which frees its slot for the next key.
  async function waitForIdleQueue({ priority }: Job): Promise<void> {
    while (priority === 'low' && getTimeMs() - startMs < MAX_LOW_PRIORITY_DURATION_MS) {
      if ((await readBacklog(queueJobs, 'high', getTimeMs())).isEmpty) return;
      await sleep(IDLE_POLL_INTERVAL_MS);
    }
    throw new JobDeferredError();
  }

  const highBacklog = await readBacklog(queueJobs, 'high', startMs);
  const backlog = highBacklog.isEmpty ? await readBacklog(queueJobs, 'low', startMs) : highBacklog;
  await Promise.all(
    backlog.nextJobs.map(async (snapshot) => {
      const hasLease = await writeIfUnchanged(snapshot, { state: 'running', leaseExpiresAt });
      if (!hasLease) return;
      const job = snapshot.data();
      await runJob(dependencies, job, { waitForIdleQueue: () => waitForIdleQueue(job) });
    }),
  );
}
