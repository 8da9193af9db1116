import { createContext, useContext } from 'react';
import type { MapCamera } from '../camera';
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
