import simplify from 'simplify-js';
import { isInBounds, normalizeLon, RADIANS_PER_DEGREE, type Position } from '@domain/geo';
import { repeatInSteps, type Steps } from '@domain/steps';
import type { UnitSystem } from '@domain/units';
import type { TextLabel } from '@/map/labelLayout';
import {
  getPixelCenterLat,
  getPixelCenterLon,
  listFrames,
  type RasterFrame,
} from '@/map/raster/frames';
import { EMPTY_INDEX } from '@/map/raster/palette';
import { getRegionBounds } from '@/map/regions';
import type { MapRegion } from '@/services/mapView';
import { resampleTile } from '../paintLayer';
import { measureVisibleRanges } from '../scaleRanges';
import type { LoadedTile } from '../viewTiles';
import { selectContourLevels, type ContourLevel } from './contourLevels';
import { traceIsolines, type GridPoint, type ValueGrid } from './isolines';

export type ContourLine = { depthFt: number; points: Position[] };

/** `labelCandidates` has those of the longest line first. */
type Contours = { lines: ContourLine[]; labelCandidates: TextLabel[] };

type LabelAnchor = GridPoint & { rotationDeg: number; middleDistance: number };

// Lengths are in samples, which are about 2.5 points apart.
const SAMPLES_PER_VIEW_WIDTH = 150;
const SIMPLIFICATION_TOLERANCE = 0.1;
const MIN_LABEL_CHORD_LENGTH = 9;

// A shorter line is a speck around one cell.
const MIN_POINT_COUNT = 16;
const MAX_LINE_COUNT = 100;

// A label spans about twice this many points of its line.
const LABEL_POINT_RADIUS = 7;

// The part of the view that can hold a label without cutting it off or hiding it under a control.
const LABELED_VIEW_FRACTIONS = { width: 0.8, height: 0.62 };

// Depths are whole feet, and a line at a whole number would zigzag around the cells that equal it.
const LEVEL_OFFSET_FT = 0.5;

/** Resamples `tiles` to `frame`, and averages each sample with the four beside it. */
function* createDepthGrid(tiles: LoadedTile[], frame: RasterFrame): Steps<ValueGrid> {
  const { width, height } = frame;
  const pixels = new Float32Array(width * height).fill(NaN);
  for (const loadedTile of tiles) {
    const depthsFt = loadedTile.tile.values.depthFt!;
    yield* resampleTile({ frame, pixels }, loadedTile, (startIndex, length) =>
      depthsFt.subarray(startIndex, startIndex + length).map((depthFt) => depthFt || EMPTY_INDEX),
    );
  }

  const values = new Float32Array(pixels.length).fill(NaN);
  function smoothRow(y: number): void {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      const rowSum = pixels[index - 1]! + 2 * pixels[index]! + pixels[index + 1]!;
      values[index] = (rowSum + pixels[index - width]! + pixels[index + width]!) / 6;
    }
  }
  yield* repeatInSteps(height, smoothRow, 10);
  return { values, width };
}

function getPosition(frame: RasterFrame, { x, y }: GridPoint): Position {
  return { lat: getPixelCenterLat(frame, y), lon: normalizeLon(getPixelCenterLon(frame, x)) };
}

/** Lists the stretches of a line that are straight enough for a label, nearest its middle first. */
function listLabelAnchors(points: GridPoint[]): LabelAnchor[] {
  const anchors: LabelAnchor[] = [];
  const endIndex = points.length - LABEL_POINT_RADIUS;
  for (let index = LABEL_POINT_RADIUS; index < endIndex; index += LABEL_POINT_RADIUS) {
    const start = points[index - LABEL_POINT_RADIUS]!;
    const end = points[index + LABEL_POINT_RADIUS]!;
    if (Math.hypot(end.x - start.x, end.y - start.y) < MIN_LABEL_CHORD_LENGTH) continue;
    // Within ±90°, so that the text is never upside down.
    const rotationDeg = Math.atan((end.y - start.y) / (end.x - start.x)) / RADIANS_PER_DEGREE;
    const middleDistance = Math.abs(index - points.length / 2);
    anchors.push({ ...points[index]!, rotationDeg, middleDistance });
  }
  return anchors.sort((first, second) => first.middleDistance - second.middleDistance);
}

function* traceFrame(
  tiles: LoadedTile[],
  frame: RasterFrame,
  levels: ContourLevel[],
  region: MapRegion,
): Steps<Contours> {
  const grid = yield* createDepthGrid(tiles, frame);
  const thresholdsFt = levels.map(({ depthFt }) => depthFt - LEVEL_OFFSET_FT);
  const isolines = (yield* traceIsolines(grid, thresholdsFt))
    .filter(({ points }) => points.length >= MIN_POINT_COUNT)
    .sort((first, second) => second.points.length - first.points.length)
    .slice(0, MAX_LINE_COUNT);

  const labeledBounds = getRegionBounds({
    ...region,
    lonSpan: region.lonSpan * LABELED_VIEW_FRACTIONS.width,
    latSpan: region.latSpan * LABELED_VIEW_FRACTIONS.height,
  });
  const lines: ContourLine[] = [];
  const labelCandidates: TextLabel[] = [];
  for (const isoline of isolines) {
    const points = simplify(isoline.points, SIMPLIFICATION_TOLERANCE, true);
    const { depthFt, label: text } = levels[isoline.levelIndex]!;
    lines.push({ depthFt, points: points.map((point) => getPosition(frame, point)) });
    for (const { rotationDeg, ...anchor } of listLabelAnchors(isoline.points)) {
      const position = getPosition(frame, anchor);
      if (isInBounds(position, labeledBounds))
        labelCandidates.push({ text, position, rotationDeg });
    }
    yield lines.length / isolines.length;
  }
  return { lines, labelCandidates };
}

/** Returns the longest contours of the depth `tiles` in `region`, at intervals that suit it. */
export function* traceContours(
  tiles: LoadedTile[],
  region: MapRegion,
  units: UnitSystem,
): Steps<Contours> {
  const contours: Contours = { lines: [], labelCandidates: [] };
  const visibleRanges = measureVisibleRanges({ variable: 'depthFt' }, tiles, region);
  if (!visibleRanges) return contours;

  const levels = selectContourLevels(visibleRanges.full, units);
  for (const frame of listFrames(region, SAMPLES_PER_VIEW_WIDTH)) {
    const { lines, labelCandidates } = yield* traceFrame(tiles, frame, levels, region);
    contours.lines.push(...lines);
    contours.labelCandidates.push(...labelCandidates);
  }
  return contours;
}
