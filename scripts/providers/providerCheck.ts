import pLimit from 'p-limit';
import { HOUR_MS, SECOND_MS } from '@domain/durations';
import { HOST_POLICIES } from '@functions/providers/hostPolicies';
import type { HostLimiter } from '@functions/providers/httpClient';

export type ProviderCheck = {
  name: string;
  /** Resolves to a summary of what was read. Rejects if that is missing or implausible. */
  fetchSummary(): Promise<string>;
};

export type ExpectedRange = readonly [min: number, max: number];

/** Formats `value`. Throws if it is missing or outside `[min, max]`. */
export function checkRange(
  name: string,
  value: number | undefined,
  [min, max]: ExpectedRange,
): string {
  if (value === undefined) throw new Error(`${name} is missing`);
  const text = `${name} ${Number(value.toFixed(2))}`;
  if (!(value >= min && value <= max)) throw new Error(`${text}; expected ${min} to ${max}`);
  return text;
}

export function checkAge(ageMs: number, maxAgeMs: number): string {
  return checkRange('ageHours', ageMs / HOUR_MS, [-1, maxAgeMs / HOUR_MS]);
}

function formatError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const message = error.message.replace(/\s+/g, ' ');
  return error.cause ? `${message}: ${formatError(error.cause)}` : message;
}

/** Runs one check at a time, writes one line for each, and resolves to the number that failed. */
export async function runChecks(
  checks: ProviderCheck[],
  writeLine: (line: string) => void,
): Promise<number> {
  let failureCount = 0;
  for (const { name, fetchSummary } of checks) {
    try {
      writeLine(`PASS ${name}: ${await fetchSummary()}`);
    } catch (error) {
      failureCount += 1;
      writeLine(`FAIL ${name}: ${formatError(error)}`);
    }
  }
  return failureCount;
}

const MIN_INTERVAL_MS = SECOND_MS;

/** Sends one request at a time, each after the interval of its host. Needs no Firestore. */
export function createSequentialHostLimiter(
  sleep: (durationMs: number) => Promise<void>,
): HostLimiter {
  const enqueueRequest = pLimit(1);
  return {
    scheduleRequest(host, sendRequest) {
      const intervalMs = Math.max(HOST_POLICIES[host]?.intervalMs ?? 0, MIN_INTERVAL_MS);
      return enqueueRequest(() => sleep(intervalMs).then(sendRequest));
    },
  };
}
