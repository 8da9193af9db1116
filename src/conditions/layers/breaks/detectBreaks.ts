import type { Tile } from '@domain/conditions/payloads';
import { getCellCenter } from '@domain/conditions/tileSampling';
import { convertLatToMercatorY, normalizeLon, type Bounds, type Position } from '@domain/geo';
import { clampNumber } from '@domain/numbers';
import type { Steps } from '@domain/steps';
import type { MapRegion } from '@/services/mapView';
import { calculateGradient } from './gradient';
import { traceRidges, type RidgePoint } from './ridges';
import { createSstMosaics } from './sstMosaics';

export const BREAK_SENSITIVITIES = ['low', 'medium', 'high'] as const;
export type BreakSensitivity = (typeof BREAK_SENSITIVITIES)[number];

export type BreakLine = { points: Position[]; peakFPerNm: number };

/** The gradient that a line must reach somewhere along its length. */
export const MIN_PEAKS_F_PER_NM: Record<BreakSensitivity, number> = {
  low: 0.3,
  medium: 0.15,
  high: 0.08,
};

// A line continues down to this part of the minimum peak, so that it does not fall into pieces.
const HYSTERESIS_FACTOR = 0.7;

const MIN_POINT_COUNT = 6;
const MAX_LINE_COUNT = 40;

// About 22 points: half of a touch target.
const TAP_RADIUS_FRACTION = 0.06;

/** Averages each point with its neighbors along the line. */
function smoothRidge(grid: Tile, ridge: RidgePoint[]): Position[] {
  return ridge.map((point, index) => {
    const previous = ridge[index - 1] ?? point;
    const next = ridge[index + 1] ?? point;
    const row = (previous.row + point.row + next.row) / 3;
    return getCellCenter(grid, row, (previous.column + point.column + next.column) / 3);
  });
}

/** Returns the lines in `bounds` across which the temperature changes fastest, strongest first. */
export function* detectBreaks(
  sstTiles: Tile[],
  bounds: Bounds,
  sensitivity: BreakSensitivity,
): Steps<BreakLine[]> {
  const minPeakFPerNm = MIN_PEAKS_F_PER_NM[sensitivity];
  const lines: BreakLine[] = [];
  for (const mosaic of createSstMosaics(sstTiles, bounds)) {
    const gradient = yield* calculateGradient(mosaic);
    const ridges = yield* traceRidges(gradient, minPeakFPerNm * HYSTERESIS_FACTOR);
    for (const ridge of ridges.filter(({ length }) => length >= MIN_POINT_COUNT)) {
      const peakFPerNm = Math.max(...ridge.map((point) => point.magnitude));
      lines.push({ points: smoothRidge(mosaic.grid, ridge), peakFPerNm });
    }
  }
  return lines
    .filter((line) => line.peakFPerNm >= minPeakFPerNm)
    .sort((first, second) => second.peakFPerNm - first.peakFPerNm)
    .slice(0, MAX_LINE_COUNT);
}

/** Returns the point of the segment nearest to `target`, with its distance in Mercator degrees. */
function projectOntoSegment(target: Position, start: Position, end: Position) {
  const startY = convertLatToMercatorY(start.lat);
  const segmentX = normalizeLon(end.lon - start.lon);
  const segmentY = convertLatToMercatorY(end.lat) - startY;
  const targetX = normalizeLon(target.lon - start.lon);
  const targetY = convertLatToMercatorY(target.lat) - startY;
  const projection = (targetX * segmentX + targetY * segmentY) / (segmentX ** 2 + segmentY ** 2);
  const fraction = clampNumber(projection, 0, 1);
  return {
    position: {
      lat: start.lat + (end.lat - start.lat) * fraction,
      lon: normalizeLon(start.lon + segmentX * fraction),
    },
    distanceDeg: Math.hypot(targetX - segmentX * fraction, targetY - segmentY * fraction),
  };
}

/** Returns the point of a line that a tap at `tap` selects, if one is within a finger's width. */
export function findTappedBreak(
  lines: BreakLine[],
  tap: Position,
  region: MapRegion,
): Position | undefined {
  let nearest: Position | undefined;
  let nearestDistanceDeg = region.lonSpan * TAP_RADIUS_FRACTION;
  for (const { points } of lines) {
    for (let index = 1; index < points.length; index++) {
      const { position, distanceDeg } = projectOntoSegment(tap, points[index - 1]!, points[index]!);
      if (distanceDeg < nearestDistanceDeg) {
        nearest = position;
        nearestDistanceDeg = distanceDeg;
      }
    }
  }
  return nearest;
}
