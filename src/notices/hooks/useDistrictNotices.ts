import { useEffect } from 'react';
import { useSnapshot } from 'valtio';
import type { DistrictId } from '@domain/notices/districts';
import { startTask } from '@/store/backgroundTask';
import { useAppStore } from '@/store/StoreContext';
import { getDistrictStates, refreshNotices, type DistrictState } from '../noticeCache';

const INITIAL_STATE: DistrictState = { status: 'loading' };

/** Refreshes on mount, on foreground and when the connection changes. */
export function useDistrictNotices(districtId: DistrictId): DistrictState {
  const store = useAppStore();

  useEffect(() => {
    const { stopTask } = startTask(store, {
      operation: 'Refresh notices',
      triggers: ['foreground', 'reconnect', 'disconnect'],
      runTask: async () => void (await refreshNotices(store, districtId)),
    });
    return stopTask;
  }, [store, districtId]);

  return useSnapshot(getDistrictStates(store))[districtId] ?? INITIAL_STATE;
}
