import {
  convertLatToMercatorY,
  normalizeLon,
  RADIANS_PER_DEGREE,
  type Position,
} from '@domain/geo';
import { listPlacesInBounds, type Place, type PlaceKind } from '@domain/places/places';
import type { Steps } from '@domain/steps';
import type { MapRegion } from '@/services/mapView';
import { getRegionBounds } from './regions';

/** The space that a label or a marker takes, in points. Its center is `offsetY` above `position`. */
export type LabelBox = { position: Position; width: number; height: number; offsetY?: number };

export type TextLabel = { position: Position; text: string; rotationDeg?: number };

type PlacementOptions = {
  fontSize: number;
  /** The least distance between the edges of two of these labels. */
  spacing: number;
  /** The least distance between two labels with the same text. */
  repeatDistance: number;
};

/** Points from the view's central meridian eastward, and from the equator northward. */
export type MapPoint = { x: number; y: number };

type Rectangle = MapPoint & { width: number; height: number };

// The narrowest phone. A wider one has more room between the same labels.
const MIN_MAP_WIDTH = 360;

// Each label is a native marker.
const MAX_LABEL_COUNT = 18;

// An SVG needs a size before its text is laid out. This exceeds the mean width of a character.
const CHARACTER_WIDTH_IN_EMS = 0.62;
const LINE_HEIGHT_IN_EMS = 1.6;

// A name nearer to the top or bottom of the view would be under a system bar.
const NAMED_HEIGHT_FRACTION = 0.82;

/** The widest view, in degrees of longitude, that names a place of each importance. */
const MAX_LON_SPANS: Record<number, number> = { 1: 0.5, 2: 2, 3: 6, 4: 30 };

export function convertToMapPoint({ lat, lon }: Position, region: MapRegion): MapPoint {
  const pointsPerDegree = MIN_MAP_WIDTH / region.lonSpan;
  return {
    x: normalizeLon(lon - region.lon) * pointsPerDegree,
    y: convertLatToMercatorY(lat) * pointsPerDegree,
  };
}

export function estimateTextSize(text: string, fontSize: number) {
  const width = Math.ceil((text.length + 1) * fontSize * CHARACTER_WIDTH_IN_EMS);
  return { width, height: fontSize * LINE_HEIGHT_IN_EMS };
}

/** Returns the upright box around the rotated text. */
export function getTextBox(label: TextLabel, fontSize: number): LabelBox {
  const { position, text, rotationDeg = 0 } = label;
  const { width, height } = estimateTextSize(text, fontSize);
  const cos = Math.abs(Math.cos(rotationDeg * RADIANS_PER_DEGREE));
  const sin = Math.abs(Math.sin(rotationDeg * RADIANS_PER_DEGREE));
  return { position, width: width * cos + height * sin, height: width * sin + height * cos };
}

function projectBox(
  { position, width, height, offsetY = 0 }: LabelBox,
  region: MapRegion,
): Rectangle {
  const { x, y } = convertToMapPoint(position, region);
  return { x, y: y + offsetY, width, height };
}

function doRectanglesOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** Returns a function that tests whether a box overlaps none of `obstacles`. */
export function createClearanceTest(region: MapRegion, obstacles: readonly LabelBox[]) {
  const rectangles = obstacles.map((obstacle) => projectBox(obstacle, region));
  return (box: LabelBox): boolean => {
    const rectangle = projectBox(box, region);
    return !rectangles.some((other) => doRectanglesOverlap(rectangle, other));
  };
}

/**
 * Returns a function that reserves the space of a box and returns true, unless the box would overlap
 * one of `obstacles` or come within `spacing` of a box that it has reserved.
 */
export function createBoxAllocator(
  region: MapRegion,
  obstacles: readonly LabelBox[],
  spacing = 0,
): (box: LabelBox) => boolean {
  const occupiedRectangles = obstacles.map((obstacle) => projectBox(obstacle, region));
  return (box) => {
    const rectangle = projectBox(box, region);
    if (occupiedRectangles.some((other) => doRectanglesOverlap(rectangle, other))) return false;
    const spacedSize = { width: box.width + 2 * spacing, height: box.height + 2 * spacing };
    occupiedRectangles.push({ ...rectangle, ...spacedSize });
    return true;
  };
}

/** Selects the earliest of `candidates` that have room: first each text once, and then repeats. */
export function* placeLabels<Label extends TextLabel>(
  candidates: readonly Label[],
  region: MapRegion,
  obstacles: readonly LabelBox[],
  { fontSize, spacing, repeatDistance }: PlacementOptions,
): Steps<Label[]> {
  const reserveBox = createBoxAllocator(region, obstacles, spacing);
  const labels: Label[] = [];

  function measureDistance(first: Label, second: Label): number {
    const start = convertToMapPoint(first.position, region);
    const end = convertToMapPoint(second.position, region);
    return Math.hypot(end.x - start.x, end.y - start.y);
  }

  for (const minDistance of [Infinity, repeatDistance]) {
    for (const candidate of candidates) {
      const isRepeat = labels.some(
        (label) =>
          label.text === candidate.text && measureDistance(label, candidate) <= minDistance,
      );
      const box = getTextBox(candidate, fontSize);
      const isClipped = 2 * Math.abs(projectBox(box, region).x) + box.width > MIN_MAP_WIDTH;
      if (!isRepeat && !isClipped && reserveBox(box)) labels.push(candidate);
      if (labels.length === MAX_LABEL_COUNT) return labels;
      yield labels.length / MAX_LABEL_COUNT;
    }
  }
  return labels;
}

/** Lists the places of `kinds` that a view as wide as `region` can name, most important first. */
export function listViewPlaces(region: MapRegion, kinds: readonly PlaceKind[]): Place[] {
  const bounds = getRegionBounds({ ...region, latSpan: region.latSpan * NAMED_HEIGHT_FRACTION });
  return listPlacesInBounds(bounds).filter(
    ({ kind, importance }) => kinds.includes(kind) && region.lonSpan <= MAX_LON_SPANS[importance]!,
  );
}
