import { COASTAL_REGIONS } from '@domain/coastalRegions';
import { calculateDistanceNm, isInBounds, type Bounds } from '@domain/geo';
import { InputError } from '@domain/InputError';
import { formatCoordinates } from '@domain/text/coordinateText';
import { removePinnedFiles } from '@/conditions/cache/cacheFiles';
import type { AppStore } from '@/store/appStore';
import { setLocalState } from '@/store/localState';
import { getCorrectedTimeMs } from '@/store/serverClock';
import { getAreaCenter, isAreaTooLarge } from './areaBounds';
import { areasState, getAreas, patchAreas, type OfflineArea } from './offlineAreas';

const MAX_REGION_DISTANCE_NM = 150;

const CANCELLED_FIELDS = { download: undefined, isCancelled: true };

function formatLocation(bounds: Bounds): string {
  const center = getAreaCenter(bounds);
  const [region] = COASTAL_REGIONS.map((candidate) => ({
    ...candidate,
    distanceNm: calculateDistanceNm(center, candidate),
  }))
    .filter(({ distanceNm }) => distanceNm <= MAX_REGION_DISTANCE_NM)
    .sort((first, second) => first.distanceNm - second.distanceNm);
  if (!region) return formatCoordinates(center);
  return isInBounds(region, bounds) ? region.name : `Near ${region.name}`;
}

/** Names an area after the nearest coastal region, with a number if that name exists. */
export function suggestAreaName(bounds: Bounds, areas: readonly { name: string }[]): string {
  const existingNames = new Set(areas.map((area) => area.name));
  const baseName = formatLocation(bounds);
  let name = baseName;
  for (let suffix = 2; existingNames.has(name); suffix++) name = `${baseName} ${suffix}`;
  return name;
}

function patchArea(store: AppStore, id: string, patch: Partial<OfflineArea>): Promise<void> {
  return patchAreas(store, (area) => area.id === id, patch);
}

function createDownloadFields(store: AppStore) {
  return {
    download: { id: store.services.ids.createId(), failedAttemptCount: 0 },
    isCancelled: false,
    requestedAt: Math.round(getCorrectedTimeMs(store)),
  };
}

/** Stores the area with a download, which `startAreaDownloads` then runs. Resolves to its id. */
export async function createArea(store: AppStore, bounds: Bounds): Promise<string> {
  if (isAreaTooLarge(bounds)) throw new InputError('This area is too large. Zoom in to save it.');
  const id = store.services.ids.createId();
  await setLocalState(store, areasState, (areas) => [
    { id, name: suggestAreaName(bounds, areas), bounds, parts: [], ...createDownloadFields(store) },
    ...areas,
  ]);
  return id;
}

/** Stores a download of the area of `runId`. An existing area keeps its name and takes `bounds`. */
export function saveRunArea(
  store: AppStore,
  { runId, name, bounds }: { runId: string; name: string; bounds: Bounds },
): Promise<void> {
  const fields = { runId, bounds, ...createDownloadFields(store) };
  return setLocalState(store, areasState, (areas) =>
    areas.some((area) => area.runId === runId)
      ? areas.map((area) => (area.runId === runId ? { ...area, ...fields } : area))
      : [{ id: store.services.ids.createId(), name, parts: [], ...fields }, ...areas],
  );
}

/** Downloads whatever is missing or outdated, so it also resumes a cancelled download. */
export function refreshArea(store: AppStore, id: string): Promise<void> {
  return patchArea(store, id, createDownloadFields(store));
}

/** Keeps the files that have arrived. */
export function cancelAreaDownload(store: AppStore, id: string): Promise<void> {
  return patchArea(store, id, CANCELLED_FIELDS);
}

export async function cancelAllAreaDownloads(store: AppStore): Promise<void> {
  const hasDownload = (area: OfflineArea) => area.download !== undefined;
  if (getAreas(store).some(hasDownload)) await patchAreas(store, hasDownload, CANCELLED_FIELDS);
}

export function renameArea(store: AppStore, id: string, name: string): Promise<void> {
  return patchArea(store, id, { name });
}

/** An interruption leaves an empty area in the list, never pinned files without an area. */
export async function deleteArea(store: AppStore, id: string): Promise<void> {
  await patchArea(store, id, { ...CANCELLED_FIELDS, parts: [], fetchedAt: undefined });
  await removePinnedFiles(store, id);
  await setLocalState(store, areasState, (areas) => areas.filter((area) => area.id !== id));
}
