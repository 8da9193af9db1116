import type { Steps } from '@domain/steps';
import type { Gradient } from './gradient';

/** A cell where the gradient peaks. `row` and `column` are fractional, and locate the peak. */
export type RidgePoint = { cellIndex: number; row: number; column: number; magnitude: number };

type Axis = 'east' | 'north';

type Heading = { rows: number; columns: number };

// The gradient must fall this far on both sides of a peak. On an even slope, the rounding of
// stored temperatures creates lower peaks.
const MIN_PROMINENCE_F_PER_NM = 0.022;

// A strong peak's base is this part of its height below it.
const BASE_DEPTH_FRACTION = 0.15;

// The cosine of the largest angle between the gradient and an axis that is searched for its peak.
// A diagonal ridge is searched along both axes, so that noise in its direction leaves no gaps.
const MIN_AXIS_ALIGNMENT = 0.65;

// Bridges a gap of two cells.
const LINK_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

// The cosine of the largest angle between a link and the isotherm.
const MIN_LINK_ALIGNMENT = 0.6;

/**
 * Returns the fractional number of cells, in steps of `stride`, from a peak to its base or to the
 * edge of the data. Returns NaN if the cell at `peakIndex` is not a prominent peak on that side.
 */
function measureFlank(magnitudes: Float32Array, peakIndex: number, stride: number): number {
  const peak = magnitudes[peakIndex]!;
  const base = peak - Math.max(MIN_PROMINENCE_F_PER_NM, peak * BASE_DEPTH_FRACTION);
  let previous = peak;
  for (let distance = 1; ; distance++) {
    const magnitude = magnitudes[peakIndex + distance * stride] ?? NaN;
    if (magnitude > peak) return NaN;
    if (Number.isNaN(magnitude))
      return peak - previous >= MIN_PROMINENCE_F_PER_NM ? distance - 1 : NaN;
    if (magnitude <= base) return distance - (base - magnitude) / (previous - magnitude);
    previous = magnitude;
  }
}

/** Noise decides which cell of a broad peak is highest, so the point is midway between its flanks. */
function locatePeak(
  { grid, magnitudes }: Gradient,
  peakIndex: number,
  axis: Axis,
): RidgePoint | undefined {
  const stride = axis === 'east' ? 1 : grid.columnCount;
  const offset =
    (measureFlank(magnitudes, peakIndex, stride) - measureFlank(magnitudes, peakIndex, -stride)) /
    2;
  if (Number.isNaN(offset)) return undefined;
  return {
    cellIndex: peakIndex + Math.round(offset) * stride,
    row: Math.floor(peakIndex / grid.columnCount) + (axis === 'north' ? offset : 0),
    column: (peakIndex % grid.columnCount) + (axis === 'east' ? offset : 0),
    magnitude: magnitudes[peakIndex]!,
  };
}

/** Returns, by cell index, the points where the gradient is a maximum across the isotherms. */
function* findRidgePoints(
  gradient: Gradient,
  minMagnitude: number,
): Steps<Map<number, RidgePoint>> {
  const { magnitudes } = gradient;
  const { rowCount, columnCount } = gradient.grid;
  const points = new Map<number, RidgePoint>();

  function addPeak(index: number, axis: Axis): void {
    if (Math.abs(gradient[axis][index]!) < magnitudes[index]! * MIN_AXIS_ALIGNMENT) return;
    const point = locatePeak(gradient, index, axis);
    if (point) points.set(point.cellIndex, point);
  }

  for (let index = 0; index < rowCount * columnCount; index++) {
    if (index % columnCount === 0) yield index / magnitudes.length;
    const magnitude = magnitudes[index]!;
    if (!(magnitude >= minMagnitude)) continue;
    // Most cells have a higher neighbor, and need no measurement of their flanks.
    const isBelowRowNeighbor =
      magnitudes[index - 1]! > magnitude || magnitudes[index + 1]! > magnitude;
    const isBelowColumnNeighbor =
      magnitudes[index - columnCount]! > magnitude || magnitudes[index + columnCount]! > magnitude;
    if (!isBelowRowNeighbor) addPeak(index, 'east');
    if (!isBelowColumnNeighbor) addPeak(index, 'north');
  }
  return points;
}

/** Joins the ridge points of at least `minMagnitude` into lines, the strongest line first. */
export function* traceRidges(gradient: Gradient, minMagnitude: number): Steps<RidgePoint[][]> {
  const { columnCount } = gradient.grid;
  const unlinkedPoints = yield* findRidgePoints(gradient, minMagnitude);
  const points = [...unlinkedPoints.values()];
  const cellOffsets = LINK_OFFSETS.flatMap((rowOffset) =>
    LINK_OFFSETS.map((columnOffset) => rowOffset * columnCount + columnOffset),
  );

  function findNextPoint(point: RidgePoint, heading: Heading): RidgePoint | undefined {
    let nearest: RidgePoint | undefined;
    let nearestDistance = Infinity;
    for (const cellOffset of cellOffsets) {
      const candidate = unlinkedPoints.get(point.cellIndex + cellOffset);
      if (!candidate) continue;
      const rows = candidate.row - point.row;
      const columns = candidate.column - point.column;
      const distance = Math.hypot(rows, columns);
      const alignment = (rows * heading.rows + columns * heading.columns) / distance;
      if (alignment >= MIN_LINK_ALIGNMENT && distance < nearestDistance) {
        nearest = candidate;
        nearestDistance = distance;
      }
    }
    return nearest;
  }

  /** Follows the isotherm, with the warm side on the right if `direction` is 1. */
  function followRidge(start: RidgePoint, direction: 1 | -1): RidgePoint[] {
    const line: RidgePoint[] = [];
    let point: RidgePoint | undefined = start;
    while (point) {
      line.push(point);
      unlinkedPoints.delete(point.cellIndex);
      point = findNextPoint(point, {
        rows: (direction * gradient.east[point.cellIndex]!) / point.magnitude,
        columns: (-direction * gradient.north[point.cellIndex]!) / point.magnitude,
      });
    }
    return line;
  }

  const lines: RidgePoint[][] = [];
  for (const start of points.sort((first, second) => second.magnitude - first.magnitude)) {
    if (!unlinkedPoints.has(start.cellIndex)) continue;
    const line = [...followRidge(start, -1).reverse(), ...followRidge(start, 1).slice(1)];
    // Points that the line passed by would form a second line on top of it.
    for (const { cellIndex } of line) {
      for (const stride of [1, -1, columnCount, -columnCount])
        unlinkedPoints.delete(cellIndex + stride);
    }
    lines.push(line);
    yield 1 - unlinkedPoints.size / points.length;
  }
  return lines;
}
