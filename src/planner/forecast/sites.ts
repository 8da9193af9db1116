import { removeDuplicates } from '@domain/arrays';
import { getCacheId, type ConditionsKey } from '@domain/conditions/keys';
import type { MarineZone } from '@domain/conditions/payloads';
import type { Position } from '@domain/geo';
import { listPathCellKeys, listZonesAlongPath } from '@domain/zones/findZones';
import type { EntryLookup } from '@/conditions/cache/conditionsState';
import { readCachedConditions } from '@/conditions/cache/readCachedConditions';
import { refreshConditions } from '@/conditions/cache/refreshConditions';
import { listForecastKeys } from '@/conditions/calculations/requiredKeys';
import type { AppStore } from '@/store/appStore';

/** A position at which the forecast is read. It can represent a short `path` around it. */
export type Site = Position & { path?: Position[] };

/** Returns undefined if `getEntry` lacks the zone polygons. */
export function listSiteZones(site: Site, getEntry: EntryLookup): MarineZone[] | undefined {
  return listZonesAlongPath(site.path ?? [site], (key) => getEntry(key)?.payload);
}

/** Lists the forecast tiles and zone polygons of `sites`. */
export function listSiteKeys(sites: readonly Site[]): ConditionsKey[] {
  return removeDuplicates(
    sites.flatMap((site) => [...listForecastKeys(site), ...listPathCellKeys(site.path ?? [site])]),
    getCacheId,
  );
}

/** Lists the advisories and official forecasts of `sites`, given the entries of `listSiteKeys`. */
export function listAdvisoryKeys(sites: readonly Site[], getEntry: EntryLookup): ConditionsKey[] {
  const zones = sites.flatMap((site) => listSiteZones(site, getEntry) ?? []);
  return [...new Set(zones.map(({ zoneId }) => zoneId))].flatMap((zoneId) => [
    { type: 'advisories', zoneId },
    { type: 'marineForecast', zoneId },
  ]);
}

/** Updates the conditions at `sites` as far as the network allows, and returns the saved copies. */
export async function loadSiteConditions(
  store: AppStore,
  sites: readonly Site[],
  signal?: AbortSignal,
): Promise<EntryLookup> {
  const siteKeys = listSiteKeys(sites);
  await refreshConditions(store, siteKeys, { signal });
  const advisoryKeys = listAdvisoryKeys(sites, await readCachedConditions(store, siteKeys));
  await refreshConditions(store, advisoryKeys, { signal });
  return readCachedConditions(store, [...siteKeys, ...advisoryKeys]);
}
