import { useEffect, useState } from 'react';
import type { MarineZone } from '@domain/conditions/payloads';
import { SECOND_MS } from '@domain/durations';
import type { Position } from '@domain/geo';
import { useAppStore } from '@/store/StoreContext';
import type { ConditionsStatus } from '../cache/conditionsState';
import { findCachedMarineZone } from '../cache/findCachedMarineZone';
import { useConditions } from '../cache/useConditions';
import { getMarineZoneKey } from '../calculations/requiredKeys';

/** With a weak signal a request takes 30 s to fail. With a good one it succeeds within this. */
const FALLBACK_DELAY_MS = 2 * SECOND_MS;

export type MarineZoneResult = {
  /** Null where no marine zone exists, and undefined while that is unknown. */
  zone: MarineZone | null | undefined;
  /** True if `zone` is that of a nearby cached point. */
  isNearby: boolean;
  status: ConditionsStatus;
  retry(): void;
};

export function useMarineZone({ lat, lon }: Position): MarineZoneResult {
  const store = useAppStore();
  const { entry, status, retry } = useConditions(getMarineZoneKey({ lat, lon }));
  const [fallback, setFallback] = useState<Position & { zone: MarineZone }>();
  const needsFallback = !entry;
  const delayMs = status === 'loading' ? FALLBACK_DELAY_MS : 0;

  useEffect(() => {
    if (!needsFallback) return;
    let isActive = true;
    const timer = setTimeout(() => {
      findCachedMarineZone(store, { lat, lon }).then(
        (zone) => {
          if (isActive && zone) setFallback({ lat, lon, zone });
        },
        (error) => store.services.logger.logError('Find a cached marine zone', error),
      );
    }, delayMs);
    return () => {
      clearTimeout(timer);
      isActive = false;
    };
  }, [store, lat, lon, needsFallback, delayMs]);

  // Zones rarely change, so an outdated entry is as good as a fresh one.
  if (entry) return { zone: entry.payload, isNearby: false, status: 'ready', retry };
  const zone = fallback?.lat === lat && fallback.lon === lon ? fallback.zone : undefined;
  return { zone, isNearby: zone !== undefined, status, retry };
}
