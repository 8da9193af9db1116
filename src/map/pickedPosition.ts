import { calculateDistanceNm, NM_PER_DEGREE_LAT, type Position } from '@domain/geo';
import { InputError } from '@domain/InputError';
import { parseTypedPositions, UNSIGNED_LON_MESSAGE } from '@domain/text/coordinateText';
import type { MapRegion } from '@/services/mapView';
import { getViewCenter } from './regions';

// About two points on a phone, as a fraction of the view's height.
const CAMERA_TOLERANCE = 0.003;

export function parseTypedPosition(text: string): Position {
  const [position, otherPosition] = parseTypedPositions(text);
  if (!position) {
    throw new InputError('Enter a latitude and a longitude, such as\n27 35.5 N, 82 48.2 W.');
  }
  if (otherPosition) throw new InputError(UNSIGNED_LON_MESSAGE);
  return position;
}

/**
 * Returns the position under the crosshair. A native camera stops slightly off its target, so
 * `exactPosition` (typed, tapped or from GPS) is kept until the user moves the map away from it.
 */
export function getPickedPosition(region: MapRegion, exactPosition?: Position): Position {
  const center = getViewCenter(region);
  const toleranceNm = region.latSpan * NM_PER_DEGREE_LAT * CAMERA_TOLERANCE;
  if (!exactPosition || calculateDistanceNm(center, exactPosition) > toleranceNm) return center;
  return { lat: exactPosition.lat, lon: exactPosition.lon };
}
