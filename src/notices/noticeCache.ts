import { proxy, ref } from 'valtio';
import { decodeDistrictNotices, type DistrictNotices } from '@domain/notices/districtNotices';
import type { DistrictId } from '@domain/notices/districts';
import type { FileEntry } from '@/services/files';
import { RemoteError } from '@/services/RemoteError';
import type { AppStore } from '@/store/appStore';
import { defineDeviceState } from '@/store/sessionScope';

// Notices are public and there are nine files at most, so they are neither per user nor evicted.
const CACHE_DIRECTORY = 'notices';

type RefreshStatus = 'ready' | 'offline' | 'failed' | 'storageFull';

export type NoticesStatus = 'loading' | RefreshStatus;

/** `sizeBytes` is the size of the district's file afterwards, or 0 if there is none. */
type NoticesOutcome = { status: RefreshStatus; sizeBytes: number };

/** Older `content` can exist with any `status`. */
export type DistrictState = { status: NoticesStatus; content?: DistrictNotices };

// `ref` keeps valtio from creating a proxy for every notice.
type DistrictStateRef = ReturnType<typeof ref<DistrictState>>;

export const getDistrictStates = defineDeviceState(() =>
  proxy<Partial<Record<DistrictId, DistrictStateRef>>>({}),
);

const getRunningRefreshes = defineDeviceState(() => new Map<DistrictId, Promise<NoticesOutcome>>());

const getFileName = (districtId: DistrictId) => `district-${districtId}.bin`;
const getFilePath = (districtId: DistrictId) => `${CACHE_DIRECTORY}/${getFileName(districtId)}`;

function updateState(store: AppStore, districtId: DistrictId, patch: DistrictState): void {
  const states = getDistrictStates(store);
  states[districtId] = ref({ ...states[districtId], ...patch });
}

/** Resolves to undefined if the district is not cached. Decodes nothing. */
export async function findNoticesFile(
  store: AppStore,
  districtId: DistrictId,
): Promise<FileEntry | undefined> {
  const files = await store.services.documentFiles.listFiles(CACHE_DIRECTORY);
  return files.find(({ name }) => name === getFileName(districtId));
}

/** Publishes the cached content unless it is in memory already, and resolves to its size. */
async function loadCachedFile(store: AppStore, districtId: DistrictId): Promise<number> {
  try {
    const payload = await store.services.documentFiles.readBytes(getFilePath(districtId));
    if (payload && !getDistrictStates(store)[districtId]?.content) {
      updateState(store, districtId, {
        status: 'loading',
        content: decodeDistrictNotices(payload),
      });
    }
    return payload?.length ?? 0;
  } catch (error) {
    store.services.logger.logError(`Read the cached notices of district ${districtId}`, error);
    return 0;
  }
}

async function downloadDistrict(store: AppStore, districtId: DistrictId): Promise<NoticesOutcome> {
  const { network, remoteNotices, documentFiles, logger } = store.services;
  const sizeBytes = await loadCachedFile(store, districtId);
  if (!network.isOnline()) return { status: 'offline', sizeBytes };

  let payload: Uint8Array | null;
  try {
    payload = await remoteNotices.readPayload(districtId);
    if (!payload) return { status: 'failed', sizeBytes };
    updateState(store, districtId, { status: 'loading', content: decodeDistrictNotices(payload) });
  } catch (error) {
    const isUnreachable = error instanceof RemoteError && error.kind === 'unavailable';
    if (!isUnreachable) logger.logError(`Download the notices of district ${districtId}`, error);
    return { status: isUnreachable ? 'offline' : 'failed', sizeBytes };
  }

  try {
    await documentFiles.writeBytes(getFilePath(districtId), payload);
    return { status: 'ready', sizeBytes: payload.length };
  } catch (error) {
    logger.logError(`Cache the notices of district ${districtId}`, error);
    return { status: 'storageFull', sizeBytes };
  }
}

/** Publishes the cached copy, then the server's. Never rejects. Concurrent calls share one read. */
export function refreshNotices(store: AppStore, districtId: DistrictId): Promise<NoticesOutcome> {
  const runningRefreshes = getRunningRefreshes(store);
  const runningRefresh = runningRefreshes.get(districtId);
  if (runningRefresh) return runningRefresh;

  updateState(store, districtId, { status: 'loading' });
  const refresh = downloadDistrict(store, districtId).then((outcome) => {
    runningRefreshes.delete(districtId);
    updateState(store, districtId, { status: outcome.status });
    return outcome;
  });
  runningRefreshes.set(districtId, refresh);
  return refresh;
}
