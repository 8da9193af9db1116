import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { subscribe, useSnapshot } from 'valtio';
import type { Position } from '@domain/geo';
import { isAccurateFix } from '@/services/location';
import type { PermissionStatus } from '@/services/system';
import { useProfile } from '@/store/profile';
import { useAppStore } from '@/store/StoreContext';
import { formatRangeAndBearing, getMagneticVariationDeg } from '../rangeAndBearing';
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

/**
 * Returns the range and bearing from the user to `position`, if the user's position is known.
 * Re-renders only when a GPS fix changes that text.
 */
export function useRangeAndBearing(position: Position): string | undefined {
  const store = useAppStore();
  const { units } = useProfile();
  const userLocation = getUserLocationState(store);
  useEffect(() => watchUserLocation(store), [store]);
  return useSyncExternalStore(
    useCallback((listener) => subscribe(userLocation, listener), [userLocation]),
    () => {
      const { position: origin, fix } = userLocation;
      if (!origin || !fix) return undefined;
      return formatRangeAndBearing(origin, position, getMagneticVariationDeg(fix), units);
    },
  );
}
