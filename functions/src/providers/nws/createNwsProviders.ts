import type { MarineZone } from '@domain/conditions/payloads';
import { normalizeLon, type Position } from '@domain/geo';
import { ignoreNotFound, type HttpClient } from '../httpClient';
import type { ConditionsProviders, ProviderResult } from '../provider';
import { extractZoneForecast } from './extractZoneForecast';
import {
  parseAdvisories,
  parseFirstZone,
  parsePointZone,
  parseProduct,
  parseZoneMetadata,
} from './nwsParsers';
import { listProductPaths } from './productPaths';

const SOURCE_NAME = 'National Weather Service';
const PROVIDER_ORIGIN = 'https://api.weather.gov';

// Docks, some bays and points that round onto land are in no zone; their surroundings are probed.
const PROBE_DISTANCES_DEG = [0.05, 0.1, 0.2];

/** Resolves to the JSON body of an API path. */
type FetchPath = (path: string) => Promise<unknown>;

function formatPoint({ lat, lon }: Position): string {
  // The API redirects a coordinate with trailing zeros.
  return [lat, normalizeLon(lon)].map((degrees) => Number(degrees.toFixed(2))).join(',');
}

function listProbePositions({ lat, lon }: Position, distanceDeg: number): Position[] {
  return [
    { lat, lon: lon - distanceDeg },
    { lat, lon: lon + distanceDeg },
    { lat: lat - distanceDeg, lon },
    { lat: lat + distanceDeg, lon },
  ];
}

async function fetchCoastalZone(fetchPath: FetchPath, position: Position) {
  const path = `/zones?type=coastal&point=${formatPoint(position)}`;
  return parseFirstZone(await fetchPath(path));
}

async function fetchOffshoreZone(fetchPath: FetchPath, position: Position) {
  const body = await ignoreNotFound(fetchPath(`/points/${formatPoint(position)}`));
  return body === null ? null : parsePointZone(body);
}

async function fetchNearbyZone(fetchPath: FetchPath, position: Position) {
  for (const distanceDeg of PROBE_DISTANCES_DEG) {
    const probes = listProbePositions(position, distanceDeg);
    const zones = await Promise.all(probes.map((probe) => fetchCoastalZone(fetchPath, probe)));
    const zone = zones.find((candidate) => candidate !== null);
    if (zone) return zone;
  }
  return null;
}

async function fetchZone(fetchPath: FetchPath, position: Position): Promise<MarineZone | null> {
  return (
    (await fetchCoastalZone(fetchPath, position)) ??
    (await fetchOffshoreZone(fetchPath, position)) ??
    (await fetchNearbyZone(fetchPath, position))
  );
}

async function fetchForecast(
  fetchPath: FetchPath,
  zoneId: string,
): Promise<ProviderResult<'marineForecast'>> {
  const zonePath = `/zones/forecast?id=${zoneId}&include_geometry=false`;
  const zone = parseZoneMetadata(await fetchPath(zonePath));
  if (!zone) throw new Error(`Unknown zone ${zoneId}`);
  for (const path of listProductPaths(zone)) {
    const body = await ignoreNotFound(fetchPath(path));
    if (body === null) continue;
    const { issuedAt, text } = parseProduct(body);
    const forecast = extractZoneForecast(text, zoneId);
    if (!forecast) continue;
    const { headlines, periods, remarks } = forecast;
    const remarksName = periods.length > 0 ? 'REMARKS' : 'FORECAST';
    if (remarks.length > 0) periods.push({ name: remarksName, text: remarks.join(' ') });
    if (periods.length === 0) continue;
    return { source: SOURCE_NAME, issuedAt, payload: { zoneName: zone.name, headlines, periods } };
  }
  throw new Error(`No NWS product contains a forecast for zone ${zoneId}`);
}

export function createNwsProviders(httpClient: HttpClient, getTimeMs: () => number) {
  function createPathFetcher(signal?: AbortSignal): FetchPath {
    return (path) => httpClient.getJson(PROVIDER_ORIGIN + path, signal);
  }

  return {
    marineZone: async ({ latTenths, lonTenths }, signal) => {
      const position = { lat: latTenths / 10, lon: lonTenths / 10 };
      const payload = await fetchZone(createPathFetcher(signal), position);
      return { source: SOURCE_NAME, issuedAt: getTimeMs(), payload };
    },
    marineForecast: ({ zoneId }, signal) => fetchForecast(createPathFetcher(signal), zoneId),
    advisories: async ({ zoneId }, signal) => {
      const body = await httpClient.getJson(
        `${PROVIDER_ORIGIN}/alerts/active?zone=${zoneId}`,
        signal,
      );
      return { source: SOURCE_NAME, issuedAt: getTimeMs(), payload: parseAdvisories(body) };
    },
  } satisfies Partial<ConditionsProviders>;
}
