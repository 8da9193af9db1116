import { DAY_MS } from '@domain/durations';
import type { TimeRange } from '@domain/time/timeRange';
import { getAdvisoryRange, isAnnouncedBy, type AdvisoryReport } from './advisories';
import { formatTitleCase } from './conditionsText';

export type AdvisoryRange = TimeRange & { name: string };

const HAZARD_PATTERN = /ADVISORY|WARNING|WATCH/i;

/** How long after its issue a headline that states no end, such as "GALE WARNING", applies. */
const DEFAULT_HEADLINE_DURATION_MS = 2 * DAY_MS;

/** Lists the ranges of the listed advisories, and of the hazards that only a headline announces. */
export function listAdvisoryRanges({ advisories, headlines }: AdvisoryReport): AdvisoryRange[] {
  const listedRanges = advisories.map((advisory) => ({
    name: advisory.event,
    ...getAdvisoryRange(advisory),
  }));
  const headlineRanges = headlines
    .filter(({ text }) => HAZARD_PATTERN.test(text))
    .filter((headline) => !advisories.some((advisory) => isAnnouncedBy(advisory, headline)))
    .map(({ text, issuedAt, endMs = issuedAt + DEFAULT_HEADLINE_DURATION_MS }) => ({
      name: formatTitleCase(text),
      startMs: issuedAt,
      endMs,
    }));
  return [...listedRanges, ...headlineRanges];
}
