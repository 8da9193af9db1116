import { memoizeByIdentity } from '@domain/memoizeByIdentity';
import type { Catch, CatchConditions } from '@domain/records/collections';
import { forEachInSteps, type Steps } from '@domain/steps';
import { getLocalDate, getTimeOfDayMs, type LocalDate } from '@domain/time/localDates';
import { getLocationTimeZone } from '@domain/time/timeZones';

type LocalTime = { date: LocalDate; timeOfDayMs: number };

/** The values by which a catch is categorized. */
export type CatchSample = LocalTime &
  Pick<Catch, 'bait'> &
  Pick<CatchConditions, 'tideStage' | 'sstF'>;

function calculateLocalTime({ caughtAt, lat, lon }: Catch): LocalTime {
  const timeZone = getLocationTimeZone({ lat, lon });
  return {
    date: getLocalDate(caughtAt, timeZone),
    timeOfDayMs: getTimeOfDayMs(caughtAt, timeZone),
  };
}

const getLocalTime = memoizeByIdentity(calculateLocalTime);

function createCatchSample(catchRecord: Catch, snapshot?: CatchConditions): CatchSample {
  const localTime = getLocalTime(catchRecord);
  return {
    date: localTime.date,
    timeOfDayMs: localTime.timeOfDayMs,
    bait: catchRecord.bait,
    tideStage: snapshot?.tideStage,
    sstF: snapshot?.sstF,
  };
}

export function* createCatchSamples(
  catches: readonly Catch[],
  snapshotsByCatchId: ReadonlyMap<string, CatchConditions>,
): Steps<CatchSample[]> {
  const samples: CatchSample[] = [];
  yield* forEachInSteps(catches, (catchRecord) =>
    samples.push(createCatchSample(catchRecord, snapshotsByCatchId.get(catchRecord.id))),
  );
  return samples;
}

export function countDays(samples: readonly CatchSample[]): number {
  return new Set(samples.map(({ date }) => date)).size;
}
