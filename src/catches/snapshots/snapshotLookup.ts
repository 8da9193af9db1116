import { READING_NAMES, type Readings } from '@domain/records/catches';
import type { Catch, CatchConditions } from '@domain/records/collections';
import type { AppStore } from '@/store/appStore';
import { getRecord } from '@/store/records';

/** The time and position that a snapshot describes. */
export type SnapshotKey = Pick<CatchConditions, 'catchId' | 'caughtAt' | 'lat' | 'lon'>;

const MICRODEGREES_PER_DEGREE = 1_000_000;

function roundToMicrodegrees(degrees: number): number {
  return Math.round(degrees * MICRODEGREES_PER_DEGREE);
}

/**
 * Each time and position of a catch has its own record. Concurrent edits on two devices therefore
 * never overwrite each other's snapshot, whichever edit is newer.
 */
export function getSnapshotId({ catchId, caughtAt, lat, lon }: SnapshotKey): string {
  return [catchId, caughtAt, roundToMicrodegrees(lat), roundToMicrodegrees(lon)].join('_');
}

export function getSnapshot(store: AppStore, key: SnapshotKey): CatchConditions | undefined {
  return getRecord(store, 'catchConditions', getSnapshotId(key));
}

export function getSnapshotKey({
  id,
  caughtAt,
  lat,
  lon,
}: Pick<Catch, 'id' | 'caughtAt' | 'lat' | 'lon'>): SnapshotKey {
  return { catchId: id, caughtAt, lat, lon };
}

export function isSnapshotCurrent(key: SnapshotKey, catchRecord?: Catch): boolean {
  return (
    key.caughtAt === catchRecord?.caughtAt &&
    roundToMicrodegrees(key.lat) === roundToMicrodegrees(catchRecord.lat) &&
    roundToMicrodegrees(key.lon) === roundToMicrodegrees(catchRecord.lon)
  );
}

/** Returns those of the readings `names` that `source` defines. */
export function pickReadings(
  source: Readings,
  names: readonly (keyof Readings)[] = READING_NAMES,
): Readings {
  const definedNames = names.filter((name) => source[name] !== undefined);
  return Object.fromEntries(definedNames.map((name) => [name, source[name]]));
}

function applyEnteredReadings(snapshot: CatchConditions, catchRecord: Catch): CatchConditions {
  const hasReading = READING_NAMES.some((name) => catchRecord[name] !== undefined);
  return hasReading ? { ...snapshot, ...pickReadings(catchRecord) } : snapshot;
}

/** Returns the current snapshot of `catchRecord`, with the readings that the user entered. */
export function getCatchConditions(
  store: AppStore,
  catchRecord: Catch,
): CatchConditions | undefined {
  const snapshot = getSnapshot(store, getSnapshotKey(catchRecord));
  return snapshot && applyEnteredReadings(snapshot, catchRecord);
}

/** Maps catch ids to the result of `getCatchConditions`. */
export function indexCatchConditions(
  catches: readonly Catch[],
  snapshots: readonly CatchConditions[],
): Map<string, CatchConditions> {
  const catchesById = new Map(catches.map((catchRecord) => [catchRecord.id, catchRecord]));
  const conditionsById = new Map<string, CatchConditions>();
  for (const snapshot of snapshots) {
    const catchRecord = catchesById.get(snapshot.catchId);
    if (catchRecord && isSnapshotCurrent(snapshot, catchRecord)) {
      conditionsById.set(catchRecord.id, applyEnteredReadings(snapshot, catchRecord));
    }
  }
  return conditionsById;
}
