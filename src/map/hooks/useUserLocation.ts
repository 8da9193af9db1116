import { useEffect } from 'react';
import { useSnapshot } from 'valtio';
import type { Position } from '@domain/geo';
import { isAccurateFix } from '@/services/location';
import type { PermissionStatus } from '@/services/system';
import { useAppStore } from '@/store/StoreContext';
import { getUserLocationState, watchUserLocation } from '../userLocation';

function useUserLocation() {
  const store = useAppStore();
  useEffect(() => watchUserLocation(store), [store]);
  return useSnapshot(getUserLocationState(store));
}

/** For display only; null without permission or a recent fix. To save one, use `requestUserFix`. */
export function useUserPosition(): Position | null {
  return useUserLocation().position;
}

/** Re-renders at every fix. `liveFix` is `fix` while that is recent and from GPS. */
export function useUserFix() {
  const { fix, isFixStale } = useUserLocation();
  return { fix, isFixStale, liveFix: fix && !isFixStale && isAccurateFix(fix) ? fix : null };
}

export function useLocationPermission(): PermissionStatus {
  return useUserLocation().permission;
}
