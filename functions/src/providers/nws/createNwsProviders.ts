import type { MarineZone } from '@domain/conditions/payloads';
import { normalizeLon, type Position } from '@domain/geo';
import { ignoreNotFound, type HttpClient } from '../httpClient';
import { createProvider, type ProviderResult } from '../provider';
import { extractZoneForecast } from './extractZoneForecast';
import {
  parseAdvisories,
  parseFirstZone,
  parsePointZone,
  parseProduct,
  parseZoneMetadata,
} from './nwsParsers';
import { listProductPaths } from './productPaths';

const SOURCE = 'National Weather Service';
const ORIGIN = 'https://api.weather.gov';

// Docks, some bays and points that round onto land are in no zone; their surroundings are probed.
const PROBE_DISTANCES_DEG = [0.05, 0.1, 0.2];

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

async function fetchCoastalZone(httpClient: HttpClient, position: Position) {
  const url = `${ORIGIN}/zones?type=coastal&point=${formatPoint(position)}`;
  return parseFirstZone(await httpClient.getJson(url));
}

async function fetchOffshoreZone(httpClient: HttpClient, position: Position) {
  const body = await ignoreNotFound(
    httpClient.getJson(`${ORIGIN}/points/${formatPoint(position)}`),
  );
  return body === null ? null : parsePointZone(body);
}

async function fetchNearbyZone(httpClient: HttpClient, position: Position) {
  for (const distanceDeg of PROBE_DISTANCES_DEG) {
    const probes = listProbePositions(position, distanceDeg);
    const zones = await Promise.all(probes.map((probe) => fetchCoastalZone(httpClient, probe)));
    const zone = zones.find((candidate) => candidate !== null);
    if (zone) return zone;
  }
  return null;
}

async function fetchZone(httpClient: HttpClient, position: Position): Promise<MarineZone | null> {
  return (
    (await fetchCoastalZone(httpClient, position)) ??
    (await fetchOffshoreZone(httpClient, position)) ??
    (await fetchNearbyZone(httpClient, position))
  );
}

async function fetchForecast(
  httpClient: HttpClient,
  zoneId: string,
): Promise<ProviderResult<'marineForecast'>> {
  const zoneUrl = `${ORIGIN}/zones/forecast?id=${zoneId}&include_geometry=false`;
  const zone = parseZoneMetadata(await httpClient.getJson(zoneUrl));
  if (!zone) throw new Error(`Unknown zone ${zoneId}`);
  for (const path of listProductPaths(zone)) {
    const body = await ignoreNotFound(httpClient.getJson(`${ORIGIN}${path}`));
    if (body === null) continue;
    const { issuedAt, text } = parseProduct(body);
    const forecast = extractZoneForecast(text, zoneId);
    if (!forecast) continue;
    const { headlines, periods, remarks } = forecast;
    const remarksName = periods.length > 0 ? 'REMARKS' : 'FORECAST';
    if (remarks.length > 0) periods.push({ name: remarksName, text: remarks.join(' ') });
    if (periods.length === 0) continue;
    return { source: SOURCE, issuedAt, payload: { zoneName: zone.name, headlines, periods } };
  }
  throw new Error(`No NWS product contains a forecast for zone ${zoneId}`);
}

export function createNwsProviders(httpClient: HttpClient, getTimeMs: () => number) {
  return {
    marineZone: createProvider<'marineZone'>(async ({ latTenths, lonTenths }) => {
      const payload = await fetchZone(httpClient, { lat: latTenths / 10, lon: lonTenths / 10 });
      return { source: SOURCE, issuedAt: getTimeMs(), payload };
    }),
    marineForecast: createProvider<'marineForecast'>(({ zoneId }) =>
      fetchForecast(httpClient, zoneId),
    ),
    advisories: createProvider<'advisories'>(async ({ zoneId }) => {
      const body = await httpClient.getJson(`${ORIGIN}/alerts/active?zone=${zoneId}`);
      return { source: SOURCE, issuedAt: getTimeMs(), payload: parseAdvisories(body) };
    }),
  };
}
