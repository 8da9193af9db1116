import { proxy } from 'valtio';
import { DAY_MS } from '@domain/durations';
import type { FailureKind } from '@/store/errors';
import { defineSessionState } from '@/store/sessionScope';
import type { AreaPart, OfflineArea } from './offlineAreas';

/** Why a download is between two attempts. */
export type Interruption = 'offline' | 'signInExpired' | 'storageFull' | 'retrying';

const INTERRUPTIONS_BY_FAILURE: Partial<Record<FailureKind, Interruption>> = {
  offline: 'offline',
  signInExpired: 'signInExpired',
  storageFull: 'storageFull',
  rateLimited: 'retrying',
};

/** Returns undefined for a failure that need not affect the next file. */
export function getInterruption(failure: FailureKind): Interruption | undefined {
  return INTERRUPTIONS_BY_FAILURE[failure];
}

/** Keyed by download id. Kept in memory, because full storage could not record `storageFull`. */
export const getInterruptions = defineSessionState(() =>
  proxy<Record<string, Interruption | undefined>>({}),
);

export type AreaStatus = Interruption | 'downloading' | 'cancelled' | 'incomplete' | 'complete';

/** Four newer forecasts have been issued by then. */
const MAX_READY_AGE_MS = DAY_MS;

/** An `outdated` part has every file, but the latest download did not refresh them all. */
export type PartStatus = 'missing' | 'outdated' | 'complete';

export function getPartStatus({ fileCount, savedCount, updatedCount }: AreaPart): PartStatus {
  if (savedCount < fileCount) return 'missing';
  return updatedCount < fileCount ? 'outdated' : 'complete';
}

export function arePartsComplete(parts: readonly AreaPart[]): boolean {
  return parts.length > 0 && parts.every((part) => getPartStatus(part) === 'complete');
}

export function isAreaOutdated({ fetchedAt }: OfflineArea, nowMs: number): boolean {
  return fetchedAt !== undefined && nowMs - fetchedAt >= MAX_READY_AGE_MS;
}

export function getAreaStatus(area: OfflineArea, interruption?: Interruption): AreaStatus {
  if (area.download) return interruption ?? 'downloading';
  if (arePartsComplete(area.parts)) return 'complete';
  return area.isCancelled ? 'cancelled' : 'incomplete';
}

export function calculateProgress(parts: readonly AreaPart[]): number {
  const fileCount = parts.reduce((sum, part) => sum + part.fileCount, 0);
  const updatedCount = parts.reduce((sum, part) => sum + part.updatedCount, 0);
  return fileCount > 0 ? updatedCount / fileCount : 0;
}

export function calculateSizeBytes(parts: readonly AreaPart[]): number {
  return parts.reduce((sum, part) => sum + part.sizeBytes, 0);
}
