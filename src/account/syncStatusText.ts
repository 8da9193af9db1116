import { formatCount } from '@domain/numberText';
import type { CollectionName } from '@domain/records/collections';
import { formatAge } from '@domain/time/timeText';
import type { SyncStatus } from '@/store/sync/syncStatus';

export type SyncSummary = {
  state: 'synced' | 'waiting' | 'offline' | 'failed';
  title: string;
};

export const RECORD_TYPE_NAMES: Record<CollectionName, string> = {
  profiles: 'Settings',
  pushTokens: 'Reminders on this phone',
  spots: 'Spot',
  catches: 'Catch',
  catchConditions: 'Catch conditions',
  photos: 'Photo',
  plans: 'Plan',
  boats: 'Boat',
  trips: 'Trip',
  tracks: 'Trip track',
  serviceItems: 'Service item',
  serviceRecords: 'Service record',
  checklists: 'Checklist',
  checklistItems: 'Checklist item',
};

const NAME_FIELDS = ['name', 'species', 'task', 'title', 'text'];

/** Returns the text by which the user knows `record`, if its type has any. */
export function getRecordName(record: Record<string, unknown>): string | undefined {
  return NAME_FIELDS.map((field) => record[field]).find((value) => typeof value === 'string');
}

/** Returns the most urgent fact about `status`. */
export function summarizeSyncStatus(status: SyncStatus): SyncSummary {
  const { failure, pendingCount, rejectedRecords } = status;
  if (failure === 'signInExpired') return { state: 'failed', title: 'Sign in again to sync' };
  if (failure === 'storageFull') return { state: 'failed', title: 'Phone storage is full' };
  if (failure === 'unexpected') return { state: 'failed', title: 'Couldn’t sync' };
  if (rejectedRecords.length > 0) {
    return {
      state: 'failed',
      title: `${formatCount(rejectedRecords.length, 'change')} not accepted`,
    };
  }
  if (pendingCount > 0) {
    const state = failure === 'offline' ? 'offline' : 'waiting';
    return { state, title: `${formatCount(pendingCount, 'change')} waiting` };
  }
  if (failure === 'offline') return { state: 'offline', title: 'Offline' };
  if (status.lastSyncedAt === null) return { state: 'waiting', title: 'Getting your records' };
  return { state: 'synced', title: 'Up to date' };
}

export function describeLastSync(lastSyncedAt: number | null, nowMs: number): string {
  return lastSyncedAt === null ? 'Not synced yet' : `Last synced ${formatAge(lastSyncedAt, nowMs)}`;
}

export function describeSignOut(pendingCount: number): string {
  if (pendingCount === 0) return 'You’ll need a connection to sign in again.';
  const changes = formatCount(pendingCount, 'unsent change');
  return `${changes} will stay on this phone and sync the next time you sign in here.`;
}
