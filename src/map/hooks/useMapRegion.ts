import { createContext, useContext } from 'react';
import { useSnapshot } from 'valtio';
import type { MapRegion } from '@/services/mapView';
import { useAppStore } from '@/store/StoreContext';
import type { MapCamera } from '../camera';
import { getHomeCamera } from '../homeCamera';
import type { MarkerChoice } from '../markerGroups';

type MapContextValue = {
  camera: MapCamera;
  /** Lists markers that overlap at every zoom level. */
  showChoices(choices: MarkerChoice[]): void;
};

export const MapContext = createContext<MapContextValue | null>(null);

export function useMapContext(): MapContextValue {
  const context = useContext(MapContext);
  if (!context) throw new Error('useMapContext requires a ThemedMap ancestor');
  return context;
}

/** Returns the region of the enclosing map or, outside any map, of the Conditions Map. */
export function useMapRegion(): MapRegion {
  const store = useAppStore();
  const camera = useContext(MapContext)?.camera ?? getHomeCamera(store);
  return useSnapshot(camera.state).region;
}
