import { calculateDistanceNm, NM_PER_DEGREE_LAT, type Position } from '../geo';

export type StationKind = 'tide' | 'current';

export type Station = Position & {
  id: string;
  name: string;
  /** IANA time zone name. */
  timeZone: string;
  /** Set for a subordinate tide station, which has neither an official curve nor a gauge. */
  referenceId?: string;
};

export type NearbyStation = Station & { distanceNm: number };

/** A row of the files in assets/stations. */
export type StationRow = [id: string, name: string, lat: number, lon: number, referenceId?: string];

/** Rows grouped by time zone name. */
export type StationFile = Record<string, StationRow[]>;

const loadedStations: Partial<Record<StationKind, Map<string, Station>>> = {};

// `require` defers the evaluation of each file until its first use.
function readStationFile(kind: StationKind): StationFile {
  return kind === 'tide'
    ? require('../../assets/stations/tide.json')
    : require('../../assets/stations/current.json');
}

function indexStations(file: StationFile): Map<string, Station> {
  const stations = new Map<string, Station>();
  for (const [timeZone, rows] of Object.entries(file)) {
    for (const [id, name, lat, lon, referenceId] of rows) {
      stations.set(id, { id, name, lat, lon, timeZone, referenceId });
    }
  }
  return stations;
}

function getStationsById(kind: StationKind): Map<string, Station> {
  return (loadedStations[kind] ??= indexStations(readStationFile(kind)));
}

export function findStation(kind: StationKind, id: string): Station | undefined {
  return getStationsById(kind).get(id);
}

/** Returns the stations within `radiusNm` of `position`, nearest first. */
export function findNearbyStations(
  kind: StationKind,
  position: Position,
  radiusNm: number,
): NearbyStation[] {
  // The latitude test skips the costlier distance calculation for most stations.
  const radiusDeg = radiusNm / NM_PER_DEGREE_LAT;
  return [...getStationsById(kind).values()]
    .filter((station) => Math.abs(station.lat - position.lat) <= radiusDeg)
    .map((station) => ({ ...station, distanceNm: calculateDistanceNm(position, station) }))
    .filter((station) => station.distanceNm <= radiusNm)
    .sort((first, second) => first.distanceNm - second.distanceNm);
}

/** Only a reference tide station has an official curve, and about one in five has a gauge. */
export function isReferenceStation(station: Station): boolean {
  return station.referenceId === undefined;
}
