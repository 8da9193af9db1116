import { DAY_MS } from '@domain/durations';
import type { TimeRange } from '@domain/time/timeRange';
import {
  getAdvisoryRange,
  isAnnouncedBy,
  type AdvisoryReport,
} from '@/conditions/calculations/advisories';

const HAZARD_PATTERN = /ADVISORY|WARNING|WATCH/i;

/** How long after its issue a headline that states no end, such as "GALE WARNING", applies. */
const DEFAULT_HEADLINE_DURATION_MS = 2 * DAY_MS;

/** Lists the ranges of the listed advisories, and of the hazards that only a headline announces. */
export function listAdvisoryRanges({ advisories, headlines }: AdvisoryReport): TimeRange[] {
  const headlineRanges = headlines
    .filter(({ text }) => HAZARD_PATTERN.test(text))
    .filter((headline) => !advisories.some((advisory) => isAnnouncedBy(advisory, headline)))
    .map(({ issuedAt, endMs = issuedAt + DEFAULT_HEADLINE_DURATION_MS }) => ({
      startMs: issuedAt,
      endMs,
    }));
  return [...advisories.map(getAdvisoryRange), ...headlineRanges];
}
