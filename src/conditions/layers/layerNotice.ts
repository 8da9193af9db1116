import { formatAge } from '@domain/time/timeText';
import type { ConditionsRequest } from '../cache/conditionsState';
import { joinText } from '../calculations/conditionsText';
import { getLayerCells } from './layerCells';
import type { OceanLayer } from './oceanLayers';
import type { LoadedTile } from './viewTiles';

const UNAVAILABLE_TEXTS = {
  offline: 'Offline – layer unavailable',
  failed: 'Couldn’t load this layer',
};

const OUTDATED_TEXTS = { offline: 'Offline', failed: 'Couldn’t update' };

/** Says why the layer is absent, incomplete or old. */
export function describeFailure(
  { status, states }: Omit<ConditionsRequest, 'retry'>,
  nowMs: number,
): string | undefined {
  if (status === 'loading' || status === 'ready') return undefined;
  const fetchTimesMs = states.flatMap(({ entry }) => entry?.fetchedAt ?? []);
  if (fetchTimesMs.length === 0) return UNAVAILABLE_TEXTS[status];
  return joinText([
    OUTDATED_TEXTS[status],
    `Updated ${formatAge(Math.min(...fetchTimesMs), nowMs)}`,
    fetchTimesMs.length < states.length && 'Part of this area is missing',
  ]);
}

/** Says why loaded `tiles` color nothing. */
export function describeEmptyTiles(
  layer: OceanLayer,
  tiles: LoadedTile[],
  timeMs?: number,
): string | undefined {
  if (tiles.length === 0) return undefined;
  const slices = tiles.map(({ tile }) => getLayerCells(layer, tile, timeMs));
  if (slices.every((cells) => !cells)) return 'No forecast for this time';
  return slices.some((cells) => cells?.some(Number.isFinite)) ? undefined : 'No data in this area';
}
