import type { Steps } from '@domain/steps';
import type { Gradient } from './gradient';
import { findRidgePoints, type RidgePoint } from './ridgePoints';

type Heading = { rows: number; columns: number };

// Bridges a gap of two cells.
const LINK_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

// The cosine of the largest angle between a link and the isotherm.
const MIN_LINK_ALIGNMENT = 0.6;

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
