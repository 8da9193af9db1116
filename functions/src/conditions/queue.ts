import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import { SECOND_MS } from '@domain/durations';
import { writeIfUnchanged } from '../writeIfUnchanged';
import type { ConditionsDependencies } from './dependencies';
import { getJobsCollection, isRunning, type Job } from './jobs';
import { runJob } from './runJob';

export const QUEUES_COLLECTION = 'conditionsQueues';

/** The maximum that Cloud Functions allows for an event handler. */
export const WORKER_TIMEOUT_S = 540;

// Three composites that take turns on one ERDDAP host finish within the worker's timeout.
const MAX_RUNNING_JOB_COUNT = 3;

/** Triggers the worker of each queue that one of `jobs` belongs to. */
export async function signalQueues(firestore: Firestore, jobs: Job[]): Promise<void> {
  const queues = firestore.collection(QUEUES_COLLECTION);
  const queueNames = new Set(jobs.flatMap((job) => job.queueName ?? []));
  await Promise.all(
    [...queueNames].map((name) =>
      queues.doc(name).set({ signaledAt: FieldValue.serverTimestamp() }),
    ),
  );
}

/** The most recently requested keys come first, because a user is waiting for them. */
async function listNextJobs({ firestore, getTimeMs }: ConditionsDependencies, queueName: string) {
  const queueJobs = getJobsCollection(firestore).where('queueName', '==', queueName);
  const leased = await queueJobs.where('state', '==', 'running').get();
  const runningCount = leased.docs.filter((job) => isRunning(job.data(), getTimeMs())).length;
  if (runningCount >= MAX_RUNNING_JOB_COUNT) return [];
  const queued = await queueJobs
    .where('state', '==', 'queued')
    .orderBy('requestedAt', 'desc')
    .limit(MAX_RUNNING_JOB_COUNT - runningCount)
    .get();
  return queued.docs;
}

/** Runs the next jobs of the queue. Each finished job triggers another run, until none is queued. */
export async function processQueue(
  dependencies: ConditionsDependencies,
  queueName: string,
): Promise<void> {
  const leaseExpiresAt = dependencies.getTimeMs() + WORKER_TIMEOUT_S * SECOND_MS;
  const snapshots = await listNextJobs(dependencies, queueName);
  await Promise.all(
    snapshots.map(async (snapshot) => {
      const hasLease = await writeIfUnchanged(snapshot, { state: 'running', leaseExpiresAt });
      if (!hasLease) return;
      const job = snapshot.data();
      await runJob(dependencies, job);
      await signalQueues(dependencies.firestore, [job]);
    }),
  );
}
