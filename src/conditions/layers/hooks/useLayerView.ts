import { useCallback, useMemo } from 'react';
import { useSnapshot } from 'valtio';
import type { NearbyStation } from '@domain/conditions/stations';
import { useMapRegion } from '@/map/hooks/useMapRegion';
import type { MapRegion } from '@/services/mapView';
import { useAppStore } from '@/store/StoreContext';
import type { ValueRange } from '@/ui/charts/chartGeometry';
import { useSteps } from '@/ui/hooks/useSteps';
import { useUnits } from '@/ui/hooks/useUnits';
import { detectBreaks, type BreakLine, type BreakSensitivity } from '../breaks/detectBreaks';
import { isFromOceanModel } from '../layerNotice';
import { getLayerState } from '../layerState';
import type { LayerScene, OceanLayer } from '../layerTypes';
import { OCEAN_LAYERS, type OceanLayerId } from '../oceanLayers';
import { measureVisibleRanges } from '../scaleRanges';
import type { TimelineStep } from '../timeline';
import { listViewStations } from '../viewStations';
import { getLoadedBounds, type LoadedTile } from '../viewTiles';
import { useTimelineTiles, type TimelineTiles } from './useTimelineTiles';
import { useViewTiles } from './useViewTiles';

/** `hint` says why there are no lines. */
type Breaks = { lines: BreakLine[]; hint?: string };

/** A layer in the visible region at the slider's time. The map and its legend share it. */
export type LayerView = TimelineTiles & {
  layer: OceanLayer;
  region: MapRegion;
  /** Keeps its identity until the map has to be redrawn. */
  scene: LayerScene;
  /** The range of the scale unless the user has set one. */
  defaultRange: ValueRange;
  hasCustomRange: boolean;
  breaks: Breaks;
  currentStations: NearbyStation[];
};

const NO_LINES: BreakLine[] = [];
const NO_STATIONS: NearbyStation[] = [];

/** Detects the breaks in the SST image of `step`. With no `sensitivity`, it loads nothing. */
function useBreaks(region: MapRegion, step?: TimelineStep, sensitivity?: BreakSensitivity): Breaks {
  const date = step?.kind === 'pastImage' ? step.date : undefined;
  // A substitute is too coarse to locate a break, or too fine to search in a wide view.
  const { requestedTiles, request } = useViewTiles(sensitivity && 'sst', region, date);
  const entries = request.states.flatMap(({ entry }) => entry ?? []);
  const isModel = step?.kind === 'forecastDay' || entries.some(isFromOceanModel);
  const findLines = useCallback(() => {
    const sstTiles = requestedTiles.map(({ tile }) => tile);
    return detectBreaks(sstTiles, getLoadedBounds('sst', region), sensitivity!);
  }, [requestedTiles, region, sensitivity]);
  const lines = useSteps(sensitivity && !isModel ? findLines : undefined);

  function formatHint(): string | undefined {
    if (!sensitivity || request.status === 'loading') return undefined;
    if (isModel) return 'Breaks need a satellite image';
    if (entries.length === 0) return 'No SST for breaks here';
    const hasEveryTile = entries.length === request.states.length;
    return hasEveryTile && lines?.length === 0 ? 'No breaks in view' : undefined;
  }

  return { lines: lines ?? NO_LINES, hint: formatHint() };
}

/** The range is fitted to the newest tiles, so that a color keeps its value along the slider. */
function useDefaultRange(layer: OceanLayer | null, newestTiles: LoadedTile[], region: MapRegion) {
  const { units } = useUnits();
  if (!layer?.fitRange) return layer?.scale;
  const visibleRanges = measureVisibleRanges(layer.field, newestTiles, region);
  return visibleRanges ? layer.fitRange(visibleRanges.typical, units) : layer.scale;
}

/** Without `breakSensitivity`, no breaks are detected. */
export function useLayerView(
  layerId: OceanLayerId | null,
  breakSensitivity?: BreakSensitivity,
): LayerView | null {
  const region = useMapRegion();
  const { customRanges } = useSnapshot(getLayerState(useAppStore()));
  const layer = layerId && OCEAN_LAYERS[layerId];
  const currentStations = layer?.showsCurrentStations ? listViewStations(region) : NO_STATIONS;
  const timelineTiles = useTimelineTiles(layer, region, currentStations.length > 0);
  const { tiles, newestTiles, step, timeMs } = timelineTiles;
  const breaks = useBreaks(region, step, layer?.allowsBreaks ? breakSensitivity : undefined);

  const defaultRange = useDefaultRange(layer, newestTiles, region);
  const customRange = layer ? customRanges[layer.name] : undefined;
  const { min = 0, max = 0 } = customRange ?? defaultRange ?? {};
  const scene = useMemo(
    () => layer && { layer, tiles, timeMs, scale: { ...layer.scale, min, max } },
    [layer, tiles, timeMs, min, max],
  );

  if (!layer || !scene || !defaultRange) return null;
  return {
    ...timelineTiles,
    layer,
    region,
    scene,
    defaultRange,
    hasCustomRange: customRange !== undefined,
    breaks,
    currentStations,
  };
}
