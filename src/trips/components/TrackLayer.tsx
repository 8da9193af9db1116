import { useMemo } from 'react';
import { removeOutliers } from '@domain/tracks/trackOutliers';
import { useRecordedPoints } from '../hooks/useRecording';
import { TrackLine } from './TrackLine';

/** The track that this device is recording. */
export function TrackLayer() {
  const points = useRecordedPoints();
  const visiblePoints = useMemo(() => removeOutliers(points), [points]);
  return <TrackLine points={visiblePoints} />;
}
