import pLimit from 'p-limit';
import { SECOND_MS } from '@domain/durations';
import { PROFILE_ID } from '@domain/records/account';
import { COLLECTION_NAMES, getDescriptor } from '@domain/records/collections';
import { removeUndoneRecords } from '../additions';
import type { AppStore } from '../appStore';
import { reportFailure } from '../errors';
import { setLocalState } from '../localState';
import { addDefaultProfile } from '../profile';
import { getRecord } from '../records';
import { getCorrectedTimeMs, isServerTimeNeeded, recordServerTime } from '../serverClock';
import { assertSessionOpen, defineSessionState, type SessionScope } from '../sessionScope';
import { hasRemoteChanges, pullRecords, type PullGroup } from './pullRecords';
import {
  clearRetryTimes,
  correctPendingEditTimes,
  listRejectedRecords,
  pushRecords,
  type PushGroup,
} from './pushRecords';
import { lastSyncedAtState, markAccountAsNew } from './syncProgress';

/*
 * A sync has two phases, each with its own queue and failure: the small records, then those with a
 * large field, such as tracks. A large transfer can take many minutes, during which small records
 * keep syncing.
 */

type CollectionGroup = PushGroup & PullGroup;

const SMALL_RECORDS: CollectionGroup = {
  collections: COLLECTION_NAMES.filter((name) => !getDescriptor(name).largeField),
  // Rules allow 20 document lookups per batch. Each record makes one, and so does the marker.
  batchSize: 19,
  pageSizes: { min: 5, initial: 25, max: 500 },
};

const LARGE_RECORDS: CollectionGroup = {
  collections: COLLECTION_NAMES.filter((name) => getDescriptor(name).largeField),
  batchSize: 1,
  pageSizes: { min: 1, initial: 1, max: 20 },
};

const MAX_CLOCK_REQUEST_DURATION_MS = 30 * SECOND_MS;

const getSyncState = defineSessionState(() => ({ hasSmallPhaseRun: false }));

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

/** Pending records exist only on this device, so they go first, and a new one interrupts the pull. */
async function exchangeRecords(store: AppStore, scope: SessionScope, group: CollectionGroup) {
  let isPulled = false;
  while (!isPulled) {
    await pushRecords(store, scope, group);
    isPulled = await pullRecords(store, scope, group);
  }
  assertSessionOpen(scope);
}

/** An account with no profile after a pull is new. A Google or Apple sign-in does not report that. */
async function initializeNewAccount(store: AppStore): Promise<void> {
  if (getRecord(store, 'profiles', PROFILE_ID)) return;
  // The storage queue runs these in order, and both in the present session.
  await Promise.all([markAccountAsNew(store), addDefaultProfile(store)]);
}

async function syncSmallRecords(store: AppStore, scope: SessionScope): Promise<void> {
  const { syncStatus } = store;
  const syncState = getSyncState(store);
  syncStatus.isSyncing = true;
  try {
    await correctClock(store, scope);
    await exchangeRecords(store, scope, SMALL_RECORDS);
    await initializeNewAccount(store);
    // Sends a new account's profile, and the edits that were made or merged during the pull.
    await pushRecords(store, scope, SMALL_RECORDS);
  } finally {
    syncState.hasSmallPhaseRun = true;
    if (!scope.signal.aborted) syncStatus.isSyncing = false;
  }
}

async function completeSync(store: AppStore, scope: SessionScope): Promise<void> {
  // A later sync of the small records has pulled only part of them, such as catches without their
  // snapshots. The large phase that follows its success completes both.
  if (store.syncStatus.isSyncing || store.syncStatus.failure !== null) return;
  const nowMs = getCorrectedTimeMs(store);
  await Promise.all([removeUndoneRecords(store), setLocalState(store, lastSyncedAtState, nowMs)]);
  assertSessionOpen(scope);
  store.syncStatus.lastSyncedAt = nowMs;
}

/** Does nothing before the session's first small phase, and only uploads after a failed one. */
async function syncLargeRecords(store: AppStore, scope: SessionScope): Promise<void> {
  if (!getSyncState(store).hasSmallPhaseRun) return;
  await pushRecords(store, scope, LARGE_RECORDS);
  assertSessionOpen(scope);
  if (store.syncStatus.failure !== null) return;
  if (hasRemoteChanges(store, LARGE_RECORDS)) await exchangeRecords(store, scope, LARGE_RECORDS);
  await completeSync(store, scope);
}

/**
 * Returns a function that resolves after a call of `runPhase` that started no earlier. Calls that
 * wait at the same time share one. It never rejects: `syncStatus[failureField]` has the outcome.
 */
function definePhase(
  runPhase: (store: AppStore, scope: SessionScope) => Promise<void>,
  failureField: 'failure' | 'largeRecordFailure',
) {
  const getQueue = defineSessionState(() => ({
    runSerially: pLimit(1),
    waitingRun: undefined as Promise<void> | undefined,
  }));

  async function runAndReport(store: AppStore, scope: SessionScope): Promise<void> {
    if (scope.signal.aborted) return;
    try {
      await runPhase(store, scope);
      assertSessionOpen(scope);
      store.syncStatus[failureField] = null;
      store.syncStatus.rejectedRecords = listRejectedRecords(store, scope);
    } catch (error) {
      if (scope.signal.aborted) return;
      store.syncStatus[failureField] = reportFailure(store.services.logger, 'Sync', error);
    }
  }

  return async (store: AppStore, scope: SessionScope | null): Promise<void> => {
    if (!scope || scope.signal.aborted) return;
    const queue = getQueue(store);
    queue.waitingRun ??= queue.runSerially(() => {
      queue.waitingRun = undefined;
      return runAndReport(store, scope);
    });
    await queue.waitingRun;
  };
}

export const runSmallPhase = definePhase(syncSmallRecords, 'failure');
export const runLargePhase = definePhase(syncLargeRecords, 'largeRecordFailure');

/** Resolves once the small records have synced, and leaves the large ones to follow. Never rejects. */
export async function requestSync(store: AppStore): Promise<void> {
  const { scope } = store;
  await runSmallPhase(store, scope);
  void runLargePhase(store, scope);
}

/** Like `requestSync`, but retries recently rejected records and also waits for the large ones. */
export async function syncNow(store: AppStore): Promise<void> {
  const { scope } = store;
  clearRetryTimes(store);
  await runSmallPhase(store, scope);
  await runLargePhase(store, scope);
}
