import type { RefreshResult } from '@domain/conditions/cacheDocument';
import type { ConditionsKey } from '@domain/conditions/keys';
import { COST_PER_FETCH, COST_PER_KEY } from '@domain/conditions/requestCost';
import { HOUR_MS, SECOND_MS } from '@domain/durations';
import { writeIfUnchanged } from '../writeIfUnchanged';
import type { ConditionsDependencies } from './dependencies';
import type { Job } from './jobs';
import { readKeyState, type KeyState } from './keyState';
import { consumeQuota } from './rateLimit';
import { signalQueues } from './signalQueues';
import { startJobs } from './startJobs';

// How old `requestedAt` gets before a request rewrites it, so that polling rarely writes.
const REQUEST_TIME_RESOLUTIONS_MS: Record<Job['state'], number> = {
  queued: 15 * SECOND_MS,
  running: HOUR_MS,
  idle: HOUR_MS,
};

/** Keeps a polled key at the head of its queue, and restarts a queue whose worker crashed. */
async function recordRequests(dependencies: ConditionsDependencies, states: KeyState[]) {
  const requestedAt = dependencies.getTimeMs();
  const queuedJobs: Job[] = [];
  await Promise.all(
    states.map(async ({ jobSnapshot }) => {
      const job = jobSnapshot.data();
      if (!job || requestedAt - job.requestedAt < REQUEST_TIME_RESOLUTIONS_MS[job.state]) return;
      const isWritten = await writeIfUnchanged(jobSnapshot, { requestedAt });
      if (isWritten && job.state === 'queued') queuedJobs.push(job);
    }),
  );
  await signalQueues(dependencies.firestore, queuedJobs);
}

async function fetchDueKeys(dependencies: ConditionsDependencies, uid: string, states: KeyState[]) {
  if (states.length === 0) return;
  await consumeQuota(dependencies, uid, states.length * COST_PER_FETCH);
  await startJobs(dependencies, states, 'user');
}

/** Starts a fetch for each outdated key and returns the results in the order of `keys`. */
export async function refreshKeys(
  dependencies: ConditionsDependencies,
  uid: string,
  keys: ConditionsKey[],
): Promise<RefreshResult[]> {
  await consumeQuota(dependencies, uid, keys.length * COST_PER_KEY);
  const states = await Promise.all(keys.map((key) => readKeyState(dependencies, key)));
  const dueStates = states.filter((state) => state.status === 'due');
  const otherStates = states.filter((state) => state.status !== 'due');
  await Promise.all([
    fetchDueKeys(dependencies, uid, dueStates),
    recordRequests(dependencies, otherStates),
  ]);
  return Promise.all(
    states.map(async (state) => {
      const { status, fetchedAt } =
        state.status === 'due' ? await readKeyState(dependencies, state.key) : state;
      return { status: status === 'due' ? 'pending' : status, fetchedAt };
    }),
  );
}
