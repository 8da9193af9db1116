import { findNearbyStations, type NearbyStation } from '@domain/conditions/stations';
import { isInBounds, NM_PER_DEGREE_LAT, type Position } from '@domain/geo';
import { createBoxAllocator, type LabelBox } from '@/map/labelLayout';
import { getRegionBounds } from '@/map/regions';
import type { MapRegion } from '@/services/mapView';
import { selectTileLevel } from './viewTiles';

// Each station is a marker and a prediction.
const MAX_STATION_COUNT = 12;

const LABEL_SPACING = 16;

/** The space of a label such as "↗ ~1.2 kt". */
export function getStationBox(position: Position): LabelBox {
  return { position, width: 92, height: 26 };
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

  const reserveBox = createBoxAllocator(region, [], LABEL_SPACING);
  return candidates
    .filter((station) => reserveBox(getStationBox(station)))
    .sort((first, second) => first.distanceNm - second.distanceNm)
    .slice(0, MAX_STATION_COUNT);
}
