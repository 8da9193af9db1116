import { createCoopsProviders } from './coops/createCoopsProviders';
import type { HttpClient } from './httpClient';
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
  };
}
