import type { Advisory, MarineForecast } from '@domain/conditions/payloads';
import { DAY_MS } from '@domain/durations';
import type { TimeRange } from '@domain/timeRange';
import type { ConditionsEntry } from '@/conditions/cache/conditionsState';
import { getAdvisoryRange, listRecentHeadlines } from '@/conditions/calculations/advisories';

const HAZARD_PATTERN = /ADVISORY|WARNING|WATCH/;
const STATED_PERIOD_PATTERN = /IN EFFECT/;

/** How long after its issue a headline that states no period, such as "GALE WARNING", applies. */
const DEFAULT_HEADLINE_DURATION_MS = 2 * DAY_MS;

// A period stated in words is not parsed, so its end is unknown.
function getHeadlineRange(headline: string, issuedAt: number): TimeRange {
  const durationMs = STATED_PERIOD_PATTERN.test(headline) ? Infinity : DEFAULT_HEADLINE_DURATION_MS;
  return { startMs: issuedAt, endMs: issuedAt + durationMs };
}

/** Lists the ranges of `advisories`, and of the hazards that only `forecastEntry` announces. */
export function listAdvisoryRanges(
  advisories: readonly Advisory[],
  forecastEntry: ConditionsEntry<MarineForecast> | undefined,
  nowMs: number,
): TimeRange[] {
  const ranges = advisories.map(getAdvisoryRange);
  if (!forecastEntry) return ranges;

  const isListed = (headline: string) =>
    advisories.some(({ event }) => headline.includes(event.toUpperCase()));
  const headlineRanges = listRecentHeadlines(forecastEntry, nowMs)
    .map((headline) => headline.toUpperCase())
    .filter((headline) => HAZARD_PATTERN.test(headline) && !isListed(headline))
    .map((headline) => getHeadlineRange(headline, forecastEntry.issuedAt));
  return [...ranges, ...headlineRanges];
}
