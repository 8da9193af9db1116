import { useMemo } from 'react';
import { useConditionsSet } from '@/conditions/cache/useConditions';
import { selectTideStation } from '@/conditions/calculations/nearbyStations';
import { useRecord } from '@/store/useRecords';
import { useNow } from '@/ui/hooks/useNow';
import {
  calculateMoonValues,
  calculateReadings,
  listBackfillKeys,
  pickNewReadings,
} from '../snapshots/calculateSnapshot';
import { getSnapshotId, type SnapshotSubject } from '../snapshots/snapshotLookup';

/** Returns the stored snapshot of `subject`, with calculated values wherever it has none. */
export function useCatchConditions(
  { catchId, caughtAt, lat, lon }: SnapshotSubject,
  spotId?: string,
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
  const { getEntry, status, retry } = useConditionsSet(
    listBackfillKeys(query, snapshot ?? {}, nowMs),
  );

  const conditions = useMemo(
    () => ({
      ...(snapshot ?? calculateMoonValues(query)),
      ...pickNewReadings(snapshot ?? {}, calculateReadings(query, getEntry)),
    }),
    [snapshot, query, getEntry],
  );
  return { conditions, status, retry };
}
