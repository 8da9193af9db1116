import { joinText } from '@domain/text/joinText';
import { formatNumber } from '@domain/text/numberText';
import { formatAge } from '@domain/time/timeText';
import type { UnitSystem } from '@domain/units';
import { formatRoundedQuantity } from '@/conditions/calculations/conditionsText';
import { FORECAST_DURATION_MS } from '@/conditions/calculations/forecast';
import { PART_NAMES } from './areaParts';
import {
  calculateProgress,
  calculateSizeBytes,
  getPartStatus,
  isAreaOutdated,
  type AreaStatus,
  type PartStatus,
} from './areaStatus';
import type { AreaPart, OfflineArea } from './offlineAreas';

export const BASE_MAP_NOTE = 'Google’s base map is not included. A built-in coastline replaces it.';

const BYTES_PER_KB = 1000;
const KB_PER_MB = 1000;

/** While more parts than this are in progress, listing them says less than the percentage. */
const MAX_PENDING_PART_COUNT = 4;

export function formatFileSize(sizeBytes: number): string {
  const sizeKb = Math.ceil(sizeBytes / BYTES_PER_KB);
  return sizeKb < KB_PER_MB
    ? `${sizeKb}\u00a0KB`
    : `${formatNumber(sizeKb / KB_PER_MB, 1, 1)}\u00a0MB`;
}

export function formatWidth(widthNm: number, units: UnitSystem): string {
  return formatRoundedQuantity('distance', widthNm, units);
}

export function formatProgress(parts: readonly AreaPart[]): string {
  return `${Math.floor(calculateProgress(parts) * 100)}%`;
}

/** Returns text such as "Updated 30 h ago · 1.2 MB" or "Downloading · 40% · 350 KB". */
export function formatAreaSummary(area: OfflineArea, status: AreaStatus, nowMs: number): string {
  const sizeBytes = calculateSizeBytes(area.parts);
  const size = sizeBytes > 0 && formatFileSize(sizeBytes);
  if (status === 'downloading') return joinText(['Downloading', formatProgress(area.parts), size]);
  const age = area.fetchedAt !== undefined && `Updated ${formatAge(area.fetchedAt, nowMs)}`;
  return joinText([age, size || 'Nothing saved yet']);
}

function formatPartNames(heading: string, parts: readonly AreaPart[]): string | undefined {
  if (parts.length === 0) return undefined;
  return `${heading}: ${parts.map(({ id }) => PART_NAMES[id]).join(', ')}`;
}

/** Names the parts that the user cannot rely on yet. Empty if there are none. */
export function formatMissingParts({ parts }: OfflineArea, status: AreaStatus): string {
  const filterParts = (...statuses: PartStatus[]) =>
    parts.filter((part) => statuses.includes(getPartStatus(part)));
  if (status === 'downloading') {
    const pendingParts = filterParts('missing', 'outdated');
    const isListed = pendingParts.length <= MAX_PENDING_PART_COUNT;
    return joinText([isListed && formatPartNames('Still to come', pendingParts)]);
  }
  const missingText = formatPartNames('Missing', filterParts('missing'));
  return joinText([missingText, formatPartNames('Not updated', filterParts('outdated'))], '\n');
}

const WARNINGS: Partial<Record<AreaStatus, string>> = {
  offline: 'No connection. The download continues when you’re back online.',
  signInExpired: 'Your sign-in has expired. The download continues when you sign in again.',
  storageFull: 'This phone’s storage is full. Free up some space to continue.',
  retrying: 'Some sources are slow or down. Trying again shortly.',
  cancelled: 'Download canceled.',
  incomplete: 'Some sources didn’t answer. Refresh to try again.',
};

export function formatWarning(area: OfflineArea, status: AreaStatus, nowMs: number) {
  if (status !== 'complete') return WARNINGS[status];
  const hasExpired = area.fetchedAt !== undefined && nowMs - area.fetchedAt >= FORECAST_DURATION_MS;
  if (hasExpired) return 'The forecast has run out. Refresh before you go.';
  return isAreaOutdated(area, nowMs) ? 'Out of date. Refresh before you go.' : undefined;
}
