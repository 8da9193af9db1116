import { useEffect } from 'react';
import { useSnapshot } from 'valtio';
import type { DistrictId } from '@domain/notices/districts';
import { useAppStore } from '@/store/StoreContext';
import { getDistrictStates, refreshNotices, type DistrictState } from '../noticeCache';

const INITIAL_STATE: DistrictState = { status: 'loading' };

/** Refreshes on mount, on foreground and when the connection changes. */
export function useDistrictNotices(districtId: DistrictId): DistrictState {
  const store = useAppStore();

  useEffect(() => {
    const { lifecycle, network } = store.services;
    const requestRefresh = () => void refreshNotices(store, districtId);
    const subscriptions = [
      lifecycle.subscribeToForeground(requestRefresh),
      network.subscribe(requestRefresh),
    ];
    requestRefresh();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [store, districtId]);

  return useSnapshot(getDistrictStates(store))[districtId] ?? INITIAL_STATE;
}
