import { useMemo } from 'react';
import { useSnapshot } from 'valtio';
import { HISTORY_LAYERS } from '@domain/conditions/keys';
import type { Steps } from '@domain/steps';
import { getLocationTimeZone } from '@domain/time/timeZones';
import { getBoundsRegion } from '@/map/regions';
import type { MapRegion } from '@/services/mapView';
import { useAppStore } from '@/store/StoreContext';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import { useSteps } from '@/ui/hooks/useSteps';
import type { ConditionsRequest } from '../../cache/conditionsState';
import { getLayerState } from '../layerState';
import type { OceanLayer } from '../layerTypes';
import type { SubstituteTile } from '../substituteTiles';
import {
  findStepIndex,
  listForecastTimeline,
  listImageTimeline,
  type TimelineStep,
} from '../timeline';
import { findTileAt, type LoadedTile } from '../viewTiles';
import { useViewTiles } from './useViewTiles';

export type TimelineTiles = {
  /** The steps of the slider. A layer that has only one time has none. */
  timeline: TimelineStep[];
  step?: TimelineStep;
  /** The time at which to sample `tiles`, if they have several. */
  timeMs?: number;
  /** These three belong to `step`. `substitutes` is the part of `tiles` from another level. */
  tiles: LoadedTile[];
  substitutes: SubstituteTile[];
  request: ConditionsRequest;
  newestTiles: LoadedTile[];
};

/** Returns the last time that any of `tiles` has, or -Infinity for no tiles. */
function getEndTimeMs(tiles: LoadedTile[]): number {
  return Math.max(...tiles.map(({ tile }) => tile.timesMs.at(-1)!));
}

function* calculateForecastTiles(
  { calculateTile }: NonNullable<OceanLayer['dailyForecast']>,
  imageTiles: LoadedTile[],
  modelTiles: LoadedTile[],
  timeMs: number,
): Steps<LoadedTile[]> {
  const forecastTiles: LoadedTile[] = [];
  for (const [index, { tile: imageTile, bounds }] of imageTiles.entries()) {
    const modelTile = findTileAt(modelTiles, getBoundsRegion(bounds));
    const tile = modelTile && calculateTile(imageTile, modelTile, timeMs);
    if (tile) forecastTiles.push({ tile, bounds });
    yield index / imageTiles.length;
  }
  return forecastTiles;
}

/** Loads the tiles of `layer` in `region` for the slider's step. */
export function useTimelineTiles(
  layer: OceanLayer | null,
  region: MapRegion,
  hasStations: boolean,
): TimelineTiles {
  const nowMs = useCorrectedNow();
  const { selectedTimeMs, imageDate } = useSnapshot(getLayerState(useAppStore()));
  const isForecast = layer?.kind === 'forecast';
  const dailyForecast = layer?.dailyForecast;
  const historyLayer = HISTORY_LAYERS.find((tileLayer) => tileLayer === layer?.tileLayer);

  const newest = useViewTiles(layer?.tileLayer, region);
  const past = useViewTiles(imageDate ? historyLayer : undefined, region, imageDate ?? undefined);
  const model = useViewTiles(dailyForecast?.tileLayer, region);

  const newestEndMs = getEndTimeMs(newest.tiles);
  const modelEndMs = getEndTimeMs(model.tiles);
  const timeline = useMemo(() => {
    if (isForecast) {
      // Tidal currents are computed for any time, so they keep the slider when the model is absent.
      const hasOnlyStations = hasStations && newestEndMs <= nowMs;
      return listForecastTimeline(nowMs, hasOnlyStations ? Infinity : newestEndMs, selectedTimeMs);
    }
    if (!historyLayer || !Number.isFinite(newestEndMs)) return [];
    const latestImageMs = newestEndMs;
    return listImageTimeline({ latestImageMs, selectedDate: imageDate, nowMs, modelEndMs });
  }, [
    isForecast,
    hasStations,
    historyLayer,
    newestEndMs,
    modelEndMs,
    selectedTimeMs,
    imageDate,
    nowMs,
  ]);
  const time = { nowMs, timeZone: getLocationTimeZone(region) };
  const step = timeline[findStepIndex(timeline, { selectedTimeMs, imageDate }, time)];
  const stepTimeMs = step && 'timeMs' in step ? step.timeMs : undefined;

  const forecastTiles = useSteps(
    useMemo(() => {
      if (!dailyForecast || stepTimeMs === undefined) return undefined;
      return () => calculateForecastTiles(dailyForecast, newest.tiles, model.tiles, stepTimeMs);
    }, [dailyForecast, newest.tiles, model.tiles, stepTimeMs]),
  );

  const common = { timeline, step, newestTiles: newest.tiles };
  if (step?.kind === 'pastImage') return { ...past, ...common };
  if (step?.kind === 'forecastDay') {
    return { ...model, ...common, tiles: forecastTiles ?? newest.tiles };
  }
  return { ...newest, ...common, timeMs: stepTimeMs };
}
