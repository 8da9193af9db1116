import type { TimeRange } from '@domain/time/timeRange';
import { listHazards, type AdvisoryReport } from './advisories';

export type AdvisoryRange = TimeRange & { name: string };

const ADVISORY_PATTERN = /ADVISORY|WARNING|WATCH/i;

/** Lists the hazards of `report`, except for headlines that only urge caution. */
export function listAdvisoryRanges(report: AdvisoryReport): AdvisoryRange[] {
  return listHazards(report)
    .filter(({ advisory, name }) => advisory || ADVISORY_PATTERN.test(name))
    .map(({ name, startMs, endMs }) => ({ name, startMs, endMs }));
}
