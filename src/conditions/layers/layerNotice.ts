import { OCEAN_MODEL_SOURCE } from '@domain/conditions/payloads';
import { joinText } from '@domain/text/joinText';
import { formatAge } from '@domain/time/timeText';
import type { ConditionsEntry, ConditionsRequest, ConditionsState } from '../cache/conditionsState';
import { getFieldCells } from './layerCells';
import type { LayerScene, OceanLayer } from './layerTypes';
import type { SubstituteTile } from './substituteTiles';

type LayerData = { request: ConditionsRequest; substitutes: SubstituteTile[] };

const OUTDATED_TEXTS = { offline: 'Offline', failed: 'Couldn’t update' };

export function listShownEntries({ request, substitutes }: LayerData): ConditionsEntry[] {
  return [...request.states, ...substitutes].flatMap(({ entry }) => entry ?? []);
}

/** An SST tile is from the ocean model while no satellite supplies it. */
export function isFromOceanModel({ source }: ConditionsEntry): boolean {
  return source === OCEAN_MODEL_SOURCE;
}

function hasUnfilledTile({ request, substitutes }: LayerData): boolean {
  // A tile outside the covered waters is `ready` without an entry.
  const missingStates = request.states.filter(({ entry, status }) => !entry && status !== 'ready');
  return substitutes.filter(({ isCoarser }) => isCoarser).length < missingStates.length;
}

function hasNonNetworkFailure({ failure }: ConditionsState): boolean {
  return failure !== undefined && failure !== 'offline';
}

/** Says why the layer is absent, incomplete or old. */
export function formatFailure(
  layer: OceanLayer,
  data: LayerData,
  nowMs: number,
): string | undefined {
  const { status, states } = data.request;
  if (status === 'loading' || status === 'ready') return undefined;
  const fetchTimesMs = listShownEntries(data).map((entry) => entry.fetchedAt);
  if (fetchTimesMs.length === 0) {
    return states.some(hasNonNetworkFailure)
      ? 'Couldn’t load this layer'
      : 'Offline – layer unavailable';
  }
  const hasLessDetail = data.substitutes.some(({ isCoarser }) => isCoarser);
  return joinText([
    OUTDATED_TEXTS[status],
    layer.kind !== 'survey' && `Updated ${formatAge(Math.min(...fetchTimesMs), nowMs)}`,
    hasUnfilledTile(data) ? 'Part of this area is missing' : hasLessDetail && 'Less detail',
  ]);
}

/** Says that contours are missing, since their absence would otherwise read as a flat bottom. */
export function formatContourFailure(depths: LayerData): string | undefined {
  const { status, states } = depths.request;
  if (status === 'loading' || !hasUnfilledTile(depths)) return undefined;
  return states.some(hasNonNetworkFailure)
    ? 'Couldn’t load all contours'
    : 'Contours not saved here';
}

/** Says why the loaded tiles of a scene color nothing. */
export function formatEmptyTiles({ layer, tiles, timeMs }: LayerScene): string | undefined {
  if (tiles.length === 0) return undefined;
  const slices = tiles.map(({ tile }) => getFieldCells(layer.field, tile, timeMs));
  if (slices.every((cells) => !cells)) return 'No forecast for this time';
  return slices.some((cells) => cells?.some(Number.isFinite)) ? undefined : 'No data in this area';
}
