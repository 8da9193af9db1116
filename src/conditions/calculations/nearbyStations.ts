import { findNearbyStations, type NearbyStation } from '@domain/conditions/stations';
import type { Position } from '@domain/geo';
import { getTimeZoneAt } from '@domain/time/timeZones';

export const TIDE_STATION_RADIUS_NM = 50;

/** Currents differ from one channel to the next, so a distant station says nothing. */
export const CURRENT_STATION_RADIUS_NM = 5;

const COASTAL_TIME_ZONE_RADIUS_NM = 10;
const OFFSHORE_TIME_ZONE_RADIUS_NM = 200;

/** Returns the station `preferredId` if it is in range, otherwise the nearest one in range. */
export function selectTideStation(
  position: Position,
  preferredId?: string,
): NearbyStation | undefined {
  const stations = findNearbyStations('tide', position, TIDE_STATION_RADIUS_NM);
  return stations.find((station) => station.id === preferredId) ?? stations[0];
}

export function selectCurrentStation(position: Position): NearbyStation | undefined {
  return findNearbyStations('current', position, CURRENT_STATION_RADIUS_NM)[0];
}

/**
 * Returns the zone in which times at `position` are shown. A station's zone is more accurate near
 * borders than the lookup, and a boat offshore keeps the time of the coast, not nautical time.
 */
export function getLocationTimeZone(position: Position): string {
  const timeZone = getTimeZoneAt(position);
  const isNautical = timeZone.startsWith('Etc/');
  const radiusNm = isNautical ? OFFSHORE_TIME_ZONE_RADIUS_NM : COASTAL_TIME_ZONE_RADIUS_NM;
  return findNearbyStations('tide', position, radiusNm)[0]?.timeZone ?? timeZone;
}
