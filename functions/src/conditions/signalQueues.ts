import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { Job } from './jobs';

export const QUEUES_COLLECTION = 'conditionsQueues';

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
