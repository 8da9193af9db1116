import { summarizeSyncStatus } from '@/account/syncStatusText';
import { createSyncStatus } from '@/store/sync/syncStatus';

const SYNCED_STATUS = { ...createSyncStatus(), lastSyncedAt: 1 };
const NO_UPLOADS = { pending: 0, failed: 0 };
const rejectedRecords = [{ collection: 'spots', id: 'spot-1' }];

test.each([
  [{}, 'synced', 'Up to date'],
  [{ lastSyncedAt: null }, 'waiting', 'Getting your records'],
  [{ pendingCount: 1, pendingEditCount: 1 }, 'waiting', '1 change waiting'],
  [{ pendingCount: 24, pendingEditCount: 12 }, 'waiting', '12 changes waiting'],
  [{ pendingCount: 1 }, 'waiting', 'Finishing sync'],
  [{ failure: 'offline' }, 'offline', 'Offline'],
  [{ failure: 'offline', pendingCount: 3, pendingEditCount: 3 }, 'offline', '3 changes waiting'],
  [{ pendingCount: 3, pendingEditCount: 3, rejectedRecords }, 'failed', '1 change not accepted'],
  [
    { failure: 'signInExpired', pendingCount: 3, pendingEditCount: 3 },
    'failed',
    'Sign in again to sync',
  ],
  [{ failure: 'storageFull' }, 'failed', 'Phone storage is full'],
  [{ failure: 'serverError' }, 'failed', 'Server problem'],
  [{ failure: 'unexpected' }, 'failed', 'Couldn’t sync'],
  [{ largeRecordFailure: 'offline' }, 'failed', 'Couldn’t sync a track'],
  [{ largeRecordFailure: 'storageFull' }, 'failed', 'Phone storage is full'],
  [{ failure: 'offline', largeRecordFailure: 'offline' }, 'offline', 'Offline'],
])('summarizes %j as %s: %s', (overrides, state, title) => {
  const status = { ...SYNCED_STATUS, ...overrides };
  expect(summarizeSyncStatus(status, NO_UPLOADS)).toEqual({ state, title });
});

test.each([
  [0, { pending: 2, failed: 0 }, 'waiting', '2 photos waiting'],
  [3, { pending: 1, failed: 0 }, 'waiting', '3 changes and 1 photo waiting'],
  [0, { pending: 2, failed: 1 }, 'failed', 'Couldn’t upload 1 photo'],
])(
  'summarizes %i changes and the uploads %j as %s: %s',
  (pendingCount, uploadCounts, state, title) => {
    const status = { ...SYNCED_STATUS, pendingCount, pendingEditCount: pendingCount };
    expect(summarizeSyncStatus(status, uploadCounts)).toEqual({ state, title });
  },
);
