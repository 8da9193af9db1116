import { createCoopsProviders } from './coops/createCoopsProviders';
import type { HttpClient } from './httpClient';
import { createDepthProvider } from './ncei/createDepthProvider';
import { createBuoyProvider } from './ndbc/createBuoyProvider';
import { createNwsProviders } from './nws/createNwsProviders';
import type { ConditionsProviders } from './provider';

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
