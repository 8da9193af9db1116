import { getMoonPhaseName } from '@domain/astronomy/moonPhase';
import { calculateSolunarRating } from '@domain/astronomy/solunar';
import type { ConditionsKey } from '@domain/conditions/keys';
import type { Station } from '@domain/conditions/stations';
import { DAY_MS, HOUR_MS } from '@domain/durations';
import { calculateDistanceNm } from '@domain/geo';
import type { CatchConditions } from '@domain/records/collections';
import { getDayRange, getLocalDate } from '@domain/time/localDates';
import { createRangeAround } from '@domain/time/timeRange';
import { getLocationTimeZone } from '@domain/time/timeZones';
import type { EntryLookup } from '@/conditions/cache/conditionsState';
import { calculateDepth } from '@/conditions/calculations/depth';
import { sampleForecast } from '@/conditions/calculations/forecast';
import { locateMarinePoint, sampleSstF } from '@/conditions/calculations/marinePoint';
import { listForecastKeys, listTideKeys } from '@/conditions/calculations/requiredKeys';
import { calculateTideState, createTidePrediction } from '@/conditions/calculations/tides';
import { pickReadings, type SnapshotKey } from './snapshotLookup';

const TIDE_FIELDS = ['tideStage', 'tideHeightFt'] as const;
/** Unlike the tide and the depth, these cannot be obtained again after a few days. */
const WEATHER_FIELDS = ['sstF', 'waveHeightFt', 'windKt', 'windFromDeg', 'pressureHpa'] as const;
const READING_FIELDS = [...TIDE_FIELDS, ...WEATHER_FIELDS, 'depthFt'] as const;
/** Omits the fields that release 1.0 lacked, so that its snapshots are not all rewritten. */
const REQUIRED_FIELDS = [...TIDE_FIELDS, 'sstF', 'waveHeightFt', 'windKt'] as const;

// Both are well below the resolution of the forecast.
const MAX_NEARBY_DISTANCE_NM = 1;
const MAX_NEARBY_INTERVAL_MS = 2 * HOUR_MS;

/** The newest satellite image is about three days old, and applies to the five days before it. */
const MAX_TILE_HISTORY_MS = 8 * DAY_MS;

type ReadingField = (typeof READING_FIELDS)[number];

/** The values of a snapshot that depend on downloaded data. */
export type SnapshotReadings = Pick<CatchConditions, ReadingField | 'isTideComputed'>;

export type SnapshotQuery = SnapshotKey & { tideStation?: Station };

// The rating is half the cost of a snapshot, and consecutive catches often share a day and a spot.
let lastRating: { key: string; value: number } | undefined;

export function calculateMoonValues({ caughtAt, lat, lon }: SnapshotKey) {
  const timeZone = getLocationTimeZone({ lat, lon });
  const dayRange = getDayRange(getLocalDate(caughtAt, timeZone), timeZone);
  const key = [lat, lon, dayRange.startMs].join();
  if (lastRating?.key !== key) {
    lastRating = { key, value: calculateSolunarRating({ lat, lon, ...dayRange }) };
  }
  return { moonPhase: getMoonPhaseName(dayRange), solunarRating: lastRating.value };
}

function listQueryTideKeys({ tideStation, caughtAt }: SnapshotQuery): ConditionsKey[] {
  return tideStation ? listTideKeys(tideStation, createRangeAround(caughtAt, 0)) : [];
}

/** Lists the keys that `calculateReadings` reads, apart from those of the depth. */
export function listReadingKeys(query: SnapshotQuery): ConditionsKey[] {
  return [...listQueryTideKeys(query), ...listForecastKeys(query)];
}

export function canTilesCover(caughtAt: number, nowMs: number): boolean {
  return nowMs - caughtAt <= MAX_TILE_HISTORY_MS;
}

/** Lists the keys whose download can still supply the tide or weather that `known` lacks. */
export function listBackfillKeys(
  query: SnapshotQuery,
  known: SnapshotReadings,
  nowMs: number,
): ConditionsKey[] {
  const isMissing = (field: ReadingField) => known[field] === undefined;
  const needsTiles = WEATHER_FIELDS.some(isMissing) && canTilesCover(query.caughtAt, nowMs);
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
  const { waveHeightFt, windKt, windFromDeg, pressureHpa } = sampleForecast(point, caughtAt);
  return {
    tideStage: tide?.stage,
    tideHeightFt: tide?.heightFt,
    isTideComputed: prediction?.isComputed,
    sstF: sampleSstF(point, caughtAt),
    waveHeightFt,
    windKt,
    windFromDeg,
    pressureHpa,
    depthFt: calculateDepth({ lat, lon }, getEntry)?.depthFt,
  };
}

/** True if the weather of one time and position also describes the other. */
export function areSnapshotsNearby(first: SnapshotKey, second: SnapshotKey): boolean {
  return (
    Math.abs(first.caughtAt - second.caughtAt) <= MAX_NEARBY_INTERVAL_MS &&
    calculateDistanceNm(first, second) <= MAX_NEARBY_DISTANCE_NM
  );
}

export function pickWeather(snapshot: SnapshotReadings): SnapshotReadings {
  return pickReadings(snapshot, WEATHER_FIELDS);
}

/** Returns the weather of those `snapshots` that are near `key`. The latest one has priority. */
export function pickNearbyWeather(
  key: SnapshotKey,
  snapshots: readonly CatchConditions[],
): SnapshotReadings {
  const nearbySnapshots = snapshots
    .filter((snapshot) => areSnapshotsNearby(key, snapshot))
    .sort((first, second) => first.updatedAt - second.updatedAt);
  return Object.assign({}, ...nearbySnapshots.map(pickWeather));
}

/** True if `snapshot` needs no backfill by another device. */
export function isSnapshotComplete(snapshot: CatchConditions | undefined): boolean {
  return snapshot?.isFinal || REQUIRED_FIELDS.every((field) => snapshot?.[field] !== undefined);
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
