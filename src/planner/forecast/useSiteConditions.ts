import { useCallback } from 'react';
import type { ConditionsKey } from '@domain/conditions/keys';
import { MINUTE_MS } from '@domain/durations';
import {
  combineStatuses,
  type ConditionsRequest,
  type EntryLookup,
} from '@/conditions/cache/conditionsState';
import { useConditionsSet } from '@/conditions/cache/useConditions';
import { useProfile } from '@/store/profile';
import { useCorrectedNow } from '@/ui/hooks/useNow';
import { createAssessor, listForecastSites, type Visit } from './assessment';
import { listAdvisoryKeys, listSiteKeys, type Site } from './sites';

/** Every result is calculated again when the time changes. */
const CLOCK_INTERVAL_MS = 5 * MINUTE_MS;

function isForecastKey(key: ConditionsKey | undefined): boolean {
  return key?.type === 'tile' && (key.layer === 'waves' || key.layer === 'weather');
}

/**
 * Keeps the forecasts and advisories of `sites` up to date. `request` has the status of both, and
 * the age of the forecasts.
 */
export function useSiteConditions(sites: readonly Site[]) {
  const nowMs = useCorrectedNow(CLOCK_INTERVAL_MS);
  const siteKeys = listSiteKeys(sites);
  const { getEntry: getSiteEntry, ...siteRequest } = useConditionsSet(siteKeys);
  const advisoryKeys = listAdvisoryKeys(sites, getSiteEntry);
  const { getEntry: getAdvisoryEntry, ...advisoryRequest } = useConditionsSet(advisoryKeys);

  const getEntry = useCallback<EntryLookup>(
    (key) => getSiteEntry(key) ?? getAdvisoryEntry(key),
    [getSiteEntry, getAdvisoryEntry],
  );
  const forecastStates = siteRequest.states.filter((_, index) => isForecastKey(siteKeys[index]));
  const request: ConditionsRequest = {
    states: forecastStates,
    status: combineStatuses([...forecastStates, advisoryRequest]),
    retry() {
      siteRequest.retry();
      advisoryRequest.retry();
    },
  };
  return { getEntry, request, nowMs };
}

/** `assessVisits` accepts visits to `sites` at any time. */
export function useAssessor(sites: readonly Site[]) {
  const limits = useProfile();
  const { getEntry, request, nowMs } = useSiteConditions(sites);
  const assessVisits = createAssessor(getEntry, limits, nowMs);
  return { assessVisits, request, nowMs };
}

/** Downloads nothing for visits that have ended or are beyond the forecast. */
export function useAssessment(visits: readonly Visit[]) {
  const nowMs = useCorrectedNow(CLOCK_INTERVAL_MS);
  const sites = listForecastSites(visits, nowMs);
  const { assessVisits, request } = useAssessor(sites);
  const assessment = assessVisits(visits);
  return { assessment, assessVisits, request, nowMs };
}
