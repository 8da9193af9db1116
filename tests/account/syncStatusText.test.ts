import { summarizeSyncStatus } from '@/account/syncStatusText';
import { createSyncStatus } from '@/store/sync/syncStatus';

const rejectedRecords = [{ collection: 'spots', id: 'spot-1' }];

test.each([
  [{}, 'synced', 'Up to date'],
  [{ lastSyncedAt: null }, 'waiting', 'Getting your records'],
  [{ pendingCount: 1 }, 'waiting', '1 change waiting'],
  [{ failure: 'offline' }, 'offline', 'Offline'],
  [{ failure: 'offline', pendingCount: 3 }, 'offline', '3 changes waiting'],
  [{ pendingCount: 3, rejectedRecords }, 'failed', '1 change not accepted'],
  [{ failure: 'signInExpired', pendingCount: 3 }, 'failed', 'Sign in again to sync'],
  [{ failure: 'storageFull' }, 'failed', 'Phone storage is full'],
  [{ failure: 'unexpected' }, 'failed', 'Couldn’t sync'],
])('summarizes %j as %s: %s', (overrides, state, title) => {
  const status = { ...createSyncStatus(), lastSyncedAt: 1, ...overrides };
  expect(summarizeSyncStatus(status)).toEqual({ state, title });
});
