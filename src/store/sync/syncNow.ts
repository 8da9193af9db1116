import { RemoteError } from '@/services/RemoteError';
import type { AppStore } from '../appStore';
import { StorageError } from '../errors';
import { setLocalState } from '../localState';
import { reconcileProfile } from '../profile';
import { assertSessionOpen, defineSessionState, type SessionScope } from '../sessionScope';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { lastSyncedAtState } from './syncProgress';
import type { SyncFailure, SyncStatus } from './syncStatus';

const getSyncRuns = defineSessionState(
  (): { runningSync?: Promise<void>; queuedSync?: Promise<void> } => ({}),
);

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof StorageError) return 'storageFull';
  if (error instanceof RemoteError && error.kind === 'unavailable') return 'offline';
  if (error instanceof RemoteError && error.kind === 'unauthenticated') return 'signInExpired';
  return 'unexpected';
}

async function exchangeRecords(store: AppStore, scope: SessionScope): Promise<Partial<SyncStatus>> {
  const serverTimeMs = await store.services.remoteRecords.readServerTimeMs(scope.uid);
  try {
    await pullRecords(store, scope, serverTimeMs);
    await reconcileProfile(store, scope);
  } catch (error) {
    // Pending records exist only on this device, so full storage must not prevent their upload.
    await pushRecords(store, scope);
    throw error;
  }
  const refusedWrites = await pushRecords(store, scope);
  // The server also refuses a write that became stale after the pull. Another pull resolves those.
  if (refusedWrites.length > 0) await pullRecords(store, scope, serverTimeMs);
  const rejectedRecords = refusedWrites.filter(
    ({ collection, id }) => scope.tables[collection].entries.get(id)?.state === 'pending',
  );

  const lastSyncedAt = store.services.clock.getTimeMs();
  assertSessionOpen(scope);
  await setLocalState(store, lastSyncedAtState, lastSyncedAt);
  return { rejectedRecords, lastSyncedAt };
}

async function runSync(store: AppStore, scope: SessionScope): Promise<void> {
  const isSessionOpen = () => !scope.signal.aborted;
  const updateStatus = (patch: Partial<SyncStatus>) => {
    if (isSessionOpen()) Object.assign(store.syncStatus, patch);
  };

  if (!store.services.network.isOnline()) return updateStatus({ failure: 'offline' });
  updateStatus({ isSyncing: true });
  try {
    updateStatus({ ...(await exchangeRecords(store, scope)), failure: null, isSyncing: false });
  } catch (error) {
    const failure = classifyFailure(error);
    updateStatus({ failure, isSyncing: false });
    if (failure === 'unexpected' && isSessionOpen()) store.services.logger.logError('Sync', error);
  }
}

async function startRun(store: AppStore, scope: SessionScope): Promise<void> {
  if (scope.signal.aborted) return;
  const runs = getSyncRuns(store);
  runs.queuedSync = undefined;
  runs.runningSync = runSync(store, scope).finally(() => {
    runs.runningSync = undefined;
  });
  return runs.runningSync;
}

/**
 * Resolves after a sync that started no earlier than this call; concurrent calls share one.
 * Never rejects: `store.syncStatus` has the outcome.
 */
export async function syncNow(store: AppStore): Promise<void> {
  const { scope } = store;
  if (!scope) return;
  const runs = getSyncRuns(store);
  runs.queuedSync ??= runs.runningSync?.then(() => startRun(store, scope));
  await (runs.queuedSync ?? startRun(store, scope));
}
