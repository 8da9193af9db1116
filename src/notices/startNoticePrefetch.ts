import { HOUR_MS } from '@domain/durations';
import { findDistrictId } from '@domain/notices/districts';
import type { Unsubscribe } from '@/services/system';
import type { AppStore } from '@/store/appStore';
import { getProfile } from '@/store/profile';
import { subscribeToRecords } from '@/store/records';
import { findNoticesFile, refreshNotices } from './noticeCache';

const PREFETCH_INTERVAL_MS = HOUR_MS;

async function prefetchHomeDistrict(store: AppStore): Promise<void> {
  const { network, clock } = store.services;
  if (!store.session.user || !network.isOnline()) return;
  const { homeLat, homeLon } = getProfile(store);
  const districtId = findDistrictId({ lat: homeLat, lon: homeLon });
  if (districtId === undefined) return;

  const file = await findNoticesFile(store, districtId);
  const isRecent = file && clock.getTimeMs() - file.modifiedAt < PREFETCH_INTERVAL_MS;
  if (!isRecent) await refreshNotices(store, districtId);
}

/** Keeps the home district cached for a user who first opens Notices with no signal. */
export function startNoticePrefetch(store: AppStore): Unsubscribe {
  const { lifecycle, network, logger } = store.services;

  function requestPrefetch(): void {
    prefetchHomeDistrict(store).catch((error) => logger.logError('Prefetch notices', error));
  }

  const subscriptions = [
    subscribeToRecords(store, 'profiles', requestPrefetch),
    lifecycle.subscribeToForeground(requestPrefetch),
    network.subscribe(requestPrefetch),
  ];
  requestPrefetch();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
