import { joinText } from '@domain/text/joinText';
import { formatAge } from '@domain/time/timeText';
import type { ConditionsEntry, ConditionsRequest, ConditionsState } from '../cache/conditionsState';
import { getLayerCells } from './layerCells';
import type { OceanLayer } from './oceanLayers';
import type { SubstituteTile } from './substituteTiles';
import type { LoadedTile } from './viewTiles';

type LayerData = { request: ConditionsRequest; substitutes: SubstituteTile[] };

const OUTDATED_TEXTS = { offline: 'Offline', failed: 'Couldn’t update' };

export function listShownEntries({ request, substitutes }: LayerData): ConditionsEntry[] {
  return [...request.states, ...substitutes].flatMap(({ entry }) => entry ?? []);
}

function hasNonNetworkFailure({ failure }: ConditionsState): boolean {
  return failure !== undefined && failure !== 'offline';
}

/** Says why the layer is absent, incomplete or old. */
export function formatFailure(data: LayerData, nowMs: number): string | undefined {
  const { status, states } = data.request;
  if (status === 'loading' || status === 'ready') return undefined;
  const fetchTimesMs = listShownEntries(data).map((entry) => entry.fetchedAt);
  if (fetchTimesMs.length === 0) {
    return states.some(hasNonNetworkFailure)
      ? 'Couldn’t load this layer'
      : 'Offline – layer unavailable';
  }
  const missingCount = states.filter(({ entry }) => !entry).length;
  // An overview tile fills the square of a detail tile, but not the reverse.
  const filledCount = data.substitutes.filter(({ level }) => level === 'overview').length;
  return joinText([
    OUTDATED_TEXTS[status],
    `Updated ${formatAge(Math.min(...fetchTimesMs), nowMs)}`,
    filledCount < missingCount ? 'Part of this area is missing' : filledCount > 0 && 'Less detail',
  ]);
}

/** Says why loaded `tiles` color nothing. */
export function formatEmptyTiles(
  layer: OceanLayer,
  tiles: LoadedTile[],
  timeMs?: number,
): string | undefined {
  if (tiles.length === 0) return undefined;
  const slices = tiles.map(({ tile }) => getLayerCells(layer, tile, timeMs));
  if (slices.every((cells) => !cells)) return 'No forecast for this time';
  return slices.some((cells) => cells?.some(Number.isFinite)) ? undefined : 'No data in this area';
}
