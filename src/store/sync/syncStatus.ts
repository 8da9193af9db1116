import type { RecordReference } from '@domain/records/relations';

export type SyncFailure = 'offline' | 'signInExpired' | 'storageFull' | 'unexpected';

export type SyncStatus = {
  /** Edited records that the server has not acknowledged. Unedited defaults are not counted. */
  pendingCount: number;
  /** The pending records that the server refused in the last sync. */
  rejectedRecords: readonly RecordReference[];
  /** Server records that this release cannot validate. They are stored but not shown. */
  unreadableCount: number;
  /** The device's time at the end of the last complete sync. */
  lastSyncedAt: number | null;
  isSyncing: boolean;
  /** Null if the last sync completed. */
  failure: SyncFailure | null;
};

export function createSyncStatus(): SyncStatus {
  return {
    pendingCount: 0,
    rejectedRecords: [],
    unreadableCount: 0,
    lastSyncedAt: null,
    isSyncing: false,
    failure: null,
  };
}
