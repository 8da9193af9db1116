import { findNearbyStations, type Station, type StationKind } from '@domain/conditions/stations';
import {
  calculateDistanceNm,
  isInBounds,
  normalizeLon,
  type Bounds,
  type Position,
} from '@domain/geo';
import {
  CURRENT_STATION_RADIUS_NM,
  TIDE_STATION_RADIUS_NM,
} from '@/conditions/calculations/nearbyStations';
import { getAreaCenter, listOutlinePoints } from '../areaBounds';

const RADII_NM = { tide: TIDE_STATION_RADIUS_NM, current: CURRENT_STATION_RADIUS_NM };

/** Every candidate that remains on a shorter segment is included. */
const MIN_SEGMENT_LENGTH_NM = 0.05;

function getMidpoint(start: Position, end: Position): Position {
  return {
    lat: (start.lat + end.lat) / 2,
    lon: normalizeLon(start.lon + normalizeLon(end.lon - start.lon) / 2),
  };
}

/**
 * Lists every station that is the nearest in range for some point of `bounds`. A station outside
 * that is nearest to a point inside is also nearest to a point of the outline, so only the outline
 * is searched. Sampling it at fixed steps would miss a station that is nearest between two samples.
 */
export function listAreaStations(kind: StationKind, bounds: Bounds): Station[] {
  const radiusNm = RADII_NM[kind];
  const center = getAreaCenter(bounds);
  const outline = listOutlinePoints(bounds);
  const cornerDistanceNm = Math.max(...outline.map((point) => calculateDistanceNm(center, point)));
  const stations = findNearbyStations(kind, center, cornerDistanceNm + radiusNm);
  const selected = new Set<Station>(stations.filter((station) => isInBounds(station, bounds)));

  function searchSegment(start: Position, end: Position, candidates: Station[]): void {
    const midpoint = getMidpoint(start, end);
    const lengthNm = 2 * calculateDistanceNm(midpoint, end);
    const distancesNm = candidates.map((station) => calculateDistanceNm(midpoint, station));
    const nearestNm = Math.min(...distancesNm);
    if (nearestNm <= radiusNm) selected.add(candidates[distancesNm.indexOf(nearestNm)]!);

    // Along the segment, each distance differs from that at the midpoint by half its length at most.
    const maxDistanceNm = Math.min(nearestNm + lengthNm, radiusNm + lengthNm / 2);
    const remaining = candidates.filter((_, index) => distancesNm[index]! <= maxDistanceNm);
    if (lengthNm < MIN_SEGMENT_LENGTH_NM) remaining.forEach((station) => selected.add(station));
    if (remaining.every((station) => selected.has(station))) return;
    searchSegment(start, midpoint, remaining);
    searchSegment(midpoint, end, remaining);
  }

  outline.slice(1).forEach((end, index) => searchSegment(outline[index]!, end, stations));
  return [...selected];
}
