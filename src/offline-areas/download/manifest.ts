import { getCacheId, type ConditionsKey, type ConditionsType } from '@domain/conditions/keys';
import type { DistrictId } from '@domain/notices/districts';
import type { RefreshOutcome } from '@/conditions/cache/refreshConditions';
import { getPartId, PART_IDS, type PartId } from '../areaParts';
import type { AreaContents, AreaPart } from '../offlineAreas';

/** With no `status`, the download has not yet tried to refresh the file. */
type FileState = Pick<RefreshOutcome, 'sizeBytes'> &
  Partial<Pick<RefreshOutcome, 'status' | 'fetchedAt'>>;

type ManifestEntry = {
  partId: PartId;
  /** Absent for notices, which are outside the conditions cache. */
  key?: ConditionsKey;
  sizeBytes: number;
  isUpdated: boolean;
  fetchedAt?: number;
};

/** The state of each file of an area during a download. */
export type Manifest = Map<string, ManifestEntry>;

/** An old copy of these is as good as a new one. */
const STATIC_TYPES: ConditionsType[] = ['tideExtremes', 'tideCurve', 'currentEvents', 'marineZone'];

export function setKeyState(manifest: Manifest, key: ConditionsKey, state: FileState): void {
  const { status, sizeBytes, fetchedAt } = state;
  const isUpdated = sizeBytes > 0 && (status === 'ready' || STATIC_TYPES.includes(key.type));
  manifest.set(getCacheId(key), { partId: getPartId(key), key, sizeBytes, isUpdated, fetchedAt });
}

export function setDistrictState(manifest: Manifest, id: DistrictId, state: FileState): void {
  const { status, sizeBytes } = state;
  manifest.set(`district_${id}`, { partId: 'notices', sizeBytes, isUpdated: status === 'ready' });
}

export function listManifestKeys(manifest: Manifest): ConditionsKey[] {
  return [...manifest.values()].flatMap(({ key }) => key ?? []);
}

function summarizePart(id: PartId, entries: ManifestEntry[]): AreaPart {
  return {
    id,
    fileCount: entries.length,
    savedCount: entries.filter(({ sizeBytes }) => sizeBytes > 0).length,
    updatedCount: entries.filter(({ isUpdated }) => isUpdated).length,
    sizeBytes: entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
  };
}

/** `previousFetchedAt` dates the forecast files that the download has not read yet. */
export function summarizeManifest(manifest: Manifest, previousFetchedAt?: number): AreaContents {
  const entries = [...manifest.values()];
  const listPartEntries = (id: PartId) => entries.filter(({ partId }) => partId === id);
  const parts = PART_IDS.map((id) => summarizePart(id, listPartEntries(id)));
  const fetchTimesMs = listPartEntries('forecast')
    .filter(({ sizeBytes }) => sizeBytes > 0)
    .flatMap(({ fetchedAt }) => fetchedAt ?? previousFetchedAt ?? []);
  return {
    parts: parts.filter(({ fileCount }) => fileCount > 0),
    fetchedAt: fetchTimesMs.length > 0 ? Math.min(...fetchTimesMs) : undefined,
  };
}
