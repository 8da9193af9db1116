import { MINUTE_MS, SECOND_MS } from '@domain/durations';

export type HostPolicy = {
  /** Minimum time between requests. */
  intervalMs: number;
  /** If true, requests never overlap and `intervalMs` counts from the end of the previous one. */
  isExclusive: boolean;
  /** After a response with `status`, requests fail without being sent for `backoffMs`. */
  throttling?: { status: number; backoffMs: number };
};

const ERDDAP_POLICY: HostPolicy = {
  intervalMs: 8 * SECOND_MS,
  isExclusive: true,
  throttling: { status: 429, backoffMs: 2 * MINUTE_MS },
};

/** Requests to a host that is not listed are sent at once. */
export const HOST_POLICIES: Record<string, HostPolicy> = {
  'api.tidesandcurrents.noaa.gov': {
    intervalMs: 400,
    isExclusive: false,
    throttling: { status: 403, backoffMs: 3 * MINUTE_MS },
  },
  'nomads.ncep.noaa.gov': { intervalMs: 10 * SECOND_MS, isExclusive: false },
  'pae-paha.pacioos.hawaii.edu': ERDDAP_POLICY,
  'coastwatch.pfeg.noaa.gov': ERDDAP_POLICY,
  'coastwatch.noaa.gov': ERDDAP_POLICY,
};
