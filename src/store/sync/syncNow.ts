import pLimit from 'p-limit';
import { SECOND_MS } from '@domain/durations';
import { PROFILE_ID } from '@domain/records/account';
import { removeUndoneRecords } from '../additions';
import type { AppStore } from '../appStore';
import { reportFailure } from '../errors';
import { getLocalState, setLocalState } from '../localState';
import { addDefaultProfile } from '../profile';
import { getRecord } from '../records';
import { getCorrectedTimeMs, isServerTimeNeeded, recordServerTime } from '../serverClock';
import { assertSessionOpen, defineSessionState, type SessionScope } from '../sessionScope';
import { pullRecords } from './pullRecords';
import {
  correctPendingEditTimes,
  getRetryTimes,
  listRejectedRecords,
  pushRecords,
} from './pushRecords';
import { lastSyncedAtState, markAccountAsNew } from './syncProgress';

const MAX_CLOCK_REQUEST_DURATION_MS = 30 * SECOND_MS;

const getSyncQueue = defineSessionState(() => ({
  runSerially: pLimit(1),
  /** The sync that has been requested and has not started. */
  waitingSync: undefined as Promise<void> | undefined,
}));

async function correctClock(store: AppStore, scope: SessionScope): Promise<void> {
  if (!isServerTimeNeeded(store)) return;
  const requestedAt = getCorrectedTimeMs(store);
  const serverTimeMs = await store.services.remoteRecords.readServerTimeMs(scope.uid);
  const receivedAt = getCorrectedTimeMs(store);
  // The app was suspended meanwhile, so `serverTimeMs` is outdated. The next sync reads it again.
  if (receivedAt - requestedAt > MAX_CLOCK_REQUEST_DURATION_MS) return;
  await recordServerTime(store, serverTimeMs);
  assertSessionOpen(scope);
  await correctPendingEditTimes(store, receivedAt - serverTimeMs);
}

/** An account with no profile after a pull is new. A Google or Apple sign-in does not report that. */
async function initializeNewAccount(store: AppStore): Promise<void> {
  if (getRecord(store, 'profiles', PROFILE_ID)) return;
  // The storage queue runs these in order, and both in the present session.
  await Promise.all([markAccountAsNew(store), addDefaultProfile(store)]);
}

const SYNC_STEPS: ((store: AppStore, scope: SessionScope) => Promise<void>)[] = [
  correctClock,
  // Pending records exist only on this device, so they go first.
  pushRecords,
  pullRecords,
  initializeNewAccount,
  // Sends a new account's profile, and the edits that were made or merged during the pull.
  pushRecords,
  removeUndoneRecords,
  (store) => setLocalState(store, lastSyncedAtState, getCorrectedTimeMs(store)),
];

async function runSync(store: AppStore, scope: SessionScope): Promise<void> {
  if (scope.signal.aborted) return;
  const { syncStatus, services } = store;
  syncStatus.isSyncing = true;
  try {
    for (const runStep of SYNC_STEPS) {
      await runStep(store, scope);
      assertSessionOpen(scope);
    }
    syncStatus.failure = null;
    syncStatus.lastSyncedAt = getLocalState(store, lastSyncedAtState);
    syncStatus.rejectedRecords = listRejectedRecords(store, scope);
  } catch (error) {
    if (scope.signal.aborted) return;
    syncStatus.failure = reportFailure(services.logger, 'Sync', error);
  }
  syncStatus.isSyncing = false;
}

/**
 * Resolves after a sync that started no earlier than this call; concurrent calls share one.
 * Never rejects: `store.syncStatus` has the outcome.
 */
export async function requestSync(store: AppStore): Promise<void> {
  const { scope } = store;
  if (!scope) return;
  const queue = getSyncQueue(store);
  queue.waitingSync ??= queue.runSerially(() => {
    queue.waitingSync = undefined;
    return runSync(store, scope);
  });
  await queue.waitingSync;
}

/** Like `requestSync`, for a user's action: it also retries recently rejected records. */
export function syncNow(store: AppStore): Promise<void> {
  getRetryTimes(store).clear();
  return requestSync(store);
}
