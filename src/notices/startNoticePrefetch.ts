import { decompressJson } from '@domain/compressedJson';
import type { ConditionsKeyOf } from '@domain/conditions/keys';
import { HOUR_MS } from '@domain/durations';
import {
  DISTRICT_IDS,
  findDistrictId,
  listIssuers,
  type DistrictId,
} from '@domain/notices/districts';
import { NOTICE_SOURCE_NAME, type DistrictNotices, type StoredFeed } from '@domain/notices/notice';
import type { ConditionsEntry } from '@/conditions/cache/conditionsState';
import { setPinnedKeys } from '@/conditions/cache/cacheFiles';
import { readCachedConditions } from '@/conditions/cache/readCachedConditions';
import { importConditions, refreshConditions } from '@/conditions/cache/refreshConditions';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { combineSubscriptions, startTask } from '@/store/backgroundTask';
import { getProfile } from '@/store/profile';
import { getCorrectedTimeMs } from '@/store/serverClock';

const PREFETCH_INTERVAL_MS = HOUR_MS;

/** Release 1.0 kept one file for each district here, outside the conditions cache. */
const FORMAT_1_DIRECTORY = 'notices';

type Format1File = { content: { checkedAt: number; feeds: StoredFeed[]; omittedCount: number } };

function getNoticesKey(districtId: DistrictId): ConditionsKeyOf<'notices'> {
  return { type: 'notices', districtId };
}

/** Returns undefined if the file is corrupt. */
function decodeFormat1File(
  bytes: Uint8Array,
  districtId: DistrictId,
): ConditionsEntry<DistrictNotices> | undefined {
  try {
    const { checkedAt, feeds, omittedCount } = decompressJson<Format1File>(bytes).content;
    const hasBroadcastFeed = feeds.some(({ source }) => source === 'broadcast');
    const missingIssuers = hasBroadcastFeed ? [] : listIssuers(districtId);
    const payload = { feeds, missingIssuers, omittedCount };
    return { source: NOTICE_SOURCE_NAME, issuedAt: checkedAt, fetchedAt: checkedAt, payload };
  } catch {
    return undefined;
  }
}

async function migrateFormat1Files(store: AppStore): Promise<void> {
  const { documentFiles } = store.services;
  if ((await documentFiles.listFiles(FORMAT_1_DIRECTORY)).length === 0) return;
  for (const districtId of DISTRICT_IDS) {
    const bytes = await documentFiles.readBytes(`${FORMAT_1_DIRECTORY}/district-${districtId}.bin`);
    const entry = bytes && decodeFormat1File(bytes, districtId);
    if (entry) await importConditions(store, getNoticesKey(districtId), entry);
  }
  await documentFiles.removePath(FORMAT_1_DIRECTORY);
}

async function prefetchHomeDistrict(store: AppStore): Promise<void> {
  const { homeLat, homeLon } = getProfile(store);
  const districtId = findDistrictId({ lat: homeLat, lon: homeLon });
  if (districtId === undefined) return;

  const key = getNoticesKey(districtId);
  const entry = (await readCachedConditions(store, [key]))(key);
  const isRecent = entry && getCorrectedTimeMs(store) - entry.fetchedAt < PREFETCH_INTERVAL_MS;
  if (!isRecent) await refreshConditions(store, [key]);
}

/** Keeps the home district cached for a user who first opens Notices with no signal. */
export function startNoticePrefetch(store: AppStore): Unsubscribe {
  const setUpTask = startTask(store, {
    operation: 'Retain saved notices',
    triggers: [],
    async runTask() {
      // There are only nine lists, so every one that the user has opened stays available offline.
      await setPinnedKeys(store, 'notices', DISTRICT_IDS.map(getNoticesKey));
      await migrateFormat1Files(store);
    },
  });
  const prefetchTask = startTask(store, {
    operation: 'Prefetch notices',
    triggers: ['profiles', 'foreground', 'reconnect'],
    requiresNetwork: true,
    runTask: () => prefetchHomeDistrict(store),
  });
  return combineSubscriptions([setUpTask.stopTask, prefetchTask.stopTask]);
}
