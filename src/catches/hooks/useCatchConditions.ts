import { useMemo } from 'react';
import { isPositionCovered } from '@domain/conditions/coverage';
import type { Catch } from '@domain/records/collections';
import { useConditionsSet } from '@/conditions/cache/useConditions';
import { selectTideStation } from '@/conditions/calculations/nearbyStations';
import { useDepth } from '@/conditions/hooks/useDepth';
import { useRecord } from '@/store/useRecords';
import { useNow } from '@/ui/hooks/useNow';
import {
  calculateMoonValues,
  calculateReadings,
  canTilesCover,
  listBackfillKeys,
  pickNearbyWeather,
  pickNewReadings,
} from '../snapshots/calculateSnapshot';
import { getSnapshotId, getSnapshotKey, type SnapshotKey } from '../snapshots/snapshotLookup';

const BLANK_REASONS = {
  loading: 'Loading…',
  offline: 'Waiting for a signal',
  failed: 'Couldn’t be loaded',
  ready: 'No data for this time and place',
  tooOld: 'Too long ago to look up',
  uncovered: 'Outside the covered waters',
  noStation: 'No tide station nearby',
  noDepth: 'No depth data here',
};

/**
 * Returns the stored snapshot of a time and position, with calculated values wherever it has none,
 * and the text that explains each kind of blank. `original` is the catch before the present edit.
 */
export function useCatchConditions(
  { catchId, caughtAt, lat, lon }: SnapshotKey,
  spotId?: string,
  original?: Catch,
) {
  const nowMs = useNow();
  const tideStationId = useRecord('spots', spotId)?.tideStationId;
  const query = useMemo(
    () => ({
      catchId,
      caughtAt,
      lat,
      lon,
      tideStation: selectTideStation({ lat, lon }, tideStationId),
    }),
    [catchId, caughtAt, lat, lon, tideStationId],
  );
  const snapshot = useRecord('catchConditions', getSnapshotId(query));
  const originalSnapshot = useRecord(
    'catchConditions',
    original && getSnapshotId(getSnapshotKey(original)),
  );
  const known = useMemo(
    () =>
      snapshot ?? {
        ...calculateMoonValues(query),
        ...pickNearbyWeather(query, originalSnapshot ? [originalSnapshot] : []),
      },
    [snapshot, originalSnapshot, query],
  );
  const weather = useConditionsSet(listBackfillKeys(query, known, nowMs));
  const { depth, request } = useDepth(known.depthFt === undefined ? query : undefined);
  const newReadings = pickNewReadings(known, calculateReadings(query, weather.getEntry));

  function getWeatherReason(): keyof typeof BLANK_REASONS {
    if (!isPositionCovered(query)) return 'uncovered';
    if (!canTilesCover(caughtAt, nowMs)) return 'tooOld';
    return snapshot?.isFinal ? 'ready' : weather.status;
  }

  function retryDownloads() {
    weather.retry();
    request.retry();
  }

  return {
    conditions: { ...known, ...newReadings, depthFt: known.depthFt ?? depth?.depthFt },
    blankReasons: {
      tide: BLANK_REASONS[query.tideStation ? weather.status : 'noStation'],
      weather: BLANK_REASONS[getWeatherReason()],
      depth: BLANK_REASONS[request.status === 'ready' ? 'noDepth' : request.status],
    },
    status: weather.status === 'ready' ? request.status : weather.status,
    retryDownloads,
  };
}
