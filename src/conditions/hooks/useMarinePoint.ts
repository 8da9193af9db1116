import { useMemo } from 'react';
import type { TileLayer } from '@domain/conditions/keys';
import type { Tile } from '@domain/conditions/payloads';
import { getTileKey } from '@domain/conditions/tileGrid';
import type { Position } from '@domain/geo';
import { combineRequests, type ConditionsRequest } from '../cache/conditionsState';
import { useConditions, type ConditionsResult } from '../cache/useConditions';
import { createMarinePoint, type MarinePoint } from '../calculations/marinePoint';

type MarinePointData = {
  point: MarinePoint;
  /** The wave and weather models. */
  forecast: ConditionsRequest;
  sst: ConditionsResult<Tile>;
};

/** Loads the detail tile of `layer` that contains `position`. */
export function usePointTile(layer: TileLayer, position: Position): ConditionsResult<Tile> {
  return useConditions(getTileKey(layer, 'detail', position));
}

export function useMarinePoint({ lat, lon }: Position): MarinePointData {
  const waves = usePointTile('waves', { lat, lon });
  const weather = usePointTile('weather', { lat, lon });
  const sst = usePointTile('sst', { lat, lon });

  const wavesTile = waves.entry?.payload;
  const weatherTile = weather.entry?.payload;
  const sstTile = sst.entry?.payload;
  const point = useMemo(
    () => createMarinePoint({ lat, lon }, { wavesTile, weatherTile, sstTile }),
    [lat, lon, wavesTile, weatherTile, sstTile],
  );
  return { point, forecast: combineRequests(waves, weather), sst };
}
