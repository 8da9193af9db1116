/** A `y` of NaN is a gap in the line. */
export type ChartPoint = { x: number; y: number };

export type ValueRange = { min: number; max: number };

/** Maps a data value to a pixel offset. */
export type Scale = (value: number) => number;

const MAX_TICK_INTERVAL_COUNT = 4;

/** Returns the range of the finite `values`, or null if there are none. */
export function calculateRange(values: readonly number[]): ValueRange | null {
  const finiteValues = values.filter(Number.isFinite);
  if (finiteValues.length === 0) return null;
  return { min: Math.min(...finiteValues), max: Math.max(...finiteValues) };
}

/** Maps `range` onto [start, end]. A range of one value maps to the midpoint. */
export function createScale({ min, max }: ValueRange, start: number, end: number): Scale {
  return (value) => start + (max === min ? 0.5 : (value - min) / (max - min)) * (end - start);
}

/** Returns ascending multiples of 1, 2 or 5 times a power of ten that enclose `range`. */
export function calculateTicks(
  { min, max }: ValueRange,
  maxIntervalCount = MAX_TICK_INTERVAL_COUNT,
): number[] {
  const minStep = (max - min || Math.abs(max) || 1) / maxIntervalCount;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const padding = min === max ? 1 : 0;
  const firstIndex = Math.floor(min / step) - padding;
  const lastIndex = Math.ceil(max / step) + padding;
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    Number(((firstIndex + index) * step).toPrecision(12)),
  );
}

/** Returns the runs of consecutive points that have a value. */
export function splitAtGaps(points: readonly ChartPoint[]): ChartPoint[][] {
  const runs: ChartPoint[][] = [[]];
  for (const point of points) {
    if (Number.isFinite(point.y)) runs.at(-1)?.push(point);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

/** Returns the index of the value nearest to `target`, or -1 if `values` is empty. */
export function findNearestIndex(values: readonly number[], target: number): number {
  const distances = values.map((value) => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}
