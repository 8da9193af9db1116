import { doRangesOverlap, type TimeRange } from '@domain/time/timeRange';
import { listExceededVariables, listMissingVariables, type Limits } from './limits';
import type { SampledHour } from './sampleHours';

/** Only an hour that is `withinLimits` can be recommended. */
export type HourStatus = 'past' | 'advisory' | 'overLimit' | 'noForecast' | 'withinLimits';

export type AssessedHour = SampledHour & { status: HourStatus };

type Criteria = { limits: Limits; advisoryRanges: readonly TimeRange[]; nowMs: number };

function getHourStatus(hour: SampledHour, { limits, advisoryRanges, nowMs }: Criteria): HourStatus {
  if (hour.startMs < nowMs) return 'past';
  if (advisoryRanges.some((range) => doRangesOverlap(range, hour))) return 'advisory';
  if (listExceededVariables(hour, limits).length > 0) return 'overLimit';
  if (listMissingVariables(hour).length > 0) return 'noForecast';
  return 'withinLimits';
}

export function assessHours(hours: readonly SampledHour[], criteria: Criteria): AssessedHour[] {
  return hours.map((hour) => ({ ...hour, status: getHourStatus(hour, criteria) }));
}
