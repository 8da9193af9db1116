import { findNearbyStations } from '@domain/conditions/stations';
import { calculateBearingDeg, type Position } from '@domain/geo';
import { nameField } from '@domain/records/fields';
import { formatCoordinates } from '@domain/text/coordinateText';
import { formatCompassPoint, formatQuantity, type UnitSystem } from '@domain/units';
import { TIDE_STATION_RADIUS_NM } from '@/conditions/calculations/nearbyStations';

const MIN_STATED_DISTANCE_NM = 1;

/** Names a position after the nearest tide station, such as "7.4 nm W of Egmont Key". */
export function suggestSpotName(position: Position, units: UnitSystem): string {
  const [station] = findNearbyStations('tide', position, TIDE_STATION_RADIUS_NM);
  if (!station) return formatCoordinates(position);

  const [landmark] = station.name.split(/,| \(/);
  const distance = formatQuantity('distance', station.distanceNm, units);
  const direction = formatCompassPoint(calculateBearingDeg(station, position));
  const name =
    station.distanceNm < MIN_STATED_DISTANCE_NM
      ? `Near ${landmark}`
      : `${distance} ${direction} of ${landmark}`;
  return nameField.safeParse(name).data ?? formatCoordinates(position);
}
