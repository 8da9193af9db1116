import { normalizeLon } from '@domain/geo';
import { convertLatToMercatorY } from '@domain/mercator';
import { listPlacesInBounds, type Place, type PlaceKind } from '@domain/places/places';
import type { Steps } from '@domain/steps';
import type { MapRegion } from '@/services/mapView';
import { getRegionBounds } from './regions';

// Each label is a marker.
const MAX_LABEL_COUNT = 18;

// A name nearer to the edge of the view would be cut off.
const LABELED_VIEW_FRACTION = 0.82;

/** The widest view, in degrees of longitude, that names a place of each importance. */
const MAX_LON_SPANS: Record<number, number> = { 1: 0.5, 2: 2, 3: 6, 4: 30 };

// The space that a label needs, as fractions of the view's width.
const CHARACTER_WIDTH_FRACTION = 0.02;
const LABEL_GAP_FRACTION = 0.05;
const LABEL_HEIGHT_FRACTION = 0.11;

function doLabelsOverlap(first: Place, second: Place, { lonSpan }: MapRegion): boolean {
  const meanLength = (first.name.length + second.name.length) / 2;
  const offsetX = Math.abs(normalizeLon(first.lon - second.lon)) / lonSpan;
  const offsetY = Math.abs(convertLatToMercatorY(first.lat) - convertLatToMercatorY(second.lat));
  return (
    offsetX < meanLength * CHARACTER_WIDTH_FRACTION + LABEL_GAP_FRACTION &&
    offsetY / lonSpan < LABEL_HEIGHT_FRACTION
  );
}

/** Selects the most important places of `kinds` whose names do not overlap in `region`. */
export function* selectLabeledPlaces(
  region: MapRegion,
  kinds: readonly PlaceKind[],
): Steps<Place[]> {
  const bounds = getRegionBounds({
    ...region,
    latSpan: region.latSpan * LABELED_VIEW_FRACTION,
    lonSpan: region.lonSpan * LABELED_VIEW_FRACTION,
  });
  const candidates = listPlacesInBounds(bounds).filter(
    ({ kind, importance }) => kinds.includes(kind) && region.lonSpan <= MAX_LON_SPANS[importance]!,
  );
  const places: Place[] = [];
  for (const candidate of candidates) {
    if (places.length === MAX_LABEL_COUNT) break;
    if (!places.some((place) => doLabelsOverlap(place, candidate, region))) places.push(candidate);
    yield places.length / MAX_LABEL_COUNT;
  }
  return places;
}
