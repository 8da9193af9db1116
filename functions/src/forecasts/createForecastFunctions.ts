import type { Firestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import type { HttpClient } from '../providers/httpClient';
import { createForecastStore } from './forecastStore';
import { ingestForecasts } from './ingestForecasts';
import { US_WATERS } from './usWaters';

type ForecastDependencies = {
  firestore: Firestore;
  httpClient: HttpClient;
  getTimeMs(): number;
};

export function createForecastFunctions({
  firestore,
  httpClient,
  getTimeMs,
}: ForecastDependencies) {
  const store = createForecastStore(firestore, getTimeMs);
  return {
    // A new cycle of both models is 126 requests, 10 s apart: 21 minutes. The larger model holds
    // 150 MB of values. Runs cannot overlap, because the interval equals the timeout.
    ingestForecasts: onSchedule(
      { schedule: 'every 30 minutes', timeoutSeconds: 1800, memory: '1GiB', maxInstances: 1 },
      () => ingestForecasts({ httpClient, store, region: US_WATERS, getTimeMs }),
    ),
  };
}
