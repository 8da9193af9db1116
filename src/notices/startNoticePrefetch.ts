import { HOUR_MS } from '@domain/durations';
import { findDistrictId } from '@domain/notices/districts';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { startTask } from '@/store/backgroundTask';
import { getProfile } from '@/store/profile';
import { findNoticesFile, refreshNotices } from './noticeCache';

const PREFETCH_INTERVAL_MS = HOUR_MS;

async function prefetchHomeDistrict(store: AppStore): Promise<void> {
  const { clock } = store.services;
  const { homeLat, homeLon } = getProfile(store);
  const districtId = findDistrictId({ lat: homeLat, lon: homeLon });
  if (districtId === undefined) return;

  const file = await findNoticesFile(store, districtId);
  const isRecent = file && clock.getTimeMs() - file.modifiedAt < PREFETCH_INTERVAL_MS;
  if (!isRecent) await refreshNotices(store, districtId);
}

/** Keeps the home district cached for a user who first opens Notices with no signal. */
export function startNoticePrefetch(store: AppStore): Unsubscribe {
  return startTask(store, {
    operation: 'Prefetch notices',
    triggers: ['profiles', 'foreground', 'reconnect'],
    requiresNetwork: true,
    runTask: () => prefetchHomeDistrict(store),
  }).stopTask;
}
