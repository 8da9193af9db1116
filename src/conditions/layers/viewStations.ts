import { findNearbyStations, type NearbyStation } from '@domain/conditions/stations';
import { isInBounds, NM_PER_DEGREE_LAT } from '@domain/geo';
import { createBoxAllocator, createClearanceTest, type LabelBox } from '@/map/labelLayout';
import { getRegionBounds } from '@/map/regions';
import type { MapRegion } from '@/services/mapView';
import { selectTileLevel } from './viewTiles';

// Each station is a marker and a prediction.
const MAX_STATION_COUNT = 12;

const LABEL_SPACING = 16;

// The space of a label such as "↗ ≈1.2 kt".
const LABEL_SIZE = { width: 92, height: 26 };

// Where a marker is on the station, the label goes below it, or else above it.
const LABEL_OFFSETS_Y = [0, -36, 36];

export type StationLabel = LabelBox & { station: NearbyStation };

/** Lists the current stations in `region`. A wide view has none. */
export function listViewStations(region: MapRegion): NearbyStation[] {
  if (selectTileLevel(region) === 'overview') return [];
  const bounds = getRegionBounds(region);
  const radiusNm = (Math.hypot(region.latSpan, region.lonSpan) / 2) * NM_PER_DEGREE_LAT;
  // The order of the ids does not depend on the view, so a pan keeps most of the labels.
  return findNearbyStations('current', region, radiusNm)
    .filter((station) => isInBounds(station, bounds))
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** Labels those of `stations` that have room beside `obstacles`, nearest the center first. */
export function placeStationLabels(
  stations: readonly NearbyStation[],
  region: MapRegion,
  obstacles: readonly LabelBox[],
): StationLabel[] {
  const reserveBox = createBoxAllocator(region, [], LABEL_SPACING);
  const isClear = createClearanceTest(region, obstacles);
  const listCandidates = (station: NearbyStation): StationLabel[] =>
    LABEL_OFFSETS_Y.map((offsetY) => ({ ...LABEL_SIZE, station, position: station, offsetY }));
  return stations
    .flatMap((station) => listCandidates(station).find(isClear) ?? [])
    .filter(reserveBox)
    .sort((first, second) => first.station.distanceNm - second.station.distanceNm)
    .slice(0, MAX_STATION_COUNT);
}
