import { calculateMoonPhase } from '@domain/astronomy/moonPhase';
import { calculateSolunarRating } from '@domain/astronomy/solunar';
import type { ConditionsKey } from '@domain/conditions/keys';
import type { Station } from '@domain/conditions/stations';
import { DAY_MS } from '@domain/durations';
import type { CatchConditions } from '@domain/records/collections';
import { getDayRange, getLocalDate } from '@domain/time/localDates';
import { createRangeAround } from '@domain/time/timeRange';
import { getLocationTimeZone } from '@domain/time/timeZones';
import type { EntryLookup } from '@/conditions/cache/conditionsState';
import { sampleForecast } from '@/conditions/calculations/forecast';
import { locateMarinePoint, sampleSstF } from '@/conditions/calculations/marinePoint';
import { listForecastKeys, listTideKeys } from '@/conditions/calculations/requiredKeys';
import { calculateTideState, createTidePrediction } from '@/conditions/calculations/tides';
import type { SnapshotSubject } from './snapshotLookup';

const TIDE_FIELDS = ['tideStage', 'tideHeightFt'] as const;
const TILE_FIELDS = ['sstF', 'waveHeightFt', 'windKt'] as const;
const READING_FIELDS = [...TIDE_FIELDS, ...TILE_FIELDS];

/** The newest satellite image is about three days old, and applies to the five days before it. */
const MAX_TILE_HISTORY_MS = 8 * DAY_MS;

type ReadingField = (typeof READING_FIELDS)[number];

/** The values of a snapshot that depend on downloaded data. */
export type SnapshotReadings = Pick<CatchConditions, ReadingField | 'isTideComputed'>;

export type SnapshotQuery = SnapshotSubject & { tideStation?: Station };

export function calculateMoonValues({ caughtAt, lat, lon }: SnapshotSubject) {
  const timeZone = getLocationTimeZone({ lat, lon });
  const dayRange = getDayRange(getLocalDate(caughtAt, timeZone), timeZone);
  return {
    moonPhase: calculateMoonPhase(caughtAt).name,
    solunarRating: calculateSolunarRating({ lat, lon, ...dayRange }),
  };
}

function listQueryTideKeys({ tideStation, caughtAt }: SnapshotQuery): ConditionsKey[] {
  return tideStation ? listTideKeys(tideStation, createRangeAround(caughtAt, 0)) : [];
}

/** Lists the keys that `calculateReadings` reads. */
export function listReadingKeys(query: SnapshotQuery): ConditionsKey[] {
  return [...listQueryTideKeys(query), ...listForecastKeys(query)];
}

/** Lists the keys whose download can still supply a value that `known` lacks. */
export function listBackfillKeys(
  query: SnapshotQuery,
  known: SnapshotReadings,
  nowMs: number,
): ConditionsKey[] {
  const isMissing = (field: ReadingField) => known[field] === undefined;
  const needsTiles = TILE_FIELDS.some(isMissing) && nowMs - query.caughtAt <= MAX_TILE_HISTORY_MS;
  return [
    ...(TIDE_FIELDS.some(isMissing) ? listQueryTideKeys(query) : []),
    ...(needsTiles ? listForecastKeys(query) : []),
  ];
}

/** The tide needs only a station. Other values need an entry that covers the time and position. */
export function calculateReadings(query: SnapshotQuery, getEntry: EntryLookup): SnapshotReadings {
  const { tideStation, caughtAt, lat, lon } = query;
  const prediction =
    tideStation && createTidePrediction(tideStation, createRangeAround(caughtAt, 0), getEntry);
  const tide = prediction && calculateTideState(prediction, caughtAt);
  const point = locateMarinePoint({ lat, lon }, getEntry);
  const { waveHeightFt, windKt } = sampleForecast(point, caughtAt);
  return {
    tideStage: tide?.stage,
    tideHeightFt: tide?.heightFt,
    isTideComputed: prediction?.isComputed,
    sstF: sampleSstF(point, caughtAt),
    waveHeightFt,
    windKt,
  };
}

/** True if no backfill can add a value to `snapshot`. */
export function isSnapshotComplete(snapshot: CatchConditions | undefined): boolean {
  return snapshot?.isFinal || READING_FIELDS.every((field) => snapshot?.[field] !== undefined);
}

/** Returns the defined values of `readings` that `known` lacks. */
export function pickNewReadings(
  known: SnapshotReadings,
  readings: SnapshotReadings,
): SnapshotReadings {
  const newFields = READING_FIELDS.filter(
    (field) => known[field] === undefined && readings[field] !== undefined,
  );
  return {
    ...Object.fromEntries(newFields.map((field) => [field, readings[field]])),
    ...(newFields.includes('tideStage') && { isTideComputed: readings.isTideComputed }),
  };
}
