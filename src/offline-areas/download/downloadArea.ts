import { groupItems, splitIntoChunks } from '@domain/arrays';
import { MAX_REFRESH_KEY_COUNT } from '@domain/conditions/cacheDocument';
import { getRefreshIntervalMs, type ConditionsKey } from '@domain/conditions/keys';
import { DAY_MS } from '@domain/durations';
import { runSteps } from '@domain/steps';
import { listZonesInBounds } from '@domain/zones/findZones';
import { listZoneCellKeys } from '@domain/zones/zoneCells';
import { addPinnedKeys, setPinnedKeys } from '@/conditions/cache/cacheFiles';
import { readCachedConditions, readCachedSizes } from '@/conditions/cache/readCachedConditions';
import { refreshConditions, type RefreshOutcome } from '@/conditions/cache/refreshConditions';
import type { AppStore } from '@/store/appStore';
import { getRecords } from '@/store/records';
import { getCorrectedTimeMs } from '@/store/serverClock';
import { getPartId, PART_IDS, type PartId } from '../areaParts';
import { arePartsComplete, getInterruption, type Interruption } from '../areaStatus';
import { patchAreas, type AreaContents, type AreaPart, type OfflineArea } from '../offlineAreas';
import { listAreaKeys } from './areaPlan';

/** With `incomplete`, every file was requested and the provider of some failed. */
type AttemptResult = 'complete' | 'incomplete' | Interruption;

/** Has no effect once the download of `area` has been cancelled or replaced. */
export function patchDownload(store: AppStore, area: OfflineArea, patch: Partial<OfflineArea>) {
  return patchAreas(store, ({ download }) => download?.id === area.download?.id, patch);
}

function isUpdated({ key, status, sizeBytes }: RefreshOutcome): boolean {
  // An old copy of predictions or boundaries is as good as a new one.
  const isStatic = getRefreshIntervalMs(key) >= DAY_MS;
  return sizeBytes > 0 && (status === 'ready' || isStatic);
}

function summarizePart(id: PartId, files: RefreshOutcome[]): AreaPart {
  return {
    id,
    fileCount: files.length,
    savedCount: files.filter(({ sizeBytes }) => sizeBytes > 0).length,
    updatedCount: files.filter(isUpdated).length,
    sizeBytes: files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
  };
}

function summarizeFiles(files: RefreshOutcome[]): AreaContents {
  const filesByPartId = groupItems(files, ({ key }) => getPartId(key));
  const parts = PART_IDS.map((id) => summarizePart(id, filesByPartId.get(id) ?? []));
  const fetchTimesMs = (filesByPartId.get('forecast') ?? [])
    .filter(({ sizeBytes }) => sizeBytes > 0)
    .flatMap(({ fetchedAt }) => fetchedAt ?? []);
  return {
    parts: parts.filter(({ fileCount }) => fileCount > 0),
    fetchedAt: fetchTimesMs.length > 0 ? Math.min(...fetchTimesMs) : undefined,
  };
}

/** Returns the reason why further requests would fail too. */
function findInterruption(outcomes: RefreshOutcome[]): Interruption | undefined {
  if (outcomes.some(({ status }) => status === 'storageFull')) return 'storageFull';
  return outcomes.map(({ failure }) => failure && getInterruption(failure)).find(Boolean);
}

// React Native's AbortSignal has no `throwIfAborted`.
function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The download of an area was aborted');
}

/**
 * Pins the keys that `area` is known to need, and records the state of their files before the
 * refresh. A file that has not been read has the age of the area.
 */
async function planFiles(store: AppStore, area: OfflineArea, signal: AbortSignal) {
  const getEntry = await readCachedConditions(store, listZoneCellKeys(area.bounds));
  const zoneSteps = listZonesInBounds(area.bounds, (key) => getEntry(key)?.payload ?? []);
  const zones = (await runSteps(zoneSteps, { signal })) ?? [];
  throwIfAborted(signal);
  const spots = getRecords(store, 'spots');
  const keys = listAreaKeys(area.bounds, spots, getCorrectedTimeMs(store), zones);
  const sizes = await readCachedSizes(store, keys);
  const files = new Map<ConditionsKey, RefreshOutcome>();
  for (const [index, key] of keys.entries()) {
    files.set(key, { key, status: 'loading', fetchedAt: area.fetchedAt, sizeBytes: sizes[index]! });
  }

  throwIfAborted(signal);
  await addPinnedKeys(store, area.id, keys);
  await patchDownload(store, area, summarizeFiles([...files.values()]));
  return files;
}

/**
 * Makes one attempt at every file of `area`. A file that is up to date is not downloaded, so a
 * second call resumes the first. Rejects if `signal` aborts or the progress cannot be stored.
 */
export async function downloadArea(
  store: AppStore,
  area: OfflineArea,
  signal: AbortSignal,
): Promise<AttemptResult> {
  const options = { signal, isManualRetry: area.download?.failedAttemptCount === 0 };

  // The plan is made twice, because the zone polygons add forecasts and advisories to it.
  await planFiles(store, area, signal);
  await refreshConditions(store, listZoneCellKeys(area.bounds), options);
  const files = await planFiles(store, area, signal);
  const keys = [...files.keys()];
  const getContents = () => summarizeFiles([...files.values()]);

  for (const batch of splitIntoChunks(keys, MAX_REFRESH_KEY_COUNT)) {
    const outcomes = await refreshConditions(store, batch, options);
    throwIfAborted(signal);
    for (const [index, outcome] of outcomes.entries()) {
      // A failed write leaves the previous file in place.
      if (outcome.status !== 'storageFull') files.set(batch[index]!, outcome);
    }
    await patchDownload(store, area, getContents());
    const interruption = findInterruption(outcomes);
    if (interruption) return interruption;
  }
  if (!arePartsComplete(getContents().parts)) return 'incomplete';

  // Only now are the files of earlier downloads, such as last month's tides, no longer needed.
  throwIfAborted(signal);
  await setPinnedKeys(store, area.id, keys);
  return 'complete';
}
