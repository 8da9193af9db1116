import type { TimeRange } from '@domain/time/timeRange';
import { listHazards, type AdvisoryReport } from './advisories';

export type AdvisoryRange = TimeRange & { name: string };

/** Lists the hazards of `report`, except for headlines that only urge caution. */
export function listAdvisoryRanges(report: AdvisoryReport): AdvisoryRange[] {
  return listHazards(report)
    .filter(({ isCaution }) => !isCaution)
    .map(({ name, startMs, endMs }) => ({ name, startMs, endMs }));
}
