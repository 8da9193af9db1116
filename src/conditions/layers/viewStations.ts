import { findNearbyStations, type NearbyStation } from '@domain/conditions/stations';
import { isInBounds, NM_PER_DEGREE_LAT, normalizeLon, type Position } from '@domain/geo';
import { getRegionBounds } from '@/map/regions';
import type { MapRegion } from '@/services/mapView';
import { selectTileLevel } from './viewTiles';

// Each station is a marker and a request.
const MAX_STATION_COUNT = 12;

// The space that one label needs, as fractions of the view.
const LABEL_WIDTH_FRACTION = 0.3;
const LABEL_HEIGHT_FRACTION = 0.06;

function doLabelsOverlap(first: Position, second: Position, region: MapRegion): boolean {
  return (
    Math.abs(first.lat - second.lat) < region.latSpan * LABEL_HEIGHT_FRACTION &&
    Math.abs(normalizeLon(first.lon - second.lon)) < region.lonSpan * LABEL_WIDTH_FRACTION
  );
}

/** Selects the current stations to label, nearest the center first. A wide view has none. */
export function selectViewStations(region: MapRegion): NearbyStation[] {
  if (selectTileLevel(region) === 'overview') return [];
  const bounds = getRegionBounds(region);
  const radiusNm = (Math.hypot(region.latSpan, region.lonSpan) / 2) * NM_PER_DEGREE_LAT;
  // The order of the ids does not depend on the view, so a pan keeps most of the selection.
  const candidates = findNearbyStations('current', region, radiusNm)
    .filter((station) => isInBounds(station, bounds))
    .sort((first, second) => (first.id < second.id ? -1 : 1));

  const stations: NearbyStation[] = [];
  for (const candidate of candidates) {
    const isCovered = stations.some((station) => doLabelsOverlap(station, candidate, region));
    if (!isCovered) stations.push(candidate);
  }
  return stations
    .sort((first, second) => first.distanceNm - second.distanceNm)
    .slice(0, MAX_STATION_COUNT);
}
