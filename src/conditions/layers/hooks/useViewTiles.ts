import { useMemo } from 'react';
import type { TileLayer } from '@domain/conditions/keys';
import type { MapRegion } from '@/services/mapView';
import { useConditionsSet } from '../../cache/useConditions';
import { listLoadedTiles, listViewKeys } from '../viewTiles';

/** Loads the tiles of `tileLayer` in `region`, or none without a layer. */
export function useViewTiles(tileLayer: TileLayer | undefined, region: MapRegion) {
  const keys = useMemo(
    () => (tileLayer ? listViewKeys(tileLayer, region) : []),
    [tileLayer, region],
  );
  const request = useConditionsSet(keys);
  const tiles = useMemo(() => listLoadedTiles(keys, request.getEntry), [keys, request.getEntry]);
  return { tiles, request };
}
