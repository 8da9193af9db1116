import { useDeferredValue, useMemo, useState } from 'react';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import { useUserPosition } from '@/map/hooks/useUserLocation';
import { getViewCenter } from '@/map/regions';
import { useAppStore } from '@/store/StoreContext';
import { useRecords } from '@/store/useRecords';
import { getWrecks } from '@/wrecks/wreckCatalog';
import { createSearchIndex, runSearch } from './searchIndex';

/** Searches outward from the user's position or, with no GPS fix, from the center of the map. */
export function useSearch(query: string) {
  const store = useAppStore();
  const spots = useRecords('spots');
  // The initial values are kept, so that results do not reorder on a moving boat.
  const [userPosition] = useState(useUserPosition());
  const [mapCenter] = useState(getViewCenter(useMapRegion()));
  const origin = userPosition ?? mapCenter;

  // The index is built after the first render, while the keyboard opens.
  const hasRendered = useDeferredValue(true, false);
  const index = useMemo(
    () => (hasRendered ? createSearchIndex(spots, getWrecks(store), origin) : []),
    [hasRendered, spots, store, origin],
  );
  const outcome = useMemo(() => runSearch(index, query), [index, query]);

  return { ...outcome, origin, isOriginUser: userPosition !== null };
}
