import { formatCount } from '@domain/text/numberText';
import { formatAge } from '@domain/time/timeText';
import type { UploadCounts } from '@/photos/photoQueue';
import type { FailureKind } from '@/store/errors';
import type { SyncStatus } from '@/store/sync/syncStatus';

export type SyncSummary = {
  state: 'synced' | 'waiting' | 'offline' | 'failed';
  title: string;
};

const FAILURE_TITLES: Partial<Record<FailureKind, string>> = {
  signInExpired: 'Sign in again to sync',
  storageFull: 'Phone storage is full',
  serverError: 'Server problem',
  rateLimited: 'Server is busy',
};

/** Returns text such as "3 changes and 1 photo", which is empty if both counts are 0. */
export function formatUnsentItems(changeCount: number, photoCount: number): string {
  const parts = [];
  if (changeCount > 0) parts.push(formatCount(changeCount, 'change'));
  if (photoCount > 0) parts.push(formatCount(photoCount, 'photo'));
  return parts.join(' and ');
}

/** Returns the most urgent fact about the records and the photo uploads. */
export function summarizeSyncStatus(status: SyncStatus, uploadCounts: UploadCounts): SyncSummary {
  const { failure, largeRecordFailure, pendingCount, pendingEditCount, rejectedRecords } = status;
  if (failure && failure !== 'offline') {
    return { state: 'failed', title: FAILURE_TITLES[failure] ?? 'Couldn’t sync' };
  }
  if (!failure && largeRecordFailure) {
    return {
      state: 'failed',
      title: FAILURE_TITLES[largeRecordFailure] ?? 'Couldn’t sync a track',
    };
  }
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
  const unsentText = formatUnsentItems(pendingEditCount, uploadCounts.pending);
  if (unsentText) {
    const state = failure === 'offline' ? 'offline' : 'waiting';
    return { state, title: `${unsentText} waiting` };
  }
  if (failure === 'offline') return { state: 'offline', title: 'Offline' };
  if (status.lastSyncedAt === null) return { state: 'waiting', title: 'Getting your records' };
  if (pendingCount > 0) return { state: 'waiting', title: 'Finishing sync' };
  return { state: 'synced', title: 'Up to date' };
}

export function formatLastSync(lastSyncedAt: number | null, nowMs: number): string {
  return lastSyncedAt === null ? 'Not synced yet' : `Last synced ${formatAge(lastSyncedAt, nowMs)}`;
}
