import type { Steps } from '@domain/steps';
import type { Gradient } from './gradient';

/** A cell where the gradient peaks. `row` and `column` are fractional, and locate the peak. */
export type RidgePoint = { cellIndex: number; row: number; column: number; magnitude: number };

type Axis = 'east' | 'north';

// The gradient must fall this far on both sides of a peak. On an even slope, the rounding of
// stored temperatures creates lower peaks.
const MIN_PROMINENCE_F_PER_NM = 0.022;

// A strong peak's base is this part of its height below it.
const BASE_DEPTH_FRACTION = 0.15;

// The cosine of the largest angle between the gradient and an axis that is searched for its peak.
// A diagonal ridge is searched along both axes, so that noise in its direction leaves no gaps.
const MIN_AXIS_ALIGNMENT = 0.65;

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
export function* findRidgePoints(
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
