import { groupItems } from '../arrays';
import {
  calculateDistanceNm,
  NM_PER_DEGREE_LAT,
  normalizeLon,
  RADIANS_PER_DEGREE,
  type Position,
} from '../geo';

export type StationKind = 'tide' | 'current';

export type Station = Position & {
  id: string;
  name: string;
  /** Set for a subordinate tide station, which has neither an official curve nor a gauge. */
  referenceId?: string;
};

export type NearbyStation = Station & { distanceNm: number };

/** A row of `tide.json` or `current.json` in assets/stations. */
export type StationRow = [id: string, name: string, lat: number, lon: number, referenceId?: string];

type StationIndex = { stationsById: Map<string, Station>; stationsByCell: Map<number, Station[]> };

const loadedIndexes: Partial<Record<StationKind, StationIndex>> = {};

// `require` defers the evaluation of each file until its first use.
function readStationRows(kind: StationKind): StationRow[] {
  return kind === 'tide'
    ? require('../../assets/stations/tide.json')
    : require('../../assets/stations/current.json');
}

/** Identifies the 1° cell that contains the coordinates. */
function getCellNumber(lat: number, lon: number): number {
  return Math.floor(lat) * 360 + Math.floor(normalizeLon(lon));
}

function indexStations(rows: StationRow[]): StationIndex {
  const stations = rows.map(([id, name, lat, lon, referenceId]) => ({
    id,
    name,
    lat,
    lon,
    referenceId,
  }));
  return {
    stationsById: new Map(stations.map((station) => [station.id, station])),
    stationsByCell: groupItems(stations, ({ lat, lon }) => getCellNumber(lat, lon)),
  };
}

function getStationIndex(kind: StationKind): StationIndex {
  return (loadedIndexes[kind] ??= indexStations(readStationRows(kind)));
}

export function listStations(kind: StationKind): Station[] {
  return [...getStationIndex(kind).stationsById.values()];
}

export function findStation(kind: StationKind, id: string): Station | undefined {
  return getStationIndex(kind).stationsById.get(id);
}

/** Returns the stations within `radiusNm` of `position`, nearest first. */
export function findNearbyStations(
  kind: StationKind,
  position: Position,
  radiusNm: number,
): NearbyStation[] {
  const { stationsByCell } = getStationIndex(kind);
  const latRadius = radiusNm / NM_PER_DEGREE_LAT;
  const polewardLat = Math.min(Math.abs(position.lat) + latRadius, 90);
  const lonRadius = Math.min(latRadius / Math.cos(polewardLat * RADIANS_PER_DEGREE), 179);
  const stations: NearbyStation[] = [];
  for (
    let south = Math.floor(position.lat - latRadius);
    south <= position.lat + latRadius;
    south++
  ) {
    for (
      let west = Math.floor(position.lon - lonRadius);
      west <= position.lon + lonRadius;
      west++
    ) {
      for (const station of stationsByCell.get(getCellNumber(south, west)) ?? []) {
        const distanceNm = calculateDistanceNm(position, station);
        if (distanceNm <= radiusNm) stations.push({ ...station, distanceNm });
      }
    }
  }
  return stations.sort((first, second) => first.distanceNm - second.distanceNm);
}

/** Only a reference tide station has an official curve, and about one in five has a gauge. */
export function isReferenceStation(station: Station): boolean {
  return station.referenceId === undefined;
}
