import { useEffect, useState } from 'react';
import type { TimedPosition } from '@domain/geo';
import type { Catch, Trip } from '@domain/records/collections';
import { removeOutliers } from '@domain/tracks/trackOutliers';
import { trimTrack } from '@domain/tracks/trackParts';
import { useAppStore } from '@/store/StoreContext';
import { useRecord, useRecords } from '@/store/useRecords';
import { loadTrack } from '../trackRecords';

type TrackResult = { status: 'loading' | 'loaded' | 'failed'; points: readonly TimedPosition[] };

const NO_TRACK: TrackResult = { status: 'loaded', points: [] };

/** Loads the points of an ended trip for display, without GPS outliers and any trimmed part. */
export function useLoadedTrack({
  id: tripId,
  trackEndAt,
}: Pick<Trip, 'id' | 'trackEndAt'>): TrackResult {
  const store = useAppStore();
  const writeId = useRecord('tracks', tripId)?.writeId;
  const [result, setResult] = useState<TrackResult>({ status: 'loading', points: [] });

  useEffect(() => {
    if (!writeId) return;
    // The storage queue completes loads in order, so the last result is the current one.
    loadTrack(store, tripId).then(
      (points) => setResult({ status: 'loaded', points: removeOutliers(points) }),
      (error) => {
        store.services.logger.logError('Load a track', error);
        setResult({ status: 'failed', points: [] });
      },
    );
  }, [store, tripId, writeId]);

  const points = trimTrack(result.points, trackEndAt);
  return writeId ? { status: result.status, points } : NO_TRACK;
}

/** Returns the catches made between the start and the end of a trip, oldest first. */
export function useTripCatches({ startAt, endAt = startAt }: Trip): Catch[] {
  const catches = useRecords('catches');
  return catches
    .filter(({ caughtAt }) => caughtAt >= startAt && caughtAt <= endAt)
    .sort((first, second) => first.caughtAt - second.caughtAt);
}
