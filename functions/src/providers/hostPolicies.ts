import { MINUTE_MS, SECOND_MS } from '@domain/durations';

export type HostPolicy = {
  /** Minimum time between requests. */
  intervalMs: number;
  /** If true, requests never overlap and `intervalMs` counts from the end of the previous one. */
  isExclusive: boolean;
  /** After a response with one of `statuses`, requests fail without being sent for `backoffMs`. */
  throttling?: { statuses: number[]; backoffMs: number };
};

const ERDDAP_POLICY: HostPolicy = {
  intervalMs: 8 * SECOND_MS,
  isExclusive: true,
  throttling: { statuses: [429], backoffMs: 2 * MINUTE_MS },
};

/** Requests to a host that is not listed are sent at once. */
export const HOST_POLICIES: Record<string, HostPolicy> = {
  'api.tidesandcurrents.noaa.gov': {
    intervalMs: 400,
    isExclusive: false,
    throttling: { statuses: [403], backoffMs: 3 * MINUTE_MS },
  },
  'api.weather.gov': {
    intervalMs: 100,
    isExclusive: false,
    throttling: { statuses: [403, 429], backoffMs: 5 * SECOND_MS },
  },
  'gis.ngdc.noaa.gov': {
    intervalMs: 200,
    isExclusive: false,
    throttling: { statuses: [403, 429], backoffMs: MINUTE_MS },
  },
  'nomads.ncep.noaa.gov': { intervalMs: 10 * SECOND_MS, isExclusive: false },
  'coastwatch.pfeg.noaa.gov': ERDDAP_POLICY,
  'coastwatch.noaa.gov': ERDDAP_POLICY,
};

/** The timeout of any request that a user can be waiting for. */
export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

// Only schedules read these hosts.
const DOWNLOAD_TIMEOUTS_MS: Record<string, number> = {
  'navcen.uscg.gov': 30 * SECOND_MS,
  'www.weather.gov': 2 * MINUTE_MS,
  'nomads.ncep.noaa.gov': 2 * MINUTE_MS,
  'archive.podaac.earthdata.nasa.gov': 8 * MINUTE_MS,
  'oceandata.sci.gsfc.nasa.gov': 3 * MINUTE_MS,
  'coastwatch.pfeg.noaa.gov': MINUTE_MS,
  'coastwatch.noaa.gov': MINUTE_MS,
};

/** Returns the time allowed for one request to `host`, including its body. */
export function getRequestTimeoutMs(host: string): number {
  return DOWNLOAD_TIMEOUTS_MS[host] ?? REQUEST_TIMEOUT_MS;
}
