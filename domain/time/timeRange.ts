/** Includes `startMs` and excludes `endMs`. */
export type TimeRange = { startMs: number; endMs: number };

export function isInRange(timeMs: number, range: TimeRange): boolean {
  return timeMs >= range.startMs && timeMs < range.endMs;
}

export function doRangesOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

export function expandRange({ startMs, endMs }: TimeRange, marginMs: number): TimeRange {
  return { startMs: startMs - marginMs, endMs: endMs + marginMs };
}

export function createRangeAround(timeMs: number, radiusMs: number): TimeRange {
  return { startMs: timeMs - radiusMs, endMs: timeMs + radiusMs };
}

export function getMidpointMs({ startMs, endMs }: TimeRange): number {
  return (startMs + endMs) / 2;
}

export function compareByTime(first: { timeMs: number }, second: { timeMs: number }): number {
  return first.timeMs - second.timeMs;
}
