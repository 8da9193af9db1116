import type { Advisory, MarineForecast } from '@domain/conditions/payloads';
import { DAY_MS } from '@domain/durations';
import type { TimeRange } from '@domain/time/timeRange';
import type { ConditionsEntry } from '@/conditions/cache/conditionsState';
import { getAdvisoryRange, listRecentHeadlines } from '@/conditions/calculations/advisories';

const HAZARD_PATTERN = /ADVISORY|WARNING|WATCH/;
const STATED_END_PATTERN = /THROUGH|UNTIL|EXPIRES/;

/** How long after its issue a headline that states no end, such as "GALE WARNING", applies. */
const DEFAULT_HEADLINE_DURATION_MS = 2 * DAY_MS;

/** Lists the ranges of the listed advisories, and of the hazards that only a headline announces. */
export function listAdvisoryRanges(
  advisoriesEntry: ConditionsEntry<Advisory[]> | undefined,
  forecastEntry: ConditionsEntry<MarineForecast> | undefined,
  nowMs: number,
): TimeRange[] {
  const advisories = advisoriesEntry?.payload ?? [];
  const ranges = advisories.map(getAdvisoryRange);
  if (!forecastEntry) return ranges;

  const { issuedAt } = forecastEntry;
  const isListNewer = advisoriesEntry !== undefined && advisoriesEntry.fetchedAt > issuedAt;
  const unlistedHeadlines = listRecentHeadlines(forecastEntry, nowMs)
    .map((headline) => headline.toUpperCase())
    .filter((headline) => HAZARD_PATTERN.test(headline))
    .filter((headline) => !advisories.some(({ event }) => headline.includes(event.toUpperCase())));

  for (const headline of unlistedHeadlines) {
    if (!STATED_END_PATTERN.test(headline)) {
      ranges.push({ startMs: issuedAt, endMs: issuedAt + DEFAULT_HEADLINE_DURATION_MS });
    } else if (!isListNewer) {
      // An end stated in words is not parsed. Only a newer list shows that it has passed.
      ranges.push({ startMs: issuedAt, endMs: Infinity });
    }
  }
  return ranges;
}
