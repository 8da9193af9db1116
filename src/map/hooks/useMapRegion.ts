import { useContext } from 'react';
import { useSnapshot } from 'valtio';
import type { MapRegion } from '@/services/mapView';
import { useAppStore } from '@/store/StoreContext';
import { getHomeCamera } from '../homeCamera';
import { MapContext } from './useMapContext';

/** Returns the region of the enclosing map or, outside any map, of the Conditions Map. */
export function useMapRegion(): MapRegion {
  const store = useAppStore();
  const camera = useContext(MapContext)?.camera ?? getHomeCamera(store);
  return useSnapshot(camera.state).region;
}
