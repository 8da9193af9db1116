import { useEffect, useMemo, useState } from 'react';
import { getCacheId } from '@domain/conditions/keys';
import type { MapRegion } from '@/services/mapView';
import { useAppStore } from '@/store/StoreContext';
import { useConditionsSet } from '../../cache/useConditions';
import { readSubstituteTiles, type SubstituteTile } from '../substituteTiles';
import { listLoadedTiles, listViewKeys, type GridKey, type GridLayer } from '../viewTiles';

function useSubstituteTiles(missingKeys: GridKey[], region: MapRegion): SubstituteTile[] {
  const store = useAppStore();
  const [substitutes, setSubstitutes] = useState<SubstituteTile[]>([]);

  useEffect(() => {
    if (missingKeys.length === 0) return;
    let isActive = true;
    readSubstituteTiles(store, missingKeys, region).then(
      (tiles) => {
        if (isActive && tiles.length > 0) setSubstitutes(tiles);
      },
      (error) => store.services.logger.logError('Read substitute tiles', error),
    );
    return () => {
      isActive = false;
    };
  }, [store, missingKeys, region]);

  return useMemo(() => {
    const missingIds = missingKeys.map(getCacheId);
    return substitutes.filter(({ missingKey }) => missingIds.includes(getCacheId(missingKey)));
  }, [substitutes, missingKeys]);
}

/**
 * Loads the tiles of `tileLayer` in `region`, or none without a layer. `tiles` consists of
 * `requestedTiles` and of `substitutes` for those that are missing. `date` selects an earlier image.
 */
export function useViewTiles(tileLayer: GridLayer | undefined, region: MapRegion, date?: string) {
  const keys = useMemo(
    () => (tileLayer ? listViewKeys(tileLayer, region, date) : []),
    [tileLayer, region, date],
  );
  const request = useConditionsSet(keys);
  const { getEntry } = request;
  const requestedTiles = useMemo(() => listLoadedTiles(keys, getEntry), [keys, getEntry]);
  const missingKeys = useMemo(() => keys.filter((key) => !getEntry(key)), [keys, getEntry]);
  const substitutes = useSubstituteTiles(missingKeys, region);
  const tiles = useMemo(() => [...requestedTiles, ...substitutes], [requestedTiles, substitutes]);
  return { tiles, requestedTiles, substitutes, request };
}
