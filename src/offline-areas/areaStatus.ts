import { DAY_MS } from '@domain/durations';
import type { Interruption } from './download/interruptions';
import type { AreaPart, OfflineArea } from './offlineAreas';

export type AreaStatus = Interruption | 'downloading' | 'cancelled' | 'incomplete' | 'complete';

/** Four newer forecasts have been issued by then. */
const MAX_READY_AGE_MS = DAY_MS;

/** An `outdated` part has every file, but the latest download did not refresh them all. */
export type PartStatus = 'missing' | 'outdated' | 'complete';

export function getPartStatus({ fileCount, savedCount, updatedCount }: AreaPart): PartStatus {
  if (savedCount < fileCount) return 'missing';
  return updatedCount < fileCount ? 'outdated' : 'complete';
}

export function isComplete(parts: readonly AreaPart[]): boolean {
  return parts.length > 0 && parts.every((part) => getPartStatus(part) === 'complete');
}

export function isAreaOutdated({ fetchedAt }: OfflineArea, nowMs: number): boolean {
  return fetchedAt !== undefined && nowMs - fetchedAt >= MAX_READY_AGE_MS;
}

export function getAreaStatus(area: OfflineArea, interruption?: Interruption): AreaStatus {
  if (area.download) return interruption ?? 'downloading';
  if (isComplete(area.parts)) return 'complete';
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
