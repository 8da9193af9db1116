import { setTimeout as sleep } from 'node:timers/promises';
import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import { HttpsError, onCall, type CallableRequest } from 'firebase-functions/https';
import { z } from 'zod';
import {
  MAX_REFRESH_KEY_COUNT,
  type DocumentMetadata,
  type RefreshRequest,
  type RefreshResult,
} from '@domain/conditions/cacheDocument';
import {
  conditionsKeySchema,
  getCacheId,
  isOnDemandKey,
  isOutdated,
  type OnDemandKey,
} from '@domain/conditions/keys';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@domain/durations';
import { withTimeout } from '@domain/withTimeout';
import { logFetchFailure } from '../alerts';
import { REQUEST_TIMEOUT_MS } from '../providers/hostPolicies';
import { getProvider, type ConditionsProviders } from '../providers/provider';
import { writeIfUnchanged } from '../writeIfUnchanged';
import { readMetadata, readResult, storeResult, type StoreDependencies } from './cacheStore';
import { consumeQuota, COST_PER_FETCH, COST_PER_KEY } from './rateLimit';

// The keys of one call can share a host, whose requests start up to this far apart.
const MAX_HOST_INTERVAL_MS = 400;

// A lease outlasts its fetch's timeout by the time that storing the result can take.
const LEASE_MARGIN_MS = 2 * SECOND_MS;
const LEASE_CHECK_INTERVAL_MS = 500;

const MIN_RETRY_DELAY_MS = MINUTE_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;
const JOB_TTL_MS = DAY_MS;

type ConditionsDependencies = StoreDependencies & { providers: ConditionsProviders };

/** The fetch state of one key. It has no uid, because a key reveals where a user fishes. */
type Job = {
  /** Until this time, one caller is fetching the key. */
  leaseExpiresAt: number;
  /** Number of consecutive failed fetches. */
  failureCount: number;
  retryAt: number;
};

const IDLE_JOB: Job = { leaseExpiresAt: 0, failureCount: 0, retryAt: 0 };

type KeyState = {
  key: OnDemandKey;
  status: 'fresh' | 'fetching' | 'backoff' | 'due';
  metadata: DocumentMetadata | null;
  job: Job;
  jobSnapshot: DocumentSnapshot;
};

function getJobStatus(job: Job, nowMs: number): KeyState['status'] {
  if (nowMs < job.leaseExpiresAt) return 'fetching';
  return nowMs < job.retryAt ? 'backoff' : 'due';
}

async function readKeyState(
  { firestore, getTimeMs }: StoreDependencies,
  key: OnDemandKey,
): Promise<KeyState> {
  // The job is read first: a fetch that ends after either read then invalidates `jobSnapshot`,
  // so that no caller repeats that fetch.
  const jobSnapshot = await firestore.collection('conditionsJobs').doc(getCacheId(key)).get();
  const job = (jobSnapshot.data() as Job | undefined) ?? IDLE_JOB;
  const metadata = await readMetadata(firestore, key);
  const nowMs = getTimeMs();
  const isFresh = metadata !== null && !isOutdated(key, metadata.fetchedAt, nowMs);
  return { key, status: isFresh ? 'fresh' : getJobStatus(job, nowMs), metadata, job, jobSnapshot };
}

function createRefreshResult({ status, metadata }: KeyState): RefreshResult {
  return { status: status === 'fresh' ? 'fresh' : 'failed', metadata };
}

/** Resolves to the result of the fetch that another caller has started. */
async function waitForFetch(
  dependencies: StoreDependencies,
  key: OnDemandKey,
): Promise<RefreshResult> {
  let state: KeyState;
  do {
    await sleep(LEASE_CHECK_INTERVAL_MS);
    state = await readKeyState(dependencies, key);
  } while (state.status === 'fetching');
  return createRefreshResult(state);
}

/** `timeoutMs` covers all requests of the key, and their waits for the host. */
async function fetchAndStoreResult(
  { firestore, getTimeMs, providers }: ConditionsDependencies,
  key: OnDemandKey,
  timeoutMs: number,
): Promise<DocumentMetadata> {
  const previous = await readResult(firestore, key);
  const request = getProvider(providers, key)(key, AbortSignal.timeout(timeoutMs), previous);
  // A provider does not abort a download that several keys share, such as a station list.
  const result = await withTimeout(getCacheId(key), timeoutMs, request);
  return storeResult(firestore, key, result, getTimeMs());
}

function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Of several concurrent callers with one key, one fetches it and the others wait. */
async function fetchKey(
  dependencies: ConditionsDependencies,
  { key, metadata, job, jobSnapshot }: KeyState,
  timeoutMs: number,
): Promise<RefreshResult> {
  const { getTimeMs } = dependencies;
  const hasLease = await writeIfUnchanged(jobSnapshot, {
    ...job,
    leaseExpiresAt: getTimeMs() + timeoutMs + LEASE_MARGIN_MS,
    expiresAt: Timestamp.fromMillis(getTimeMs() + JOB_TTL_MS),
  });
  if (!hasLease) return waitForFetch(dependencies, key);

  try {
    const fetchedMetadata = await fetchAndStoreResult(dependencies, key, timeoutMs);
    await jobSnapshot.ref.update(IDLE_JOB);
    return { status: 'fresh', metadata: fetchedMetadata };
  } catch (error) {
    logFetchFailure(getCacheId(key), error);
    const failureCount = job.failureCount + 1;
    const retryAt = getTimeMs() + calculateRetryDelayMs(failureCount);
    await jobSnapshot.ref.update({ leaseExpiresAt: 0, failureCount, retryAt } satisfies Job);
    return { status: 'failed', metadata };
  }
}

/** Fetches each missing or outdated key and returns the results in the order of `keys`. */
export async function refreshKeys(
  dependencies: ConditionsDependencies,
  uid: string,
  { keys, isManualRetry = false }: RefreshRequest,
): Promise<RefreshResult[]> {
  const timeoutMs = REQUEST_TIMEOUT_MS + (keys.length - 1) * MAX_HOST_INTERVAL_MS;
  const isDue = ({ status }: KeyState) =>
    status === 'due' || (status === 'backoff' && isManualRetry);

  async function resolveKey(state: KeyState): Promise<RefreshResult> {
    if (isDue(state)) return fetchKey(dependencies, state, timeoutMs);
    if (state.status === 'fetching') return waitForFetch(dependencies, state.key);
    return createRefreshResult(state);
  }

  await consumeQuota(dependencies, uid, keys.length * COST_PER_KEY);
  const states = await Promise.all(keys.map((key) => readKeyState(dependencies, key)));
  const dueCount = states.filter(isDue).length;
  if (dueCount > 0) await consumeQuota(dependencies, uid, dueCount * COST_PER_FETCH);
  return Promise.all(states.map(resolveKey));
}

const refreshRequestSchema = z.object({
  keys: z.array(conditionsKeySchema).min(1).max(MAX_REFRESH_KEY_COUNT),
  // The callable protocol encodes an undefined field as null.
  isManualRetry: z.boolean().nullish(),
});

async function handleRefreshRequest(
  dependencies: ConditionsDependencies,
  { auth, data }: CallableRequest<unknown>,
): Promise<RefreshResult[]> {
  if (!auth) throw new HttpsError('unauthenticated', 'refreshConditions requires a signed-in user');
  const request = refreshRequestSchema.safeParse(data);
  if (!request.success) throw new HttpsError('invalid-argument', z.prettifyError(request.error));
  const { keys, isManualRetry } = request.data;
  if (!keys.every(isOnDemandKey)) {
    throw new HttpsError('invalid-argument', 'keys includes a key that only a schedule stores');
  }
  return refreshKeys(dependencies, auth.uid, { keys, isManualRetry: isManualRetry ?? false });
}

export function createConditionsFunctions(dependencies: ConditionsDependencies) {
  return {
    refreshConditions: onCall(
      { timeoutSeconds: 60, concurrency: 40, maxInstances: 20 },
      (request) => handleRefreshRequest(dependencies, request),
    ),
  };
}
