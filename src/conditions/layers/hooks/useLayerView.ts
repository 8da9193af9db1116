import { useMemo } from 'react';
import { useSnapshot } from 'valtio';
import type { Station } from '@domain/conditions/stations';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import type { MapRegion } from '@/services/mapView';
import { useAppStore } from '@/store/StoreContext';
import type { Range } from '@/ui/charts/chartGeometry';
import { useUnits } from '@/ui/hooks/useUnits';
import type { ConditionsRequest } from '../../cache/conditionsState';
import { detectBreaks, type BreakLine, type BreakSensitivity } from '../breaks/detectBreaks';
import type { ColorScale } from '../colorScale';
import { getLayerState } from '../layerState';
import { OCEAN_LAYERS, type OceanLayer, type OceanLayerId } from '../oceanLayers';
import { fitSstRange } from '../sstRange';
import { selectViewStations } from '../viewStations';
import { getLoadedBounds, type LoadedTile } from '../viewTiles';
import { useViewTiles } from './useViewTiles';

/** A layer in the visible region. The map and its legend share it, and no slider changes it. */
export type LayerView = {
  layer: OceanLayer;
  region: MapRegion;
  tiles: LoadedTile[];
  request: ConditionsRequest;
  fittedSstRangeF?: Range;
  /** Undefined while breaks are switched off. */
  breakLines?: BreakLine[];
  currentStations: Station[];
};

/** Without `breakSensitivity`, no breaks are detected. */
export function useLayerView(
  layerId: OceanLayerId | null,
  breakSensitivity?: BreakSensitivity,
): LayerView | null {
  const region = useMapRegion();
  const { units } = useUnits();
  const layer = layerId && OCEAN_LAYERS[layerId];
  const { tiles, request } = useViewTiles(layer?.tileLayer, region);

  const fittedSstRangeF = useMemo(
    () => (layerId === 'sst' ? fitSstRange(tiles, region, units) : undefined),
    [layerId, tiles, region, units],
  );
  const breakLines = useMemo(() => {
    if (layerId !== 'sst' || !breakSensitivity) return undefined;
    const sstTiles = tiles.map(({ tile }) => tile);
    return detectBreaks(sstTiles, getLoadedBounds(region), breakSensitivity);
  }, [layerId, tiles, region, breakSensitivity]);
  const currentStations = useMemo(
    () => (layerId === 'currents' ? selectViewStations(region) : []),
    [layerId, region],
  );

  return layer && { layer, region, tiles, request, fittedSstRangeF, breakLines, currentStations };
}

export function useColorScale({ layer, fittedSstRangeF }: LayerView): ColorScale {
  const { customSstRangeF } = useSnapshot(getLayerState(useAppStore()));
  return layer.id === 'sst' ? (customSstRangeF ?? fittedSstRangeF ?? layer.scale) : layer.scale;
}
