import { getCacheId, type ConditionsKey } from '@domain/conditions/keys';
import type { DistrictId } from '@domain/notices/districts';
import { setPinnedKeys } from '@/conditions/cache/pinnedKeys';
import { readCachedConditions, readCachedSizes } from '@/conditions/cache/readCachedConditions';
import { refreshConditions, type RefreshOutcome } from '@/conditions/cache/refreshConditions';
import { splitIntoRequests } from '@/conditions/cache/requestSlots';
import { findNoticesFile, refreshNotices } from '@/notices/noticeCache';
import { RemoteError } from '@/services/RemoteError';
import type { AppStore } from '@/store/appStore';
import { StorageError } from '@/store/errors';
import { getRecords } from '@/store/records';
import { patchAreas, type OfflineArea } from '../offlineAreas';
import { createAreaPlan, type AreaPlan } from './areaPlan';
import {
  listManifestKeys,
  setDistrictState,
  setKeyState,
  summarizeManifest,
  type Manifest,
} from './manifest';

type Attempt = { store: AppStore; area: OfflineArea; manifest: Manifest; signal: AbortSignal };

// React Native's AbortSignal has no `throwIfAborted`.
function throwIfAborted({ signal, area }: Attempt): void {
  if (signal.aborted) throw new Error(`The download of area ${area.id} was aborted`);
}

/** Has no effect once the download of `area` has been cancelled or replaced. */
export function patchDownload(store: AppStore, area: OfflineArea, patch: Partial<OfflineArea>) {
  return patchAreas(store, ({ download }) => download?.id === area.download?.id, patch);
}

function saveProgress({ store, area, manifest }: Attempt): Promise<void> {
  return patchDownload(store, area, summarizeManifest(manifest, area.fetchedAt));
}

/** Pins `keys` before they are downloaded, so that they are never evictable. */
async function addKeys(attempt: Attempt, keys: ConditionsKey[]): Promise<void> {
  const { store, area, manifest } = attempt;
  const sizes = await readCachedSizes(store, keys);
  throwIfAborted(attempt);
  keys.forEach((key, index) => setKeyState(manifest, key, { sizeBytes: sizes[index]! }));
  await setPinnedKeys(store, area.id, listManifestKeys(manifest));
}

/** Lists the forecasts and advisories that the saved lookups among `keys` add to the manifest. */
async function listNewZoneKeys({ store, manifest }: Attempt, keys: ConditionsKey[]) {
  const lookupKeys = keys.filter((key) => key.type === 'marineZone');
  const getEntry = await readCachedConditions(store, lookupKeys);
  const zoneIds = new Set(lookupKeys.flatMap((key) => getEntry(key)?.payload?.zoneId ?? []));
  return [...zoneIds]
    .flatMap((zoneId): ConditionsKey[] => [
      { type: 'marineForecast', zoneId },
      { type: 'advisories', zoneId },
    ])
    .filter((key) => !manifest.has(getCacheId(key)));
}

/** Fills the manifest from the device's files. Resolves to the keys of the zones known so far. */
async function loadManifest(attempt: Attempt, plan: AreaPlan): Promise<ConditionsKey[]> {
  const zoneKeys = await listNewZoneKeys(attempt, plan.pointKeys);
  await addKeys(attempt, [...plan.tileKeys, ...plan.pointKeys, ...zoneKeys]);
  for (const districtId of plan.districtIds) {
    const file = await findNoticesFile(attempt.store, districtId);
    setDistrictState(attempt.manifest, districtId, { sizeBytes: file?.sizeBytes ?? 0 });
  }
  await saveProgress(attempt);
  return zoneKeys;
}

/** Rejects if an outcome shows that further requests would fail too. */
async function recordOutcomes(attempt: Attempt, outcomes: RefreshOutcome[]): Promise<void> {
  throwIfAborted(attempt);
  // A failed write leaves the previous file, and so its state, in place.
  const storedOutcomes = outcomes.filter(({ status }) => status !== 'storageFull');
  for (const outcome of storedOutcomes) setKeyState(attempt.manifest, outcome.key, outcome);
  await saveProgress(attempt);
  if (storedOutcomes.length < outcomes.length) throw new StorageError('conditions file');
  for (const { key, errorKind } of outcomes) {
    if (errorKind === 'unavailable' || errorKind === 'unauthenticated') {
      throw new RemoteError(errorKind, `The request for a ${key.type} key failed: ${errorKind}`);
    }
  }
}

/** Requests every tile without waiting for the pending ones, and records each as it arrives. */
function downloadTiles(attempt: Attempt, keys: ConditionsKey[]): Promise<void> {
  return new Promise((resolve, reject) => {
    refreshConditions(attempt.store, keys, {
      signal: attempt.signal,
      isThrottled: true,
      onOutcome: (outcome) => recordOutcomes(attempt, [outcome]).catch(reject),
    })
      .then((outcomes) => recordOutcomes(attempt, outcomes))
      .then(resolve, reject);
  });
}

/** Completes each request before the next, which keeps the providers' backlogs short. */
async function downloadInSequence(attempt: Attempt, keys: ConditionsKey[]): Promise<void> {
  const { store, signal } = attempt;
  for (const batch of splitIntoRequests(keys)) {
    const outcomes = await refreshConditions(store, batch, { signal, isThrottled: true });
    // Zones are added before their lookups are recorded, or the part would seem complete.
    const zoneKeys = await listNewZoneKeys(attempt, batch);
    if (zoneKeys.length > 0) await addKeys(attempt, zoneKeys);
    await recordOutcomes(attempt, outcomes);
    await downloadInSequence(attempt, zoneKeys);
  }
}

async function downloadNotices(attempt: Attempt, districtIds: DistrictId[]): Promise<void> {
  for (const districtId of districtIds) {
    throwIfAborted(attempt);
    const outcome = await refreshNotices(attempt.store, districtId);
    throwIfAborted(attempt);
    setDistrictState(attempt.manifest, districtId, outcome);
    await saveProgress(attempt);
    if (outcome.status === 'storageFull') throw new StorageError('notices file');
  }
}

/**
 * Makes one attempt at every file of `area`. A file that is up to date causes no request, so a
 * second call resumes the first. Rejects with `StorageError` if storage is full, with `RemoteError`
 * if the server is unreachable or the sign-in has expired, and when `signal` aborts.
 */
export async function downloadArea(store: AppStore, area: OfflineArea, signal: AbortSignal) {
  const controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort());
  const attempt: Attempt = { store, area, manifest: new Map(), signal: controller.signal };
  const nowMs = store.services.clock.getTimeMs();
  const plan = createAreaPlan(area.bounds, getRecords(store, 'spots'), nowMs);
  try {
    const zoneKeys = await loadManifest(attempt, plan);
    await Promise.all([
      downloadTiles(attempt, plan.tileKeys),
      downloadInSequence(attempt, [...zoneKeys, ...plan.pointKeys]),
      downloadNotices(attempt, plan.districtIds),
    ]);
    return summarizeManifest(attempt.manifest).parts;
  } finally {
    // After a rejection, stops the two sequences that are still running.
    controller.abort();
  }
}
