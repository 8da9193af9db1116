// The operator's log alert matches every entry with the severity ERROR.
import * as logger from 'firebase-functions/logger';
import { HttpError } from './providers/httpClient';

const MAX_WATERMARK_AGE_IN_CADENCES = 2;

/** `storedAt` is when a schedule last stored its source's data. It is absent if it never has. */
type WatermarkAge = { storedAt?: number | null; cadenceMs: number; nowMs: number };

export function isWatermarkStale({ storedAt, cadenceMs, nowMs }: WatermarkAge): boolean {
  return !storedAt || nowMs - storedAt > MAX_WATERMARK_AGE_IN_CADENCES * cadenceMs;
}

/** Logs an error if the watermark is stale. */
export function checkWatermark(sourceName: string, age: WatermarkAge): void {
  if (!isWatermarkStale(age)) return;
  const storedAtText = age.storedAt ? new Date(age.storedAt).toISOString() : 'never';
  logger.error(`The watermark of ${sourceName} is stale; last stored: ${storedAtText}`);
}

/** A refusal lasts until the operator acts, so it is an error. Other failures are often transient. */
export function logFetchFailure(resourceId: string, error: unknown): void {
  const isRefusal = error instanceof HttpError && error.status === 403;
  const writeLog = isRefusal ? logger.error : logger.warn;
  writeLog(`Fetching ${resourceId} failed`, error);
}
