import { groupItems } from '@domain/arrays';
import { getLocalDate, type LocalDate } from '@domain/time/localDates';
import { doRangesOverlap, type TimeRange } from '@domain/time/timeRange';
import { getLimitStatus, type Limits, type LimitStatus } from '@/conditions/calculations/limits';
import type { SampledHour } from './sampleHours';

export type HourStatus = LimitStatus | 'past';

export type AssessedHour = SampledHour & { status: HourStatus };

export type AssessedDay = { date: LocalDate; hours: AssessedHour[] };

type Criteria = { limits: Limits; advisoryRanges: readonly TimeRange[]; nowMs: number };

function getHourStatus(hour: SampledHour, { limits, advisoryRanges, nowMs }: Criteria): HourStatus {
  if (hour.startMs < nowMs) return 'past';
  const hasAdvisory = advisoryRanges.some((range) => doRangesOverlap(range, hour));
  return getLimitStatus(hour.weather, hasAdvisory, limits);
}

export function assessHours(hours: readonly SampledHour[], criteria: Criteria): AssessedHour[] {
  return hours.map((hour) => ({ ...hour, status: getHourStatus(hour, criteria) }));
}

export function groupByDay(hours: readonly AssessedHour[], timeZone: string): AssessedDay[] {
  const hoursByDate = groupItems(hours, ({ startMs }) => getLocalDate(startMs, timeZone));
  return [...hoursByDate].map(([date, dayHours]) => ({ date, hours: dayHours }));
}

/** Lists the hours by which a day is summarized: its remaining daylight, or else all that remain. */
export function listSummaryHours({ hours }: AssessedDay): AssessedHour[] {
  const remainingHours = hours.filter(({ status }) => status !== 'past');
  const daylightHours = remainingHours.filter(({ light }) => light !== 'night');
  return daylightHours.length > 0 ? daylightHours : remainingHours;
}
