import { MINUTE_MS } from '@domain/durations';
import type { GridSourceOptions } from '@functions/providers/createGridSources';
import type { HttpClient } from '@functions/providers/httpClient';
import { listDepthChecks } from './depthChecks';
import { listGridChecks } from './gridChecks';
import { listNoticeChecks } from './noticeChecks';
import { listNwsChecks } from './nwsChecks';
import type { ProviderCheck } from './providerCheck';
import { listStationChecks } from './stationChecks';
import { listWreckChecks } from './wreckChecks';

// Only the catalog generator calls the wreck endpoints, so the Functions timeout does not apply.
const WRECK_TIMEOUT_MS = MINUTE_MS;

export function listChecks(
  createClient: (options?: { timeoutMs: number }) => HttpClient,
  nowMs: number,
  gridOptions: GridSourceOptions,
): ProviderCheck[] {
  const httpClient = createClient();
  return [
    ...listStationChecks(httpClient, nowMs),
    ...listNwsChecks(httpClient, nowMs),
    ...listGridChecks(httpClient, nowMs, gridOptions),
    ...listDepthChecks(httpClient, nowMs),
    ...listNoticeChecks(httpClient),
    ...listWreckChecks(createClient({ timeoutMs: WRECK_TIMEOUT_MS })),
  ];
}
