import type { Catch, CatchConditions } from '@domain/records/collections';
import { getLocalDate, getTimeOfDayMs, type LocalDate } from '@domain/time/localDates';
import { getCatchTimeZone } from '../catchTimes';

/** The values by which a catch is categorized. `date` and `timeOfDayMs` are local to the catch. */
export type CatchSample = Pick<Catch, 'caughtAt' | 'bait'> &
  Pick<CatchConditions, 'tideStage' | 'sstF'> & { date: LocalDate; timeOfDayMs: number };

// Finding a zone searches the tide stations, so a whole log is resolved on a 0.1° grid.
function roundToTenths(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}

export function createCatchSample(
  { caughtAt, lat, lon, bait }: Catch,
  snapshot: CatchConditions | undefined,
): CatchSample {
  const timeZone = getCatchTimeZone({ lat: roundToTenths(lat), lon: roundToTenths(lon) });
  return {
    caughtAt,
    date: getLocalDate(caughtAt, timeZone),
    timeOfDayMs: getTimeOfDayMs(caughtAt, timeZone),
    bait,
    tideStage: snapshot?.tideStage,
    sstF: snapshot?.sstF,
  };
}

export function countDays(samples: readonly CatchSample[]): number {
  return new Set(samples.map(({ date }) => date)).size;
}
