import type { CollectionName } from '@domain/records/collections';
import { formatCount } from '@domain/text/numberText';
import { formatAge } from '@domain/time/timeText';
import type { UploadCounts } from '@/photos/photoQueue';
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

/** Returns text such as "3 changes and 1 photo", which is empty if both counts are 0. */
function describeUnsentItems(changeCount: number, photoCount: number): string {
  const parts = [];
  if (changeCount > 0) parts.push(formatCount(changeCount, 'change'));
  if (photoCount > 0) parts.push(formatCount(photoCount, 'photo'));
  return parts.join(' and ');
}

/** Returns the most urgent fact about the records and the photo uploads. */
export function summarizeSyncStatus(status: SyncStatus, uploadCounts: UploadCounts): SyncSummary {
  const { failure, pendingCount, pendingEditCount, rejectedRecords } = status;
  if (failure === 'signInExpired') return { state: 'failed', title: 'Sign in again to sync' };
  if (failure === 'storageFull') return { state: 'failed', title: 'Phone storage is full' };
  if (failure === 'unexpected') return { state: 'failed', title: 'Couldn’t sync' };
  if (rejectedRecords.length > 0) {
    return {
      state: 'failed',
      title: `${formatCount(rejectedRecords.length, 'change')} not accepted`,
    };
  }
  if (uploadCounts.failed > 0) {
    return {
      state: 'failed',
      title: `Couldn’t upload ${formatCount(uploadCounts.failed, 'photo')}`,
    };
  }
  const unsentText = describeUnsentItems(pendingEditCount, uploadCounts.pending);
  if (unsentText) {
    const state = failure === 'offline' ? 'offline' : 'waiting';
    return { state, title: `${unsentText} waiting` };
  }
  if (failure === 'offline') return { state: 'offline', title: 'Offline' };
  if (status.lastSyncedAt === null) return { state: 'waiting', title: 'Getting your records' };
  if (pendingCount > 0) return { state: 'waiting', title: 'Finishing sync' };
  return { state: 'synced', title: 'Up to date' };
}

export function describeLastSync(lastSyncedAt: number | null, nowMs: number): string {
  return lastSyncedAt === null ? 'Not synced yet' : `Last synced ${formatAge(lastSyncedAt, nowMs)}`;
}

export function describeSignOut(status: SyncStatus, uploadCounts: UploadCounts): string {
  const photoCount = uploadCounts.pending + uploadCounts.failed;
  if (status.pendingCount + photoCount === 0) return 'You’ll need a connection to sign in again.';
  const unsentText = describeUnsentItems(status.pendingEditCount, photoCount) || 'Anything';
  return `${unsentText} not sent yet will stay on this phone and sync the next time you sign in here.`;
}
