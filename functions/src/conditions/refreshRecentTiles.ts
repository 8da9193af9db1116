import { DAY_MS } from '@domain/durations';
import type { ConditionsDependencies } from './dependencies';
import { getJobsCollection } from './jobs';
import { readKeyState } from './keyState';
import { startJobs } from './startJobs';

const MAX_REQUEST_AGE_MS = 3 * DAY_MS;
const MAX_TILE_COUNT = 200;

/** Starts a fetch for each outdated tile that a user requested recently. */
export async function refreshRecentTiles(dependencies: ConditionsDependencies): Promise<void> {
  const jobs = await getJobsCollection(dependencies.firestore)
    .where('key.type', '==', 'tile')
    .where('requestedAt', '>=', dependencies.getTimeMs() - MAX_REQUEST_AGE_MS)
    .orderBy('requestedAt', 'desc')
    .limit(MAX_TILE_COUNT)
    .get();
  const states = await Promise.all(
    jobs.docs.map((job) => readKeyState(dependencies, job.data().key)),
  );
  const dueStates = states.filter((state) => state.status === 'due');
  await startJobs(dependencies, dueStates, 'schedule');
}
