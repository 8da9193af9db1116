import { createCoopsProviders } from './coops/createCoopsProviders';
import { createErddapSources } from './erddap/createErddapSources';
import type { GridSources } from './gridSource';
import type { HttpClient } from './httpClient';
import { createNasaSources } from './nasa/createNasaSources';
import type { EarthdataOptions } from './nasa/earthdataFiles';
import { createDepthProvider } from './ncei/createDepthProvider';
import { createBuoyProvider } from './ndbc/createBuoyProvider';
import { createGfsSources } from './nomads/createGfsSources';
import { createRtofsSources } from './nomads/createRtofsSources';
import type { ConditionsProviders, NoticeProviders } from './provider';
import { createNwsProviders } from './nws/createNwsProviders';
import { createBroadcastProvider } from './uscg/createBroadcastProvider';
import { createLocalNoticeProvider } from './uscg/createLocalNoticeProvider';

export function createLiveProviders(
  httpClient: HttpClient,
  getTimeMs: () => number,
): ConditionsProviders {
  return {
    ...createCoopsProviders(httpClient, getTimeMs),
    ...createNwsProviders(httpClient, getTimeMs),
    buoys: createBuoyProvider(httpClient, getTimeMs),
    depth: createDepthProvider(httpClient, getTimeMs),
  };
}

export function createUscgProviders(httpClient: HttpClient, feedIdsText?: string): NoticeProviders {
  return {
    broadcast: createBroadcastProvider(httpClient, feedIdsText),
    local: createLocalNoticeProvider(httpClient),
  };
}

export type GridSourceOptions = EarthdataOptions & {
  /** CoastWatch closes its ERDDAP servers to robots, unless the operator has its permission. */
  hasCoastWatchPermission: boolean;
};

export function createGridSources(
  httpClient: HttpClient,
  options: GridSourceOptions,
  getTimeMs: () => number,
): Partial<GridSources> {
  return {
    ...createGfsSources(httpClient),
    ...createRtofsSources(httpClient),
    ...createNasaSources(httpClient, options, getTimeMs),
    ...(options.hasCoastWatchPermission && createErddapSources(httpClient)),
  };
}

/** Cloud Functions passes parameters and secrets as environment variables. */
export function readGridSourceOptions(environment: NodeJS.ProcessEnv): GridSourceOptions {
  return {
    earthdataLogin: environment.EARTHDATA_LOGIN ?? '',
    hasCoastWatchPermission: environment.HAS_COASTWATCH_PERMISSION === 'true',
    importH5wasm: () => import('h5wasm/node'),
  };
}
