import { useMemo } from 'react';
import { useSnapshot } from 'valtio';
import type { Station } from '@domain/conditions/stations';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import type { MapRegion } from '@/services/mapView';
import { useAppStore } from '@/store/StoreContext';
import type { ValueRange } from '@/ui/charts/chartGeometry';
import { useUnits } from '@/ui/hooks/useUnits';
import type { ConditionsRequest } from '../../cache/conditionsState';
import { detectBreaks, type BreakLine, type BreakSensitivity } from '../breaks/detectBreaks';
import type { ColorScale } from '../colorScale';
import { getLayerState } from '../layerState';
import { OCEAN_LAYERS, type OceanLayer, type OceanLayerId } from '../oceanLayers';
import { fitSstRange } from '../sstRange';
import type { SubstituteTile } from '../substituteTiles';
import { selectViewStations } from '../viewStations';
import { getLoadedBounds, type LoadedTile } from '../viewTiles';
import { useViewTiles } from './useViewTiles';

/** A layer in the visible region. The map and its legend share it, and no slider changes it. */
export type LayerView = {
  layer: OceanLayer;
  region: MapRegion;
  tiles: LoadedTile[];
  /** The part of `tiles` that is from the other level. */
  substitutes: SubstituteTile[];
  request: ConditionsRequest;
  fittedSstRangeF?: ValueRange;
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
  const { tiles, requestedTiles, substitutes, request } = useViewTiles(layer?.tileLayer, region);

  const fittedSstRangeF = useMemo(
    () => (layerId === 'sst' ? fitSstRange(tiles, region, units) : undefined),
    [layerId, tiles, region, units],
  );
  const breakLines = useMemo(() => {
    if (layerId !== 'sst' || !breakSensitivity) return undefined;
    // A substitute is too coarse to locate a break, or too fine to search in a wide view.
    const sstTiles = requestedTiles.map(({ tile }) => tile);
    return detectBreaks(sstTiles, getLoadedBounds(region), breakSensitivity);
  }, [layerId, requestedTiles, region, breakSensitivity]);
  const currentStations = useMemo(
    () => (layerId === 'currents' ? selectViewStations(region) : []),
    [layerId, region],
  );

  if (!layer) return null;
  return {
    layer,
    region,
    tiles,
    substitutes,
    request,
    fittedSstRangeF,
    breakLines,
    currentStations,
  };
}

export function useColorScale({ layer, fittedSstRangeF }: LayerView): ColorScale {
  const { customSstRangeF } = useSnapshot(getLayerState(useAppStore()));
  return layer.id === 'sst' ? (customSstRangeF ?? fittedSstRangeF ?? layer.scale) : layer.scale;
}
