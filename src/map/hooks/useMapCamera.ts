import { useState } from 'react';
import type { MapRegion } from '@/services/mapView';
import { useAppStore } from '@/store/StoreContext';
import { createCamera, type MapCamera } from '../camera';
import { getHomeCamera } from '../homeCamera';

/** Creates the camera of a screen's own map. It starts at the Conditions Map's region by default. */
export function useMapCamera(getInitialRegion?: () => MapRegion | null | undefined): MapCamera {
  const store = useAppStore();
  const [camera] = useState(() =>
    createCamera(getInitialRegion?.() ?? getHomeCamera(store).state.region),
  );
  return camera;
}
