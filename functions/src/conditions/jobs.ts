import type {
  CollectionReference,
  DocumentSnapshot,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';
import type { ConditionsKey } from '@domain/conditions/keys';

/** A `low` job refines or prefetches a stored result, and runs only while no `high` job exists. */
export type JobPriority = 'high' | 'low';

/** The fetch state of one key. It has no uid, because a key reveals where a user fishes. */
export type Job = {
  key: ConditionsKey;
  state: 'queued' | 'running' | 'idle';
  /** Null if the job runs in the function that starts it. */
  queueName: string | null;
  priority: JobPriority;
  /** Time of a recent request by a user. */
  requestedAt: number;
  /** A job that is still `running` at this time has lost its worker. */
  leaseExpiresAt: number;
  /** Number of consecutive failed fetches. */
  failureCount: number;
  retryAt: number;
  /** Has a TTL policy. */
  expiresAt: Timestamp;
};

export type JobSnapshot = DocumentSnapshot<Job>;

export function getJobsCollection(firestore: Firestore): CollectionReference<Job> {
  return firestore.collection('conditionsJobs') as CollectionReference<Job>;
}

export function isRunning(job: Job, nowMs: number): boolean {
  return job.state === 'running' && nowMs < job.leaseExpiresAt;
}
