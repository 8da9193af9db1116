import type { Catch, CatchConditions } from '@domain/records/collections';
import type { AppStore } from '@/store/appStore';
import { getRecord } from '@/store/records';

/** The time and position that a snapshot describes. */
export type SnapshotSubject = Pick<CatchConditions, 'catchId' | 'caughtAt' | 'lat' | 'lon'>;

const MICRODEGREES_PER_DEGREE = 1_000_000;

function roundToMicrodegrees(degrees: number): number {
  return Math.round(degrees * MICRODEGREES_PER_DEGREE);
}

/**
 * Each time and position of a catch has its own record. Concurrent edits on two devices therefore
 * never overwrite each other's snapshot, whichever edit is newer.
 */
export function getSnapshotId({ catchId, caughtAt, lat, lon }: SnapshotSubject): string {
  return [catchId, caughtAt, roundToMicrodegrees(lat), roundToMicrodegrees(lon)].join('_');
}

export function getSnapshot(
  store: AppStore,
  subject: SnapshotSubject,
): CatchConditions | undefined {
  return getRecord(store, 'catchConditions', getSnapshotId(subject));
}

export function getSnapshotSubject({
  id,
  caughtAt,
  lat,
  lon,
}: Pick<Catch, 'id' | 'caughtAt' | 'lat' | 'lon'>): SnapshotSubject {
  return { catchId: id, caughtAt, lat, lon };
}

export function isSubjectCurrent(subject: SnapshotSubject, catchRecord?: Catch): boolean {
  return (
    subject.caughtAt === catchRecord?.caughtAt &&
    roundToMicrodegrees(subject.lat) === roundToMicrodegrees(catchRecord.lat) &&
    roundToMicrodegrees(subject.lon) === roundToMicrodegrees(catchRecord.lon)
  );
}

/** Maps catch ids to snapshots, omitting those of a catch's earlier time or position. */
export function indexCatchConditions(
  catches: readonly Catch[],
  snapshots: readonly CatchConditions[],
): Map<string, CatchConditions> {
  const catchesById = new Map(catches.map((catchRecord) => [catchRecord.id, catchRecord]));
  return new Map(
    snapshots
      .filter((snapshot) => isSubjectCurrent(snapshot, catchesById.get(snapshot.catchId)))
      .map((snapshot) => [snapshot.catchId, snapshot]),
  );
}
