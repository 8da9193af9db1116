import { calculateDistanceNm, type TimedPosition } from '../geo';
import { removeOutliers } from './trackOutliers';
import { smoothTrack } from './trackSmoothing';
import { collapseStops } from './trackStops';

/**
 * Measures the distance traveled, without GPS outliers and jitter. `points` can have any order and
 * sampling rate. A gap in the fixes counts as a straight line.
 */
export function calculateTrackDistanceNm(points: readonly TimedPosition[]): number {
  const path = smoothTrack(collapseStops(removeOutliers(points)));
  return path.reduce((totalNm, position, index) => {
    const previous = path[index - 1];
    return previous ? totalNm + calculateDistanceNm(previous, position) : totalNm;
  }, 0);
}
