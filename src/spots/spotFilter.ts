import { useMemo } from 'react';
import { z } from 'zod';
import type { Spot } from '@domain/records/collections';
import { SPOT_COLORS, SPOT_SYMBOLS } from '@domain/records/spots';
import type { AppStore } from '@/store/appStore';
import { emitEvent } from '@/store/events';
import { defineLocalState, getLocalState, setLocalState, useLocalState } from '@/store/localState';

/** An absent criterion matches every spot. Null matches the spots that have no such value. */
const spotFilterSchema = z.object({
  isFavorite: z.literal(true).optional(),
  group: z.string().nullish(),
  symbol: z.enum(SPOT_SYMBOLS).nullish(),
  color: z.enum(SPOT_COLORS).nullish(),
  /** Includes `minFt` and excludes `maxFt`. */
  depthRange: z.object({ minFt: z.number(), maxFt: z.number().optional() }).nullish(),
});

export type SpotFilter = z.infer<typeof spotFilterSchema>;

export type DepthRange = NonNullable<SpotFilter['depthRange']>;

type FilteredFields = Pick<Spot, 'isFavorite' | 'group' | 'symbol' | 'color' | 'depthFt'>;

/** Applies to both Saved Spots and the Conditions Map. */
export const spotFilterState = defineLocalState({
  name: 'spotFilter',
  scope: 'user',
  schema: spotFilterSchema,
  defaultValue: {},
});

export function isInDepthRange(depthFt: number | undefined, range: DepthRange | null): boolean {
  if (range === null) return depthFt === undefined;
  return depthFt !== undefined && depthFt >= range.minFt && depthFt < (range.maxFt ?? Infinity);
}

function matchesFilter(spot: FilteredFields, filter: SpotFilter): boolean {
  const { isFavorite, group, symbol, color, depthRange } = filter;
  return (
    (isFavorite === undefined || spot.isFavorite === true) &&
    (group === undefined || group === (spot.group ?? null)) &&
    (symbol === undefined || symbol === (spot.symbol ?? null)) &&
    (color === undefined || color === (spot.color ?? null)) &&
    (depthRange === undefined || isInDepthRange(spot.depthFt, depthRange))
  );
}

/** Returns `spots` itself if `filter` has no criterion. */
export function filterSpots(spots: readonly Spot[], filter: SpotFilter): readonly Spot[] {
  const hasCriteria = Object.values(filter).some((value) => value !== undefined);
  return hasCriteria ? spots.filter((spot) => matchesFilter(spot, filter)) : spots;
}

/** Keeps, in their order, those of `spots` that the user's filter shows. */
export function useFilteredSpots(spots: readonly Spot[]): readonly Spot[] {
  const filter = useLocalState(spotFilterState);
  return useMemo(() => filterSpots(spots, filter), [spots, filter]);
}

export function updateSpotFilter(store: AppStore, patch: SpotFilter): Promise<void> {
  return setLocalState(store, spotFilterState, (filter) => ({ ...filter, ...patch }));
}

export function clearSpotFilter(store: AppStore): Promise<void> {
  return setLocalState(store, spotFilterState, {});
}

/**
 * Turns on the Saved Spots layer, and clears a filter that hides any of `spots`. It never rejects,
 * because a failure here must not be reported as a failure to save them.
 */
export async function revealSpots(
  store: AppStore,
  spots: readonly FilteredFields[],
): Promise<void> {
  if (spots.length === 0) return;
  emitEvent(store, 'spotReveal');
  const filter = getLocalState(store, spotFilterState);
  if (spots.every((spot) => matchesFilter(spot, filter))) return;
  await clearSpotFilter(store).catch((error) =>
    store.services.logger.logError('Clear the spot filter', error),
  );
}
