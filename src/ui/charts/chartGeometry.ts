import { clampNumber } from '@domain/numbers';
import { formatNumber } from '@domain/text/numberText';
import type { ThemeColor } from '../theme';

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

/** Returns the segments of consecutive points that have a value. */
export function splitAtGaps(points: readonly ChartPoint[]): ChartPoint[][] {
  const segments: ChartPoint[][] = [[]];
  for (const point of points) {
    if (Number.isFinite(point.y)) segments.at(-1)?.push(point);
    else segments.push([]);
  }
  return segments.filter((segment) => segment.length > 0);
}

/** Returns the index of the value nearest to `target`, or -1 if `values` is empty. */
export function findNearestIndex(values: readonly number[], target: number): number {
  const distances = values.map((value) => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}

export const LABEL_HEIGHT = 16;
const CHARACTER_WIDTH = 7;

/** A label's text and its box in pixels. A `color` also makes the text semibold. */
export type ChartLabel = {
  text: string;
  left: number;
  top: number;
  width: number;
  color?: ThemeColor;
};

export function estimateLabelWidth(text: string): number {
  return (text.length + 1) * CHARACTER_WIDTH;
}

/** Centers a label on `centerX`, moving it sideways if it would cross the chart's edge. */
export function positionLabel(
  text: string,
  centerX: number,
  top: number,
  chartWidth: number,
): ChartLabel {
  const width = estimateLabelWidth(text);
  return { text, top, width, left: clampNumber(centerX - width / 2, 0, chartWidth - width) };
}

/** Moves `label` to the nearer side of a vertical line at `lineX`, if the line crosses it. */
export function moveLabelOffLine(label: ChartLabel, lineX: number): ChartLabel {
  const { left, width } = label;
  if (lineX <= left || lineX >= left + width) return label;
  return { ...label, left: lineX > left + width / 2 ? lineX - width : lineX };
}

function isOverlapping(first: ChartLabel, second: ChartLabel): boolean {
  return (
    Math.abs(first.top - second.top) < LABEL_HEIGHT &&
    first.left < second.left + second.width &&
    second.left < first.left + first.width
  );
}

/** Drops each label that overlaps an earlier one. */
export function removeOverlappingLabels(labels: readonly ChartLabel[]): ChartLabel[] {
  const visibleLabels: ChartLabel[] = [];
  for (const label of labels) {
    if (!visibleLabels.some((other) => isOverlapping(label, other))) visibleLabels.push(label);
  }
  return visibleLabels;
}

/** The height of one label and its gap from the point or edge that it describes. */
export const LABEL_SPACE = LABEL_HEIGHT + 6;
const DOT_CLEARANCE = 6;

/** The data area of a line chart, in pixels. */
export type Plot = {
  chartWidth: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  scaleX: Scale;
  scaleY: Scale;
  yTicks: { y: number; label: string }[];
  containsX(x: number): boolean;
};

type PlotOptions = {
  width: number;
  height: number;
  includesZero: boolean;
  hasMarkerLabels: boolean;
};

/** Returns null if no point has a value. */
export function calculatePlot(points: readonly ChartPoint[], options: PlotOptions): Plot | null {
  const xRange = calculateRange(points.map(({ x }) => x));
  const yRange = calculateRange(points.map(({ y }) => y));
  if (!xRange || !yRange) return null;

  const rangeWithZero = { min: Math.min(yRange.min, 0), max: Math.max(yRange.max, 0) };
  const tickValues = calculateTicks(options.includesZero ? rangeWithZero : yRange);
  const yTicks = tickValues.map((y) => ({ y, label: formatNumber(y, 2) }));
  const left = Math.max(...yTicks.map(({ label }) => estimateLabelWidth(label)));
  const right = options.width - DOT_CLEARANCE;
  const top = LABEL_SPACE;
  const bottom = options.height - LABEL_SPACE;
  const labelInset = options.hasMarkerLabels ? LABEL_SPACE : 0;

  return {
    chartWidth: options.width,
    left,
    right,
    top,
    bottom,
    scaleX: createScale(xRange, left, right),
    scaleY: createScale(
      calculateRange(tickValues) ?? yRange,
      bottom - labelInset,
      top + labelInset,
    ),
    yTicks,
    containsX: (x) => x >= xRange.min && x <= xRange.max,
  };
}
