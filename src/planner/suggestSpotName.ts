import { findNearbyStations } from '@domain/conditions/stations';
import {
  calculateBearingDeg,
  calculateDistanceNm,
  sortByDistance,
  type Position,
} from '@domain/geo';
import { listPlaces } from '@domain/places/places';
import { nameField } from '@domain/records/fields';
import { formatCoordinates } from '@domain/text/coordinateText';
import { formatCompassPoint, formatQuantity, type UnitSystem } from '@domain/units';

const MIN_STATED_DISTANCE_NM = 1;
const MAX_LANDMARK_DISTANCE_NM = 50;

/** Names a position after the nearest tide station or fishing ground: "7.4 nm W of Egmont Key". */
export function suggestSpotName(position: Position, units: UnitSystem): string {
  const stations = findNearbyStations('tide', position, MAX_LANDMARK_DISTANCE_NM);
  const fishingGrounds = listPlaces()
    .filter(({ kind }) => kind === 'fishingGround')
    .filter((ground) => calculateDistanceNm(position, ground) <= MAX_LANDMARK_DISTANCE_NM);
  const [landmark] = sortByDistance([...stations, ...fishingGrounds], position);
  if (!landmark) return formatCoordinates(position);

  const [shortName] = landmark.name.split(/,| \(/);
  const distanceNm = calculateDistanceNm(landmark, position);
  const direction = formatCompassPoint(calculateBearingDeg(landmark, position));
  const name =
    distanceNm < MIN_STATED_DISTANCE_NM
      ? `Near ${shortName}`
      : `${formatQuantity('distance', distanceNm, units)} ${direction} of ${shortName}`;
  return nameField.safeParse(name).data ?? formatCoordinates(position);
}
