import type { TileLayer } from '@domain/conditions/keys';
import type { Tile } from '@domain/conditions/payloads';
import { getTileKey } from '@domain/conditions/tileGrid';
import type { Position } from '@domain/geo';
import { combineRequests, type ConditionsRequest } from '../cache/conditionsState';
import { useConditions, type ConditionsResult } from '../cache/useConditions';
import { createMarinePoint, type MarinePoint } from '../calculations/marinePoint';

type MarinePointResult = {
  point: MarinePoint;
  /** The wave and weather models. */
  forecast: ConditionsRequest;
  sst: ConditionsResult<Tile>;
};

/** Loads the detail tile of `layer` that contains `position`. */
export function usePointTile(layer: TileLayer, position?: Position): ConditionsResult<Tile> {
  return useConditions(position && getTileKey(layer, 'detail', position));
}

export function useMarinePoint({ lat, lon }: Position): MarinePointResult {
  const position = { lat, lon };
  const waves = usePointTile('waves', position);
  const weather = usePointTile('weather', position);
  const sst = usePointTile('sst', position);
  const point = createMarinePoint(position, {
    wavesTile: waves.entry?.payload,
    weatherTile: weather.entry?.payload,
    sstTile: sst.entry?.payload,
  });
  return { point, forecast: combineRequests(waves, weather), sst };
}
