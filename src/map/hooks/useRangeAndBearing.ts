import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { subscribe } from 'valtio';
import type { Position } from '@domain/geo';
import { useProfile } from '@/store/profile';
import { useAppStore } from '@/store/StoreContext';
import { formatRangeAndBearing, getMagneticVariationDeg } from '../rangeAndBearing';
import { getUserLocationState, watchUserLocation } from '../userLocation';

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
