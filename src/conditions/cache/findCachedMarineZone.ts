import type { MarineZone } from '@domain/conditions/payloads';
import type { Position } from '@domain/geo';
import type { AppStore } from '@/store/appStore';
import { listNearbyMarineZoneKeys } from '../calculations/requiredKeys';
import { readCachedConditions, readCachedSizes } from './readCachedConditions';

/** Returns the zone of the nearest cached point, for a position whose own zone is unavailable. */
export async function findCachedMarineZone(
  store: AppStore,
  position: Position,
): Promise<MarineZone | undefined> {
  const nearbyKeys = listNearbyMarineZoneKeys(position);
  const sizes = await readCachedSizes(store, nearbyKeys);
  for (const key of nearbyKeys.filter((_, index) => sizes[index] !== 0)) {
    const getEntry = await readCachedConditions(store, [key]);
    const zone = getEntry(key)?.payload;
    if (zone) return zone;
  }
  return undefined;
}
