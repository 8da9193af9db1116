import type { TimeRange } from '@domain/time/timeRange';

/** Returns the UTC month of a key, or its UTC year if it has no month. */
export function getKeyPeriod({ year, month }: { year: number; month?: number }): TimeRange {
  return month === undefined
    ? { startMs: Date.UTC(year, 0), endMs: Date.UTC(year + 1, 0) }
    : { startMs: Date.UTC(year, month - 1), endMs: Date.UTC(year, month) };
}
