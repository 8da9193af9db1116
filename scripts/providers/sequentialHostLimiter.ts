import { SECOND_MS } from '@domain/durations';
import { HOST_POLICIES } from '@functions/providers/hostPolicies';
import type { HostLimiter } from '@functions/providers/httpClient';

const MIN_INTERVAL_MS = SECOND_MS;

/** Sends one request at a time, each after the interval of its host. Needs no Firestore. */
export function createSequentialHostLimiter(
  sleep: (durationMs: number) => Promise<void>,
): HostLimiter {
  let lastRequest: Promise<unknown> = Promise.resolve();
  return {
    scheduleRequest(host, sendRequest) {
      const intervalMs = Math.max(HOST_POLICIES[host]?.intervalMs ?? 0, MIN_INTERVAL_MS);
      const request = Promise.allSettled([lastRequest])
        .then(() => sleep(intervalMs))
        .then(sendRequest);
      lastRequest = request;
      return request;
    },
  };
}
