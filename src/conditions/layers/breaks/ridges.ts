import type { Gradient } from './gradient';

/** A cell where the gradient peaks. `row` and `column` are fractional, and locate the peak. */
export type RidgePoint = { cellIndex: number; row: number; column: number; magnitude: number };

type Heading = { rows: number; columns: number };

// A peak must exceed the mean gradient two cells to either side by this factor. On an even slope,
// rounding alone would create peaks.
const MIN_PROMINENCE = 1.02;

// Bridges a gap of one cell.
const LINK_OFFSETS = [-2, -1, 0, 1, 2];

// The cosine of the largest angle between a link and the isotherm.
const MIN_LINK_ALIGNMENT = 0.6;

/** Keeps the cells whose gradient is a maximum across the isotherms (non-maximum suppression). */
function findRidgePoints(gradient: Gradient, minMagnitude: number): RidgePoint[] {
  const { east, north, magnitudes } = gradient;
  const { columnCount } = gradient.grid;
  const points: RidgePoint[] = [];
  for (let cellIndex = 0; cellIndex < magnitudes.length; cellIndex++) {
    const magnitude = magnitudes[cellIndex]!;
    if (!(magnitude >= minMagnitude)) continue;

    const isEastWest = Math.abs(east[cellIndex]!) > Math.abs(north[cellIndex]!);
    const stride = isEastWest ? 1 : columnCount;
    const before = magnitudes[cellIndex - stride]!;
    const after = magnitudes[cellIndex + stride]!;
    if (!(magnitude > before && magnitude >= after)) continue;
    const flankSum = magnitudes[cellIndex - 2 * stride]! + magnitudes[cellIndex + 2 * stride]!;
    if (!(magnitude >= (flankSum / 2) * MIN_PROMINENCE)) continue;

    // The vertex of the parabola through the three magnitudes.
    const offset = (before - after) / (2 * (before - 2 * magnitude + after));
    const row = Math.floor(cellIndex / columnCount) + (isEastWest ? 0 : offset);
    const column = (cellIndex % columnCount) + (isEastWest ? offset : 0);
    points.push({ cellIndex, row, column, magnitude });
  }
  return points;
}

/** Joins the ridge points of at least `minMagnitude` into lines, the strongest line first. */
export function traceRidges(gradient: Gradient, minMagnitude: number): RidgePoint[][] {
  const points = findRidgePoints(gradient, minMagnitude);
  const unlinkedPoints = new Map(points.map((point) => [point.cellIndex, point]));

  function findNextPoint(point: RidgePoint, heading: Heading): RidgePoint | undefined {
    let nearest: RidgePoint | undefined;
    let nearestDistance = Infinity;
    for (const rowOffset of LINK_OFFSETS) {
      for (const columnOffset of LINK_OFFSETS) {
        const cellIndex = point.cellIndex + rowOffset * gradient.grid.columnCount + columnOffset;
        const candidate = unlinkedPoints.get(cellIndex);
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
    lines.push([...followRidge(start, -1).reverse(), ...followRidge(start, 1).slice(1)]);
  }
  return lines;
}
