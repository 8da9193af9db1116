import type { Advisory, MarineForecast } from '@domain/conditions/payloads';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import type { TimeRange } from '@domain/time/timeRange';
import type { ConditionsEntry } from '../cache/conditionsState';

type AdvisoryReport = {
  /** Those in effect or still to begin: warnings first, then by onset. */
  advisories: Advisory[];
  /** False if the list is missing or old. An empty `advisories` then means unknown, not none. */
  isCurrent: boolean;
};

const MAX_LIST_AGE_MS = HOUR_MS;
const MAX_HEADLINE_AGE_MS = DAY_MS;

/** A missing onset or end leaves that side of the range unbounded. */
export function getAdvisoryRange({ onsetMs, endMs }: Advisory): TimeRange {
  return { startMs: onsetMs ?? 0, endMs: endMs ?? Infinity };
}

function compareByUrgency(first: Advisory, second: Advisory): number {
  const getRank = ({ event }: Advisory) => (event.endsWith('Warning') ? 0 : 1);
  const onsetDifferenceMs = getAdvisoryRange(first).startMs - getAdvisoryRange(second).startMs;
  return getRank(first) - getRank(second) || onsetDifferenceMs;
}

export function createAdvisoryReport(
  entry: ConditionsEntry<Advisory[]> | undefined,
  nowMs: number,
): AdvisoryReport {
  if (!entry) return { advisories: [], isCurrent: false };
  const advisories = entry.payload
    .filter((advisory) => getAdvisoryRange(advisory).endMs > nowMs)
    .sort(compareByUrgency);
  return { advisories, isCurrent: nowMs - entry.fetchedAt < MAX_LIST_AGE_MS };
}

export function hasRecentForecast(entry: ConditionsEntry | undefined, nowMs: number): boolean {
  return entry !== undefined && nowMs - entry.issuedAt < MAX_HEADLINE_AGE_MS;
}

/** Offshore warnings and cautions can appear only as headlines of the forecast text. */
export function listRecentHeadlines(
  entry: ConditionsEntry<MarineForecast> | undefined,
  nowMs: number,
): string[] {
  return entry && hasRecentForecast(entry, nowMs) ? entry.payload.headlines : [];
}
