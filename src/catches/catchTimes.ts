import type { Position } from '@domain/geo';
import type { Catch } from '@domain/records/collections';
import { joinText } from '@domain/text/joinText';
import { getDayRange, getLocalDate, type LocalDate } from '@domain/time/localDates';
import { formatTime } from '@domain/time/timeText';
import { getZoneLabel } from '@domain/time/timeZones';
import { getLocationTimeZone } from '@/conditions/calculations/nearbyStations';
import type { Clock } from '@/services/system';

const CELLS_PER_DEGREE = 100;

const timeZonesByCell = new Map<string, string>();

/** Finding a zone searches the tide stations, so catches within one grid cell share the result. */
export function getCatchTimeZone(position: Position): string {
  const lat = Math.round(position.lat * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  const lon = Math.round(position.lon * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
  const cellKey = `${lat},${lon}`;
  const timeZone = timeZonesByCell.get(cellKey) ?? getLocationTimeZone({ lat, lon });
  timeZonesByCell.set(cellKey, timeZone);
  return timeZone;
}

/** Returns the date at the position of the catch. */
export function getCatchDate(catchRecord: Catch): LocalDate {
  return getLocalDate(catchRecord.caughtAt, getCatchTimeZone(catchRecord));
}

/** Returns the time at the position of the catch, with the zone if the phone's time differs. */
export function formatCatchTime(catchRecord: Catch, phoneTimeZone: string): string {
  const { caughtAt } = catchRecord;
  const timeZone = getCatchTimeZone(catchRecord);
  return joinText(
    [formatTime(caughtAt, timeZone), getZoneLabel(caughtAt, timeZone, phoneTimeZone)],
    ' ',
  );
}

export function countCatchesToday(catches: readonly Catch[], clock: Clock): number {
  const timeZone = clock.getTimeZone();
  const { startMs, endMs } = getDayRange(getLocalDate(clock.getTimeMs(), timeZone), timeZone);
  return catches.filter(({ caughtAt }) => caughtAt >= startMs && caughtAt < endMs).length;
}
