import { HOUR_MS, MINUTE_MS } from '@domain/durations';
import { ignoreNotFound, type HttpClient } from '../httpClient';
import { memoizeLoader } from '../memoizeLoader';
import type { ConditionsProviders, ProviderResult } from '../provider';
import { extractZoneForecast } from './extractZoneForecast';
import { parseAdvisories, parseProduct, parseZoneList } from './nwsParsers';

export const NWS_SOURCE_NAME = 'National Weather Service';

const PROVIDER_ORIGIN = 'https://api.weather.gov';
const ZONE_LIST_MAX_AGE_MS = HOUR_MS;
const PRODUCT_MAX_AGE_MS = 5 * MINUTE_MS;

// Offices whose coastal forecasts are not filed under their own identifier alone.
const COASTAL_LOCATIONS_BY_OFFICE: Record<string, string[]> = {
  AFG: ['WCZ', 'NSB'],
  AJK: ['AJK', 'YAK', 'AEG'],
  STU: ['PPG'],
  PQE: ['PQ1'],
  PQW: ['PQ2'],
};

const OFFSHORE_LOCATIONS_BY_PREFIX: Record<string, string[]> = {
  ANZ: ['NT1', 'NT2'],
  AMZ: ['NT3', 'NT5'],
  GMZ: ['NT4'],
  PZZ: ['PZ5', 'PZ6'],
  PMZ: ['PZ7', 'PZ8'],
  PHZ: ['HFO'],
  PKZ: ['AER', 'ALU', 'AFG', 'AJK'],
};

const GREAT_LAKES_PREFIXES = ['LCZ', 'LEZ', 'LHZ', 'LMZ', 'LOZ', 'LSZ', 'SLZ'];

function formatPaths(productType: string, locations: string[]): string[] {
  return locations.map((location) => `/products/types/${productType}/locations/${location}/latest`);
}

/** Lists the paths of the products that can contain the forecast. Offshore, `office` is absent. */
export function listProductPaths(zoneId: string, office?: string | null): string[] {
  const prefix = zoneId.slice(0, 3);
  if (!office) {
    return formatPaths('OFF', OFFSHORE_LOCATIONS_BY_PREFIX[prefix] ?? []);
  }
  if (GREAT_LAKES_PREFIXES.includes(prefix)) return formatPaths('NSH', [office]);
  return formatPaths('CWF', COASTAL_LOCATIONS_BY_OFFICE[office] ?? [office]);
}

export function createNwsProviders(
  httpClient: HttpClient,
  getTimeMs: () => number,
): Pick<ConditionsProviders, 'marineForecast' | 'advisories'> {
  const loadersByPath = new Map<string, () => Promise<unknown>>();

  /** One response serves many zones, so an offline area requests it once. Null means HTTP 404. */
  function loadSharedBody(path: string, maxAgeMs: number): Promise<unknown> {
    const fetchBody = () => ignoreNotFound(httpClient.getJson(PROVIDER_ORIGIN + path));
    const loadBody = loadersByPath.get(path) ?? memoizeLoader(fetchBody, maxAgeMs, getTimeMs);
    loadersByPath.set(path, loadBody);
    return loadBody();
  }

  async function fetchForecast(zoneId: string): Promise<ProviderResult<'marineForecast'>> {
    // The first two letters of a zone id are its marine area.
    const listPath = `/zones?type=coastal&area=${zoneId.slice(0, 2)}`;
    const zones = parseZoneList(await loadSharedBody(listPath, ZONE_LIST_MAX_AGE_MS));
    const office = zones.find(({ id }) => id === zoneId)?.gridIdentifier;
    for (const path of listProductPaths(zoneId, office)) {
      const body = await loadSharedBody(path, PRODUCT_MAX_AGE_MS);
      if (body === null) continue;
      const { issuedAt, text } = parseProduct(body);
      const forecast = extractZoneForecast(text, zoneId);
      if (!forecast) continue;
      const { headlines, periods, remarks } = forecast;
      const remarksName = periods.length > 0 ? 'REMARKS' : 'FORECAST';
      if (remarks.length > 0) periods.push({ name: remarksName, text: remarks.join(' ') });
      if (periods.length === 0) continue;
      return { source: NWS_SOURCE_NAME, issuedAt, payload: { headlines, periods } };
    }
    throw new Error(`No NWS product contains a forecast for zone ${zoneId}`);
  }

  return {
    marineForecast: ({ zoneId }) => fetchForecast(zoneId),
    advisories: async ({ zoneId }, signal) => {
      const body = await httpClient.getJson(
        `${PROVIDER_ORIGIN}/alerts/active?zone=${zoneId}`,
        signal,
      );
      return { source: NWS_SOURCE_NAME, issuedAt: getTimeMs(), payload: parseAdvisories(body) };
    },
  };
}
