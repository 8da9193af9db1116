import { useSnapshot } from 'valtio';
import { getDescriptor, type CollectionName } from '@domain/records/collections';
import { DEFAULT_UPDATED_AT } from '@domain/records/documents';
import type { RecordReference } from '@domain/records/relations';
import type { FailureKind } from '../errors';
import type { RecordEntry } from '../recordTables';
import { useAppStore } from '../StoreContext';

export type SyncStatus = {
  /** Records that the server has not acknowledged. Unedited defaults are not counted. */
  pendingCount: number;
  /** The part of `pendingCount` that the user edited. */
  pendingEditCount: number;
  /** The pending records that the server refused in the last sync. */
  rejectedRecords: readonly RecordReference[];
  /** Server records that this release cannot validate. They are stored but not shown. */
  unreadableCount: number;
  /** The corrected time at the end of the last complete sync. */
  lastSyncedAt: number | null;
  /** True while the small records sync. */
  isSyncing: boolean;
  /** Null if the last sync of the small records succeeded. */
  failure: FailureKind | null;
  /** That of the large records, whose transfer can time out on a link that carries the others. */
  largeRecordFailure: FailureKind | null;
};

export function createSyncStatus(): SyncStatus {
  return {
    pendingCount: 0,
    pendingEditCount: 0,
    rejectedRecords: [],
    unreadableCount: 0,
    lastSyncedAt: null,
    isSyncing: false,
    failure: null,
    largeRecordFailure: null,
  };
}

/** Returns the contribution of `entries` to the counts of the sync status. */
export function countEntries(
  entries: readonly { collection: CollectionName; entry?: RecordEntry }[],
) {
  const counts = { pendingCount: 0, pendingEditCount: 0, unreadableCount: 0 };
  for (const { collection, entry } of entries) {
    if (entry?.state === 'unreadable') counts.unreadableCount += 1;
    if (entry?.state !== 'pending') continue;
    const { updatedAt, addedAt } = entry.document;
    const isDefault = updatedAt === DEFAULT_UPDATED_AT && addedAt === undefined;
    const { isAutomatic } = getDescriptor(collection);
    if (isAutomatic || !isDefault) counts.pendingCount += 1;
    if (!isAutomatic && !isDefault) counts.pendingEditCount += 1;
  }
  return counts;
}

export function useSyncStatus(): Readonly<SyncStatus> {
  return useSnapshot(useAppStore().syncStatus);
}
