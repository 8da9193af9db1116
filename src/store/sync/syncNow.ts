import { RemoteError } from '@/services/RemoteError';
import type { AppStore, UserData } from '../appStore';
import { StorageError } from '../errors';
import { setLocalState } from '../localState';
import { reconcileProfile } from '../profile';
import { assertSessionOpen } from '../storageQueue';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { lastSyncedAtState } from './syncProgress';
import type { SyncFailure, SyncStatus } from './syncStatus';

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof StorageError) return 'storageFull';
  if (error instanceof RemoteError && error.kind === 'unavailable') return 'offline';
  if (error instanceof RemoteError && error.kind === 'unauthenticated') return 'signInExpired';
  return 'unexpected';
}

async function exchangeRecords(store: AppStore, userData: UserData): Promise<Partial<SyncStatus>> {
  const serverTimeMs = await store.services.remoteRecords.readServerTimeMs(userData.uid);
  try {
    await pullRecords(store, userData, serverTimeMs);
    await reconcileProfile(store, userData);
  } catch (error) {
    // Pending records exist only on this device, so full storage must not prevent their upload.
    await pushRecords(store, userData);
    throw error;
  }
  const refusedWrites = await pushRecords(store, userData);
  // The server also refuses a write that became stale after the pull. Another pull resolves those.
  if (refusedWrites.length > 0) await pullRecords(store, userData, serverTimeMs);
  const rejectedRecords = refusedWrites.filter(
    ({ collection, id }) => userData.tables[collection].entries.get(id)?.state === 'pending',
  );

  const lastSyncedAt = store.services.clock.getTimeMs();
  assertSessionOpen(store, userData);
  await setLocalState(store, lastSyncedAtState, lastSyncedAt);
  return { rejectedRecords, lastSyncedAt };
}

async function runSync(store: AppStore, userData: UserData): Promise<void> {
  const isSessionOpen = () => store.userData === userData;
  const updateStatus = (patch: Partial<SyncStatus>) => {
    if (isSessionOpen()) Object.assign(store.syncStatus, patch);
  };

  if (!isSessionOpen()) return;
  if (!store.services.network.isOnline()) return updateStatus({ failure: 'offline' });
  updateStatus({ isSyncing: true });
  try {
    updateStatus({ ...(await exchangeRecords(store, userData)), failure: null, isSyncing: false });
  } catch (error) {
    const failure = classifyFailure(error);
    updateStatus({ failure, isSyncing: false });
    if (failure === 'unexpected' && isSessionOpen()) store.services.logger.logError('Sync', error);
  }
}

function startRun(store: AppStore, userData: UserData): Promise<void> {
  userData.queuedSync = undefined;
  userData.runningSync = runSync(store, userData).finally(() => {
    userData.runningSync = undefined;
  });
  return userData.runningSync;
}

/**
 * Resolves after a sync that started no earlier than this call; concurrent calls share one.
 * Never rejects: `store.syncStatus` has the outcome.
 */
export async function syncNow(store: AppStore): Promise<void> {
  const { userData } = store;
  if (!userData) return;
  userData.queuedSync ??= userData.runningSync?.then(() => startRun(store, userData));
  await (userData.queuedSync ?? startRun(store, userData));
}
