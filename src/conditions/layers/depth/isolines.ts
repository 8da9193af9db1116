import { repeatInSteps, type Steps } from '@domain/steps';

/** `values` has `width` values per row. NaN is missing. */
export type ValueGrid = { values: Float32Array; width: number };

/** A fractional column and row. */
export type GridPoint = { x: number; y: number };

type Isoline = { levelIndex: number; points: GridPoint[] };

/**
 * Maps each edge that a line enters a square by to the edge that it leaves by. The edge to the
 * right of value `index` has the id `2 * index`, and the edge below it the id `2 * index + 1`.
 */
type Segments = Map<number, number>;

const MISSING_BAND = -1;

/** Returns, for each value, the number of `levels` that it reaches. */
function* classifyValues({ values, width }: ValueGrid, levels: number[]): Steps<Int16Array> {
  const bands = new Int16Array(values.length);
  function classifyRow(y: number): void {
    // Neighbors are mostly in the same band, so the search starts from the previous one.
    let band = 0;
    for (let index = y * width; index < (y + 1) * width; index++) {
      const value = values[index]!;
      while (band < levels.length && value >= levels[band]!) band++;
      while (band > 0 && value < levels[band - 1]!) band--;
      bands[index] = Number.isNaN(value) ? MISSING_BAND : band;
    }
  }
  yield* repeatInSteps(values.length / width, classifyRow, 10);
  return bands;
}

/** Adds the segments in the square whose top left value is `index`. */
function addSquareSegments(
  segmentsByLevel: Segments[],
  bands: Int16Array,
  width: number,
  index: number,
): void {
  // Both run clockwise. Edge n joins corner n to the next corner.
  const corners = [index, index + 1, index + width + 1, index + width].map(
    (cornerIndex) => bands[cornerIndex]!,
  );
  const edgeIds = [2 * index, 2 * index + 3, 2 * (index + width), 2 * index + 1];
  const minBand = Math.min(...corners);
  const maxBand = Math.max(...corners);
  if (minBand === MISSING_BAND) return;

  for (let levelIndex = minBand; levelIndex < maxBand; levelIndex++) {
    const isAbove = (corner: number) => corners[corner % 4]! > levelIndex;
    for (let entry = 0; entry < 4; entry++) {
      if (isAbove(entry) || !isAbove(entry + 1)) continue;
      let exit = entry + 1;
      while (isAbove(exit + 1)) exit++;
      segmentsByLevel[levelIndex]!.set(edgeIds[entry]!, edgeIds[exit % 4]!);
    }
  }
}

function locateCrossing({ values, width }: ValueGrid, edgeId: number, level: number): GridPoint {
  const index = Math.floor(edgeId / 2);
  const isVertical = edgeId % 2 === 1;
  const start = values[index]!;
  const fraction = (level - start) / (values[index + (isVertical ? width : 1)]! - start);
  const x = index % width;
  const y = Math.floor(index / width);
  return isVertical ? { x, y: y + fraction } : { x: x + fraction, y };
}

/** Lists the edges of the line that starts at `startId`, and removes its segments. */
function extractLine(segments: Segments, startId: number): number[] {
  const edgeIds = [startId];
  for (let edgeId = startId; segments.has(edgeId); edgeId = edgeIds.at(-1)!) {
    edgeIds.push(segments.get(edgeId)!);
    segments.delete(edgeId);
  }
  return edgeIds;
}

/**
 * Traces all of the ascending `levels` in one pass of marching squares. d3-contour takes a pass per
 * level and cannot pause, which blocks a phone for seconds.
 */
export function* traceIsolines(grid: ValueGrid, levels: number[]): Steps<Isoline[]> {
  const { width } = grid;
  const bands = yield* classifyValues(grid, levels);
  const segmentsByLevel = levels.map((): Segments => new Map());

  function addRowSegments(y: number): void {
    for (let index = y * width; index < (y + 1) * width - 1; index++) {
      const band = bands[index];
      const isUniform =
        band === bands[index + 1] &&
        band === bands[index + width] &&
        band === bands[index + width + 1];
      if (!isUniform) addSquareSegments(segmentsByLevel, bands, width, index);
    }
  }
  yield* repeatInSteps(bands.length / width - 1, addRowSegments, 5);

  const isolines: Isoline[] = [];
  for (const [levelIndex, segments] of segmentsByLevel.entries()) {
    // Open lines are taken from their first edge. All that remains after them is closed.
    const exitIds = new Set(segments.values());
    const entryIds = [...segments.keys()];
    for (const startId of [...entryIds.filter((id) => !exitIds.has(id)), ...entryIds]) {
      if (!segments.has(startId)) continue;
      const edgeIds = extractLine(segments, startId);
      const points = edgeIds.map((edgeId) => locateCrossing(grid, edgeId, levels[levelIndex]!));
      isolines.push({ levelIndex, points });
      yield levelIndex / levels.length;
    }
  }
  return isolines;
}
